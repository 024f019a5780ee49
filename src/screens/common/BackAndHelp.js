import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BackButton } from '../../components/BackButton.js';
import { Tappable } from '../../components/Tappable.js';
import { Text } from '../../components/Text.js';
import { colors, layout, size, space } from '../../shared/theme.js';

/**
 * The top of a ride's screens.
 * @param {{ rideId: string }} props
 */
export function BackAndHelp({ rideId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <BackButton onPress={navigation.goBack} />
      <Tappable
        onPress={() => navigation.navigate('Help', { id: rideId })}
        style={[layout.target, styles.help]}
      >
        <Text variant="action" maxFontSizeMultiplier={1.3}>
          {t('help.title')}
        </Text>
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  // The map beneath it can still be dragged.
  bar: { flexDirection: 'row', justifyContent: 'space-between', pointerEvents: 'box-none' },
  help: {
    marginTop: space.sm,
    marginRight: space.sm,
    paddingHorizontal: space.md,
    borderRadius: size.radius,
    backgroundColor: colors.ground,
  },
});
