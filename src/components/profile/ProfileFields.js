/** @import { CountryCode } from 'libphonenumber-js/max' */
/** @import { UseFormReturn } from 'react-hook-form' */
/** @import { ProfileValues } from '../../shared/types.js' */
import { useTranslation } from 'react-i18next';
import { FormField } from '../FormField.js';
import { CountryPicker } from './CountryPicker.js';

/**
 * @param {object} props
 * @param {UseFormReturn<ProfileValues, { country: CountryCode }>} props.form
 * @param {CountryCode} props.country
 * @param {(country: CountryCode) => void} props.onCountry
 * @param {() => void} props.onSubmit
 */
export function ProfileFields({ form, country, onCountry, onSubmit }) {
  const { t } = useTranslation();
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
        before={<CountryPicker country={country} onPick={onCountry} />}
      />
    </>
  );
}
