/** @import { ScreenProps } from '../../shared/types.js' */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';
import { ActionButton } from '../../components/actions/ActionButton.js';
import { Submit } from '../../components/actions/Submit.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { sendCode, signIn } from '../../redux/actions/account.js';
import { useAction } from '../../redux/hooks/useAction.js';
import { useAppSelector } from '../../redux/hooks/useStore.js';
import { problemText } from '../../shared/problem.js';
import { codeField } from '../../shared/rules/inputs.js';
import { LIMITS } from '../../shared/rules/limits.js';
import { colors, layout, space } from '../../shared/theme.js';
import { showMessage } from '../../shared/toast.js';

/** Room for a pasted code with spaces or a dash in it. */
const LONGEST_PASTE = 3 * LIMITS.codeLength;

/** @param {ScreenProps<'SignInCode'>} props */
export function CodeScreen({ navigation, route }) {
  const { email } = route.params;
  const { t } = useTranslation();
  const action = useAction();
  const mailStaysLocal = useAppSelector((state) => state.connection.standIns.mail);
  const [code, setCode] = useState('');
  const [incomplete, setIncomplete] = useState(false);

  /** @param {string} typed */
  function submit(typed) {
    if (codeField.isValidSync(typed)) action.run(signIn({ email, code: typed }));
    else setIncomplete(true);
  }

  /** @param {string} typed */
  function show(typed) {
    setCode(typed);
    setIncomplete(false);
    action.dismiss();
  }

  /** @param {string} text */
  function type(text) {
    const typed = codeField.cast(text).slice(0, LIMITS.codeLength);
    if (typed === code) return;
    show(typed);
    if (typed.length === LIMITS.codeLength) submit(typed);
  }

  const resend = () =>
    action.run(sendCode(email), {
      onDone() {
        show('');
        showMessage(t('signIn.resent'));
      },
    });

  return (
    <Screen
      title={t('signIn.codeTitle')}
      action={action}
      onBack={navigation.goBack}
      footer={
        <Submit
          title={t('signIn.submit')}
          notice={incomplete && !action.problem && problemText('CODE_INVALID')}
          onPress={() => submit(code)}
        />
      }
    >
      <Text tone="muted">{t('signIn.codeSent', { email })}</Text>
      <CodeField
        aria-label={t('signIn.code')}
        value={code}
        onChangeText={type}
        onSubmitEditing={() => submit(code)}
        cellCount={LIMITS.codeLength}
        maxLength={LONGEST_PASTE}
        readOnly={action.phase !== 'idle'}
        autoFocus
        inputMode="numeric"
        keyboardAppearance="dark"
        autoComplete="one-time-code"
        rootStyle={styles.cells}
        textInputStyle={styles.input}
        renderCell={({ index, symbol, isFocused }) => (
          <View key={index} aria-hidden style={[layout.field, styles.cell, isFocused && styles.focused]}>
            <Text variant="heading" figures>
              {symbol}
            </Text>
          </View>
        )}
      />
      {mailStaysLocal && (
        <Text variant="small" tone="muted">
          {t('signIn.sandboxHint')}
        </Text>
      )}
      <ActionButton
        kind="link"
        title={t('signIn.resend')}
        terms={[]}
        onPress={resend}
        style={styles.resend}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  cells: { gap: space.sm },
  // The cells show the digits; the real input lies unseen over them.
  input: { color: 'transparent' },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 0 },
  focused: { borderColor: colors.accent },
  resend: { alignSelf: 'flex-start' },
});
