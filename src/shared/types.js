/**
 * @import { StackScreenProps } from '@react-navigation/stack'
 * @import { ProblemCode } from './rules/messages.js'
 * @import { Place, Point, Quote, Reservation, Route } from './rules/types.js'
 */

/**
 * @typedef {Point & { address: string }} Stop
 * @typedef {{ pickup: Stop, dropoff: Stop, pickupAt: string | null }} Trip What a price is asked for.
 * @typedef {Place & { served?: boolean }} ChosenPlace
 * @typedef {{ trip: Trip, quote: Quote, route: Route }} Offer
 * @typedef {import('./rules/rideDetails.js').RideDetails} RideDetails
 * @typedef {{ firstName: string, lastName: string, phoneE164: string }} ProfileValues
 * @typedef {'booking' | 'edit'} DraftName
 * @typedef {'pickup' | 'dropoff'} TripEnd
 */

/**
 * Why a call failed: the API's own code, or OFFLINE when it gave no answer, or ABORTED when the
 * answer is no longer wanted.
 *
 * @typedef {object} Problem
 * @property {ProblemCode | 'OFFLINE' | 'ABORTED'} code
 * @property {number} [fee]
 * @property {Reservation} [reservation]
 * @property {Reservation[]} [reservations]
 */

/**
 * Every screen's name and what it is opened with.
 *
 * @typedef {{
 *   SignIn: undefined,
 *   ProfileSetup: undefined,
 *   Home: undefined,
 *   AddressSearch: { draft: DraftName, end: TripEnd } | undefined,
 *   Schedule: { draft: DraftName, timezone: string },
 *   Confirm: Offer,
 *   RideStatus: { id: string },
 *   EditRide: { id: string },
 *   Reservations: undefined,
 *   Receipt: { id: string },
 *   Profile: undefined,
 *   PaymentMethods: undefined,
 *   AddCard: { offer: Offer } | undefined,
 *   SavedPlaces: undefined,
 *   DataDeletion: undefined,
 * }} Routes
 */

/**
 * @template {keyof Routes} Name
 * @typedef {StackScreenProps<Routes, Name>} ScreenProps
 */

export {};
