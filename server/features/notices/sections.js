// What an email shows of a ride, below its news.
/** @import { Locale } from '../../../src/shared/text/locale.js' */
/** @import { Fact } from '../mail/compose.js' */
/** @import { Details } from './topic.js' */
import { isOpen } from '../../../src/shared/rules/status.js';
import { translated } from '../../../src/shared/rules/translations.js';
import { addressOf, formatInstant } from '../../../src/shared/text/format.js';
import { receiptOf } from '../../../src/shared/text/receiptOf.js';
import { meetingOf } from '../rides/meeting.js';
import { referenceOf } from '../rides/reference.js';
import { reservationOf } from '../rides/view.js';

/**
 * @param {Locale} locale
 * @param {Record<string, string | null | undefined>} values By the name of their label. Empty ones are left out.
 * @returns {Fact[]}
 */
const factsOf = ({ t }, values) =>
  Object.entries(values).flatMap(([name, value]) => (value ? { label: t(`mail.ride.${name}`), value } : []));

/** @type {Details} */
export const noDetails = () => ({});

/** @type {Details} */
export function rideDetails(locale, ride) {
  const { t } = locale;
  const meeting = isOpen(ride.status) ? translated(locale, meetingOf(ride)) : null;
  const trip = factsOf(locale, {
    time: t('mail.localTime', {
      time: formatInstant(locale, ride.schedule.pickupAt, ride.schedule.timezone, 'dateAndClock'),
    }),
    pickup: addressOf(locale, ride.itinerary.pickup),
    dropoff: addressOf(locale, ride.itinerary.dropoff),
    passenger: ride.details.passengerName,
    flight: ride.details.flightNumber,
    vehicle: t(`classes.${ride.classCode}`),
    reference: referenceOf(ride.id),
  });
  const where = factsOf(locale, {
    terminal: meeting && (meeting.terminal ?? t('mail.notKnown')),
    sign: meeting?.signName,
    freeWaiting: meeting && t('mail.minutes', { minutes: ride.schedule.freeWaitingMinutes }),
  });
  return {
    sections: [{ facts: trip }, { title: t('mail.meeting'), facts: where, note: meeting?.instructions }],
    footer: [translated(locale, ride.market.operator).name],
  };
}

/** @type {Details} */
export function receiptDetails(locale, ride) {
  const { t } = locale;
  const receipt = receiptOf(locale, reservationOf(ride));
  return {
    sections: [
      { facts: [...factsOf(locale, { receipt: receipt.number }), ...receipt.customer] },
      { title: t('receipt.charges'), facts: receipt.lines, total: receipt.total, note: receipt.chargeNote },
      { title: t('receipt.payment'), facts: receipt.payments, note: receipt.paymentNote },
      { title: t('receipt.documents.title'), facts: receipt.documents },
      {
        title: t('ride.trip'),
        facts: [...factsOf(locale, { reference: referenceOf(ride.id) }), ...receipt.stops, ...receipt.trip],
        note: receipt.zoneNote,
      },
    ],
    footer: [receipt.operator.name, ...receipt.operator.details],
  };
}
