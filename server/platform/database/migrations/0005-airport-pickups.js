import { sql } from 'kysely';

const RIDES = String.raw`
  alter table "users" add "billingDetails" text;
  alter table "users" rename "mutedPushes" to "switchedOff";

  alter table "rides" add "flightId" uuid, add "shareToken" text;
  update "rides" set "record" = (
    "record"::jsonb || jsonb_build_object(
      'customer', jsonb_build_object(
        'name', case when "lastName" ~ '[\u3041-\u3096\u4e00-\u9fff\uac00-\ud7a3]' then concat_ws(' ', "lastName", "firstName")
                     else nullif(concat_ws(' ', "firstName", "lastName"), '') end,
        'billingDetails', null
      ),
      'toldPickupAt', "record" ->> 'pickupAt',
      'waitsFrom', greatest("record" ->> 'pickupAt', "record" ->> 'movedFrom')
    ) || '{
      "expenseReference": null, "shareToken": null, "meeting": null, "freeWaitingMinutes": 15,
      "warnedOfWaiting": null, "flightId": null, "followed": null
    }'
  )::json
  from "users" where "users"."id" = "rides"."userId";
  create index on "rides" ("flightId") where "flightId" is not null;
  create unique index on "rides" ("shareToken") where "shareToken" is not null;

  -- The emails about a ride that have gone.
  create table "mailed" (
    "rideId" uuid not null references "rides" on delete cascade,
    "id" uuid not null,
    primary key ("rideId", "id")
  );
`;

// A flight into one airport on one day, which all its riders share. It names none of them.
const FLIGHTS = `
  create table "flights" (
    "id" uuid primary key default gen_random_uuid(),
    "airport" text not null,
    "day" text not null,
    "timezone" text not null,
    "number" text not null,
    "aliases" text[] not null default '{}',
    "facts" json,
    "miss" json,
    "expectedAt" timestamptz not null,
    "trackingId" text,
    "hintedId" text,
    "alertId" text,
    "alertTries" integer not null default 0,
    "isAtGate" boolean not null default false,
    "isStirred" boolean not null default false,
    "calls" integer not null default 0,
    "failures" integer not null default 0,
    "triedAt" timestamptz,
    "dueAt" timestamptz,
    unique ("airport", "day", "number")
  );
  create index on "flights" ("dueAt") where "dueAt" is not null;
  create index on "flights" ("expectedAt");
`;

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  await sql.raw(RIDES + FLIGHTS).execute(db);
}
