import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../../../components/actions/ActionButton.js';
import { ActionStatus } from '../../../components/actions/ActionStatus.js';
import { Button } from '../../../components/Button.js';
import { Dialog } from '../../../components/Dialog.js';
import { Row } from '../../../components/Row.js';
import { Text } from '../../../components/Text.js';
import { forgetGuest } from '../../../redux/actions/guests.js';
import { useAction } from '../../../redux/hooks/useAction.js';
import { useAppSelector } from '../../../redux/hooks/useStore.js';
import { formatPhone } from '../../../shared/text/formatPhone.js';

/**
 * Takes guests off the list of recent ones. Their rides keep their names.
 * @param {{ onClose: () => void }} props
 */
export function ForgetGuestsDialog({ onClose }) {
  const { t } = useTranslation();
  const action = useAction();
  const guests = useAppSelector((state) => state.saved.guests);
  return (
    <Dialog title={t('passenger.forgetSome')} action={action} onClose={onClose}>
      <View>
        {guests.map(({ id, name, phone }) => (
          <Row
            key={id}
            title={name}
            detail={formatPhone(phone)}
            accessory={
              <ActionButton
                kind="link"
                title={t('passenger.forget')}
                label={t('passenger.forgetLabel', { name })}
                terms={guests.map((guest) => guest.id)}
                onPress={() => action.run(forgetGuest(id))}
              />
            }
          />
        ))}
      </View>
      {guests.length === 0 && <Text tone="muted">{t('passenger.noneRecent')}</Text>}
      <ActionStatus />
      <Button leaves kind="quiet" title={t('passenger.done')} onPress={onClose} />
    </Dialog>
  );
}
