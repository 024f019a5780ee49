/** @import { Draft } from '../../shared/trips.js' */
/** @import { DraftName, TripEnd } from '../../shared/types.js' */
import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ridesApi } from '../../redux/api/ridesApi.js';
import { useNow } from '../../redux/hooks/useNow.js';
import { useAppDispatch, useAppSelector } from '../../redux/hooks/useStore.js';
import {
  selectDraft,
  selectMarketAt,
  selectMarkets,
  selectOnline,
  selectPickupDoubt,
  selectPickupFollows,
} from '../../redux/selectors.js';
import { draftChanged } from '../../redux/slices/drafts.js';
import { asProblem } from '../../shared/problem.js';
import { classesOf } from '../../shared/rateCard.js';
import { MINUTE, SECOND } from '../../shared/rules/limits.js';
import { QUOTE_LIFE } from '../../shared/rules/trip.js';
import { showMessage } from '../../shared/toast.js';
import { draftProblem, swapped, timezoneOf, tripOf } from '../../shared/trips.js';

const PASSING_FAULTS = ['OFFLINE', 'ROUTES_UNAVAILABLE', 'RATE_LIMITED', 'INTERNAL'];

/**
 * A draft trip, the ways to change it, and its prices for every class.
 * @param {DraftName} name
 */
export function useTripPlanner(name) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const online = useAppSelector(selectOnline);
  const draft = useAppSelector((state) => selectDraft(state, name));
  const market = useAppSelector((state) => selectMarketAt(state, draft.pickup));
  const markets = useAppSelector(selectMarkets);
  const follows = useAppSelector(selectPickupFollows) && name === 'booking';
  const doubt = useAppSelector(selectPickupDoubt);
  const refusal = draftProblem(draft, market, useNow(15 * SECOND));
  const trip = useMemo(() => (refusal ? null : tripOf(draft)), [refusal, draft]);
  const { currentData, error, isFetching, refetch } = ridesApi.useQuotesQuery(trip ?? skipToken, {
    pollingInterval: QUOTE_LIFE - MINUTE,
    skipPollingIfUnfocused: true,
    refetchOnFocus: true,
  });
  const prices = trip ? currentData : undefined;
  // Being offline has its own banner, and prices are fetched again when it ends.
  const failure = online && trip && !prices && !isFetching && error ? asProblem(error) : null;
  const quoted = useMemo(() => {
    const quote = prices?.quotes.find(({ classCode }) => classCode === draft.classCode);
    return trip && prices && quote ? { trip, quote, route: prices.route } : null;
  }, [trip, prices, draft.classCode]);

  const classes = classesOf(market, prices?.quotes);
  const isOffered = classes.some(({ code }) => code === draft.classCode);
  const problem = refusal ?? failure?.code ?? (isOffered ? null : 'CLASS_NOT_OFFERED');

  /** @param {Partial<Draft>} changes */
  const change = (changes) => dispatch(draftChanged({ draft: name, ...changes }));

  /**
   * @param {TripEnd} end
   * @param {boolean} [onward]
   */
  const chooseEnd = (end, onward) =>
    navigation.navigate('AddressSearch', { draft: name, end, ...(onward && { onward }) });

  const { pickup, dropoff } = draft;
  const swap =
    pickup && dropoff
      ? () => change(swapped(markets, { pickup, dropoff }, follows ? { doubt } : null))
      : undefined;

  function chooseTime() {
    const timezone = timezoneOf(draft.pickup);
    if (timezone) navigation.navigate('Schedule', { draft: name, timezone });
    else showMessage(t('trip.pickupFirst'));
  }

  return {
    draft,
    quotes: prices?.quotes,
    quoted,
    pricing: isFetching && !prices,
    market,
    classes,
    problem: problem && { ...failure, code: problem },
    retry:
      failure && PASSING_FAULTS.includes(failure.code)
        ? { title: t('common.retry'), onPress: refetch }
        : undefined,
    change,
    swap,
    chooseEnd,
    chooseTime,
  };
}
