import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice.js';
import { useAppSelector } from '../../redux/hooks/useStore.js';

/** For whatever signs this device out, which empties its outbox. */
export function UnsentWarning() {
  const { t } = useTranslation();
  const count = useAppSelector((state) => state.saved.outbox.length);
  return <Notice message={count > 0 && t('signOut.unsent', { count })} />;
}
