import { sql } from 'kysely';

const SCHEMA = `
  create table "users" (
    "id" uuid primary key,
    "email" text not null,
    "firstName" text,
    "lastName" text,
    "phoneE164" text,
    "defaultPaymentMethodId" uuid,
    "deletionRequestedAt" timestamptz,
    "createdAt" timestamptz not null
  );
  -- An account on its way out gives up its address at once, so signing in again starts afresh.
  create unique index on "users" ("email") where "deletionRequestedAt" is null;
  create index on "users" ("deletionRequestedAt") where "deletionRequestedAt" is not null;

  create table "signInCodes" (
    "email" text primary key,
    "codeHash" text not null,
    "triesLeft" integer not null,
    "expiresAt" timestamptz not null
  );

  create table "sessions" (
    "tokenHash" text primary key,
    "userId" uuid not null references "users" on delete cascade,
    "expiresAt" timestamptz not null
  );
  create index on "sessions" ("userId");
  create index on "sessions" ("expiresAt");

  create table "savedPlaces" (
    "id" uuid primary key,
    "userId" uuid not null references "users" on delete cascade,
    "label" text not null,
    "address" text not null,
    "lat" double precision not null,
    "lng" double precision not null,
    "timezone" text,
    "countryCode" text
  );
  create index on "savedPlaces" ("userId");

  create table "cards" (
    "id" uuid primary key,
    "userId" uuid not null references "users" on delete cascade,
    "processorToken" text not null,
    "brand" text not null,
    "last4" text not null,
    "expMonth" integer not null,
    "expYear" integer not null
  );
  create index on "cards" ("userId");
  alter table "users" add foreign key ("defaultPaymentMethodId") references "cards" on delete set null;
  create index on "users" ("defaultPaymentMethodId");

  -- The four quotes of one request. Rows live about an hour, so the table stays small enough to scan.
  -- They are inserted in batches, which a foreign key would let one erased rider fail.
  create table "offers" (
    "id" uuid primary key,
    "userId" uuid not null,
    "expiresAt" timestamptz not null,
    "spent" uuid[] not null,
    "offer" json not null
  );

  -- "record" is the ride; the other columns are derived from it for the indexes.
  create table "rides" (
    "id" uuid primary key,
    "userId" uuid not null references "users" on delete cascade,
    "open" boolean not null,
    "settled" boolean not null,
    "pickupAt" timestamptz not null,
    "dueAt" timestamptz,
    "record" json not null
  );
  create index on "rides" ("userId", "open", "pickupAt", "id");
  create index on "rides" ("userId") where not "settled";
  create index on "rides" ("dueAt") where "dueAt" is not null;

  -- Holds that may exist at the gateway and that no ride owns. Empty when all is well.
  create table "looseHolds" (
    "orderId" text primary key,
    "rideId" uuid not null,
    "userId" uuid not null,
    "hold" json,
    "createdAt" timestamptz not null,
    "dueAt" timestamptz
  );
  create index on "looseHolds" ("rideId");

  -- These two are all that is left of an erased rider.
  create table "chargeRecords" (
    "receiptNumber" text not null,
    "market" text not null,
    "currency" text not null,
    "total" integer not null,
    "paid" integer not null,
    "lines" json not null,
    "transactionIds" text[] not null,
    "closedAt" timestamptz not null
  );

  create table "erasures" (
    "id" uuid primary key default gen_random_uuid(),
    "requestedAt" timestamptz not null,
    "erasedAt" timestamptz not null
  );
`;

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  await sql.raw(SCHEMA).execute(db);
}
