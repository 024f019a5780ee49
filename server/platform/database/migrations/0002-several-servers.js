import { sql } from 'kysely';
import { SetupError } from '../../problem.js';

/** Held for as long as a 0.1.0 server runs. */
const SINGLE_SERVER_LOCK = 7_420_001;

const TABLES = `
  create table "quotes" (
    "id" uuid primary key,
    "userId" uuid not null,
    "classCode" text not null,
    "fare" json not null,
    "trip" json not null,
    "expiresAt" timestamptz not null,
    "spent" boolean not null default false
  );

  -- A call to the card gateway, written before it is made. It has no foreign key because a hold
  -- comes before its ride, and may never get one.
  create table "gatewayCalls" (
    "id" uuid primary key,
    "rideId" uuid not null,
    "userId" uuid not null,
    "kind" text not null,
    "state" text not null,
    "request" json not null,
    "transactionId" text,
    "code" text,
    "lease" uuid,
    "leaseUntil" timestamptz,
    "createdAt" timestamptz not null,
    "dueAt" timestamptz
  );
  create unique index "oneCallAtATime" on "gatewayCalls" ("rideId") where "state" in ('sent', 'unknown');
  create index on "gatewayCalls" ("rideId");
  create index on "gatewayCalls" ("dueAt") where "dueAt" is not null;
  create index on "gatewayCalls" ("userId");

  create table "leases" (
    "id" text primary key,
    "lease" uuid not null,
    "leaseUntil" timestamptz not null
  );

  -- Lets a guard in a statement undo the whole of it.
  create function refuse(place integer) returns integer language plpgsql as $$
    begin raise exception using errcode = 'PC001', message = place; end
  $$;

  -- What reconciliation could not settle.
  create table "differences" (
    "rideId" uuid primary key,
    "kind" text not null,
    "foundAt" timestamptz not null
  );

  create table "upkeep" (
    "only" boolean primary key default true check ("only"),
    "beatAt" timestamptz not null,
    "aliveAt" timestamptz,
    "downFrom" timestamptz,
    "backAt" timestamptz,
    "reconciledAt" timestamptz not null
  );
  insert into "upkeep" ("beatAt", "reconciledAt")
  values (now(), now() - case when exists (select from "rides") then interval '35 days' else interval '0' end);

  -- Unlogged tables cost no disk flush, and are emptied by a crash or a failover.
  create unlogged table "limits" ("key" text primary key, "used" integer not null, "resetAt" timestamptz not null);
  create unlogged table "positions" ("rideId" uuid primary key, "sequence" bigint not null, "fixes" json not null);
  create unlogged table "seal" ("writtenBy" xid not null);

  alter table "cards"
    add "fingerprint" text,
    add "nonceHash" text,
    add "removedAt" timestamptz,
    add "replacementId" uuid;
  create index on "cards" ("removedAt") where "removedAt" is not null;
  create index on "cards" ("processorToken");

  alter table "rides"
    add "revision" integer not null default 0,
    add "closedAt" timestamptz,
    add "payAt" timestamptz,
    add "progress" json;
`;

const DATA = `
  insert into "quotes"
  select quote.id, "userId", (array['SEDAN', 'SUV', 'VAN', 'STRETCH'])[place + 1], "offer" -> 'fares' -> place,
         ("offer"::jsonb - 'fares')::json, "expiresAt",
         quote.id = any("spent") or exists (select from "rides" where "rides"."id" = quote.id)
  from "offers", generate_series(0, 3) place, lateral (select (left("offers"."id"::text, 35) || place)::uuid as id) quote;
  drop table "offers";

  -- A loose hold is either known, and waits for its void, or is an attempt that got no answer.
  insert into "gatewayCalls" ("id", "rideId", "userId", "kind", "state", "request", "transactionId", "createdAt", "dueAt")
  select gen_random_uuid(), "rideId", "userId",
         case when known then 'void' else 'hold' end,
         case when known then 'queued' else 'missing' end,
         json_build_object('orderId', "orderId", 'card', "hold" -> 'card'),
         "hold" ->> 'transactionId', "createdAt", "createdAt"
  from "looseHolds", lateral (select "hold" ->> 'transactionId' is not null as known) loose;
  drop table "looseHolds";

  update "rides" set
    "closedAt" = case when not "open" then coalesce(r -> 'timeline' ->> (r ->> 'status'), r ->> 'updatedAt')::timestamptz end,
    -- Each unsettled ride is looked at once, which works out its deadlines afresh.
    "dueAt" = case when not "settled" then (r ->> 'createdAt')::timestamptz end,
    "payAt" = case when not "settled" and not "open" then (r ->> 'createdAt')::timestamptz end,
    "progress" = json_build_object(
      'version', r -> 'version',
      'status', r -> 'status',
      'shownFrom', case when "open" and r -> 'assignment' <> 'null' then r -> 'assignmentSequence' end,
      'boardedFrom', case when r -> 'timeline' ? 'ON_BOARD' then 0 end,
      'awaitsEta', false
    ),
    "record" = (r || jsonb_build_object(
      'payment', (r -> 'payment') || '{"refunds": [], "setbacks": 0, "pausedUntil": null, "asCharged": null}',
      'cardExpiry', (
        select jsonb_build_object('expMonth', "expMonth", 'expYear', "expYear")
        from "cards" where "cards"."id" = (r ->> 'paymentMethodId')::uuid
      ),
      'remindedOfCard', false,
      'quotedAt', r -> 'createdAt',
      'heardAt', r -> 'updatedAt',
      'firstEta', null,
      'freeUntil', null,
      'boardedSequence', case when r -> 'timeline' ? 'ON_BOARD' then 0 end
    ))::json
  from (select "id" as "rideId", "record"::jsonb as r from "rides") old
  where "id" = "rideId";

  alter table "rides" alter "progress" set not null;
  create index on "rides" ("userId", "closedAt", "id") where not "open";
  create index on "rides" ("payAt") where "payAt" is not null;
  create index on "rides" ("pickupAt") where "open";

  -- Waiting jobs keep the retry rules that they were made with, unless told otherwise.
  do $$ begin
    if to_regclass('pgboss.job') is not null then
      update pgboss.job set state = 'retry' where state = 'active';
      update pgboss.job set
        expire_in = '2 minutes', keep_until = now() + interval '10 years', start_after = least(start_after, now() + interval '1 minute'),
        retry_backoff = false, retry_limit = 2147483647, retry_delay = greatest(retry_delay, 5);
    end if;
  end $$;
`;

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  const { rows } = await sql`select where pg_try_advisory_xact_lock(${sql.lit(SINGLE_SERVER_LOCK)})`.execute(
    db,
  );
  if (rows.length === 0) throw new SetupError('DATABASE_URL is in use by a 0.1.0 server; stop it first');
  await sql.raw(TABLES + DATA).execute(db);
}
