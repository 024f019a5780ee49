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
