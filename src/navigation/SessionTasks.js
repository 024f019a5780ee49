import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAccountSync } from '../redux/hooks/useAccountSync.js';
import { useConfirmRecovery } from '../redux/hooks/useConfirmRecovery.js';
import { showBookedRide } from '../shared/rides.js';
import { showMessage } from '../shared/toast.js';

/** The work that goes on behind whichever screen a signed-in rider is on. */
export function SessionTasks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useAccountSync();
  useConfirmRecovery((ride) => {
    showMessage(t(ride ? 'home.found' : 'home.notBooked'));
    if (ride) navigation.dispatch(showBookedRide(ride));
  });
  return null;
}
