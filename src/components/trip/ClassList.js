/** @import { Classes } from '../../shared/rateCard.js' */
/** @import { ClassCode, Fare } from '../../shared/rules/types.js' */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { translated } from '../../shared/rules/translations.js';
import { formatMoney } from '../../shared/text/format.js';
import { CAPACITY } from '../../shared/rules/vehicleClasses.js';
import { colors, layout, space } from '../../shared/theme.js';
import { Placeholder } from '../Pending.js';
import { Tappable } from '../Tappable.js';
import { Text } from '../Text.js';
import { Vehicle } from '../vehicles/Vehicle.js';

/**
 * A market's classes with their fixed prices. It runs edge to edge, so give it a parent with gutters.
 * @param {object} props
 * @param {Classes} props.classes
 * @param {ClassCode} props.selected
 * @param {(Fare & { classCode: ClassCode })[] | undefined} props.fares
 * @param {boolean} props.pricing
 * @param {(classCode: ClassCode) => void} props.onSelect
 */
export function ClassList({ classes, selected, fares, pricing, onSelect }) {
  const { t } = useTranslation();
  const locale = useLocale();
  return (
    <View role="radiogroup" aria-label={t('trip.vehicleClass')} style={styles.list}>
      {classes.map((offered) => {
        const { code, models } = translated(locale, offered);
        const fare = fares?.find(({ classCode }) => classCode === code);
        const name = t(`classes.${code}`);
        const capacity = [
          t('trip.seatCount', { count: CAPACITY[code].maxPassengers }),
          t('trip.bagCount', { count: CAPACITY[code].maxBags }),
        ].join(' · ');
        const price = fare && formatMoney(locale, fare.total, fare.currency);
        const checked = code === selected;
        return (
          <Tappable
            key={code}
            role="radio"
            aria-checked={checked}
            label={[name, models, capacity, price].filter(Boolean).join(', ')}
            onPress={() => onSelect(code)}
            style={[layout.row, styles.option, checked && styles.checked]}
          >
            <Vehicle classCode={code} width={120} />
            <View style={layout.fill}>
              <View style={layout.spread}>
                <Text variant="action">{name}</Text>
                {price ? (
                  <Text variant="action" tone={checked ? 'accent' : 'text'} figures>
                    {price}
                  </Text>
                ) : (
                  pricing && <Placeholder width={56} />
                )}
              </View>
              {models !== null && <Text variant="small">{models}</Text>}
              <Text variant="small" tone="muted">
                {capacity}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -space.gutter },
  option: {
    minHeight: 64,
    paddingVertical: space.sm,
    paddingLeft: space.md,
    paddingRight: space.gutter,
    borderLeftWidth: 2,
    borderLeftColor: 'transparent',
  },
  checked: { borderLeftColor: colors.accent, backgroundColor: colors.raised },
});
