/** @import { Flight } from '../../shared/rules/types.js' */
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { ridesApi } from '../../redux/api/ridesApi.js';
import { useHasLasted } from '../../shared/hooks/useHasLasted.js';
import { asProblem } from '../../shared/problem.js';

/** Each lookup costs the operator money, and "BA1" is a flight on the way to "BA117". */
const PAUSE_IN_TYPING = 900;

/**
 * Finds a flight once the rider has stopped typing. An answer counts only for the number and day that
 * are on the screen, so one that comes late sets nothing.
 * @param {{ number: string, airport: string, date: string } | null} wanted
 * @param {Flight | null} known The flight that the screen opened with, which needs no lookup.
 */
export function useFlightLookup(wanted, known) {
  const key = wanted && JSON.stringify(wanted);
  const [openingKey] = useState(key);
  const [submittedKey, setSubmittedKey] = useState(key);
  const paused = useHasLasted(key, PAUSE_IN_TYPING);
  const held = wanted && key === openingKey ? known : null;
  const asked = wanted && !held && (paused || key === submittedKey) ? wanted : null;
  // On reconnecting, a flight would replace the time that the rider has set meanwhile.
  const { currentData, error, isFetching, refetch } = ridesApi.useFlightQuery(asked ?? skipToken, {
    refetchOnReconnect: false,
  });
  const answered = asked !== null && !isFetching;
  const flight = held ?? (answered ? currentData : null) ?? null;
  const problem = answered && error ? asProblem(error) : null;
  return {
    flight,
    problem,
    looking: wanted !== null && !flight && !problem,
    submit: () => setSubmittedKey(key),
    retry: refetch,
  };
}
