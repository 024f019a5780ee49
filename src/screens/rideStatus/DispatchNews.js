/** @import { Reservation } from '../../shared/rules/types.js' */
import { useState } from 'react';
import { Notice } from '../../components/Notice.js';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { wallClockAt } from '../../shared/rules/localTime.js';
import { isBeforeBoarding } from '../../shared/rules/status.js';
import { formatWallClock } from '../../shared/text/format.js';

/** @param {string} wallClock */
const dateOf = (wallClock) => wallClock.split('T')[0];

/**
 * What dispatch has changed or said, which the rest of the screen would leave unexplained.
 * @param {{ ride: Reservation }} props
 */
export function DispatchNews({ ride }) {
  const locale = useLocale();
  const { t } = locale;
  const { status, assignment, cancelNote, movedFrom } = ride;
  const [hadChauffeur, setHadChauffeur] = useState(false);
  if (assignment && !hadChauffeur) setHadChauffeur(true);

  const booked = movedFrom && isBeforeBoarding(status) && wallClockAt(movedFrom, ride.pickupTimezone);
  const time =
    booked &&
    formatWallClock(locale, booked, dateOf(booked) === dateOf(ride.pickupLocal) ? 'clock' : 'dayAndClock');
  return (
    <>
      <Notice
        tone="accent"
        message={hadChauffeur && status === 'CONFIRMED' && !assignment && t('ride.takenBack')}
      />
      <Notice tone="accent" message={time && t('ride.moved', { time })} />
      <Notice tone="accent" message={cancelNote && t('ride.cancelNote', { note: cancelNote })} />
    </>
  );
}
