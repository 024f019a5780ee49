import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice.js';
import { useAppSelector } from '../../redux/hooks/useStore.js';
import { selectUnpaidRide } from '../../redux/selectors.js';
import { screenFor } from '../../shared/rides.js';

export function UnpaidRideAlert() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ride = useAppSelector(selectUnpaidRide);
  if (!ride) return null;
  return (
    <Notice
      message={t('home.paymentNeeded')}
      action={{
        title: t('home.openRide'),
        onPress: () => navigation.navigate(screenFor(ride), { id: ride.id }),
      }}
    />
  );
}
