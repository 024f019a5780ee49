/** @import { UseFormReturn } from 'react-hook-form' */
/** @import { ProfileChanges, ProfileValues } from '../../shared/types.js' */
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '../FormField.js';
import { CountryPicker } from './CountryPicker.js';

/** @param {{ form: UseFormReturn<ProfileValues, unknown, ProfileChanges>, onSubmit: () => void }} props */
export function ProfileFields({ form, onSubmit }) {
  const { t } = useTranslation();
  const { field: country } = useController({ control: form.control, name: 'country' });
  const name = /** @type {const} */ ({
    control: form.control,
    autoCapitalize: 'words',
    autoCorrect: false,
    enterKeyHint: 'next',
    blurOnSubmit: false,
  });
  return (
    <>
      <FormField
        {...name}
        name="firstName"
        label={t('profile.firstName')}
        autoComplete="given-name"
        onSubmitEditing={() => form.setFocus('lastName')}
      />
      <FormField
        {...name}
        name="lastName"
        label={t('profile.lastName')}
        placeholder={t('common.optional')}
        autoComplete="family-name"
        onSubmitEditing={() => form.setFocus('phoneE164')}
      />
      <FormField
        control={form.control}
        name="phoneE164"
        label={t('profile.phone')}
        autoComplete="tel"
        inputMode="tel"
        onSubmitEditing={onSubmit}
        before={<CountryPicker country={country.value} onPick={country.onChange} />}
      />
    </>
  );
}
