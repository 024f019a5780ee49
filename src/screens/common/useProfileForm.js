/** @import { CountryCode } from 'libphonenumber-js/max' */
/** @import { Resolver } from 'react-hook-form' */
/** @import { User } from '../../shared/rules/types.js' */
/** @import { ProfileChanges, ProfileValues } from '../../shared/types.js' */
import { yupResolver } from '@hookform/resolvers/yup';
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { nameOrderIn } from '../../components/profile/ProfileFields.js';
import { saveProfile } from '../../redux/actions/account.js';
import { useAction } from '../../redux/hooks/useAction.js';
import { useAppSelector } from '../../redux/hooks/useStore.js';
import { phoneRegion } from '../../shared/device/phoneLocale.js';
import { profileFields } from '../../shared/rules/inputs.js';
import { i18n } from '../../shared/text/i18n.js';

/** @returns {CountryCode} */
function phoneCountry() {
  const region = phoneRegion();
  return region && isSupportedCountry(region) ? region : 'US';
}

/**
 * @param {User | null} user
 * @returns {ProfileValues}
 */
function valuesOf(user) {
  const phone = parsePhoneNumberFromString(user?.phoneE164 ?? '');
  return {
    firstName: user?.firstName ?? '',
    lastName: user?.lastName ?? '',
    phoneE164: (phone?.country ? phone.formatNational() : user?.phoneE164) ?? '',
    country: phone?.country ?? phoneCountry(),
  };
}

/**
 * Checks and returns only what the rider changed or has yet to give. So a number stored under older
 * rules stops nothing, and another device's change is not undone.
 * @param {ProfileValues} values
 * @param {ProfileValues} opened
 */
function schemaFor(values, opened) {
  const changed = (/** @type {keyof ProfileValues} */ name) => values[name] !== opened[name];
  const { firstName, lastName, phoneE164 } = profileFields;
  const names = nameOrderIn(i18n.language);
  const hasName = names.some((name) => profileFields[name].cast(values[name]));
  return object({
    ...(changed('firstName') && { firstName }),
    ...(changed('lastName') && { lastName }),
    ...(!hasName && { [names[0]]: profileFields[names[0]].required('NAME_REQUIRED') }),
    ...((changed('phoneE164') || changed('country') || !opened.phoneE164) && { phoneE164 }),
  });
}

/**
 * The rider's name and number, for first setting them up and for changing them.
 * @param {() => void} [onSaved]
 */
export function useProfileForm(onSaved) {
  const owner = useAppSelector((state) => state.saved.owner);
  const action = useAction();

  /** @type {Resolver<ProfileValues, unknown, ProfileChanges>} */
  function resolver(values, _context, options) {
    const schema = schemaFor(values, /** @type {ProfileValues} */ (form.formState.defaultValues));
    const validate = /** @type {typeof resolver} */ (
      /** @type {unknown} */ (yupResolver(schema, { stripUnknown: true }))
    );
    return validate(values, { country: values.country }, options);
  }
  const form = useForm({ resolver, defaultValues: valuesOf(owner) });
  const { reset, formState } = form;
  const changed = formState.isDirty;

  // Until the rider types, the form follows the account.
  useEffect(() => {
    if (!changed && owner?.phoneE164) reset(valuesOf(owner));
  }, [changed, owner, reset]);

  const submit = form.handleSubmit((changes) =>
    action.run(saveProfile(changes), {
      onDone(user) {
        reset(valuesOf(user));
        onSaved?.();
      },
    }),
  );

  return { fields: { form, onSubmit: () => submit() }, email: owner?.email ?? '', changed, action };
}
