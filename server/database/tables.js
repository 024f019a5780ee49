/** @import { Generated, Kysely } from 'kysely' */
/** @import { ChargeLine, Place } from '../../src/shared/rules/types.js' */
/** @import { Offer } from '../quotes/store.js' */
/** @import { Hold, Ride } from '../rides/record.js' */

/**
 * Instants are read and written as ISO strings.
 *
 * @typedef {object} Tables
 * @property {{ id: string, email: string, firstName: string | null, lastName: string | null, phoneE164: string | null,
 *   defaultPaymentMethodId: string | null, deletionRequestedAt: string | null, createdAt: string }} users
 * @property {{ email: string, codeHash: string, triesLeft: number, expiresAt: string }} signInCodes
 * @property {{ tokenHash: string, userId: string, expiresAt: string }} sessions
 * @property {Place & { id: string, userId: string, label: string }} savedPlaces
 * @property {{ id: string, userId: string, processorToken: string, brand: string, last4: string,
 *   expMonth: number, expYear: number }} cards
 * @property {{ id: string, userId: string, expiresAt: string, spent: string[], offer: Offer }} offers
 * @property {{ id: string, userId: string, open: boolean, settled: boolean, pickupAt: string,
 *   dueAt: string | null, record: Ride }} rides
 * @property {{ orderId: string, rideId: string, userId: string, hold: Hold | null, createdAt: string,
 *   dueAt: string | null }} looseHolds
 * @property {{ receiptNumber: string, market: string, currency: string, total: number, paid: number,
 *   lines: ChargeLine[], transactionIds: string[], closedAt: string }} chargeRecords
 * @property {{ id: Generated<string>, requestedAt: string, erasedAt: string }} erasures
 *
 * @typedef {Kysely<Tables>} Database A transaction will do as well.
 */

export {};
