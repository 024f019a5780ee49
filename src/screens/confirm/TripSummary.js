/** @import { CardFace } from '../../shared/rules/types.js' */
/** @import { Draft } from '../../shared/trips.js' */
/** @import { QuotedTrip } from '../../shared/types.js' */
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Pending } from '../../components/Pending.js';
import { ClassSummary } from '../../components/trip/ClassSummary.js';
import { FlightLine } from '../../components/trip/FlightLine.js';
import { Stops } from '../../components/trip/Stops.js';
import { CancellationTerms, PaymentTerms } from '../../components/trip/Terms.js';
import { GuestLine, PickupTime } from '../../components/trip/TripLine.js';
import { useNow } from '../../redux/hooks/useNow.js';
import { useAppSelector } from '../../redux/hooks/useStore.js';
import { selectAirportAt, selectMarketAt, selectRouteIsStandIn } from '../../redux/selectors.js';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { modelsOf } from '../../shared/rateCard.js';
import { FREE_WAITING_MINUTES } from '../../shared/rules/changes.js';
import { MINUTE } from '../../shared/rules/limits.js';
import { localTime, routeSummary } from '../../shared/text/format.js';
import { layout } from '../../shared/theme.js';

/** Below this height, terms that followed the addresses would be out of sight. */
const SHORT_SCREEN = 700;

/** What the rider is about to agree to. Google's distance and time carry its name, as there is no map here. */
export const TripSummary = memo(function TripSummary(
  /** @type {{ draft: Draft, quoted: QuotedTrip | null, card: CardFace | undefined, guest: string | null, flightNumber: string | null, onChangeClass: () => void }} */ {
    draft,
    quoted,
    card,
    guest,
    flightNumber,
    onChangeClass,
  },
) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { pickup, dropoff, when, classCode } = draft;
  const now = useNow(MINUTE);
  const routeIsStandIn = useAppSelector(selectRouteIsStandIn);
  const market = useAppSelector((state) => selectMarketAt(state, pickup));
  const summary = quoted ? routeSummary(locale, quoted.route) : '';
  const isShort = useWindowDimensions().height < SHORT_SCREEN;
  const airport = useAppSelector((state) => selectAirportAt(state, pickup));
  const freeMinutes = airport?.freeWaitingMinutes ?? FREE_WAITING_MINUTES;
  const paymentTerms = <PaymentTerms when={when} card={card} freeMinutes={freeMinutes} now={now} />;
  return (
    <>
      <View style={layout.stack}>
        <PickupTime time={when ? localTime(locale, when.instant, when.timezone) : t('trip.soonest')} />
        <GuestLine name={guest} />
        <FlightLine number={flightNumber} when={when} isBooking />
        {isShort && paymentTerms}
        {pickup && dropoff ? <Stops pickup={draft.flightPickup ?? pickup} dropoff={dropoff} /> : <Pending />}
        {!isShort && paymentTerms}
        {quoted && <CancellationTerms when={when} fare={quoted.quote} />}
      </View>
      <ClassSummary
        classCode={classCode}
        models={modelsOf(market, classCode)}
        detail={quoted && !routeIsStandIn ? t('trip.routeCredit', { summary }) : summary}
        onChange={onChangeClass}
      />
    </>
  );
});
