// The flights that riders share. Each knows what is really so, whatever the servers have heard of it.
import { HOUR, MINUTE } from '../../src/shared/rules/limits.js';
import { ok } from '../support/clients.js';
import { GRAND_CENTRAL, HEATHROW_5, SAVOY } from '../support/places.js';

const RIDES_EACH = 6;
const JFK_8 = { address: 'JFK Terminal 8', lat: 40.6472, lng: -73.7903 };
const ARRIVALS = [
  { destination: 'JFK', terminal: '8', timezone: 'America/New_York', trip: [JFK_8, GRAND_CENTRAL] },
  { destination: 'LHR', terminal: '5', timezone: 'Europe/London', trip: [HEATHROW_5, SAVOY] },
];

/** Their number is odd, so that each happens at both airports. */
const FATES = [
  ['early', { minutesLate: -50 }],
  ['late', { minutesLate: 90 }],
  ['cancelled', { cancelled: true }],
  ['early', { minutesLate: -50 }],
  ['diverted', { diverted: true }],
  ['moved to another terminal', { minutesLate: 0, terminal: '4' }],
  ['a little late', { minutesLate: 7 }],
];

/** When the flights for rides that are `lead` ahead are due. */
export const landingFor = ({ startedAt }, lead) =>
  Math.floor((startedAt + lead) / MINUTE) * MINUTE - 1.5 * HOUR;

function createFlight(world, serial, place, landing) {
  const { destination, terminal, timezone, trip } = ARRIVALS[place % ARRIVALS.length];
  const [fate, outcome] = FATES[place % FATES.length];
  const numbers = [`BA${5000 + serial}`, `AA${5000 + serial}`];
  const truth = { minutesLate: 0, terminal, cancelled: false, diverted: false };
  const arrival = () => landing + truth.minutesLate * MINUTE;
  let published = Promise.resolve();

  /** In turn, so that the last word at AeroAPI is the truth. */
  function change(news) {
    published = published.then(() => {
      const { minutesLate, ...state } = Object.assign(truth, news);
      const [scheduledIn, estimatedIn] = [landing, arrival()].map((time) => new Date(time).toISOString());
      const flight = {
        ident: numbers[0],
        codeshares: numbers.slice(1),
        destination,
        scheduledIn,
        estimatedIn,
      };
      return ok(world.sandbox('POST', '/flights', { ...flight, ...state }));
    });
    return published;
  }

  return {
    numbers,
    destination,
    timezone,
    trip,
    landing,
    fate,
    truth,
    arrival,
    isLost: () => truth.cancelled || truth.diverted,
    listed: change({}),
    slip: (minutesLate) => change({ minutesLate }),
    meetFate: () => change(outcome),
  };
}

export function openTimetable(world) {
  const all = [];
  const byLead = new Map();
  return {
    all,
    /** A flight for a ride that is `lead` ahead. */
    next(lead) {
      const line = byLead.get(lead) ?? { rides: 0 };
      if (line.rides % RIDES_EACH === 0) {
        line.flight = createFlight(world, all.length, line.rides / RIDES_EACH, landingFor(world, lead));
        all.push(line.flight);
      }
      byLead.set(lead, { ...line, rides: line.rides + 1 });
      return line.flight;
    },
  };
}
