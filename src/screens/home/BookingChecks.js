/** @import { ChosenPlace } from '../../shared/types.js' */
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { AFRESH } from '../../redux/api/baseApi.js';
import { cardsApi } from '../../redux/api/cardsApi.js';
import { placesApi } from '../../redux/api/placesApi.js';
import { locate, useFreshPosition } from '../../redux/hooks/useFreshPosition.js';
import { useAppDispatch, useAppSelector } from '../../redux/hooks/useStore.js';

/**
 * Keeps the pickup where the rider is. Once they name a drop-off, it also reads again what the booking
 * will rest on, beside the request for prices and so at no cost in time.
 * It is a component so that a change of focus does not redraw all of Home.
 * @param {{ dropoff: ChosenPlace | null }} props
 */
export function BookingChecks({ dropoff }) {
  const dispatch = useAppDispatch();
  const chosenPickup = useAppSelector((state) => state.drafts.booking.pickup);
  const follows = !chosenPickup;
  useFreshPosition(useIsFocused() && follows);

  const check = useEffectEvent(() => {
    if (follows) dispatch(locate());
    dispatch(cardsApi.endpoints.cards.initiate(undefined, AFRESH));
    dispatch(placesApi.endpoints.savedPlaces.initiate(undefined, AFRESH));
  });
  useEffect(() => {
    if (dropoff) check();
  }, [dropoff, chosenPickup]);
  return null;
}
