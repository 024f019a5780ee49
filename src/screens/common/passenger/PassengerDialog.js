/** @import { RefObject } from 'react' */
/** @import { Passenger } from '../../../shared/passengers.js' */
/** @import { TypedGuest } from './GuestForm.js' */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../../../components/actions/ActionButton.js';
import { ActionStatus } from '../../../components/actions/ActionStatus.js';
import { Button } from '../../../components/Button.js';
import { Dialog } from '../../../components/Dialog.js';
import { Row } from '../../../components/Row.js';
import { forgetGuest } from '../../../redux/actions/guests.js';
import { guestsApi } from '../../../redux/api/guestsApi.js';
import { useAction } from '../../../redux/hooks/useAction.js';
import { useAppSelector } from '../../../redux/hooks/useStore.js';
import { ME } from '../../../shared/passengers.js';
import { formatPhone } from '../../../shared/text/formatPhone.js';
import { GuestForm } from './GuestForm.js';

/**
 * @param {object} props
 * @param {Passenger} props.chosen
 * @param {RefObject<TypedGuest | null>} props.typed
 * @param {(passenger: Passenger) => void} props.onPick
 * @param {() => void} props.onClose
 */
export function PassengerDialog({ chosen: { passengerName, passengerPhone }, typed, onPick, onClose }) {
  const { t } = useTranslation();
  const action = useAction();
  const [adding, setAdding] = useState(false);
  const recent = useAppSelector((state) => state.saved.guests);
  guestsApi.useGuestsQuery(undefined, { refetchOnMountOrArgChange: true });

  if (adding) {
    return (
      <Dialog title={t('passenger.newGuest')} onClose={onClose}>
        <GuestForm typed={typed} onDone={onPick} />
      </Dialog>
    );
  }

  const isChosen = (/** @type {{ name: string, phone: string }} */ { name, phone }) =>
    name === passengerName && phone === passengerPhone;
  // A guest becomes a recent one only once a ride is booked for them.
  const guests =
    passengerName && passengerPhone && !recent.some(isChosen)
      ? [{ id: null, name: passengerName, phone: passengerPhone }, ...recent]
      : recent;
  return (
    <Dialog title={t('passenger.question')} action={action} onClose={onClose}>
      <View role="radiogroup" aria-label={t('passenger.title')}>
        <Row title={t('passenger.me')} checked={passengerName === null} onPress={() => onPick(ME)} />
        {guests.map(({ id, name, phone }) => (
          <Row
            key={id}
            title={name}
            detail={formatPhone(phone)}
            checked={isChosen({ name, phone })}
            onPress={() => onPick({ passengerName: name, passengerPhone: phone })}
            accessory={
              id && (
                <ActionButton
                  kind="link"
                  title={t('passenger.forget')}
                  label={t('passenger.forgetLabel', { name })}
                  terms={guests.map((guest) => guest.id)}
                  onPress={() => action.run(forgetGuest(id))}
                />
              )
            }
          />
        ))}
      </View>
      <ActionStatus />
      <Button kind="quiet" title={t('passenger.newGuest')} onPress={() => setAdding(true)} />
    </Dialog>
  );
}
