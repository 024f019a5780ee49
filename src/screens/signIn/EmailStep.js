import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { object } from 'yup';
import { Button } from '../../components/Button.js';
import { FormField } from '../../components/FormField.js';
import { Notice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { Title } from '../../components/Title.js';
import { Vehicle } from '../../components/vehicles/Vehicle.js';
import { accountApi } from '../../redux/api/accountApi.js';
import { problemText } from '../../shared/problem.js';
import { emailField } from '../../shared/rules/inputs.js';
import { layout, size, space } from '../../shared/theme.js';

const schema = object({ email: emailField });

/** @param {{ email: string, onSent: (email: string) => void }} props */
export function EmailStep({ email, onSent }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const [sendCode, { error, isLoading }] = accountApi.useSendCodeMutation();
  const { control, handleSubmit } = useForm({ resolver: yupResolver(schema), defaultValues: { email } });
  const submit = handleSubmit(async (values) => {
    const reply = await sendCode(values);
    if (!reply.error) onSent(values.email);
  });
  const headroom = Math.max(0, height - 600) * 0.45;

  return (
    <Screen
      footer={
        <>
          <Notice message={problemText(error)} />
          <Button title={t('signIn.send')} busy={isLoading} onPress={submit} />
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
