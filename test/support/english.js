// Finds English in what a Spanish or Japanese reader is shown.
import { readFileSync } from 'node:fs';
import { parse } from 'yaml';
import { PLACES } from '../../sandbox/opencage/places.js';
import { CAR_COLORS } from '../../src/shared/text/carColors.js';
import { i18n } from '../../src/shared/text/i18n.js';
import * as places from './places.js';

const markets = parse(readFileSync(new URL('../../server/markets/markets.yaml', import.meta.url), 'utf8'));

/** Every text of the example markets that riders read, but for the operators' registered names and addresses. */
const WORDINGS = markets
  .flatMap(({ operator, airports, taxName, fees, rates }) => [
    operator.licence,
    taxName,
    ...[fees].flat().map(({ name }) => name),
    ...Object.values(rates).map(({ models }) => models),
    ...airports
      .flatMap((airport) => [airport, ...(airport.terminals ?? [])])
      .flatMap(({ name, meetingInstructions }) => [name, meetingInstructions]),
  ])
  .filter(Boolean)
  .map((wording) => (typeof wording === 'string' ? { en: wording } : wording));

/** What is nobody's to translate: the geocoder's addresses, and the names of companies, people and cars. */
const AS_WRITTEN = [
  ...PLACES.flatMap(({ name, address, country }) => [name, ...address.split(', '), country]),
  ...Object.values(places).flatMap(({ address }) => address.split(', ')),
  ...markets.flatMap(({ operator }) => [operator.name, operator.address]).filter((text) => !text.en),
  ...[
    'Visa',
    'Amex',
    'American Express',
    'Mastercard',
    'British Airways',
    'Emirates',
    'Linux',
    'English',
    'Español',
  ],
  ...['Ada', 'Lovelace', 'Grace', 'Hopper', 'Marcus', 'Elena', 'Kenji', 'Amara', 'Thomas', 'Rafael'],
  ...['Mercedes-Benz', 'S-Class', '7 Series', 'Audi', 'Cadillac', 'Escalade', 'Sprinter'],
  ...['Lincoln', 'Navigator', 'Continental Limousine'],
];
const SAME_IN_SPANISH = [
  'Heathrow',
  'Gatwick',
  'Stansted',
  'Luton',
  'Haneda',
  'LaGuardia',
  'Long Beach',
  'Burbank',
  'Hollywood',
  'Premium Car Tokyo K.K.',
  '1-1 Example',
];
/** A reference is random, and may spell a word. */
const LINKS_AND_REFERENCES = /https?:\/\/\S+|[\w.+-]+@[\w.-]+|[A-Z\d]{2,}(-[A-Z\d]{4,})+/g;
/** These are matched against what is typed, and never shown. */
const UNSHOWN = ['words', 'terminalWords'];

const leavesOf = (part) =>
  typeof part === 'string'
    ? part.replace(/{{\w+}}/g, ' ')
    : Object.entries(part).flatMap(([key, value]) => (UNSHOWN.includes(key) ? [] : leavesOf(value)));

const wordsOf = (text) => text.match(/[\p{sc=Latin}\d]+/gu)?.filter((word) => /^\D{2,}$/.test(word)) ?? [];

function vocabularyOf(language) {
  const texts = [
    ...leavesOf(i18n.getResourceBundle(language, 'translation')),
    ...[...WORDINGS, ...CAR_COLORS].map((wording) => wording[language] ?? ''),
  ];
  return new Set(wordsOf(texts.join(' ').toLowerCase()));
}
const VOCABULARY = { en: vocabularyOf('en'), es: vocabularyOf('es'), ja: vocabularyOf('ja') };

/**
 * The lines of `text` that hold English. In Spanish, that is a word which only the English sentences and markets use. In
 * Japanese it is also any other word in the Latin alphabet, short of a code in capitals, so text written into a screen shows.
 * @param {string[]} [typed] What people wrote, which stays as it is.
 */
export function englishIn(language, text, typed = []) {
  if (language === 'en') return [];
  const kept = [
    ...AS_WRITTEN,
    ...typed.flatMap((each) => each.split('\n')),
    ...(language === 'es' ? SAME_IN_SPANISH : []),
  ]
    .filter(Boolean)
    // Headings are set in capitals.
    .flatMap((each) => [each, each.toUpperCase()])
    .sort((one, other) => other.length - one.length)
    .map((each) => each.replace(/[.*+?^${}()|[\]\\]/g, '\\$&'));
  const asWritten = new RegExp(`(?<![a-z])(${kept.join('|')})(?![a-z])`, 'g');
  function isEnglish(word) {
    const plain = word.toLowerCase();
    if (VOCABULARY[language].has(plain)) return false;
    if (word === word.toUpperCase()) return word.length > 2 && VOCABULARY.en.has(plain);
    return language === 'ja' || VOCABULARY.en.has(plain);
  }
  return [...new Set(text.split('\n'))].flatMap((line) => {
    const found = wordsOf(
      line.replace(/\s/g, ' ').replace(LINKS_AND_REFERENCES, ' ').replace(asWritten, ' '),
    ).filter(isEnglish);
    return found.length > 0 ? `English (${found.join(' ')}) in "${line.trim()}"` : [];
  });
}
