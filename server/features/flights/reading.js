// Asks AeroAPI about one row, and picks the row's own flight from the answer.
/** @import { AeroApi } from '../../services/aeroApi/client.js' */
/** @import { Leg } from '../../services/aeroApi/legs.js' */
/** @import { FlightRow, Miss } from './store.js' */
import { DAY, HOUR } from '../../../src/shared/rules/limits.js';
import { dayAt } from '../../../src/shared/rules/localTime.js';
import { noonOf } from './store.js';

/**
 * @typedef {<T>(request: (aeroApi: AeroApi) => Promise<T>) => Promise<T>} Call Makes one request, out of the flight's budget.
 * @typedef {{ leg: Leg, miss?: undefined } | { leg?: undefined, miss: Miss }} Reading
 */

const LONGEST_FLIGHT = 22 * HOUR;
// Each a little inside AeroAPI's own bound, whose clock is not ours.
const TRACKED_AHEAD = 2 * DAY - HOUR / 4;
const TIMETABLED_AHEAD = 365 * DAY - HOUR / 4;

/**
 * A timetable names no zone, and a flight that leaves in the evening far to the west does so in the airport's small hours.
 * @param {Leg} leg
 * @param {FlightRow} row
 */
const leavesOnTheDay = ({ flight: { departsAt, origin } }, { day, timezone }) =>
  departsAt !== null &&
  (origin.timezone
    ? dayAt(departsAt, origin.timezone) === day
    : [0, 8 * HOUR].some((back) => dayAt(Date.parse(departsAt) - back, timezone) === day));

/**
 * @param {Leg[]} legs
 * @param {FlightRow} row
 * @returns {Reading}
 */
function pick(legs, row) {
  const { airport, day, timezone, facts, trackingId } = row;
  /** @param {Leg} leg A flight that is known stays itself when its timetable moves past midnight. */
  const isOfTheDay = ({ id, flight: { scheduledAt } }) =>
    facts
      ? (id !== null && id === trackingId) ||
        Math.abs(Date.parse(scheduledAt) - Date.parse(facts.scheduledAt)) < DAY / 2
      : dayAt(scheduledAt, timezone) === day;
  const inbound = legs.filter(({ flight }) => flight.airport === airport);
  const own = inbound.filter(isOfTheDay);
  // A diverted or cancelled flight may be flown after all, as an entry of its own.
  const leg = own.find(({ flight }) => flight.state === 'EXPECTED' || flight.state === 'LANDED') ?? own[0];
  if (leg) return { leg };
  if (inbound.some((each) => dayAt(each.flight.scheduledAt, timezone) > day && leavesOnTheDay(each, row)))
    return { miss: { landsNextDay: true } };
  return {
    miss: inbound.length > 0 ? {} : { elsewhere: (legs.find(isOfTheDay) ?? legs.at(0))?.flight.airport },
  };
}

/**
 * @param {FlightRow} row
 * @param {Call} call
 * @param {number} now
 * @returns {Promise<Reading>}
 */
export async function askAbout(row, call, now) {
  const { facts, trackingId, hintedId } = row;
  const number = facts?.number ?? row.number;
  /** @param {string} id */
  const withId = async (id) =>
    pick(
      (await call((aeroApi) => aeroApi.withId(id))).filter(
        (leg) => id === trackingId || leg.numbers.includes(number),
      ),
      row,
    );
  const id = trackingId ?? hintedId;
  const known = id === null ? null : await withId(id);
  if (known?.leg) return known;

  const noon = Date.parse(noonOf(row));
  const [from, to] = [noon - DAY / 2 - LONGEST_FLIGHT, noon + DAY];
  const latestDeparture = facts?.departsAt ? Date.parse(facts.departsAt) : noon + DAY / 2;
  if (latestDeparture < now + TRACKED_AHEAD)
    return pick(
      await call((aeroApi) => aeroApi.departing(number, from, Math.min(to, now + TRACKED_AHEAD))),
      row,
    );

  const planned = pick(
    await call((aeroApi) => aeroApi.timetabled(number, from, Math.min(to, now + TIMETABLED_AHEAD))),
    row,
  );
  const tracked = planned.leg?.id ? await withId(planned.leg.id) : null;
  return tracked?.leg ? tracked : planned;
}
