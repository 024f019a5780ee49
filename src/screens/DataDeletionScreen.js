/** @import { Reservation } from '../shared/rules/types.js' */
/** @import { ScreenProps } from '../shared/types.js' */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Submit } from '../components/actions/Submit.js';
import { Screen } from '../components/Screen.js';
import { Section } from '../components/Section.js';
import { Text } from '../components/Text.js';
import { RideLine } from '../components/trip/RideLine.js';
import { requestDeletion } from '../redux/actions/account.js';
import { ridesApi } from '../redux/api/ridesApi.js';
import { useAction } from '../redux/hooks/useAction.js';
import { useNow } from '../redux/hooks/useNow.js';
import { useAppSelector } from '../redux/hooks/useStore.js';
import { selectPastRides, selectUpcomingRides } from '../redux/selectors.js';
import { useHasRisen } from '../shared/hooks/useHasRisen.js';
import { useLocale } from '../shared/hooks/useLocale.js';
import { problemText } from '../shared/problem.js';
import { canCancel, cancellationFee } from '../shared/rules/changes.js';
import { cardName, formatMoney } from '../shared/text/format.js';
import { amountDue } from '../shared/text/rideText.js';

/** @param {ScreenProps<'DataDeletion'>} props */
export function DataDeletionScreen({ navigation }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const action = useAction();
  const rides = useAppSelector(selectUpcomingRides);
  const owing = useAppSelector(selectPastRides).filter(({ charge }) => charge.due > 0);
  const now = useNow();
  const [openedAt] = useState(Date.now);
  const isCurrent = [
    ridesApi.useUpcomingRidesQuery(undefined, { refetchOnMountOrArgChange: true }),
    ridesApi.usePastRidesQuery(null, { refetchOnMountOrArgChange: true }),
  ].every(({ isFetching, fulfilledTimeStamp = 0 }) => !isFetching || fulfilledTimeStamp >= openedAt);
  const expectedFees = Object.fromEntries(rides.map((ride) => [ride.id, cancellationFee(ride, now)]));
  const rose = useHasRisen(Object.values(expectedFees).reduce((sum, fee) => sum + fee, 0));

  /** @param {Reservation} ride */
  function consequenceFor(ride) {
    if (!canCancel(ride)) return t('deletion.underWay');
    const fee = expectedFees[ride.id];
    return fee > 0
      ? t('deletion.cancelledFor', { fee: formatMoney(locale, fee, ride.fare.currency) })
      : t('deletion.cancelledFree');
  }

  return (
    <Screen
      title={t('deletion.title')}
      action={action}
      onBack={navigation.goBack}
      footer={
        <Submit
          kind="danger"
          title={t('deletion.submit')}
          terms={[expectedFees, owing.map((ride) => amountDue(locale, ride))]}
          notice={rose && !action.problem && problemText('FEE_CHANGED')}
          disabled={!isCurrent}
          onPress={() => action.run(requestDeletion(expectedFees))}
        />
      }
    >
      <Text>{t('deletion.body')}</Text>
      <Text tone="muted">{t('deletion.kept')}</Text>
      {owing.length > 0 && (
        <Section title={t('deletion.owed')}>
          {owing.map((ride) => (
            <RideLine
              key={ride.id}
              ride={ride}
              consequence={t('deletion.stillCharged', {
                amount: amountDue(locale, ride),
                card: cardName(locale, ride.card),
              })}
            />
          ))}
        </Section>
      )}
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
