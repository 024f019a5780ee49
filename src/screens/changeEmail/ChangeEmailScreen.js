/** @import { ScreenProps } from '../../shared/types.js' */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Submit } from '../../components/actions/Submit.js';
import { Pending } from '../../components/Pending.js';
import { EmailField } from '../../components/profile/EmailField.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { sendEmailCode } from '../../redux/actions/account.js';
import { useAppSelector } from '../../redux/hooks/useStore.js';
import { useEmailForm } from '../common/useEmailForm.js';
import { usePasskeyChoice } from '../common/usePasskeyChoice.js';
import { KeepPasskeysDialog } from './KeepPasskeysDialog.js';

/** @param {ScreenProps<'ChangeEmail'>} props */
export function ChangeEmailScreen({ navigation }) {
  const { t } = useTranslation();
  const current = useAppSelector((state) => state.saved.owner?.email ?? '');
  const choice = usePasskeyChoice();
  const [isAsking, setAsking] = useState(false);
  const { action, control, submit, check } = useEmailForm(sendEmailCode, (email) =>
    navigation.navigate('ConfirmEmail', { email, keep: choice.keep.join() }),
  );

  function ask() {
    Keyboard.dismiss();
    setAsking(true);
  }
  const proceed = () => (choice.passkeys.length > 0 ? check(ask) : submit());

  return (
    <Screen
      title={t('changeEmail.title')}
      action={action}
      onBack={navigation.goBack}
      footer={<Submit title={t('signIn.send')} disabled={!choice.isReady} onPress={proceed} />}
    >
      <Text tone="muted">{t('changeEmail.current', { email: current })}</Text>
      <EmailField
        control={control}
        label={t('changeEmail.field')}
        autoFocus
        onSubmit={() => choice.isReady && proceed()}
      />
      <Text variant="small" tone="muted">
        {t('changeEmail.consequences')}
      </Text>
      {!choice.isReady && <Pending error={choice.error} onRetry={choice.refetch} />}
      {isAsking && (
        <KeepPasskeysDialog
          choice={choice}
          action={action}
          onClose={() => setAsking(false)}
          onChosen={() => {
            setAsking(false);
            submit();
          }}
        />
      )}
    </Screen>
  );
}
