/** @import { ScreenProps } from '../../shared/types.js' */
import { CommonActions } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { Footer } from '../../components/Footer.js';
import { Notice } from '../../components/Notice.js';
import { Text } from '../../components/Text.js';
import { ClassList } from '../../components/trip/ClassList.js';
import { TripFields } from '../../components/trip/TripFields.js';
import { WhenToggle } from '../../components/trip/WhenToggle.js';
import { useBookingGate } from '../../redux/hooks/useBookingGate.js';
import { useAppSelector } from '../../redux/hooks/useStore.js';
import { selectPickupDoubt, selectRouteIsStandIn } from '../../redux/selectors.js';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { problemText } from '../../shared/problem.js';
import { formatInstant } from '../../shared/text/format.js';
import { colors, layout } from '../../shared/theme.js';
import { useBackingOut } from '../common/useBackingOut.js';
import { useTripPlanner } from '../common/useTripPlanner.js';
import { useWayToConfirm } from '../common/useWayToConfirm.js';
import { BookingChecks } from './BookingChecks.js';
import { DraftNotices } from './DraftNotices.js';
import { MapWithPanel } from './MapWithPanel.js';
import { PlaceChips } from './PlaceChips.js';
import { RideAlerts } from './RideAlerts.js';
import { TopBar } from './TopBar.js';

/** @param {ScreenProps<'Home'>} props */
export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { draft, classes, quotes, quoted, pricing, problem, retry, change, swap, chooseEnd, chooseTime } =
    useTripPlanner('booking');
  const gate = useBookingGate();
  const toConfirm = useWayToConfirm();
  const locating = useAppSelector((state) => state.whereabouts.location === 'finding');
  const doubt = useAppSelector(selectPickupDoubt);
  const routeIsStandIn = useAppSelector(selectRouteIsStandIn);
  const { when } = draft;
  useBackingOut();

  const needsTime = problem?.code === 'NO_ON_DEMAND';

  // The map and the panel are slow to draw. Deferred, they hold up neither a request nor the next screen.
  const panel = useDeferredValue(
    <MapWithPanel
      pickup={draft.flightPickup ?? draft.pickup}
      dropoff={draft.dropoff}
      route={quoted?.route}
      routeIsStandIn={routeIsStandIn}
      top={<TopBar />}
    >
      <View style={layout.spread}>
        <Text role="heading" aria-level={1} variant="heading">
          {t('home.title')}
        </Text>
        <WhenToggle scheduled={when !== null} onNow={() => change({ when: null })} onSchedule={chooseTime} />
      </View>
      <TripFields
        draft={draft}
        locating={locating}
        pickupNote={doubt ? t(`pickup.notes.${doubt}`) : undefined}
        onChooseEnd={(end) => chooseEnd(end, end === 'pickup')}
        onSwap={swap}
        onChooseTime={chooseTime}
      />
      <PlaceChips dropoff={draft.dropoff} onPick={(dropoff) => change({ dropoff })} />
      <ClassList
        classes={classes}
        selected={draft.classCode}
        fares={quotes}
        pricing={pricing}
        onSelect={(classCode) => change({ classCode })}
      />
    </MapWithPanel>,
  );

  return (
    <View style={layout.screen}>
      {panel}
      <Footer style={styles.footer}>
        <RideAlerts />
        <DraftNotices />
        <Notice
          tone={needsTime && !gate.reason ? 'accent' : 'danger'}
          message={gate.reason ?? problemText(problem)}
          action={gate.reason ? undefined : retry}
        />
        {needsTime ? (
          <Button title={t('trip.chooseTime')} onPress={chooseTime} />
        ) : (
          <Button
            title={
              when
                ? t('home.bookFor', {
                    time: formatInstant(locale, when.instant, when.timezone, 'dayAndClock'),
                  })
                : t('home.bookNow')
            }
            disabled={!quoted || !gate.open}
            onPress={() => navigation.dispatch(CommonActions.navigate(...toConfirm))}
          />
        )}
      </Footer>
      <BookingChecks dropoff={draft.dropoff} />
    </View>
  );
}

const styles = StyleSheet.create({ footer: { backgroundColor: colors.surface } });
