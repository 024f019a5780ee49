/** @import { Reservation } from '../../shared/rules/types.js' */
import { useMemo } from 'react';
import { HOUR } from '../../shared/rules/limits.js';
import { walletOf } from '../../shared/wallet.js';
import { selectCards } from '../selectors.js';
import { useNow } from './useNow.js';
import { useAppSelector } from './useStore.js';

/** The rider's cards, or null until they are first loaded. */
export function useWallet() {
  const cards = useAppSelector(selectCards);
  const now = useNow(HOUR);
  return useMemo(() => cards && walletOf(cards, now), [cards, now]);
}

/** @param {Reservation} ride */
export const useRideCard = ({ paymentMethodId, card }) =>
  useWallet()?.find(({ id }) => id === paymentMethodId) ?? card;
