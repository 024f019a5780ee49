import { isDeepStrictEqual } from 'node:util';
import { invalid, Refusal, REQUEST_KEY_CODES } from './refusals.js';

/**
 * @import { Table } from '../store.js'
 * @import { Context } from '../types.js'
 * @import { openLedger } from './ledger.js'
 */

/**
 * @typedef {object} Request
 * @property {string} path
 * @property {{ api_request_key?: string }} fields
 *
 * @typedef {object} FirstAttempt
 * @property {Request} request
 * @property {number} at
 * @property {string | null} transactionId Null if the attempt failed.
 *
 * @typedef {ReturnType<typeof openLedger>} Ledger
 * @typedef {ReturnType<Ledger['find']>} Result
 */

const KEPT_FOR_MS = 30 * 86_400_000;
const LONGEST_KEY = 255;

/**
 * Braintree's `apiRequestKey`: a request that carries one is acted on at most once.
 * @param {Context} context
 * @param {Ledger} ledger
 */
export function openRequestKeys({ store, now }, ledger) {
  /** @type {Table<FirstAttempt>} */
  const attempts = store.table('requestKeys');

  /**
   * Braintree answers with the transaction as it stands now, not with a copy of its first reply.
   * @param {FirstAttempt} first
   * @param {Request} request
   */
  function answerRepeat(first, request) {
    if (!isDeepStrictEqual(first.request, request)) throw invalid('transaction', 915232);
    if (first.transactionId === null) throw invalid('transaction', 915234);
    return ledger.find(first.transactionId);
  }

  return {
    /**
     * @param {Request} request
     * @param {string | undefined} decline A fault's code. One that is about the key leaves the key unused.
     * @param {() => Result} act
     */
    once(request, decline, act) {
      const key = request.fields.api_request_key;
      if (!key) return act();
      if (decline && REQUEST_KEY_CODES.includes(decline)) throw invalid('transaction', Number(decline));
      if (key.length > LONGEST_KEY) throw invalid('transaction', 915230);
      const first = attempts.get(key);
      if (first && now() < first.at + KEPT_FOR_MS) return answerRepeat(first, request);

      try {
        const transaction = act();
        attempts.set(key, { request, at: now(), transactionId: transaction.id });
        return transaction;
      } catch (error) {
        if (error instanceof Refusal) attempts.set(key, { request, at: now(), transactionId: null });
        throw error;
      }
    },
  };
}
