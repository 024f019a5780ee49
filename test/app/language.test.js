import { act, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { LANGUAGES } from '../../src/shared/rules/languages.js';
import { i18n } from '../../src/shared/text/i18n.js';
import { button, expectText, launch, launchSignedIn, restart, tap, type, wait } from './support/app.js';
import { aRide, RIDER } from './support/examples.js';
import { startFakeApi } from './support/fakeApi.js';
import { mockPhone, setAppState } from './support/phone.js';
import { never } from './support/replies.js';

const { t } = i18n;

const reported = (api) => api.callsTo('PATCH /me').map(({ body }) => body);

test.each([
  [['ja-JP'], 'コードを送信', 'ja-JP'],
  [['ca-ES', 'es-ES', 'en-GB'], 'Enviar código', 'es-ES'],
  [['de-DE'], 'Send code', 'en-DE'],
  [['es'], 'Enviar código', 'es'],
])('a phone set to %j is offered "%s", and asks for %s', async (languages, send, header) => {
  mockPhone.languages = languages;
  const api = startFakeApi();
  await launch();
  await type(t('signIn.email'), RIDER.email);
  await tap(send);
  expect(api.callsTo('POST /auth/code')[0].language).toBe(header);
});

test("a choice is applied at once, outlasts a restart offline, and ends with its rider's sign-in", async () => {
  const api = await launchSignedIn();
  await tap('Profile');
  await tap(/^Language/);
  await tap('日本語', 'radio');
  expectText('言語');
  expect(reported(api)).toEqual([{ language: 'ja' }]);

  api.reachable = false;
  await restart();
  expect(api.calls.at(-1).language).toBe('ja-US');
  await tap('プロフィール');
  await tap('ログアウト');
  expectText('Send code');
});

test("a change of the phone's clock shows on return, and is reported once", async () => {
  const api = await launchSignedIn({
    rides: [aRide({ type: 'PRE_ARRANGED', pickupAt: '2027-01-07T00:30:00.000Z' })],
  });
  expectText(/7:30\sPM/);
  act(() => setAppState('background'));
  mockPhone.uses24hourClock = true;
  act(() => setAppState('active'));
  await wait(60_000);
  expectText(/19:30/);
  expect(reported(api)).toEqual([{ phoneLocale: 'en-US-u-hc-h23' }]);
});

test("a late reply to that report does not undo the rider's own change", async () => {
  let deliver;
  const stale = { ...RIDER, phoneLocale: null };
  const api = await launchSignedIn({
    user: stale,
    routes: { 'PATCH /me': () => new Promise((resolve) => (deliver = resolve)) },
  });
  api.routes = { ...api.usual };
  await tap('Profile');
  await type('First name', 'Nell');
  await tap('Save');
  api.routes['GET /me'] = never;
  deliver(stale);
  await wait();
  expect(screen.getByDisplayValue('Nell')).toBeOnTheScreen();
});

test.each([
  ['es-MX', 'japon', 'Japón +81'],
  ['es-MX', 'EE. UU.', 'Estados Unidos +1'],
  ['ja-JP', 'いぎりす', 'イギリス +44'],
  ['ja-JP', 'アメリカ', 'アメリカ合衆国 +1'],
  ['ja-JP', 'germany', 'ドイツ +49'],
])('on a phone set to %s, "%s" finds its country first', async (language, typed, country) => {
  mockPhone.languages = [language];
  await launchSignedIn({ user: { ...RIDER, phoneE164: '+33612345678' } });
  await tap(t('profile.title'));
  await tap(/FR \+33$/);
  await type(t('profile.countrySearch'), typed);
  expect(screen.getAllByRole('radio')[0]).toBe(button(country, 'radio'));
});

test('plurals work with no more of Intl than Hermes has', () => {
  expect([Intl.Locale, Intl.DisplayNames, Intl.RelativeTimeFormat]).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
  expect(Intl.PluralRules.polyfill).toBe(true);
  const minutes = (lng, count) => t('wait.minutes', { lng, count });
  expect([minutes('es', 1), minutes('es', 2), minutes('ja', 1)]).toEqual([
    expect.stringMatching(/ 1 minuto$/),
    expect.stringMatching(/ 2 minutos$/),
    expect.stringContaining('1分後'),
  ]);
});

test.each(LANGUAGES)('both native projects declare %s', (language) => {
  const read = (path) => readFileSync(path, 'utf8');
  const android = 'android/app/src/main/res';
  expect(read(`${android}/xml/locales_config.xml`)).toContain(`android:name="${language}"`);
  expect(read(`${android}/values${language === 'en' ? '' : `-${language}`}/strings.xml`)).toContain(
    'rides_channel',
  );
  const strings = `PremiumCar/${language}.lproj/InfoPlist.strings`;
  expect(read('ios/PremiumCar/Info.plist')).toContain(`<string>${language}</string>`);
  expect(read('ios/PremiumCar.xcodeproj/project.pbxproj')).toContain(strings);
  expect(read(`ios/${strings}`)).toContain('NSLocationWhenInUseUsageDescription');
});
