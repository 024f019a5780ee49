/** @import { Reservation } from '../shared/rules/types.js' */
/** @import { ScreenProps } from '../shared/types.js' */
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../components/Button.js';
import { PaymentAlert } from '../components/cards/PaymentAlert.js';
import { Facts } from '../components/Facts.js';
import { Notice } from '../components/Notice.js';
import { Row } from '../components/Row.js';
import { Screen } from '../components/Screen.js';
import { Section } from '../components/Section.js';
import { Text } from '../components/Text.js';
import { Title } from '../components/Title.js';
import { MissingRide } from '../components/trip/MissingRide.js';
import { Reference } from '../components/trip/Reference.js';
import { Stops } from '../components/trip/Stops.js';
import { useAppSelector } from '../redux/hooks/useStore.js';
import { useRideCard } from '../redux/hooks/useWallet.js';
import { selectOnline } from '../redux/selectors.js';
import { sharePdf } from '../shared/device/sharePdf';
import { useLocale } from '../shared/hooks/useLocale.js';
import { receiptHtml } from '../shared/receipt/receiptHtml.js';
import { receiptOf } from '../shared/text/receiptOf.js';
import { cancelReasonText } from '../shared/text/rideText.js';
import { needsAnotherCard } from '../shared/rides.js';
import { isOpen } from '../shared/rules/status.js';
import { AfterRideContact } from './common/AfterRideContact.js';
import { BackAndHelp } from './common/BackAndHelp.js';
import { BookAgain } from './common/BookAgain.js';
import { RideCardDialog } from './common/RideCardDialog.js';
import { useFileSharing } from './common/useFileSharing.js';
import { useLiveRide } from './common/useLiveRide.js';

/** @param {{ ride: Reservation }} props */
function BilledTo({ ride: { id, charge } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, billingDetails } = charge.customer;
  const reference =
    charge.expenseReference && t('billing.referenceIs', { reference: charge.expenseReference });
  const details = [billingDetails, reference].filter(Boolean).join('\n');
  return (
    <Section title={t('billing.billedTo')}>
      <Row
        title={name ?? t('billing.receiptTitle')}
        detail={details || t('billing.add')}
        onPress={() => navigation.navigate('ReceiptDetails', { id })}
      />
    </Section>
  );
}

/** @param {{ ride: Reservation }} props */
function Receipt({ ride }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const online = useAppSelector(selectOnline);
  const card = useRideCard(ride);
  const [paying, setPaying] = useState(false);
  const { making, failure, share } = useFileSharing();
  const receipt = receiptOf(locale, ride);

  const asPdf = () =>
    sharePdf({
      html: receiptHtml(locale, ride),
      title: t('receipt.title'),
      fileName: t('receipt.fileName', { number: receipt.number }),
    });

  return (
    <Screen
      header={<BackAndHelp rideId={ride.id} />}
      footer={
        <>
          <Notice message={failure} />
          <Button
            kind={needsAnotherCard(ride) ? 'quiet' : 'primary'}
            title={t('receipt.share')}
            busy={making !== null}
            onPress={() => share('pdf', asPdf)}
          />
        </>
      }
    >
      <View>
        <Title>{t('receipt.title')}</Title>
        <Text variant="small" tone="muted" figures>
          {receipt.summary}
        </Text>
      </View>
      <PaymentAlert ride={ride} card={card} disabled={!online} onPress={() => setPaying(true)} />
      {ride.cancelReason && <Text>{cancelReasonText(locale, ride)}</Text>}
      <Notice tone="accent" message={ride.cancelNote && t('ride.cancelNote', { note: ride.cancelNote })} />
      <Section title={t('receipt.charges')}>
        <Facts facts={receipt.lines} total={receipt.total} />
      </Section>
      <Notice tone="accent" message={receipt.chargeNote} />
      <Section title={t('receipt.payment')}>
        <Facts facts={receipt.payments} />
      </Section>
      <Notice tone="accent" message={receipt.paymentNote} />
      <BilledTo ride={ride} />
      <BookAgain ride={ride} />
      <AfterRideContact ride={ride} />
      <Section title={t('ride.trip')}>
        <Stops pickup={ride.pickup} dropoff={ride.dropoff} />
      </Section>
      <Reference reference={ride.reference} />
      <Facts facts={receipt.trip} />
      {receipt.documents.length > 0 && (
        <Section title={t('receipt.documents.title')}>
          <Facts facts={receipt.documents} />
        </Section>
      )}
      <Text variant="small" tone="muted">
        {receipt.zoneNote}
      </Text>
      <Text variant="small" tone="muted">
        {[receipt.operator.name, ...receipt.operator.details].join('\n')}
      </Text>
      {paying && <RideCardDialog ride={ride} onClose={() => setPaying(false)} />}
    </Screen>
  );
}

/** @param {ScreenProps<'Receipt'>} props */
export function ReceiptScreen({ navigation, route }) {
  const { ride, loading } = useLiveRide(route.params.id);
  // Only a URL leads here before a ride has ended.
  const early = ride !== undefined && isOpen(ride.status);
  useEffect(() => {
    if (early) navigation.replace('RideStatus', route.params);
  }, [early, navigation, route.params]);
  return ride && !early ? (
    <Receipt ride={ride} />
  ) : (
    <MissingRide loading={loading || early} onBack={navigation.goBack} />
  );
}
