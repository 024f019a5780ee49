/** @import { Assignment, CancelReason, CardFace, ClassCode, Flight, Meeting, Operator, Place, Reservation, RideType, Route, Status, Timeline } from '../../../src/shared/rules/types.js' */

/**
 * A ride as it is stored. A change to this shape raises `FORMAT`, and adds a step to `upgrade.js`.
 *
 * @typedef {object} Ride
 * @property {number} format
 * @property {string} id
 * @property {string} userId
 * @property {boolean} isForReview Booked by a store's reviewer, and so never known to dispatch.
 * @property {number} version Rises whenever what the rider sees changes.
 * @property {RideType} type
 * @property {Status} status
 * @property {Timeline} timeline Only what someone saw happen.
 * @property {string | null} closedAt
 * @property {CancelReason | null} cancelReason
 * @property {string | null} cancelNote
 * @property {string} quoteId
 * @property {string} quotedAt
 * @property {RideMarket} market
 * @property {ClassCode} classCode
 * @property {string | null} shareToken
 * @property {{ revision: number, length: number, fromRider: number, lastReply: number }} thread Its messages are rows of their own.
 * @property {number} deskActs How often the desk has acted on it.
 * @property {string} createdAt
 * @property {string} updatedAt
 * @property {import('../../../src/shared/rules/rideDetails.js').RideDetails} details
 * @property {Itinerary} itinerary
 * @property {Schedule} schedule
 * @property {Dispatch} dispatch
 * @property {import('./bill/record.js').Bill} bill
 * @property {Payment} payment
 *
 * @typedef {{ id: string, merchantAccountId: string, operator: Operator }} RideMarket
 */

/**
 * Where it goes. Written by `itinerary.js`.
 *
 * @typedef {object} Itinerary
 * @property {Place} pickup
 * @property {Place | null} chosenPickup As the rider gave it, if the flight's terminal has taken its place.
 * @property {Place} dropoff
 * @property {Route | null} route
 * @property {Omit<Meeting, 'signName'> | null} meeting
 */

/**
 * When it goes. Written by `schedule.js`.
 *
 * @typedef {object} Schedule
 * @property {string} pickupAt
 * @property {string} pickupLocal
 * @property {string} timezone
 * @property {string} acceptBy
 * @property {string | null} freeUntil Extends the time for free changes, after an outage or an earlier pickup.
 * @property {string | null} movedFrom The time that the rider booked, if a move has been told since.
 * @property {'FLIGHT' | 'DISPATCH' | null} movedBy Who made the last move that was told, even one back to that time.
 * @property {number} replans How often the rider has changed the trip or the flight.
 * @property {string} toldPickupAt The time that dispatch has. A flight's small moves are not told.
 * @property {string} waitsFrom The latest time that the rider or dispatch has set. An early flight does not lower it.
 * @property {string | null} lateSince Keeps a car late, and cancelling free, through a move or a change of chauffeur.
 * @property {number} freeWaitingMinutes
 * @property {string | null} warnedOfWaiting The end of free waiting that the rider was last warned of.
 * @property {string | null} flightRowId The row in `flights` that the ride listens to: its leg, or the search for it.
 * @property {Awaited | null} awaited
 * @property {Followed | null} followed
 *
 * @typedef {object} Awaited What the rider said of a flight that is not being followed, to find its leg by.
 * @property {string | null} flightId
 * @property {string} pickupAt
 * @property {number | null} minutesAfterLanding
 *
 * @typedef {object} Followed The leg that the pickup follows.
 * @property {Flight} flight
 * @property {boolean} isCurrent
 * @property {number} gap From the gate arrival to the pickup.
 * @property {string | null} notBefore A time that dispatch or the rider set, which may allow for a delay that we had not heard of.
 * @property {boolean} freeToCancel Stays so once the flight has been cancelled or diverted.
 * @property {string | null} movedAt When dispatch was last told of a move that the flight made.
 * @property {string | null} graceUntil Nothing lapses before it, since the pickup was brought forward.
 * @property {{ arrivalAt: string, until: string }[]} earlier The estimates that a quote still good may have been made by.
 */

/**
 * What has passed between the ride and dispatch. Written by `dispatchState.js`.
 *
 * @typedef {object} Dispatch
 * @property {number} sequence Of the latest message to dispatch.
 * @property {Booker | null} booker As last known; null for a ride booked before this was kept.
 * @property {Omit<Assignment, 'reservationId'> | null} assignment Only ever a verified one.
 * @property {number} assignmentSequence The event that last set or cleared it.
 * @property {number | null} boardedSequence The first event that had the rider on board.
 * @property {number} movedSequence The event that last moved the pickup.
 * @property {string | null} firstEta When an on-demand car was first expected.
 * @property {string} heardAt The last word from dispatch.
 * @property {{ phone: string | null, takesMessages: boolean, sequence: number }} relay As the event with this sequence stated it.
 * @property {Partial<Record<Stage, { sequence: number, at: string }>>} stages The latest event that stated each.
 * @property {{ sequence: number, at: string } | null} takenBack The event that last took the assignment back.
 * @property {Reservation['chauffeurChanges']} changes
 *
 * @typedef {{ name: string | null, phone: string | null }} Booker
 * @typedef {'ASSIGNED' | 'EN_ROUTE' | 'ARRIVED'} Stage A status that belongs to one chauffeur.
 */

/**
 * The card, its hold, and how tries at the gateway have gone. Written by `payment.js`.
 *
 * @typedef {object} Payment
 * @property {string} methodId
 * @property {CardFace} card
 * @property {{ expMonth: number, expYear: number } | null} cardExpiry
 * @property {boolean} remindedOfCard
 * @property {Hold | null} hold
 * @property {number} declines The card's refusals in a row.
 * @property {string | null} retryAt When a declined card is next tried; null if never.
 * @property {boolean} needsAuthentication The last refusal was for want of the rider.
 * @property {{ since: string, isWithDesk: boolean } | null} failure From when the rider was asked for another card.
 * @property {number} setbacks Holds and captures in a row that failed through no fault of the card.
 * @property {string | null} pausedUntil
 * @property {{ failures: number, retryAt: string } | null} refundWait With no failures, it waits for its sale to settle.
 *
 * @typedef {{ orderId: string, transactionId: string, amount: number, card: CardFace, placedAt: string, expiresAt: string }} Hold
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

export const FORMAT = 2;
