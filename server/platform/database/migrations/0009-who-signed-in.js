import { sql } from 'kysely';

const SCHEMA = `
  -- How an earlier sign-in was opened is not known, and stays null.
  alter table "sessions"
    add "openedBy" text,
    add "passkeyId" uuid references "passkeys" on delete cascade,
    add "deviceHash" text;
  create index on "sessions" ("passkeyId") where "passkeyId" is not null;

  -- The token hash of the sign-in that added it, which it outlasts.
  alter table "passkeys" add "addedBy" text;

  create table "knownDevices" (
    "email" text not null,
    "door" text not null,
    "keyHash" text not null,
    "userId" uuid references "users" on delete cascade,
    "passkeyId" uuid references "passkeys" on delete cascade,
    "expiresAt" timestamptz not null,
    primary key ("email", "door", "keyHash")
  );
  create index on "knownDevices" ("keyHash");
  create index on "knownDevices" ("userId");
  create index on "knownDevices" ("passkeyId") where "passkeyId" is not null;
  create index on "knownDevices" ("expiresAt");

  -- 0.2.0 also counted a check that authenticated nobody, and did not record which those were.
  update "cards" set "hasMandate" = false where "hasMandate";

  alter table "users" add "isForReview" boolean not null default false;
  alter table "codes" add "isFixed" boolean not null default false;
`;

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  await sql.raw(SCHEMA).execute(db);
}
