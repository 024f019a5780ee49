/** @import { Reservation } from '../../shared/rules/types.js' */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { capitalised, pickupTime, placeName } from '../../shared/text/format.js';
import { layout, space } from '../../shared/theme.js';
import { Text } from '../Text.js';

/**
 * Names a ride that an action would affect.
 * @param {{ ride: Reservation, consequence?: string }} props
 */
export function RideLine({ ride, consequence }) {
  const { t } = useTranslation();
  const locale = useLocale();
  return (
    <View accessible style={[layout.ruleBelow, styles.line]}>
      <Text figures>{capitalised(pickupTime(locale, ride))}</Text>
      <Text variant="small" tone="muted">
        {t('reservations.to', { place: placeName(locale, ride.dropoff) })}
      </Text>
      {ride.passengerName !== null && (
        <Text variant="small" tone="muted">
          {t('passenger.for', { name: ride.passengerName })}
        </Text>
      )}
      {consequence && (
        <Text variant="small" tone="accent" figures>
          {consequence}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ line: { paddingVertical: space.md } });
