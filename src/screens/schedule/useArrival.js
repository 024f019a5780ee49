/** @import { Draft } from '../../shared/trips.js' */
/** @import { FlightTrouble } from '../../shared/types.js' */
import { useState } from 'react';
import { useAppSelector } from '../../redux/hooks/useStore.js';
import { selectAirportAt, selectMarketAt } from '../../redux/selectors.js';
import { leastMinutesAfter, whyUnfollowed } from '../../shared/flights.js';
import { meetingPlace, placeAtAirport } from '../../shared/rules/airports.js';
import { pickupAfter, USUAL_MINUTES_AFTER_LANDING } from '../../shared/rules/flights.js';
import { useFlightField } from '../common/useFlightField.js';
import { useFlightLookup } from './useFlightLookup.js';

/** @type {Record<string, FlightTrouble['reason'] | undefined>} */
const REFUSALS = { FLIGHT_UNKNOWN: 'UNKNOWN', FLIGHT_INVALID: 'UNKNOWN', FLIGHT_ELSEWHERE: 'ELSEWHERE' };

/**
 * The flight that the rider types for a day, and the pickup that follows from it.
 * @param {Draft} draft
 * @param {string} date
 * @param {number} now
 */
export function useArrival({ pickup, when }, date, now) {
  const market = useAppSelector((state) => selectMarketAt(state, pickup));
  const airport = useAppSelector((state) => selectAirportAt(state, pickup));
  const known = when?.flight?.landing ?? null;
  const knownNumber = when?.flight?.typed ?? '';
  const [typed, setTyped] = useState(knownNumber);
  const [legId, setLegId] = useState(known?.id);
  const knownMinutes = known?.minutesAfterLanding ?? USUAL_MINUTES_AFTER_LANDING;
  const [wantedMinutes, setMinutes] = useState(knownMinutes);
  const field = useFlightField(pickup, typed, setTyped);
  const { number } = field;
  const canFollow = Boolean(airport && market?.followsFlights);
  const lookup = useFlightLookup(
    airport && canFollow && number ? { number, airport: airport.code, date } : null,
    known,
  );

  const recent = lookup.legs.filter((leg) => leg === known || whyUnfollowed(leg, now) !== 'LANDED');
  const legs = (recent.length > 0 ? recent : lookup.legs.slice(0, 1)).sort((one, other) =>
    one.arrivalAt.localeCompare(other.arrivalAt),
  );
  const flight = (legs.length === 1 ? legs[0] : legs.find(({ id }) => id === legId)) ?? null;
  const { problem } = lookup;
  const reason = problem ? (REFUSALS[problem.code] ?? 'UNAVAILABLE') : flight && whyUnfollowed(flight, now);
  const leastMinutes = flight ? leastMinutesAfter(flight, now) : 0;
  const landing =
    flight && !reason ? { ...flight, minutesAfterLanding: Math.max(wantedMinutes, leastMinutes) } : null;
  const isUnchanged =
    flight === known && landing !== null && landing.minutesAfterLanding === known?.minutesAfterLanding;
  const place = airport && pickup && landing && meetingPlace(airport, pickup, landing.terminal).pickup;
  const otherAirport = market?.airports.find(({ code }) => code === problem?.airport);

  return {
    field,
    lookup,
    canFollow,
    legs,
    flight,
    mustChoose: legs.length > 1 && !flight,
    trouble: reason && { reason, airport: airport?.code, elsewhere: problem?.airport },
    landing,
    leastMinutes,
    isPutBack: landing !== null && leastMinutes > wantedMinutes,
    isEntered: typed !== knownNumber || legId !== known?.id || wantedMinutes !== knownMinutes,
    isUnchanged: isUnchanged && number === when?.flight?.typed,
    pickupAt: landing && (isUnchanged ? when?.instant : pickupAfter(landing)),
    movedPickup: place !== pickup && !isUnchanged ? place : null,
    otherPickup: market && otherAirport ? placeAtAirport(market, otherAirport) : null,
    setLegId,
    setMinutes,
  };
}
