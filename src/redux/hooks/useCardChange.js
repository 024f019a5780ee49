/** @import { Reservation } from '../../shared/rules/types.js' */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { cardName } from '../../shared/text/format.js';
import { showMessage, showProblem } from '../../shared/toast.js';
import { selectOnline } from '../selectors.js';
import { editRide } from '../thunks/booking.js';
import { useCardPicker } from './useCardPicker.js';
import { useAppDispatch, useAppSelector } from './useStore.js';

/**
 * Moves a booked ride to the card that the rider picks.
 * @param {Reservation} ride
 */
export function useCardChange(ride) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const online = useAppSelector(selectOnline);
  const [busy, setBusy] = useState(false);
  const picker = useCardPicker(ride.paymentMethodId, async (card) => {
    setBusy(true);
    const { problem } = await dispatch(editRide(ride.id, { paymentMethodId: card.id }));
    setBusy(false);
    if (problem) showProblem(problem);
    else showMessage(t('ride.cardChanged', { card: cardName(card) }));
  });
  return { picker: picker.props, action: { onPress: picker.open, busy, disabled: busy || !online } };
}
