import { metersBetween } from '../geometry.js';
import { PLACES } from './places.js';

/**
 * @import { Point } from '../types.js'
 * @import { KnownPlace } from './places.js'
 */

const AT_PLACE_METERS = 120;
const IN_REGION_METERS = 60_000;
const FILLER_WORDS = new Set(['the', 'of', 'in', 'at', 'usa', 'us', 'uk']);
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

const INDEX = PLACES.map((place) => ({
  place,
  ownWords: new Set(wordsOf(`${place.name} ${place.otherWords}`)),
  allWords: new Set(wordsOf([place.name, place.otherWords, place.address, place.city, place.country].join())),
}));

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
];

/** @param {string[]} words */
function areaNamed(words) {
  const area = AREAS.find(({ name }) => String(wordsOf(name)) === String(words));
  if (!area) return [];
  const { place, _type, name } = area;
  const result = toResult(place);
  const formatted = _type === 'country' ? name : `${name}, ${place.country}`;
  return [{ ...result, formatted, components: { ...result.components, _type }, confidence: 1 }];
}

/**
 * Places that hold every word of the text, best first. Like OpenCage, it matches whole words only.
 * @param {string} text
 * @param {Point | null} near
 */
export function search(text, near) {
  const words = wordsOf(text);
  if (words.length === 0) return [];
  const places = INDEX.filter(({ allWords }) => words.every((word) => allWords.has(word)))
    .map(({ place, ownWords }) => ({
      place,
      score: words.filter((word) => ownWords.has(word)).length,
      meters: near ? metersBetween(near, place) : 0,
    }))
    .sort((a, b) => b.score - a.score || a.meters - b.meters)
    .map(({ place }) => toResult(place));
  return [...areaNamed(words), ...places];
}

/**
 * Names any point. Far from every known place, the result has no country and no time zone.
 * @param {Point} point
 */
export function reverse(point) {
  const nearest = PLACES.reduce((a, b) => (metersBetween(point, a) <= metersBetween(point, b) ? a : b));
  const meters = metersBetween(point, nearest);
  if (meters <= AT_PLACE_METERS) return toResult(nearest);
  if (meters <= IN_REGION_METERS) {
    return toResult({ ...nearest, ...point, name: `Near ${nearest.name}`, address: nearest.city });
  }
  const formatted = `Unnamed road at ${point.lat.toFixed(4)}, ${point.lng.toFixed(4)}`;
  return { formatted, geometry: point, components: {}, annotations: {} };
}
