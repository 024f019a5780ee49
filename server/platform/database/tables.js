/** @import { Generated, Kysely } from 'kysely' */
/** @import { ChargeLine, ClassCode, Fare, Place } from '../../../src/shared/rules/types.js' */
/** @import { Call } from '../../features/payments/calls.js' */
/** @import { Trip } from '../../features/quotes/store.js' */
/** @import { Progress, Ride } from '../../features/rides/record.js' */
/** @import { Fixes } from '../../features/tracking/fixes.js' */

/**
 * Instants are read and written as ISO strings.
 *
 * @typedef {object} Tables
 * @property {{ id: string, email: string, firstName: string | null, lastName: string | null, phoneE164: string | null,
 *   defaultPaymentMethodId: string | null, deletionRequestedAt: string | null, farewellDue: Generated<boolean>,
 *   createdAt: string }} users
 * @property {{ email: string, codeHash: string, triesLeft: number, expiresAt: string }} signInCodes
 * @property {{ tokenHash: string, userId: string, expiresAt: string }} sessions
 * @property {Place & { id: string, userId: string, label: string }} savedPlaces
 * @property {{ id: string, userId: string, processorToken: string, brand: string, last4: string, expMonth: number,
 *   expYear: number, fingerprint: string | null, nonceHash: string | null, removedAt: string | null,
 *   replacementId: string | null }} cards
 * @property {{ id: string, userId: string, classCode: ClassCode, fare: Fare, trip: Trip, expiresAt: string,
 *   spent: boolean }} quotes
 * @property {{ id: string, userId: string, revision: number, open: boolean, settled: boolean, pickupAt: string,
 *   closedAt: string | null, dueAt: string | null, payAt: string | null, progress: Progress, record: Ride }} rides
 * @property {Call & { leaseUntil: string | null }} gatewayCalls
 * @property {{ id: string, lease: string, leaseUntil: string }} leases
 * @property {{ rideId: string, kind: 'NO_RIDE' | 'RIDE_OPEN' | 'REFUND_REFUSED' | 'UNCHECKED', foundAt: string }} differences
 * @property {{ beatAt: string, aliveAt: string | null, downFrom: string | null, backAt: string | null,
 *   reconciledAt: string }} upkeep
 * @property {{ key: string, used: number, resetAt: string }} limits
 * @property {{ rideId: string, sequence: number, fixes: Fixes }} positions
 * @property {{ writtenBy: string }} seal
 * @property {{ receiptNumber: string, market: string, currency: string, total: number, paid: number,
 *   lines: ChargeLine[], transactionIds: string[], closedAt: string }} chargeRecords
 * @property {{ id: Generated<string>, requestedAt: string, erasedAt: string }} erasures
 *
 * @typedef {Kysely<Tables>} Database A transaction will do as well.
 */

export {};
