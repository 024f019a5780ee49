/** @import { Context } from '../../context.js' */
/** @import { Call } from './reading.js' */
/** @import { FlightRow } from './store.js' */
import { sql } from 'kysely';
import { SECOND } from '../../../src/shared/rules/limits.js';
import { waitTurn } from '../../platform/leases.js';
import { Problem } from '../../platform/problem.js';
import { wasTooSoon } from '../../services/aeroApi/client.js';
import { selectFlight, updateFlight } from './store.js';

const LONGEST_TURN = 30 * SECOND;

/**
 * Runs `work` on the row as it stands once no other request or server is asking AeroAPI about it.
 * @param {Context} context
 * @param {string} id
 * @param {(row: FlightRow) => Promise<unknown>} work
 */
export const inTurn = ({ db, leases }, id, work) =>
  waitTurn(LONGEST_TURN, () =>
    leases.alone(`flight ${id}`, async () => {
      const row = await selectFlight(db, id).executeTakeFirst();
      if (row) await work(row);
      return true;
    }),
  );

/**
 * A call is counted before it is made, so that no crash or lost reply can hide one. One that the rate
 * turns away is given back.
 * @param {Context} context
 * @param {string} id
 * @returns {Call}
 */
export const callsFor =
  ({ db, aeroApi }, id) =>
  async (request) => {
    const counted = await updateFlight(db, id)
      .set({ calls: sql`"calls" + 1` })
      .whereRef('calls', '<', 'mostCalls')
      .returning('id')
      .executeTakeFirst();
    if (!aeroApi || !counted) throw new Problem('FLIGHTS_UNAVAILABLE');
    return request(aeroApi).catch(async (error) => {
      if (wasTooSoon(error))
        await updateFlight(db, id)
          .set({ calls: sql`"calls" - 1` })
          .execute();
      throw error;
    });
  };
