/** @import { Reservation } from '../../shared/rules/types.js' */
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text.js';
import { FlightLine } from '../../components/trip/FlightLine.js';
import { Stops } from '../../components/trip/Stops.js';
import { GuestLine } from '../../components/trip/TripLine.js';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { isBeforeBoarding } from '../../shared/rules/status.js';
import { capitalised, pickupTime, zoneName } from '../../shared/text/format.js';
import { layout } from '../../shared/theme.js';
import { draftOf } from '../../shared/trips.js';

/** @param {string} words */
const unbroken = (words) => words.replaceAll(' ', '\u00a0');

/**
 * When, for whom and where. Once there is a car, where to meet it comes first.
 * @param {{ ride: Reservation }} props
 */
export function Itinerary({ ride }) {
  const locale = useLocale();
  const zone = zoneName(locale, ride.pickupTimezone);
  return (
    <View style={[layout.stack, ride.assignment && styles.whereFirst]}>
      <Text variant="action" tone="accent" figures>
        {capitalised(pickupTime(locale, ride)).replace(zone, unbroken)}
      </Text>
      <View style={layout.stack}>
        <GuestLine name={ride.passengerName} phone={ride.passengerPhone} />
        <FlightLine
          number={ride.flightNumber}
          when={isBeforeBoarding(ride.status) ? draftOf(ride).when : null}
        />
        <Stops pickup={ride.pickup} dropoff={ride.dropoff} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ whereFirst: { flexDirection: 'column-reverse' } });
