// How the desk writes things. It is in English, with each ride's times in its pickup's zone.
/** @import { Ride } from '../rides/record.js' */
import { hasWaitingDeadline } from '../../../src/shared/rules/flights.js';
import { wallClockAt } from '../../../src/shared/rules/localTime.js';
import { formatMoney, zoneName } from '../../../src/shared/text/format.js';
import { builtOnce, localeFor } from '../../../src/shared/text/locale.js';
import { documentFacts } from '../../../src/shared/text/receiptOf.js';
import { cancelReasonText } from '../../../src/shared/text/rideText.js';
import { fullNameOf } from '../riders/riders.js';
import { chargeOf } from '../rides/bill/charge.js';
import { referenceOf } from '../rides/reference.js';

/** @typedef {{ record: Ride, firstName: string | null, lastName: string | null, email: string }} RideRow */

const ENGLISH = localeFor('en', 'en-US');
const DATES = localeFor('en', 'en-GB');
const nameOfZone = builtOnce((/** @type {string} */ timezone) => zoneName(ENGLISH, timezone));
const nameOfStatus = builtOnce((/** @type {Ride['status']} */ status) => ENGLISH.t(`statuses.${status}`));
const nameOfClass = builtOnce((/** @type {Ride['classCode']} */ code) => ENGLISH.t(`classes.${code}`));

/**
 * @param {number} amount
 * @param {string} currency
 */
export const money = (amount, currency) => formatMoney(ENGLISH, amount, currency);

/**
 * "Tue 5 Jan 2027, 09:30"
 * @param {string | number} instant
 * @param {string} timezone
 */
export const time = (instant, timezone) =>
  DATES.dates({
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    minute: '2-digit',
  }).format(new Date(`${wallClockAt(instant, timezone)}Z`));

/** @param {{ firstName: string | null, lastName: string | null, email: string }} rider */
export const nameOf = (rider) => fullNameOf(rider) || rider.email;

/**
 * "BA178, landed"
 * @param {Ride} ride
 */
export function flightOf({ details: { flightNumber }, schedule: { followed } }) {
  if (!flightNumber) return '';
  const state = followed?.flight.state.toLowerCase();
  if (followed?.isCurrent) return `${flightNumber}, ${state}`;
  return `${flightNumber}, not followed${state ? ` just now, last ${state}` : ''}`;
}

/**
 * Without a name in the file, "new-york" is "New York".
 * @param {{ id: string, name?: string | null }} market
 */
export const marketName = ({ id, name }) =>
  name ?? id.replace(/[-_]+/g, ' ').replace(/(?<=^| )\p{Ll}/gu, (initial) => initial.toUpperCase());

/**
 * "SUV · Rafael, T167994C"
 * @param {Ride} ride
 */
function carOf(ride) {
  const { assignment } = ride.dispatch;
  const awaited = ride.closedAt || ride.isForReview ? null : 'No chauffeur yet';
  const chauffeur = assignment ? `${assignment.chauffeurFirstName}, ${assignment.plate}` : awaited;
  return [nameOfClass(ride.classCode), chauffeur].filter(Boolean).join(' · ');
}

/**
 * A ride as a line of a list.
 * @param {RideRow} row
 * @param {string} [note]
 */
export function summaryOf(row, note) {
  const ride = row.record;
  const { total, currency } = chargeOf(ride);
  return {
    id: ride.id,
    reference: referenceOf(ride.id),
    when: `${time(ride.schedule.pickupAt, ride.schedule.timezone)}, ${nameOfZone(ride.schedule.timezone)}`,
    who: ride.details.passengerName ? `${ride.details.passengerName}, booked by ${nameOf(row)}` : nameOf(row),
    flight: flightOf(ride),
    car: carOf(ride),
    from: ride.itinerary.pickup.address,
    to: ride.itinerary.dropoff.address,
    status: nameOfStatus(ride.status),
    total: money(total, currency),
    isForReview: ride.isForReview,
    note,
  };
}

export const HELPERS = {
  t: ENGLISH.t,
  money,
  time,
  nameOf,
  marketName,
  referenceOf,
  hasWaitingDeadline,
  cancelReasonText: cancelReasonText.bind(null, ENGLISH),
  documentFacts: documentFacts.bind(null, ENGLISH),
  zoneName: nameOfZone,
};
