/** @import { Place } from '../../shared/rules/types.js' */
/** @import { Routes } from '../../shared/types.js' */
import { StackActions, useNavigation } from '@react-navigation/native';
import { useAppSelector } from '../../redux/hooks/useStore.js';
import { selectAirportAt, selectDraft, selectMarkets } from '../../redux/selectors.js';
import { airportAt } from '../../shared/rules/airports.js';
import { distanceProblem } from '../../shared/rules/trip.js';
import { timezoneOf } from '../../shared/trips.js';

/**
 * Leaves the search once a place is picked. A pickup at an airport where the rider is not is for a
 * flight still to land, so it leads on through what that booking lacks: the drop-off, then the time.
 * @param {Routes['AddressSearch']} params
 * @returns {(picked: Place | null) => void}
 */
export function useWayOn(params) {
  const navigation = useNavigation();
  const markets = useAppSelector(selectMarkets);
  const { pickup, dropoff, when } = useAppSelector((state) => selectDraft(state, 'booking'));
  const airportHere = useAppSelector((state) => selectAirportAt(state, state.whereabouts.here));

  return (picked) => {
    const choosesPickup = params?.end === 'pickup';
    const airport = picked && airportAt(markets, picked);
    const isArrival = airport && airport !== airportHere;
    const timezone = timezoneOf(choosesPickup ? picked : pickup);
    if (!params?.onward || when || !timezone || (choosesPickup && !isArrival)) return navigation.goBack();
    const onward = { draft: 'booking', onward: true };
    navigation.dispatch(
      choosesPickup && (!dropoff || (picked && distanceProblem(picked, dropoff)))
        ? StackActions.replace('AddressSearch', { ...onward, end: 'dropoff' })
        : StackActions.replace('Schedule', { ...onward, timezone }),
    );
  };
}
