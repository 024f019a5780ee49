/** @import { NoticeAction } from '../../components/Notice.js' */
/** @import { Alert } from './alerts.js' */
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { Dialog } from '../../components/Dialog.js';
import { Notice } from '../../components/Notice.js';
import { useNow } from '../../redux/hooks/useNow.js';
import { useAppSelector } from '../../redux/hooks/useStore.js';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { shortName } from '../../shared/passengers.js';
import { screenFor } from '../../shared/rides.js';
import { MINUTE } from '../../shared/rules/limits.js';
import { capitalised, pickupTime } from '../../shared/text/format.js';
import { alertText, selectAlerts } from './alerts.js';

/** @param {Alert} alert */
function screenOf({ ride, kind }) {
  if (kind === 'message') return 'Messages';
  return kind === 'paymentNeeded' || kind === 'bankAsks' ? screenFor(ride) : 'RideStatus';
}

/** @param {{ alert: Alert, brief?: boolean, more?: NoticeAction | false }} props */
function RideAlert({ alert, brief, more }) {
  const locale = useLocale();
  const navigation = useNavigation();
  const { ride, kind } = alert;
  const name = ride.passengerName;
  const isCalm = kind === 'message' || kind === 'cancellationUnknown' || kind === 'cancelledAsAsked';
  return (
    <Notice
      tone={isCalm ? 'accent' : 'danger'}
      message={alertText(locale, alert, name && brief ? shortName(name) : name)}
      detail={capitalised(pickupTime(locale, ride, brief ? 'briefDayAndClock' : 'dayAndClock'))}
      brief={brief}
      action={{
        title: locale.t(kind === 'message' ? 'home.read' : 'home.openRide'),
        onPress: () => navigation.navigate(screenOf(alert), { id: ride.id }),
      }}
      otherAction={more}
    />
  );
}

/** @type {(some: Alert[], others: Alert[]) => boolean} */
const areSame = (some, others) =>
  some.length === others.length && some.every((alert, place) => shallowEqual(alert, others[place]));

/** Only the most urgent alert takes room from the booking. The others are counted beside it, a tap away. */
export function RideAlerts() {
  const { t } = useTranslation();
  const now = useNow(MINUTE);
  const alerts = useAppSelector((state) => selectAlerts(state, now), areSame);
  const focused = useIsFocused();
  const [showsAll, setShowsAll] = useState(false);
  if (showsAll && (!focused || alerts.length === 0)) setShowsAll(false);
  if (alerts.length === 0) return null;

  const [first, ...others] = alerts;
  const more = { title: t('home.moreAlerts', { number: others.length }), onPress: () => setShowsAll(true) };
  return (
    <>
      <RideAlert brief alert={first} more={others.length > 0 && more} />
      {showsAll && (
        <Dialog title={t('home.allAlerts')} onClose={() => setShowsAll(false)}>
          {alerts.map((alert) => (
            <RideAlert key={alert.ride.id + alert.kind} alert={alert} />
          ))}
        </Dialog>
      )}
    </>
  );
}
