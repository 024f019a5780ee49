import { ridesApi } from '../api/ridesApi.js';
import { useCancellationRecovery } from './useCancellations.js';
import { useOutbox } from './useOutbox.js';

/** Keeps the airports and the operators' numbers on the phone, sends what the rider has written, and settles what they cancelled. */
export function useRideTasks() {
  ridesApi.useMarketsQuery(undefined, { refetchOnFocus: true, selectFromResult: () => ({}) });
  useOutbox();
  useCancellationRecovery();
}
