import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '../../components/Notice.js';
import { Row } from '../../components/Row.js';

/**
 * Asks which is meant of a time that happens twice because the clocks go back.
 * @param {{ time: string, instants: string[], chosen: string | undefined, onChoose: (instant: string) => void }} props
 */
export function RepeatedTimeChoice({ time, instants, chosen, onChoose }) {
  const { t } = useTranslation();
  return (
    <View>
      <Notice tone="accent" message={t('schedule.repeated', { time })} />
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
    </View>
  );
}
