/** @import { PaymentMethod } from '../../shared/rules/types.js' */
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { selectCards } from '../selectors.js';
import { useAppSelector } from './useStore.js';

/**
 * Drives the `CardPicker` dialog. It steps aside for Add card and returns with the new card listed.
 * @param {string | undefined} selectedId
 * @param {(card: PaymentMethod) => void} onPick
 */
export function useCardPicker(selectedId, onPick) {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const cards = useAppSelector(selectCards) ?? [];
  const [open, setOpen] = useState(false);
  return {
    open: () => setOpen(true),
    props: {
      visible: open && focused,
      cards,
      selectedId,
      onPick(/** @type {PaymentMethod} */ card) {
        setOpen(false);
        onPick(card);
      },
      onAdd: () => navigation.navigate('AddCard'),
      onClose: () => setOpen(false),
    },
  };
}
