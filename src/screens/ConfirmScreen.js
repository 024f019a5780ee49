/** @import { Outcome } from '../redux/thunks/booking.js' */
/** @import { ScreenProps } from '../shared/types.js' */
import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../components/Button.js';
import { CardPicker } from '../components/cards/CardPicker.js';
import { DiscardGuard } from '../components/DiscardGuard.js';
import { Facts, Total } from '../components/Facts.js';
import { Notice } from '../components/Notice.js';
import { Screen } from '../components/Screen.js';
import { Section } from '../components/Section.js';
import { Text } from '../components/Text.js';
import { ClassSummary } from '../components/trip/ClassSummary.js';
import { PickupTime } from '../components/trip/PickupTime.js';
import { RideDetailsFields } from '../components/trip/RideDetailsFields.js';
import { Stops } from '../components/trip/Stops.js';
import { useBookingGate } from '../redux/hooks/useBookingGate.js';
import { useCardPicker } from '../redux/hooks/useCardPicker.js';
import { useAppDispatch, useAppSelector } from '../redux/hooks/useStore.js';
import { selectCards } from '../redux/selectors.js';
import { atQuotedPrice, book } from '../redux/thunks/booking.js';
import { problemText } from '../shared/problem.js';
import { chargeFacts } from '../shared/receipt/receiptOf.js';
import { rideDetailsSchema } from '../shared/rules/rideDetails.js';
import { showBookedRide } from '../shared/rides.js';
import { fareLines } from '../shared/rules/lines.js';
import { formatMoney } from '../shared/rules/money.js';
import { localTime, routeSummary } from '../shared/text/format.js';
import { layout } from '../shared/theme.js';

/** @param {ScreenProps<'Confirm'>} props */
export function ConfirmScreen({ navigation, route: { params: offer } }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const gate = useBookingGate();
  const [quote, setQuote] = useState(offer.quote);
  const [outcome, setOutcome] = useState(/** @type {Outcome} */ ({}));
  const [cardId, setCardId] = useState(/** @type {string | null} */ (null));
  const cards = useAppSelector(selectCards) ?? [];
  const card =
    cards.find(({ id }) => id === cardId) ?? cards.find(({ isDefault }) => isDefault) ?? cards.at(0);
  const picker = useCardPicker(card?.id, ({ id }) => {
    setCardId(id);
    setOutcome({});
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(rideDetailsSchema),
    defaultValues: { passengers: 1, bags: 0, note: '' },
    mode: 'onChange',
  });

  const confirm = handleSubmit(async (details) => {
    if (!card) return picker.open();
    setOutcome({});
    const result = await dispatch(
      atQuotedPrice(offer.trip, quote, (quoteId) => book({ ...details, quoteId, paymentMethodId: card.id })),
    );
    if (result.ride) return navigation.dispatch(showBookedRide(result.ride));
    if (result.renewed) setQuote(result.renewed);
    setOutcome(result);
  });

  const { pickup, dropoff, pickupAt, currency } = quote;
  const total = formatMoney(quote.total, currency);
  const when = pickupAt && pickup.timezone ? localTime(pickupAt, pickup.timezone) : t('trip.soonest');
  // The gate's own notice covers this one, and clears when payments are back.
  const failure = outcome.problem?.code === 'PAYMENTS_UNAVAILABLE' ? null : outcome.problem;

  return (
    <Screen
      title={t('confirm.title')}
      onBack={navigation.goBack}
      footer={
        <>
          <Notice
            message={gate.reason ?? problemText(failure)}
            action={
              failure?.code === 'CARD_DECLINED'
                ? { title: t('ride.changeCard'), onPress: picker.open }
                : undefined
            }
          />
          <Notice tone="accent" message={outcome.repriced && t('confirm.repriced', { total })} />
          <Total label={t('common.total')} value={total} />
          <Button
            title={t('confirm.submit')}
            disabled={!gate.open}
            busy={formState.isSubmitting}
            onPress={confirm}
          />
        </>
      }
    >
      <ClassSummary classCode={quote.classCode} detail={routeSummary(offer.route)} />
      <View style={layout.stack}>
        <PickupTime time={when} />
        <Stops pickup={pickup} dropoff={dropoff} />
      </View>
      <Text variant="small" tone="muted">
        {t(pickupAt ? 'confirm.termsLater' : 'confirm.termsNow', {
          fee: formatMoney(quote.baseFare, currency),
        })}
      </Text>
      <RideDetailsFields
        control={control}
        classCode={quote.classCode}
        card={card}
        onChooseCard={picker.open}
      />
      <Section title={t('confirm.price')}>
        <Facts facts={chargeFacts(fareLines(quote), currency)} />
      </Section>
      <Text variant="small" tone="muted">
        {t('confirm.termsExtras')}
      </Text>
      <CardPicker {...picker.props} />
      <DiscardGuard when={Boolean(formState.dirtyFields.note)} />
    </Screen>
  );
}
