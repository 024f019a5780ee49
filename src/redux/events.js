// What the API client and the session report, for any slice to react to.
/** @import { ActionCreatorWithPayload } from '@reduxjs/toolkit' */
/** @import { User } from '../shared/rules/types.js' */
import { createAction } from '@reduxjs/toolkit';

/** @typedef {'DELETED' | 'EXPIRED'} Farewell Why a rider is signed out, when they did not ask to be. */

/** @type {ActionCreatorWithPayload<{ token: string, user: User }>} */
export const signedIn = createAction('session/signedIn');

/** @type {ActionCreatorWithPayload<Farewell | null>} */
export const signedOut = createAction('session/signedOut');

export const tokenRejected = createAction('session/tokenRejected');

export const keychainUnreadable = createAction('session/keychainUnreadable');

export const deletionSent = createAction('session/deletionSent');

export const deletionRefused = createAction('session/deletionRefused');

/** @type {ActionCreatorWithPayload<{ clockOffset: number | null }>} */
export const apiAnswered = createAction('connection/answered');

export const apiUnreachable = createAction('connection/unreachable');

/** @type {ActionCreatorWithPayload<string>} */
export const confirmSent = createAction('booking/confirmSent');

/** @type {ActionCreatorWithPayload<{ outcomeKnown: boolean }>} */
export const confirmFailed = createAction('booking/confirmFailed');

/** The rider has left the address that was known, and the new one is being looked up. */
export const riderMoved = createAction('whereabouts/riderMoved');
