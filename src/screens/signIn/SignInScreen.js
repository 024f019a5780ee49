/** @import { ScreenProps } from '../../shared/types.js' */
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ActionButton } from '../../components/actions/ActionButton.js';
import { ActionStatus } from '../../components/actions/ActionStatus.js';
import { Button } from '../../components/Button.js';
import { Notice } from '../../components/Notice.js';
import { EmailField } from '../../components/profile/EmailField.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { Title } from '../../components/Title.js';
import { Vehicle } from '../../components/vehicles/Vehicle.js';
import { sendCode } from '../../redux/actions/account.js';
import { ridesApi } from '../../redux/api/ridesApi.js';
import { usePasskeysWork } from '../../redux/hooks/usePasskeysWork.js';
import { useAppDispatch, useAppSelector } from '../../redux/hooks/useStore.js';
import { restoreSession } from '../../redux/session.js';
import { useForeground } from '../../shared/hooks/useForeground.js';
import { layout, size, space } from '../../shared/theme.js';
import { useEmailForm } from '../common/useEmailForm.js';
import { PasskeyButton } from './PasskeyButton.js';

/** On a shorter screen the car would push the email field out of sight. */
const ROOM_FOR_CAR = 640;

/** Why the rider is here, if they did not sign out. */
function Farewell() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const farewell = useAppSelector((state) => state.session.farewell);
  const unreadable = farewell === 'KEYCHAIN';
  const foreground = useForeground();
  // A keychain that was locked may be open by the time the app is back in front.
  useEffect(() => {
    if (unreadable && foreground) dispatch(restoreSession());
  }, [dispatch, unreadable, foreground]);
  return (
    <Notice
      tone="accent"
      message={farewell && t(`signIn.farewells.${farewell}`)}
      action={unreadable && { title: t('common.retry'), onPress: () => dispatch(restoreSession()) }}
    />
  );
}

/** @param {ScreenProps<'SignIn'>} props */
export function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const { width, height, fontScale } = useWindowDimensions();
  const passkeysWork = usePasskeysWork();
  const { action, control, submit } = useEmailForm(sendCode, (email) =>
    navigation.navigate('SignInCode', { email }),
  );
  // Help is most wanted when the API cannot be reached, so the operator's number is stored now.
  ridesApi.useMarketsQuery(undefined, { selectFromResult: () => ({}) });
  const headroom = Math.max(0, height - ROOM_FOR_CAR) * 0.45;

  return (
    <Screen
      action={action}
      footer={
        <>
          <Farewell />
          <ActionStatus />
          {passkeysWork && <PasskeyButton action={action} />}
          <ActionButton
            title={t('signIn.send')}
            busy={action.phase !== 'idle' && action.name === 'sendCode'}
            onPress={submit}
          />
        </>
      }
    >
      <View style={[layout.row, styles.top]}>
        <Text variant="label" tone="accent" style={layout.fill}>
          {t('app.name')}
        </Text>
        <Button kind="link" title={t('help.title')} onPress={() => navigation.navigate('SignInHelp')} />
      </View>
      {height / fontScale >= ROOM_FOR_CAR && (
        <View style={{ paddingTop: headroom, paddingBottom: headroom / 3 }}>
          <Vehicle classCode="SEDAN" width={Math.min(width, size.column) - 2 * space.gutter} />
        </View>
      )}
      <View style={layout.stack}>
        <Title>{t('signIn.title')}</Title>
        <Text tone="muted">{t('signIn.promise')}</Text>
      </View>
      <EmailField control={control} label={t('signIn.email')} onSubmit={submit} />
    </Screen>
  );
}

const styles = StyleSheet.create({ top: { marginTop: space.lg } });
