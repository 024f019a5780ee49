/** @import { ActionState } from '../../shared/types.js' */
import { createContext, useContext } from 'react';

/**
 * @typedef {object} Scope
 * @property {ActionState} action
 * @property {() => void} onInput Every field and choice calls it when the rider changes it.
 * @property {boolean} covered A dialog lies over this screen.
 * @property {(covered: boolean) => void} setCovered
 */

/** @type {ActionState} */
export const NO_ACTION = { phase: 'idle', online: true };

export const ActionContext = createContext(
  /** @type {Scope} */ ({ action: NO_ACTION, onInput() {}, covered: false, setCovered() {} }),
);

export const useActionScope = () => useContext(ActionContext);

/** @param {ActionState} action */
export const holdsRider = ({ phase }) => phase === 'sending' || phase === 'checking';

/** @param {ActionState} action */
export const isInDoubt = ({ phase }) => phase === 'checking' || phase === 'overdue';

/**
 * Whether a control must wait for the action of its screen or dialog.
 * @param {boolean} [leaves] It only leaves, as Back and Keep do, which is allowed once an outcome is overdue.
 */
export function useLocked(leaves) {
  const { action } = useActionScope();
  return leaves ? holdsRider(action) : action.phase !== 'idle';
}
