import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button.js';
import { Notice } from '../components/Notice.js';
import { ProfileFields } from '../components/profile/ProfileFields.js';
import { Screen } from '../components/Screen.js';
import { Text } from '../components/Text.js';
import { useProfileForm } from '../redux/hooks/useProfileForm.js';
import { useAppDispatch } from '../redux/hooks/useStore.js';
import { revokeAndSignOut } from '../redux/thunks/session.js';

export function ProfileSetupScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { fields, saving, failure } = useProfileForm();
  return (
    <Screen
      title={t('profile.setupTitle')}
      onBack={() => dispatch(revokeAndSignOut())}
      footer={
        <>
          <Notice message={failure} />
          <Button title={t('common.save')} busy={saving} onPress={fields.onSubmit} />
        </>
      }
    >
      <Text tone="muted">{t('profile.setupBody')}</Text>
      <ProfileFields {...fields} />
    </Screen>
  );
}
