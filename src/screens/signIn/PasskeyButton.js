/** @import { useAction } from '../../redux/hooks/useAction.js' */
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/actions/ActionButton.js';
import { signInWithPasskey } from '../../redux/actions/passkeys.js';
import { passkeysApi } from '../../redux/api/passkeysApi.js';
import { MINUTE } from '../../shared/rules/limits.js';

/** A challenge lasts 5 minutes, and the rider needs some of them. */
const FRESH_FOR = 3 * MINUTE;

/**
 * Has a challenge ready, so that the system's sheet opens on the tap.
 * @param {{ action: ReturnType<typeof useAction> }} props
 */
export function PasskeyButton({ action }) {
  const { t } = useTranslation();
  const {
    data,
    isFetching,
    isError,
    fulfilledTimeStamp = 0,
    refetch,
  } = passkeysApi.useSignInChallengeQuery(undefined, { refetchOnMountOrArgChange: true });

  function signIn() {
    const isUsable = !isFetching && !isError && Date.now() - fulfilledTimeStamp < FRESH_FOR;
    action.run(signInWithPasskey(isUsable ? data : undefined), { onRefused: refetch });
  }

  return (
    <ActionButton
      kind="quiet"
      title={t('passkeys.signIn')}
      busy={action.phase !== 'idle' && action.name === 'signInWithPasskey'}
      onPress={signIn}
    />
  );
}
