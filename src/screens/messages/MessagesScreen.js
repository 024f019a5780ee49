/** @import { Reservation } from '../../shared/rules/types.js' */
/** @import { ScreenProps } from '../../shared/types.js' */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { BackButton } from '../../components/BackButton.js';
import { Footer } from '../../components/Footer.js';
import { IconButton } from '../../components/IconButton.js';
import { Notice } from '../../components/Notice.js';
import { Text } from '../../components/Text.js';
import { MissingRide } from '../../components/trip/MissingRide.js';
import { layout, space } from '../../shared/theme.js';
import { useCall } from '../common/useCall.js';
import { useLiveRide } from '../common/useLiveRide.js';
import { Composer } from './Composer.js';
import { MessageList } from './MessageList.js';
import { useThread } from './useThread.js';

/** @param {{ ride: Reservation, onBack: () => void }} props */
function Messages({ ride, onBack }) {
  const { t } = useTranslation();
  const thread = useThread(ride);
  const call = useCall(ride);
  const { assignment, passengerName } = ride;
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={layout.screen}>
      <View style={[layout.row, layout.ruleBelow, styles.header]}>
        <BackButton onPress={onBack} />
        <View style={[layout.fill, styles.beside]}>
          <Text role="heading" aria-level={1} variant="heading">
            {t('messages.title')}
          </Text>
          {passengerName !== null && (
            <Text variant="small" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {t('messages.forGuest', { name: passengerName })}
            </Text>
          )}
          {assignment && (
            <Text variant="small" tone="muted" figures maxFontSizeMultiplier={1.3}>
              {`${assignment.chauffeurFirstName} · ${assignment.plate}`}
            </Text>
          )}
        </View>
        {call && (
          <IconButton icon="call-outline" label={call.title} onPress={call.start} style={styles.beside} />
        )}
      </View>
      <MessageList ride={ride} thread={thread} />
      <Footer>
        <Notice message={call?.failure} />
        <Composer ride={ride} thread={thread} />
      </Footer>
    </KeyboardAvoidingView>
  );
}

/** @param {ScreenProps<'Messages'>} props */
export function MessagesScreen({ navigation, route }) {
  const { ride, loading } = useLiveRide(route.params.id);
  return ride ? (
    <Messages ride={ride} onBack={navigation.goBack} />
  ) : (
    <MissingRide loading={loading} onBack={navigation.goBack} />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm, paddingRight: space.sm, paddingVertical: space.sm },
  beside: { marginTop: space.sm },
});
