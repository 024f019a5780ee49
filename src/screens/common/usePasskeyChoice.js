/** @import { Passkey } from '../../shared/rules/types.js' */
import { useState } from 'react';
import { passkeysApi } from '../../redux/api/passkeysApi.js';

/** @param {Passkey} passkey Any other may be an intruder's, whatever it is called. */
const isOwn = ({ signedInHere, addedHere }) => signedInHere || addedHere;

/**
 * Which passkeys to keep: this sign-in's own, and those that the rider switches on. The list is read afresh, since one
 * that it lacks is not kept.
 */
export function usePasskeyChoice() {
  const { currentData, error, refetch } = passkeysApi.usePasskeysQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const [chosen, setChosen] = useState(/** @type {Record<string, boolean>} */ ({}));
  const passkeys = currentData?.passkeys ?? [];
  return {
    passkeys,
    error,
    refetch,
    isReady: currentData !== undefined,
    keep: passkeys.filter((passkey) => chosen[passkey.id] ?? isOwn(passkey)).map(({ id }) => id),
    /** @type {(id: string, isKept: boolean) => void} */
    choose: (id, isKept) => setChosen((before) => ({ ...before, [id]: isKept })),
  };
}
