// What the screen should say, worked out without the app's own formatting.
import { ok } from '../../test/support/clients.js';

export const OFFLINE_BANNER = 'You are offline. Reconnecting…';

export const VISA = 'Visa •••• 1111';
export const AMEX = 'American Express •••• 0005';

export const usd = (cents) => (cents / 100).toLocaleString('en-US', { style: 'currency', currency: 'USD' });

/** `{day: "February 12, 2027", time: "08:00"}` */
export function wallClock(instant, timeZone = 'America/New_York') {
  const read = (locale, style) => new Intl.DateTimeFormat(locale, { timeZone, ...style }).format(instant);
  return { day: read('en-US', { dateStyle: 'long' }), time: read('en-GB', { timeStyle: 'short' }) };
}

export const upcoming = async (rider) =>
  (await ok(rider.api('GET', '/reservations?scope=upcoming'))).reservations;
