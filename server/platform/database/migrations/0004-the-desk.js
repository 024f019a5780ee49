import { sql } from 'kysely';

const RIDES = `
  alter table "rides" add "concern" text, add "concernAt" timestamptz;
  update "rides" set "record" = (
    jsonb_set(
      jsonb_set("record"::jsonb, '{payment}', ("record" -> 'payment')::jsonb || '{"promised": null, "waived": 0}'),
      '{market,operator}', ("record" #> '{market,operator}')::jsonb || '{"taxId": null, "licence": null}'
    ) || '{
      "cancelNote": null, "movedFrom": null, "movedSequence": 0, "lateSince": null, "stages": {},
      "takenBack": null, "extrasInReview": null, "deskActs": 0
    }'
  )::json;
  update "quotes" set "trip" = jsonb_set(
    "trip"::jsonb, '{market,operator}', ("trip" #> '{market,operator}')::jsonb || '{"taxId": null, "licence": null}'
  )::json;
  create index on "rides" ("concern", "concernAt") where "concernAt" is not null;
  create index on "rides" ("pickupAt") where not "open";
`;

// The words of a name as the desk looks for them: without case, accents or apostrophes.
const SEARCH = String.raw`
  create function words(typed text) returns tsvector language sql immutable parallel safe as $$
    select array_to_tsvector(array_remove(regexp_split_to_array(
      lower(regexp_replace(normalize(typed, nfkd), '[\u0300-\u036f''\u2019]', '', 'g')), '[\s.,_+-]+'
    ), ''))
  $$;
  -- Japanese names are typed with no space, family name first.
  alter table "users" add "words" tsvector generated always as (words(
    coalesce("firstName", '') || ' ' || coalesce("lastName" || ' ' || "lastName" || "firstName", '') || ' ' || split_part("email", '@', 1)
  )) stored;
  create index on "users" using gin ("words");
  create index on "users" (right("phoneE164", 7));
  create index on "rides" using gin (words("guest")) where "guest" is not null;
  create index on "rides" (right("record" ->> 'passengerPhone', 7)) where "guest" is not null;
  create index on "rides" (right("id"::text, 10));
`;

const DESK = `
  create table "deskSessions" ("tokenHash" text primary key, "email" text not null, "expiresAt" timestamptz not null);

  create table "audit" (
    "id" uuid primary key,
    "at" timestamptz not null,
    "staff" text not null,
    "act" text not null,
    "amount" integer,
    "currency" text,
    "reason" text not null,
    "userId" uuid references "users" on delete set null,
    "rideId" uuid references "rides" on delete set null
  );
  create index on "audit" ("userId");
  create index on "audit" ("rideId");

  create table "questions" (
    "rideId" uuid not null references "rides" on delete cascade,
    "id" uuid not null,
    "kind" text not null,
    "text" text not null,
    "at" timestamptz not null,
    "answer" text,
    "answeredAt" timestamptz,
    primary key ("rideId", "id")
  );
  create index on "questions" ("at") where "answer" is null;

  create table "services" (
    "name" text primary key,
    "failures" integer not null,
    "failingSince" timestamptz,
    "failedAt" timestamptz,
    "isDown" boolean not null default false
  );

  -- The rides that the staff have been warned of.
  create table "warnings" ("rideId" uuid primary key references "rides" on delete cascade);
`;

// Money that moved, a row for each sale and refund. It names nobody, and so outlives erasure.
const ENTRIES = `
  create table "entries" (
    "transactionId" text primary key,
    "rideId" uuid references "rides" on delete set null,
    "receiptNumber" text not null,
    "market" text not null,
    "currency" text not null,
    "at" timestamptz not null,
    "sale" integer not null,
    "refund" integer not null,
    "gratuity" integer not null,
    "taxesFees" integer not null,
    "tax" integer
  );

  insert into "entries"
  select capture ->> 'transactionId', "id",
         upper(regexp_replace(right("id"::text, 12), '(....)(....)(....)', '\\1-\\2-\\3')),
         r #>> '{market,id}', r #>> '{fare,currency}', (capture ->> 'at')::timestamptz, (capture ->> 'amount')::integer, 0,
         case when "isFare" then (r #>> '{fare,gratuity}')::integer else 0 end,
         case when "isFare" then (r #>> '{fare,taxesFees}')::integer else 0 end,
         case when not "isFare" then 0 end
  from (select "id", "record"::jsonb as r from "rides") stored,
       jsonb_array_elements(r #> '{payment,captures}') with ordinality as taken (capture, place),
       lateral (select place = 1 and r ->> 'status' = 'COMPLETED' as "isFare") role
  on conflict do nothing;

  -- Of a ride that 0.1.0 erased, only what was paid in all is known.
  insert into "entries"
  select "transactionIds"[1], null, "receiptNumber", "market", "currency", "closedAt", "paid", 0,
         (select coalesce(sum((line ->> 'amount')::integer), 0) from json_array_elements("lines") line where line ->> 'kind' = 'GRATUITY'),
         (select coalesce(sum((line ->> 'amount')::integer), 0) from json_array_elements("lines") line where line ->> 'kind' = 'TAXES_FEES'),
         null
  from "chargeRecords" where cardinality("transactionIds") > 0
  on conflict do nothing;

  create index on "entries" ("at", "transactionId");
  create index on "entries" ("rideId");
`;

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  await sql.raw(RIDES + SEARCH + DESK + ENTRIES).execute(db);
}
