/** @import { SavedPlace } from '../../shared/rules/types.js' */
import { Submit } from '../../components/actions/Submit.js';
import { Button } from '../../components/Button.js';
import { Dialog } from '../../components/Dialog.js';
import { Text } from '../../components/Text.js';
import { removePlace } from '../../redux/actions/places.js';
import { useAction } from '../../redux/hooks/useAction.js';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { addressOf } from '../../shared/text/format.js';

/** @param {{ place: SavedPlace, onClose: () => void }} props */
export function RemovePlaceDialog({ place, onClose }) {
  const locale = useLocale();
  const { t } = locale;
  const action = useAction();
  return (
    <Dialog title={t('places.removeTitle', { label: place.label })} action={action} onClose={onClose}>
      <Text tone="muted">{addressOf(locale, place)}</Text>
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
