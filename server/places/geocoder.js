/** @import { Place, Point } from '../../src/shared/rules/types.js' */
/** @import { Context } from '../context.js' */
import { placeSchema } from '../http/input.js';
import { Problem } from '../problem.js';

/**
 * @typedef {object} OpenCageResult
 * @property {string} [formatted]
 * @property {Point} [geometry]
 * @property {{ country_code?: string }} [components]
 * @property {{ timezone?: { name?: string } }} [annotations]
 */

/** @param {Point} point */
const coordinates = ({ lat, lng }) => `${lat.toFixed(6)},${lng.toFixed(6)}`;

/**
 * Results that could not be booked, such as one without coordinates, are left out.
 * @param {OpenCageResult} result
 * @returns {Place[]}
 */
function placesIn({ formatted, geometry, components, annotations }) {
  const place = {
    address: formatted,
    lat: geometry?.lat,
    lng: geometry?.lng,
    timezone: annotations?.timezone?.name,
    countryCode: components?.country_code,
  };
  return placeSchema.isValidSync(place) ? [placeSchema.cast(place)] : [];
}

/**
 * @param {Context} context
 * @param {Record<string, string>} query
 */
async function geocode({ settings: { opencage }, http }, query) {
  const url = new URL(`${opencage.url}/geocode/v1/json`);
  url.search = new URLSearchParams({ ...query, key: opencage.key, no_record: '1' }).toString();
  try {
    /** @type {{ results: OpenCageResult[] }} */
    const { results } = JSON.parse(await http.send(url));
    return results.flatMap(placesIn);
  } catch (error) {
    // 400 is OpenCage's word for a query it can make nothing of.
    if (Reflect.get(Object(error), 'code') === 400) return [];
    throw new Problem('SEARCH_UNAVAILABLE', {}, error);
  }
}

/**
 * @param {Context} context
 * @param {string} text
 * @param {Point} [near]
 */
export const searchPlaces = (context, text, near) =>
  geocode(context, { q: text, limit: '5', ...(near && { proximity: coordinates(near) }) });

/**
 * The car comes to where the rider stands, not to the middle of the building found there.
 * @param {Context} context
 * @param {Point} point
 */
export async function placeAt(context, point) {
  const [place] = await geocode(context, { q: coordinates(point), limit: '1' });
  return place ? { ...place, ...point } : null;
}
