import { useState } from 'react';
import { MINUTE } from '../../shared/rules/limits.js';
import { instantsAt, wallClockAt } from '../../shared/rules/localTime.js';
import { MAX_LEAD, MIN_LEAD } from '../../shared/rules/trip.js';

const QUARTER_HOUR = 15 * MINUTE;

/** @param {number} time */
const roundedUp = (time) => Math.ceil(time / QUARTER_HOUR) * QUARTER_HOUR;

/**
 * The nearest time to `wallClock` that is still allowed when the rider comes to confirm.
 * @param {string} wallClock
 * @param {string} timezone
 * @param {number} now
 */
function nearestBookable(wallClock, timezone, now) {
  const first = wallClockAt(roundedUp(now + MIN_LEAD + QUARTER_HOUR), timezone);
  const last = wallClockAt(Math.floor((now + MAX_LEAD) / QUARTER_HOUR) * QUARTER_HOUR, timezone);
  if (wallClock < first) return first;
  return wallClock > last ? last : wallClock;
}

/**
 * The day and time as the rider sets them, and the instants that they could mean. Until they give a time, one
 * is suggested that can be booked on the day, or none if that would be before `notBefore`.
 * @param {string | undefined} current
 * @param {{ timezone: string, opensAt?: string, notBefore?: string }} opening
 * @param {number} now
 */
export function useClockChoice(current, { timezone, opensAt, notBefore }, now) {
  const [opening] = useState(() =>
    current
      ? wallClockAt(current, timezone)
      : nearestBookable(wallClockAt(roundedUp(opensAt ? Date.parse(opensAt) : now), timezone), timezone, now),
  );
  const [wallClock, setWallClock] = useState(opening);
  const [isSuggested, setSuggested] = useState(!current);
  const [chosen, setChosen] = useState(current);
  const [date, heldTime] = wallClock.split('T');
  const isTooEarly = isSuggested && notBefore !== undefined && wallClock < wallClockAt(notBefore, timezone);
  const time = isTooEarly ? '' : heldTime;
  const instants = time ? instantsAt(wallClock, timezone) : [];
  return {
    date,
    time,
    instants,
    instant: instants.length === 1 ? instants[0] : instants.find((each) => each === chosen),
    isChanged: wallClock !== opening,
    setDate(/** @type {string} */ picked) {
      const bookable = nearestBookable(`${picked}T${heldTime}`, timezone, now);
      setWallClock(isSuggested && bookable.startsWith(picked) ? bookable : `${picked}T${heldTime}`);
    },
    setTime(/** @type {string} */ picked, day = date) {
      setWallClock(`${day}T${picked}`);
      setSuggested(false);
    },
    setInstant: setChosen,
  };
}
