/** @import { Reservation } from '../shared/rules/types.js' */
/** @import { ScreenProps } from '../shared/types.js' */
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button.js';
import { Notice } from '../components/Notice.js';
import { Screen } from '../components/Screen.js';
import { Section } from '../components/Section.js';
import { Text } from '../components/Text.js';
import { RideLine } from '../components/trip/RideLine.js';
import { accountApi } from '../redux/api/accountApi.js';
import { ridesApi } from '../redux/api/ridesApi.js';
import { useNow } from '../redux/hooks/useNow.js';
import { useAppDispatch, useAppSelector } from '../redux/hooks/useStore.js';
import { selectOnline, selectUpcomingRides } from '../redux/selectors.js';
import { signOut } from '../redux/thunks/session.js';
import { useFeeRise } from '../shared/hooks/useFeeRise.js';
import { problemText } from '../shared/problem.js';
import { canCancel, cancellationFee } from '../shared/rules/changes.js';
import { formatMoney } from '../shared/rules/money.js';
import { showMessage } from '../shared/toast.js';

/** @param {ScreenProps<'DataDeletion'>} props */
export function DataDeletionScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const online = useAppSelector(selectOnline);
  const rides = useAppSelector(selectUpcomingRides);
  const now = useNow();
  const { isFetching } = ridesApi.useUpcomingRidesQuery(undefined, { refetchOnMountOrArgChange: true });
  const [requestDeletion, { error, isLoading }] = accountApi.useRequestDeletionMutation();
  const expectedFees = Object.fromEntries(rides.map((ride) => [ride.id, cancellationFee(ride, now)]));
  const { rose, unread } = useFeeRise(Object.values(expectedFees).reduce((sum, fee) => sum + fee, 0));

  async function submit() {
    const reply = await requestDeletion({ expectedFees });
    if (reply.error) return;
    showMessage(t('deletion.done'));
    await dispatch(signOut());
  }

  /** @param {Reservation} ride */
  function consequenceFor(ride) {
    if (!canCancel(ride)) return t('deletion.underWay');
    const fee = expectedFees[ride.id];
    return fee > 0
      ? t('deletion.cancelledFor', { fee: formatMoney(fee, ride.fare.currency) })
      : t('deletion.cancelledFree');
  }

  return (
    <Screen
      title={t('deletion.title')}
      onBack={navigation.goBack}
      footer={
        <>
          <Notice message={problemText(error ?? (rose ? 'FEE_CHANGED' : null))} />
          <Button
            kind="danger"
            title={t('deletion.submit')}
            disabled={!online || isFetching || unread}
            busy={isLoading}
            onPress={submit}
          />
        </>
      }
    >
      <Text>{t('deletion.body')}</Text>
      <Text tone="muted">{t('deletion.kept')}</Text>
      {rides.length > 0 && (
        <Section title={t('deletion.rides')}>
          {rides.map((ride) => (
            <RideLine key={ride.id} ride={ride} consequence={consequenceFor(ride)} />
          ))}
        </Section>
      )}
    </Screen>
  );
}
