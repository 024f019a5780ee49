import { useState } from 'react';
import { useAppSelector } from '../../redux/hooks/useStore.js';
import { MINUTE } from '../../shared/rules/limits.js';
import { instantsAt, wallClockAt } from '../../shared/rules/localTime.js';
import { MIN_LEAD } from '../../shared/rules/trip.js';

const QUARTER_HOUR = 15 * MINUTE;

/** @param {number} time */
const roundedUp = (time) => Math.ceil(time / QUARTER_HOUR) * QUARTER_HOUR;

/**
 * A round time far enough ahead that it is still allowed when the rider comes to confirm, on the day
 * that they last chose if that is later.
 * @param {{ timezone: string, opensAt?: string }} opening
 * @param {string | null} lastDay
 * @param {number} now
 */
function suggestedWallClock({ timezone, opensAt }, lastDay, now) {
  const earliest = Math.max(now + MIN_LEAD + QUARTER_HOUR, opensAt ? Date.parse(opensAt) : 0);
  const [date, time] = wallClockAt(roundedUp(earliest), timezone).split('T');
  return `${lastDay && lastDay > date ? lastDay : date}T${time}`;
}

/**
 * The day and time as the rider sets them, and the instants that they could mean.
 * @param {string | undefined} current
 * @param {{ timezone: string, opensAt?: string }} opening
 * @param {number} now
 */
export function useClockChoice(current, opening, now) {
  const { timezone } = opening;
  const lastDay = useAppSelector((state) => state.saved.lastDay);
  const [wallClock, setWallClock] = useState(() =>
    current ? wallClockAt(current, timezone) : suggestedWallClock(opening, lastDay, now),
  );
  const [chosen, setChosen] = useState(current);
  const [date, time] = wallClock.split('T');
  const instants = time ? instantsAt(wallClock, timezone) : [];
  return {
    date,
    time,
    instants,
    instant: instants.length === 1 ? instants[0] : instants.find((each) => each === chosen),
    setDate: (/** @type {string} */ picked) => setWallClock(`${picked}T${time}`),
    setTime: (/** @type {string} */ picked, day = date) => setWallClock(`${day}T${picked}`),
    setInstant: setChosen,
  };
}
