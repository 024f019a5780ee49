/** @import { Switch } from '../../shared/rules/push.js' */
/** @import { Action } from './perform.js' */
import { pushApi } from '../api/pushApi.js';

/**
 * @param {Switch} kind
 * @param {boolean} wanted
 * @returns {Action<unknown>}
 */
export const switchNotification = (kind, wanted) => ({
  name: 'switchNotification',
  send: ({ untilAnswered }) => untilAnswered(pushApi.endpoints.saveNotifications, { [kind]: wanted }),
});
