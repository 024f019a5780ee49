import { sql } from 'kysely';

// A row was a number on a day. Now each leg has its own, and the row with no leg is the search for them.
const FLIGHTS = `
  alter table "flights"
    add "leg" text not null default '',
    add "readAt" timestamptz,
    add "alertRetryAt" timestamptz,
    add "isCurrent" boolean not null default true,
    add "urgency" smallint not null default 0,
    add "mostCalls" integer not null default 30,
    drop "hintedId",
    drop constraint "flights_airport_day_number_key",
    add unique ("airport", "day", "number", "leg");
  update "flights"
  set "leg" = concat_ws('-', "facts" ->> 'number', "airport", translate(left("facts" ->> 'scheduledAt', 16), '-:', '') || 'Z')
  where "facts" is not null;
  update "flights" set "facts" = ("facts"::jsonb || jsonb_build_object('id', "leg"))::json where "facts" is not null;
  update "flights" set "miss" = '{}' where "miss" ->> 'landsNextDay' is not null;

  -- The times of the latest calls to a service that limits their rate, in milliseconds.
  create table "callTimes" ("service" text primary key, "times" float8[] not null);
`;

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  await sql.raw(FLIGHTS).execute(db);
}
