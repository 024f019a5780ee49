import { deadlinesFor } from '../../../src/shared/rules/changes.js';
import { chargeLine, fareLines } from '../../../src/shared/rules/lines.js';
import { wallClockAt } from '../../../src/shared/rules/localTime.js';
import { CLASS_CODES } from '../../../src/shared/rules/vehicleClasses.js';

/** 10:00 on 5 January in New York. */
export const NOW = '2027-01-05T15:00:00.000Z';

export const minutesFromNow = (minutes) => new Date(Date.parse(NOW) + minutes * 60_000).toISOString();

const place = (address, lat, lng, timezone = 'America/New_York', served = true) => ({
  address,
  lat,
  lng,
  timezone,
  countryCode: null,
  served,
});

/** A place as a quote or a ride holds it. */
export const asStop = ({ served, ...stop }) => stop;

export const PLAZA = place('The Plaza, 768 5th Avenue, New York', 40.7644, -73.9745);
export const JFK = place('JFK Airport, Queens, New York', 40.6413, -73.7781);
export const LAGUARDIA = place('LaGuardia Airport, Queens, New York', 40.7769, -73.874);
export const WALL_STREET = place('11 Wall Street, New York', 40.7069, -74.0113);
export const CHICAGO = place('Willis Tower, Chicago', 41.8789, -87.6359, 'America/Chicago');
export const TOKYO = place('東京駅, Chiyoda, Tokyo', 35.6812, 139.7671, 'Asia/Tokyo');
export const LONDON = place('The Savoy, Strand, London', 51.5104, -0.1204, 'Europe/London');
export const DUBAI = place('برج خليفة, Dubai', 25.1972, 55.2744, 'Asia/Dubai', false);

export const RIDER = {
  id: 'eleanor',
  email: 'rider@example.com',
  firstName: 'Eleanor',
  lastName: 'Vance',
  phoneE164: '+12125550123',
  language: 'en',
  hasChosenLanguage: false,
  phoneLocale: 'en-US',
  billingDetails: null,
  defaultPaymentMethodId: 'visa',
  deletionRequestedAt: null,
  createdAt: NOW,
};

export const VISA = {
  id: 'visa',
  userId: RIDER.id,
  brand: 'Visa',
  last4: '1111',
  expMonth: 12,
  expYear: 2030,
  isDefault: true,
};
export const AMEX = { ...VISA, id: 'amex', brand: 'Amex', last4: '0005', isDefault: false };

export const AIRPORT = { ...JFK, id: 'airport', userId: RIDER.id, label: 'Airport' };

export const FARE = {
  baseFare: 3500,
  distanceFare: 6000,
  gratuity: 1700,
  taxesFees: 800,
  total: 12000,
  currency: 'USD',
};

export const ROUTE = { distanceMeters: 23800, durationSeconds: 1980, polyline: 'oxxwFrbobMjaWofe@' };

export const CHAUFFEUR = {
  reservationId: 'ride',
  chauffeurFirstName: 'Rafael',
  chauffeurPhotoUrl: 'https://example.com/rafael.png',
  backgroundCheckVerified: true,
  vehicleMake: 'Mercedes-Benz',
  vehicleModel: 'S 580',
  vehicleColor: 'Black',
  plate: 'T167994C',
};

const airport = (code, name, { lat, lng }) => ({
  code,
  name,
  area: { lat, lng, radiusKm: 2 },
  freeWaitingMinutes: 15,
  meetingInstructions: null,
  terminals: [],
});

const OPERATOR = {
  name: 'Example Cars',
  email: 'help@example.com',
  termsUrl: 'https://example.com/terms',
  privacyUrl: 'https://example.com/privacy',
};

export const MARKETS = [
  {
    ...OPERATOR,
    id: 'new-york',
    timezone: 'America/New_York',
    countryCode: 'us',
    followsFlights: false,
    phone: '+12125550100',
    areas: [{ lat: PLAZA.lat, lng: PLAZA.lng, radiusKm: 50 }],
    airports: [airport('JFK', 'Kennedy', JFK), airport('LGA', 'LaGuardia', LAGUARDIA)],
    onDemand: true,
    classes: CLASS_CODES.map((code) => ({ code, models: null })),
  },
  {
    ...OPERATOR,
    id: 'chicago',
    timezone: 'America/Chicago',
    countryCode: 'us',
    followsFlights: false,
    phone: '+13125550100',
    areas: [{ lat: CHICAGO.lat, lng: CHICAGO.lng, radiusKm: 50 }],
    airports: [],
    onDemand: false,
    classes: [
      { code: 'SUV', models: 'Escalade or similar' },
      { code: 'VAN', models: null },
    ],
  },
];

const NO_RELAY = { phone: null, takesMessages: false, until: null, lastReply: 0 };
export const RELAY = { ...NO_RELAY, phone: '+12125550199', takesMessages: true };

export const GRACE = { id: 'grace', name: 'Grace Hopper', phone: '+12125550147' };
export const ALAN = { id: 'alan', name: 'Alan Turing', phone: '+447400123456' };

export const forGuest = ({ name, phone }) => ({ passengerName: name, passengerPhone: phone });

export function aRide({ charge, ...changes } = {}) {
  const { id = 'ride', type = 'ON_DEMAND', pickupAt = NOW, pickup = PLAZA, fare = FARE } = changes;
  return {
    id,
    reference: 'K7QM-2XRD',
    userId: RIDER.id,
    version: 1,
    type,
    status: 'CONFIRMED',
    pickupAt,
    pickupLocal: wallClockAt(pickupAt, pickup.timezone),
    pickupTimezone: pickup.timezone,
    classCode: 'SEDAN',
    quoteId: 'quote',
    fare,
    route: ROUTE,
    passengers: 1,
    bags: 0,
    note: '',
    passengerName: null,
    passengerPhone: null,
    flightNumber: null,
    flight: null,
    meeting: null,
    freeWaitingMinutes: 15,
    isShared: false,
    marketId: 'new-york',
    relay: NO_RELAY,
    paymentMethodId: VISA.id,
    card: { brand: VISA.brand, last4: VISA.last4 },
    cancelFee: 0,
    cancelReason: null,
    cancelNote: null,
    movedFrom: null,
    movedBy: null,
    chosenPickup: null,
    chauffeurChanges: [],
    timeline: { REQUESTED: NOW },
    closedAt: changes.timeline?.[changes.status] ?? null,
    assignment: null,
    cardExpiresFirst: false,
    charge: {
      reservationId: id,
      receiptNumber: 'R-1001',
      operator: { name: 'Example Cars', address: '1 Example Street', taxId: null, licence: null },
      customer: { name: 'Eleanor Vance', billingDetails: null },
      expenseReference: null,
      waitingMinutes: null,
      lines: fareLines(fare),
      total: fare.total,
      currency: fare.currency,
      capturedAt: null,
      paymentStatus: 'AUTHORIZED',
      payments: [],
      needsAuthentication: false,
      due: 0,
      refunds: [],
      refundPending: 0,
      extrasInReview: false,
      documents: [],
      ...charge,
    },
    createdAt: NOW,
    updatedAt: NOW,
    ...changes,
    deadlines: { ...deadlinesFor(type, pickupAt), freeWaitingUntil: null, ...changes.deadlines },
    pickup: asStop(pickup),
    dropoff: asStop(changes.dropoff ?? JFK),
  };
}

export const aLaterRide = (minutes, changes) =>
  aRide({ type: 'PRE_ARRANGED', pickupAt: minutesFromNow(minutes), ...changes });

export const aFinishedRide = (changes) =>
  aRide({
    status: 'COMPLETED',
    route: null,
    relay: { ...NO_RELAY, until: minutesFromNow(40 + 24 * 60) },
    timeline: { ON_BOARD: minutesFromNow(5), COMPLETED: minutesFromNow(40) },
    charge: {
      paymentStatus: 'CAPTURED',
      payments: [{ brand: 'Visa', last4: '1111', amount: FARE.total, paidFor: ['BASE_FARE'] }],
    },
    ...changes,
  });

/** A finished ride whose card was declined. */
export const anUnpaidRide = (changes) =>
  aFinishedRide({ charge: { paymentStatus: 'FAILED', due: FARE.total }, ...changes });

/** The changes that end a ride with nothing to pay. */
export const cancelledFree = (cancelReason) => ({
  status: 'CANCELLED',
  cancelReason,
  charge: { ...aRide().charge, lines: [], total: 0, paymentStatus: 'VOIDED' },
});

export const PLACES = [PLAZA, JFK, TOKYO, LONDON, DUBAI, WALL_STREET, LAGUARDIA, CHICAGO];
export const placeAt = ({ lat }) => PLACES.find((place) => place.lat === lat) ?? PLAZA;

export const cancelledForFee = (fee) => ({
  status: 'CANCELLED',
  cancelReason: 'RIDER',
  cancelFee: fee,
  charge: { ...aRide().charge, lines: [chargeLine('CANCEL_FEE', fee)], total: fee },
});

export const SHARE_URL = 'https://rides.example.com/r/token';
