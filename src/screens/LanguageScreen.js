/** @import { Language } from '../shared/rules/languages.js' */
/** @import { ScreenProps } from '../shared/types.js' */
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionStatus } from '../components/actions/ActionStatus.js';
import { Row } from '../components/Row.js';
import { Screen } from '../components/Screen.js';
import { Text } from '../components/Text.js';
import { chooseLanguage } from '../redux/actions/account.js';
import { useAction } from '../redux/hooks/useAction.js';
import { useAppSelector } from '../redux/hooks/useStore.js';
import { phoneTag } from '../shared/device/phoneLocale.js';
import { languageOf, LANGUAGES } from '../shared/rules/languages.js';

/** @param {ScreenProps<'Language'>} props */
export function LanguageScreen({ navigation }) {
  const { t } = useTranslation();
  const action = useAction();
  const chosen = useAppSelector(({ saved: { owner } }) => (owner?.hasChosenLanguage ? owner.language : null));

  /** @param {Language | null} language */
  function choose(language) {
    if (language !== chosen) action.run(chooseLanguage(language));
  }

  return (
    <Screen title={t('language.title')} action={action} onBack={navigation.goBack}>
      <View role="radiogroup" aria-label={t('language.title')}>
        <Row
          title={t('language.phone')}
          detail={t('language.name', { lng: languageOf(phoneTag()) })}
          checked={chosen === null}
          disabled={!action.online}
          onPress={() => choose(null)}
        />
        {LANGUAGES.map((language) => (
          <Row
            key={language}
            title={t('language.name', { lng: language })}
            language={language}
            checked={language === chosen}
            disabled={!action.online}
            onPress={() => choose(language)}
          />
        ))}
      </View>
      <Text variant="small" tone="muted">
        {t('language.hint')}
      </Text>
      <ActionStatus />
    </Screen>
  );
}
