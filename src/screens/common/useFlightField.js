/** @import { TextInput } from 'react-native' */
/** @import { TextFieldProps } from '../../components/TextField.js' */
/** @import { Point } from '../../shared/rules/types.js' */
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../redux/hooks/useStore.js';
import { selectAirportAt } from '../../redux/selectors.js';
import { problemText } from '../../shared/problem.js';
import { flightNumberOf } from '../../shared/trips.js';

/**
 * Drives the `TextField` for a flight's number. `props` is null unless the pickup is in an airport.
 * @param {Point | null} pickup
 * @param {string} typed
 * @param {(typed: string) => void} onChange
 */
export function useFlightField(pickup, typed, onChange) {
  const { t } = useTranslation();
  const airport = useAppSelector((state) => selectAirportAt(state, pickup));
  const ref = useRef(/** @type {TextInput | null} */ (null));
  const [refused, setRefused] = useState(false);
  const number = flightNumberOf(typed);

  /** @type {TextFieldProps} */
  const props = {
    ref,
    label: t('flight.field'),
    placeholder: t('flight.optional'),
    value: typed,
    error: problemText(refused && number === undefined ? 'FLIGHT_INVALID' : null),
    autoCapitalize: 'characters',
    autoComplete: 'off',
    autoCorrect: false,
    enterKeyHint: 'done',
    onChangeText: onChange,
    onBlur() {
      if (number && number !== typed) onChange(number);
    },
  };

  return {
    props: airport ? props : null,
    number,
    focus: () => ref.current?.focus(),
    /** Whether the form may go on. If not, the field says why. */
    check() {
      setRefused(number === undefined);
      if (number === undefined) ref.current?.focus();
      return number !== undefined;
    },
  };
}
