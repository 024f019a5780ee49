async function asNewRider({ install, size, inspect }) {
  const email = `new-${size.width}@example.com`;
  const phone = await install(size);
  const look = (name) => inspect(phone, name);
  await phone.tap('Send code');
  await phone.sees(/^Enter an email address/);
  await look('sign-in');
  await phone.type('Email', email);
  await phone.tap('Send code');
  await phone.isOn('Check your email');
  await look('code');
  await phone.enterCode(email);

  await phone.tap('Save');
  await phone.sees('Enter your name');
  await look('profile-setup');
  await phone.tap(/^Country: /);
  await phone.type('Search countries', 'united');
  await look('country-dialog');
  await phone.tap('Close');
  await phone.type('First name', 'Maximiliana-Alexandra');
  await phone.type('Last name', 'Wolfeschlegelsteinhausen');
  await phone.type('Mobile number', '+44 7400 123456');
  await phone.tap('Save');
  await phone.sees('No rides yet', 'The Plaza');
  await look('home-empty');

  await phone.openList('Upcoming');
  await phone.seesEnabled('Book');
  await look('reservations-empty');
  await phone.tap('Book');

  await phone.tap('Profile');
  await phone.isOn('Profile');
  await look('profile');
  await phone.tap('Payment methods');
  await phone.sees('No cards yet');
  await look('cards-empty');
  await phone.tap('Add card');
  await phone.page.getByTitle('Card details').contentFrame().getByRole('button', { name: 'Add card' }).tap();
  await look('add-card');
  await phone.tap('Back');
  await phone.tap('Back');

  await phone.tap('Saved places');
  await phone.sees('No saved places');
  await look('places-empty');
  await phone.tap('Add place');
  await phone.search('Atlantis');
  await phone.sees('Nothing found', /^The sandbox knows only/);
  await look('search-nothing');
  await phone.search('London');
  await phone.sees(/^This is a whole town/);
  await look('search-too-broad');
  await phone.search('airport');
  await phone.tap(/^LaGuardia/);
  await phone.type('Name', 'The airport I use for work');
  await look('save-place-dialog');
  await phone.tap('Save');
  await phone.isOn('Saved places');
  await look('places');
  await phone.tap(/^Rename /);
  await look('rename-place-dialog');
  await phone.tap('Close');
  await phone.tap(/^Remove /);
  await phone.find('dialog').waitFor();
  await look('remove-place-dialog');
}

export const ACCOUNT_TOURS = { 'as a new rider': asNewRider };
