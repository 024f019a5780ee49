// What the screen should say, worked out without the app's own formatting.
import { ok } from '../../test/support/clients.js';

export const OFFLINE_BANNER = 'You are offline. Reconnecting…';

export const VISA = 'Visa •••• 1111';
export const AMEX = 'American Express •••• 0005';

export const usd = (cents) => (cents / 100).toLocaleString('en-US', { style: 'currency', currency: 'USD' });

/** `{day: "12 February 2027", time: "08:00"}` */
export function wallClock(instant, timeZone = 'America/New_York') {
  const read = (style) => new Intl.DateTimeFormat('en-GB', { timeZone, ...style }).format(instant);
  return { day: read({ dateStyle: 'long' }), time: read({ timeStyle: 'short' }) };
}

export const upcoming = async (rider) =>
  (await ok(rider.api('GET', '/reservations?scope=upcoming'))).reservations;
