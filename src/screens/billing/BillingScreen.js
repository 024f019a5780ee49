/** @import { ScreenProps } from '../../shared/types.js' */
import { useTranslation } from 'react-i18next';
import { DiscardGuard } from '../../components/actions/DiscardGuard.js';
import { Submit } from '../../components/actions/Submit.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { saveBilling } from '../../redux/actions/billing.js';
import { useAppSelector } from '../../redux/hooks/useStore.js';
import { BillingField } from './BillingField.js';
import { useBillingForm } from './useBillingForm.js';

/** @param {ScreenProps<'Billing'>} props */
export function BillingScreen({ navigation }) {
  const { t } = useTranslation();
  const billingDetails = useAppSelector(({ saved }) => saved.owner?.billingDetails);
  const { form, action, changed, submit } = useBillingForm(
    { billingDetails },
    saveBilling,
    t('billing.saved'),
  );
  return (
    <Screen
      title={t('billing.details')}
      action={action}
      onBack={navigation.goBack}
      footer={<Submit title={t('common.save')} disabled={!changed} onPress={submit} />}
    >
      <BillingField control={form.control} />
      <Text variant="small" tone="muted">
        {t('billing.purpose')}
      </Text>
      <DiscardGuard when={changed} />
    </Screen>
  );
}
