import { sql } from 'kysely';
import { setTimeout as sleep } from 'node:timers/promises';
import { SetupError } from '../../problem.js';

/** A running server notes every second that it is up. */
const A_FEW_BEATS_MS = 3000;

// A 0.2.0 server cannot read the records that this one writes. Without "downFrom" it cannot start either.
const UPKEEP = `
  alter table "upkeep" rename "downFrom" to "downSince";
  alter table "upkeep" add "timeline" text, add "restoredAt" timestamptz, add "signOutBefore" timestamptz;
  update "upkeep" set "timeline" = left(pg_walfile_name(pg_current_wal_lsn()), 8);
  alter table "seal" rename to "reconciled";
  alter table "flights" rename "isStirred" to "hasNews";
  alter table "gatewayCalls" add "waitedMs" integer not null default 0;
`;

// Records stay as they are, and are upgraded as they are read. What queries took from inside them gets a column.
const RIDES = `
  alter table "rides" add "guestPhone" text, add "billedMonth" text;
  drop index if exists "rides_right_idx";
  update "rides" set
    "guestPhone" = r ->> 'passengerPhone',
    "billedMonth" = case
      when not "open" and (r ->> 'status' = 'COMPLETED' or r ->> 'cancelFee' <> '0' or r #> '{payment,captures,0}' is not null)
      then left(r ->> 'pickupLocal', 7) end,
    -- These are saved once, which starts the clock of a review, and queues a refund that was left hanging.
    "dueAt" = case
      when not "open" and (not "settled" or r #> '{payment,refunds,0}' is not null) or r -> 'extrasInReview' <> 'null'
      then (r ->> 'createdAt')::timestamptz else "dueAt" end
  from (select "id" as "rideId", "record"::jsonb as r from "rides") old
  where "id" = "rideId";
  create index on "rides" (right("guestPhone", 7)) where "guest" is not null;
  create index on "rides" ("userId", "billedMonth", "pickupAt", "id") where "billedMonth" is not null;
`;

const DOCUMENTS = `
  create table "sequences" (
    "issuer" text primary key,
    "series" text,
    "invoices" integer not null,
    "creditNotes" integer not null
  );

  alter table "entries" add "number" text, add "cites" text, add "isInLedger" boolean not null default true;
  create index on "entries" ("number") where "number" is not null;

  -- What is still to be refunded to a rider who has been erased. It names nobody.
  create table "debts" (
    "id" uuid primary key,
    "receiptNumber" text not null,
    "issuer" text not null,
    "currency" text not null,
    "amount" integer not null,
    "saleIds" text[] not null,
    "creditNotes" json not null,
    "since" timestamptz not null
  );
`;

/** @param {import('kysely').Kysely<unknown>} db */
async function isOlderServerUp(db) {
  const lastBeat = async () =>
    (
      await sql`select "beatAt"::text from "upkeep" where "aliveAt" is not null and "beatAt" > now() - interval '10 seconds'`.execute(
        db,
      )
    ).rows;
  const first = await lastBeat();
  if (first.length === 0) return false;
  await sleep(A_FEW_BEATS_MS);
  return JSON.stringify(await lastBeat()) !== JSON.stringify(first);
}

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  if (await isOlderServerUp(db))
    throw new SetupError('DATABASE_URL is in use by a 0.2.0 server; stop them all first');
  await sql.raw(UPKEEP + RIDES + DOCUMENTS).execute(db);
}
