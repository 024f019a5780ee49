/** @import { ScreenProps } from '../../shared/types.js' */
import { useTranslation } from 'react-i18next';
import { changeEmail, sendEmailCode } from '../../redux/actions/account.js';
import { showMessage } from '../../shared/toast.js';
import { CodeForm } from '../common/CodeForm.js';

/** @param {ScreenProps<'ConfirmEmail'>} props */
export function ConfirmEmailScreen({ navigation, route }) {
  const { t } = useTranslation();
  // It is text, so that a browser's reload keeps it.
  const keepPasskeys = route.params.keep.split(',').filter(Boolean);
  return (
    <CodeForm
      email={route.params.email}
      submitTitle={t('changeEmail.submit')}
      prove={(proof) => changeEmail({ ...proof, keepPasskeys })}
      resend={sendEmailCode}
      onBack={navigation.goBack}
      onProved={({ email }) => {
        showMessage(t('changeEmail.changed', { email }));
        navigation.popTo('Profile');
      }}
    />
  );
}
