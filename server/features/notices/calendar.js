/** @import { ICalEventData } from 'ical-generator' */
/** @import { Locale } from '../../../src/shared/text/locale.js' */
/** @import { Ride } from '../rides/record.js' */
import ical, {
  ICalAttendeeStatus,
  ICalCalendarMethod,
  ICalEventStatus,
  ICalEventTransparency,
} from 'ical-generator';
import { MINUTE, SECOND } from '../../../src/shared/rules/limits.js';
import { translated } from '../../../src/shared/rules/translations.js';
import { addressOf, placeName } from '../../../src/shared/text/format.js';
import { namingGuest } from '../../../src/shared/text/newsText.js';

const SHORTEST = 15 * MINUTE;

/** @typedef {{ organizer: string, attendee: string }} Parties */

/** @param {Ride} ride */
export const belongsInCalendar = ({ status, type }) => status !== 'CANCELLED' && type === 'PRE_ARRANGED';

/** @param {Ride} ride */
export const sequenceOf = ({ version }) => version - 1;

/**
 * A name stands between double quotes, where the format has no escapes, though the library writes some.
 * @param {string} name
 */
const quotable = (name) =>
  name
    .replace(/"([^"]*)"/g, '“$1”')
    .replaceAll('"', '”')
    .replaceAll('\\', '/')
    .replace(/\s+/g, ' ');

/**
 * A ride has one entry, whose sequence is the ride's version, so a calendar keeps the latest in whatever
 * order the emails come. Calendars act on a change only in an invitation, so it is one, already accepted.
 * @param {Locale} locale
 * @param {Ride} ride
 * @param {Parties} parties
 * @param {Partial<ICalEventData> & { belongs: boolean }} entry
 */
function invitation(locale, ride, { organizer, attendee }, { belongs, ...shown }) {
  const method = belongs ? ICalCalendarMethod.REQUEST : ICalCalendarMethod.CANCEL;
  const start = Date.parse(ride.schedule.pickupAt);
  const calendar = ical({ method, prodId: { company: 'Premium Car', product: 'Booking', language: 'EN' } });
  calendar.createEvent({
    id: ride.id,
    sequence: sequenceOf(ride),
    stamp: new Date(ride.updatedAt),
    status: belongs ? ICalEventStatus.CONFIRMED : ICalEventStatus.CANCELLED,
    start: new Date(start),
    end: new Date(start + Math.max(SHORTEST, (ride.itinerary.route?.durationSeconds ?? 0) * SECOND)),
    organizer: { name: quotable(translated(locale, ride.market.operator).name), email: organizer },
    attendees: [{ email: attendee, status: ICalAttendeeStatus.ACCEPTED, rsvp: false }],
    ...shown,
  });
  return { method, content: calendar.toString() };
}

/**
 * The entry as it now stands, or its cancellation.
 * @param {Locale} locale
 * @param {Ride} ride
 * @param {Parties & { description: string }} mail
 */
export const entryOf = (locale, ride, { description, ...parties }) =>
  invitation(locale, ride, parties, {
    belongs: belongsInCalendar(ride),
    summary: namingGuest(
      locale,
      ride.details,
      locale.t('mail.calendar', { place: placeName(locale, ride.itinerary.dropoff) }),
    ),
    location: addressOf(locale, ride.itinerary.pickup),
    description,
    // A guest's ride does not take the booker's time.
    transparency: ride.details.passengerName
      ? ICalEventTransparency.TRANSPARENT
      : ICalEventTransparency.OPAQUE,
  });

/**
 * A cancellation that names no place and no passenger.
 * @param {Locale} locale
 * @param {Ride} ride
 * @param {Parties & { summary: string, sequence?: number }} mail
 */
export const removalOf = (locale, ride, { summary, sequence = sequenceOf(ride), ...parties }) =>
  invitation(locale, ride, parties, { belongs: false, summary, sequence });
