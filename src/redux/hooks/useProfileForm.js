/** @import { CountryCode } from 'libphonenumber-js/max' */
/** @import { User } from '../../shared/rules/types.js' */
import { yupResolver } from '@hookform/resolvers/yup';
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { problemText } from '../../shared/problem.js';
import { profileSchema } from '../../shared/rules/inputs.js';
import { accountApi } from '../api/accountApi.js';
import { useAppSelector } from './useStore.js';

/** @returns {CountryCode} */
function phoneRegion() {
  const region = /-([A-Z]{2})\b/.exec(Intl.DateTimeFormat().resolvedOptions().locale)?.[1];
  return region && isSupportedCountry(region) ? region : 'US';
}

/** @param {User | null} user */
function formOf(user) {
  const phone = parsePhoneNumberFromString(user?.phoneE164 ?? '');
  return {
    country: phone?.country ?? phoneRegion(),
    values: {
      firstName: user?.firstName ?? '',
      lastName: user?.lastName ?? '',
      phoneE164: (phone?.country ? phone.formatNational() : user?.phoneE164) ?? '',
    },
  };
}

/**
 * The rider's name and number, for first setting them up and for changing them.
 * @param {() => void} [onSaved]
 */
export function useProfileForm(onSaved) {
  const owner = useAppSelector((state) => state.saved.owner);
  const stored = formOf(owner);
  const [pickedCountry, setPickedCountry] = useState(/** @type {CountryCode | null} */ (null));
  const country = pickedCountry ?? stored.country;
  const [saveProfile, { error, isLoading }] = accountApi.useSaveProfileMutation();
  const form = useForm({
    resolver: yupResolver(profileSchema),
    context: { country },
    defaultValues: stored.values,
  });

  const submit = form.handleSubmit(async (values) => {
    const { data } = await saveProfile(values);
    if (!data) return;
    form.reset(formOf(data).values);
    setPickedCountry(null);
    onSaved?.();
  });

  return {
    fields: { form, country, onCountry: setPickedCountry, onSubmit: () => submit() },
    email: owner?.email ?? '',
    changed: form.formState.isDirty || country !== stored.country,
    saving: isLoading,
    failure: problemText(error),
  };
}
