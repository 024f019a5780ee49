/** @import { Reservation } from '../../shared/rules/types.js' */
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/actions/ActionButton.js';
import { Submit } from '../../components/actions/Submit.js';
import { Dialog } from '../../components/Dialog.js';
import { Notice } from '../../components/Notice.js';
import { Text } from '../../components/Text.js';
import { shareRide, stopSharing } from '../../redux/actions/sharing.js';
import { useAction } from '../../redux/hooks/useAction.js';
import { shareLink } from '../../shared/device/shareLink';
import { showMessage } from '../../shared/toast.js';

/**
 * It stays under the share sheet, which an iPhone would not show over a dialog that is closing.
 * @param {{ ride: Reservation, onClose: () => void }} props
 */
export function ShareDialog({ ride, onClose }) {
  const { t } = useTranslation();
  const action = useAction(({ saved }) => saved.rides[ride.id]?.status);
  const [link, setLink] = useState(
    /** @type {{ url: string, how: 'copied' | 'copyByHand' } | null} */ (null),
  );

  // Another device may stop the sharing, and a dead link must not be left to copy.
  useEffect(() => {
    if (!ride.isShared) setLink(null);
  }, [ride.isShared]);

  /** @param {{ url: string }} shared */
  async function offer({ url }) {
    const how = await shareLink({ url, message: t('share.message') }).catch(
      () => /** @type {const} */ ('copyByHand'),
    );
    setLink(how === 'offered' ? null : { url, how });
  }

  function stopped() {
    showMessage(t('share.stopped'));
    onClose();
  }

  return (
    <Dialog title={t('share.title')} action={action} onClose={onClose}>
      <Text tone="muted">{t('share.shows')}</Text>
      {ride.isShared && ride.passengerName !== null && (
        <Text tone="muted">{t('share.guest', { name: ride.passengerName })}</Text>
      )}
      {link && (
        <>
          <Text selectable variant="small">
            {link.url}
          </Text>
          <Notice tone="accent" message={t(`share.${link.how}`)} />
        </>
      )}
      <Submit
        title={t('share.submit')}
        terms={[]}
        onPress={() => action.run(shareRide(ride.id), { onDone: offer })}
      />
      {ride.isShared && (
        <ActionButton
          kind="danger"
          title={t('share.stop')}
          terms={[]}
          onPress={() => action.run(stopSharing(ride.id), { onDone: stopped })}
        />
      )}
    </Dialog>
  );
}
