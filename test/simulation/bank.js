// What a rider does when the API sends them to their bank.
import { ok } from '../support/clients.js';

/** The app stops after two. */
const MOST_VISITS = 2;

/** Each time that a rider was sent to their bank: what for, and how it ended. */
export const bankVisits = [];

/**
 * Calls `send`, and again with each nonce that the bank gives. Resolves to the last reply.
 * `decide` gives what the rider does when challenged: approve, reject or abandon.
 */
export async function throughBank(world, { occasion, decide }, send) {
  let reply = await send({});
  for (let visit = 0; visit < MOST_VISITS && reply?.body.code === 'AUTHENTICATION_REQUIRED'; visit += 1) {
    const { verification } = reply.body;
    const isChallenged = verification.challenge !== 'none';
    const outcome = isChallenged ? decide() : 'approve';
    bankVisits.push({ occasion, outcome: isChallenged ? outcome : 'pass' });
    if (outcome === 'abandon') break;
    const { nonce } = await ok(world.sandbox('POST', '/three-d-secure', { ...verification, outcome }));
    reply = await send({ verifiedNonce: nonce });
  }
  return reply;
}
