/** @import { Reservation } from '../../shared/rules/types.js' */
/** @import { Problem } from '../../shared/types.js' */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { Dialog } from '../../components/Dialog.js';
import { Total } from '../../components/Facts.js';
import { Notice } from '../../components/Notice.js';
import { Text } from '../../components/Text.js';
import { ridesApi } from '../../redux/api/ridesApi.js';
import { useFeeRise } from '../../shared/hooks/useFeeRise.js';
import { asProblem, problemText } from '../../shared/problem.js';
import { cancellationFee } from '../../shared/rules/changes.js';
import { formatMoney } from '../../shared/rules/money.js';
import { cardName } from '../../shared/text/format.js';

/** @param {{ ride: Reservation, now: number, online: boolean, onClose: () => void }} props */
export function CancelDialog({ ride, now, online, onClose }) {
  const { t } = useTranslation();
  const [cancelRide, { error, isLoading }] = ridesApi.useCancelRideMutation();
  // Within a second or two of a deadline, the API can know of a fee before the app's clock does.
  const [refusal, setRefusal] = useState(/** @type {Problem | null} */ (null));
  const feeNamedByApi = refusal?.reservation?.version === ride.version ? (refusal.fee ?? 0) : 0;
  const fee = Math.max(cancellationFee(ride, now), feeNamedByApi);
  const { rose, unread } = useFeeRise(fee);
  const amount = formatMoney(fee, ride.fare.currency);

  async function cancel() {
    const reply = await cancelRide({ id: ride.id, expectedFee: fee });
    if (reply.error?.code === 'FEE_CHANGED') setRefusal(asProblem(reply.error));
  }

  return (
    <Dialog title={t('cancel.title')} onClose={onClose}>
      <Total label={t('cancel.fee')} value={amount} />
      <Text tone="muted">
        {fee > 0 ? t('cancel.charged', { card: cardName(ride.card) }) : t('cancel.free')}
      </Text>
      <Notice message={problemText(error ?? (rose ? 'FEE_CHANGED' : null))} />
      <Button
        kind="danger"
        title={fee > 0 ? t('cancel.confirmCharged', { fee: amount }) : t('cancel.confirmFree')}
        disabled={!online || unread}
        busy={isLoading}
        onPress={cancel}
      />
      <Button title={t('cancel.keep')} onPress={onClose} />
    </Dialog>
  );
}
