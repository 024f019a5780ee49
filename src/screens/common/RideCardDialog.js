/** @import { Reservation } from '../../shared/rules/types.js' */
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Submit } from '../../components/actions/Submit.js';
import { Button } from '../../components/Button.js';
import { BankSheet } from '../../components/cards/BankSheet.js';
import { CardChoices } from '../../components/cards/CardChoices.js';
import { Dialog } from '../../components/Dialog.js';
import { changeRideCard } from '../../redux/actions/rides.js';
import { useAction } from '../../redux/hooks/useAction.js';
import { useAppDispatch } from '../../redux/hooks/useStore.js';
import { cardChosen } from '../../redux/slices/drafts.js';
import { useHeld } from '../../shared/hooks/useHeld.js';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { problemText } from '../../shared/problem.js';
import { needsAnotherCard } from '../../shared/rides.js';
import { canChangeCard } from '../../shared/rules/changes.js';
import { isOpen } from '../../shared/rules/status.js';
import { cardName } from '../../shared/text/format.js';
import { amountDue } from '../../shared/text/rideText.js';
import { showMessage } from '../../shared/toast.js';
import { useBankSheet } from './useBankSheet.js';
import { useCardChoice } from './useCardPicker.js';

/**
 * Moves a booked ride to another card or, when its payment has failed, tries that payment again.
 * @param {{ ride: Reservation, onClose: () => void }} props
 */
export function RideCardDialog({ ride: liveRide, onClose }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  const action = useAction();
  const bank = useBankSheet();
  const ride = useHeld(liveRide, action.phase !== 'idle');
  const { card, isGone, choices, add } = useCardChoice('ride', ride.paymentMethodId, action.dismiss);
  useEffect(() => () => void dispatch(cardChosen({ purpose: 'ride' })), [dispatch]);
  // The dialog steps aside for Add card.
  if (!focused) return null;

  const unpaid = needsAnotherCard(ride) && (isOpen(ride.status) ? 'open' : 'closed');
  const words = { amount: amountDue(locale, ride), card: card && cardName(locale, card) };
  const obstacle = canChangeCard(ride) ? isGone && 'CARD_GONE' : 'CARD_LOCKED';

  function submit() {
    if (!card) return;
    action.run(changeRideCard(ride, card.id, bank.ask), {
      onDone() {
        showMessage(t(unpaid ? `ride.unpaid.${unpaid}.done` : 'ride.cardChanged', words));
        onClose();
      },
    });
  }

  return (
    <Dialog title={t('cards.method')} action={action} onClose={onClose}>
      <CardChoices label={t('cards.title')} {...choices} />
      <Button kind="quiet" title={t('cards.add')} onPress={() => add(ride.id)} />
      <Submit
        title={card ? t(unpaid ? `ride.unpaid.${unpaid}.submit` : 'ride.useCard', words) : t('cards.choose')}
        terms={[ride.charge.total]}
        notice={obstacle && problemText(obstacle)}
        disabled={!card || Boolean(obstacle) || (!unpaid && card.id === ride.paymentMethodId)}
        onPress={submit}
      />
      <BankSheet {...bank.props} />
    </Dialog>
  );
}
