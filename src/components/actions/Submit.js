/** @import { ReactNode } from 'react' */
/** @import { ActionButtonProps } from './ActionButton.js' */
/** @import { StatusProps } from './ActionStatus.js' */
import { ActionButton } from './ActionButton.js';
import { useLocked } from './actionContext.js';
import { ActionStatus } from './ActionStatus.js';

/**
 * The button of a screen's or dialog's action, under the word on how that stands.
 * @param {ActionButtonProps & StatusProps & { children?: ReactNode }} props `children` go between the two.
 */
export function Submit({ notice, remedy, children, ...button }) {
  return (
    <>
      <ActionStatus notice={notice} remedy={remedy} />
      {children}
      <ActionButton {...button} busy={useLocked()} />
    </>
  );
}
