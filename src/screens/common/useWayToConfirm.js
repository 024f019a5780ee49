import { useAppSelector } from '../../redux/hooks/useStore.js';
import { selectCards } from '../../redux/selectors.js';

/**
 * The screen that a finished trip leads to, with its parameters. A rider with no card adds one on the way.
 * @returns {[name: string, params?: object]}
 */
export function useWayToConfirm() {
  const hasCard = useAppSelector((state) => Boolean(selectCards(state)?.length));
  return hasCard ? ['Confirm'] : ['AddCard', { purpose: 'booking', first: true }];
}
