import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { consequencesFor } from '../../../server/features/account/consequences.js';
import { keptOf } from '../../../server/features/markets/coverage.js';
import { TOPICS } from '../../../server/features/notices/topics.js';
import { metAt } from '../../../server/features/rides/itinerary.js';
import { whereToMeet } from '../../../server/features/rides/meeting.js';
import { receiptHtml } from '../../../src/shared/receipt/receiptHtml.js';
import { statementHtml } from '../../../src/shared/receipt/statementHtml.js';
import { placeAtAirport } from '../../../src/shared/rules/airports.js';
import { HOUR } from '../../../src/shared/rules/limits.js';
import { localeFor } from '../../../src/shared/text/locale.js';
import { call, fromNewNetwork, ok } from '../../support/clients.js';
import { englishIn } from '../../support/english.js';
import { HANEDA, HEATHROW_5, SAVOY } from '../../support/places.js';
import { bookedRide } from '../../support/seed.js';
import { useStack } from '../../support/useStack.js';

const textOf = (html) =>
  html
    .replace(/<(style|script)[^]*?<\/\1>/g, '')
    .replace(/<[^>]*>/g, '\n')
    .replace(/&(#39|#x27);/g, "'")
    .replace(/&#?\w+;/g, ' ');

describe('the example markets in Spanish and Japanese', () => {
  const stack = useStack();

  for (const language of ['es', 'ja']) {
    test(`leave no English in an email, push, PDF, CSV or page in ${language}, for rides booked in English`, async () => {
      const locale = localeFor(language, null);
      const rider = await stack.signUp();
      await ok(rider.api('POST', '/me/devices', { token: rider.email, platform: 'ios' }));
      const rides = await Promise.all(
        stack.context.markets.map((market) => {
          const [from, to] = market.airports;
          const [pickup, dropoff] = [
            placeAtAirport(market, from, from.terminals[0]),
            placeAtAirport(market, to),
          ];
          return rider.book({ pickup, dropoff, pickupAt: stack.ahead(2 * HOUR) });
        }),
      );
      await stack.drain();
      const earlier = (await stack.mail(rider.email)).length;
      await ok(rider.api('PATCH', '/me', { language }));

      const read = [];
      const headers = { ...fromNewNetwork(), 'accept-language': language };
      const { upcoming } = await consequencesFor(stack.context, locale, rider.user.id);
      read.push(...upcoming.flatMap(Object.values));
      async function driveAll(...events) {
        for (const event of events) await Promise.all(rides.map((ride) => ok(stack.dispatch(ride, event))));
        await stack.drain();
      }
      await driveAll({ status: 'CONFIRMED', pickupAt: stack.ahead(3 * HOUR) });
      await driveAll({ status: 'ARRIVED' });
      for (const { id } of rides) {
        const { url } = await ok(rider.api('POST', `/reservations/${id}/share`));
        read.push(textOf(await ok(call(url, 'GET', { headers }))));
      }
      await driveAll({ status: 'ON_BOARD' }, { status: 'COMPLETED' });

      const ended = await Promise.all(rides.map(rider.ride));
      read.push(...ended.map((ride) => textOf(receiptHtml(locale, ride))));
      for (const month of new Set(ended.map(({ pickupLocal }) => pickupLocal.slice(0, 7)))) {
        read.push(textOf(statementHtml(locale, await ok(rider.api('GET', `/me/statements/${month}`)))));
        read.push(await ok(rider.api('GET', `/me/statements/${month}/csv`)));
      }
      read.push(textOf(await ok(call(`${stack.apiUrl}/delete-account`, 'GET', { headers }))));
      const mails = (await stack.mail(rider.email)).slice(earlier);
      const pushes = await ok(stack.sandbox('GET', `/pushes?token=${rider.email}`));
      assert.ok(mails.length >= 2 * rides.length && pushes.length >= 2 * rides.length);
      for (const { subject, text, html, attachments } of mails) {
        const entries = attachments.map(({ content }) => content.replace(/\r?\n /g, '')).join('\n');
        const worded = entries.match(/(?<=^(SUMMARY|LOCATION):).*|(?<=^ORGANIZER;CN=").*(?=")/gm) ?? [];
        read.push(subject, text, textOf(html), ...worded.map((line) => line.replaceAll('\\', '')));
      }
      read.push(...pushes.flatMap(({ title, body }) => [title, body]));

      const zones = stack.context.markets.map(({ timezone }) => timezone);
      assert.deepEqual(englishIn(language, read.join('\n'), zones), []);
    });
  }

  test('leave none in the words of any topic, such as a new terminal or an answer', () => {
    const { markets } = stack.context;
    const booked = bookedRide({ bookedAt: stack.now(), details: { flightNumber: 'JL43' } });
    const ride = { ...metAt(booked, whereToMeet(markets, HANEDA, '3')), market: keptOf(markets.at(-1)) };
    const facts = {
      text: '…',
      code: '123456',
      purpose: 'signIn',
      minutes: 10,
      email: 'a@example.com',
      amount: 100,
    };
    for (const locale of [localeFor('es', null), localeFor('ja', null)]) {
      const words = Object.values(TOPICS).map(({ wording, letter }) =>
        wording ? wording(locale, ride, facts) : letter(locale, facts),
      );
      const text = words.flatMap((each) => Object.values(each ?? {}).flat()).join('\n');
      assert.match(text, /vestíbulo de llegadas|到着ロビー/);
      assert.deepEqual(englishIn(locale.language, text), []);
    }
  });

  test('give dispatch English, and a saved airport every language, whichever the rider named it in', async () => {
    const rider = await stack.signUp({ profile: { language: 'ja' } });
    const address = 'ヒースロー空港 ターミナル5 (LHR)';
    const ride = await rider.book({ pickup: { ...HEATHROW_5, address }, dropoff: SAVOY });
    await stack.drain();
    const told = (await ok(stack.sandbox('GET', `/dispatch/${ride.id}`))).ride;
    assert.deepEqual(
      [told.pickup.address, told.meeting.terminal, told.fare.lines.at(-1).label],
      [HEATHROW_5.address, 'Terminal 5', 'VAT 20%'],
    );
    assert.doesNotMatch(JSON.stringify(told), /translations/);

    const saved = await ok(rider.api('POST', '/me/places', { ...HEATHROW_5, label: '空港' }));
    assert.deepEqual([ride.pickup.translations, saved.translations], Array(2).fill({ ja: { address } }));
    const own = { ...HEATHROW_5, address: 'Sofitel (T5)', translations: { ja: { address: 'x' } } };
    assert.equal((await rider.quote({ pickup: own, dropoff: SAVOY })).pickup.translations, undefined);
  });
});
