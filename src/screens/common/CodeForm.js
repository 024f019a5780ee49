/** @import { Action } from '../../redux/actions/perform.js' */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../components/actions/ActionButton.js';
import { Submit } from '../../components/actions/Submit.js';
import { CodeCells } from '../../components/profile/CodeCells.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { useAction } from '../../redux/hooks/useAction.js';
import { useAppSelector } from '../../redux/hooks/useStore.js';
import { problemText } from '../../shared/problem.js';
import { codeField } from '../../shared/rules/inputs.js';
import { showMessage } from '../../shared/toast.js';

/** After any other refusal the same code is worth sending again. */
const USELESS_CODE = ['CODE_WRONG', 'CODE_EXPIRED'];

/**
 * The screen on which a rider proves an address. The last digit sends the code.
 * @template Result
 * @param {object} props
 * @param {string} props.email
 * @param {string} props.submitTitle
 * @param {(proof: { email: string, code: string }) => Action<Result>} props.prove
 * @param {(email: string) => Action<unknown>} props.resend
 * @param {(result: Result) => void} [props.onProved]
 * @param {() => void} props.onBack
 */
export function CodeForm({ email, submitTitle, prove, resend, onProved, onBack }) {
  const { t } = useTranslation();
  const action = useAction();
  const mailStaysLocal = useAppSelector((state) => state.connection.standIns.mail);
  const [code, setCode] = useState('');
  const [incomplete, setIncomplete] = useState(false);

  /** @param {string} typed */
  function submit(typed) {
    if (!codeField.isValidSync(typed)) return setIncomplete(true);
    action.run(prove({ email, code: typed }), {
      onDone: onProved,
      onRefused: (problem) => USELESS_CODE.includes(problem.code) && setCode(''),
    });
  }

  /** @param {string} typed */
  function show(typed) {
    setCode(typed);
    setIncomplete(false);
    action.dismiss();
  }

  /** @param {string} typed */
  function type(typed) {
    if (typed === code) return;
    show(typed);
    if (codeField.isValidSync(typed)) submit(typed);
  }

  const sendAnother = () =>
    action.run(resend(email), {
      onDone() {
        show('');
        showMessage(t('signIn.resent'));
      },
    });

  return (
    <Screen
      title={t('signIn.codeTitle')}
      action={action}
      onBack={onBack}
      footer={
        <Submit
          title={submitTitle}
          notice={incomplete && !action.problem && problemText('CODE_INVALID')}
          onPress={() => submit(code)}
        />
      }
    >
      <Text tone="muted">{t('signIn.codeSent', { email })}</Text>
      <CodeCells code={code} onChange={type} onSubmit={() => submit(code)} />
      {mailStaysLocal && (
        <Text variant="small" tone="muted">
          {t('signIn.sandboxHint')}
        </Text>
      )}
      <ActionButton
        kind="link"
        title={t('signIn.resend')}
        terms={[]}
        onPress={sendAnother}
        style={styles.resend}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ resend: { alignSelf: 'flex-start' } });
