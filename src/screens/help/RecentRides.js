import { StackActions, useNavigation } from '@react-navigation/native';
import { Row } from '../../components/Row.js';
import { Section } from '../../components/Section.js';
import { useAppSelector } from '../../redux/hooks/useStore.js';
import { selectPastRides } from '../../redux/selectors.js';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { capitalised, pickupTime, placeName } from '../../shared/text/format.js';

/** Older ones have Help on their own screens. */
const SHOWN = 3;

/** The rides that a lost item or a question is likeliest to be about. */
export function RecentRides() {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const rides = useAppSelector(selectPastRides).slice(0, SHOWN);
  return (
    rides.length > 0 && (
      <Section title={t('help.recent')}>
        {rides.map((ride) => (
          <Row
            key={ride.id}
            icon="car-outline"
            title={t('reservations.to', { place: placeName(locale, ride.dropoff) })}
            detail={capitalised(pickupTime(locale, ride))}
            onPress={() => navigation.dispatch(StackActions.push('Help', { id: ride.id }))}
          />
        ))}
      </Section>
    )
  );
}
