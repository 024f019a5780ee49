import { HOUR } from '../../src/shared/rules/limits.js';
import { HEATHROW, JFK, PLAZA, SAVOY } from '../../test/support/places.js';
import { upcoming, VISA } from '../support/expected.js';
import { returningRider } from '../support/phone.js';
import {
  bankButton,
  GRACE,
  londonRider,
  pickDay,
  tomorrowInLondon,
  writeMessage,
} from '../support/riding.js';

const LONG_NAMED = {
  passengerName: 'Maximiliana-Alexandra Wolfeschlegelsteinhausen',
  passengerPhone: '+447400123456',
};

async function start({ signInAs, inspect }, rider) {
  const phone = await signInAs(rider);
  return {
    ...phone,
    phone,
    look: (name) => inspect(phone, name),
    back: () => phone.tap(phone.t('common.back')),
  };
}

async function whileBooking(tour) {
  const rider = await returningRider(tour.stack);
  await rider.addCard('fake-valid-amex-nonce');
  const { phone, t, like, starting, place, look, back } = await start(tour, rider);
  await phone.tap(like('trip.labels.dropoff'));
  await phone.isOn(t('trip.dropoff'));
  await look('search');
  await phone.search('airport');
  await phone.isOn(t('search.results'));
  await look('search-results');
  await phone.tap(place('Newark Liberty International Airport'));
  await phone.seesEnabled(t('home.bookNow'));
  await look('home');

  await phone.tap(t('home.bookNow'));
  await phone.seesEnabled(t('confirm.submit'));
  await look('confirm');
  await phone.type(t('trip.note'), 'Side entrance, please');
  await look('confirm-details');
  await phone.tap(like('cards.methodLabel'));
  await phone.find('dialog').waitFor();
  await look('card-dialog');
  await phone.tap(t('common.close'));
  await phone.tap(t('confirm.submit'));
  await phone.isOn(t('statuses.REQUESTED'));
  await look('ride-requested');
  await phone.tap(t('ride.edit'));
  await phone.tap(starting(t('classes.STRETCH')), 'radio');
  await phone.seesEnabled(like('edit.accept'));
  await look('edit');
  await back();
  await phone.isOn(t('discard.title'));
  await look('discard-dialog');
}

async function forGuests(tour) {
  const { stack } = tour;
  const rider = await returningRider(stack);
  const arrival = { pickup: JFK, dropoff: PLAZA, pickupAt: stack.ahead(30 * HOUR) };
  await rider.book(arrival, { ...LONG_NAMED, flightNumber: 'BA117' });
  await stack.drive(await rider.book({}, GRACE), 'CONFIRMED');
  const { phone, t, like, starting, look, back } = await start(tour, rider);

  await phone.startBooking();
  await phone.tap(like('passenger.label'));
  await phone.tap(t('passenger.forgetSome'));
  await phone.seesEnabled(t('passenger.forgetLabel', { name: GRACE.passengerName }));
  await look('forget-dialog');
  await phone.tap(t('passenger.done'));
  await look('passenger-dialog');
  await phone.tap(t('passenger.newGuest'));
  await phone.type(t('passenger.phone'), '212');
  await phone.tap(t('passenger.use'));
  await phone.sees(t('problems.GUEST_INCOMPLETE'));
  await look('guest-form');
  await phone.tap(t('common.close'));
  await phone.tap(like('passenger.label'));
  await phone.tap(starting(GRACE.passengerName), 'radio');
  await phone.sees(like('pickup.forGuest.HERE'), like('passenger.guestClash'));
  await look('confirm-guest');
  await back();

  await phone.openList(t('reservations.upcoming'));
  await phone.rows(t('statuses.REQUESTED')).waitFor();
  await look('reservations-guests');
  await phone.tap(t('passenger.me'), 'radio');
  await phone.sees(t('reservations.noneOwn'));
  await look('reservations-filtered');
  await phone.tap(t('reservations.showAll'));
  await phone.rows(t('statuses.REQUESTED')).tap();
  await phone.sees(t('flight.named', { number: 'BA117' }));
  await look('ride-guest');
  await phone.tap(t('ride.edit'));
  await phone.isOn(t('edit.title'));
  await look('edit-flight');
  await phone.tap(like('trip.changeTime'));
  await phone.seesEnabled(t('schedule.confirm'));
  await look('schedule');
  await phone.type(t('flight.field'), '117');
  await phone.tap(t('schedule.confirm'));
  await phone.sees(t('problems.FLIGHT_INVALID'));
  await look('schedule-flight');
}

async function withRides(tour) {
  const { stack } = tour;
  const rider = await returningRider(stack);
  await rider.addCard('fake-valid-amex-nonce');
  await rider.book({ pickupAt: stack.ahead(30 * HOUR), classCode: 'STRETCH' });
  const ride = await rider.book();
  const position = { lat: 40.7484, lng: -73.9857, heading: 29, etaMinutes: 12 };
  await stack.drive(ride, 'ASSIGNED', { status: 'EN_ROUTE', position });
  const { phone, t, starting, look, back } = await start(tour, rider);

  await phone.tap(t('profile.title'));
  await phone.tap(t('cards.title'));
  await phone.sees(starting(`${t('cards.default')} · `));
  await look('cards');
  await phone.tap(t('cards.removeLabel', { card: VISA }));
  await phone.tap(t('common.remove'));
  await phone.seesEnabled(t('cards.moveAndRemove'));
  await look('remove-card-dialog');
  await phone.tap(t('common.keep'));
  await back();
  await phone.tap(t('profile.requestDeletion'));
  await phone.seesEnabled(t('deletion.submit'));
  await look('deletion');
  await back();
  await back();

  await phone.openList(t('reservations.upcoming'));
  await phone.rows(t('statuses.EN_ROUTE')).waitFor();
  await look('reservations');
  await phone.rows(t('statuses.EN_ROUTE')).tap();
  await phone.sees(t('ride.eta', { minutes: 12 }));
  await phone.tap(t('contact.message'));
  await phone.sees(t('messages.empty'));
  await look('messages-empty');
  await phone.tap(t('messages.quick.where'));
  await phone.sees(new RegExp(`${t('messages.states.SENT')}$`));
  await back();
  await stack.drive(ride, { message: 'Two minutes away. I will wait by the flagpoles on Fifth Avenue.' });
  await phone.seesEnabled(t('contact.messageUnread'));
  await look('ride-en-route');
  await phone.tap(t('ride.cancel'));
  await phone.isOn(t('cancel.title'));
  await look('cancel-dialog');
  await phone.tap(t('cancel.keep'));
  await stack.drive(ride, 'ON_BOARD', 'COMPLETED');
  await phone.isOn(t('receipt.title'));
  await look('receipt');

  await phone.tap(t('contact.messageUnread'));
  await phone.sees(/^Two minutes away/);
  await phone.context.setOffline(true);
  await writeMessage(phone, 'https://example.com/a-very-long-link-to-a-picture-of-the-umbrella-that-I-left');
  await phone.sees(t('app.offline'));
  await look('messages');
  await back();
  await back();
  await phone.tap(t('reservations.past'), 'tab');
  await phone.rows(t('statuses.COMPLETED')).waitFor();
  await look('past-offline');
}

async function inTrouble(tour) {
  const { stack } = tour;
  const rider = await returningRider(stack);
  await stack.drive(await rider.book({ pickupAt: stack.ahead(30 * HOUR) }), 'CANCELLED');
  const ride = await rider.book();
  await stack.fault({ service: 'braintree', operation: 'sale', mode: 'decline' });
  await stack.drive(ride, 'ON_BOARD', { status: 'COMPLETED', extras: [{ kind: 'TOLL', amount: 694 }] });
  const { phone, t, like, look, back } = await start(tour, rider);
  await phone.sees(like('home.alerts.paymentNeeded.own'));
  await look('home-alerts');
  await phone.tap(like('home.moreAlerts'));
  await phone.sees(t('home.alerts.cancelled.own'));
  await look('all-alerts');
  await phone.tap(t('common.close'));

  await phone.tap(t('home.openRide'));
  await phone.isOn(t('receipt.title'));
  await look('receipt-unpaid');
  await phone.tap(like('ride.unpaid.closed.button'));
  await phone.tap(like('ride.unpaid.closed.submit'));
  await phone.sees(t('problems.CARD_DECLINED'));
  await look('pay-dialog');
  await phone.tap(t('common.close'));
  await back();

  await phone.moveTo(PLAZA, 3000);
  await phone.startBooking();
  await phone.tap(t('confirm.submit'));
  await phone.sees(t('pickup.doubts.ROUGH'), t('problems.CARD_DECLINED'));
  await look('confirm-warnings');

  await stack.heal();
  await stack.fault({ service: 'braintree', operation: 'sale', mode: 'decline', code: '2099' });
  await phone.tap(t('confirm.submit'));
  await bankButton(phone, 'Approve').waitFor();
  await look('bank-sheet');
}

async function withRateCard(tour) {
  const { stack } = tour;
  const rider = await returningRider(stack);
  const moved = await rider.book({ pickupAt: stack.ahead(2 * HOUR) });
  await stack.drive(moved, 'CONFIRMED', { pickupAt: stack.ahead(3 * HOUR) });
  const ended = await rider.book({ pickup: SAVOY, dropoff: HEATHROW });
  await stack.drive(ended, 'ON_BOARD', { status: 'COMPLETED', extras: [{ kind: 'TOLL', amount: 69400 }] });
  const { phone, t, like, place, worded, look, back } = await start(tour, rider);

  await phone.tap(like('trip.labels.dropoff'));
  await phone.search('ORD');
  await phone.tap(place("O'Hare International Airport"));
  await phone.choose(t('trip.pickup'), 'The Langham');
  await phone.seesEnabled(t('trip.chooseTime'));
  await look('home-scheduled-only');
  await phone.tap(t('trip.chooseTime'));
  await phone.tap(t('schedule.confirm'));
  await phone.seesEnabled(like('home.bookFor'));
  await look('home-models');
  await phone.tap(like('home.bookFor'));
  await phone.sees(worded({ en: 'Booking fee', es: 'Cargo por reserva', ja: '予約手数料' }));
  await look('confirm-flat-fare');
  await back();

  await phone.openRide(t('reservations.upcoming'), t('statuses.CONFIRMED'));
  await phone.sees(like('ride.moved'));
  await look('ride-moved');
  await back();
  await phone.tap(t('reservations.past'), 'tab');
  await phone.rows(t('statuses.COMPLETED')).tap();
  await phone.sees(t('receipt.extrasInReview'));
  await look('receipt-in-review');
}

async function fromTheAirport(tour) {
  const { stack } = tour;
  const rider = await londonRider(stack);
  const { phone, t, like, starting, place, worded, look } = await start(tour, rider);
  await phone.tap(like('trip.labels.pickup'));
  await phone.type(t('search.field'), 'hea');
  await phone.sees(worded({ en: 'Heathrow Terminal 5 (LHR)', ja: 'ヒースロー空港 ターミナル5 (LHR)' }));
  await look('search-airports');
  await phone.tap(worded({ en: 'Heathrow (LHR)', ja: 'ヒースロー空港 (LHR)' }));
  await phone.isOn(t('trip.dropoff'));
  await phone.search('The Savoy');
  await phone.tap(place('The Savoy'));
  await pickDay(phone, tomorrowInLondon(stack));
  await look('schedule-arrival');
  await phone.type(t('flight.field'), 'EK15');
  const elsewhere = { number: 'EK15', airport: 'LHR', elsewhere: 'LGW' };
  await phone.sees(starting(t('flight.troubles.ELSEWHERE', elsewhere)));
  await phone.seesEnabled(like('flight.pickUpAt'));
  await look('schedule-elsewhere');
  await phone.type(t('flight.field'), 'AA6140');
  await phone.sees(like('flight.pickupMoves'));
  await look('schedule-landing');
  await phone.tap(t('schedule.continue'));
  await phone.seesEnabled(t('confirm.submit'));
  await look('confirm-landing');
  await phone.tap(t('confirm.submit'));
  await phone.sees(like('meeting.freeUntil'));
  await look('ride-landing');
  await phone.tap(t('ride.edit'));
  await phone.seesEnabled(starting(t('flight.named', { number: 'AA6140' })));
  await look('edit-landing');
  await phone.tap(t('common.back'));

  const [ride] = await upcoming(rider);
  await stack.drive(ride, 'ASSIGNED', 'ARRIVED');
  await phone.isOn(t('statuses.ARRIVED'));
  await look('ride-kerb');
}

export const RIDE_TOURS = {
  'while booking': whileBooking,
  'for guests': forGuests,
  'from the airport': fromTheAirport,
  'with rides': withRides,
  'in trouble': inTrouble,
  'with a rate card': withRateCard,
};
