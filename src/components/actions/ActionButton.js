/** @import { ButtonProps } from '../Button.js' */
import { Button } from '../Button.js';
import { useActionScope } from './actionContext.js';
import { useGuard } from './useGuard.js';

/**
 * @typedef {ButtonProps & { terms?: unknown[], opensDialog?: boolean }} ActionButtonProps
 *   One that spends money or destroys something names in `terms` whatever a tap agrees to beyond its title.
 */

/**
 * A button that leads to an action. It needs the API.
 * @param {ActionButtonProps} props
 */
export function ActionButton({ terms, opensDialog, disabled, ...button }) {
  const { online } = useActionScope().action;
  const guarded = useGuard(terms && [button.title, ...terms], opensDialog);
  return <Button {...button} disabled={disabled || !online} guarded={guarded} />;
}
