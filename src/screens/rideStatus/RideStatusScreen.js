/** @import { Reservation } from '../../shared/rules/types.js' */
/** @import { ScreenProps } from '../../shared/types.js' */
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BelowFold } from '../../components/BelowFold.js';
import { Button } from '../../components/Button.js';
import { CardRow } from '../../components/cards/CardRow.js';
import { PaymentAlert } from '../../components/cards/PaymentAlert.js';
import { Facts } from '../../components/Facts.js';
import { Screen } from '../../components/Screen.js';
import { Section } from '../../components/Section.js';
import { Text } from '../../components/Text.js';
import { ClassSummary } from '../../components/trip/ClassSummary.js';
import { MissingRide } from '../../components/trip/MissingRide.js';
import { Reference } from '../../components/trip/Reference.js';
import { useAppSelector } from '../../redux/hooks/useStore.js';
import { useRideCard } from '../../redux/hooks/useWallet.js';
import { selectMarketAt, selectOnline } from '../../redux/selectors.js';
import { rideDisruption } from '../../shared/flights.js';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { modelsOf } from '../../shared/rateCard.js';
import { hasReceipt, hasThread } from '../../shared/rides.js';
import { formatMoney } from '../../shared/text/format.js';
import { hasReached, isOpen } from '../../shared/rules/status.js';
import { layout } from '../../shared/theme.js';
import { AfterRideContact } from '../common/AfterRideContact.js';
import { BookAgain } from '../common/BookAgain.js';
import { Contact } from '../common/Contact.js';
import { PasskeyOffer } from '../common/PasskeyOffer.js';
import { RideCardDialog } from '../common/RideCardDialog.js';
import { useCall } from '../common/useCall.js';
import { useLiveRide } from '../common/useLiveRide.js';
import { CancelDialog } from './CancelDialog.js';
import { Chauffeur } from './Chauffeur.js';
import { Itinerary } from './Itinerary.js';
import { Meeting } from './Meeting.js';
import { MissedCancellation } from './MissedCancellation.js';
import { RideActions } from './RideActions.js';
import { RideNews } from './RideNews.js';
import { ShareRow } from './ShareRow.js';
import { StatusHeadline } from './StatusHeadline.js';
import { Timeline } from './Timeline.js';
import { TrackingMap } from './TrackingMap.js';

/** @param {{ ride: Reservation }} props */
function TripDetails({ ride }) {
  const { t } = useTranslation();
  const market = useAppSelector((state) => selectMarketAt(state, ride.pickup));
  const party = [
    t('trip.passengerCount', { count: ride.passengers }),
    t('trip.bagCount', { count: ride.bags }),
  ].join(' · ');
  return (
    <>
      <ClassSummary
        classCode={ride.classCode}
        models={ride.assignment ? null : modelsOf(market, ride.classCode)}
        detail={party}
      />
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
  const locale = useLocale();
  const online = useAppSelector(selectOnline);
  const [dialog, setDialog] = useState(/** @type {'cancel' | 'card' | null} */ (null));
  const close = () => setDialog(null);
  const card = useRideCard(ride);
  const changeCard = { card, disabled: !online, onPress: () => setDialog('card') };
  const { id } = ride;
  const open = isOpen(ride.status);

  // A dialog may still have an outcome to tell.
  const finished = useIsFocused() && ride.status === 'COMPLETED' && dialog === null;
  useEffect(() => {
    if (finished) navigation.replace('Receipt', { id });
  }, [finished, navigation, id]);

  const receipt = hasReceipt(ride) && (
    <Button title={t('ride.viewReceipt')} onPress={() => navigation.navigate('Receipt', { id })} />
  );
  const actions = <RideActions ride={ride} onCancel={() => setDialog('cancel')} />;
  // Once a car is coming, reaching it matters more than changing the ride, unless the flight is lost.
  const reachable = useCall(ride) !== null || hasThread(ride);
  const contactLeads = open && reachable && hasReached(ride.status, 'ASSIGNED') && !rideDisruption(ride);
  const whileOpen = contactLeads ? <Contact leads ride={ride} /> : actions;
  return (
    <Screen header={<TrackingMap ride={ride} />} footer={open ? whileOpen : receipt}>
      <StatusHeadline ride={ride} />
      <MissedCancellation ride={ride} />
      <RideNews ride={ride} />
      <PaymentAlert ride={ride} {...changeCard} />
      {open && ride.assignment && <Chauffeur assignment={ride.assignment} />}
      {ride.assignment && <Meeting ride={ride} />}
      <Itinerary ride={ride} />
      {!ride.assignment && <Meeting ride={ride} />}
      <BelowFold>
        <Reference reference={ride.reference} />
        <BookAgain ride={ride} />
        {open && <PasskeyOffer />}
        {open ? !contactLeads && <Contact ride={ride} /> : <AfterRideContact ride={ride} />}
        <ShareRow ride={ride} />
        <Section title={t('ride.progress')}>
          <Timeline ride={ride} />
        </Section>
        <TripDetails ride={ride} />
        {open && (
          <>
            <Facts
              facts={[
                {
                  label: t('confirm.price'),
                  value: formatMoney(locale, ride.fare.total, ride.fare.currency),
                },
              ]}
            />
            <CardRow {...changeCard} />
          </>
        )}
        {contactLeads && <View style={layout.stack}>{actions}</View>}
      </BelowFold>
      {dialog === 'cancel' && <CancelDialog ride={ride} onClose={close} />}
      {dialog === 'card' && <RideCardDialog ride={ride} onClose={close} />}
    </Screen>
  );
}

/** @param {ScreenProps<'RideStatus'>} props */
export function RideStatusScreen({ navigation, route }) {
  const { ride, loading } = useLiveRide(route.params.id);
  return ride ? (
    <RideStatus ride={ride} navigation={navigation} />
  ) : (
    <MissingRide loading={loading} onBack={navigation.goBack} />
  );
}
