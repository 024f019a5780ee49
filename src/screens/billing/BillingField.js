/** @import { useBillingForm } from './useBillingForm.js' */
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../components/FormField.js';
import { characterCount } from '../../shared/rules/inputs.js';
import { LIMITS } from '../../shared/rules/limits.js';

/** @param {Pick<ReturnType<typeof useBillingForm>['form'], 'control'>} props */
export function BillingField({ control }) {
  const { t } = useTranslation();
  const used = characterCount(useWatch({ control, name: 'billingDetails' }) ?? '');
  return (
    <FormField
      control={control}
      name="billingDetails"
      label={t('billing.details')}
      placeholder={t('billing.detailsExample')}
      counter={t('trip.noteCount', { used, most: LIMITS.billingLength })}
      multiline
      numberOfLines={4}
    />
  );
}
