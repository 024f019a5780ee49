/** @import { Switch } from '../../shared/rules/push.js' */
/** @import { Mutation, Query } from './baseApi.js' */
import { baseApi } from './baseApi.js';

/** @typedef {Record<Switch, boolean>} Switches */

const NOTIFICATIONS = '/me/notifications';

export const pushApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** @type {Mutation<{ token: string, platform: string }, null>} */
    registerDevice: build.mutation({ query: (data) => ({ method: 'POST', url: '/me/devices', data }) }),
    /** @type {Query<void, Switches>} */
    notifications: build.query({ query: () => ({ url: NOTIFICATIONS }) }),
    /** @type {Mutation<Partial<Switches>, Switches>} */
    saveNotifications: build.mutation({ query: (data) => ({ method: 'PATCH', url: NOTIFICATIONS, data }) }),
  }),
});
