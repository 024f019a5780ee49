import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LANGUAGES, languageOf } from '../../../src/shared/rules/languages.js';
import { formatInstant, formatMoney } from '../../../src/shared/text/format.js';
import { i18n } from '../../../src/shared/text/i18n.js';
import { localeFor } from '../../../src/shared/text/locale.js';

const PLURAL = /_(zero|one|two|few|many|other)$/;

const flattened = (part, path = '') =>
  Object.entries(part).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : flattened(value, `${path}${key}.`),
  );
const sentencesIn = (language) => new Map(flattened(i18n.getResourceBundle(language, 'translation')));
// "One ride" needs no number, so `count` is the one placeholder that a singular may leave out.
const placeholdersOf = (key, text) =>
  [...new Set(text.match(/{{[^}]*}}/g))]
    .filter((name) => name !== '{{count}}' || !key.endsWith('_one'))
    .sort();

for (const language of LANGUAGES) {
  test(`${language} has every sentence, plural form and placeholder, and no other`, () => {
    const [english, own] = [sentencesIn('en'), sentencesIn(language)];
    const rules = new Intl.PluralRules(language);
    const forms = new Set(Array.from({ length: 1001 }, (_, count) => rules.select(count)));
    const wanted = [...english].flatMap(([key, text]) => {
      if (!PLURAL.test(key)) return [[key, text]];
      return key.endsWith('_other') ? [...forms].map((form) => [key.replace(PLURAL, `_${form}`), text]) : [];
    });
    assert.deepEqual([...own.keys()].sort(), wanted.map(([key]) => key).sort());
    for (const [key, text] of wanted) {
      assert.notEqual(own.get(key).trim(), '', key);
      assert.deepEqual(placeholdersOf(key, own.get(key)), placeholdersOf(key, text), key);
    }
  });
}

test('the first language that is spoken here is chosen', () => {
  assert.deepEqual(
    [languageOf('fr-FR', 'JA-jp'), languageOf(null, 'es-419'), languageOf('de'), languageOf('est')],
    ['ja', 'es', 'en', 'en'],
  );
});

test('words follow the language; the clock, the order of a date, numbers and distance follow the phone', () => {
  const shown = (language, phone) => {
    const locale = localeFor(language, phone);
    return [
      formatInstant(locale, '2033-02-12T00:30:00Z', 'America/New_York', 'clock'),
      formatInstant(locale, '2033-02-12T00:30:00Z', 'America/New_York', 'day').replaceAll(',', ''),
      formatMoney(locale, 1234505, 'USD'),
      locale.usesMiles ? 'miles' : 'km',
    ]
      .join(' | ')
      .replace(/\s/g, ' ');
  };
  assert.equal(shown('en', 'en-US'), '7:30 PM | Friday February 11 2033 | $12,345.05 | miles');
  assert.equal(shown('en', 'en-US-u-hc-h23'), '19:30 | Friday February 11 2033 | $12,345.05 | miles');
  assert.equal(shown('en', 'en-GB'), '19:30 | Friday 11 February 2033 | US$12,345.05 | miles');
  assert.equal(shown('en', 'de-DE'), '19:30 | Friday 11 February 2033 | 12.345,05 $ | km');
  assert.equal(shown('es', 'es-ES'), '19:30 | viernes 11 de febrero de 2033 | 12.345,05 US$ | km');
  assert.equal(shown('ja', 'ja-JP'), '19:30 | 2033年2月11日金曜日 | $12,345.05 | km');
  assert.equal(shown('ja', 'en-US'), '午後7:30 | 2033年2月11日金曜日 | $12,345.05 | miles');
  assert.equal(formatMoney(localeFor('en', null), 18500, 'JPY'), '¥18,500');
});
