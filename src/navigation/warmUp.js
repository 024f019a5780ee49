import { rideDetailsSchema, USUAL_DETAILS } from '../shared/rules/rideDetails.js';
import { formatMoney, formatWallClock } from '../shared/text/format.js';
import { SCREENS } from './screens.js';

/**
 * Code runs when it is first used, and each of these is slow the first time. Run while the rider is
 * still looking at Home, they cost the three taps nothing.
 * @param {import('../shared/text/locale.js').Locale} locale
 */
export function warmUp(locale) {
  SCREENS.Confirm.load();
  SCREENS.RideStatus.load();
  formatMoney(locale, 0, 'USD');
  formatWallClock(locale, '2027-01-01T00:00', 'dayAndClock');
  rideDetailsSchema.isValidSync(USUAL_DETAILS);
}
