/** @import { Draft } from '../../shared/trips.js' */
/** @import { TripEnd } from '../../shared/types.js' */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { addressLines, localTime } from '../../shared/text/format.js';
import { layout, space } from '../../shared/theme.js';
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
 * @param {() => void} props.onChooseTime
 */
export function TripFields({ draft, locating, pickupNote, onChooseEnd, onChooseTime }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const time = draft.when && localTime(locale, draft.when.instant, draft.when.timezone);
  const prompts = {
    pickup: t(locating ? 'trip.locating' : 'trip.choosePickup'),
    dropoff: t('trip.chooseDropoff'),
  };
  const field = [layout.row, layout.ruleBelow, styles.field];
  return (
    <View>
      {
        /** @type {const} */ (['pickup', 'dropoff']).map((end) => {
          const address = draft[end]?.address;
          return (
            <Tappable
              key={end}
              label={t(`trip.labels.${end}`, { address: address ?? prompts[end] })}
              onPress={() => onChooseEnd(end)}
              style={field}
            >
              <StopMark end={end} />
              <View style={[layout.fill, layout.spread]}>
                <Text tone={address ? 'text' : 'muted'} numberOfLines={2}>
                  {address ? addressLines(address).name : prompts[end]}
                </Text>
                {end === 'pickup' && pickupNote && (
                  <Text variant="small" tone="muted">
                    {pickupNote}
                  </Text>
                )}
              </View>
            </Tappable>
          );
        })
      }
      {time && (
        <Tappable label={t('trip.changeTime', { time })} onPress={onChooseTime} style={field}>
          <PickupTime time={time} />
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { minHeight: 48, gap: space.lg, paddingVertical: space.sm },
});
