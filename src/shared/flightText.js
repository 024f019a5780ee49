/** @import { Locale } from './text/locale.js' */
/** @import { Flight, Reservation } from './rules/types.js' */
import { rideDisruption } from './flights.js';
import { disruptionOf } from './rules/flights.js';
import { HOUR, MINUTE } from './rules/limits.js';
import { dayAt } from './rules/localTime.js';
import { cityName, formatInstant, localTime, timeBeside } from './text/format.js';

/** A flight this close to its timetable is on time. */
const ON_TIME_MINUTES = 5;

/** @param {(string | null | false)[]} facts */
const inOneLine = (facts) => facts.filter(Boolean).join(' · ');

/**
 * "British Airways · From New York · Terminal 5". A codeshare takes two lines.
 * @param {Locale} locale
 * @param {Flight} flight
 * @param {string} number As the rider knows it, which for a codeshare is not the flight's own.
 */
export function flightFacts(locale, flight, number) {
  const { t } = locale;
  const { airline, terminal } = flight;
  const origin = flight.origin.name ? cityName(locale, flight.origin.name) : flight.origin.code;
  const route = inOneLine([
    origin && t('flight.from', { origin }),
    terminal && t('flight.terminal', { terminal }),
  ]);
  if (flight.number === number) return inOneLine([airline, route]);
  return `${inOneLine([airline, t('flight.operatedAs', { number: flight.number })])}\n${route}`.trim();
}

/**
 * "Lands 07:45 · 40 min late"
 * @param {Locale} locale
 * @param {Flight} flight
 * @param {string} timezone The airport's.
 * @param {string} [pickupAt] Where it is shown too, and so gives the day.
 */
export function arrivalText(locale, flight, timezone, pickupAt) {
  const { t } = locale;
  const { arrivalAt, scheduledAt, state } = flight;
  const disruption = disruptionOf(flight);
  if (disruption) return t(`flight.states.${disruption}`);
  const time = pickupAt
    ? timeBeside(locale, arrivalAt, timezone, pickupAt)
    : formatInstant(locale, arrivalAt, timezone, 'dayAndClock');
  const delay = Math.round((Date.parse(arrivalAt) - Date.parse(scheduledAt)) / MINUTE);
  const minutes = Math.abs(delay);
  const span =
    minutes < 2 * 60
      ? t('flight.minutes', { minutes })
      : t(minutes % 60 ? 'flight.hours' : 'flight.wholeHours', {
          hours: Math.floor(minutes / 60),
          minutes: minutes % 60,
        });
  return inOneLine([
    t(state === 'LANDED' ? 'flight.landed' : 'flight.lands', { time }),
    minutes >= ON_TIME_MINUTES && t(delay > 0 ? 'flight.late' : 'flight.early', { span }),
  ]);
}

/**
 * "08:50, was due Mon 22:50": what tells a leg from another of the same number.
 * @param {Locale} locale
 * @param {Flight} flight
 * @param {string} timezone The airport's.
 */
export function legText(locale, flight, timezone) {
  const { t } = locale;
  const { arrivalAt, scheduledAt } = flight;
  const disruption = disruptionOf(flight);
  const time = formatInstant(locale, arrivalAt, timezone, 'clock');
  if (disruption) return inOneLine([time, t(`flight.states.${disruption}`)]);
  const isLate = Date.parse(arrivalAt) - Date.parse(scheduledAt) >= HOUR;
  return isLate
    ? t('flight.wasDue', { time, due: timeBeside(locale, scheduledAt, timezone, arrivalAt) })
    : time;
}

/**
 * When a flight leaves, if that is not the day on which it lands: a ticket leads with that other date.
 * Without the zone that it leaves from, that cannot be told, and the rider is asked to look.
 * @param {Locale} locale
 * @param {Flight} flight
 * @param {string} timezone The airport's.
 */
export function overnightText(locale, { departsAt, scheduledAt, arrivalAt, origin }, timezone) {
  if (!departsAt) return null;
  if (!origin.timezone) {
    const hours = Math.round((Date.parse(scheduledAt) - Date.parse(departsAt)) / HOUR);
    return locale.t('flight.leavesBefore', { hours: Math.max(1, hours) });
  }
  if (dayAt(departsAt, origin.timezone) === dayAt(arrivalAt, timezone)) return null;
  return locale.t('flight.leaves', { time: localTime(locale, departsAt, origin.timezone) });
}

/**
 * Why a flight could not set the pickup's time.
 * @param {Locale} locale
 * @param {string} number
 * @param {import('./types.js').FlightTrouble} trouble
 */
export const troubleText = ({ t }, number, { reason, ...airports }) =>
  t(`flight.troubles.${reason}`, { number, ...airports });

/**
 * That a ride still awaited has lost its flight, if so.
 * @param {Locale} locale
 * @param {Reservation} ride
 */
export function disruptionText({ t }, ride) {
  const disruption = rideDisruption(ride);
  return disruption && t(`flight.disrupted.${disruption}`, { number: ride.flightNumber });
}
