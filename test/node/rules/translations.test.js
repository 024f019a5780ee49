import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadMarkets } from '../../../server/features/markets/load.js';
import { whereToMeet } from '../../../server/features/rides/meeting.js';
import { suggestAirports } from '../../../src/shared/airportSuggestions.js';
import { LANGUAGES } from '../../../src/shared/rules/languages.js';
import { translated } from '../../../src/shared/rules/translations.js';
import { addressOf, carName, formatClock } from '../../../src/shared/text/format.js';
import { i18n } from '../../../src/shared/text/i18n.js';
import { localeFor } from '../../../src/shared/text/locale.js';
import { englishIn } from '../../support/english.js';
import { HANEDA, HEATHROW } from '../../support/places.js';

const markets = loadMarkets(new URL('../../../server/markets/markets.yaml', import.meta.url));
const [en, es, ja] = LANGUAGES.map((language) => localeFor(language, null));

const sentencesIn = (part, path = []) =>
  typeof part === 'string'
    ? [[path.join('.'), part]]
    : Object.entries(part).flatMap(([key, value]) => sentencesIn(value, [...path, key]));
const catalogue = (language) => new Map(sentencesIn(i18n.getResourceBundle(language, 'translation')));

test('English is noticed, and what is nobody’s to translate is not', () => {
  for (const language of ['es', 'ja']) {
    for (const text of ['Sales tax 8%', 'VAT 20%', 'North Terminal', 'Audi A8 (Black)', 'Try again'])
      assert.equal(englishIn(language, text).length, 1, text);
    assert.deepEqual(englishIn(language, 'The Plaza · Ada Lovelace · LHR · Wait here', ['Wait here']), []);
  }
  assert.equal(englishIn('ja', 'Heathrow (LHR)').length, 1);
});

test('no sentence is a copy of the English', () => {
  for (const language of ['es', 'ja']) {
    const own = catalogue(language);
    const copies = [...catalogue('en')].filter(
      ([key, text]) => own.get(key) === text && /\b[a-z]{2,} [a-z]{2,}\b/.test(text),
    );
    assert.deepEqual(copies, []);
  }
});

test('all that the example markets say to riders comes in each language', () => {
  const said = markets.flatMap(({ operator, taxLine, fees, rates, airports }) =>
    [
      operator,
      taxLine,
      fees,
      Object.values(rates),
      airports,
      ...airports.map(({ terminals }) => terminals),
    ].flat(),
  );
  for (const reader of [es, ja]) {
    const texts = said.flatMap((thing) => {
      const { name, address, licence, models, meetingInstructions } = translated(reader, thing) ?? {};
      return [name, address, licence, models, meetingInstructions];
    });
    assert.deepEqual(englishIn(reader.language, texts.join('\n')), []);
  }
});

test('an airport or a terminal is found by its name in any language, and shown in the rider’s', () => {
  const shown = (locale, typed) =>
    suggestAirports(locale, markets, typed, null).map((place) => addressOf(locale, place));
  assert.deepEqual(shown(en, 'リバティー'), ['Newark Liberty International (EWR)']);
  assert.deepEqual(shown(en, 'gatwick norte'), ['Gatwick North Terminal (LGW)']);
  assert.deepEqual(shown(ja, 'gatwick south'), ['ガトウィック空港 南ターミナル (LGW)']);
  assert.deepEqual(shown(es, 'london city'), ['Ciudad de Londres (LCY)']);
});

test('a terminal is the same one in whatever language its address was found', () => {
  const terminalAt = (address) => whereToMeet(markets, { ...HANEDA, address }, null).meeting.terminal;
  assert.deepEqual(
    [
      'Haneda Terminal 3',
      '羽田空港第3ターミナル, 東京',
      '羽田空港 第３ターミナル',
      '羽田空港第13ターミナル',
    ].map(terminalAt),
    ['Terminal 3', 'Terminal 3', 'Terminal 3', null],
  );
});

test('a terminal that only the flight knows is named in each language, with the airport’s instructions', () => {
  const { meeting } = whereToMeet(markets, HEATHROW, 'T7');
  const { terminal, instructions } = translated(ja, meeting);
  assert.deepEqual([meeting.terminal, terminal], ['Terminal 7', 'ターミナル7']);
  assert.match(instructions, /^到着ロビー/);
});

test('a common colour is translated, and any other stays as it was sent', () => {
  const named = (vehicleColor) =>
    [en, es, ja].map((locale) => carName(locale, { vehicleColor, vehicleMake: 'Audi', vehicleModel: 'A8' }));
  assert.deepEqual(named('BLACK'), ['BLACK Audi A8', 'Audi A8 de color negro', 'Audi A8（黒）']);
  assert.deepEqual(named('dark-gray'), [
    'dark-gray Audi A8',
    'Audi A8 de color gris oscuro',
    'Audi A8（ダークグレー）',
  ]);
  assert.deepEqual(named('白'), ['White Audi A8', 'Audi A8 de color blanco', 'Audi A8（白）']);
  assert.deepEqual(named('Obsidian'), [
    'Obsidian Audi A8',
    'Audi A8 de color Obsidian',
    'Audi A8（Obsidian）',
  ]);
});

test('no sentence ends in two stops after an abbreviation, and what a person wrote keeps its own', () => {
  const { t } = es;
  const time = formatClock(localeFor('es', 'es-US'), '07:30');
  assert.match(time, /m\.$/);
  const ending = [...catalogue('es')].filter(([, text]) => text.includes('}}.'));
  assert.ok(ending.length > 10);
  for (const [key, text] of ending) {
    const values = Object.fromEntries(text.match(/(?<={{)\w+/g).map((name) => [name, time]));
    assert.doesNotMatch(t(key, { replace: values }), /\.\./, key);
  }
  assert.match(t('flight.pickupMoves', { place: 'Bueno..' }), /Bueno\.\., /);
  assert.equal(t('twoSentences', { first: 'Ya voy...', second: 'Sí..' }), 'Ya voy... Sí..');
});
