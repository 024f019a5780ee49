/** @import { PaymentMethod } from '../../shared/rules/types.js' */
/** @import { CardPurpose } from '../../shared/types.js' */
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../redux/hooks/useStore.js';
import { useWallet } from '../../redux/hooks/useWallet.js';
import { cardChosen } from '../../redux/slices/drafts.js';
import { usableFor } from '../../shared/wallet.js';

/**
 * The card chosen for a purpose, from the list or by adding one. If that card is removed, or has expired with
 * no reissue, `card` is undefined until the rider chooses again.
 * @param {CardPurpose} purpose
 * @param {string | undefined} usualId Until they choose.
 * @param {() => void} onChosen
 */
export function useCardChoice(purpose, usualId, onChosen) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const cards = useWallet() ?? [];
  const chosenId = useAppSelector((state) => state.drafts.cards[purpose]);
  const named = cards.find(({ id }) => id === (chosenId ?? usualId));
  // An edit shows the card that its ride is on, and changes nothing unasked.
  const card = purpose === 'edit' ? named : usableFor(cards, named);

  const chosen = useEffectEvent(onChosen);
  const usableId = card && chosenId;
  useEffect(() => {
    if (usableId) chosen();
  }, [usableId]);

  return {
    card,
    isGone: chosenId !== undefined && !named,
    choices: {
      cards,
      selectedId: card?.id,
      onPick: (/** @type {PaymentMethod} */ { id }) => dispatch(cardChosen({ purpose, id })),
    },
    /** @param {string} [rideId] The booked ride that the card is for. */
    add: (rideId) => navigation.navigate('AddCard', { purpose, ...(rideId && { rideId }) }),
  };
}

/**
 * Drives the `CardPicker` dialog of a form.
 * @param {Parameters<typeof useCardChoice>} choice
 */
export function useCardPicker(...choice) {
  const { card, isGone, choices, add } = useCardChoice(...choice);
  const focused = useIsFocused();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return {
    card,
    isGone,
    open: () => setOpen(true),
    props: {
      ...choices,
      visible: open && focused,
      onPick(/** @type {PaymentMethod} */ picked) {
        close();
        choices.onPick(picked);
      },
      onAdd() {
        close();
        add();
      },
      onClose: close,
    },
  };
}
