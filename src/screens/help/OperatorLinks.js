/** @import { State } from '../../redux/store.js' */
/** @import { MarketFacts, Reservation } from '../../shared/rules/types.js' */
import { useState } from 'react';
import { Linking } from 'react-native';
import { useGuard } from '../../components/actions/useGuard.js';
import { Notice } from '../../components/Notice.js';
import { Pending } from '../../components/Pending.js';
import { Row } from '../../components/Row.js';
import { Section } from '../../components/Section.js';
import { Text } from '../../components/Text.js';
import { ridesApi } from '../../redux/api/ridesApi.js';
import { useAppSelector } from '../../redux/hooks/useStore.js';
import { selectMarkets } from '../../redux/selectors.js';
import { dial } from '../../shared/device/dialler.js';
import { phoneZone } from '../../shared/device/phoneLocale.js';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { timezoneNamed, wallClockAt } from '../../shared/rules/localTime.js';
import { marketAt, marketServing } from '../../shared/rules/markets.js';
import { translated } from '../../shared/rules/translations.js';
import { formatPhone } from '../../shared/text/formatPhone.js';

/**
 * The market in the phone's zone, or else the one whose clocks are nearest to the phone's.
 * @param {MarketFacts[]} markets
 */
function marketByZone(markets) {
  const zone = timezoneNamed(phoneZone() ?? '');
  if (!zone) return markets.at(0);
  const now = Date.now();
  const clockIn = (/** @type {string} */ timezone) => Date.parse(`${wallClockAt(now, timezone)}Z`);
  const gap = (/** @type {MarketFacts} */ { timezone }) =>
    timezone === zone ? -1 : Math.abs(clockIn(timezone) - clockIn(zone));
  return [...markets].sort((one, other) => gap(one) - gap(other)).at(0);
}

/**
 * The ride's market; else where the rider is, or was last picked up; else the one that the phone's zone suggests.
 * @param {State} state
 * @param {Reservation | undefined} ride
 */
function selectLikeliestMarket(state, ride) {
  const markets = selectMarkets(state);
  const places = [state.whereabouts.here, state.saved.lastPickup];
  return (
    (ride && marketServing(markets, ride)) ??
    places.map((place) => place && marketAt(markets, place)).find(Boolean) ??
    marketByZone(markets)
  );
}

/**
 * How to reach the operator, and what it has published. It needs no connection once the markets are stored.
 * @param {{ ride: Reservation | undefined }} props
 */
export function OperatorLinks({ ride }) {
  const locale = useLocale();
  const { t } = locale;
  const market = useAppSelector((state) => selectLikeliestMarket(state, ride));
  const { error, refetch } = ridesApi.useMarketsQuery();
  const [unopened, setUnopened] = useState(/** @type {string | null} */ (null));
  // These leave the app, and lie under the button that sends a question.
  const guarded = useGuard([]);
  if (!market) return <Pending error={error} onRetry={refetch} />;

  const { name, phone, email, termsUrl, privacyUrl } = translated(locale, market);
  const subject = ride?.reference
    ? `?subject=${encodeURIComponent(t('help.subject', { reference: ride.reference }))}`
    : '';

  /**
   * @param {Promise<unknown>} opening
   * @param {string} address What the rider can take to another device.
   */
  const watch = (opening, address) =>
    opening.then(
      () => setUnopened(null),
      () => setUnopened(address),
    );

  return (
    <>
      <Section title={name}>
        {phone && (
          <Row
            guarded={guarded}
            icon="call-outline"
            title={t('help.call')}
            detail={formatPhone(phone)}
            onPress={() => watch(dial(phone), formatPhone(phone))}
          />
        )}
        {email && (
          <Row
            guarded={guarded}
            icon="mail-outline"
            title={t('help.email')}
            detail={email}
            onPress={() => watch(Linking.openURL(`mailto:${email}${subject}`), email)}
          />
        )}
        {!phone && !email && <Text tone="muted">{t('help.noContact')}</Text>}
        {termsUrl && (
          <Row
            guarded={guarded}
            icon="document-text-outline"
            title={t('help.terms')}
            onPress={() => watch(Linking.openURL(termsUrl), termsUrl)}
          />
        )}
        {privacyUrl && (
          <Row
            guarded={guarded}
            icon="shield-checkmark-outline"
            title={t('help.privacy')}
            onPress={() => watch(Linking.openURL(privacyUrl), privacyUrl)}
          />
        )}
      </Section>
      <Notice message={unopened && t('help.unopened', { address: unopened })} />
    </>
  );
}
