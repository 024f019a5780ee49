import { useTranslation } from 'react-i18next';
import { Submit } from '../../components/actions/Submit.js';
import { Button } from '../../components/Button.js';
import { Dialog } from '../../components/Dialog.js';
import { Text } from '../../components/Text.js';
import { removePasskey } from '../../redux/actions/passkeys.js';
import { useAction } from '../../redux/hooks/useAction.js';

/** @param {{ id: string, name: string, onClose: () => void }} props */
export function RemovePasskeyDialog({ id, name, onClose }) {
  const { t } = useTranslation();
  const action = useAction();
  return (
    <Dialog title={t('passkeys.removeTitle', { name })} action={action} onClose={onClose}>
      <Text tone="muted">{t('passkeys.removeBody')}</Text>
      <Submit
        kind="danger"
        title={t('common.remove')}
        terms={[]}
        onPress={() => action.run(removePasskey(id), { onDone: onClose })}
      />
      <Button leaves title={t('common.keep')} onPress={onClose} />
    </Dialog>
  );
}
