// The types of what the app and the API exchange, each read from its one declaration in shapes/.
/** @import { Static } from 'typebox' */
/** @import * as cards from './shapes/cards.js' */
/** @import * as charge from './shapes/charge.js' */
/** @import * as conversations from './shapes/conversations.js' */
/** @import * as flights from './shapes/flights.js' */
/** @import * as markets from './shapes/markets.js' */
/** @import * as places from './shapes/places.js' */
/** @import * as quotes from './shapes/quotes.js' */
/** @import * as reservation from './shapes/reservation.js' */
/** @import * as riders from './shapes/riders.js' */

/**
 * @typedef {Static<typeof places.pointShape>} Point
 * @typedef {Static<typeof places.placeShape>} Place
 * @typedef {Static<typeof places.foundPlaceShape>} FoundPlace
 * @typedef {Static<typeof places.savedPlaceShape>} SavedPlace
 * @typedef {Static<typeof places.areaShape>} Area
 *
 * @typedef {Static<typeof markets.terminalShape>} Terminal
 * @typedef {Static<typeof markets.airportShape>} Airport
 * @typedef {Static<typeof markets.marketFactsShape>} MarketFacts
 *
 * @typedef {Static<typeof riders.userShape>} User
 * @typedef {Static<typeof riders.guestShape>} Guest
 * @typedef {Static<typeof riders.passkeyShape>} Passkey
 *
 * @typedef {Static<typeof cards.cardFaceShape>} CardFace
 * @typedef {Static<typeof cards.paymentMethodShape>} PaymentMethod
 * @typedef {Static<typeof cards.verificationShape>} Verification
 *
 * @typedef {Static<typeof quotes.classCodeShape>} ClassCode
 * @typedef {Static<typeof quotes.routeShape>} Route
 * @typedef {Static<typeof quotes.fareShape>} Fare
 * @typedef {Static<typeof quotes.quoteShape>} Quote
 *
 * @typedef {Static<typeof flights.flightShape>} Flight
 * @typedef {Static<typeof flights.foundFlightShape>} FoundFlight
 * @typedef {Static<typeof flights.followedFlightShape>} FollowedFlight
 *
 * @typedef {Static<typeof charge.extraKindShape>} ExtraKind
 * @typedef {Static<typeof charge.lineKindShape>} LineKind
 * @typedef {Static<typeof charge.chargeLineShape>} ChargeLine
 * @typedef {Static<typeof charge.operatorShape>} Operator
 * @typedef {Static<typeof charge.customerShape>} Customer
 * @typedef {Static<typeof charge.refundShape>} Refund
 * @typedef {Static<typeof charge.chargeShape>} Charge
 *
 * @typedef {Static<typeof reservation.rideTypeShape>} RideType
 * @typedef {Static<typeof reservation.statusShape>} Status
 * @typedef {Static<typeof reservation.cancelReasonShape>} CancelReason
 * @typedef {Static<typeof reservation.timelineShape>} Timeline
 * @typedef {Static<typeof reservation.meetingShape>} Meeting
 * @typedef {Static<typeof reservation.deadlinesShape>} Deadlines
 * @typedef {Static<typeof reservation.assignmentShape>} Assignment
 * @typedef {Static<typeof reservation.relayShape>} Relay
 * @typedef {Static<typeof reservation.reservationShape>} Reservation
 * @typedef {Static<typeof reservation.vehiclePositionShape>} VehiclePosition
 *
 * @typedef {Static<typeof conversations.messageShape>} Message
 * @typedef {Static<typeof conversations.threadShape>} Thread
 * @typedef {Static<typeof conversations.questionShape>} Question
 */

export {};
