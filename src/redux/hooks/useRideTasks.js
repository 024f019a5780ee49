import { ridesApi } from '../api/ridesApi.js';
import { useOutbox } from './useOutbox.js';

/** Keeps the airports and the operators' numbers on the phone, and sends what the rider has written. */
export function useRideTasks() {
  ridesApi.useMarketsQuery(undefined, { refetchOnFocus: true, selectFromResult: () => ({}) });
  useOutbox();
}
