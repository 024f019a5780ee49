/** @import { Draft } from '../../shared/trips.js' */
import { useState } from 'react';
import { useAppSelector } from '../../redux/hooks/useStore.js';
import { selectAirportAt, selectMarketAt } from '../../redux/selectors.js';
import {
  leastMinutesAfter,
  pickupAfter,
  USUAL_MINUTES_AFTER_LANDING,
  whyUnfollowed,
} from '../../shared/flights.js';
import { placeAtAirport, terminalAt, terminalNamed } from '../../shared/rules/airports.js';
import { landingOf } from '../../shared/trips.js';
import { useFlightField } from '../common/useFlightField.js';
import { useFlightLookup } from './useFlightLookup.js';

/**
 * The flight that the rider types for a day, and the pickup that follows from it.
 * @param {Draft} draft
 * @param {string} date
 * @param {number} now
 */
export function useArrival(draft, date, now) {
  const { pickup } = draft;
  const market = useAppSelector((state) => selectMarketAt(state, pickup));
  const airport = useAppSelector((state) => selectAirportAt(state, pickup));
  const known = landingOf(draft);
  const [typed, setTyped] = useState(draft.flight?.typed ?? '');
  const [wantedMinutes, setMinutes] = useState(known?.minutesAfterLanding ?? USUAL_MINUTES_AFTER_LANDING);
  const field = useFlightField(pickup, typed, setTyped);
  const { number } = field;
  const canFollow = Boolean(airport && market?.followsFlights);
  const lookup = useFlightLookup(
    airport && canFollow && number ? { number, airport: airport.code, date } : null,
    known,
  );

  const { flight } = lookup;
  const unfollowed = flight && whyUnfollowed(flight, now);
  const leastMinutes = flight ? leastMinutesAfter(flight, now) : 0;
  const landing =
    flight && !unfollowed ? { ...flight, minutesAfterLanding: Math.max(wantedMinutes, leastMinutes) } : null;
  const isUnchanged =
    flight === known && landing !== null && landing.minutesAfterLanding === known?.minutesAfterLanding;

  const terminal = airport && landing?.terminal && !isUnchanged && terminalNamed(airport, landing.terminal);
  const isElsewhere = terminal && pickup && terminal !== terminalAt(airport, pickup);

  return {
    field,
    lookup,
    airport,
    canFollow,
    unfollowed,
    landing,
    leastMinutes,
    isPutBack: landing !== null && leastMinutes > wantedMinutes,
    isUnchanged,
    pickupAt: landing && (isUnchanged ? draft.when?.instant : pickupAfter(landing)),
    movedPickup: isElsewhere && market ? placeAtAirport(market, airport, terminal) : null,
    setMinutes,
  };
}
