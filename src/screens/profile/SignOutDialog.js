import { useTranslation } from 'react-i18next';
import { useGuard } from '../../components/actions/useGuard.js';
import { Button } from '../../components/Button.js';
import { Dialog } from '../../components/Dialog.js';
import { Text } from '../../components/Text.js';
import { leave } from '../../redux/actions/account.js';
import { useAction } from '../../redux/hooks/useAction.js';
import { useAppSelector } from '../../redux/hooks/useStore.js';
import { UnsentWarning } from '../common/UnsentWarning.js';

/**
 * Unlike `Submit` it works offline, which is when messages are unsent.
 * @param {{ hasUnsent: boolean, onPress: () => unknown }} props
 */
function SignOutButton({ hasUnsent, onPress }) {
  const { t } = useTranslation();
  const title = t(hasUnsent ? 'signOut.anyway' : 'profile.signOut');
  return <Button kind="danger" title={title} guarded={useGuard([])} onPress={onPress} />;
}

/** @param {{ onClose: () => void }} props */
export function SignOutDialog({ onClose }) {
  const { t } = useTranslation();
  const action = useAction();
  const hasUnsent = useAppSelector((state) => state.saved.outbox.length > 0);
  return (
    <Dialog title={t('signOut.title')} action={action} onClose={onClose}>
      {hasUnsent ? <UnsentWarning /> : <Text tone="muted">{t('signOut.noneUnsent')}</Text>}
      <SignOutButton hasUnsent={hasUnsent} onPress={() => action.run(leave())} />
      <Button leaves title={t('signOut.stay')} onPress={onClose} />
    </Dialog>
  );
}
