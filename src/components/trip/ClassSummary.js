/** @import { ClassCode } from '../../shared/rules/types.js' */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../shared/theme.js';
import { Button } from '../Button.js';
import { Text } from '../Text.js';
import { Vehicle } from '../vehicles/Vehicle.js';

/** @param {{ classCode: ClassCode, models: string | null, detail: string, onChange?: () => void }} props */
export function ClassSummary({ classCode, models, detail, onChange }) {
  const { t } = useTranslation();
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <Text variant="action">{t(`classes.${classCode}`)}</Text>
        {models !== null && <Text variant="small">{models}</Text>}
        <Text variant="small" tone="muted" figures>
          {detail}
        </Text>
        {onChange && (
          <Button kind="link" title={t('trip.changeClass')} onPress={onChange} style={styles.change} />
        )}
      </View>
      <Vehicle classCode={classCode} width={132} />
    </View>
  );
}

const styles = StyleSheet.create({ change: { alignSelf: 'flex-start' } });
