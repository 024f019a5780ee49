import { passkeysWorkFor } from '../../shared/device/passkeys';
import { useAppSelector } from './useStore.js';

/** Whether the server takes passkeys, and this phone or page can use its domain's. */
export function usePasskeysWork() {
  const domain = useAppSelector((state) => state.connection.passkeyDomain);
  return domain !== null && passkeysWorkFor(domain);
}
