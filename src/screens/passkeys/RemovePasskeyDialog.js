/** @import { Passkey } from '../../shared/rules/types.js' */
import { Submit } from '../../components/actions/Submit.js';
import { Button } from '../../components/Button.js';
import { Dialog } from '../../components/Dialog.js';
import { Text } from '../../components/Text.js';
import { removePasskey } from '../../redux/actions/passkeys.js';
import { useAction } from '../../redux/hooks/useAction.js';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { passkeyName } from '../../shared/passkeyText.js';
import { UnsentWarning } from '../common/UnsentWarning.js';

/** @param {{ passkey: Passkey, onClose: () => void }} props */
export function RemovePasskeyDialog({ passkey, onClose }) {
  const locale = useLocale();
  const { t } = locale;
  const action = useAction();
  return (
    <Dialog
      title={t('passkeys.removeTitle', { name: passkeyName(locale, passkey) })}
      action={action}
      onClose={onClose}
    >
      <Text tone="muted">{t('passkeys.removeBody')}</Text>
      {passkey.signedInHere && (
        <>
          <Text>{t('passkeys.removeOwn')}</Text>
          <UnsentWarning />
        </>
      )}
      <Submit
        kind="danger"
        title={t('common.remove')}
        terms={[]}
        onPress={() => action.run(removePasskey(passkey), { onDone: onClose })}
      />
      <Button leaves title={t('common.keep')} onPress={onClose} />
    </Dialog>
  );
}
