/**
 * @import { StackScreenProps } from '@react-navigation/stack'
 * @import { Flight, Place, Point, Quote, Reservation, Route, SavedPlace, Verification } from './rules/types.js'
 * @import { en } from './text/en.js'
 */

/**
 * @typedef {Point & { address: string }} Stop
 * @typedef {{ pickup: Stop, dropoff: Stop, pickupAt: string | null }} Trip What a price is asked for.
 * @typedef {Place & Partial<SavedPlace>} ChosenPlace
 * @typedef {Flight & { minutesAfterLanding: number, isCurrent?: boolean, freeToCancel?: boolean }} Landing A leg, and how long after it the pickup is.
 * @typedef {{ reason: keyof typeof en.flight.troubles, airport?: string, elsewhere?: string }} FlightTrouble
 * @typedef {{ trip: Trip, quote: Quote, route: Route }} QuotedTrip
 * @typedef {import('./rules/rideDetails.js').RideDetails} RideDetails
 * @typedef {{ firstName: string, lastName: string, phoneE164: string, country: import('libphonenumber-js/max').CountryCode }} ProfileValues
 * @typedef {{ firstName?: string | null, lastName?: string | null, phoneE164?: string }} ProfileChanges
 * @typedef {'booking' | 'edit'} DraftName
 * @typedef {DraftName | 'ride'} CardPurpose `ride` is a booked ride's own change of card.
 * @typedef {'pickup' | 'dropoff'} TripEnd
 */

/**
 * Why a call failed: the API's own code, or one of the app's, such as OFFLINE when it gave no answer
 * and ABORTED when the answer is no longer wanted.
 *
 * @typedef {object} Problem
 * @property {keyof typeof en.problems} code
 * @property {string} [field]
 * @property {string} [airport] Where a flight lands instead.
 * @property {number} [fee]
 * @property {number} [moved] How many rides left a card before its removal stopped.
 * @property {number} [retryAfter] In seconds.
 * @property {Verification} [verification]
 * @property {Reservation} [reservation]
 * @property {Reservation[]} [reservations]
 */

/**
 * Where a screen's action stands. `checking` follows an unknown outcome, and turns `overdue` when it
 * has gone on too long to keep the rider waiting. A refusal is `idle` with a `problem`.
 *
 * @typedef {keyof typeof en.actions} ActionName
 * @typedef {object} ActionState
 * @property {'idle' | 'sending' | 'checking' | 'overdue' | 'done'} phase
 * @property {ActionName} [name]
 * @property {Problem} [problem]
 * @property {boolean} online
 */

/**
 * How the system's passkey sheet ended. The credential is WebAuthn's, as JSON.
 *
 * @typedef {{ credential: { id: string }, failure?: undefined }
 *   | { credential?: undefined, failure: 'cancelled' | 'exists' | 'failed' }} PasskeyAnswer
 */

/**
 * @typedef {'on' | 'off' | 'unavailable'} PushPermission
 * @typedef {{ rideId: string, opensHelp: boolean, title?: string, body?: string }} Push
 */

/**
 * Every screen's name and what it is opened with. One opened `onward` leads to a booking's next step, not back to Home.
 *
 * @typedef {{
 *   SignIn: undefined,
 *   SignInCode: { email: string },
 *   SignInHelp: undefined,
 *   ProfileSetup: undefined,
 *   Home: undefined,
 *   AddressSearch: { draft: DraftName, end: TripEnd, onward?: boolean } | undefined,
 *   Schedule: { draft: DraftName, timezone: string, onward?: boolean, opensAt?: string, notBefore?: string },
 *   Confirm: undefined,
 *   RideStatus: { id: string },
 *   EditRide: { id: string },
 *   Messages: { id: string },
 *   Reservations: { screen: 'Past' } | undefined,
 *   Receipt: { id: string },
 *   ReceiptDetails: { id: string },
 *   Statements: undefined,
 *   Profile: undefined,
 *   Billing: undefined,
 *   PaymentMethods: undefined,
 *   AddCard: { purpose: CardPurpose, first?: boolean, rideId?: string } | undefined,
 *   SavedPlaces: undefined,
 *   Notifications: undefined,
 *   Language: undefined,
 *   ChangeEmail: undefined,
 *   ConfirmEmail: { email: string, keep: string },
 *   Passkeys: undefined,
 *   Help: { id: string } | undefined,
 *   DataDeletion: undefined,
 * }} Routes
 */

/**
 * @template {keyof Routes} Name
 * @typedef {StackScreenProps<Routes, Name>} ScreenProps
 */

export {};
