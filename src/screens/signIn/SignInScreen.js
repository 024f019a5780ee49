/** @import { ScreenProps } from '../../shared/types.js' */
import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { object } from 'yup';
import { Submit } from '../../components/actions/Submit.js';
import { FormField } from '../../components/FormField.js';
import { Notice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { Title } from '../../components/Title.js';
import { Vehicle } from '../../components/vehicles/Vehicle.js';
import { sendCode } from '../../redux/actions/account.js';
import { useAction } from '../../redux/hooks/useAction.js';
import { useAppDispatch, useAppSelector } from '../../redux/hooks/useStore.js';
import { restoreSession } from '../../redux/session.js';
import { useForeground } from '../../shared/hooks/useForeground.js';
import { emailField } from '../../shared/rules/inputs.js';
import { layout, size, space } from '../../shared/theme.js';

const schema = object({ email: emailField });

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
  const { width, height } = useWindowDimensions();
  const action = useAction();
  const { control, handleSubmit } = useForm({ resolver: yupResolver(schema), defaultValues: { email: '' } });
  const submit = handleSubmit(({ email }) =>
    action.run(sendCode(email), { onDone: () => navigation.navigate('SignInCode', { email }) }),
  );
  const headroom = Math.max(0, height - 600) * 0.45;

  return (
    <Screen
      action={action}
      footer={
        <>
          <Farewell />
          <Submit title={t('signIn.send')} onPress={submit} />
        </>
      }
    >
      <Text variant="label" tone="accent" style={styles.brand}>
        {t('app.name')}
      </Text>
      <View style={{ paddingTop: headroom, paddingBottom: headroom / 3 }}>
        <Vehicle classCode="SEDAN" width={Math.min(width, size.column) - 2 * space.gutter} />
      </View>
      <View style={layout.stack}>
        <Title>{t('signIn.title')}</Title>
        <Text tone="muted">{t('signIn.promise')}</Text>
      </View>
      <FormField
        control={control}
        name="email"
        label={t('signIn.email')}
        placeholder={t('signIn.emailExample')}
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ brand: { marginTop: space.xl } });
