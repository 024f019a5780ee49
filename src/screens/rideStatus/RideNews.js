/** @import { Reservation } from '../../shared/rules/types.js' */
import { Notice } from '../../components/Notice.js';
import { disruptionText } from '../../shared/flightText.js';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { isBeforeBoarding } from '../../shared/rules/status.js';
import { timeBeside } from '../../shared/text/format.js';
import { chauffeurChangeText } from '../../shared/text/newsText.js';
import { useEndingSeen } from './useEndingSeen.js';

/**
 * What dispatch or the flight has changed, which the rest of the screen would leave unexplained.
 * @param {{ ride: Reservation }} props
 */
export function RideNews({ ride }) {
  const locale = useLocale();
  const { t } = locale;
  const { status, cancelNote, movedFrom, movedBy, pickupAt } = ride;
  useEndingSeen(ride);
  const change = isBeforeBoarding(status) && ride.chauffeurChanges.at(-1);

  const disruption = disruptionText(locale, ride);
  const time =
    isBeforeBoarding(status) &&
    movedFrom &&
    movedFrom !== pickupAt &&
    timeBeside(locale, movedFrom, ride.pickupTimezone, pickupAt);
  return (
    <>
      <Notice tone="accent" message={change && chauffeurChangeText(locale, change)} />
      <Notice message={disruption} />
      <Notice
        tone="accent"
        message={time && !disruption && t(movedBy === 'FLIGHT' ? 'flight.moved' : 'ride.moved', { time })}
      />
      <Notice tone="accent" message={cancelNote && t('ride.cancelNote', { note: cancelNote })} />
    </>
  );
}
