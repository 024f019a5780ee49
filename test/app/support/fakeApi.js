// Answers the app's HTTP calls as docs/openapi.json describes, and is checked against it. A test replaces a route to make it refuse,
// stall or lose its reply. The browser checks are what hold the app to the real API.
import { http } from '../../../src/redux/http.js';
import { isOpen } from '../../../src/shared/rules/status.js';
import { QUOTE_LIFE } from '../../../src/shared/rules/trip.js';
import { CLASS_CODES } from '../../../src/shared/rules/vehicleClasses.js';
import { contractFaults, replyFaults, requestFaults } from './contract.js';
import {
  AIRPORT,
  asStop,
  AMEX,
  aRide,
  cancelledFree,
  DUBAI,
  FARE,
  JFK,
  LONDON,
  PLAZA,
  RIDER,
  ROUTE,
  TOKYO,
  VISA,
  WALL_STREET,
} from './examples.js';

const PAGE = 30;
const PLACES = [PLAZA, JFK, TOKYO, LONDON, DUBAI, WALL_STREET];

class Reply {
  constructor(status, data) {
    Object.assign(this, { status, data });
  }
}

export const reply = (status, data = '') => new Reply(status, data);
export const refusal = (status, code, details) => reply(status, { code, message: code, ...details });
/** A page from whatever stands between the phone and the API. */
export const foreignPage = (status) => Object.assign(reply(status, '<html>'), { isForeign: true });
export const noReply = () => Promise.reject(new Error('Network Error'));
export const never = () => new Promise(() => {});

function routesOf(api) {
  const placeAt = ({ lat }) => PLACES.find((place) => place.lat === lat) ?? PLAZA;
  const rideOf = (id) => api.rides.find((ride) => ride.id === id);
  const termsOf = (quoteId) => {
    const { id, expiresAt, pickup, dropoff, classCode, pickupAt, ...fare } = api.quotes.find(
      (quote) => quote.id === quoteId,
    );
    return { pickup, dropoff, classCode, fare, ...(pickupAt && { type: 'PRE_ARRANGED', pickupAt }) };
  };
  return {
    'GET /health': () => ({ status: 'ok', sandbox: false, standIns: api.standIns }),
    'POST /auth/code': () => reply(204),
    'POST /auth/token': ({ body }) =>
      body.code === '123456' ? { token: `token-${api.user.id}`, user: api.user } : refusal(422, 'CODE_WRONG'),
    'DELETE /auth/token': () => reply(204),
    'GET /me': () => api.user,
    'PATCH /me': ({ body }) => (api.user = { ...api.user, ...body }),
    'POST /me/deletion': () => reply(202),
    'GET /places/reverse': ({ params }) => ({ place: placeAt(params) }),
    'GET /places/search': ({ params }) => ({
      places: PLACES.filter(({ address }) => address.includes(params.q)),
      tooBroad: ['London, United Kingdom'].filter((address) => address.includes(params.q)),
    }),
    'GET /me/places': () => ({ places: api.places }),
    'POST /me/places': ({ body }) => {
      api.places = [
        ...api.places,
        { ...body, id: `place-${api.places.length}`, userId: api.user.id, served: true },
      ];
      return api.places.at(-1);
    },
    'PATCH /me/places/:id': ({ id, body }) => {
      api.places = api.places.map((place) => (place.id === id ? { ...place, ...body } : place));
      return api.places.find((place) => place.id === id) ?? refusal(404, 'NOT_FOUND');
    },
    'DELETE /me/places/:id': ({ id }) => {
      api.places = api.places.filter((place) => place.id !== id);
      return reply(204);
    },
    'GET /me/payment-methods': () => ({ paymentMethods: api.cards }),
    'POST /me/payment-methods/client-token': () => ({ clientToken: 'a+b/c=' }),
    'POST /me/payment-methods': () => {
      api.cards = [...api.cards, api.cards.length === 0 ? VISA : AMEX];
      return api.cards.at(-1);
    },
    'GET /payments/status': () => reply(204),
    'POST /quotes': ({ body }) => {
      const quotes = CLASS_CODES.map((classCode, index) => ({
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
    'POST /reservations': ({ body }) => {
      api.rides.push(
        aRide({ id: `ride-${api.rides.length}`, status: 'REQUESTED', ...body, ...termsOf(body.quoteId) }),
      );
      return api.rides.at(-1);
    },
    'POST /quotes/:id/withdraw': ({ id }) => ({
      reservation: api.rides.find(({ quoteId }) => quoteId === id) ?? null,
    }),
    'GET /reservations': ({ params: { scope, cursor } }) => {
      const rides = api.rides.filter(({ status }) => isOpen(status) === (scope === 'upcoming'));
      const end = Number(cursor ?? 0) + PAGE;
      return {
        reservations: rides.slice(end - PAGE, end),
        nextCursor: end < rides.length ? String(end) : null,
      };
    },
    'GET /reservations/:id': ({ id }) => rideOf(id) ?? refusal(404, 'NOT_FOUND'),
    'PATCH /reservations/:id': ({ id, body: { version, ...changes } }) => {
      const ride = rideOf(id);
      if (version !== ride.version) return refusal(409, 'VERSION_STALE', { reservation: ride });
      const paymentStatus = isOpen(ride.status) ? 'AUTHORIZED' : 'CAPTURED';
      return api.change(id, {
        ...changes,
        ...(changes.quoteId && termsOf(changes.quoteId)),
        ...(changes.paymentMethodId && { charge: { ...ride.charge, paymentStatus, due: 0 } }),
      });
    },
    'POST /reservations/:id/cancel': ({ id, body }) =>
      api.change(id, { ...cancelledFree('RIDER'), cancelFee: body.expectedFee }),
    'GET /reservations/:id/live': async ({ id, params }) => {
      if (!rideOf(id)) return refusal(404, 'NOT_FOUND');
      const isNewer = () => rideOf(id).version > params.version;
      while (!isNewer() && (api.position?.sequence ?? 0) <= params.after) {
        const expired = await new Promise((wake) => {
          api.waiting.push(wake);
          setTimeout(wake, 25_000, true);
        });
        if (expired) break;
      }
      return { reservation: isNewer() ? rideOf(id) : null, position: api.position };
    },
  };
}

export function startFakeApi(state) {
  const api = {
    user: RIDER,
    cards: [VISA],
    places: [AIRPORT],
    rides: [],
    fare: FARE,
    position: null,
    standIns: { mail: false, search: false, routes: false },
    clockOffset: 0,
    reachable: true,
    ...state,
    quotes: [],
    calls: [],
    waiting: [],
    now: () => Date.now() + api.clockOffset,
    callsTo: (route) => api.calls.filter((call) => call.route === route),
    /** Moves a ride on, as dispatch would, and answers the long polls. */
    change(id, changes, position = api.position) {
      api.rides = api.rides.map((ride) =>
        ride.id === id ? { ...ride, ...changes, version: ride.version + 1 } : ride,
      );
      api.position = position;
      for (const wake of api.waiting.splice(0)) wake();
      return api.rides.find((ride) => ride.id === id);
    },
  };
  api.usual = routesOf(api);
  api.routes = { ...api.usual, ...state?.routes };

  http.defaults.adapter = async ({ method, url, params, data, headers, signal, timeout }) => {
    const request = `${method.toUpperCase()} ${url}`;
    const patternOf = (route) => new RegExp(`^${route.replace(':id', '([^/]+)')}$`);
    const route = Object.keys(api.routes).find((each) => patternOf(each).test(request));
    const call = {
      route,
      id: patternOf(route).exec(request)[1],
      params,
      body: data && JSON.parse(data),
      token: headers.Authorization,
      signal,
    };
    api.calls.push(call);
    contractFaults.push(...requestFaults(call));
    const answer = await new Promise((resolve, reject) => {
      setTimeout(reject, timeout, new Error('Timeout'));
      signal?.addEventListener('abort', reject);
      Promise.resolve(api.reachable ? api.routes[route](call) : noReply()).then(resolve, reject);
    });
    const { status, data: sent, isForeign } = answer instanceof Reply ? answer : reply(200, answer);
    const received = { status, data: JSON.parse(JSON.stringify(sent)) };
    if (!isForeign) contractFaults.push(...replyFaults(route, received));
    return { ...received, headers: { date: new Date(api.now()).toUTCString() } };
  };
  return api;
}
