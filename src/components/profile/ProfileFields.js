/** @import { UseFormReturn } from 'react-hook-form' */
/** @import { ProfileChanges, ProfileValues } from '../../shared/types.js' */
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '../FormField.js';
import { CountryPicker } from './CountryPicker.js';

/**
 * Japanese forms ask for the family name first.
 * @param {string} language
 * @returns {('firstName' | 'lastName')[]}
 */
export const nameOrderIn = (language) =>
  language === 'ja' ? ['lastName', 'firstName'] : ['firstName', 'lastName'];

/** @param {{ form: UseFormReturn<ProfileValues, unknown, ProfileChanges>, onSubmit: () => void }} props */
export function ProfileFields({ form, onSubmit }) {
  const { t, i18n } = useTranslation();
  const { field: country } = useController({ control: form.control, name: 'country' });
  const order = nameOrderIn(i18n.language);
  return (
    <>
      {order.map((name, index) => (
        <FormField
          key={name}
          control={form.control}
          name={name}
          label={t(`profile.${name}`)}
          deps={order}
          placeholder={index > 0 ? t('common.optional') : undefined}
          autoComplete={name === 'lastName' ? 'family-name' : 'given-name'}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="next"
          blurOnSubmit={false}
          onSubmitEditing={() => form.setFocus(order[index + 1] ?? 'phoneE164')}
        />
      ))}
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
