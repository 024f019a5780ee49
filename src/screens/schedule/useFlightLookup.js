/** @import { Flight } from '../../shared/rules/types.js' */
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { ridesApi } from '../../redux/api/ridesApi.js';
import { useHasLasted } from '../../shared/hooks/useHasLasted.js';
import { asProblem } from '../../shared/problem.js';

/** Each lookup costs the operator money, and "BA1" is a flight on the way to "BA117". */
const PAUSE_IN_TYPING = 900;

/**
 * Finds a flight's legs once the rider has stopped typing. An answer counts only for the number and day that
 * are on the screen, so one that comes late sets nothing.
 * @param {{ number: string, airport: string, date: string } | null} wanted
 * @param {Flight | null} known The leg that the screen opened with, which is shown without waiting.
 */
export function useFlightLookup(wanted, known) {
  const key = wanted && JSON.stringify(wanted);
  const [openingKey] = useState(key);
  const [submittedKey, setSubmittedKey] = useState(key);
  const paused = useHasLasted(key, PAUSE_IN_TYPING);
  const held = wanted && key === openingKey ? known : null;
  const asked = wanted && (paused || key === submittedKey || held) ? wanted : null;
  // On reconnecting, a flight would replace the time that the rider has set meanwhile.
  const { currentData, error, isFetching, refetch } = ridesApi.useFlightQuery(asked ?? skipToken, {
    refetchOnReconnect: false,
  });
  const answered = asked !== null && !isFetching;
  const { others = [], ...first } = (answered && currentData) || {};
  const found = answered && currentData ? [/** @type {Flight} */ (first), ...others] : [];
  const legs = held ? [held, ...found.filter(({ id }) => held.id && id !== held.id)] : found;
  const problem = answered && error && legs.length === 0 ? asProblem(error) : null;
  return {
    legs,
    problem,
    looking: wanted !== null && legs.length === 0 && !problem,
    submit: () => setSubmittedKey(key),
    retry: refetch,
  };
}
