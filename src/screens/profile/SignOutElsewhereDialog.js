import { useTranslation } from 'react-i18next';
import { Submit } from '../../components/actions/Submit.js';
import { Dialog } from '../../components/Dialog.js';
import { Pending } from '../../components/Pending.js';
import { Section } from '../../components/Section.js';
import { Text } from '../../components/Text.js';
import { signOutElsewhere } from '../../redux/actions/account.js';
import { useAction } from '../../redux/hooks/useAction.js';
import { showMessage } from '../../shared/toast.js';
import { PasskeyChoice } from '../common/PasskeyChoice.js';
import { usePasskeyChoice } from '../common/usePasskeyChoice.js';

/**
 * It asks about passkeys too, or whoever had planted one would sign straight back in.
 * @param {{ onClose: () => void }} props
 */
export function SignOutElsewhereDialog({ onClose }) {
  const { t } = useTranslation();
  const action = useAction();
  const choice = usePasskeyChoice();
  function onDone() {
    showMessage(t('signOut.elsewhereDone'));
    onClose();
  }
  return (
    <Dialog title={t('signOut.elsewhereTitle')} action={action} onClose={onClose}>
      <Text tone="muted">{t('signOut.elsewhereBody')}</Text>
      {!choice.isReady && <Pending error={choice.error} onRetry={choice.refetch} />}
      {choice.passkeys.length > 0 && (
        <Section title={t('passkeys.keepTitle')}>
          <PasskeyChoice choice={choice} keepsOwn />
        </Section>
      )}
      <Submit
        title={t('signOut.elsewhereSubmit')}
        terms={[]}
        disabled={!choice.isReady}
        onPress={() => action.run(signOutElsewhere(choice.keep), { onDone })}
      />
    </Dialog>
  );
}
