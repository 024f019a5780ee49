import { useTranslation } from 'react-i18next';
import { Submit } from '../components/actions/Submit.js';
import { ProfileFields } from '../components/profile/ProfileFields.js';
import { Screen } from '../components/Screen.js';
import { Text } from '../components/Text.js';
import { leave } from '../redux/actions/account.js';
import { useProfileForm } from './common/useProfileForm.js';

export function ProfileSetupScreen() {
  const { t } = useTranslation();
  const { fields, action } = useProfileForm();
  return (
    <Screen
      title={t('profile.setupTitle')}
      action={action}
      onBack={() => action.run(leave())}
      footer={<Submit title={t('common.save')} onPress={fields.onSubmit} />}
    >
      <Text tone="muted">{t('profile.setupBody')}</Text>
      <ProfileFields {...fields} />
    </Screen>
  );
}
