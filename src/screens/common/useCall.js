/** @import { Reservation } from '../../shared/rules/types.js' */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../redux/hooks/useNow.js';
import { useAppSelector } from '../../redux/hooks/useStore.js';
import { selectMarkets } from '../../redux/selectors.js';
import { dial } from '../../shared/device/dialler.js';
import { MINUTE } from '../../shared/rules/limits.js';
import { numberToCall } from '../../shared/rules/relay.js';
import { formatPhone } from '../../shared/text/formatPhone.js';

/**
 * How to ring about a ride, or null if nobody has given a number. It needs no connection to the API.
 * @param {Reservation} ride
 */
export function useCall(ride) {
  const { t } = useTranslation();
  const number = numberToCall(ride, useAppSelector(selectMarkets), useNow(MINUTE));
  const [failed, setFailed] = useState(false);
  if (!number) return null;
  return {
    title: t(number === ride.relay.phone ? 'contact.call' : 'contact.callDispatch'),
    start() {
      setFailed(false);
      return dial(number).catch(() => setFailed(true));
    },
    failure: failed && t('contact.cannotCall', { number: formatPhone(number) }),
  };
}
