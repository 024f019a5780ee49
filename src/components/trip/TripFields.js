/** @import { Draft } from '../../shared/trips.js' */
/** @import { TripEnd } from '../../shared/types.js' */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { addressLines, addressOf, localTime } from '../../shared/text/format.js';
import { layout, space } from '../../shared/theme.js';
import { IconButton } from '../IconButton.js';
import { Tappable } from '../Tappable.js';
import { Text } from '../Text.js';
import { StopMark } from './StopMark.js';
import { PickupTime } from './TripLine.js';

/**
 * Where from, where to and, for a scheduled ride, when.
 * @param {object} props
 * @param {Draft} props.draft
 * @param {boolean} [props.locating]
 * @param {string} [props.pickupNote]
 * @param {(end: TripEnd) => void} props.onChooseEnd
 * @param {() => void} [props.onSwap] Given once there are two ends to swap.
 * @param {() => void} props.onChooseTime
 */
export function TripFields({ draft, locating, pickupNote, onChooseEnd, onSwap, onChooseTime }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const time = draft.when && localTime(locale, draft.when.instant, draft.when.timezone);
  const prompts = {
    pickup: t(locating ? 'trip.locating' : 'trip.choosePickup'),
    dropoff: t('trip.chooseDropoff'),
  };
  const ends = { pickup: draft.flightPickup ?? draft.pickup, dropoff: draft.dropoff };
  const dropoffDoubt = draft.dropoff?.unchosen?.doubt;
  const remarks = {
    dropoff: dropoffDoubt && t(`pickup.notes.${dropoffDoubt}`),
    pickup:
      (draft.flightPickup && t('flight.arrivesHere', { number: draft.when?.flight?.typed })) ||
      (draft.droppedFlight && t('flight.dropped', { number: draft.droppedFlight })) ||
      pickupNote,
  };
  const field = [layout.row, layout.ruleBelow, styles.field];
  return (
    <View>
      <View style={[layout.row, layout.ruleBelow, styles.ends]}>
        <View style={layout.fill}>
          {
            /** @type {const} */ (['pickup', 'dropoff']).map((end) => {
              const place = ends[end];
              const address = place && addressOf(locale, place);
              const { name, area } = addressLines(address ?? prompts[end]);
              const remark = remarks[end];
              // Voice control finds a button by the words on it, so those stay together.
              const spoken = [name, remark, area].filter(Boolean).join(', ');
              return (
                <Tappable
                  key={end}
                  label={t(`trip.labels.${end}`, { address: spoken })}
                  onPress={() => onChooseEnd(end)}
                  style={[layout.row, end === 'pickup' && layout.ruleBelow, styles.field]}
                >
                  <StopMark end={end} />
                  <View style={[layout.fill, layout.spread]}>
                    <Text tone={address ? 'text' : 'muted'} numberOfLines={2}>
                      {address ? name : prompts[end]}
                    </Text>
                    {remark && (
                      <Text variant="small" tone="muted">
                        {remark}
                      </Text>
                    )}
                  </View>
                </Tappable>
              );
            })
          }
        </View>
        {onSwap && (
          <IconButton icon="swap-vertical-outline" label={t('trip.swap')} repeats onPress={onSwap} />
        )}
      </View>
      {time && (
        <Tappable label={t('trip.changeTime', { time })} onPress={onChooseTime} style={field}>
          <PickupTime time={time} />
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ends: { gap: space.xs },
  field: { minHeight: 48, gap: space.lg, paddingVertical: space.sm },
});
