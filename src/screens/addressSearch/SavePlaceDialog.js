/** @import { Place } from '../../shared/rules/types.js' */
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { Button } from '../../components/Button.js';
import { Dialog } from '../../components/Dialog.js';
import { FormField } from '../../components/FormField.js';
import { Text } from '../../components/Text.js';
import { placesApi } from '../../redux/api/placesApi.js';
import { asProblem } from '../../shared/problem.js';
import { labelField } from '../../shared/rules/inputs.js';
import { showMessage } from '../../shared/toast.js';

const schema = object({ label: labelField });

/** @param {{ place: Place, onSaved: () => void, onClose: () => void }} props */
export function SavePlaceDialog({ place, onSaved, onClose }) {
  const { t } = useTranslation();
  const [savePlace, { isLoading }] = placesApi.useSavePlaceMutation();
  const { control, handleSubmit, setError } = useForm({
    resolver: yupResolver(schema),
    defaultValues: { label: '' },
  });
  const submit = handleSubmit(async ({ label }) => {
    const { error } = await savePlace({ ...place, label });
    if (error) return setError('label', { message: asProblem(error).code });
    showMessage(t('places.saved', { label }));
    onSaved();
  });
  return (
    <Dialog title={t('places.saveAs')} onClose={onClose}>
      <Text tone="muted">{place.address}</Text>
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
      <Button title={t('common.save')} busy={isLoading} onPress={submit} />
    </Dialog>
  );
}
