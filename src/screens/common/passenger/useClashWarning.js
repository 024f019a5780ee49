/** @import { Passenger } from '../../../shared/passengers.js' */
/** @import { Route } from '../../../shared/rules/types.js' */
/** @import { Draft } from '../../../shared/trips.js' */
import { useNow } from '../../../redux/hooks/useNow.js';
import { useAppSelector } from '../../../redux/hooks/useStore.js';
import { selectUpcomingRides } from '../../../redux/selectors.js';
import { useLocale } from '../../../shared/hooks/useLocale.js';
import { clashingRide } from '../../../shared/passengers.js';
import { MINUTE } from '../../../shared/rules/limits.js';
import { formatWallClock, pickupTime } from '../../../shared/text/format.js';
import { timezoneOf } from '../../../shared/trips.js';

/**
 * Says so when the passenger has another ride at the same time. It stops nothing: a party may need two cars.
 * @param {Passenger} passenger
 * @param {Draft} draft
 * @param {Route | null | undefined} route
 * @param {string} [id] The ride that is being edited.
 */
export function useClashWarning(passenger, { pickup, when }, route, id) {
  const locale = useLocale();
  const planned = { ...passenger, id, pickupAt: when?.instant ?? null, route };
  const other = clashingRide(useAppSelector(selectUpcomingRides), planned, useNow(MINUTE));
  if (!other) return null;
  const name = other.passengerName;
  const isElsewhere = other.pickupTimezone !== timezoneOf(pickup);
  return locale.t(name ? 'passenger.guestClash' : 'passenger.ownClash', {
    name,
    time: isElsewhere
      ? pickupTime(locale, other, 'clock')
      : formatWallClock(locale, other.pickupLocal, 'clock'),
  });
}
