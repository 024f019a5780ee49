import { choosePlace, launchSignedIn, tap, type, wait } from './app.js';
import { JFK, MARKETS, minutesFromNow } from './examples.js';

const terminal = (code, lat) => ({
  code,
  name: `Terminal ${code}`,
  lat,
  lng: JFK.lng,
  meetingInstructions: null,
});
const [kennedy, laGuardia] = MARKETS[0].airports;

export const markets = [
  {
    ...MARKETS[0],
    followsFlights: true,
    airports: [
      { ...kennedy, freeWaitingMinutes: 60, terminals: [terminal('5', 40.646), terminal('8', 40.65)] },
      laGuardia,
    ],
  },
  {
    ...MARKETS[1],
    airports: [
      { ...laGuardia, code: 'ORD', name: 'O’Hare Aéroport', area: { lat: 41.98, lng: -87.9, radiusKm: 2 } },
    ],
  },
];

/** It lands that many minutes from now. */
export const aFlight = (minutes, changes) => ({
  id: `BA117-${minutes}`,
  number: 'BA117',
  airline: 'British Airways',
  origin: { code: 'LHR', name: 'London', timezone: 'Europe/London' },
  airport: 'JFK',
  terminal: '8',
  departsAt: minutesFromNow(minutes - 480),
  scheduledAt: minutesFromNow(minutes),
  arrivalAt: minutesFromNow(minutes),
  state: 'EXPECTED',
  ...changes,
});

export const found = (flight, ...others) => ({ ...flight, others });

export const LOOKUP = 'GET /flights/:number';
const PAUSE = 1000;

export const booked = (api) => api.callsTo('POST /reservations').at(-1).body;

export async function scheduleArrival(lookUp) {
  const api = await launchSignedIn({ markets, routes: { [LOOKUP]: lookUp } });
  await choosePlace('Drop-off', '11 Wall Street');
  await tap(/^Pickup:/);
  await tap('Kennedy (JFK)');
  return api;
}

export async function enterFlight(number) {
  await type('Flight number', number);
  await wait(PAUSE);
}
