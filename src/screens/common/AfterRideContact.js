/** @import { Reservation } from '../../shared/rules/types.js' */
import { View } from 'react-native';
import { Text } from '../../components/Text.js';
import { useNow } from '../../redux/hooks/useNow.js';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { hasThread } from '../../shared/rides.js';
import { MINUTE } from '../../shared/rules/limits.js';
import { isRelayOpen } from '../../shared/rules/relay.js';
import { formatInstant } from '../../shared/text/format.js';
import { layout } from '../../shared/theme.js';
import { Contact } from './Contact.js';
import { useCall } from './useCall.js';

/**
 * The way to the chauffeur for a day after a ride has ended.
 * @param {{ ride: Reservation }} props
 */
export function AfterRideContact({ ride }) {
  const locale = useLocale();
  const now = useNow(MINUTE);
  const reachable = useCall(ride) !== null || hasThread(ride);
  const { until } = ride.relay;
  if (!until || !reachable || !isRelayOpen(ride, now)) return null;
  return (
    <View style={layout.stack}>
      {ride.status === 'COMPLETED' && (
        <Text variant="small" tone="muted">
          {locale.t('contact.lostItem', {
            time: formatInstant(locale, until, ride.pickupTimezone, 'dayAndClock'),
          })}
        </Text>
      )}
      <Contact ride={ride} />
    </View>
  );
}
