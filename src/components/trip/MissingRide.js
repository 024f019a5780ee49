import { useTranslation } from 'react-i18next';
import { Pending } from '../Pending.js';
import { Screen } from '../Screen.js';

/** @param {{ loading: boolean, onBack: () => void }} props */
export function MissingRide({ loading, onBack }) {
  const { t } = useTranslation();
  return (
    <Screen title={loading ? undefined : t('ride.missing')} onBack={onBack}>
      {loading && <Pending />}
    </Screen>
  );
}
