// What the API client and the session report, for any slice to react to.
/** @import { ActionCreatorWithPayload } from '@reduxjs/toolkit' */
/** @import { User } from '../shared/rules/types.js' */
import { createAction } from '@reduxjs/toolkit';

/** @type {ActionCreatorWithPayload<{ token: string, user: User }>} */
export const signedIn = createAction('session/signedIn');

export const signedOut = createAction('session/signedOut');

export const tokenRejected = createAction('session/tokenRejected');

/** @type {ActionCreatorWithPayload<{ clockOffset: number | null }>} */
export const apiAnswered = createAction('connection/answered');

export const apiUnreachable = createAction('connection/unreachable');

/** @type {ActionCreatorWithPayload<string>} */
export const confirmSent = createAction('booking/confirmSent');

/** @type {ActionCreatorWithPayload<{ outcomeKnown: boolean }>} */
export const confirmFailed = createAction('booking/confirmFailed');
