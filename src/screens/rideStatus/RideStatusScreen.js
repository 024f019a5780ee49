/** @import { Reservation } from '../../shared/rules/types.js' */
/** @import { ScreenProps } from '../../shared/types.js' */
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { CardPicker } from '../../components/cards/CardPicker.js';
import { CardRow } from '../../components/cards/CardRow.js';
import { PaymentAlert } from '../../components/cards/PaymentAlert.js';
import { Facts } from '../../components/Facts.js';
import { Screen } from '../../components/Screen.js';
import { Section } from '../../components/Section.js';
import { Text } from '../../components/Text.js';
import { ClassSummary } from '../../components/trip/ClassSummary.js';
import { MissingRide } from '../../components/trip/MissingRide.js';
import { Stops } from '../../components/trip/Stops.js';
import { useCardChange } from '../../redux/hooks/useCardChange.js';
import { useLiveRide } from '../../redux/hooks/useLiveRide.js';
import { hasReceipt } from '../../shared/rides.js';
import { formatMoney } from '../../shared/rules/money.js';
import { isOpen } from '../../shared/rules/status.js';
import { pickupTime } from '../../shared/text/format.js';
import { Chauffeur } from './Chauffeur.js';
import { RideActions } from './RideActions.js';
import { StatusHeadline } from './StatusHeadline.js';
import { Timeline } from './Timeline.js';
import { TrackingMap } from './TrackingMap.js';

/** @param {{ ride: Reservation }} props */
function TripDetails({ ride }) {
  const { t } = useTranslation();
  const party = t('trip.party', {
    passengers: t('trip.passengerCount', { count: ride.passengers }),
    bags: t('trip.bagCount', { count: ride.bags }),
  });
  return (
    <>
      <Section title={t('ride.trip')}>
        <Stops pickup={ride.pickup} dropoff={ride.dropoff} />
      </Section>
      <ClassSummary classCode={ride.classCode} detail={party} />
      {ride.note !== '' && (
        <Section title={t('trip.note')}>
          <Text>{ride.note}</Text>
        </Section>
      )}
    </>
  );
}

/** @param {{ ride: Reservation } & Pick<ScreenProps<'RideStatus'>, 'navigation'>} props */
function RideStatus({ ride, navigation }) {
  const { t } = useTranslation();
  const { picker, action } = useCardChange(ride);
  const open = isOpen(ride.status);
  const receipt = hasReceipt(ride) && (
    <Button title={t('ride.viewReceipt')} onPress={() => navigation.navigate('Receipt', { id: ride.id })} />
  );
  return (
    <Screen
      header={<TrackingMap ride={ride} onBack={navigation.goBack} />}
      footer={open ? <RideActions ride={ride} /> : receipt}
    >
      <StatusHeadline ride={ride} />
      <PaymentAlert ride={ride} {...action} />
      {open && ride.assignment && <Chauffeur assignment={ride.assignment} />}
      <Facts
        facts={[
          { label: t('trip.pickup'), value: pickupTime(ride) },
          ...(open
            ? [{ label: t('confirm.price'), value: formatMoney(ride.fare.total, ride.fare.currency) }]
            : []),
        ]}
      />
      <Section title={t('ride.progress')}>
        <Timeline ride={ride} />
      </Section>
      <TripDetails ride={ride} />
      {open && <CardRow card={ride.card} {...action} />}
      <CardPicker {...picker} />
    </Screen>
  );
}

/** @param {ScreenProps<'RideStatus'>} props */
export function RideStatusScreen({ navigation, route }) {
  const { id } = route.params;
  const ride = useLiveRide(id);
  const finished = useIsFocused() && ride?.status === 'COMPLETED';
  useEffect(() => {
    if (finished) navigation.replace('Receipt', { id });
  }, [finished, navigation, id]);
  return ride ? (
    <RideStatus ride={ride} navigation={navigation} />
  ) : (
    <MissingRide onBack={navigation.goBack} />
  );
}
