// All that a link's holder may know of a ride. The page is drawn from this, and never from the ride.
/** @import { Point, VehiclePosition } from '../../../src/shared/rules/types.js' */
/** @import { Ride } from '../rides/record.js' */
import { hash } from 'node:crypto';
import { ETA_LIFE, minutesToGo, nextStopOf, STALE_AFTER } from '../../../src/shared/rules/approach.js';
import { isAssignmentPending, isBeforeBoarding, isOpen } from '../../../src/shared/rules/status.js';
import { inEveryLanguage, translated } from '../../../src/shared/rules/translations.js';

/**
 * @typedef {ReturnType<typeof publicViewOf>['view']} PublicView
 * @typedef {NonNullable<PublicView['car']>} Car
 */

/** @param {Point} point */
const pointOf = ({ lat, lng }) => ({ lat, lng });

/**
 * @param {Ride} ride
 * @param {VehiclePosition} position
 * @param {number} now
 */
const carOf = ({ status, itinerary: { pickup, dropoff } }, position, now) => ({
  at: pointOf(position),
  heading: position.heading,
  seenAt: position.at,
  isStale: now >= Date.parse(position.at) + STALE_AFTER,
  minutes: minutesToGo(status, position, now),
  nextStop: nextStopOf(status),
  pickup: pointOf(pickup),
  dropoff: status === 'ON_BOARD' ? pointOf(dropoff) : null,
});

/**
 * A ride that has ended shows only that it has. `staleAt` is when the view changes with no news.
 * @param {Ride} ride
 * @param {VehiclePosition | null} position
 * @param {number} now
 */
export function publicViewOf(ride, position, now) {
  const { status } = ride;
  const meeting = isBeforeBoarding(status) ? ride.itinerary.meeting : null;
  const open = isOpen(status);
  const assignment = open ? ride.dispatch.assignment : null;
  const shown = assignment && position;
  const changes = shown ? [STALE_AFTER, ETA_LIFE].map((age) => Date.parse(shown.at) + age) : [];
  const view = {
    status,
    isPending: isAssignmentPending({ status, assignment }),
    pickupAt: ride.schedule.pickupAt,
    timezone: ride.schedule.timezone,
    pickup: open
      ? {
          lacksTerminal: meeting?.terminal === null,
          ...inEveryLanguage((reader) => ({
            address: translated(reader, ride.itinerary.pickup).address,
            terminal: translated(reader, meeting)?.terminal ?? null,
            instructions: translated(reader, meeting)?.instructions ?? null,
          })),
        }
      : null,
    chauffeur: assignment && {
      name: assignment.chauffeurFirstName,
      vehicleColor: assignment.vehicleColor,
      vehicleMake: assignment.vehicleMake,
      vehicleModel: assignment.vehicleModel,
      plate: assignment.plate,
    },
    car: shown && carOf(ride, shown, now),
  };
  return { view, staleAt: changes.find((at) => at > now) ?? Infinity };
}

/**
 * What a page sends back to say what it shows. Unlike the ride's version, it tells of no private change.
 * @param {PublicView} view
 */
export const markOf = (view) => hash('sha256', JSON.stringify(view), 'base64url').slice(0, 16);
