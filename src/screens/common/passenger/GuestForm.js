/** @import { CountryCode } from 'libphonenumber-js/max' */
/** @import { RefObject } from 'react' */
/** @import { Resolver } from 'react-hook-form' */
/** @import { Passenger } from '../../../shared/passengers.js' */
import { yupResolver } from '@hookform/resolvers/yup';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { Button } from '../../../components/Button.js';
import { FormField } from '../../../components/FormField.js';
import { CountryPicker } from '../../../components/profile/CountryPicker.js';
import { Text } from '../../../components/Text.js';
import { useAppSelector } from '../../../redux/hooks/useStore.js';
import { guestNameField, guestPhoneField } from '../../../shared/rules/inputs.js';

/** @typedef {{ passengerName: string, passengerPhone: string, country: CountryCode }} TypedGuest */

const schema = object({
  passengerName: guestNameField.required('GUEST_INCOMPLETE'),
  passengerPhone: guestPhoneField.required('GUEST_INCOMPLETE'),
});

const validate = /** @type {Resolver<TypedGuest, unknown, Passenger>} */ (
  /** @type {unknown} */ (yupResolver(schema, { stripUnknown: true }))
);

/** @type {typeof validate} */
const resolver = (values, _context, options) => validate(values, { country: values.country }, options);

/**
 * @param {{ typed: RefObject<TypedGuest | null>, onDone: (guest: Passenger) => void }} props
 *   `typed` outlives the form, so that closing it loses nothing.
 */
export function GuestForm({ typed, onDone }) {
  const { t } = useTranslation();
  const ownNumber = useAppSelector((state) => state.saved.owner?.phoneE164 ?? '');
  const { control, handleSubmit, setFocus, subscribe } = useForm({
    resolver,
    defaultValues: typed.current ?? {
      passengerName: '',
      passengerPhone: '',
      country: parsePhoneNumberFromString(ownNumber)?.country ?? 'US',
    },
  });
  const { field: country } = useController({ control, name: 'country' });
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => void (typed.current = { ...values }),
      }),
    [typed, subscribe],
  );
  const submit = handleSubmit(onDone);

  return (
    <>
      <FormField
        control={control}
        name="passengerName"
        label={t('passenger.name')}
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        blurOnSubmit={false}
        onSubmitEditing={() => setFocus('passengerPhone')}
      />
      <FormField
        control={control}
        name="passengerPhone"
        label={t('passenger.phone')}
        autoComplete="off"
        inputMode="tel"
        onSubmitEditing={() => submit()}
        before={<CountryPicker country={country.value} onPick={country.onChange} />}
      />
      <Text variant="small" tone="muted">
        {t('passenger.texts')}
      </Text>
      <Button title={t('passenger.use')} onPress={submit} />
    </>
  );
}
