/** @import { Assignment, CancelReason, CardFace, ClassCode, Customer, ExtraKind, Flight, Meeting, Operator, Place, Refund, RideType, Route, Status, Timeline } from '../../../src/shared/rules/types.js' */

/**
 * @typedef {{ id: string, merchantAccountId: string, operator: Operator }} RideMarket
 * @typedef {{ orderId: string, transactionId: string, amount: number, card: CardFace, placedAt: string, expiresAt: string }} Hold
 * @typedef {Refund & { transactionId: string, refundedId: string, byDesk?: boolean }} RideRefund
 * @typedef {Partial<Record<ExtraKind, { amount: number, sequence: number }>>} Extras
 * @typedef {'ASSIGNED' | 'EN_ROUTE' | 'ARRIVED'} Stage A status that belongs to one chauffeur.
 *
 * @typedef {object} Followed The flight that the pickup follows.
 * @property {Flight} flight
 * @property {number} gap From the gate arrival to the pickup.
 * @property {boolean} freeToCancel Stays so once the flight has been cancelled or diverted.
 * @property {string | null} movedAt When dispatch was last told of a move that the flight made.
 *
 * @typedef {object} Capture
 * @property {string} transactionId
 * @property {number} amount
 * @property {CardFace} card
 * @property {string} at
 * @property {true} [isRestored] Made, and mailed about, after the backup that the database was restored from.
 * @property {'void' | 'refund'} [refuses] The last way of giving it back that the gateway turned down.
 *
 * @typedef {object} Promised A refund that the desk has ordered. It has a pace of its own, so that its wait holds up no toll.
 * @property {number} amount What is left to refund.
 * @property {number} tries
 * @property {string | null} retryAt
 * @property {'unsettled' | 'failing' | null} waitsOn
 *
 * @typedef {object} Payment
 * @property {Hold | null} hold
 * @property {Capture[]} captures
 * @property {RideRefund[]} refunds
 * @property {Promised | null} promised
 * @property {number} waived What the desk has let the rider off.
 * @property {number} declines The card's refusals in a row.
 * @property {string | null} retryAt When a declined card is next tried; null if never.
 * @property {boolean} needsAuthentication The last refusal was for want of the rider.
 * @property {number} setbacks Calls in a row that failed through no fault of the card.
 * @property {string | null} pausedUntil
 * @property {{ total: number, isAbove: boolean } | null} asCharged What the gateway took for events that a restored backup lacks.
 */

/**
 * A ride as it is stored. Changing this shape needs a migration.
 *
 * @typedef {RideFields & import('../../../src/shared/rules/rideDetails.js').RideDetails} Ride
 *
 * @typedef {object} RideFields
 * @property {string} id
 * @property {string} userId
 * @property {number} version Rises whenever what the rider sees changes.
 * @property {RideType} type
 * @property {Status} status
 * @property {Timeline} timeline
 * @property {string} quoteId
 * @property {string} quotedAt
 * @property {RideMarket} market
 * @property {Place} pickup
 * @property {Place} dropoff
 * @property {Route | null} route
 * @property {string} pickupAt
 * @property {string} pickupLocal
 * @property {string} pickupTimezone
 * @property {ClassCode} classCode
 * @property {import('../quotes/pricing.js').TaxedFare} fare
 * @property {string} paymentMethodId
 * @property {CardFace} card
 * @property {{ expMonth: number, expYear: number } | null} cardExpiry
 * @property {boolean} remindedOfCard
 * @property {Payment} payment
 * @property {string} acceptBy
 * @property {number} dispatchSequence Raising it sends the ride to dispatch again.
 * @property {Omit<Assignment, 'reservationId'> | null} assignment Only ever a verified one.
 * @property {number} assignmentSequence The event that last set or cleared it.
 * @property {number | null} boardedSequence The first event that had the rider on board.
 * @property {string | null} firstEta When an on-demand car was first expected.
 * @property {string} heardAt The last word from dispatch.
 * @property {{ phone: string | null, takesMessages: boolean, sequence: number }} relay As the event with this sequence stated it.
 * @property {{ revision: number, length: number, fromRider: number, lastReply: number }} thread Its messages are rows of their own.
 * @property {string | null} freeUntil Extends the time for free changes, after an outage or an earlier pickup.
 * @property {string | null} movedFrom The time that the rider booked, if a move has been told since.
 * @property {string} toldPickupAt The time that dispatch has. A flight's small moves are not told.
 * @property {string} waitsFrom The latest that the pickup has been. Waiting counts from no earlier.
 * @property {number} freeWaitingMinutes
 * @property {string | null} warnedOfWaiting The end of free waiting that the rider was last warned of.
 * @property {Omit<Meeting, 'signName'> | null} meeting
 * @property {string | null} flightId The row in `flights` that the ride listens to, known as yet or not.
 * @property {Followed | null} followed
 * @property {string | null} shareToken
 * @property {Customer} customer
 * @property {string | null} expenseReference
 * @property {number} movedSequence
 * @property {string | null} lateSince Keeps a car late, and cancelling free, through a move or a change of chauffeur.
 * @property {Partial<Record<Stage, { sequence: number, at: string }>>} stages The latest event that stated each.
 * @property {{ sequence: number, at: string } | null} takenBack The event that last took the assignment back.
 * @property {Extras} extras Those that are charged.
 * @property {Extras | null} extrasInReview All that dispatch has stated, while that is above the market's limit.
 * @property {number} deskActs How often the desk has acted on it.
 * @property {string | null} cancelNote
 * @property {number} cancelFee
 * @property {CancelReason | null} cancelReason
 * @property {string} createdAt
 * @property {string} updatedAt
 */

/**
 * The little of a ride that positions and long polls need, in a column of its own.
 *
 * @typedef {object} Progress
 * @property {number} version
 * @property {Status} status
 * @property {number | null} shownFrom The first event whose position the rider may see.
 * @property {number | null} boardedFrom The first event whose ETA counts to the drop-off.
 * @property {boolean} awaitsEta
 * @property {number} thread Its revision.
 */

export {};
