/** @import { ReactNode } from 'react' */
/** @import { IconName } from '../Icon.js' */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { capitalised } from '../../shared/text/format.js';
import { formatPhone } from '../../shared/text/formatPhone.js';
import { layout, space } from '../../shared/theme.js';
import { Icon } from '../Icon.js';
import { Text } from '../Text.js';
import { STOP_MARK_SIZE } from './StopMark.js';

const ICON_SIZE = 18;

/**
 * One fact of a trip, set to line up with its stops.
 * @param {{ icon: IconName, text: string, children?: ReactNode }} props
 */
export function TripLine({ icon, text, children }) {
  return (
    <View style={[layout.row, layout.shrink, styles.line]}>
      <View style={styles.icon}>
        <Icon name={icon} size={ICON_SIZE} />
      </View>
      <View style={layout.shrink}>
        <Text figures>{text}</Text>
        {children}
      </View>
    </View>
  );
}

/** @param {{ time: string }} props */
export const PickupTime = ({ time }) => <TripLine icon="time-outline" text={capitalised(time)} />;

/** @param {{ name: string | null, phone?: string | null }} props */
export function GuestLine({ name, phone }) {
  const { t } = useTranslation();
  if (!name) return null;
  return (
    <TripLine icon="person-outline" text={t('passenger.for', { name })}>
      {phone && (
        <Text selectable variant="small" tone="muted" figures>
          {formatPhone(phone)}
        </Text>
      )}
    </TripLine>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start', gap: space.lg },
  icon: { marginTop: 3, marginHorizontal: (STOP_MARK_SIZE - ICON_SIZE) / 2 },
});
