import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../shared/theme.js';
import { Text } from '../Text.js';

/**
 * What to quote on the phone. A screen reader spells it out. A ride stored by 0.1.0 has none until the API is reached.
 * @param {{ reference: string }} props
 */
export function Reference({ reference }) {
  const { t } = useTranslation();
  if (reference === '') return null;
  const spelled = reference
    .split('-')
    .map((group) => [...group].join(' '))
    .join(', ');
  return (
    <View accessible role="img" aria-label={t('ride.referenceLabel', { spelled })} style={layout.spread}>
      <Text tone="muted">{t('ride.reference')}</Text>
      <Text selectable variant="action" figures>
        {reference}
      </Text>
    </View>
  );
}
