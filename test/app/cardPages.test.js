import { act, fireEvent, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { Linking, Platform } from 'react-native';
import { LANGUAGES } from '../../src/shared/rules/languages.js';
import { expectNoText, expectText, reachConfirm, wait } from './support/app.js';
import { refusal } from './support/replies.js';

/** What happened to the web views: each that was made, and each script that was run in one. */
const mockEvents = [];
jest.mock('react-native-webview', () => {
  const { createElement, useEffect, useImperativeHandle } = require('react');
  function WebView({ ref, ...props }) {
    const label = props['aria-label'];
    useEffect(() => void mockEvents.push(`${label} loaded`), [label]);
    useImperativeHandle(ref, () => ({
      injectJavaScript: (script) => mockEvents.push(`${label}: ${script}`),
    }));
    return createElement('WebView', props);
  }
  return { WebView };
});

const form = () => screen.getByLabelText('Card details');
const sheet = () => screen.getByLabelText('Bank check');

async function post(page, message) {
  fireEvent(page, 'message', {
    nativeEvent: { url: 'http://localhost:3000', data: JSON.stringify(message) },
  });
  await wait();
}

async function reachBank() {
  mockEvents.length = 0;
  const verification = {
    clientToken: 't',
    nonce: null,
    bin: null,
    amount: '0.00',
    challenge: 'vault',
    reservationId: null,
  };
  const routes = {
    'POST /me/payment-methods': () => refusal(402, 'AUTHENTICATION_REQUIRED', { verification }),
  };
  await reachConfirm({ cards: [], routes });
  await post(form(), { type: 'nonce', nonce: 'first', spareNonce: 'spare', bin: '400000' });
  return jest.spyOn(Linking, 'openURL').mockResolvedValue();
}

const mayLoad = (page, url, isTopFrame = false) =>
  page.props.onShouldStartLoadWithRequest({ url, isTopFrame });
const openWindow = (page, targetUrl) => fireEvent(page, 'openWindow', { nativeEvent: { targetUrl } });

test('a rejected check leaves the form as it was typed, and lets it be sent again', async () => {
  await reachBank();
  await post(sheet(), { type: 'failed' });
  expectText(/^Your bank did not confirm this/);
  expect(mockEvents).toEqual([
    'Card details loaded',
    'Bank check loaded',
    expect.stringMatching(/^Card details: .*postMessage\("refused"/),
  ]);
});

test("a bank's page can open its app or a new window, and stays where it is", async () => {
  const openURL = await reachBank();
  expect(sheet().props.originWhitelist).toEqual(['*']);
  for (const url of ['https://acs.bank.example/challenge', 'about:blank', 'data:text/html,x'])
    expect(mayLoad(sheet(), url)).toBe(true);
  expect(mayLoad(sheet(), sheet().props.source.uri, true)).toBe(true);
  expect(openURL).not.toHaveBeenCalled();

  expect(mayLoad(sheet(), 'bankid:///?autostarttoken=1')).toBe(false);
  expect(mayLoad(sheet(), 'intent://pay?id=2#Intent;scheme=mybank;component=com.other/.Secret;end')).toBe(
    false,
  );
  openWindow(sheet(), 'https://bank.example/help');
  expect(openURL.mock.calls.flat()).toEqual([
    'bankid:///?autostarttoken=1',
    'mybank://pay?id=2',
    'https://bank.example/help',
  ]);

  // Android calls every frame the top one.
  expect(mayLoad(sheet(), 'https://bank.example/app', true)).toBe(Platform.OS === 'android');
  expect(openURL).toHaveBeenCalledTimes(Platform.OS === 'android' ? 3 : 4);
});

test('no page can reach files, scripts or the system through a link, and the card form opens nothing', async () => {
  const openURL = await reachBank();
  for (const url of [
    'file:///data/data/com.example.premiumcar/databases/RKStorage',
    'content://contacts/people',
    'JavaScript:alert(1)',
    ' javascript:alert(1)',
    'intent:///etc/hosts#Intent;scheme=file;end',
    'intent://x#Intent;component=com.other/.Secret;end',
    'itms-services://?action=download-manifest',
    'shortcuts://run-shortcut?name=x',
    'App-Prefs:root=WIFI',
  ]) {
    act(() => expect([url, mayLoad(sheet(), url)]).toEqual([url, false]));
    openWindow(sheet(), url);
  }
  for (const url of ['about:blank', 'data:text/html,x', 'http://bank.example']) openWindow(sheet(), url);
  expect(mayLoad(form(), 'mybank://pay')).toBe(false);
  openWindow(form(), 'https://bank.example');
  expect(openURL).not.toHaveBeenCalled();
});

test("the rider is told when the bank's app is not there", async () => {
  (await reachBank()).mockRejectedValue(new Error('No app'));
  await act(async () => mayLoad(sheet(), 'mybank://pay'));
  expectText(/^That could not be opened/);
  expect(sheet()).toBeOnTheScreen();
});

const withFallback = (address, scheme = '') =>
  `intent:#Intent;${scheme}package=com.bank;S.browser_fallback_url=${encodeURIComponent(address)};end`;

test("a link's web address is opened when it names no app, or one that is not there", async () => {
  const openURL = await reachBank();
  const address = 'https://bank.example/approve?id=1;2';
  await act(async () => mayLoad(sheet(), withFallback(address)));
  await act(async () => mayLoad(sheet(), withFallback(address, 'scheme=mybank;')));
  openURL.mockRejectedValueOnce(new Error('No app'));
  await act(async () => mayLoad(sheet(), withFallback(address, 'scheme=mybank;')));
  expect(openURL.mock.calls.flat()).toEqual([address, 'mybank:', 'mybank:', address]);
  expectNoText(/^That could not be opened/);
});

test('the rider is told of any link that is refused', async () => {
  const openURL = await reachBank();
  for (const url of [
    '',
    'about:blank',
    'http://bank.example',
    'intent:#Intent;package=com.bank;end',
    'intent:#Intent;S.browser_fallback_url=https%3A%2F%2Fbank.example%2F%E0%A4;end',
    withFallback('http://bank.example'),
    withFallback('other://pay'),
  ]) {
    await act(async () => openWindow(sheet(), 'mybank://pay'));
    expectNoText(/^That could not be opened/);
    await act(async () => openWindow(sheet(), url));
    expectText(/^That could not be opened/);
  }
  expect(new Set(openURL.mock.calls.flat())).toEqual(new Set(['mybank://pay']));
});

test('iOS has the purpose strings that an upload needs, in each language, and never asks for location always', () => {
  const keysIn = (path) => readFileSync(`ios/PremiumCar/${path}`, 'utf8').match(/NS\w+UsageDescription/g);
  for (const path of ['Info.plist', ...LANGUAGES.map((language) => `${language}.lproj/InfoPlist.strings`)]) {
    expect(keysIn(path)).toEqual([
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  }
});
