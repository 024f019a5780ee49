/** @import { Reservation } from '../../shared/rules/types.js' */
/** @import { Draft } from '../../shared/trips.js' */
import { draftOf, flightFieldsOf } from '../../shared/trips.js';

/**
 * What an edit must send of its flight. Null while the ride keeps its own.
 * @param {Reservation} ride
 * @param {Draft} draft
 */
export function flightChanges(ride, draft) {
  const booked = draftOf(ride);
  // A ride now has no flight to edit.
  if (!draft.when && !booked.when) return null;
  const [fields, bookedFields] = [draft, booked].map(flightFieldsOf);
  const { flightNumber } = fields;
  const isRetimed =
    draft.when?.flight?.landing &&
    (JSON.stringify(fields) !== JSON.stringify(bookedFields) || draft.when.instant !== ride.pickupAt);
  if (isRetimed) return fields;
  // The API drops a flight that is not sent with a pickup at another airport.
  const hasMoved = flightNumber !== null && draft.pickup?.address !== booked.pickup?.address;
  return flightNumber !== ride.flightNumber || hasMoved ? { flightNumber } : null;
}
