/** @import { Reservation } from '../../shared/rules/types.js' */
import { yupResolver } from '@hookform/resolvers/yup';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { book } from '../../redux/actions/booking.js';
import { useAction } from '../../redux/hooks/useAction.js';
import { useBookingGate } from '../../redux/hooks/useBookingGate.js';
import { useAppDispatch, useAppSelector } from '../../redux/hooks/useStore.js';
import { selectCards } from '../../redux/selectors.js';
import { detailsChanged } from '../../redux/slices/drafts.js';
import { useHeld } from '../../shared/hooks/useHeld.js';
import { problemText } from '../../shared/problem.js';
import { rideDetailsSchema } from '../../shared/rules/rideDetails.js';
import { partyProblem } from '../../shared/rules/vehicleClasses.js';
import { flightFieldsOf } from '../../shared/trips.js';
import { useClashWarning } from '../common/passenger/useClashWarning.js';
import { useBankSheet } from '../common/useBankSheet.js';
import { useCardPicker } from '../common/useCardPicker.js';
import { usePriceNotice } from '../common/usePriceNotice.js';
import { useTripPlanner } from '../common/useTripPlanner.js';
import { usePickupCheck } from './usePickupCheck.js';

/**
 * The state of a booking. Every choice is kept in the draft, so going back to Home loses none.
 * @param {(ride: Reservation) => void} onBooked
 */
export function useBooking(onBooked) {
  const dispatch = useAppDispatch();
  const action = useAction();
  const bank = useBankSheet();
  const gate = useBookingGate();
  const planner = useTripPlanner('booking');
  const defaultId = useAppSelector((state) => selectCards(state)?.find(({ isDefault }) => isDefault)?.id);
  const picker = useCardPicker('booking', defaultId, action.dismiss);
  const details = useAppSelector((state) => state.drafts.details);
  const { control, handleSubmit, subscribe } = useForm({
    resolver: yupResolver(rideDetailsSchema),
    defaultValues: details,
    mode: 'onChange',
  });
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => dispatch(detailsChanged({ ...values })),
      }),
    [dispatch, subscribe],
  );

  // What was sent stays on the screen, though the draft moves on and is then cleared.
  const sending = action.phase !== 'idle';
  const focused = useIsFocused();
  const live = {
    draft: planner.draft,
    quoted: planner.quoted,
    card: picker.card,
    guest: details.passengerName,
  };
  const { draft, quoted, card, guest } = useHeld(live, !focused || sending);
  const pickup = usePickupCheck(draft.pickup, guest, sending);
  const clash = useClashWarning(details, draft, quoted?.route);
  const flight = flightFieldsOf(draft);
  const repriced = usePriceNotice(quoted, action);
  const obstacle = planner.problem ?? partyProblem(draft.classCode, details);

  const confirm = handleSubmit((values) => {
    if (!card) return picker.open();
    const booking = { ...values, ...flight, paymentMethodId: card.id };
    if (!quoted) return;
    repriced.accept();
    action.run(book(quoted, booking, bank.ask), { onDone: onBooked });
  });

  return {
    action,
    bank,
    planner,
    picker,
    control,
    draft,
    quoted,
    card,
    guest,
    flightNumber: flight.flightNumber,
    confirm,
    // Once it is booked, the ride would clash with itself.
    clash: focused && !sending && clash,
    pickupWarning: pickup.warning,
    notice: gate.reason ?? problemText(obstacle ?? (picker.isGone ? 'CARD_GONE' : null)),
    repriced,
    canConfirm: gate.open && quoted !== null && !obstacle && !pickup.waiting,
  };
}
