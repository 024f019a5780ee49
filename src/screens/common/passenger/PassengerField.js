/** @import { Control } from 'react-hook-form' */
/** @import { Passenger } from '../../../shared/passengers.js' */
/** @import { RideDetails } from '../../../shared/types.js' */
/** @import { TypedGuest } from './GuestForm.js' */
import { useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/Row.js';
import { formatPhone } from '../../../shared/text/formatPhone.js';
import { PassengerDialog } from './PassengerDialog.js';

/**
 * Who rides: the rider, or a guest.
 * @param {{ control: Control<RideDetails> }} props
 */
export function PassengerField({ control }) {
  const { t } = useTranslation();
  const { field: name } = useController({ control, name: 'passengerName' });
  const { field: phone } = useController({ control, name: 'passengerPhone' });
  const [open, setOpen] = useState(false);
  const typed = useRef(/** @type {TypedGuest | null} */ (null));

  /** @param {Passenger} passenger */
  function pick({ passengerName, passengerPhone }) {
    name.onChange(passengerName);
    phone.onChange(passengerPhone);
    typed.current = null;
    setOpen(false);
  }

  return (
    <>
      <Row
        icon="person-outline"
        title={t('passenger.label', { name: name.value ?? t('passenger.me') })}
        detail={phone.value ? formatPhone(phone.value) : undefined}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PassengerDialog
          chosen={{ passengerName: name.value, passengerPhone: phone.value }}
          typed={typed}
          onPick={pick}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
