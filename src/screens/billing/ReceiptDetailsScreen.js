/** @import { Reservation } from '../../shared/rules/types.js' */
/** @import { ScreenProps } from '../../shared/types.js' */
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DiscardGuard } from '../../components/actions/DiscardGuard.js';
import { Submit } from '../../components/actions/Submit.js';
import { Button } from '../../components/Button.js';
import { FormField } from '../../components/FormField.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { MissingRide } from '../../components/trip/MissingRide.js';
import { changeReceipt } from '../../redux/actions/billing.js';
import { useAppSelector } from '../../redux/hooks/useStore.js';
import { useLiveRide } from '../common/useLiveRide.js';
import { BillingField } from './BillingField.js';
import { useBillingForm } from './useBillingForm.js';

/** @param {{ ride: Reservation, onBack: () => void }} props */
function ReceiptDetails({ ride: { id, charge }, onBack }) {
  const { t } = useTranslation();
  const inProfile = useAppSelector(({ saved }) => saved.owner?.billingDetails);
  const { form, action, changed, submit } = useBillingForm(
    { billingDetails: charge.customer.billingDetails, expenseReference: charge.expenseReference },
    (changes) => changeReceipt(id, changes),
    t('billing.receiptSaved'),
  );
  const { control, setValue } = form;
  const typed = useWatch({ control, name: 'billingDetails' });
  return (
    <Screen
      title={t('billing.receiptTitle')}
      action={action}
      onBack={onBack}
      footer={<Submit title={t('common.save')} disabled={!changed} onPress={submit} />}
    >
      <Text tone="muted">{t('billing.onlyThis', { number: charge.receiptNumber })}</Text>
      <FormField
        control={control}
        name="expenseReference"
        label={t('billing.reference')}
        placeholder={t('billing.referenceExample')}
        autoCorrect={false}
      />
      <BillingField control={control} />
      {Boolean(inProfile) && !typed && (
        <Button
          kind="quiet"
          title={t('billing.fromProfile')}
          onPress={() => setValue('billingDetails', inProfile, { shouldDirty: true })}
        />
      )}
      <DiscardGuard when={changed} />
    </Screen>
  );
}

/** @param {ScreenProps<'ReceiptDetails'>} props */
export function ReceiptDetailsScreen({ navigation, route }) {
  const { ride, loading } = useLiveRide(route.params.id);
  return ride ? (
    <ReceiptDetails ride={ride} onBack={navigation.goBack} />
  ) : (
    <MissingRide loading={loading} onBack={navigation.goBack} />
  );
}
