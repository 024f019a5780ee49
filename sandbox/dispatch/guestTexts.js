// A guest has no app, so dispatch keeps them posted by text. What the ride costs is the booker's business alone.
import moment from 'moment-timezone';

/**
 * @import { Table } from '../store.js'
 * @import { Context } from '../types.js'
 * @import { Ride, RideDetails } from './rides.js'
 */

/** @typedef {{ to: string, text: string }} GuestText */

/** @param {RideDetails} ride */
function journey({ type, pickupAt, pickupTimezone, pickup, dropoff }) {
  const when =
    type === 'ON_DEMAND' ? 'now' : moment.tz(pickupAt, pickupTimezone).format('[on] ddd D MMM [at] HH:mm');
  return `${when}, from ${pickup.address} to ${dropoff.address}`;
}

/** @param {RideDetails} ride */
const bookerOf = ({ booker }) => booker?.name ?? 'Your host';

/** @param {RideDetails} ride */
const meetingOf = ({ meeting }) =>
  [
    meeting?.terminal && `Meet at ${meeting.terminal}.`,
    meeting?.instructions,
    meeting?.signName && `The sign says ${meeting.signName}.`,
  ]
    .map((sentence) => (sentence ? ` ${sentence}` : ''))
    .join('');

/** @param {RideDetails} ride */
const linkOf = ({ shareUrl }) => (shareUrl ? ` Follow the car at ${shareUrl}` : '');

/** @param {RideDetails} ride */
const planOf = (ride) => `${journey(ride)}.${meetingOf(ride)}`;

/**
 * @param {Ride} state
 * @param {RideDetails} ride
 */
function newsOf({ status, chauffeur }, ride) {
  const car = chauffeur ? ` Look for ${chauffeur}.` : '';
  /** @type {Record<string, string | undefined>} */
  const news = {
    ASSIGNED: `You have a chauffeur.${car}`,
    EN_ROUTE: `Your car is on its way.${linkOf(ride)}`,
    ARRIVED: `Your car is waiting at ${ride.pickup.address}.${meetingOf(ride)}${car}`,
    CANCELLED: `The car that ${bookerOf(ride)} booked for you is cancelled.`,
  };
  return news[status];
}

/**
 * The guest of a ride that dispatch has accepted.
 * @param {Ride} state
 */
const guestOf = ({ ride, status }) => (ride?.forGuest && status !== 'REQUESTED' ? ride.passengerPhone : null);

/**
 * @param {Ride} before
 * @param {Ride} after
 * @returns {Generator<GuestText>}
 */
function* textsFor(before, after) {
  const [former, to] = [guestOf(before), guestOf(after)];
  const { ride } = after;
  if (!ride || before.status === 'CANCELLED') return;
  if (former && former !== to)
    yield { to: former, text: `The car that ${bookerOf(ride)} booked is no longer for you.` };
  if (!to || (former !== to && after.status === 'CANCELLED')) return;

  if (former !== to)
    yield { to, text: `${bookerOf(ride)} has booked you a car ${planOf(ride)}${linkOf(ride)}` };
  else if (before.ride && planOf(before.ride) !== planOf(ride))
    yield { to, text: `Your ride has changed. The car comes ${planOf(ride)}${linkOf(ride)}` };
  else if (ride.shareUrl && ride.shareUrl !== before.ride?.shareUrl)
    yield { to, text: `Your ride has a new link.${linkOf(ride)}` };
  const news = (before.status !== after.status || former !== to) && newsOf(after, ride);
  if (news) yield { to, text: news };
}

/**
 * @param {Context} context
 * @param {(text: GuestText) => void} [onText]
 */
export function openGuestTexts({ store }, onText) {
  /** @type {Table<GuestText[]>} */
  const sent = store.table('texts');
  /** @param {string} reservationId */
  const of = (reservationId) => sent.get(reservationId) ?? [];

  return {
    of,

    /** @type {(before: Ride, after: Ride) => void} */
    tellOfChange(before, after) {
      for (const text of textsFor(before, after)) {
        sent.set(after.reservationId, [...of(after.reservationId), text]);
        onText?.(text);
      }
    },
  };
}
