/** @import { Reservation } from '../../shared/rules/types.js' */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Row.js';
import { isOpen } from '../../shared/rules/status.js';
import { ShareDialog } from './ShareDialog.js';

/**
 * Once the ride has ended, its page shows nothing that is worth sharing or hiding.
 * @param {{ ride: Reservation }} props
 */
export function ShareRow({ ride }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      {isOpen(ride.status) && (
        <Row
          icon="share-outline"
          title={t('share.title')}
          detail={ride.isShared ? t('share.isShared') : undefined}
          onPress={() => setAsking(true)}
        />
      )}
      {asking && <ShareDialog ride={ride} onClose={() => setAsking(false)} />}
    </>
  );
}
