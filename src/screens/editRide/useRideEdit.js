/** @import { Outcome } from '../../redux/thunks/booking.js' */
/** @import { PaymentMethod, Reservation } from '../../shared/rules/types.js' */
import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useCardPicker } from '../../redux/hooks/useCardPicker.js';
import { useNow } from '../../redux/hooks/useNow.js';
import { useAppDispatch, useAppSelector } from '../../redux/hooks/useStore.js';
import { useTripPlanner } from '../../redux/hooks/useTripPlanner.js';
import { selectOnline } from '../../redux/selectors.js';
import { atQuotedPrice, editRide } from '../../redux/thunks/booking.js';
import { isOutcomeUnknown, problemText } from '../../shared/problem.js';
import { rideDetailsSchema } from '../../shared/rules/rideDetails.js';
import { editProblem } from '../../shared/rules/changes.js';
import { SECOND } from '../../shared/rules/limits.js';
import { formatMoney } from '../../shared/rules/money.js';
import { partyProblem } from '../../shared/rules/vehicleClasses.js';
import { i18n } from '../../shared/text/i18n.js';
import { draftOf, tripOf } from '../../shared/trips.js';

/** @param {Outcome} outcome */
function outcomeText({ problem, repriced, renewed }) {
  if (repriced && renewed)
    return i18n.t('confirm.repriced', { total: formatMoney(renewed.total, renewed.currency) });
  return problem && isOutcomeUnknown(problem) ? i18n.t('edit.unknown') : problemText(problem);
}

/**
 * The state of an edit. Time, addresses and class take a new quote; anything else keeps the price.
 * @param {Reservation} ride
 * @param {() => void} onSaved
 */
export function useRideEdit(ride, onSaved) {
  const dispatch = useAppDispatch();
  const online = useAppSelector(selectOnline);
  const lock = editProblem(ride, useNow(5 * SECOND));
  const planner = useTripPlanner('edit');
  const { draft, offer, quotes = [] } = planner;
  const [outcome, setOutcome] = useState(/** @type {Outcome} */ ({}));
  const [pickedCard, setPickedCard] = useState(/** @type {PaymentMethod | null} */ (null));
  const picker = useCardPicker(pickedCard?.id ?? ride.paymentMethodId, setPickedCard);
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(rideDetailsSchema),
    defaultValues: { passengers: ride.passengers, bags: ride.bags, note: ride.note },
    mode: 'onChange',
  });
  const [passengers, bags] = useWatch({ control, name: ['passengers', 'bags'] });

  const sameTrip = JSON.stringify(tripOf(draft)) === JSON.stringify(tripOf(draftOf(ride)));
  const requoting = !sameTrip || draft.classCode !== ride.classCode;
  const cardChange = pickedCard &&
    pickedCard.id !== ride.paymentMethodId && { paymentMethodId: pickedCard.id };
  const changed = requoting || Boolean(cardChange) || formState.isDirty;
  const refusal =
    lock ?? (requoting ? planner.problem : null) ?? partyProblem(draft.classCode, { passengers, bags });
  const fare = requoting ? offer?.quote : ride.fare;

  const save = handleSubmit(async (details) => {
    const changes = { ...details, ...cardChange };
    setOutcome({});
    const result = await dispatch(
      requoting && offer
        ? atQuotedPrice(offer.trip, offer.quote, (quoteId) => editRide(ride.id, { ...changes, quoteId }))
        : editRide(ride.id, changes),
    );
    if (result.ride) onSaved();
    else setOutcome(result);
  });

  return {
    planner,
    picker,
    control,
    changed,
    fare,
    save,
    card: pickedCard ?? ride.card,
    // The booked class keeps its booked price, whatever it would be quoted at today.
    fares: sameTrip ? [{ ...ride.fare, classCode: ride.classCode }, ...quotes] : quotes,
    notice: problemText(refusal) ?? outcomeText(outcome),
    canSave: online && changed && !refusal && fare !== undefined,
    saving: formState.isSubmitting,
  };
}
