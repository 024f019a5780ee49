/** @import { ScreenProps } from '../../shared/types.js' */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DiscardGuard } from '../../components/actions/DiscardGuard.js';
import { Submit } from '../../components/actions/Submit.js';
import { ProfileFields } from '../../components/profile/ProfileFields.js';
import { Row } from '../../components/Row.js';
import { Screen } from '../../components/Screen.js';
import { Section } from '../../components/Section.js';
import { Tappable } from '../../components/Tappable.js';
import { Text } from '../../components/Text.js';
import { leave } from '../../redux/actions/account.js';
import { accountApi } from '../../redux/api/accountApi.js';
import { useAppSelector } from '../../redux/hooks/useStore.js';
import { space } from '../../shared/theme.js';
import { showMessage } from '../../shared/toast.js';
import { useProfileForm } from '../common/useProfileForm.js';
import { SignOutDialog } from './SignOutDialog.js';
import { SignOutElsewhereDialog } from './SignOutElsewhereDialog.js';

/** @param {ScreenProps<'Profile'>} props */
export function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const { fields, email, changed, action } = useProfileForm(() => showMessage(t('profile.saved')));
  const takesPasskeys = useAppSelector((state) => state.connection.passkeyDomain !== null);
  const hasUnsent = useAppSelector((state) => state.saved.outbox.length > 0);
  const [signingOut, setSigningOut] = useState(/** @type {'here' | 'elsewhere' | null} */ (null));
  accountApi.useProfileQuery(undefined, { refetchOnMountOrArgChange: true });
  return (
    <Screen
      title={t('profile.title')}
      action={action}
      onBack={navigation.goBack}
      footer={<Submit title={t('common.save')} disabled={!changed} onPress={fields.onSubmit} />}
    >
      <ProfileFields {...fields} />
      <View>
        <Row
          icon="card-outline"
          title={t('cards.title')}
          onPress={() => navigation.navigate('PaymentMethods')}
        />
        <Row
          icon="receipt-outline"
          title={t('billing.details')}
          onPress={() => navigation.navigate('Billing')}
        />
        <Row
          icon="bookmark-outline"
          title={t('places.title')}
          onPress={() => navigation.navigate('SavedPlaces')}
        />
        <Row
          icon="notifications-outline"
          title={t('notifications.title')}
          onPress={() => navigation.navigate('Notifications')}
        />
        <Row
          icon="language-outline"
          title={t('language.title')}
          detail={t('language.name')}
          onPress={() => navigation.navigate('Language')}
        />
        <Row icon="help-circle-outline" title={t('help.title')} onPress={() => navigation.navigate('Help')} />
      </View>
      <Section title={t('profile.account')}>
        <Row
          icon="mail-outline"
          title={t('signIn.email')}
          detail={email}
          onPress={() => navigation.navigate('ChangeEmail')}
        />
        {takesPasskeys && (
          <Row
            icon="key-outline"
            title={t('passkeys.title')}
            onPress={() => navigation.navigate('Passkeys')}
          />
        )}
        <Row
          icon="phone-portrait-outline"
          title={t('signOut.elsewhere')}
          actsAtOnce
          onPress={() => setSigningOut('elsewhere')}
        />
        <Row
          icon="log-out-outline"
          title={t('profile.signOut')}
          actsAtOnce
          onPress={() => (hasUnsent ? setSigningOut('here') : action.run(leave()))}
        />
      </Section>
      <Tappable onPress={() => navigation.navigate('DataDeletion')} style={styles.deletion}>
        <Text variant="small" tone="muted" style={styles.link}>
          {t('profile.requestDeletion')}
        </Text>
      </Tappable>
      {signingOut === 'here' && <SignOutDialog onClose={() => setSigningOut(null)} />}
      {signingOut === 'elsewhere' && <SignOutElsewhereDialog onClose={() => setSigningOut(null)} />}
      <DiscardGuard when={changed} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  deletion: { alignSelf: 'flex-start', justifyContent: 'center', marginTop: -space.sm },
  link: { textDecorationLine: 'underline' },
});
