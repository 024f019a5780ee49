export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const LIMITS = Object.freeze({
  addressLength: 300,
  billingLength: 300,
  cards: 10,
  codeLength: 6,
  emailLength: 254,
  labelLength: 30,
  messageLength: 500,
  messagesPerMinute: 20,
  messagesPerRide: 200,
  minutesAfterLanding: 240,
  nameLength: 60,
  noteLength: 250,
  passkeys: 20,
  questionLength: 1000,
  recentGuests: 20,
  referenceLength: 60,
  savedPlaces: 50,
  searchLength: 200,
  upcomingRides: 500,
});
