import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountSync } from '../redux/hooks/useAccountSync.js';
import { useConfirmRecovery } from '../redux/hooks/useConfirmRecovery.js';
import { useLocaleReport } from '../redux/hooks/useLocaleReport.js';
import { usePushRegistration } from '../redux/hooks/usePushRegistration.js';
import { useRideTasks } from '../redux/hooks/useRideTasks.js';
import { useLocale } from '../shared/hooks/useLocale.js';
import { showBookedRide } from '../shared/rides.js';
import { showMessage } from '../shared/toast.js';
import { usePushes } from './usePushes.js';
import { warmUp } from './warmUp.js';

/** By then Home has been drawn, and no thumb has reached it. */
const WARM_UP_DELAY = 250;

/** The work that goes on behind whichever screen a signed-in rider is on. */
export function SessionTasks() {
  const { t } = useTranslation();
  const locale = useLocale();
  const navigation = useNavigation();
  useAccountSync();
  useRideTasks();
  useLocaleReport();
  usePushRegistration();
  usePushes();
  useConfirmRecovery((ride) => {
    showMessage(t('home.found'));
    navigation.dispatch(showBookedRide(ride));
  });
  useEffect(() => {
    const timer = setTimeout(() => warmUp(locale), WARM_UP_DELAY);
    return () => clearTimeout(timer);
  }, [locale]);
  return null;
}
