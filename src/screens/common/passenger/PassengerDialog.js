/** @import { RefObject } from 'react' */
/** @import { Passenger } from '../../../shared/passengers.js' */
/** @import { TypedGuest } from './GuestForm.js' */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button.js';
import { Dialog } from '../../../components/Dialog.js';
import { Row } from '../../../components/Row.js';
import { guestsApi } from '../../../redux/api/guestsApi.js';
import { useAppSelector } from '../../../redux/hooks/useStore.js';
import { ME } from '../../../shared/passengers.js';
import { formatPhone } from '../../../shared/text/formatPhone.js';
import { ForgetGuestsDialog } from './ForgetGuestsDialog.js';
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
  const [view, setView] = useState(/** @type {'choose' | 'add' | 'forget'} */ ('choose'));
  const recent = useAppSelector((state) => state.saved.guests);
  guestsApi.useGuestsQuery(undefined, { refetchOnMountOrArgChange: true });

  if (view === 'forget') return <ForgetGuestsDialog onClose={() => setView('choose')} />;
  if (view === 'add') {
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
    <Dialog title={t('passenger.question')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('passenger.title')}>
        <Row title={t('passenger.me')} checked={passengerName === null} onPress={() => onPick(ME)} />
        {guests.map(({ id, name, phone }) => (
          <Row
            key={id}
            title={name}
            detail={formatPhone(phone)}
            checked={isChosen({ name, phone })}
            onPress={() => onPick({ passengerName: name, passengerPhone: phone })}
          />
        ))}
      </View>
      <Button kind="quiet" title={t('passenger.newGuest')} onPress={() => setView('add')} />
      {recent.length > 0 && (
        <Button kind="link" title={t('passenger.forgetSome')} onPress={() => setView('forget')} />
      )}
    </Dialog>
  );
}
