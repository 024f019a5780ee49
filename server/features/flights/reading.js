// Asks AeroAPI about one row, in as few calls as will do.
/** @import { AeroApi } from '../../services/aeroApi/client.js' */
/** @import { Leg } from '../../services/aeroApi/legs.js' */
/** @import { FlightRow } from './store.js' */
import { disruptionOf } from '../../../src/shared/rules/flights.js';
import { DAY, HOUR } from '../../../src/shared/rules/limits.js';
import { MOST_LATE } from '../../services/aeroApi/times.js';
import { areOneLeg, REPLACED_WITHIN } from './matching.js';
import { noonOf } from './store.js';

/** @typedef {<T>(request: (aeroApi: AeroApi) => Promise<T>) => Promise<T>} Call Makes one request, out of the row's budget. */

const LONGEST_FLIGHT = 22 * HOUR;
// Each a little inside AeroAPI's own bound, whose clock is not ours.
const TRACKED_AHEAD = 2 * DAY - HOUR / 4;
const TIMETABLED_AHEAD = 365 * DAY - HOUR / 4;

/**
 * The departures to ask for, which is all that AeroAPI filters by. `last` is the latest that the row's own can be.
 * A search reaches back to the flights that are late enough to land on its day.
 * @param {FlightRow} row
 */
function departuresFor(row) {
  if (!row.facts) {
    const noon = noonOf(row);
    return { from: noon - DAY / 2 - MOST_LATE - LONGEST_FLIGHT, last: noon + DAY / 2, to: noon + DAY };
  }
  const { departsAt, scheduledAt } = row.facts;
  const last = Date.parse(departsAt ?? scheduledAt);
  return {
    from: last - REPLACED_WITHIN - (departsAt ? 0 : LONGEST_FLIGHT),
    last,
    to: last + REPLACED_WITHIN,
  };
}

/**
 * Asks by number wherever it can, since that also shows a cancelled record's replacement.
 * @param {FlightRow} row
 * @param {Call} call
 * @param {number} now
 * @returns {Promise<Leg[]>}
 */
export async function askAbout(row, call, now) {
  const { facts, trackingId, airport } = row;
  const number = facts?.number ?? row.number;
  const { from, last, to } = departuresFor(row);
  const horizon = now + TRACKED_AHEAD;
  /** @param {string} id */
  const withId = (id) => call((aeroApi) => aeroApi.withId(id));
  /** @param {Leg} leg */
  const isOwn = (leg) => leg.trackingId === trackingId && leg.flight.airport === airport;

  const isNear = (facts ? last : from) < horizon;
  const tracked = isNear
    ? await call((aeroApi) => aeroApi.departing(number, from, Math.min(to, horizon)))
    : [];
  if (trackingId && !tracked.some(isOwn)) tracked.push(...(await withId(trackingId)));
  const isComing = trackingId && tracked.some((leg) => isOwn(leg) && !disruptionOf(leg.flight));
  if (last < horizon || isComing) return tracked;

  const timetable = await call((aeroApi) =>
    aeroApi.timetabled(number, from, Math.min(to, now + TIMETABLED_AHEAD)),
  );
  const planned = timetable.filter(
    (leg) =>
      !tracked.some((other) =>
        leg.trackingId ? other.trackingId === leg.trackingId : areOneLeg(leg, other),
      ),
  );
  const detailed = await Promise.all(
    planned.map(async (leg) => {
      const isWanted = leg.flight.airport === airport && Date.parse(leg.flight.scheduledAt) < to;
      const details = leg.trackingId && isWanted ? await withId(leg.trackingId) : [];
      return details.length > 0 ? details : [leg];
    }),
  );
  return [...tracked, ...detailed.flat()];
}
