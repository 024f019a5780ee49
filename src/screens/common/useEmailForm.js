/** @import { Action } from '../../redux/actions/perform.js' */
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { useAction } from '../../redux/hooks/useAction.js';
import { emailField } from '../../shared/rules/inputs.js';

const schema = object({ email: emailField });

/**
 * Asks for an address and has a code sent to it. A fault of the address itself is shown beside the field.
 * @param {(email: string) => Action<unknown>} send
 * @param {(email: string) => void} onSent
 */
export function useEmailForm(send, onSent) {
  const action = useAction();
  const { control, handleSubmit, setError } = useForm({
    resolver: yupResolver(schema),
    defaultValues: { email: '' },
  });
  const submit = handleSubmit(
    ({ email }) =>
      action.run(send(email), {
        onDone: () => onSent(email),
        onRefused({ code, field }) {
          if (field !== 'email') return;
          action.dismiss();
          setError('email', { message: code });
        },
      }),
    action.dismiss,
  );
  /** @param {() => void} next For a question that comes between a good address and its code. */
  function check(next) {
    action.dismiss();
    return handleSubmit(next)();
  }
  return { action, control, submit, check };
}
