/** @import { ScreenProps } from '../../shared/types.js' */
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Submit } from '../../components/actions/Submit.js';
import { BelowFold } from '../../components/BelowFold.js';
import { BankSheet } from '../../components/cards/BankSheet.js';
import { CardPicker } from '../../components/cards/CardPicker.js';
import { Facts, Total } from '../../components/Facts.js';
import { Notice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { Section } from '../../components/Section.js';
import { RideDetailsFields } from '../../components/trip/RideDetailsFields.js';
import { useAppDispatch, useAppSelector } from '../../redux/hooks/useStore.js';
import { repeatBroughtHome } from '../../redux/slices/drafts.js';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { isCardRefusal } from '../../shared/problem.js';
import { chargeFacts } from '../../shared/text/receiptOf.js';
import { showBookedRide } from '../../shared/rides.js';
import { expiresBefore } from '../../shared/rules/cards.js';
import { fareLines } from '../../shared/rules/lines.js';
import { formatMoney } from '../../shared/text/format.js';
import { distinctName } from '../../shared/wallet.js';
import { PassengerField } from '../common/passenger/PassengerField.js';
import { TripSummary } from './TripSummary.js';
import { useBooking } from './useBooking.js';

/** @param {{ booking: ReturnType<typeof useBooking>, onChangeClass: () => void }} props */
function ConfirmFooter({ booking, onChangeClass }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { action, planner, picker, draft, quoted, card, repriced } = booking;
  const idle = action.phase === 'idle';
  const changeCard = { title: t('ride.changeCard'), onPress: picker.open };
  const expires = card && draft.when && expiresBefore(card, draft.when.instant);
  // The pickup can be changed from here, to one with other classes or no rides now.
  const unmet = planner.problem?.code;
  const meetMarket =
    ((unmet === 'NO_ON_DEMAND' || unmet === 'PICKUP_TOO_SOON') && {
      title: t('trip.chooseTime'),
      onPress: planner.chooseTime,
    }) ||
    (unmet === 'CLASS_NOT_OFFERED' && { title: t('trip.changeClass'), onPress: onChangeClass });
  const dropoffDoubt = draft.dropoff?.unchosen?.doubt;
  return (
    <>
      <Notice
        tone="accent"
        message={idle && booking.pickupWarning}
        action={{ title: t('pickup.change'), onPress: () => planner.chooseEnd('pickup') }}
      />
      <Notice
        tone="accent"
        message={idle && dropoffDoubt && t(`dropoff.doubts.${dropoffDoubt}`)}
        action={{ title: t('dropoff.change'), onPress: () => planner.chooseEnd('dropoff') }}
      />
      <Notice
        tone="accent"
        message={idle && expires && t('confirm.cardExpires', { card: distinctName(locale, card) })}
        action={!action.problem && changeCard}
      />
      <Notice tone="accent" message={idle && draft.droppedFlight && t('flight.noLongerFollowed')} />
      <Notice tone="accent" message={booking.clash} />
      <Submit
        title={t('confirm.submit')}
        terms={[
          quoted?.trip,
          quoted?.quote.total,
          card?.id,
          booking.pickupWarning,
          booking.guest,
          booking.clash,
        ]}
        notice={booking.notice ?? repriced.asRefusal}
        remedy={
          planner.retry ?? (meetMarket || ((picker.isGone || isCardRefusal(action.problem)) && changeCard))
        }
        disabled={!booking.canConfirm}
        onPress={booking.confirm}
      >
        <Notice message={repriced.asNews} />
        <Total
          label={t('common.total')}
          value={quoted ? formatMoney(locale, quoted.quote.total, quoted.quote.currency) : '–'}
        />
      </Submit>
    </>
  );
}

/** @param {ScreenProps<'Confirm'>} props */
export function ConfirmScreen({ navigation }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const booking = useBooking((ride) => navigation.dispatch(showBookedRide(ride)));
  const { draft, quoted, card, picker } = booking;
  const { pickup, dropoff, classCode } = draft;

  const dispatch = useAppDispatch();
  const changeClass = useCallback(() => {
    dispatch(repeatBroughtHome());
    navigation.goBack();
  }, [dispatch, navigation]);

  // Home says why a trip has lost an end, and asks for it.
  const findingPickup = useAppSelector((state) => state.whereabouts.location === 'finding');
  const incomplete = !dropoff || (!pickup && !findingPickup);
  useEffect(() => {
    if (incomplete) navigation.popTo('Home');
  }, [incomplete, navigation]);

  return (
    <Screen
      title={t('confirm.title')}
      action={booking.action}
      onBack={navigation.goBack}
      footer={<ConfirmFooter booking={booking} onChangeClass={changeClass} />}
    >
      <TripSummary
        draft={draft}
        quoted={quoted}
        card={card}
        guest={booking.guest}
        flightNumber={booking.flightNumber}
        onChangeClass={changeClass}
      />
      <BelowFold>
        <RideDetailsFields
          control={booking.control}
          classCode={classCode}
          card={card}
          onChooseCard={picker.open}
          passenger={<PassengerField control={booking.control} />}
        />
        {quoted && (
          <Section title={t('confirm.price')}>
            <Facts facts={chargeFacts(locale, fareLines(quoted.quote), quoted.quote.currency)} />
          </Section>
        )}
      </BelowFold>
      <CardPicker {...picker.props} />
      <BankSheet {...booking.bank.props} />
    </Screen>
  );
}
