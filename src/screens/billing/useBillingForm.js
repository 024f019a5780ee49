/** @import { Action } from '../../redux/actions/perform.js' */
/** @import { ReceiptChanges } from '../../redux/api/paperworkApi.js' */
import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { useAction } from '../../redux/hooks/useAction.js';
import { billingField, expenseReferenceField } from '../../shared/rules/inputs.js';
import { showMessage } from '../../shared/toast.js';

const resolver = yupResolver(
  object({ billingDetails: billingField, expenseReference: expenseReferenceField }),
);

/**
 * A field follows the server's copy until the rider types in it, and only such fields are sent.
 * @param {ReceiptChanges} saved
 * @param {(changes: ReceiptChanges) => Action<unknown>} save
 * @param {string} savedMessage
 */
export function useBillingForm(saved, save, savedMessage) {
  const navigation = useNavigation();
  const action = useAction();
  const form = useForm({
    resolver,
    mode: 'onChange',
    values: { billingDetails: saved.billingDetails ?? '', expenseReference: saved.expenseReference ?? '' },
    resetOptions: { keepDirtyValues: true },
  });
  const { dirtyFields } = form.formState;

  const submit = form.handleSubmit((values) => {
    const changes = Object.entries(values).filter(([name]) => name in dirtyFields);
    return action.run(save(Object.fromEntries(changes)), {
      onDone() {
        showMessage(savedMessage);
        navigation.goBack();
      },
    });
  });

  return { form, action, changed: Object.keys(dirtyFields).length > 0, submit: () => submit() };
}
