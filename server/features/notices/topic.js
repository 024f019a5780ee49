/** @import { PushKind } from '../../../src/shared/rules/push.js' */
/** @import { Status } from '../../../src/shared/rules/types.js' */
/** @import { Locale } from '../../../src/shared/text/locale.js' */
/** @import { Database } from '../../platform/database/tables.js' */
/** @import { Content } from '../mail/compose.js' */
/** @import { Ride } from '../rides/record.js' */

/**
 * A row of the table in topics.js.
 *
 * @typedef {object} Topic
 * @property {Trigger} [when] Which changes of a ride raise it. Without one, the code that it is about raises it by name.
 * @property {(ride: Ride) => boolean} [whenBooked]
 * @property {PushKind | 'always'} [push] The switch that silences it. Absent, there is no push.
 * @property {'bookingEmails' | 'always'} [email] Likewise.
 * @property {Wording} [wording] For a topic about a ride.
 * @property {Letter} [letter] For any other.
 * @property {(db: Database, rideId: string, facts: Facts) => Promise<Facts>} [lookUp] Fetches what people wrote, which is kept only in its own table.
 * @property {Details} [details] What its email shows below the news, if not the trip.
 * @property {boolean} [outlastsAccount] It goes to a rider who has asked for deletion too.
 * @property {boolean} [replacesUnsent] It can happen again, and an earlier one that is still unsent would say the same.
 * @property {boolean} [changesCalendar]
 * @property {boolean} [isCancellation] It removes every calendar entry that was sent, whatever the switch says.
 * @property {string} [slot] A later push in the same slot takes its place on the phone. By default each topic has its own.
 * @property {boolean} [isOfStatus] Its push is dropped once the status has moved on.
 * @property {'HELP'} [opens] Where a tap on its push leads, if not to the ride.
 * @property {(db: Database, rideId: string, facts: Facts, at: string) => Promise<unknown>} [onRefusal] Its email was refused for good.
 *
 * @typedef {Record<import('../mail/outbox.js').TopicName, Topic> & { code: { letter: Letter } }} Topics
 * @typedef {(before: Ride, after: Ride, now: number) => boolean | Facts[]} Trigger A list raises it once for each.
 * @typedef {{ title: string, sentences: string[], inEmail?: string[] }} Words
 * @typedef {(locale: Locale, ride: Ride, facts: Facts) => Words | null} Wording Null once it is no longer so.
 * @typedef {(locale: Locale, facts: Facts) => Words} Letter
 * @typedef {(locale: Locale, ride: Ride) => Pick<Content, 'sections' | 'footer'>} Details
 */

/**
 * What an event records, beyond what its ride or rider says when it is sent.
 *
 * @typedef {object} Facts
 * @property {number} [at]
 * @property {Status} [status]
 * @property {string} [transactionId]
 * @property {number} [amount]
 * @property {number} [message] Its number in the thread.
 * @property {string} [questionId]
 * @property {string} [question]
 * @property {string} [to] An address that the account may no longer have.
 * @property {number} [sequence] Of a calendar entry's removal.
 * @property {string} [email] The address that it has.
 * @property {string} [subject]
 * @property {string} [text]
 * @property {string} [purpose]
 * @property {string} [code] Never stored.
 * @property {number} [minutes]
 */

export {};
