/** @import { Reservation } from '../../shared/rules/types.js' */
/** @import { Locale } from '../../shared/text/locale.js' */
/** @import { Line } from './useThread.js' */
import { endedAt } from '../../shared/rides.js';
import { statusName } from '../../shared/text/format.js';
import { chauffeurChangeText } from '../../shared/text/newsText.js';
import { statusExplanation } from '../../shared/text/rideText.js';

/** @typedef {{ id: string, at: string, news: string }} RideEvent */

/** @type {(locale: Locale, ride: Reservation) => string} */
const endingOf = (locale, ride) =>
  [
    statusName(locale, ride),
    statusExplanation(locale, ride),
    ride.cancelNote && locale.t('ride.cancelNote', { note: ride.cancelNote }),
  ]
    .filter(Boolean)
    .join('\n');

/**
 * The thread, with what became of the ride between its messages, so that nobody writes to a chauffeur who is gone.
 * @param {Locale} locale
 * @param {Reservation} ride
 * @param {Line[]} lines
 * @returns {(Line | RideEvent)[]}
 */
export function withRideEvents(locale, ride, lines) {
  const events = ride.chauffeurChanges.map((change) => ({
    at: change.at,
    news: chauffeurChangeText(locale, change),
  }));
  if (ride.status === 'CANCELLED' || ride.status === 'NO_SHOW')
    events.push({ at: endedAt(ride), news: endingOf(locale, ride) });

  /** @type {(Line | RideEvent)[]} */
  const all = [...lines];
  events.forEach((event, number) => {
    const place = all.findIndex((line) => 'from' in line && (line.unsent || line.at > event.at));
    all.splice(place < 0 ? all.length : place, 0, { id: `event-${number}`, ...event });
  });
  return all;
}
