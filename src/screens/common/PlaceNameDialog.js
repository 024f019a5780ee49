/** @import { Action } from '../../redux/actions/perform.js' */
/** @import { SavedPlace } from '../../shared/rules/types.js' */
/** @import { ChosenPlace } from '../../shared/types.js' */
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { Submit } from '../../components/actions/Submit.js';
import { Dialog } from '../../components/Dialog.js';
import { FormField } from '../../components/FormField.js';
import { Text } from '../../components/Text.js';
import { useAction } from '../../redux/hooks/useAction.js';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { labelField } from '../../shared/rules/inputs.js';
import { addressOf } from '../../shared/text/format.js';
import { showMessage } from '../../shared/toast.js';

const schema = object({ label: labelField });

/**
 * Asks for a place's name, to save the place or to rename it.
 * @param {object} props
 * @param {string} props.title
 * @param {ChosenPlace} props.place
 * @param {(label: string) => Action<SavedPlace>} props.save
 * @param {() => void} props.onSaved
 * @param {() => void} props.onClose
 */
export function PlaceNameDialog({ title, place, save, onSaved, onClose }) {
  const locale = useLocale();
  const { t } = locale;
  const action = useAction();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(schema),
    defaultValues: { label: place.label ?? '' },
  });
  const submit = handleSubmit(({ label }) =>
    action.run(save(label), {
      onDone(saved) {
        showMessage(t('places.saved', { label: saved.label }));
        onSaved();
      },
    }),
  );
  return (
    <Dialog title={title} action={action} onClose={onClose}>
      <Text tone="muted">{addressOf(locale, place)}</Text>
      <FormField
        control={control}
        name="label"
        label={t('places.name')}
        placeholder={t('places.nameExample')}
        autoFocus
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
      <Submit title={t('common.save')} disabled={action.problem?.code === 'PLACE_GONE'} onPress={submit} />
    </Dialog>
  );
}
