/** @import { Locale } from '../../../src/shared/text/locale.js' */
/** @import { Ride } from '../rides/record.js' */
import ical, {
  ICalAttendeeStatus,
  ICalCalendarMethod,
  ICalEventStatus,
  ICalEventTransparency,
} from 'ical-generator';
import { MINUTE, SECOND } from '../../../src/shared/rules/limits.js';
import { addressLines } from '../../../src/shared/text/format.js';
import { headline } from './wording.js';

const SHORTEST = 15 * MINUTE;

/**
 * A ride has one entry, whose sequence is the ride's version, so a calendar keeps the latest in whatever
 * order the emails come. Calendars act on a change only in an invitation, so it is one, already accepted.
 * @param {Locale} locale
 * @param {Ride} ride
 * @param {{ organizer: string, attendee: string, description: string }} mail
 */
export function calendarOf(locale, ride, { organizer, attendee, description }) {
  const isGone = ride.status === 'CANCELLED' || ride.type === 'ON_DEMAND';
  const method = isGone ? ICalCalendarMethod.CANCEL : ICalCalendarMethod.REQUEST;
  const start = Date.parse(ride.schedule.pickupAt);
  const calendar = ical({ method, prodId: { company: 'Premium Car', product: 'Booking', language: 'EN' } });
  calendar.createEvent({
    id: ride.id,
    sequence: ride.version - 1,
    stamp: new Date(ride.updatedAt),
    status: isGone ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    start: new Date(start),
    end: new Date(start + Math.max(SHORTEST, (ride.itinerary.route?.durationSeconds ?? 0) * SECOND)),
    summary: headline(
      locale,
      ride,
      locale.t('mail.calendar', { place: addressLines(ride.itinerary.dropoff.address).name }),
    ),
    location: ride.itinerary.pickup.address,
    description,
    // A guest's ride does not take the booker's time.
    transparency: ride.details.passengerName
      ? ICalEventTransparency.TRANSPARENT
      : ICalEventTransparency.OPAQUE,
    organizer: { name: ride.market.operator.name, email: organizer },
    attendees: [{ email: attendee, status: ICalAttendeeStatus.ACCEPTED, rsvp: false }],
  });
  return { method, content: calendar.toString() };
}
