/** @import { Message } from '../../../src/shared/rules/types.js' */
/** @import { Context } from '../../context.js' */
import { DAY, SECOND } from '../../../src/shared/rules/limits.js';
import { waitTurn } from '../../platform/leases.js';
import { findRide } from '../rides/store.js';
import { messagesOf, noteDelivery } from './thread.js';

const GIVE_UP_AFTER = DAY;
/** Dispatch has read the message and will not have it. Any other failure may pass. */
const REFUSALS = [400, 410, 413, 422];

/**
 * @param {Context} context
 * @param {string} rideId
 * @param {Message} message
 * @returns {Promise<Message['state']>}
 */
async function send({ db, dispatch, now }, rideId, { id, text, at }) {
  const ride = await findRide(db, rideId);
  if (!ride?.dispatch.relay.takesMessages || now() > Date.parse(at) + GIVE_UP_AFTER) return 'FAILED';
  try {
    // It has no sequence, so that it can never pass for the ride's latest state.
    await dispatch.send(`${rideId}_${id}`, {
      type: 'ride.message',
      reservationId: rideId,
      message: { id, text, at },
    });
    return 'SENT';
  } catch (error) {
    if (REFUSALS.includes(Object(error).cause?.code)) return 'FAILED';
    throw error;
  }
}

/**
 * Hands a rider's waiting messages to dispatch, each only after the one before it.
 * @param {Context} context
 * @param {string} rideId
 */
export const relayMessages = (context, rideId) =>
  waitTurn(SECOND, () =>
    context.leases.alone(`messages ${rideId}`, async () => {
      for (const message of await messagesOf(context.db, rideId).where('state', '=', 'SENDING').execute())
        await noteDelivery(context, rideId, { id: message.id, state: await send(context, rideId, message) });
      return true;
    }),
  );
