/** @import { ClassCode } from '../../shared/rules/types.js' */
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../shared/theme.js';
import { Icon } from '../Icon.js';
import { Tappable } from '../Tappable.js';
import { Text } from '../Text.js';
import { Vehicle } from '../vehicles/Vehicle.js';

/** @param {{ classCode: ClassCode, models: string | null, detail: string, onChange?: () => void }} props */
export function ClassSummary({ classCode, models, detail, onChange }) {
  const { t } = useTranslation();
  const summary = (
    <>
      <View style={layout.fill}>
        <Text variant="action">{t(`classes.${classCode}`)}</Text>
        {models !== null && <Text variant="small">{models}</Text>}
        <Text variant="small" tone="muted" figures>
          {detail}
        </Text>
      </View>
      <Vehicle classCode={classCode} width={132} />
    </>
  );
  if (!onChange) return <View style={layout.row}>{summary}</View>;
  return (
    <Tappable accessibilityHint={t('trip.changeClass')} onPress={onChange} style={layout.row}>
      {summary}
      <Icon name="chevron-forward-outline" size={16} />
    </Tappable>
  );
}
