/** @import { Reservation } from '../../shared/rules/types.js' */
/** @import { Locale } from '../../shared/text/locale.js' */
/** @import { Problem, RideDetails } from '../../shared/types.js' */
import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { editRide } from '../../redux/actions/rides.js';
import { useAction } from '../../redux/hooks/useAction.js';
import { useNow } from '../../redux/hooks/useNow.js';
import { useHeld } from '../../shared/hooks/useHeld.js';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { problemText } from '../../shared/problem.js';
import { classesOf } from '../../shared/rateCard.js';
import { editProblem } from '../../shared/rules/changes.js';
import { SECOND } from '../../shared/rules/limits.js';
import { detailsOf, rideDetailsSchema } from '../../shared/rules/rideDetails.js';
import { partyProblem } from '../../shared/rules/vehicleClasses.js';
import { twoSentences } from '../../shared/text/format.js';
import { statusExplanation } from '../../shared/text/rideText.js';
import { draftOf, tripOf } from '../../shared/trips.js';
import { useClashWarning } from '../common/passenger/useClashWarning.js';
import { useBankSheet } from '../common/useBankSheet.js';
import { useCardPicker } from '../common/useCardPicker.js';
import { useFlightField } from '../common/useFlightField.js';
import { usePriceNotice } from '../common/usePriceNotice.js';
import { useTripPlanner } from '../common/useTripPlanner.js';
import { flightChanges } from './flightChanges.js';
import { useGuestPickupWarning } from './useGuestPickupWarning.js';

/**
 * Why the ride can be edited no more, if so.
 * @param {Locale} locale
 * @param {Reservation} ride
 * @param {number} now
 */
const lockText = (locale, ride, now) =>
  ride.status === 'CANCELLED'
    ? twoSentences(locale, locale.t('edit.cancelled'), statusExplanation(locale, ride))
    : problemText(editProblem(ride, now));

/**
 * @param {Locale} locale
 * @param {Problem | undefined} problem
 * @param {string} note As the form has it.
 */
function conflictText({ t }, problem, note) {
  const theirs = problem?.code === 'VERSION_STALE' && problem.reservation;
  if (!theirs) return null;
  return theirs.note && theirs.note !== note
    ? t('edit.noteConflict', { note: theirs.note })
    : t('edit.conflict');
}

/**
 * The state of an edit. Time, addresses and class take a new quote; anything else keeps the price.
 * Whatever the rider has not touched follows the ride, and is not sent.
 * @param {Reservation} liveRide
 * @param {() => void} onSaved
 */
export function useRideEdit(liveRide, onSaved) {
  const action = useAction();
  const locale = useLocale();
  const bank = useBankSheet();
  const planner = useTripPlanner('edit');
  const live = { ride: liveRide, draft: planner.draft, quoted: planner.quoted };
  const { ride, draft, quoted } = useHeld(live, action.phase !== 'idle');
  const now = useNow(5 * SECOND);
  const picker = useCardPicker('edit', ride.paymentMethodId, action.dismiss);
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(rideDetailsSchema),
    values: detailsOf(ride),
    resetOptions: { keepDirtyValues: true },
    mode: 'onChange',
  });
  const [passengers, bags, note, passengerName, passengerPhone] = useWatch({
    control,
    name: ['passengers', 'bags', 'note', 'passengerName', 'passengerPhone'],
  });
  const touched = /** @type {(keyof RideDetails)[]} */ (Object.keys(formState.dirtyFields));
  const isNewPassenger = touched.includes('passengerName') || touched.includes('passengerPhone');
  const { when, pickup } = draft;
  const flight = useFlightField(when && pickup, when?.flight?.typed ?? '', (typed) => {
    if (when && pickup)
      planner.change({ when: { ...when, flight: { typed, pickup, landing: null, trouble: null } } });
  });

  const sameTrip = JSON.stringify(tripOf(draft)) === JSON.stringify(tripOf(draftOf(ride)));
  const requoting = !sameTrip || draft.classCode !== ride.classCode;
  const newCard = picker.card?.id === ride.paymentMethodId ? undefined : picker.card;
  const newFlight = flightChanges(ride, draft);
  const changed =
    requoting ||
    newFlight !== null ||
    flight.number === undefined ||
    newCard !== undefined ||
    picker.isGone ||
    touched.length > 0;
  const repriced = usePriceNotice(requoting ? quoted : null, action);

  // The ride as it was when the rider began, or as a conflict last showed it to them.
  const [opened, setOpened] = useState(ride);
  if (!changed && opened !== ride) setOpened(ride);

  const obstacle =
    lockText(locale, ride, now) ??
    problemText(
      (requoting ? planner.problem : null) ?? partyProblem(draft.classCode, { passengers, bags }),
    ) ??
    (picker.isGone ? problemText('CARD_GONE') : undefined);
  const fare = requoting ? quoted?.quote : ride.fare;

  const route = requoting ? quoted?.route : ride.route;
  const clash = useClashWarning({ passengerName, passengerPhone }, draft, route, ride.id);
  const pickupWarning = useGuestPickupWarning(ride, draft.pickup, isNewPassenger ? passengerName : null);

  const save = handleSubmit((details) => {
    if (!flight.check()) return;
    const changes = {
      ...Object.fromEntries(touched.map((name) => [name, details[name]])),
      ...(isNewPassenger && { passengerName, passengerPhone }),
      ...newFlight,
      ...(newCard && { paymentMethodId: newCard.id }),
    };
    // An edit that has gone along with the flight's move does not undo it.
    const hasFollowed = ride.flight && ride.movedBy !== 'DISPATCH' && when?.instant === ride.pickupAt;
    const seen = hasFollowed ? { ...opened, pickupAt: ride.pickupAt } : opened;
    repriced.accept();
    action.run(editRide(seen, changes, requoting ? quoted : null, bank.ask), {
      onDone: onSaved,
      onRefused: ({ reservation }) => reservation && setOpened(reservation),
    });
  });

  // The booked class keeps its booked price, whatever it would be quoted at today.
  const { quotes, market } = planner;
  const booked = sameTrip ? [{ ...ride.fare, classCode: ride.classCode }] : [];
  return {
    action,
    bank,
    planner,
    picker,
    control,
    ride,
    draft,
    changed,
    fare,
    save,
    flightField: flight.props,
    flightNumber: flight.number ?? null,
    pickupWarning,
    clash: (requoting || isNewPassenger) && clash,
    card: picker.isGone ? undefined : (picker.card ?? ride.card),
    fares: [...booked, ...(quotes ?? [])],
    classes: classesOf(market, [...booked, ...planner.classes.map(({ code }) => ({ classCode: code }))]),
    notice:
      obstacle ??
      conflictText(locale, action.problem, touched.includes('note') ? note : ride.note) ??
      repriced.asRefusal,
    priceNews: repriced.asNews,
    canSave: changed && !obstacle && fare !== undefined,
  };
}
