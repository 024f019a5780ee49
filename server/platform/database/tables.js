/** @import { Generated, Kysely } from 'kysely' */
/** @import { Language } from '../../../src/shared/rules/languages.js' */
/** @import { Switch } from '../../../src/shared/rules/push.js' */
/** @import { ChargeLine, ClassCode, Fare, Guest, Message, Passkey, Place, Question } from '../../../src/shared/rules/types.js' */
/** @import { Call } from '../../features/payments/calls.js' */
/** @import { Trip } from '../../features/quotes/store.js' */
/** @import { Progress, Ride } from '../../features/rides/record.js' */
/** @import { Fixes } from '../../features/tracking/fixes.js' */

/**
 * Instants are read and written as ISO strings.
 *
 * @typedef {object} Tables
 * @property {{ id: string, email: string, firstName: string | null, lastName: string | null, phoneE164: string | null,
 *   defaultPaymentMethodId: string | null, deletionRequestedAt: string | null, chosenLanguage: Language | null,
 *   phoneLocale: string | null, switchedOff: Generated<Switch[]>, billingDetails: string | null,
 *   isForReview: Generated<boolean>, createdAt: string }} users
 * @property {{ id: string, email: string, purpose: 'signIn' | 'email' | 'deletion' | 'desk', userId: string | null,
 *   codeHash: string, askedFrom: string, tries: Generated<Record<string, number>>, isFixed: Generated<boolean>,
 *   expiresAt: string }} codes
 * @property {Omit<Passkey, 'signedInHere' | 'addedHere'> & { userId: string, credentialId: string, publicKey: string, counter: number,
 *   addedBy: string | null }} passkeys
 * @property {{ id: string, userId: string | null, expiresAt: string }} challenges
 * @property {{ token: string, tokenHash: string, platform: 'ios' | 'android' }} devices
 * @property {Guest & { userId: string, usedAt: string }} guests
 * @property {Message & { rideId: string }} messages
 * @property {{ tokenHash: string, userId: string, openedBy: 'CODE' | 'PASSKEY' | null, passkeyId: string | null,
 *   deviceHash: string | null, expiresAt: string }} sessions
 * @property {{ email: string, door: 'app' | 'desk', keyHash: string, userId: string | null, passkeyId: string | null,
 *   expiresAt: string }} knownDevices
 * @property {Place & { id: string, userId: string, label: string }} savedPlaces
 * @property {{ id: string, userId: string, processorToken: string, brand: string, last4: string, expMonth: number,
 *   expYear: number, fingerprint: string | null, nonceHash: string | null, removedAt: string | null,
 *   replacementId: string | null, hasMandate: boolean }} cards
 * @property {{ id: string, userId: string, classCode: ClassCode, fare: Fare, trip: Trip, expiresAt: string,
 *   spent: boolean }} quotes
 * @property {{ id: string, userId: string, revision: number, open: boolean, settled: boolean, pickupAt: string,
 *   closedAt: string | null, dueAt: string | null, payAt: string | null, guest: string | null, guestPhone: string | null,
 *   billedMonth: string | null, progress: Progress,
 *   concern: import('../../features/rides/concerns.js').Concern | null, concernAt: string | null,
 *   flightId: string | null, shareToken: string | null, record: Ride }} rides
 * @property {import('../../features/mail/outbox.js').Notice} outbox
 * @property {{ rideId: string, address: string }} calendarEntries
 * @property {import('../../features/flights/store.js').FlightTable} flights
 * @property {Question & { rideId: string, bouncedAt: string | null }} questions
 * @property {import('../../features/rides/bill/entries.js').Entry} entries
 * @property {{ issuer: string, series: string | null, invoices: number, creditNotes: number }} sequences
 * @property {import('../../features/account/debts.js').Debt} debts
 * @property {{ tokenHash: string, email: string, expiresAt: string }} deskSessions
 * @property {{ id: string, tokenHash: string, path: string, step: object }} deskSteps
 * @property {{ id: string, at: string, staff: string, act: string, amount: number | null, currency: string | null,
 *   reason: string, userId: string | null, rideId: string | null }} audit
 * @property {{ name: string, failures: number, failingSince: string | null, failedAt: string | null,
 *   isDown: Generated<boolean> }} services
 * @property {{ rideId: string }} warnings
 * @property {Call & { leaseUntil: string | null }} gatewayCalls
 * @property {{ id: string, lease: string, leaseUntil: string }} leases
 * @property {{ rideId: string, kind: 'NO_RIDE' | 'RIDE_OPEN' | 'REFUND_REFUSED' | 'UNCHECKED', foundAt: string }} differences
 * @property {{ beatAt: string, aliveAt: string | null, downSince: string | null, backAt: string | null,
 *   reconciledAt: string, timeline: string | null, restoredAt: string | null, signOutBefore: string | null }} upkeep
 * @property {{ key: string, used: number, resetAt: string }} limits
 * @property {{ rideId: string, sequence: number, fixes: Fixes }} positions
 * @property {{ writtenBy: string }} reconciled
 * @property {{ receiptNumber: string, market: string, currency: string, total: number, paid: number,
 *   lines: ChargeLine[], transactionIds: string[], closedAt: string }} chargeRecords
 * @property {{ id: Generated<string>, requestedAt: string, erasedAt: string }} erasures
 *
 * @typedef {Kysely<Tables>} Database A transaction will do as well.
 */

export {};
