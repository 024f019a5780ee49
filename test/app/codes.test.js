import { screen } from '@testing-library/react-native';
import {
  expectNoText,
  expectText,
  launch,
  launchSignedIn,
  storedText,
  tap,
  type,
  wait,
} from './support/app.js';
import { RIDER } from './support/examples.js';
import { startFakeApi } from './support/fakeApi.js';
import { noReply, refusal } from './support/replies.js';

const cells = () => screen.getByLabelText('Code').props;

async function askForCode(routes) {
  const api = startFakeApi({ routes });
  await launch();
  await type('Email', RIDER.email);
  await tap('Send code');
  return api;
}

test.each([
  ['the whole sentence', ['Your sign-in code is 123456. It works for 10 minutes.']],
  ['Arabic-Indic digits', ['١٢', '12٣٤٥٦']],
  ['a code pasted after two digits', ['98', '98123456']],
])('%s signs in at the first try', async (_name, texts) => {
  const api = await askForCode();
  expect(cells().maxLength).toBeUndefined();
  for (const text of texts) await type('Code', text);
  expect(api.callsTo('POST /auth/token').map(({ body }) => body.code)).toEqual(['123456']);
  expectText('Where to?');
});

test('the cells clear after a wrong code, and keep one that did not get through', async () => {
  const api = await askForCode();
  await type('Code', '000000');
  expectText(/That code is not right/);
  expect(cells().value).toBe('');

  api.routes['POST /auth/token'] = noReply;
  await type('Code', '123456');
  expect(cells().value).toBe('123456');
});

test.each([
  [1, '1 second'],
  [61, '2 minutes'],
  [7141, '2 hours'],
  [80_000, '23 hours'],
])('a limit of %i seconds says "%s"', async (retryAfter, wait) => {
  await askForCode({ 'POST /auth/code': () => refusal(429, 'RATE_LIMITED', { retryAfter }) });
  expectText(`Too many tries. Try again in ${wait}`);
});

test('a refused address is marked once, until it is changed', async () => {
  await askForCode({ 'POST /auth/code': () => refusal(422, 'EMAIL_REFUSED', { field: 'email' }) });
  expect(screen.getByText(/Check the address/)).toBeOnTheScreen();
  await type('Email', 'other@example.com');
  expectNoText(/Check the address/);
});

describe('changing email', () => {
  async function reachCode() {
    const api = await launchSignedIn();
    await tap('Profile');
    await tap(/^Email/);
    await type('New email', 'Nell@Example.com');
    await tap('Send code');
    return api;
  }

  test('ends on Profile with the new address, also when the reply is lost', async () => {
    const api = await reachCode();
    api.routes['POST /me/email/confirm'] = (call) => {
      api.routes = api.usual;
      api.usual['POST /me/email/confirm'](call);
      return noReply();
    };
    await type('Code', '123456');
    await wait(1000);
    expectText('Your email is now nell@example.com');
    expectText('nell@example.com');
    expect(await storedText()).not.toContain(RIDER.email);
  });

  test('is not taken for done when its code has expired', async () => {
    const api = await reachCode();
    api.newEmail = null;
    await type('Code', '123456');
    expectText(/no longer valid/);
    await tap('Send a new code');
    await type('Code', '123456');
    expectText('nell@example.com');
  });
});
