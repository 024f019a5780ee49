/** @import { ClassCode } from '../../shared/rules/types.js' */
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../shared/theme.js';
import { Text } from '../Text.js';
import { Vehicle } from '../vehicles/Vehicle.js';

/** @param {{ classCode: ClassCode, models: string | null, detail: string }} props */
export function ClassSummary({ classCode, models, detail }) {
  const { t } = useTranslation();
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <Text variant="action">{t(`classes.${classCode}`)}</Text>
        {models !== null && <Text variant="small">{models}</Text>}
        <Text variant="small" tone="muted" figures>
          {detail}
        </Text>
      </View>
      <Vehicle classCode={classCode} width={132} />
    </View>
  );
}
