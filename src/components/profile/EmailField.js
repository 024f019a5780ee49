/** @import { Control } from 'react-hook-form' */
import { useTranslation } from 'react-i18next';
import { FormField } from '../FormField.js';

/** @param {{ control: Control<{ email: string }>, label: string, autoFocus?: boolean, onSubmit: () => unknown }} props */
export function EmailField({ onSubmit, ...field }) {
  const { t } = useTranslation();
  return (
    <FormField
      {...field}
      name="email"
      placeholder={t('signIn.emailExample')}
      keyboardType="email-address"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="send"
      onSubmitEditing={() => onSubmit()}
    />
  );
}
