import { metersBetween } from '../geometry.js';
import { PLACES } from './places.js';
import { inLanguage, LANGUAGES, nearby, translate } from './translations.js';

/**
 * @import { Point } from '../types.js'
 * @import { KnownPlace } from './places.js'
 */

const AT_PLACE_METERS = 120;
const IN_REGION_METERS = 60_000;
const FILLER_WORDS = new Set(['the', 'of', 'in', 'at', 'usa', 'us', 'uk', 'de']);
const ABBREVIATIONS = new Map(
  Object.entries({ st: 'street', ave: 'avenue', blvd: 'boulevard', rd: 'road', intl: 'international' }),
);

/** @param {string} text */
const wordsOf = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\p{M}'’]/gu, '')
    .toLowerCase()
    .split(/[^\p{L}\p{N}]+/u)
    .filter((word) => word !== '' && !FILLER_WORDS.has(word))
    .map((word) => ABBREVIATIONS.get(word) ?? word);

/**
 * The words of a name in every language. Japanese is typed with its spaces or without.
 * @param {string} name
 */
const wordsForName = (name) => [
  ...LANGUAGES.flatMap((language) => wordsOf(translate(name, language))),
  ...wordsOf(translate(name, 'ja').replace(/[ ・]/g, '')),
];

const INDEX = PLACES.map((place) => {
  const ownWords = [...wordsForName(place.name), ...wordsOf(place.otherWords)];
  const surroundings = [place.address, place.city, place.country].flatMap(wordsForName);
  return { place, ownWords: new Set(ownWords), allWords: new Set([...ownWords, ...surroundings]) };
});

/** @param {KnownPlace} place */
const toResult = ({ name, address, city, country, countryCode, timezone, lat, lng }) => ({
  formatted: `${name}, ${address}, ${country}`,
  geometry: { lat, lng },
  components: { _type: 'building', city, country, country_code: countryCode },
  confidence: 9,
  annotations: { timezone: { name: timezone } },
});

/** Whole towns, regions and countries, each at the first place known in it. */
const AREAS = [
  ...PLACES.map((place) => ({ place, _type: 'city', name: place.city })),
  ...PLACES.filter(({ address }) => address.includes(' CA ')).map((place) => ({
    place,
    _type: 'state',
    name: 'California',
  })),
  ...PLACES.map((place) => ({ place, _type: 'country', name: place.country })),
].map((area) => ({
  ...area,
  spellings: LANGUAGES.map((language) => String(wordsOf(translate(area.name, language)))),
}));

/**
 * @param {string[]} words
 * @param {string} language
 */
function areaNamed(words, language) {
  const area = AREAS.find(({ spellings }) => spellings.includes(String(words)));
  if (!area) return [];
  const { _type } = area;
  const [place, name] = [inLanguage(area.place, language), translate(area.name, language)];
  const result = toResult(place);
  const formatted = _type === 'country' ? name : `${name}, ${place.country}`;
  return [{ ...result, formatted, components: { ...result.components, _type }, confidence: 1 }];
}

/**
 * Places that hold every word of the text, best first. Like OpenCage, it matches whole words only.
 * @param {string} text
 * @param {Point | null} near
 * @param {string} language
 */
export function search(text, near, language) {
  const words = wordsOf(text);
  if (words.length === 0) return [];
  const places = INDEX.filter(({ allWords }) => words.every((word) => allWords.has(word)))
    .map(({ place, ownWords }) => ({
      place,
      score: words.filter((word) => ownWords.has(word)).length,
      meters: near ? metersBetween(near, place) : 0,
    }))
    .sort((a, b) => b.score - a.score || a.meters - b.meters)
    .map(({ place }) => toResult(inLanguage(place, language)));
  return [...areaNamed(words, language), ...places];
}

/**
 * Names any point. Far from every known place, the result has no country and no time zone.
 * @param {Point} point
 * @param {string} language
 */
export function reverse(point, language) {
  const nearest = inLanguage(
    PLACES.reduce((a, b) => (metersBetween(point, a) <= metersBetween(point, b) ? a : b)),
    language,
  );
  const meters = metersBetween(point, nearest);
  if (meters <= AT_PLACE_METERS) return toResult(nearest);
  if (meters <= IN_REGION_METERS) {
    return toResult({ ...nearest, ...point, name: nearby(nearest.name, language), address: nearest.city });
  }
  const formatted = `Unnamed road at ${point.lat.toFixed(4)}, ${point.lng.toFixed(4)}`;
  return { formatted, geometry: point, components: {}, annotations: {} };
}
