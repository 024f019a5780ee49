// Answers the app's HTTP calls as docs/openapi.json describes, and is checked against it. A test replaces a route to make it refuse,
// stall or lose its reply. The browser checks are what hold the app to the real API.
import { http } from '../../../src/redux/http.js';
import { SWITCHES } from '../../../src/shared/rules/push.js';
import { contractFaults, replyFaults, requestFaults } from './contract.js';
import { AIRPORT, FARE, RIDER, VISA } from './examples.js';
import { accountRoutes } from './fakeAccount.js';
import { paperworkRoutes } from './fakePaperwork.js';
import { rideRoutes } from './fakeRides.js';
import { noReply, Reply, reply } from './replies.js';

export function startFakeApi(state) {
  const api = {
    user: RIDER,
    cards: [VISA],
    places: [AIRPORT],
    rides: [],
    fare: FARE,
    position: null,
    standIns: { mail: false, search: false, routes: false },
    passkeyDomain: null,
    passkeys: [],
    questions: [],
    statements: [],
    notifications: Object.fromEntries(SWITCHES.map((kind) => [kind, true])),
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
  api.usual = { ...accountRoutes(api), ...rideRoutes(api), ...paperworkRoutes(api) };
  api.routes = { ...api.usual, ...state?.routes };

  http.defaults.adapter = async ({ method, url, params, data, headers, signal, timeout }) => {
    const request = `${method.toUpperCase()} ${url}`;
    const patternOf = (route) => new RegExp(`^${route.replace(/:\w+/, '([^/]+)')}$`);
    const route = Object.keys(api.routes).find((each) => patternOf(each).test(request));
    const call = {
      route,
      id: patternOf(route).exec(request)[1],
      params,
      body: data && JSON.parse(data),
      token: headers.Authorization,
      language: headers['Accept-Language'],
      signal,
    };
    api.calls.push(call);
    contractFaults.push(...requestFaults(call));
    const answer = await new Promise((resolve, reject) => {
      setTimeout(reject, timeout, new Error('Timeout'));
      signal?.addEventListener('abort', reject);
      Promise.resolve(api.reachable ? api.routes[route](call) : noReply()).then(resolve, reject);
    });
    const { status, data: sent, isForeign, type } = answer instanceof Reply ? answer : reply(200, answer);
    const received = { status, data: JSON.parse(JSON.stringify(sent)) };
    if (!isForeign) contractFaults.push(...replyFaults(route, received));
    return { ...received, headers: { date: new Date(api.now()).toUTCString(), 'content-type': type } };
  };
  return api;
}
