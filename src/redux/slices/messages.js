// The part of the saved slice that holds each ride's messages, and those still to be sent.
/** @import { ActionReducerMapBuilder, PayloadAction } from '@reduxjs/toolkit' */
/** @import { Message, Thread } from '../../shared/rules/types.js' */
/** @import { Problem } from '../../shared/types.js' */
/** @import { Saved } from './saved.js' */
import { ridesApi } from '../api/ridesApi.js';

/**
 * @typedef {Thread & { read: number }} HeldThread `read` is the number of the last reply that the rider saw.
 * @typedef {{ rideId: string, id: string, text: string, at: string, refusal?: Problem['code'] }} Unsent
 */

/** @type {HeldThread} */
export const NO_THREAD = { messages: [], revision: 0, read: 0 };

/**
 * @param {Saved} state
 * @param {string} rideId
 */
const threadOf = (state, rideId) => (state.threads[rideId] ??= { ...NO_THREAD });

/**
 * Of two copies of a message the later in the list wins. None is dropped, since a poll that set out
 * before a message was sent can answer after it.
 * @param {Saved} state
 * @param {string} rideId
 * @param {Message[]} copies
 */
function keepMessages(state, rideId, copies) {
  const byId = new Map(copies.map((message) => [message.id, message]));
  threadOf(state, rideId).messages = [...byId.values()].sort((a, b) => a.number - b.number);
  state.outbox = state.outbox.filter(({ id }) => !byId.has(id));
}

export const messageReducers = {
  /**
   * A refused message that is tried again goes to the back of the queue, under the same id.
   * @param {Saved} state
   * @param {PayloadAction<Unsent>} action
   */
  messageQueued(state, { payload: { refusal, ...message } }) {
    state.outbox = [...state.outbox.filter(({ id }) => id !== message.id), message];
  },
  /**
   * @param {Saved} state
   * @param {PayloadAction<{ id: string, refusal: Problem['code'] }>} action
   */
  messageRefused(state, { payload }) {
    const message = state.outbox.find(({ id }) => id === payload.id);
    if (message) message.refusal = payload.refusal;
  },
  /**
   * @param {Saved} state
   * @param {PayloadAction<string>} action
   */
  messageDiscarded(state, { payload }) {
    state.outbox = state.outbox.filter(({ id }) => id !== payload);
  },
  /**
   * @param {Saved} state
   * @param {PayloadAction<{ rideId: string, upTo: number }>} action
   */
  repliesRead(state, { payload }) {
    threadOf(state, payload.rideId).read = payload.upTo;
  },
};

/** @param {Pick<ActionReducerMapBuilder<Saved>, 'addMatcher'>} builder */
export const followMessages = (builder) =>
  builder
    .addMatcher(ridesApi.endpoints.sendMessage.matchFulfilled, (state, { payload, meta }) => {
      const { rideId } = meta.arg.originalArgs;
      keepMessages(state, rideId, [payload, ...threadOf(state, rideId).messages]);
    })
    .addMatcher(ridesApi.endpoints.awaitRideNews.matchFulfilled, (state, { payload: { thread }, meta }) => {
      if (!thread) return;
      const { id } = meta.arg.originalArgs;
      const held = threadOf(state, id);
      held.revision = thread.revision;
      keepMessages(state, id, [...held.messages, ...thread.messages]);
    });
