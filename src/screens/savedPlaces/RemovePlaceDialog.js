/** @import { SavedPlace } from '../../shared/rules/types.js' */
import { useTranslation } from 'react-i18next';
import { Submit } from '../../components/actions/Submit.js';
import { Button } from '../../components/Button.js';
import { Dialog } from '../../components/Dialog.js';
import { Text } from '../../components/Text.js';
import { removePlace } from '../../redux/actions/places.js';
import { useAction } from '../../redux/hooks/useAction.js';

/** @param {{ place: SavedPlace, onClose: () => void }} props */
export function RemovePlaceDialog({ place, onClose }) {
  const { t } = useTranslation();
  const action = useAction();
  return (
    <Dialog title={t('places.removeTitle', { label: place.label })} action={action} onClose={onClose}>
      <Text tone="muted">{place.address}</Text>
      <Submit
        kind="danger"
        title={t('common.remove')}
        terms={[]}
        onPress={() => action.run(removePlace(place.id), { onDone: onClose })}
      />
      <Button leaves title={t('common.keep')} onPress={onClose} />
    </Dialog>
  );
}
