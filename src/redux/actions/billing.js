/** @import { Reservation, User } from '../../shared/rules/types.js' */
/** @import { ReceiptChanges } from '../api/paperworkApi.js' */
/** @import { Action } from './perform.js' */
import { accountApi } from '../api/accountApi.js';
import { paperworkApi } from '../api/paperworkApi.js';

/**
 * @param {Pick<ReceiptChanges, 'billingDetails'>} changes
 * @returns {Action<User>}
 */
export const saveBilling = (changes) => ({
  name: 'saveBilling',
  send: ({ untilAnswered }) => untilAnswered(accountApi.endpoints.saveProfile, changes),
});

/**
 * @param {string} id
 * @param {ReceiptChanges} changes
 * @returns {Action<Reservation>}
 */
export const changeReceipt = (id, changes) => ({
  name: 'changeReceipt',
  send: ({ untilAnswered }) => untilAnswered(paperworkApi.endpoints.changeReceipt, { id, ...changes }),
});
