/** @import { Point } from './rules/types.js' */
import { geolocation } from './device/geolocation';
import { SECOND } from './rules/limits.js';

const PERMISSION_DENIED = 1;

/**
 * Asks for permission if it has not been given.
 * @returns {Promise<Point | 'denied' | 'unknown'>}
 */
export const currentPosition = () =>
  new Promise((resolve) => {
    geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      ({ code }) => resolve(code === PERMISSION_DENIED ? 'denied' : 'unknown'),
      { enableHighAccuracy: true, timeout: 8 * SECOND, maximumAge: 15 * SECOND },
    );
  });
