/** @import { Draft } from '../../shared/trips.js' */
/** @import { Routes } from '../../shared/types.js' */
import { useNow } from '../../redux/hooks/useNow.js';
import { useAppDispatch, useAppSelector } from '../../redux/hooks/useStore.js';
import { selectDraft, selectMarketAt } from '../../redux/selectors.js';
import { draftChanged } from '../../redux/slices/drafts.js';
import { dayChosen } from '../../redux/slices/saved.js';
import { disruptionOf } from '../../shared/flights.js';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { problemText } from '../../shared/problem.js';
import { SECOND } from '../../shared/rules/limits.js';
import { MAX_LEAD, pickupTimeProblem } from '../../shared/rules/trip.js';
import { dayAt } from '../../shared/rules/localTime.js';
import { formatClock } from '../../shared/text/format.js';
import { landingOf } from '../../shared/trips.js';
import { useArrival } from './useArrival.js';
import { useClockChoice } from './useClockChoice.js';

/**
 * The calendar shows the day of landing, which can be the one before the pickup's.
 * @param {Draft} draft
 */
function landsAt(draft) {
  const landing = landingOf(draft);
  return landing && !disruptionOf(landing) ? landing.arrivalAt : undefined;
}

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
  const clock = useClockChoice(draft.when?.instant, landsAt(draft), params, now);
  const arrival = useArrival(draft, clock.date, now);
  const { field, landing, movedPickup } = arrival;

  const byClock = !landing && !arrival.lookup.looking;
  const instant = (byClock ? clock.instant : arrival.pickupAt) ?? null;
  const missing =
    byClock && clock.instants.length === 0 && t(clock.time ? 'schedule.skipped' : 'schedule.incomplete');
  const isAmbiguous = byClock && clock.instants.length > 1 && !instant;

  /** @param {Draft['when']} when */
  function choose(when) {
    if (field.props && !field.check()) return;
    const typed = field.number ?? '';
    const pickup = movedPickup ?? draft.pickup;
    const isNewFlight = pickup && typed !== (draft.flight?.typed ?? '');
    dispatch(
      draftChanged({
        draft: name,
        // Left alone, an edit's time goes on following the flight.
        ...(!(when && arrival.isUnchanged) && { when }),
        ...(movedPickup && { pickup: movedPickup }),
        ...(isNewFlight && { flight: { typed, pickup } }),
      }),
    );
    if (when && name === 'booking') dispatch(dayChosen(clock.date));
    onChosen();
  }

  return {
    draft,
    clock,
    arrival,
    byClock,
    instant,
    days: { earliest: dayAt(now, timezone), latest: dayAt(now + MAX_LEAD, timezone) },
    refusal: missing || problemText(pickupTimeProblem(instant, now)),
    question: isAmbiguous && t('schedule.repeated', { time: formatClock(locale, clock.time) }),
    confirm: () => instant && choose({ instant, timezone, landing }),
    rideNow: market?.onDemand !== false && { title: t('schedule.now'), onPress: () => choose(null) },
  };
}
