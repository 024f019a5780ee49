import { screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { Platform } from 'react-native';
import { MINUTE } from '../../src/shared/rules/limits.js';
import { dayAt, instantsAt } from '../../src/shared/rules/localTime.js';
import { expectNoText, expectText, pickDay, pickTime, tap } from './support/app.js';
import { aFlight, booked, enterFlight, found, scheduleArrival } from './support/flights.js';
import { refusal } from './support/replies.js';

const ZONE = 'America/New_York';
const FLIGHTS = {
  BA1: { lands: '09:00', terminal: '8' },
  BA2: { lands: '23:40', terminal: '5' },
  BA3: { lands: '15:00', terminal: null },
};
const at = (day, time) => instantsAt(`2027-01-${day}T${time}`, ZONE)[0];

function lookUp({ id: number, params: { date } }) {
  if (!FLIGHTS[number]) return refusal(404, 'FLIGHT_UNKNOWN');
  const { lands, terminal } = FLIGHTS[number];
  const arrivalAt = at(date.slice(-2), lands);
  return found(
    aFlight(0, {
      id: `${number}-${date}`,
      number,
      terminal,
      departsAt: null,
      scheduledAt: arrivalAt,
      arrivalAt,
    }),
  );
}

const visit = fc.record({
  day: fc.constantFrom(null, '12', '19'),
  number: fc.constantFrom(null, '', 'BA1', 'BA2', 'BA2', 'BA3', 'ZZ9'),
  leavesBy: fc.constantFrom('Confirm time', 'Confirm time', 'Confirm time', 'Back'),
});
const steps = fc.array(
  fc.oneof(
    { weight: 4, arbitrary: visit },
    { weight: 2, arbitrary: fc.constant('swap') },
    fc.constant('now'),
  ),
  {
    minLength: 2,
    maxLength: 5,
  },
);

/** What the rider has said: a time, and the flight that it is for. */
function chosen(day, number) {
  if (!FLIGHTS[number]) return { pickupAt: at(day, '18:00'), number: number || null, day };
  return {
    pickupAt: new Date(Date.parse(at(day, FLIGHTS[number].lands)) + 45 * MINUTE).toISOString(),
    number,
    day,
  };
}

const pickupDayOf = ({ pickupAt }) => dayAt(pickupAt, ZONE).slice(-2);

/** One visit to Schedule. Gives what the draft should then hold. */
async function schedule(said, isAtAirport, { day: picked, number: typed, leavesBy }) {
  await (said ? tap(/^Change time/) : tap('Schedule', 'radio'));
  const number = isAtAirport ? (typed ?? said?.number ?? '') : '';
  const day = picked ?? (said ? (number && isAtAirport ? said.day : pickupDayOf(said)) : '12');
  if (picked || !said) await pickDay(`January ${day}`, 0);
  if (isAtAirport) await enterFlight(number);
  const keepsTime = said && !picked && !number;
  if (!FLIGHTS[number] && !keepsTime) await pickTime('18:00');
  await tap(leavesBy);
  if (screen.queryByText('Discard your changes?')) await tap('Discard');
  if (leavesBy === 'Back') return said;
  return keepsTime ? { pickupAt: said.pickupAt, number: null, day } : chosen(day, number);
}

// `npm test` runs the iOS preset and must stay short, so that plays the first few.
const STORIES = Platform.OS === 'ios' ? 6 : 20;

test.each(fc.sample(steps, { seed: 20270105, numRuns: STORIES }).map((story) => [story]))(
  'the flight, its leg, its time and its terminal are booked together or not at all: %j',
  async (story) => {
    const api = await scheduleArrival(lookUp);
    await pickDay('January 12', 0);
    await enterFlight('BA2');
    await tap('Continue');
    await tap('Back');
    let [said, isAtAirport] = [chosen('12', 'BA2'), true];
    for (const step of story) {
      if (step === 'swap') {
        await tap('Swap pickup and drop-off');
        isAtAirport = !isAtAirport;
      } else if (step === 'now') {
        await tap('Now', 'radio');
        said = null;
      } else said = await schedule(said, isAtAirport, step);
    }

    await tap(/^Book (Now|for )/);
    const number = (isAtAirport && said?.number) || null;
    const leg = FLIGHTS[number];
    expect(screen.queryAllByText(/^Kennedy Terminal/).map(({ props }) => props.children)).toEqual(
      leg?.terminal ? [`Kennedy Terminal ${leg.terminal} (JFK)`] : [],
    );
    (number && !leg ? expectText : expectNoText)(/We are not following/);
    await tap('Confirm');
    const { flightNumber, flightId, minutesAfterLanding, quoteId } = booked(api);
    expect([flightNumber, flightId, minutesAfterLanding]).toEqual([
      number,
      leg && `${number}-2027-01-${said.day}`,
      leg && 45,
    ]);
    expect(api.quotes.find(({ id }) => id === quoteId).pickupAt).toBe(said?.pickupAt ?? null);
  },
);
