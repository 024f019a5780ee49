/** @import { CardFace, Customer, ExtraKind, LineKind } from '../../../../src/shared/rules/types.js' */

/**
 * The facts from which a ride's amounts are worked out. Written by `facts.js`, and read through `balance.js`.
 *
 * @typedef {object} Bill
 * @property {import('../../quotes/pricing.js').TaxedFare} fare
 * @property {number} fee For cancelling, or not showing up.
 * @property {Claim[]} claims By sequence.
 * @property {Partial<Record<Part, DeskLine>>} desk
 * @property {number} goodwill
 * @property {Sale[]} sales
 * @property {Refund[]} refunds
 * @property {{ since: string, reminders: number } | null} review While a charge waits for the desk.
 * @property {{ at: string, hadEnded: boolean } | null} restore The latest that the ride has been through.
 * @property {{ at: string, amount: number } | null} approved What was owed in all when the desk last agreed to a charge.
 * @property {number} unexplained Taken after the backup that was restored, for events that have yet to be resent.
 * @property {Customer} customer
 * @property {string | null} expenseReference
 *
 * @typedef {LineKind | 'TAX'} Part A kind of line. Here TAXES_FEES is what is left of it without the tax.
 * @typedef {Partial<Record<Part, number>>} Parts
 *
 * @typedef {object} Claim One event's extras.
 * @property {number} sequence
 * @property {Partial<Record<ExtraKind, number>>} amounts
 * @property {number} limit The most that extras could then come to without review.
 *
 * @typedef {object} DeskLine
 * @property {number} amount
 * @property {number} claim What was claimed for the line when it was set.
 * @property {number} forgiven Refunded or waived, and so never charged again.
 * @property {number} waived The part of that which the receipt shows as an adjustment.
 * @property {boolean} isFinal Its review ran out, so it can only fall.
 *
 * @typedef {object} Movement Money that has changed hands. Each has a document: an invoice or a credit note.
 * @property {string} transactionId
 * @property {number} amount
 * @property {Parts} parts
 * @property {string} at
 * @property {string | null} number Null only until the ride is saved.
 * @property {{ at: string, why: 'VOIDED' | 'BOUNCED', number: string | null } | null} undone With the document that cancels its own.
 *
 * @typedef {Movement & { card: CardFace, mail: 'WAITING' | 'QUEUED' | 'BEFORE_RESTORE', refuses: 'void' | 'refund' | null }} Sale
 *   `refuses` is the last way of giving it back that the gateway turned down.
 * @typedef {Movement & { saleId: string, reason: 'LINES' | 'GOODWILL', via: 'CARD' | 'VOID' | 'OTHER' }} Refund
 *   Via VOID, the sale was voided in Braintree's panel, and the two share an id.
 */

export {};
