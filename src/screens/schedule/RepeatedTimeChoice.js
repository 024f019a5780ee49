import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '../../components/Row.js';

/**
 * The two meanings of a time that happens twice because the clocks go back.
 * @param {{ time: string, instants: string[], chosen: string | undefined, onChoose: (instant: string) => void }} props
 */
export function RepeatedTimeChoice({ time, instants, chosen, onChoose }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('schedule.time')}>
      {
        /** @type {const} */ (['first', 'second']).map((which, index) => (
          <Row
            key={which}
            title={t(`schedule.${which}`, { time })}
            detail={t(`schedule.${which}Detail`)}
            checked={instants[index] === chosen}
            onPress={() => onChoose(instants[index])}
          />
        ))
      }
    </View>
  );
}
