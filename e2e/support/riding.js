// Steps that several journeys and tours take on the ride screens, in any language.
import { DAY } from '../../src/shared/rules/limits.js';
import { dayAt } from '../../src/shared/rules/localTime.js';
import { formatWallClock } from '../../src/shared/text/format.js';
import { ok } from '../../test/support/clients.js';
import { SAVOY } from '../../test/support/places.js';

export const GRACE = { passengerName: 'Grace Hopper', passengerPhone: '+12125550147' };
export const CHALLENGED_CARD = '4000000000001091';

/** What dispatch holds of a ride: its details, the rider's messages and the guest's texts. */
export const atDispatch = (stack, { id }) => ok(stack.sandbox('GET', `/dispatch/${id}`));

/** A button of the bank's challenge: Approve, Reject or Cancel. */
export const bankButton = ({ page, t }, name) =>
  page
    .getByTitle(t('bank.frame'))
    .contentFrame()
    .getByTitle('Bank verification')
    .contentFrame()
    .getByRole('button', { name });

/** A rider whose card was verified for London, so that the bank does not challenge their first ride there. */
export async function londonRider(stack) {
  const rider = await stack.signUp({ nonce: null });
  rider.card = await rider.addCard(undefined, { lat: SAVOY.lat, lng: SAVOY.lng });
  return rider;
}

export const tomorrowInLondon = (stack) => dayAt(stack.now() + DAY, 'Europe/London');

/** On Schedule. `date` is `YYYY-MM-DD`, and not before the month shown. Returns how many pages it turned. */
export async function pickDay(phone, date) {
  await phone.isOn(phone.t('schedule.title'));
  const day = phone.find('button', formatWallClock(phone.locale, `${date}T00:00`, 'date'));
  let pages = 0;
  for (; (await day.count()) === 0; pages++) await phone.tap(phone.t('schedule.nextMonth'));
  await day.tap();
  return pages;
}

export async function writeMessage(phone, text) {
  await phone.type(phone.t('messages.field'), text);
  await phone.tap(phone.t('messages.send'));
}
