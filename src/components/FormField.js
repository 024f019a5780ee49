/** @import { Control, FieldValues, Path } from 'react-hook-form' */
/** @import { TextFieldProps } from './TextField.js' */
import { Controller } from 'react-hook-form';
import { problemText } from '../shared/problem.js';
import { TextField } from './TextField.js';

/**
 * A text field bound to a form whose error messages are problem codes.
 * @template {FieldValues} Values
 * @template Context, Output
 * @param {TextFieldProps & { control: Control<Values, Context, Output>, name: Path<Values>, deps?: Path<Values>[] }} props
 *   `deps` are the fields whose errors a change of this one can end.
 */
export function FormField({ control, name, deps, ...rest }) {
  return (
    <Controller
      control={control}
      name={name}
      rules={{ deps }}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={problemText(fieldState.error?.message)}
          {...rest}
        />
      )}
    />
  );
}
