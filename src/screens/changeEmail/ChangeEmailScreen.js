/** @import { ScreenProps } from '../../shared/types.js' */
import { useTranslation } from 'react-i18next';
import { Submit } from '../../components/actions/Submit.js';
import { EmailField } from '../../components/profile/EmailField.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { sendEmailCode } from '../../redux/actions/account.js';
import { useAppSelector } from '../../redux/hooks/useStore.js';
import { canRenamePasskeys } from '../../shared/device/passkeys';
import { PasskeyChoice } from '../common/PasskeyChoice.js';
import { useEmailForm } from '../common/useEmailForm.js';
import { usePasskeyChoice } from '../common/usePasskeyChoice.js';

/** @param {ScreenProps<'ChangeEmail'>} props */
export function ChangeEmailScreen({ navigation }) {
  const { t } = useTranslation();
  const current = useAppSelector((state) => state.saved.owner?.email ?? '');
  const choice = usePasskeyChoice();
  const { action, control, submit } = useEmailForm(sendEmailCode, (email) =>
    navigation.navigate('ConfirmEmail', { email, keep: choice.keep?.join() }),
  );
  return (
    <Screen
      title={t('changeEmail.title')}
      action={action}
      onBack={navigation.goBack}
      footer={<Submit title={t('signIn.send')} disabled={!choice.isReady} onPress={submit} />}
    >
      <Text tone="muted">{t('changeEmail.current', { email: current })}</Text>
      <EmailField
        control={control}
        label={t('changeEmail.field')}
        autoFocus
        onSubmit={() => choice.isReady && submit()}
      />
      <Text variant="small" tone="muted">
        {t('changeEmail.consequences')}
      </Text>
      <PasskeyChoice choice={choice} />
      {Boolean(choice.keep?.length) && !canRenamePasskeys() && (
        <Text variant="small" tone="muted">
          {t('changeEmail.notRenamed')}
        </Text>
      )}
    </Screen>
  );
}
