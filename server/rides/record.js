/** @import { Assignment, CancelReason, CardFace, ClassCode, ExtraKind, Fare, Operator, Place, RideType, Route, Status, Timeline } from '../../src/shared/rules/types.js' */

/**
 * @typedef {{ id: string, merchantAccountId: string, operator: Operator }} RideMarket
 * @typedef {{ orderId: string, transactionId: string, amount: number, card: CardFace, placedAt: string, expiresAt: string }} Hold
 * @typedef {{ transactionId: string, amount: number, card: CardFace, at: string }} Capture
 *
 * @typedef {object} Payment
 * @property {Hold | null} hold
 * @property {Capture[]} captures
 * @property {number} declines Refusals in a row.
 * @property {string | null} retryAt
 */

/**
 * A ride as it is stored. Changing this shape needs a migration.
 *
 * @typedef {object} Ride
 * @property {string} id
 * @property {string} userId
 * @property {number} version
 * @property {RideType} type
 * @property {Status} status
 * @property {Timeline} timeline
 * @property {string} quoteId
 * @property {RideMarket} market
 * @property {Place} pickup
 * @property {Place} dropoff
 * @property {Route | null} route
 * @property {string} pickupAt
 * @property {string} pickupLocal
 * @property {string} pickupTimezone
 * @property {ClassCode} classCode
 * @property {Fare} fare
 * @property {number} passengers
 * @property {number} bags
 * @property {string} note
 * @property {string} paymentMethodId
 * @property {CardFace} card
 * @property {Payment} payment
 * @property {string} acceptBy
 * @property {number} dispatchSequence Raising it sends the ride to dispatch again.
 * @property {Omit<Assignment, 'reservationId'> | null} assignment Only ever a verified one.
 * @property {number} assignmentSequence The event that last set or cleared it.
 * @property {Partial<Record<ExtraKind, { amount: number, sequence: number }>>} extras
 * @property {number} cancelFee
 * @property {CancelReason | null} cancelReason
 * @property {string} createdAt
 * @property {string} updatedAt
 */

export {};
