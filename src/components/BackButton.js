import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, space } from '../shared/theme.js';
import { IconButton } from './IconButton.js';

/** @param {{ onPress: () => void }} props */
export function BackButton({ onPress }) {
  const { t } = useTranslation();
  return (
    <IconButton
      leaves
      icon="arrow-back-outline"
      label={t('common.back')}
      onPress={onPress}
      style={styles.back}
    />
  );
}

const styles = StyleSheet.create({
  back: {
    alignSelf: 'flex-start',
    marginLeft: space.sm,
    marginTop: space.sm,
    backgroundColor: colors.ground,
  },
});
