/** @import { Reservation } from '../../shared/rules/types.js' */
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '../../components/Tappable.js';
import { Text } from '../../components/Text.js';
import { StopMark } from '../../components/trip/StopMark.js';
import { GuestLine } from '../../components/trip/TripLine.js';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { needsAnotherCard, screenFor } from '../../shared/rides.js';
import { isOpen } from '../../shared/rules/status.js';
import { capitalised, formatMoney, pickupTime, placeName } from '../../shared/text/format.js';
import { layout, space } from '../../shared/theme.js';
import { useStatusName } from '../common/useStatusName.js';
import { listedDay, pickupDay } from './days.js';

const ENDS = /** @type {const} */ (['pickup', 'dropoff']);

/** @param {{ ride: Reservation, day: string }} props `day` is the one that it is listed under. */
function Ride({ ride, day }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const navigation = useNavigation();
  const open = isOpen(ride.status);
  const unpaid = needsAnotherCard(ride);
  const { total, currency } = open ? ride.fare : ride.charge;
  const trouble = ride.charge.needsAuthentication
    ? 'reservations.bankAsks'
    : 'receipt.paymentStatuses.FAILED';
  const refunded = ride.charge.paymentStatus === 'REFUNDED' && t('receipt.paymentStatuses.REFUNDED');
  const statusName = useStatusName(ride);
  const status = unpaid ? t(trouble) : statusName;
  const summary = [
    t(`classes.${ride.classCode}`),
    total > 0 && formatMoney(locale, total, currency),
    refunded,
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Tappable
      accessibilityHint={day}
      onPress={() => navigation.navigate(screenFor(ride), { id: ride.id })}
      style={layout.gutters}
    >
      <View style={[layout.ruleBelow, styles.row]}>
        <Text variant="action" figures>
          {capitalised(pickupTime(locale, ride, pickupDay(locale, ride) === day ? 'clock' : 'dayAndClock'))}
        </Text>
        <GuestLine name={ride.passengerName} />
        {ENDS.map((end) => (
          <View key={end} style={[layout.row, styles.stop]}>
            <StopMark end={end} />
            <Text numberOfLines={2} style={layout.fill}>
              {placeName(locale, ride[end])}
            </Text>
          </View>
        ))}
        <View style={[layout.spread, styles.foot]}>
          <Text variant="label" tone={unpaid ? 'danger' : open ? 'accent' : 'muted'}>
            {status}
          </Text>
          <Text variant="small" tone="muted" figures>
            {summary}
          </Text>
        </View>
      </View>
    </Tappable>
  );
}

/** The first ride of each day carries that day's heading. */
export const RideRow = memo(function RideRow(
  /** @type {{ ride: Reservation, previous?: Reservation }} */ { ride, previous },
) {
  const locale = useLocale();
  const day = listedDay(locale, ride);
  return (
    <View>
      {(!previous || listedDay(locale, previous) !== day) && (
        <Text role="heading" aria-level={2} variant="heading" style={[layout.gutters, styles.day]}>
          {capitalised(day)}
        </Text>
      )}
      <Ride ride={ride} day={day} />
    </View>
  );
});

const styles = StyleSheet.create({
  day: { paddingTop: space.xl },
  row: { gap: 6, paddingVertical: space.lg },
  stop: { gap: space.lg },
  foot: { marginTop: space.xs },
});
