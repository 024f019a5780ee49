/** @import { Reservation } from '../../shared/rules/types.js' */
/** @import { ShownCard } from '../../shared/wallet.js' */
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { needsAnotherCard } from '../../shared/rides.js';
import { isOpen } from '../../shared/rules/status.js';
import { amountDue } from '../../shared/text/rideText.js';
import { layout } from '../../shared/theme.js';
import { distinctName } from '../../shared/wallet.js';
import { Button } from '../Button.js';
import { Notice } from '../Notice.js';
import { useReveal } from '../reveal.js';

/**
 * Says when a ride's card has failed, needs a word with its bank, or will have expired by the time it is needed.
 * @param {{ ride: Reservation, card: ShownCard, onPress: () => void, disabled: boolean }} props
 */
export function PaymentAlert({ ride, card, ...button }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const open = isOpen(ride.status);
  const stage = open ? 'open' : 'closed';
  const ref = useReveal(needsAnotherCard(ride) && stage);
  if (!needsAnotherCard(ride)) {
    return (
      <Notice
        message={
          open && ride.cardExpiresFirst && t('confirm.cardExpires', { card: distinctName(locale, card) })
        }
        action={{ title: t('ride.changeCard'), ...button }}
      />
    );
  }
  const amount = amountDue(locale, ride);
  const { needsAuthentication } = ride.charge;
  return (
    <View ref={ref} style={layout.stack}>
      <Notice
        message={t(needsAuthentication ? `ride.bankAsks.${stage}` : `ride.unpaid.${stage}.message`, {
          amount,
        })}
      />
      <Button
        title={t(needsAuthentication ? 'bank.confirm' : `ride.unpaid.${stage}.button`, { amount })}
        {...button}
      />
    </View>
  );
}
