/** @import { CancelReason, LineKind } from './types.js' */
import { LIMITS } from './limits.js';

/** English for the codes that rules return. The API sends these, and the app loads them into i18next. */
export const PROBLEM_MESSAGES = Object.freeze({
  BAD_REQUEST: 'The request could not be read',
  UNAUTHENTICATED: 'Sign in to continue',
  BAD_SIGNATURE: 'The signature is missing, wrong or more than 5 minutes old',
  HTTPS_REQUIRED: 'This service answers over HTTPS only',
  NOT_FOUND: 'That could not be found',
  TOO_LARGE: 'The request is too large',
  RATE_LIMITED: 'Too many tries. Wait a little and try again',
  INVALID: 'That value is not valid',
  INTERNAL: 'Something went wrong on our side',
  UNAVAILABLE: 'The service is briefly unavailable. Try again shortly',

  EMAIL_INVALID: 'Enter an email address such as name@example.com',
  EMAIL_REFUSED: 'That address does not accept mail. Check the address',
  EMAIL_UNCHANGED: 'That is already your address',
  EMAIL_TAKEN: 'Another account has that address. Sign in with it, or use a different one',
  CODE_INVALID: `Enter the ${LIMITS.codeLength}-digit code`,
  CODE_WRONG: 'That code is not right. Check it and try again',
  CODE_EXPIRED: 'That code is no longer valid. Ask for a new one',
  MAIL_UNAVAILABLE: 'We could not send the email. Try again shortly',
  PASSKEY_REFUSED: 'That passkey could not be checked. Try again, or use an email code',
  PASSKEY_UNKNOWN: 'That passkey no longer belongs to an account. Use an email code',
  TOO_MANY_PASSKEYS: `You can keep up to ${LIMITS.passkeys} passkeys. Remove one first`,
  NAME_REQUIRED: 'Enter your name',
  NAME_TOO_LONG: `A name can have up to ${LIMITS.nameLength} characters`,
  NAME_INVISIBLE: 'That name has no visible letters. Type it again',
  PHONE_INVALID: 'Enter a valid mobile number, and check its country code',
  PHONE_TOO_SHORT: 'That number is too short for its country. Check the digits',
  PHONE_NOT_MOBILE: 'That is not a mobile number. Enter one that can receive texts',

  SEARCH_TOO_SHORT: 'Type at least 2 characters',
  SEARCH_TOO_LONG: `A search can have up to ${LIMITS.searchLength} characters`,
  SEARCH_UNAVAILABLE: 'Search unavailable',
  ADDRESS_TOO_LONG: `An address can have up to ${LIMITS.addressLength} characters`,
  LABEL_REQUIRED: 'Give this place a name',
  LABEL_TOO_LONG: `A place name can have up to ${LIMITS.labelLength} characters`,
  LABEL_TAKEN: 'You already have a place with that name',
  TOO_MANY_PLACES: `You can save up to ${LIMITS.savedPlaces} places. Remove one first`,

  NO_MARKET: 'Service not available at this pickup',
  NO_ROUTE: 'There is no driving route between these places',
  ROUTES_UNAVAILABLE: 'Prices are unavailable right now. Try again shortly',
  TOO_CLOSE: 'Pickup and drop-off must be at least 0.3 km apart',
  TRIP_TOO_LONG: 'This trip is longer than we drive from this pickup',
  NO_ON_DEMAND: 'Rides from this pickup must be scheduled, at least 60 minutes ahead',
  TIME_INVALID: 'Give a real time with its offset, such as 2027-02-11T23:00:00Z',
  PICKUP_TIME_UNCLEAR: 'The clocks change at that time at this pickup. Choose the time again',
  PICKUP_TOO_SOON: 'Choose a time at least 60 minutes ahead',
  PICKUP_TOO_FAR: 'Choose a time within the next 365 days',
  TOO_FEW_PASSENGERS: 'A ride needs at least one passenger',
  TOO_MANY_PASSENGERS: 'Too many passengers for this class',
  TOO_MANY_BAGS: 'Too many bags for this class',
  TOO_MANY_RIDES: `You can have up to ${LIMITS.upcomingRides} upcoming rides`,
  NOTE_TOO_LONG: `A note can have up to ${LIMITS.noteLength} characters`,
  GUEST_INCOMPLETE: 'A guest needs both a name and a mobile number',
  FLIGHT_INVALID: 'Enter a flight number such as BA117',
  FLIGHT_NOT_AT_AIRPORT: 'A flight number needs a pickup at an airport',
  FLIGHT_UNKNOWN: 'We cannot find that flight on that day',
  FLIGHT_ELSEWHERE: 'That flight lands at another airport',
  FLIGHTS_UNAVAILABLE: 'Flight times are unavailable right now',
  SHARE_ENDED: 'A ride can be shared until an hour after it ends',
  BILLING_TOO_LONG: `Billing details can have up to ${LIMITS.billingLength} characters`,
  REFERENCE_TOO_LONG: `A reference can have up to ${LIMITS.referenceLength} characters`,
  QUOTE_EXPIRED: 'This price has expired. Get a new one',
  QUOTE_NEEDED: 'A new time, address or class needs a new quote',
  QUOTE_USED: 'This price can no longer be used. Get a new one',

  CARD_DECLINED: 'Card declined, choose another method',
  CARD_NOT_SUPPORTED: 'This kind of card is not taken for this ride. Choose another',
  CARD_NOT_ACCEPTED: 'That card could not be verified. Check it or try another',
  CARD_IN_USE: 'Rides depend on this card. Choose another card for them',
  CARD_LOCKED: 'This ride has ended, so its card can no longer be changed',
  TOO_MANY_CARDS: `You can keep up to ${LIMITS.cards} cards. Remove one first`,
  AUTHENTICATION_REQUIRED: 'Your bank needs you to confirm this',
  AUTHENTICATION_FAILED: 'Your bank did not confirm this. Try again, or use another card',
  PAYMENTS_UNAVAILABLE: 'Payments are unavailable right now. You have not been charged',

  VERSION_STALE: 'This ride has just changed. Check it and try again',
  EDIT_LOCKED: 'A ride can be edited only until a chauffeur is assigned',
  EDIT_TOO_LATE: 'A ride can be edited only until 60 minutes before pickup',
  CANCEL_LOCKED: 'This ride can no longer be cancelled',
  FEE_CHANGED: 'The cancellation fee has changed. Check it and confirm again',

  MESSAGE_REQUIRED: 'Type a message',
  MESSAGE_TOO_LONG: `A message can have up to ${LIMITS.messageLength} characters`,
  TOO_MANY_MESSAGES: `You can send up to ${LIMITS.messagesPerRide} messages on a ride. Call instead`,
  MESSAGES_UNAVAILABLE: 'Messages are not available for this ride. Call instead',
  THREAD_CLOSED: 'Messages close 24 hours after the ride. Call instead',
  QUESTION_REQUIRED: 'Tell us what happened',
  QUESTION_TOO_LONG: `A question can have up to ${LIMITS.questionLength} characters`,

  DISPATCH_UNAVAILABLE: 'Dispatch did not acknowledge the message',
  EXTRAS_TOO_LATE: 'Extras must arrive within 24 hours of completion',
});

/** @typedef {keyof typeof PROBLEM_MESSAGES} ProblemCode */

/**
 * @param {unknown} code
 * @returns {code is ProblemCode}
 */
export const isProblemCode = (code) => typeof code === 'string' && Object.hasOwn(PROBLEM_MESSAGES, code);

/** @type {Record<LineKind, string>} */
export const LINE_LABELS = {
  BASE_FARE: 'Base fare',
  DISTANCE: 'Distance',
  MINIMUM_FARE: 'Minimum fare',
  FLAT_FARE: 'Flat fare',
  GRATUITY: 'Gratuity',
  TAXES_FEES: 'Taxes and fees',
  CANCEL_FEE: 'Cancellation fee',
  NO_SHOW_FEE: 'No-show fee',
  ADJUSTMENT: 'Adjustment',
  TOLL: 'Tolls',
  WAITING: 'Waiting time',
  STOP: 'Extra stops',
};

/** @type {Record<CancelReason, string>} */
export const CANCEL_REASONS = {
  RIDER: 'You cancelled this ride.',
  ACCOUNT_DELETED: 'This ride was cancelled with your account.',
  DISPATCH: 'We are sorry: our dispatch team could not provide this ride.',
  NOT_ACCEPTED: 'We are sorry: our dispatch team could not confirm this ride in time.',
  NO_CHAUFFEUR: 'We are sorry: we could not assign a verified chauffeur in time.',
  NO_WORD: 'We are sorry: we heard nothing more from your car, so we have closed this ride.',
  UNPAID: 'This ride was cancelled because we could not place a hold on your card.',
  OPERATOR: 'Our support team cancelled this ride.',
};
