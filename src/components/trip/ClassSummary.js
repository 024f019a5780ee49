/** @import { Classes } from '../../shared/rateCard.js' */
/** @import { ClassCode } from '../../shared/rules/types.js' */
import { View } from 'react-native';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { translated } from '../../shared/rules/translations.js';
import { layout } from '../../shared/theme.js';
import { Icon } from '../Icon.js';
import { Tappable } from '../Tappable.js';
import { Text } from '../Text.js';
import { Vehicle } from '../vehicles/Vehicle.js';

/** @param {{ classCode: ClassCode, models: Classes[number] | null, detail: string, onChange?: () => void }} props */
export function ClassSummary({ classCode, models, detail, onChange }) {
  const locale = useLocale();
  const { t } = locale;
  const cars = translated(locale, models)?.models;
  const summary = (
    <>
      <View style={layout.fill}>
        <Text variant="action">{t(`classes.${classCode}`)}</Text>
        {cars ? <Text variant="small">{cars}</Text> : null}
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
