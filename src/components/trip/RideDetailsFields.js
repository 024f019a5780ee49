/** @import { ReactNode } from 'react' */
/** @import { Control } from 'react-hook-form' */
/** @import { CardFace, ClassCode } from '../../shared/rules/types.js' */
/** @import { RideDetails } from '../../shared/types.js' */
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { characterCount } from '../../shared/rules/inputs.js';
import { LIMITS } from '../../shared/rules/limits.js';
import { CAPACITY } from '../../shared/rules/vehicleClasses.js';
import { layout } from '../../shared/theme.js';
import { CardRow } from '../cards/CardRow.js';
import { FormField } from '../FormField.js';
import { Stepper } from './Stepper.js';

/**
 * Everything about a ride that does not change its price.
 * @param {{ control: Control<RideDetails>, classCode: ClassCode, card: CardFace | undefined, onChooseCard: () => void, passenger: ReactNode }} props
 */
export function RideDetailsFields({ control, classCode, card, onChooseCard, passenger }) {
  const { t } = useTranslation();
  const { field: passengers } = useController({ control, name: 'passengers' });
  const { field: bags } = useController({ control, name: 'bags' });
  const note = useWatch({ control, name: 'note' });
  const { maxPassengers, maxBags } = CAPACITY[classCode];
  return (
    <>
      <View style={layout.ruleAbove}>
        {passenger}
        <CardRow card={card} onPress={onChooseCard} />
        <Stepper
          name="passengers"
          value={passengers.value}
          least={1}
          most={maxPassengers}
          onChange={passengers.onChange}
        />
        <Stepper name="bags" value={bags.value} least={0} most={maxBags} onChange={bags.onChange} />
      </View>
      <FormField
        control={control}
        name="note"
        label={t('trip.note')}
        placeholder={t('common.optional')}
        counter={t('trip.noteCount', { used: characterCount(note), most: LIMITS.noteLength })}
        multiline
      />
    </>
  );
}
