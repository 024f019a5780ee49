import { sql } from 'kysely';

const ACCOUNTS = `
  alter table "users"
    add "chosenLanguage" text,
    add "phoneLocale" text,
    add "mutedPushes" text[] not null default '{}';

  create table "codes" (
    "id" uuid primary key,
    "email" text not null,
    "purpose" text not null,
    "userId" uuid references "users" on delete cascade,
    "codeHash" text not null,
    "askedFrom" text not null,
    "tries" jsonb not null default '{}',
    "expiresAt" timestamptz not null
  );
  create index on "codes" ("email");
  create index on "codes" ("userId") where "userId" is not null;
  insert into "codes" ("id", "email", "purpose", "codeHash", "askedFrom", "expiresAt")
  select gen_random_uuid(), "email", 'signIn', "codeHash", '', "expiresAt" from "signInCodes" where "triesLeft" > 0;
  drop table "signInCodes";

  create table "passkeys" (
    "id" uuid primary key,
    "userId" uuid not null references "users" on delete cascade,
    "credentialId" text not null unique,
    "publicKey" text not null,
    "counter" double precision not null,
    "name" text,
    "createdAt" timestamptz not null,
    "lastUsedAt" timestamptz
  );
  create index on "passkeys" ("userId");

  create unlogged table "challenges" ("id" text primary key, "userId" uuid, "expiresAt" timestamptz not null);

  -- Mail about an account, until it has gone. A job carries no address.
  create table "letters" (
    "id" uuid primary key,
    "userId" uuid not null references "users" on delete cascade,
    "about" text not null,
    "to" text not null
  );
  create index on "letters" ("userId");

  create table "devices" (
    "token" text primary key,
    "tokenHash" text not null unique references "sessions" on delete cascade,
    "platform" text not null
  );

  alter table "cards" add "hasMandate" boolean not null default false;
`;

const RIDES = `
  create table "guests" (
    "id" uuid primary key,
    "userId" uuid not null references "users" on delete cascade,
    "name" text not null,
    "phone" text not null,
    "usedAt" timestamptz not null,
    unique ("userId", "name", "phone")
  );

  create table "messages" (
    "rideId" uuid not null references "rides" on delete cascade,
    "id" uuid not null,
    "number" integer not null,
    "from" text not null,
    "text" text not null,
    "at" timestamptz not null,
    "state" text not null,
    primary key ("rideId", "id")
  );

  alter table "rides" add "guest" text;
  update "rides" set
    "progress" = ("progress"::jsonb || '{"thread": 0}')::json,
    "record" = (jsonb_set("record"::jsonb, '{payment,needsAuthentication}', 'false') || '{
      "passengerName": null, "passengerPhone": null, "flightNumber": null,
      "relay": {"phone": null, "takesMessages": false, "sequence": 0},
      "thread": {"revision": 0, "length": 0, "fromRider": 0, "lastReply": 0}
    }')::json;
  create index on "rides" ("userId", "guest", "closedAt", "id") where "guest" is not null;
`;

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  await sql.raw(ACCOUNTS + RIDES).execute(db);
}
