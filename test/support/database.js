import { sql } from 'kysely';
import { randomBytes } from 'node:crypto';
import pg from 'pg';

export async function runSql(connectionString, text) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  try {
    return (await client.query(text)).rows;
  } finally {
    await client.end();
  }
}

/** A new database on the PostgreSQL server at `serverUrl`, whose own database is left untouched. */
export async function scratchDatabase(serverUrl) {
  const name = `premium_test_${randomBytes(6).toString('hex')}`;
  await runSql(serverUrl, `create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = `/${name}`;
  return { url: url.href, drop: () => runSql(serverUrl, `drop database ${name} with (force)`) };
}

/** Ends the pause of each job that has failed, and says whether any job is due or under way. */
export async function hurryJobs(db) {
  const { rows } = await sql`
    with hurried as (update pgboss.job set start_after = now() where state = 'retry' and start_after > now())
    select from pgboss.job where state in ('retry', 'active') or (state = ${'created'} and start_after <= now()) limit 1`.execute(
    db,
  );
  return rows.length > 0;
}

/** A query for everything that the servers should be doing at `time` by their clock. */
export function workDue(time) {
  const now = `'${new Date(time).toISOString()}'`;
  return `
    select name, data ->> 'rideId' as ride from pgboss.job where state in ('retry', 'active') or (state = 'created' and start_after <= now())
    union all select 'call', "rideId"::text from "gatewayCalls" where "dueAt" <= ${now} or lease is not null
    union all select 'step', id::text from rides where "payAt" <= ${now}
    union all select id, null from leases
    union all select 'reconcile', null from upkeep where "reconciledAt" <= ${now}::timestamptz - interval '1 day' or not exists (select from reconciled)`;
}
