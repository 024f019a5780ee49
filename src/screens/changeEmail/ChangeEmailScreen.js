/** @import { ScreenProps } from '../../shared/types.js' */
import { useTranslation } from 'react-i18next';
import { Submit } from '../../components/actions/Submit.js';
import { EmailField } from '../../components/profile/EmailField.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { sendEmailCode } from '../../redux/actions/account.js';
import { useAppSelector } from '../../redux/hooks/useStore.js';
import { useEmailForm } from '../common/useEmailForm.js';

/** @param {ScreenProps<'ChangeEmail'>} props */
export function ChangeEmailScreen({ navigation }) {
  const { t } = useTranslation();
  const current = useAppSelector((state) => state.saved.owner?.email ?? '');
  const { action, control, submit } = useEmailForm(sendEmailCode, (email) =>
    navigation.navigate('ConfirmEmail', { email }),
  );
  return (
    <Screen
      title={t('changeEmail.title')}
      action={action}
      onBack={navigation.goBack}
      footer={<Submit title={t('signIn.send')} onPress={submit} />}
    >
      <Text tone="muted">{t('changeEmail.current', { email: current })}</Text>
      <EmailField control={control} label={t('changeEmail.field')} autoFocus onSubmit={submit} />
      <Text variant="small" tone="muted">
        {t('changeEmail.consequences')}
      </Text>
    </Screen>
  );
}
