import { useState } from 'react';
import { passkeysApi } from '../../redux/api/passkeysApi.js';
import { useAppSelector } from '../../redux/hooks/useStore.js';

/** Which passkeys to keep. The list is read afresh, since one that it lacks is not kept. */
export function usePasskeyChoice() {
  const areOff = useAppSelector((state) => state.connection.passkeyDomain === null);
  const { currentData, error, refetch } = passkeysApi.usePasskeysQuery(undefined, {
    skip: areOff,
    refetchOnMountOrArgChange: true,
  });
  const [dropped, setDropped] = useState(/** @type {string[]} */ ([]));
  const passkeys = currentData?.passkeys;
  return {
    passkeys,
    error,
    refetch,
    isReady: areOff || passkeys !== undefined,
    keep: passkeys?.map(({ id }) => id).filter((id) => !dropped.includes(id)),
    /** @type {(id: string, isKept: boolean) => void} */
    choose: (id, isKept) =>
      setDropped((ids) => (isKept ? ids.filter((other) => other !== id) : [...ids, id])),
  };
}
