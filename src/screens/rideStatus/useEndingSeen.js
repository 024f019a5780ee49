/** @import { Reservation } from '../../shared/rules/types.js' */
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useActionScope } from '../../components/actions/actionContext.js';
import { useAppDispatch } from '../../redux/hooks/useStore.js';
import { cancellationSeen } from '../../redux/slices/saved.js';
import { useForeground } from '../../shared/hooks/useForeground.js';

/**
 * Clears Home's alert. Only for the screen whose headline says that the ride has ended, and why.
 * @param {Reservation} ride
 */
export function useEndingSeen(ride) {
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  const { covered } = useActionScope();
  const endedEarly = ride.status === 'CANCELLED' || ride.status === 'NO_SHOW';
  const isShown = useForeground() && focused && !covered && endedEarly;
  useEffect(() => {
    if (isShown) dispatch(cancellationSeen(ride.id));
  }, [dispatch, ride.id, isShown]);
}
