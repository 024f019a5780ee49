/** @import { Reservation } from '../../shared/rules/types.js' */
import { useAppSelector } from '../../redux/hooks/useStore.js';
import { isOpen } from '../../shared/rules/status.js';

/**
 * Where the car is, for as long as a verified chauffeur is driving it for this ride.
 * @param {Reservation} ride
 */
export const useVehicle = ({ id, status, assignment }) =>
  useAppSelector((state) => (assignment && isOpen(status) && state.whereabouts.vehicles[id]) || null);
