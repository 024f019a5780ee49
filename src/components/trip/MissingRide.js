import { useTranslation } from 'react-i18next';
import { Screen } from '../Screen.js';

/** @param {{ onBack: () => void }} props */
export function MissingRide({ onBack }) {
  const { t } = useTranslation();
  return <Screen title={t('ride.missing')} onBack={onBack} />;
}
