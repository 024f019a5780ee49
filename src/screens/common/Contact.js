/** @import { Reservation } from '../../shared/rules/types.js' */
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { Notice } from '../../components/Notice.js';
import { useAppSelector } from '../../redux/hooks/useStore.js';
import { selectHasUnread } from '../../redux/selectors.js';
import { hasThread } from '../../shared/rides.js';
import { colors, layout, space } from '../../shared/theme.js';
import { useCall } from './useCall.js';

/**
 * Call and Message, each where there is someone to reach.
 * @param {{ ride: Reservation, leads?: boolean }} props `leads` makes them the screen's primary actions.
 */
export function Contact({ ride, leads }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const call = useCall(ride);
  const unread = useAppSelector((state) => selectHasUnread(state, ride));
  const kind = leads ? 'primary' : 'quiet';
  if (!call && !hasThread(ride)) return null;
  return (
    <View style={layout.stack}>
      <Notice message={call?.failure} />
      <View style={styles.buttons}>
        {call && (
          <View style={styles.half}>
            <Button kind={kind} title={call.title} onPress={call.start} />
          </View>
        )}
        {hasThread(ride) && (
          <View style={styles.half}>
            <Button
              kind={kind}
              title={t('contact.message')}
              label={t(unread ? 'contact.messageUnread' : 'contact.message')}
              onPress={() => navigation.navigate('Messages', { id: ride.id })}
            />
            {unread && <View style={styles.unread} />}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  half: { flexGrow: 1, flexBasis: 120 },
  unread: {
    position: 'absolute',
    top: -7,
    right: -7,
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 3,
    borderColor: colors.ground,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
});
