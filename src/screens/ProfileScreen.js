/** @import { ScreenProps } from '../shared/types.js' */
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../components/Button.js';
import { DiscardGuard } from '../components/DiscardGuard.js';
import { Notice } from '../components/Notice.js';
import { ProfileFields } from '../components/profile/ProfileFields.js';
import { Row } from '../components/Row.js';
import { Screen } from '../components/Screen.js';
import { Text } from '../components/Text.js';
import { Title } from '../components/Title.js';
import { useProfileForm } from '../redux/hooks/useProfileForm.js';
import { useAppDispatch } from '../redux/hooks/useStore.js';
import { revokeAndSignOut } from '../redux/thunks/session.js';
import { showMessage } from '../shared/toast.js';

/** @param {ScreenProps<'Profile'>} props */
export function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { fields, email, changed, saving, failure } = useProfileForm(() => showMessage(t('profile.saved')));
  return (
    <Screen
      onBack={navigation.goBack}
      footer={
        <>
          <Notice message={failure} />
          <Button title={t('common.save')} disabled={!changed} busy={saving} onPress={fields.onSubmit} />
        </>
      }
    >
      <View>
        <Title>{t('profile.title')}</Title>
        <Text tone="muted">{email}</Text>
      </View>
      <ProfileFields {...fields} />
      <View>
        <Row
          icon="card-outline"
          title={t('cards.title')}
          onPress={() => navigation.navigate('PaymentMethods')}
        />
        <Row
          icon="bookmark-outline"
          title={t('places.title')}
          onPress={() => navigation.navigate('SavedPlaces')}
        />
        <Row
          icon="log-out-outline"
          title={t('profile.signOut')}
          onPress={() => dispatch(revokeAndSignOut())}
        />
        <Row
          icon="trash-outline"
          tone="danger"
          title={t('profile.requestDeletion')}
          onPress={() => navigation.navigate('DataDeletion')}
        />
      </View>
      <DiscardGuard when={changed} />
    </Screen>
  );
}
