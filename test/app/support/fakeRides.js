import { marketAt } from '../../../src/shared/rules/markets.js';
import { isOpen } from '../../../src/shared/rules/status.js';
import { QUOTE_LIFE } from '../../../src/shared/rules/trip.js';
import {
  AMEX,
  aRide,
  asStop,
  cancelledForFee,
  cancelledFree,
  MARKETS,
  placeAt,
  ROUTE,
  SHARE_URL,
  VISA,
} from './examples.js';
import { refusal, reply } from './replies.js';

const PAGE = 30;

/** Adds a message to the one thread that the fake keeps, and answers the long polls. */
export function addMessage(api, rideId, message) {
  const { messages, revision } = api.thread;
  const number = messages.length + 1;
  const added = {
    id: `reply-${number}`,
    number,
    from: 'CHAUFFEUR',
    at: new Date(api.now()).toISOString(),
    state: 'SENT',
    ...message,
  };
  api.thread = { messages: [...messages, added], revision: revision + 1 };
  const { relay } = api.rides.find(({ id }) => id === rideId);
  api.change(rideId, added.from === 'CHAUFFEUR' ? { relay: { ...relay, lastReply: number } } : {});
  return added;
}

/** Takes what a closed ride owes from its card. */
export function takePayment(api, rideId) {
  const { card, charge } = api.rides.find(({ id }) => id === rideId);
  const payments = [...charge.payments, { ...card, amount: charge.due, paidFor: [] }];
  api.change(rideId, { charge: { ...charge, paymentStatus: 'CAPTURED', due: 0, payments } });
}

export function declinePayment(api, rideId) {
  const { charge } = api.rides.find(({ id }) => id === rideId);
  api.change(rideId, { charge: { ...charge, paymentStatus: 'FAILED', due: charge.total } });
}

export function rideRoutes(api) {
  api.capture ??= (id) => takePayment(api, id);
  api.guests ??= [];
  api.thread ??= { messages: [], revision: 0 };
  const rideOf = (id) => api.rides.find((ride) => ride.id === id);
  const termsOf = (quoteId) => {
    const { id, expiresAt, pickup, dropoff, classCode, pickupAt, ...fare } = api.quotes.find(
      (quote) => quote.id === quoteId,
    );
    return { pickup, dropoff, classCode, fare, ...(pickupAt && { type: 'PRE_ARRANGED', pickupAt }) };
  };
  return {
    'GET /me/payment-methods': () => ({ paymentMethods: api.cards }),
    'POST /me/payment-methods/client-token': () => ({ clientToken: 'a+b/c=' }),
    'POST /me/payment-methods': () => {
      api.cards = [...api.cards, api.cards.length === 0 ? VISA : AMEX];
      return api.cards.at(-1);
    },
    'GET /payments/status': () => reply(204),
    'GET /markets': () => ({ markets: api.markets ?? MARKETS }),
    'GET /me/guests': () => ({ guests: api.guests }),
    'DELETE /me/guests/:id': ({ id }) => {
      api.guests = api.guests.filter((guest) => guest.id !== id);
      return reply(204);
    },
    'POST /reservations/:id/messages': ({ id, body }) =>
      api.thread.messages.find((message) => message.id === body.id) ??
      addMessage(api, id, { ...body, from: 'RIDER' }),
    'POST /quotes': ({ body }) => {
      const { classes } = marketAt(MARKETS, body.pickup) ?? MARKETS[0];
      const quotes = classes.map(({ code: classCode }, index) => ({
        ...api.fare,
        id: `quote-${api.quotes.length + index}`,
        classCode,
        total: api.fare.total + 5000 * index,
        pickup: asStop(placeAt(body.pickup)),
        dropoff: asStop(placeAt(body.dropoff)),
        pickupAt: body.pickupAt,
        expiresAt: new Date(api.now() + QUOTE_LIFE).toISOString(),
      }));
      api.quotes.push(...quotes);
      return { quotes, route: ROUTE };
    },
    'POST /reservations': ({
      body: { verifiedNonce, deviceData, flightId, minutesAfterLanding, ...body },
    }) => {
      api.rides.push(
        aRide({ id: `ride-${api.rides.length}`, status: 'REQUESTED', ...body, ...termsOf(body.quoteId) }),
      );
      return api.rides.at(-1);
    },
    'POST /quotes/:id/withdraw': ({ id }) => ({
      reservation: api.rides.find(({ quoteId }) => quoteId === id) ?? null,
    }),
    'GET /reservations': ({ params: { scope, cursor, guest, own } }) => {
      const rides = api.rides
        .filter(({ status }) => isOpen(status) === (scope === 'upcoming'))
        .filter(({ charge }) => scope !== 'unpaid' || charge.paymentStatus === 'FAILED')
        .filter(({ passengerName }) => (own ? passengerName === null : !guest || passengerName === guest));
      const end = Number(cursor ?? 0) + PAGE;
      return {
        reservations: rides.slice(end - PAGE, end),
        nextCursor: end < rides.length ? String(end) : null,
      };
    },
    'GET /reservations/:id': ({ id }) => rideOf(id) ?? refusal(404, 'NOT_FOUND'),
    'PATCH /reservations/:id': ({
      id,
      body: { version, verifiedNonce, deviceData, flightId, minutesAfterLanding, ...changes },
    }) => {
      const ride = rideOf(id);
      if (version !== ride.version) return refusal(409, 'VERSION_STALE', { reservation: ride });
      const card = api.cards.find((each) => each.id === changes.paymentMethodId);
      // The reply follows the hold. What a closed ride owes is captured afterwards.
      const due = isOpen(ride.status) ? 0 : ride.charge.due;
      if (card && due > 0) Promise.resolve().then(() => api.capture(id));
      return api.change(id, {
        ...changes,
        ...(changes.quoteId && termsOf(changes.quoteId)),
        ...(card && {
          card: { brand: card.brand, last4: card.last4 },
          charge: { ...ride.charge, paymentStatus: 'AUTHORIZED', due, needsAuthentication: false },
        }),
      });
    },
    'POST /reservations/:id/cancel': ({ id, body }) =>
      api.change(id, body.expectedFee ? cancelledForFee(body.expectedFee) : cancelledFree('RIDER')),
    'POST /reservations/:id/share': ({ id }) => {
      api.change(id, { isShared: true });
      return { url: SHARE_URL };
    },
    'DELETE /reservations/:id/share': ({ id }) => {
      api.change(id, { isShared: false });
      return reply(204);
    },
    'GET /reservations/:id/live': async ({ id, params }) => {
      if (!rideOf(id)) return refusal(404, 'NOT_FOUND');
      const isNewer = () => rideOf(id).version > params.version;
      const hasMessages = () => api.thread.revision > params.thread;
      while (!isNewer() && !hasMessages() && (api.position?.sequence ?? 0) <= params.after) {
        const expired = await new Promise((wake) => {
          api.waiting.push(wake);
          setTimeout(wake, 25_000, true);
        });
        if (expired) break;
      }
      return {
        reservation: isNewer() ? rideOf(id) : null,
        position: api.position,
        thread: hasMessages() ? api.thread : null,
      };
    },
  };
}
