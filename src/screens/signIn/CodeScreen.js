/** @import { ScreenProps } from '../../shared/types.js' */
import { useTranslation } from 'react-i18next';
import { sendCode, signIn } from '../../redux/actions/account.js';
import { CodeForm } from '../common/CodeForm.js';

/** @param {ScreenProps<'SignInCode'>} props */
export function CodeScreen({ navigation, route }) {
  const { t } = useTranslation();
  return (
    <CodeForm
      email={route.params.email}
      submitTitle={t('signIn.submit')}
      prove={signIn}
      resend={sendCode}
      onBack={navigation.goBack}
    />
  );
}
