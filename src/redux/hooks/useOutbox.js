import { useEffect } from 'react';
import { isOutcomeUnknown } from '../../shared/problem.js';
import { SECOND } from '../../shared/rules/limits.js';
import { sendMessage } from '../actions/messages.js';
import { perform } from '../actions/perform.js';
import { repeat, retryDelay } from '../repeat.js';
import { selectOnline } from '../selectors.js';
import { messageRefused } from '../slices/saved.js';
import { useAppDispatch, useAppSelector } from './useStore.js';

const SLOWEST_PACE = 15 * SECOND;
/** About five minutes of an API that is reached but fails. Then the rider is told, and later messages go on. */
const MOST_FAILURES = 25;

/** Sends the rider's messages in the order they were written, each only once the API has the one before. */
export function useOutbox() {
  const dispatch = useAppDispatch();
  const online = useAppSelector(selectOnline);
  const next = useAppSelector((state) => state.saved.outbox.find(({ refusal }) => !refusal));

  useEffect(() => {
    if (!next || !online) return;
    let failures = 0;
    return repeat(async (signal) => {
      const { problem } = await dispatch(perform(sendMessage(next), { signal }));
      if (!problem || problem.code === 'ABORTED') return null;
      if (problem.code === 'RATE_LIMITED') return (problem.retryAfter ?? 1) * SECOND;
      if (isOutcomeUnknown(problem) && failures < MOST_FAILURES) return retryDelay(failures++, SLOWEST_PACE);
      dispatch(messageRefused({ id: next.id, refusal: problem.code }));
      return null;
    });
  }, [dispatch, next, online]);
}
