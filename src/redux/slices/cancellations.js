// The part of the saved slice that keeps each cancellation until the rider knows how it ended.
/** @import { ActionCreatorWithPayload, ActionReducerMapBuilder } from '@reduxjs/toolkit' */
/** @import { Saved } from './saved.js' */
import { createAction } from '@reduxjs/toolkit';
import { canCancel } from '../../shared/rules/changes.js';
import { signedIn } from '../events.js';

/**
 * `SENT` while its dialog waits for the answer, `UNKNOWN` once that has stopped without one, and then `MISSED`
 * or `DONE`, as the ride is found to stand or to have been cancelled.
 * @typedef {'SENT' | 'UNKNOWN' | 'MISSED' | 'DONE'} Cancellation
 * @typedef {Record<string, Cancellation>} Cancellations By ride.
 */

/** @type {ActionCreatorWithPayload<{ id: string, stands: Cancellation | undefined }>} */
export const cancellationNoted = createAction('saved/cancellationNoted');

/** @param {Pick<ActionReducerMapBuilder<Saved>, 'addMatcher'>} builder */
export const followCancellations = (builder) =>
  builder
    .addMatcher(cancellationNoted.match, ({ cancellations }, { payload: { id, stands } }) => {
      if (stands) cancellations[id] = stands;
      else delete cancellations[id];
    })
    .addMatcher(signedIn.match, ({ cancellations, rides, seenCancellations }) => {
      for (const [id, stands] of Object.entries(cancellations)) {
        const ride = rides[id];
        const isUntold = ride?.status === 'CANCELLED' && !seenCancellations.includes(id);
        if (!ride || !(canCancel(ride) || isUntold)) delete cancellations[id];
        // No dialog outlives a launch.
        else if (stands === 'SENT') cancellations[id] = 'UNKNOWN';
      }
    });
