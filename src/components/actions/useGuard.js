import { useIsFocused } from '@react-navigation/native';
import { useHasLasted } from '../../shared/hooks/useHasLasted.js';
import { useActionScope } from './actionContext.js';

/** Longer than the gap between the two taps of a double tap. */
export const GUARD_TIME = 500;

/**
 * True for the first half second after a control comes into reach or its terms change, so that a tap
 * meant for something else cannot land on it.
 * @param {unknown[] | undefined} terms What a tap agrees to. Without them there is no guard.
 * @param {boolean} [opensDialog] It stays enabled under that dialog, so that focus can return to it.
 */
export function useGuard(terms, opensDialog = false) {
  const { action, covered } = useActionScope();
  const inReach = useIsFocused() && (opensDialog || !covered) && action.phase === 'idle';
  const settled = useHasLasted(terms && inReach ? JSON.stringify(terms) : null, GUARD_TIME);
  return terms !== undefined && !settled;
}
