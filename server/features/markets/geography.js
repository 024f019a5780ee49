// Whether a market's airports and flat fares are where it drives. A lost minus sign puts them on another continent.
/** @import { Area } from '../../../src/shared/rules/types.js' */
/** @import { Market } from './load.js' */
import { isWithin } from '../../../src/shared/rules/markets.js';
import { distanceKm } from '../../../src/shared/rules/trip.js';
import { CLASS_CODES } from '../../../src/shared/rules/vehicleClasses.js';

const LOOK = 'check its lat and lng, and their minus signs';

/** @type {(one: Area, other: Area) => number} From edge to edge; nothing or less if they touch. */
const gapKm = (one, other) => distanceKm(one, other) - one.radiusKm - other.radiusKm;

/** @type {(market: Market, circle: Area) => boolean} */
const reaches = ({ areas }, circle) => areas.some((area) => gapKm(area, circle) <= 0);

/** @param {Market['airports'][number]} airport */
const terminalFaults = ({ code, area, terminals }) =>
  terminals.flatMap((terminal) => [
    ...(isWithin(area, terminal) ? [] : [`${terminal.name} lies outside the area of ${code}`]),
    ...(terminals.find((other) => other.code === terminal.code) === terminal
      ? []
      : [`${code} has two terminals with the code ${terminal.code}`]),
  ]);

/**
 * Neighbouring markets may list the same airport, each for its own flat fares.
 * @param {Market} market
 * @param {Market[]} markets
 */
export const airportFaults = (market, markets) =>
  market.airports.flatMap((airport) => {
    const { code, area } = airport;
    if (!markets.some((each) => reaches(each, area)))
      return `airport ${code} at ${area.lat}, ${area.lng} lies outside every area; ${LOOK}`;
    if (market.airports.find((other) => other.code === code) !== airport)
      return `has two airports with the code ${code}`;
    const namesake = markets
      .slice(0, markets.indexOf(market))
      .find(({ airports }) => airports.some((other) => other.code === code && gapKm(other.area, area) > 0));
    return namesake
      ? `${code} is also the code of another airport, in ${namesake.id}`
      : terminalFaults(airport);
  });

/**
 * A fare may lead out of town, so only one end need be where rides start. The other must be within a trip of it.
 * @param {Market} market
 * @param {Market['flatFares'][number]['between']} between
 */
function endFaults(market, between) {
  /** @param {string} wanted */
  const areaOf = (wanted) => market.airports.find(({ code }) => code === wanted)?.area;
  const [one, other] = between.map((end) => (typeof end === 'string' ? areaOf(end) : end));
  if (!one || !other) {
    return between
      .filter((end) => typeof end === 'string' && !areaOf(end))
      .map((code) => `names ${code}, which is not among its airports`);
  }
  const outside = [one, other].filter((end) => !reaches(market, end));
  if (outside.length === 2) return [`lies outside every area at both ends; ${LOOK}`];
  if (gapKm(one, other) <= market.longestTripKm) return [];
  return outside.map(
    ({ lat, lng }) =>
      `has an end at ${lat}, ${lng}, outside every area and over ${market.longestTripKm} km from the other; ${LOOK}`,
  );
}

/** @param {Market} market */
export const flatFareFaults = (market) =>
  market.flatFares.flatMap(({ between, prices }, index) => [
    ...endFaults(market, between).map((fault) => `flatFares[${index}].between ${fault}`),
    ...CLASS_CODES.filter((code) => prices[code] && !market.rates[code]).map(
      (code) => `flatFares[${index}].prices names ${code}, which has no rates`,
    ),
  ]);
