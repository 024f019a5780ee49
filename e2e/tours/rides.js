import { HOUR } from '../../src/shared/rules/limits.js';
import { PLAZA } from '../../test/support/places.js';
import { OFFLINE_BANNER } from '../support/expected.js';
import { returningRider } from '../support/phone.js';

async function whileBooking({ stack, signInAs, size, inspect }) {
  const rider = await returningRider(stack);
  await rider.addCard('fake-valid-amex-nonce');
  const phone = await signInAs(rider, size);
  const look = (name) => inspect(phone, name);
  await phone.tap(/^Drop-off: /);
  await phone.isOn('Drop-off');
  await look('search');
  await phone.search('airport');
  await phone.isOn('Results');
  await look('search-results');
  await phone.tap(/^Newark/);
  await phone.seesEnabled('Book Now');
  await look('home');
  await phone.tap('Schedule', 'radio');
  await phone.isOn('Pickup time');
  await look('schedule');
  await phone.tap('Back');

  await phone.tap('Book Now');
  await phone.seesEnabled('Confirm');
  await look('confirm');
  await phone.type('Note to the chauffeur', 'Side entrance, please');
  await look('confirm-details');
  await phone.tap(/^Payment method: /);
  await phone.find('dialog').waitFor();
  await look('card-dialog');
  await phone.tap('Close');
  await phone.tap('Confirm');
  await phone.isOn('Requested');
  await look('ride-requested');
  await phone.tap('Edit');
  await phone.tap(/^Stretch/, 'radio');
  await phone.seesEnabled(/^Accept /);
  await look('edit');
  await phone.tap('Back');
  await phone.isOn('Discard your changes?');
  await look('discard-dialog');
}

async function withRides({ stack, signInAs, size, inspect }) {
  const rider = await returningRider(stack);
  await rider.addCard('fake-valid-amex-nonce');
  await rider.book({ pickupAt: stack.ahead(30 * HOUR), classCode: 'STRETCH' });
  const ride = await rider.book();
  const position = { lat: 40.7484, lng: -73.9857, heading: 29, etaMinutes: 12 };
  await stack.drive(ride, 'ASSIGNED', { status: 'EN_ROUTE', position });
  const phone = await signInAs(rider, size);
  const look = (name) => inspect(phone, name);

  await phone.tap('Profile');
  await phone.tap('Payment methods');
  await phone.sees(/^Default/);
  await look('cards');
  await phone.tap('Remove Visa •••• 1111');
  await phone.tap('Remove');
  await phone.seesEnabled('Move rides and remove');
  await look('remove-card-dialog');
  await phone.tap('Keep');
  await phone.tap('Back');
  await phone.tap('Request data deletion');
  await phone.seesEnabled('Request deletion');
  await look('deletion');
  await phone.tap('Back');
  await phone.tap('Back');

  await phone.openList('Upcoming');
  await phone.rows('En route').waitFor();
  await look('reservations');
  await phone.rows('En route').tap();
  await phone.sees('12 min');
  await look('ride-en-route');
  await phone.tap('Cancel');
  await phone.isOn('Cancel this ride?');
  await look('cancel-dialog');
  await phone.tap('Keep ride');
  await stack.drive(ride, 'ON_BOARD', 'COMPLETED');
  await phone.isOn('Receipt');
  await look('receipt');

  await phone.tap('Back');
  await phone.context.setOffline(true);
  await phone.tap('Past', 'tab');
  await phone.sees(OFFLINE_BANNER);
  await phone.rows('Completed').waitFor();
  await look('past-offline');
}

async function inTrouble({ stack, signInAs, size, inspect }) {
  const rider = await returningRider(stack);
  await stack.drive(await rider.book({ pickupAt: stack.ahead(30 * HOUR) }), 'CANCELLED');
  const ride = await rider.book();
  await stack.fault({ service: 'braintree', operation: 'sale', mode: 'decline' });
  await stack.drive(ride, 'ON_BOARD', { status: 'COMPLETED', extras: [{ kind: 'TOLL', amount: 694 }] });
  const phone = await signInAs(rider, size);
  const look = (name) => inspect(phone, name);
  await phone.sees(/^A payment of/, /was cancelled$/);
  await look('home-alerts');

  await phone.find('button', 'Open ride').last().tap();
  await phone.isOn('Receipt');
  await look('receipt-unpaid');
  await phone.tap('Pay $6.94');
  await phone.tap(/^Pay .* with /);
  await phone.sees('Card declined, choose another method');
  await look('pay-dialog');
  await phone.tap('Close');
  await phone.tap('Back');

  await phone.moveTo(PLAZA, 3000);
  await phone.startBooking();
  await phone.tap('Confirm');
  await phone.sees(/only approximate/, 'Card declined, choose another method');
  await look('confirm-warnings');
}

export const RIDE_TOURS = { 'while booking': whileBooking, 'with rides': withRides, 'in trouble': inTrouble };
