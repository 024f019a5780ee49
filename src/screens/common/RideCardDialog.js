/** @import { Reservation } from '../../shared/rules/types.js' */
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Submit } from '../../components/actions/Submit.js';
import { Button } from '../../components/Button.js';
import { BankSheet } from '../../components/cards/BankSheet.js';
import { CardChoices } from '../../components/cards/CardChoices.js';
import { Dialog } from '../../components/Dialog.js';
import { changeRideCard } from '../../redux/actions/rides.js';
import { useAction } from '../../redux/hooks/useAction.js';
import { useAppDispatch, useAppSelector } from '../../redux/hooks/useStore.js';
import { cardChosen } from '../../redux/slices/drafts.js';
import { useHeld } from '../../shared/hooks/useHeld.js';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { problemText } from '../../shared/problem.js';
import { needsAnotherCard } from '../../shared/rides.js';
import { canChangeCard } from '../../shared/rules/changes.js';
import { sumOf } from '../../shared/rules/money.js';
import { isOpen } from '../../shared/rules/status.js';
import { amountDue } from '../../shared/text/rideText.js';
import { showMessage } from '../../shared/toast.js';
import { distinctName } from '../../shared/wallet.js';
import { useBankSheet } from './useBankSheet.js';
import { useCardChoice } from './useCardPicker.js';

/**
 * What a change of card has achieved. Nothing, if the operator has waived what was due meanwhile.
 * @param {Reservation} before
 * @param {Reservation} after
 */
function goodNews(before, after) {
  if (!needsAnotherCard(before)) return 'ride.cardChanged';
  if (isOpen(after.status)) return 'ride.unpaid.open.done';
  const taken = sumOf(after.charge.payments) - sumOf(before.charge.payments);
  if (taken >= before.charge.due) return 'ride.unpaid.closed.done';
  return after.charge.due > 0 ? 'ride.unpaid.closed.held' : null;
}

/**
 * Moves a booked ride to another card or, when its payment has failed, tries that payment again.
 * @param {{ ride: Reservation, onClose: () => void }} props
 */
export function RideCardDialog({ ride: given, onClose }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  const action = useAction(({ saved }) => saved.rides[given.id]?.charge.paymentStatus);
  const bank = useBankSheet();
  const [opened] = useState(given);
  // The screen's copy can be a frame behind the outcome.
  const live = useAppSelector(({ saved }) => saved.rides[given.id] ?? given);
  const ride = useHeld(live, action.phase !== 'idle');
  const { card, isGone, choices, add } = useCardChoice('ride', ride.paymentMethodId, action.dismiss);
  useEffect(() => () => void dispatch(cardChosen({ purpose: 'ride' })), [dispatch]);

  // Once a later try or another device has paid, the screen behind says so.
  const moot = needsAnotherCard(opened) && !canChangeCard(ride);
  useEffect(() => {
    if (moot) onClose();
  }, [moot, onClose]);

  // The dialog steps aside for Add card.
  if (!focused) return null;

  const unpaid = needsAnotherCard(ride) && (isOpen(ride.status) ? 'open' : 'closed');
  const words = { amount: amountDue(locale, ride), card: card && distinctName(locale, card) };
  const obstacle = canChangeCard(ride) ? isGone && 'CARD_GONE' : 'CARD_LOCKED';

  function submit() {
    if (!card) return;
    action.run(changeRideCard(ride, card.id, bank.ask), {
      onDone(after) {
        const news = goodNews(ride, after);
        if (news) showMessage(t(news, words));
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
