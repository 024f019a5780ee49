import { sql } from 'kysely';

/**
 * A timestamp column as a number like `Date.now()`'s. Parsing its text is a real share of a small request's time.
 * @param {string} column
 * @returns {import('kysely').RawBuilder<number>}
 */
export const epochMs = (column) => sql`round(extract(epoch from ${sql.ref(column)}) * 1000)::float8`;
