/** @import { When } from '../../shared/trips.js' */
/** @import { Routes } from '../../shared/types.js' */
import { useEffect, useEffectEvent, useState } from 'react';
import { useNow } from '../../redux/hooks/useNow.js';
import { useAppDispatch, useAppSelector } from '../../redux/hooks/useStore.js';
import { selectDraft, selectMarketAt } from '../../redux/selectors.js';
import { draftChanged } from '../../redux/slices/drafts.js';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { problemText } from '../../shared/problem.js';
import { disruptionOf } from '../../shared/rules/flights.js';
import { SECOND } from '../../shared/rules/limits.js';
import { MAX_LEAD, pickupTimeProblem } from '../../shared/rules/trip.js';
import { dayAt } from '../../shared/rules/localTime.js';
import { formatClock } from '../../shared/text/format.js';
import { useArrival } from './useArrival.js';
import { useClockChoice } from './useClockChoice.js';

const NO_TIME = { time: '', instants: [], instant: undefined };

/**
 * The pickup time being chosen: set by the flight where one can be followed, and otherwise by the rider.
 * @param {Routes['Schedule']} params
 * @param {() => void} onChosen
 */
export function useSchedule(params, onChosen) {
  const { draft: name, timezone } = params;
  const locale = useLocale();
  const { t } = locale;
  const dispatch = useAppDispatch();
  const now = useNow(10 * SECOND);
  const draft = useAppSelector((state) => selectDraft(state, name));
  const market = useAppSelector((state) => selectMarketAt(state, draft.pickup));
  const { when, pickup } = draft;
  const known = when?.flight?.landing;
  const isByFlight = Boolean(known) && !disruptionOf(known);
  // The calendar shows the day of landing, which can be the one before the pickup's.
  const [landingDay, setLandingDay] = useState(known && isByFlight ? dayAt(known.arrivalAt, timezone) : null);
  const [hasOwnTime, setHasOwnTime] = useState(when !== null && !isByFlight);
  const setting = useClockChoice(when?.instant, params, now);
  const arrival = useArrival(draft, landingDay ?? setting.date, now);
  const { field, landing, trouble, mustChoose, otherPickup } = arrival;
  const date = (field.number && landingDay) || setting.date;

  const clock = {
    ...setting,
    date,
    // A time that was only suggested, or was another flight's, is no guide to this one.
    ...(trouble && !hasOwnTime && NO_TIME),
    setDate(/** @type {string} */ picked) {
      setting.setDate(picked);
      setLandingDay(null);
    },
    setTime(/** @type {string} */ picked) {
      setting.setTime(picked, date);
      setLandingDay(null);
      setHasOwnTime(true);
    },
  };

  const byClock = !landing && !arrival.lookup.looking && !mustChoose;
  const instant = (byClock ? clock.instant : arrival.pickupAt) ?? null;
  const missing =
    byClock && clock.instants.length === 0 && t(clock.time ? 'schedule.skipped' : 'schedule.incomplete');
  const isAmbiguous = byClock && clock.instants.length > 1 && !instant;

  // Only once the screen has been drawn with nothing left to lose does it let itself be left.
  const [isChosen, setChosen] = useState(false);
  const leave = useEffectEvent(onChosen);
  useEffect(() => {
    if (isChosen) leave();
  }, [isChosen]);

  /** @param {When | null} chosen */
  function choose(chosen) {
    // Left alone, an edit's time goes on following the flight.
    if (!(chosen && arrival.isUnchanged)) dispatch(draftChanged({ draft: name, when: chosen }));
    setChosen(true);
  }

  function confirm() {
    if (!instant || (field.props && !field.check())) return;
    const typed = field.number;
    choose({ instant, timezone, flight: typed && pickup ? { typed, pickup, landing, trouble } : null });
  }

  return {
    draft,
    clock,
    arrival,
    byClock,
    instant,
    isUnsaved: !isChosen && (setting.isChanged || arrival.isEntered),
    days: { earliest: dayAt(now, timezone), latest: dayAt(now + MAX_LEAD, timezone) },
    refusal: missing || problemText(pickupTimeProblem(instant, now)),
    question: isAmbiguous && t('schedule.repeated', { time: formatClock(locale, clock.time) }),
    confirm,
    pickUpThere: otherPickup && {
      title: t('flight.pickUpAt', { airport: trouble?.elsewhere }),
      onPress: () => dispatch(draftChanged({ draft: name, pickup: otherPickup })),
    },
    rideNow: market?.onDemand !== false && { title: t('schedule.now'), onPress: () => choose(null) },
  };
}
