import { useEffect } from 'react';
import { useForeground } from '../../shared/hooks/useForeground.js';
import { MINUTE } from '../../shared/rules/limits.js';
import { forgetRetiredToken, readRetiredTokens } from '../../shared/tokens.js';
import { revokeToken } from '../http.js';
import { repeat, retryDelay } from '../repeat.js';
import { selectOnline } from '../selectors.js';
import { useAppSelector } from './useStore.js';

async function revokeRetiredTokens() {
  for (const token of await readRetiredTokens()) {
    await revokeToken(token);
    await forgetRetiredToken(token);
  }
}

/** Has the API revoke the token of each sign-out, as soon as it can be reached. */
export function useRevocation() {
  const online = useAppSelector(selectOnline);
  const token = useAppSelector((state) => state.session.token);
  const foreground = useForeground();
  useEffect(() => {
    if (!online || !foreground) return;
    let failures = 0;
    return repeat(() =>
      revokeRetiredTokens().then(
        () => null,
        () => retryDelay(failures++, 5 * MINUTE),
      ),
    );
  }, [online, foreground, token]);
}
