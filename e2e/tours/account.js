import { ok } from '../../test/support/clients.js';
import { HEATHROW, SAVOY } from '../../test/support/places.js';
import { signOut } from '../support/passkeys.js';
import { returningRider } from '../support/phone.js';

async function asNewRider({ install, inspect }) {
  const phone = await install();
  const { t, like, place } = phone;
  const email = `new-${phone.locale.language}@example.com`;
  const look = (name) => inspect(phone, name);
  await phone.tap(t('signIn.send'));
  await phone.sees(t('problems.EMAIL_INVALID'));
  await look('sign-in');
  await phone.tap(t('help.title'));
  await phone.sees(t('help.terms'));
  await look('help-signed-out');
  await phone.tap(t('common.back'));
  await phone.type(t('signIn.email'), email);
  await phone.tap(t('signIn.send'));
  await phone.isOn(t('signIn.codeTitle'));
  await look('code');
  await phone.enterCode(email);

  await phone.tap(t('common.save'));
  await phone.sees(t('problems.NAME_REQUIRED'));
  await look('profile-setup');
  await phone.tap(like('profile.countryChoice'));
  await phone.type(t('profile.countrySearch'), 'united');
  await look('country-dialog');
  await phone.tap(t('common.close'));
  await phone.type(t('profile.firstName'), 'Maximiliana-Alexandra');
  await phone.type(t('profile.lastName'), 'Wolfeschlegelsteinhausen');
  await phone.type(t('profile.phone'), '+44 7400 123456');
  await phone.tap(t('common.save'));
  await phone.sees(t('reservations.empty'), place('The Plaza'));
  await look('home-empty');

  await phone.openList(t('reservations.upcoming'));
  await phone.seesEnabled(t('reservations.book'));
  await look('reservations-empty');
  await phone.tap(t('reservations.book'));

  await phone.tap(t('profile.title'));
  await phone.isOn(t('profile.title'));
  await look('profile');
  await phone.tap(t('cards.title'));
  await phone.sees(t('cards.empty'));
  await look('cards-empty');
  await phone.tap(t('cards.add'));
  await phone.page
    .getByTitle(t('cards.form'))
    .contentFrame()
    .getByRole('button', { name: t('cardPage.add') })
    .tap();
  await look('add-card');
  await phone.tap(t('common.back'));
  await phone.tap(t('common.back'));

  await phone.tap(t('places.title'));
  await phone.sees(t('places.empty'));
  await look('places-empty');
  await phone.tap(t('places.add'));
  await phone.search('Atlantis');
  await phone.sees(t('search.nothing'), t('search.sandboxHint'));
  await look('search-nothing');
  await phone.search('London');
  await phone.sees(t('search.tooBroad'));
  await look('search-too-broad');
  await phone.search('airport');
  await phone.tap(place('LaGuardia Airport'));
  await phone.type(t('places.name'), 'The airport I use for work');
  await look('save-place-dialog');
  await phone.tap(t('common.save'));
  await phone.isOn(t('places.title'));
  await look('places');
  await phone.tap(like('places.renameLabel'));
  await look('rename-place-dialog');
  await phone.tap(t('common.close'));
  await phone.tap(like('places.removeLabel'));
  await phone.find('dialog').waitFor();
  await look('remove-place-dialog');
}

async function inSettings({ stack, signInAs, inspect }) {
  const rider = await returningRider(stack);
  await stack.drive(await rider.book(), 'ASSIGNED', 'ON_BOARD', 'COMPLETED');
  const phone = await signInAs(rider, { passkeys: true });
  const { t, like, starting } = phone;
  const look = (name) => inspect(phone, name);
  const back = () => phone.tap(t('common.back'));
  await phone.startBooking();
  await phone.tap(t('confirm.submit'));
  await phone.find('button', t('passkeys.add')).tap({ trial: true });
  await look('passkey-offer');
  await back();

  await phone.tap(t('profile.title'));
  await phone.find('button', t('profile.requestDeletion')).tap({ trial: true });
  await look('profile-links');
  await phone.tap(t('notifications.title'));
  await phone.find('switch').first().waitFor();
  await look('notifications');
  await back();
  await phone.tap(starting(t('language.title')));
  await phone.isOn(t('language.title'));
  await look('language');
  await back();

  await phone.tap(t('help.title'));
  await phone.sees(t('help.recent'), t('help.terms'));
  await look('help');
  await phone.tap(/John F/);
  await phone.tap(t('help.kinds.LOST_ITEM'));
  await phone.type(t('help.fields.LOST_ITEM'), 'A blue cashmere scarf, on the back seat');
  await look('question-dialog');
  await phone.tap(t('help.send'));
  await phone.sees(t('help.waiting'));
  await look('help-ride');
  await back();
  await phone.isOn(t('help.recent'));
  await back();

  const email = `a.rather.long.new.${rider.email}`;
  await phone.tap(starting(t('signIn.email')));
  await phone.type(t('changeEmail.field'), email);
  await look('change-email');
  await phone.tap(t('signIn.send'));
  await phone.isOn(t('signIn.codeTitle'));
  await look('change-email-code');
  await phone.enterCode(email);

  await phone.tap(t('passkeys.title'));
  await phone.sees(t('passkeys.empty'));
  await look('passkeys-empty');
  await phone.tap(t('passkeys.add'));
  await phone.find('button', like('passkeys.removeLabel')).waitFor();
  await look('passkeys');
  await phone.tap(like('passkeys.removeLabel'));
  await phone.find('dialog').waitFor();
  await look('remove-passkey-dialog');
  await phone.tap(t('common.keep'));
  await back();
  await phone.tap(starting(t('signIn.email')));
  await phone.type(t('changeEmail.field'), `again.${email}`);
  await phone.tap(t('signIn.send'));
  await phone.sees(t('passkeys.keepHint'));
  await look('keep-passkeys-dialog');
  await phone.tap(t('common.close'));
  await back();
  await phone.tap(t('signOut.elsewhere'));
  await phone.sees(t('passkeys.keepHint'));
  await look('sign-out-elsewhere-dialog');
  await phone.tap(t('common.close'));
  await phone.tap(t('passkeys.title'));
  await signOut(phone);
  await look('sign-in-passkey');
}

async function doingPaperwork({ stack, signInAs, inspect }) {
  const rider = await returningRider(stack);
  await stack.drive(await rider.book({ pickup: SAVOY, dropoff: HEATHROW }), 'ON_BOARD', 'COMPLETED');
  const missed = await rider.book();
  await stack.drive(missed, 'ASSIGNED');
  await ok(rider.cancel(missed, missed.fare.baseFare));
  const phone = await signInAs(rider);
  const { t } = phone;
  const look = (name) => inspect(phone, name);
  const back = () => phone.tap(t('common.back'));
  await phone.tap(t('profile.title'));
  await phone.tap(t('billing.details'));
  await phone.type(
    t('billing.details'),
    'Analytical Engines International Ltd\n12 St James’s Square, London\nVAT GB 987 6543 21',
  );
  await look('billing');
  await phone.tap(t('common.save'));
  await phone.isOn(t('profile.title'));
  await back();

  await phone.openList(t('reservations.past'));
  await phone.tap(t('statements.title'));
  await phone.sees(t('statements.scope'));
  await look('statements');
  await back();
  await look('past');
  await phone.rows(t('statuses.COMPLETED')).tap();
  await phone.text(t('billing.add')).tap();
  await phone.type(t('billing.reference'), 'Board meeting, cost centre 4410');
  await look('receipt-details');
  await phone.tap(t('billing.fromProfile'));
  await phone.tap(t('common.save'));
  await phone.find('button', /Analytical Engines/).tap({ trial: true });
  await look('receipt-billed');
}

export const ACCOUNT_TOURS = {
  'as a new rider': asNewRider,
  'in settings': inSettings,
  'doing paperwork': doingPaperwork,
};
