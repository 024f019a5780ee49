/** @import { Reservation } from '../../shared/rules/types.js' */
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { isInDoubt } from '../../components/actions/actionContext.js';
import { Submit } from '../../components/actions/Submit.js';
import { Button } from '../../components/Button.js';
import { Dialog } from '../../components/Dialog.js';
import { Total } from '../../components/Facts.js';
import { Text } from '../../components/Text.js';
import { cancelRide } from '../../redux/actions/rides.js';
import { useAction } from '../../redux/hooks/useAction.js';
import { useCancellation } from '../../redux/hooks/useCancellations.js';
import { useNow } from '../../redux/hooks/useNow.js';
import { useRideCard } from '../../redux/hooks/useWallet.js';
import { useHasRisen } from '../../shared/hooks/useHasRisen.js';
import { useHeld } from '../../shared/hooks/useHeld.js';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { problemText } from '../../shared/problem.js';
import { canCancel, cancellationFee } from '../../shared/rules/changes.js';
import { formatMoney } from '../../shared/text/format.js';
import { distinctName } from '../../shared/wallet.js';

/** @param {{ ride: Reservation, onClose: () => void }} props */
export function CancelDialog({ ride, onClose }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const action = useAction(({ saved }) => saved.rides[ride.id]?.version);
  const card = useRideCard(ride);
  const wasTried = useCancellation(ride) === 'UNKNOWN';
  const name = ride.passengerName;
  const { phase, problem } = action;
  // Within a second or two of a deadline, the API can know of a fee before the app's clock does.
  const feeNamedByApi = problem?.reservation?.version === ride.version ? (problem.fee ?? 0) : 0;
  const fee = useHeld(Math.max(cancellationFee(ride, useNow()), feeNamedByApi), phase !== 'idle');
  const rose = useHasRisen(fee);
  const amount = formatMoney(locale, fee, ride.fare.currency);

  // The screen behind says what became of a ride that can be cancelled no more.
  const moot = !canCancel(ride) && (phase === 'idle' || isInDoubt(action));
  useEffect(() => {
    if (moot) onClose();
  }, [moot, onClose]);

  return (
    <Dialog
      title={name ? t('cancel.titleFor', { name }) : t('cancel.title')}
      action={action}
      onClose={onClose}
    >
      <Total label={t('cancel.fee')} value={amount} />
      <Text tone="muted">
        {fee > 0 ? t('cancel.charged', { card: distinctName(locale, card) }) : t('cancel.free')}
      </Text>
      <Submit
        kind="danger"
        title={fee > 0 ? t('cancel.confirmCharged', { fee: amount }) : t('cancel.confirmFree')}
        terms={[]}
        notice={rose && !problem && problemText('FEE_CHANGED')}
        onPress={() => action.run(cancelRide(ride.id, fee), { onDone: onClose })}
      />
      <Button leaves title={t(wasTried ? 'unknown.leave' : 'cancel.keep')} onPress={onClose} />
    </Dialog>
  );
}
