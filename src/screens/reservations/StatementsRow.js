import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '../../components/Row.js';
import { layout } from '../../shared/theme.js';

export function StatementsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={layout.gutters}>
      <Row
        icon="document-text-outline"
        title={t('statements.title')}
        onPress={() => navigation.navigate('Statements')}
      />
    </View>
  );
}
