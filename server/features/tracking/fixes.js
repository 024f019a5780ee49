// A car's receiver now and then reports a place where the car is not. Such a jump is not believed
// until the fixes that follow bear it out.
/** @import { Point } from '../../../src/shared/rules/types.js' */
import { HOUR } from '../../../src/shared/rules/limits.js';
import { distanceKm } from '../../../src/shared/rules/trip.js';

/**
 * @typedef {Point & { heading: number, etaMinutes: number | null, at: string, sequence: number }} Fix
 * @typedef {{ fix: Fix, support: number }} Trail Its latest fix, and how many in a row agree.
 * @typedef {{ believed: Trail, rival: Trail | null }} Fixes
 */

const SLACK_KM = 3;
const STANDING_KM = 0.005;
const TOP_SPEED_KMH = 300;
/** A rival needs one fix more than this to replace a trail that has been going for a while. */
const MOST_SUPPORT = 2;

/**
 * @param {Fix} from
 * @param {Fix} to
 */
const isReachable = (from, to) =>
  distanceKm(from, to) <=
  SLACK_KM + (TOP_SPEED_KMH * Math.abs(Date.parse(to.at) - Date.parse(from.at))) / HOUR;

/**
 * What a receiver reports when it has no fix at all.
 * @param {Point} point
 */
export const isNoFix = ({ lat, lng }) => lat === 0 && lng === 0;

/**
 * For a dispatch system that sends no heading: the way that the car has come, if it has moved.
 * @param {Fix | undefined} from
 * @param {Point} to
 */
export function headingOf(from, to) {
  if (!from || distanceKm(from, to) < STANDING_KM) return from?.heading ?? 0;
  const east = (to.lng - from.lng) * Math.cos((to.lat * Math.PI) / 180);
  return (Math.round((Math.atan2(east, to.lat - from.lat) * 180) / Math.PI) + 360) % 360;
}

/**
 * @param {Fixes | null} known
 * @param {Fix} fix
 * @returns {Fixes}
 */
export function withFix(known, fix) {
  if (!known) return { believed: { fix, support: 1 }, rival: null };
  const { believed, rival } = known;
  if (isReachable(believed.fix, fix)) return { believed: { fix, support: MOST_SUPPORT }, rival: null };
  const followsRival = rival && distanceKm(rival.fix, fix) < distanceKm(believed.fix, fix);
  const support = followsRival ? rival.support + 1 : 1;
  return support > believed.support
    ? { believed: { fix, support: MOST_SUPPORT }, rival: null }
    : { believed, rival: { fix, support } };
}
