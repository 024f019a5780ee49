import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';
import { Button } from '../../components/Button.js';
import { Notice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { accountApi } from '../../redux/api/accountApi.js';
import { useAppDispatch, useAppSelector } from '../../redux/hooks/useStore.js';
import { startSession } from '../../redux/thunks/session.js';
import { problemText } from '../../shared/problem.js';
import { codeField } from '../../shared/rules/inputs.js';
import { LIMITS } from '../../shared/rules/limits.js';
import { colors, layout, space } from '../../shared/theme.js';
import { showMessage } from '../../shared/toast.js';

/** Room for a pasted code with spaces or a dash in it. */
const LONGEST_PASTE = 3 * LIMITS.codeLength;

/** @param {{ email: string, onBack: () => void }} props */
export function CodeStep({ email, onBack }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const mailStaysLocal = useAppSelector((state) => state.connection.standIns.mail);
  const [redeemCode, redeeming] = accountApi.useRedeemCodeMutation();
  const [sendCode, sending] = accountApi.useSendCodeMutation();
  const [code, setCode] = useState('');
  const [failure, setFailure] = useState(/** @type {string | undefined} */ (undefined));

  /** @param {string} typed */
  async function submit(typed) {
    if (!codeField.isValidSync(typed)) return setFailure(problemText('CODE_INVALID'));
    const { data, error } = await redeemCode({ email, code: typed });
    setFailure(problemText(error));
    if (data) await dispatch(startSession(data)).catch(() => setFailure(t('signIn.keychainFailed')));
  }

  /** @param {string} text */
  function type(text) {
    const typed = codeField.cast(text).slice(0, LIMITS.codeLength);
    if (typed === code) return;
    setCode(typed);
    setFailure(undefined);
    if (typed.length === LIMITS.codeLength) submit(typed);
  }

  async function resend() {
    const { error } = await sendCode({ email });
    setFailure(problemText(error));
    if (error) return;
    setCode('');
    showMessage(t('signIn.resent'));
  }

  return (
    <Screen
      title={t('signIn.codeTitle')}
      onBack={onBack}
      footer={<Button title={t('signIn.submit')} busy={redeeming.isLoading} onPress={() => submit(code)} />}
    >
      <Text tone="muted">{t('signIn.codeSent', { email })}</Text>
      <CodeField
        aria-label={t('signIn.code')}
        value={code}
        onChangeText={type}
        onSubmitEditing={() => submit(code)}
        cellCount={LIMITS.codeLength}
        maxLength={LONGEST_PASTE}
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
      <Notice message={failure} />
      {mailStaysLocal && (
        <Text variant="small" tone="muted">
          {t('signIn.sandboxHint')}
        </Text>
      )}
      <Button
        kind="link"
        title={t('signIn.resend')}
        busy={sending.isLoading}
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
