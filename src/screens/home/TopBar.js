import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon.js';
import { IconButton } from '../../components/IconButton.js';
import { Tappable } from '../../components/Tappable.js';
import { Text } from '../../components/Text.js';
import { ridesApi } from '../../redux/api/ridesApi.js';
import { useAppSelector } from '../../redux/hooks/useStore.js';
import { selectPastRides, selectUpcomingRides } from '../../redux/selectors.js';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { capitalised, pickupTime } from '../../shared/text/format.js';
import { colors, layout, size, space } from '../../shared/theme.js';
import { useStatusName } from '../common/useStatusName.js';

function useNextRideText() {
  const { t } = useTranslation();
  const locale = useLocale();
  const next = useAppSelector((state) => selectUpcomingRides(state).at(0));
  const status = useStatusName(next);
  const hasPast = useAppSelector((state) => selectPastRides(state).length > 0);
  const loaded = useAppSelector((state) => Boolean(ridesApi.endpoints.upcomingRides.select()(state).data));
  if (next)
    return {
      label: t('home.nextRide', { status }),
      guest: next.passengerName,
      summary: capitalised(pickupTime(locale, next)),
    };
  const summary = hasPast ? t('home.noUpcoming') : t(loaded ? 'reservations.empty' : 'home.yourRides');
  return { label: t('reservations.title'), summary, onlyPast: hasPast };
}

/** The next-ride strip, which opens Reservations, and the way to Profile. */
export const TopBar = memo(function TopBar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { label, guest, summary, onlyPast } = useNextRideText();
  return (
    <View style={styles.bar}>
      <Tappable
        onPress={() => navigation.navigate('Reservations', onlyPast ? { screen: 'Past' } : undefined)}
        style={[layout.row, styles.plate, styles.strip]}
      >
        <View style={layout.fill}>
          <Text variant="label" tone="accent" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
          {guest && (
            <Text variant="small" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {guest}
            </Text>
          )}
          <Text variant="small" figures numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {summary}
          </Text>
        </View>
        <Icon name="chevron-forward-outline" size={16} />
      </Tappable>
      <IconButton
        icon="person-outline"
        label={t('profile.title')}
        onPress={() => navigation.navigate('Profile')}
        style={[styles.plate, styles.profile]}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.gutter, paddingTop: space.gutter },
  plate: {
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: size.radius,
    backgroundColor: colors.surface,
  },
  strip: { flex: 1, gap: space.xs, paddingHorizontal: space.md, paddingVertical: 6 },
  profile: { width: 52 },
});
