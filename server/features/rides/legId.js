// A leg's public id says which leg it is, so a rider's choice can be stored even while AeroAPI is down. It is made
// once, when the leg is first seen, and outlasts any change to the timetable.
/** @import { Flight } from '../../../src/shared/rules/types.js' */

const LEG_ID = /^([A-Z\d]{2,10})-([A-Z\d]{3})-(\d{4})(\d\d)(\d\d)T(\d\d)(\d\d)Z$/;

/**
 * "BA178-LHR-20270112T0730Z"
 * @param {Pick<Flight, 'number' | 'airport' | 'scheduledAt'>} flight
 */
export const legIdOf = ({ number, airport, scheduledAt }) =>
  `${number}-${airport}-${scheduledAt.slice(0, 'YYYY-MM-DDTHH:mm'.length).replace(/[-:]/g, '')}Z`;

/**
 * `due` is NaN for what is no id.
 * @param {string} id
 */
export function legNamedBy(id) {
  const [, number = '', airport = '', year, month, day, hour, minute] = LEG_ID.exec(id) ?? [];
  return { number, airport, due: year ? Date.parse(`${year}-${month}-${day}T${hour}:${minute}Z`) : NaN };
}
