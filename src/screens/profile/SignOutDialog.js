import { useTranslation } from 'react-i18next';
import { useGuard } from '../../components/actions/useGuard.js';
import { Button } from '../../components/Button.js';
import { Dialog } from '../../components/Dialog.js';
import { leave } from '../../redux/actions/account.js';
import { useAction } from '../../redux/hooks/useAction.js';
import { UnsentWarning } from '../common/UnsentWarning.js';

/**
 * Unlike `Submit` it works offline, which is when messages are unsent.
 * @param {{ onPress: () => unknown }} props
 */
function SignOutButton({ onPress }) {
  const { t } = useTranslation();
  return <Button kind="danger" title={t('signOut.anyway')} guarded={useGuard([])} onPress={onPress} />;
}

/** @param {{ onClose: () => void }} props */
export function SignOutDialog({ onClose }) {
  const { t } = useTranslation();
  const action = useAction();
  return (
    <Dialog title={t('signOut.title')} action={action} onClose={onClose}>
      <UnsentWarning />
      <SignOutButton onPress={() => action.run(leave())} />
      <Button leaves title={t('signOut.stay')} onPress={onClose} />
    </Dialog>
  );
}
