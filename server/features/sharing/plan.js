// The page's map: a plan to scale, north up, like the app's plain one. The server keeps nothing of
// what a page shows, so the scale and the centre move in steps, and the frame holds still between them.
/** @import { Point } from '../../../src/shared/rules/types.js' */
/** @import { Locale } from '../../../src/shared/text/locale.js' */
/** @import { Car } from './publicView.js' */
import { distanceKm } from '../../../src/shared/rules/trip.js';
import { formatDistance, METRES_IN } from '../../../src/shared/text/format.js';
import { roundDistance } from '../../../src/shared/text/scale.js';

const VIEW = { width: 360, height: 240 };
/** The part of the view that the car and the stops may span, which leaves room for the centre's steps. */
const ROOM = { width: 280, height: 160 };
const SQUARE = 64;
const CENTRE_STEP = SQUARE / 2;
const SMALLEST_SQUARE_METRES = 100;
/** Round distances are at most this far apart, so one of them lies between a length and this many times it. */
const WIDEST_GAP = 2.5;

/**
 * Metres east and south of `origin`.
 * @param {Point} origin
 * @param {Point} point
 */
const offsetOf = (origin, { lat, lng }) => ({
  x: Math.sign(lng - origin.lng) * distanceKm(origin, { lat: origin.lat, lng }) * 1000,
  y: Math.sign(origin.lat - lat) * distanceKm(origin, { lat, lng: origin.lng }) * 1000,
});

/** @param {number[]} values */
function extentOf(values) {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  return { span: high - low, middle: (low + high) / 2 };
}

/**
 * As the crow flies, in the unit that a scale bar would use.
 * @param {Locale} locale
 * @param {Car} car
 */
function distanceToGo(locale, { at, pickup, dropoff }) {
  const metres = Math.max(10, distanceKm(at, dropoff ?? pickup) * 1000);
  const { unit } = roundDistance(metres, locale.usesMiles);
  return formatDistance(locale, Number((metres / METRES_IN[unit]).toPrecision(2)), unit);
}

/**
 * @param {Locale} locale
 * @param {Car} car
 */
export function planOf(locale, car) {
  const { at, pickup, dropoff } = car;
  const offsets = [pickup, at, dropoff ?? pickup].map((point) => offsetOf(pickup, point));
  const [across, down] = [extentOf(offsets.map(({ x }) => x)), extentOf(offsets.map(({ y }) => y))];
  const needed = SQUARE * Math.max(across.span / ROOM.width, down.span / ROOM.height);
  const scale = roundDistance(Math.max(needed * WIDEST_GAP, SMALLEST_SQUARE_METRES), locale.usesMiles);
  const perMetre = SQUARE / scale.metres;

  /** @type {(metres: number, middle: number, length: number) => number} */
  const place = (metres, middle, length) =>
    Math.round(length / 2 + metres * perMetre - CENTRE_STEP * Math.round((middle * perMetre) / CENTRE_STEP));
  const [start, vehicle, end] = offsets.map(({ x, y }) => ({
    x: place(x, across.middle, VIEW.width),
    y: place(y, down.middle, VIEW.height),
  }));

  return {
    ...VIEW,
    square: SQUARE,
    scale: formatDistance(locale, scale.amount, scale.unit),
    pickup: start,
    dropoff: dropoff && end,
    car: { ...vehicle, heading: Math.round(car.heading) },
    distance: distanceToGo(locale, car),
  };
}
