/** @import { ActionState } from '../../shared/types.js' */
/** @import { usePasskeyChoice } from '../common/usePasskeyChoice.js' */
import { useTranslation } from 'react-i18next';
import { Submit } from '../../components/actions/Submit.js';
import { Dialog } from '../../components/Dialog.js';
import { Text } from '../../components/Text.js';
import { canRenamePasskeys } from '../../shared/device/passkeys';
import { PasskeyChoice } from '../common/PasskeyChoice.js';

/** @param {{ choice: ReturnType<typeof usePasskeyChoice>, action: ActionState, onChosen: () => void, onClose: () => void }} props */
export function KeepPasskeysDialog({ choice, action, onChosen, onClose }) {
  const { t } = useTranslation();
  return (
    <Dialog title={t('passkeys.keepTitle')} action={action} onClose={onClose}>
      <PasskeyChoice choice={choice} />
      {choice.keep.length > 0 && !canRenamePasskeys() && (
        <Text variant="small" tone="muted">
          {t('changeEmail.notRenamed')}
        </Text>
      )}
      <Submit title={t('changeEmail.proceed')} terms={[]} onPress={onChosen} />
    </Dialog>
  );
}
