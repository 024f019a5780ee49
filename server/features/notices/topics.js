// Everything that we tell anyone by email or push. A switch silences only what its label in Notifications names.
/** @import { Topic } from './topic.js' */
import { answerOf, noteBounce } from '../questions/questions.js';
import { textOfMessage } from '../messages/thread.js';
import * as letter from './letters.js';
import { noDetails, receiptDetails } from './sections.js';
import * as on from './triggers.js';
import * as say from './wording.js';

const STATUS = { isOfStatus: true, slot: 'status' };
const CHAUFFEUR = /** @type {const} */ ({ push: 'always', slot: 'chauffeur', replacesUnsent: true });
const BOOKING = /** @type {const} */ ({ email: 'bookingEmails', changesCalendar: true });
const FLIGHT = /** @type {const} */ ({ push: 'flight', ...BOOKING, replacesUnsent: true });
const MONEY = /** @type {const} */ ({ email: 'always', outlastsAccount: true, details: receiptDetails });

/** @satisfies {Record<string, Topic>} */
export const TOPICS = {
  // A ride now is over before an email would be read, so its booking has none.
  booked: { whenBooked: on.isScheduled, ...BOOKING, wording: say.booked },
  edited: { when: on.edited, ...BOOKING, replacesUnsent: true, wording: say.edited },
  cancelled: { when: on.cancelledByRider, ...BOOKING, isCancellation: true, wording: say.ending },
  entryRemoved: { email: 'always', wording: say.entryRemoved },

  confirmed: { when: on.confirmed, push: 'confirmed', ...STATUS, wording: say.confirmed },
  assigned: {
    when: on.assigned,
    push: 'assigned',
    isOfStatus: true,
    slot: 'chauffeur',
    wording: say.assigned,
  },
  unassigned: { when: on.unassigned, ...CHAUFFEUR, wording: say.unassigned },
  reassigned: { when: on.reassigned, ...CHAUFFEUR, wording: say.reassigned },
  enRoute: { when: on.reached('EN_ROUTE'), push: 'enRoute', ...STATUS, wording: say.enRoute },
  arrived: { when: on.reached('ARRIVED'), push: 'arrived', ...STATUS, wording: say.arrived },
  waiting: { when: on.waitingEnds, push: 'always', ...STATUS, wording: say.waiting },
  completed: { when: on.reached('COMPLETED'), push: 'completed', ...STATUS, wording: say.completed },
  message: { when: on.reply, push: 'message', lookUp: textOfMessage, wording: say.message },

  moved: {
    when: on.movedBy('DISPATCH'),
    push: 'always',
    email: 'always',
    changesCalendar: true,
    replacesUnsent: true,
    slot: 'moved',
    wording: say.moved,
  },
  flightMoved: { when: on.movedBy('FLIGHT'), ...FLIGHT, slot: 'moved', wording: say.flightMoved },
  flightLost: {
    when: on.flightLost,
    ...FLIGHT,
    changesCalendar: false,
    slot: 'flight',
    wording: say.flightLost,
  },
  flightBack: { when: on.flightBack, ...FLIGHT, slot: 'flight', wording: say.flightBack },
  terminal: { when: on.newTerminal, ...FLIGHT, wording: say.terminal },

  ending: {
    when: on.cancelledForRider,
    push: 'cancelled',
    email: 'always',
    changesCalendar: true,
    isCancellation: true,
    ...STATUS,
    wording: say.ending,
  },
  noShow: { when: on.reached('NO_SHOW'), push: 'always', email: 'always', ...STATUS, wording: say.ending },

  card: { when: on.cardFailed, push: 'payment', email: 'always', replacesUnsent: true, wording: say.card },
  expiry: { when: on.cardExpires, push: 'payment', email: 'always', wording: say.expiry },
  waived: { when: on.letOff, email: 'always', wording: say.waived },
  receipt: { when: on.charges, ...MONEY, wording: say.receipt },
  refund: { when: on.refunds, ...MONEY, wording: say.refund },
  voided: { when: on.withdrawnCharges, ...MONEY, wording: say.voided },

  answer: {
    push: 'always',
    email: 'always',
    outlastsAccount: true,
    opens: 'HELP',
    lookUp: answerOf,
    wording: say.answer,
    details: noDetails,
    onRefusal: noteBounce,
  },

  code: { email: 'always', letter: letter.code },
  passkeyAdded: { email: 'always', letter: letter.aboutAccount('passkeyAdded') },
  emailChanged: { email: 'always', letter: letter.aboutAccount('emailChanged') },
  farewell: { email: 'always', letter: letter.aboutAccount('farewell') },
  staff: { email: 'always', letter: letter.toStaff },
};
