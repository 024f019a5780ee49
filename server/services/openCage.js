/** @import { Place, Point } from '../../src/shared/rules/types.js' */
/** @import { Limits } from '../platform/limits.js' */
/** @import { Settings } from '../platform/settings/read.js' */
/** @import { HttpClient } from './httpClient.js' */
import { placeInput } from '../platform/http/fields.js';
import { validatorFor } from '../platform/http/validation.js';
import { coded, Problem } from '../platform/problem.js';

/**
 * @typedef {ReturnType<typeof createGeocoder>} Geocoder
 *
 * @typedef {object} Result
 * @property {string} [formatted]
 * @property {Point} [geometry]
 * @property {{ country_code?: string, _type?: string }} [components]
 * @property {{ timezone?: { name?: string } }} [annotations]
 */

/** An airport is as large as a town, so the kind of a result tells them apart better than its confidence. */
const AREAS = new Set(
  `continent country state state_district region province county municipality local_administrative_area island
   archipelago city town township village hamlet borough city_district district suburb neighbourhood quarter
   postcode partial_postcode terminated_postcode postal_city body_of_water`.split(/\s+/),
);

/** @param {Result} result */
const isArea = ({ components }) => AREAS.has(components?._type ?? '');

/** @param {Point} point */
const coordinates = ({ lat, lng }) => `${lat.toFixed(6)},${lng.toFixed(6)}`;

const validatePlace = validatorFor(placeInput);

/**
 * Results that could not be booked, such as one without coordinates, are left out.
 * @param {Result} result
 * @returns {Place[]}
 */
function placesIn({ formatted, geometry, components, annotations }) {
  const { value } = validatePlace({
    address: formatted,
    lat: geometry?.lat,
    lng: geometry?.lng,
    timezone: annotations?.timezone?.name,
    countryCode: components?.country_code,
  });
  return value ? [value] : [];
}

/**
 * @param {Settings['opencage']} settings
 * @param {HttpClient} http
 * @param {Limits} limits
 */
export function createGeocoder({ url, key, dailyCap }, http, limits) {
  /**
   * @param {Record<string, string>} query
   * @returns {Promise<Result[]>}
   */
  async function geocode(query) {
    if (!(await limits.allowsCallTo('OpenCage', dailyCap))) {
      throw new Problem('SEARCH_UNAVAILABLE', {}, coded('OPENCAGE_DAILY_CAP'));
    }
    const address = new URL(`${url}/geocode/v1/json`);
    address.search = new URLSearchParams({ ...query, key, no_record: '1' }).toString();
    try {
      return [...JSON.parse(await http.send(address)).results];
    } catch (error) {
      // 400 is OpenCage's word for a query it can make nothing of.
      if (Reflect.get(Object(error), 'code') === 400) return [];
      throw new Problem('SEARCH_UNAVAILABLE', {}, error);
    }
  }

  return {
    /**
     * @param {string} text
     * @param {string} language
     * @param {Point} [near]
     */
    async search(text, language, near) {
      const results = await geocode({
        q: text,
        language,
        limit: '5',
        ...(near && { proximity: coordinates(near) }),
      });
      return {
        places: results.filter((result) => !isArea(result)).flatMap(placesIn),
        areas: results.filter(isArea).flatMap(placesIn),
      };
    },

    /**
     * The car comes to where the rider stands, not to the middle of the building found there.
     * @param {Point} point
     * @param {string} language
     */
    async placeAt(point, language) {
      const [place] = (await geocode({ q: coordinates(point), language, limit: '1' })).flatMap(placesIn);
      return place ? { ...place, ...point } : null;
    },
  };
}
