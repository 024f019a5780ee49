/** @import { GeolocationError, GeolocationResponse } from '@react-native-community/geolocation' */
/** @import { Fix, NoFix } from '../fix.js' */
import Geolocation from '@react-native-community/geolocation';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import { FIX_TIMEOUT, fixOf, noFixOf } from '../fix.js';
import { SECOND } from '../rules/limits.js';

const IS_ANDROID = Platform.OS === 'android';

Geolocation.setRNConfiguration({
  // Android's own provider uses GPS alone: little indoors, and nothing with approximate permission.
  locationProvider: 'playServices',
  // On Android the library would prompt at every reading until it had precise permission.
  skipPermissionRequests: IS_ANDROID,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
});

let hasPrompted = false;

/** Prompts at most once a launch, and notices permission given since. */
async function androidPermission() {
  const { ACCESS_FINE_LOCATION: precise, ACCESS_COARSE_LOCATION: approximate } =
    PermissionsAndroid.PERMISSIONS;
  if (!hasPrompted && !(await PermissionsAndroid.check(approximate))) {
    hasPrompted = true;
    await PermissionsAndroid.requestMultiple([precise, approximate]);
  }
  if (await PermissionsAndroid.check(precise)) return 'precise';
  return (await PermissionsAndroid.check(approximate)) ? 'approximate' : null;
}

/**
 * The library's own timeout runs during iOS's permission prompt, and is ignored on Android. This
 * one counts only while the app is active, which it is not behind a prompt.
 * @param {() => void} onTimeout
 */
function startTimeout(onTimeout) {
  let waited = 0;
  const timer = setInterval(() => {
    if (AppState.currentState === 'active') waited += SECOND;
    if (waited >= FIX_TIMEOUT) onTimeout();
  }, SECOND);
  return () => clearInterval(timer);
}

/**
 * Reads the position afresh, asking for permission if it has not been given.
 * @returns {Promise<Fix | NoFix>}
 */
export async function currentPosition() {
  const permission = IS_ANDROID ? await androidPermission() : 'precise';
  if (!permission) return 'off';
  const options = {
    enableHighAccuracy: permission === 'precise',
    maximumAge: 0,
    distanceFilter: 0,
    interval: SECOND,
  };
  /** @type {(() => void)[]} */
  const stops = [];
  /** @type {Fix | NoFix} */
  const answer = await new Promise((resolve) => {
    /** @param {GeolocationResponse} position */
    const found = ({ coords, timestamp }) => resolve(fixOf(coords, Date.now() - timestamp));
    /** @param {GeolocationError} error */
    const failed = (error) => resolve(noFixOf(error));
    stops.push(startTimeout(() => resolve('lost')));
    if (!IS_ANDROID) return Geolocation.getCurrentPosition(found, failed, options);
    // Android's single reading cannot be called off, and two of them at once crash the library.
    const watch = Geolocation.watchPosition(found, failed, options);
    stops.push(() => Geolocation.clearWatch(watch));
  });
  for (const stop of stops) stop();
  return answer;
}
