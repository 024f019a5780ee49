// Brings a ride's record up to date as it is read. The stored one changes with the ride's next save.
/** @import { KyselyPlugin } from 'kysely' */
/** @import { Ride } from './record.js' */
import { coded, Problem } from '../../platform/problem.js';
import { fromFormat1 } from './formats/fromFormat1.js';
import { FORMAT } from './record.js';

/** @type {((record: any) => unknown)[]} Each takes a record of its own format, from 1, to the next. */
const STEPS = [fromFormat1];

/**
 * The next release's records only add to this one's, and every writer keeps fields that it does not know. So
 * those are used as they are, and servers of the two releases can share a database.
 * @param {{ format?: number }} record
 * @returns {Ride}
 */
export function upgraded(record) {
  const { format = 1 } = record;
  if (format > FORMAT + 1) throw new Problem('UNAVAILABLE', {}, coded('RECORD_TWO_RELEASES_AHEAD'));
  return /** @type {Ride} */ (
    STEPS.slice(format - 1).reduce((older, step) => step(older), /** @type {unknown} */ (record))
  );
}

/** @type {KyselyPlugin} So that no query can forget it, it applies to every column named "record". */
export const upgradeOnRead = {
  transformQuery: ({ node }) => node,
  async transformResult({ result }) {
    for (const row of result.rows) if (row.record) row.record = upgraded(row.record);
    return result;
  },
};
