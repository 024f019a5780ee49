/**
 * The shapes that the app and the API exchange. Instants are ISO 8601 strings in UTC, and amounts
 * are integers in the currency's minor unit.
 *
 * @typedef {'SEDAN' | 'SUV' | 'VAN' | 'STRETCH'} ClassCode
 * @typedef {'ON_DEMAND' | 'PRE_ARRANGED'} RideType
 * @typedef {'REQUESTED' | 'CONFIRMED' | 'ASSIGNED' | 'EN_ROUTE' | 'ARRIVED' | 'ON_BOARD' | 'COMPLETED' | 'CANCELLED' | 'NO_SHOW'} Status
 * @typedef {'RIDER' | 'ACCOUNT_DELETED' | 'DISPATCH' | 'NOT_ACCEPTED' | 'NO_CHAUFFEUR' | 'NO_WORD' | 'UNPAID' | 'OPERATOR'} CancelReason
 * @typedef {'TOLL' | 'WAITING' | 'STOP'} ExtraKind
 * @typedef {'BASE_FARE' | 'DISTANCE' | 'MINIMUM_FARE' | 'FLAT_FARE' | 'GRATUITY' | 'TAXES_FEES' | 'CANCEL_FEE' | 'NO_SHOW_FEE' | 'ADJUSTMENT' | ExtraKind} LineKind
 * @typedef {Partial<Record<Status, string>>} Timeline When each status was reached. Skipped ones are absent.
 * @typedef {{ lat: number, lng: number }} Point
 * @typedef {Point & { address: string, timezone: string | null, countryCode: string | null }} Place
 * @typedef {Place & { served: boolean }} FoundPlace
 * @typedef {FoundPlace & { id: string, userId: string, label: string }} SavedPlace
 * @typedef {{ distanceMeters: number, durationSeconds: number, polyline: string }} Route `polyline` is in Google's encoding.
 * @typedef {{ brand: string, last4: string }} CardFace
 * @typedef {CardFace & { id: string, userId: string, expMonth: number, expYear: number, isDefault: boolean }} PaymentMethod
 * @typedef {{ name: string, address: string, taxId: string | null, licence: string | null }} Operator
 * @typedef {{ amount: number, at: string, kind: 'CORRECTION' | 'OPERATOR' }} Refund A correction has already lowered the total.
 * @typedef {{ kind: LineKind, label: string, name?: string, amount: number }} ChargeLine `name` is the operator's own.
 * @typedef {Point & { radiusKm: number }} Area
 * @typedef {Point & { code: string, name: string, meetingInstructions: string | null }} Terminal
 * @typedef {{ code: string, name: string, area: Area, freeWaitingMinutes: number, meetingInstructions: string | null, terminals: Terminal[] }} Airport
 * @typedef {{ airport: string, terminal: string | null, instructions: string | null, signName: string | null }} Meeting `airport` is a code, and `terminal` a name.
 * @typedef {{ name: string | null, billingDetails: string | null }} Customer
 * @typedef {{ id: string, kind: 'LOST_ITEM' | 'CHARGE', text: string, at: string, answer: string | null, answeredAt: string | null }} Question
 * @typedef {{ id: string, name: string, phone: string }} Guest
 * @typedef {{ id: string, name: string | null, createdAt: string, lastUsedAt: string | null }} Passkey
 * @typedef {{ id: string, number: number, from: 'RIDER' | 'CHAUFFEUR', text: string, at: string, state: 'SENDING' | 'SENT' | 'FAILED' }} Message
 * @typedef {{ messages: Message[], revision: number }} Thread
 */

/**
 * What anyone may know of a market.
 *
 * @typedef {object} MarketFacts
 * @property {string} id
 * @property {string} name The operator's, as are the four below.
 * @property {string | null} phone
 * @property {string | null} email
 * @property {string | null} termsUrl
 * @property {string | null} privacyUrl
 * @property {string} timezone
 * @property {string} countryCode
 * @property {boolean} followsFlights
 * @property {Area[]} areas
 * @property {Airport[]} airports
 * @property {boolean} onDemand
 * @property {{ code: ClassCode, models: string | null }[]} classes
 */

/**
 * @typedef {object} Flight
 * @property {string} number The operating flight's.
 * @property {string | null} airline
 * @property {{ code: string | null, name: string | null, timezone: string | null }} origin
 * @property {string} airport
 * @property {string | null} terminal
 * @property {string | null} departsAt
 * @property {string} scheduledAt
 * @property {string} arrivalAt At the gate, as now expected.
 * @property {'EXPECTED' | 'LANDED' | 'CANCELLED' | 'DIVERTED'} state
 *
 * @typedef {Flight & { minutesAfterLanding: number, freeToCancel: boolean }} FollowedFlight
 */

/**
 * What the card sheet needs in order to ask the rider's bank. A card that is not saved yet has no `nonce` or `bin` here.
 *
 * @typedef {object} Verification
 * @property {string} clientToken
 * @property {string | null} nonce
 * @property {string | null} bin
 * @property {string} amount A decimal string.
 * @property {'none' | 'sale' | 'vault'} challenge What to ask the bank to challenge. It may do so unasked.
 * @property {string | null} reservationId
 */

/**
 * How the chauffeur is reached, through dispatch.
 *
 * @typedef {object} Relay
 * @property {string | null} phone
 * @property {boolean} takesMessages
 * @property {string | null} until Null while the ride is open.
 * @property {number} lastReply The number of the chauffeur's latest message, or 0.
 */

/**
 * @typedef {object} User
 * @property {string} id
 * @property {string} email
 * @property {string | null} firstName
 * @property {string | null} lastName
 * @property {string | null} phoneE164
 * @property {import('./languages.js').Language} language The rider's choice, or else the phone's.
 * @property {boolean} hasChosenLanguage
 * @property {string | null} phoneLocale
 * @property {string | null} billingDetails
 * @property {string | null} defaultPaymentMethodId
 * @property {string | null} deletionRequestedAt
 * @property {string} createdAt
 */

/**
 * @typedef {object} Fare
 * @property {number} baseFare
 * @property {number} distanceFare
 * @property {number} gratuity
 * @property {number} taxesFees
 * @property {number} total
 * @property {string} currency
 * @property {'MINIMUM_FARE' | 'FLAT_FARE'} [basis] What base and distance add up to, when the rates did not decide it.
 * @property {{ name: string | null, amount: number }[]} [taxLines] The parts of `taxesFees`, where the market names any.
 */

/**
 * @typedef {Fare & {
 *   id: string,
 *   pickup: Place,
 *   dropoff: Place,
 *   classCode: ClassCode,
 *   pickupAt: string | null,
 *   expiresAt: string,
 * }} Quote
 */

/**
 * @typedef {object} Assignment
 * @property {string} reservationId
 * @property {string} chauffeurFirstName
 * @property {string | null} chauffeurPhotoUrl
 * @property {boolean} backgroundCheckVerified
 * @property {string} vehicleMake
 * @property {string} vehicleModel
 * @property {string} vehicleColor
 * @property {string} plate
 */

/**
 * @typedef {Point & {
 *   reservationId: string,
 *   heading: number,
 *   etaMinutes: number | null,
 *   etaTo: 'PICKUP' | 'DROPOFF',
 *   at: string,
 *   sequence: number,
 * }} VehiclePosition
 */

/**
 * What the ride costs and how far payment has come.
 *
 * | `paymentStatus` | Open ride                                  | Closed ride               |
 * | --------------- | ------------------------------------------ | ------------------------- |
 * | AUTHORIZED      | The fare is held                           | The charge is on its way  |
 * | CAPTURED        |                                            | Paid in full              |
 * | REFUNDED        |                                            | All of it was given back  |
 * | VOIDED          | Nothing is held until a day before pickup  | Nothing is owed           |
 * | FAILED          | The card was declined; another is needed   | The same                  |
 *
 * @typedef {object} Charge
 * @property {string} reservationId
 * @property {string} receiptNumber
 * @property {Operator} operator
 * @property {Customer} customer
 * @property {string | null} expenseReference
 * @property {ChargeLine[]} lines
 * @property {number | null} waitingMinutes Those beyond the free ones, if waiting is charged.
 * @property {number} total
 * @property {string} currency
 * @property {string | null} capturedAt
 * @property {'AUTHORIZED' | 'CAPTURED' | 'REFUNDED' | 'VOIDED' | 'FAILED'} paymentStatus
 * @property {boolean} needsAuthentication The bank refused for want of the rider's confirmation.
 * @property {number} due Still to be collected or, on an open ride whose hold failed, to be held.
 * @property {(CardFace & { amount: number })[]} payments What was taken from which card.
 * @property {Refund[]} refunds
 * @property {number} refundPending Promised by the desk, and not yet made.
 * @property {boolean} extrasInReview
 */

/**
 * Instants at which the rider's options change; null where time plays no part.
 *
 * @typedef {object} Deadlines
 * @property {string | null} changeUntil The last instant to edit or cancel free.
 * @property {string | null} carLateAt From here a car that has not arrived can be cancelled free.
 * @property {string | null} freeWaitingUntil
 */

/**
 * @typedef {object} Reservation
 * @property {string} id
 * @property {string} reference For reading aloud.
 * @property {string} userId
 * @property {number} version
 * @property {RideType} type
 * @property {Status} status
 * @property {Place} pickup
 * @property {Place} dropoff
 * @property {string} pickupAt
 * @property {string} pickupLocal The wall-clock time at the pickup, as `YYYY-MM-DDTHH:mm`.
 * @property {string} pickupTimezone
 * @property {ClassCode} classCode
 * @property {string} quoteId
 * @property {Fare} fare
 * @property {Route | null} route Dropped when the ride closes. Its line is empty 30 days after the quote.
 * @property {number} passengers
 * @property {number} bags
 * @property {string} note
 * @property {string | null} passengerName A guest's; null when the rider travels.
 * @property {string | null} passengerPhone
 * @property {string | null} flightNumber
 * @property {FollowedFlight | null} flight Null while no flight is followed.
 * @property {Meeting | null} meeting Null unless the pickup is in an airport.
 * @property {number} freeWaitingMinutes
 * @property {boolean} isShared
 * @property {string} marketId
 * @property {Relay} relay
 * @property {string} paymentMethodId
 * @property {CardFace} card
 * @property {boolean} cardExpiresFirst The card expires before the pickup.
 * @property {number} cancelFee The cancellation or no-show fee incurred, else 0.
 * @property {CancelReason | null} cancelReason
 * @property {string | null} cancelNote Dispatch's own words.
 * @property {string | null} movedFrom The time that the rider booked, if dispatch or the flight has moved the pickup.
 * @property {Timeline} timeline
 * @property {Deadlines} deadlines
 * @property {Assignment | null} assignment Null until a verified chauffeur is assigned.
 * @property {Charge} charge
 * @property {string} createdAt
 * @property {string} updatedAt
 */

export {};
