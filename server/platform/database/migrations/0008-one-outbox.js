import { sql } from 'kysely';

const TABLES = `
  -- What is still to be sent. A recipient is a rider's id, a sign-in's token hash, or a staff address.
  create table "outbox" (
    "event" uuid not null,
    "channel" text not null,
    "recipient" text not null,
    "topic" text not null,
    "rideId" uuid,
    "facts" json not null,
    primary key ("event", "channel", "recipient")
  );
  create index on "outbox" ("recipient");
  create index on "outbox" ("rideId");

  -- The addresses whose calendars may hold a ride.
  create table "calendarEntries" (
    "rideId" uuid not null references "rides" on delete cascade,
    "address" text not null,
    primary key ("rideId", "address")
  );

  alter table "questions" add "bouncedAt" timestamptz;
  drop index "questions_at_idx";
  create index on "questions" ("at") where "answer" is null or "bouncedAt" is not null;
`;

// Each waiting job's particulars become rows, and the job keeps only their event.
const WAITING = `
  do $$ begin
    if to_regclass('pgboss.job') is null then return; end if;

    create temporary table waiting on commit drop as
      select id, name, data, (data ->> 'rideId')::uuid as "rideId",
        case when name in ('notice', 'letter') then coalesce((data ->> 'id')::uuid, id) else id end as event
      from pgboss.job where name in ('notice', 'push', 'letter', 'answer', 'alert') and state < 'completed';

    insert into "calendarEntries"
      select "rides"."id", "email" from "rides" join "users" on "users"."id" = "userId"
      where "rides"."id" in (select "rideId" from "mailed")
        and ("open" and "record" ->> 'type' = 'PRE_ARRANGED'
          or "rides"."id" in (select "rideId" from waiting where data ->> 'hasCalendar' = 'true'));

    insert into "outbox"
      select event, 'email', "userId"::text, data ->> 'about', "rideId", coalesce(data -> 'money', '{}')::json
      from waiting join "rides" on "rides"."id" = "rideId"
      where name = 'notice' and event not in (select "id" from "mailed")
      union all
      select event, 'email', "userId"::text, 'answer', "rideId", json_build_object('questionId', data ->> 'id')
      from waiting join "rides" on "rides"."id" = "rideId" where name = 'answer'
      union all
      select event, 'email', "userId"::text, "about", null, json_build_object('to', "to")
      from waiting join "letters" on "letters"."id" = event
      union all
      select event, 'email', data ->> 'to', 'staff', null, (data - 'to')::json from waiting where name = 'alert'
      union all
      select event, 'push', "tokenHash", data ->> 'about', "rideId", (data - '{rideId,about,device,tries}'::text[])::json
      from waiting join "rides" on "rides"."id" = "rideId" join "sessions" using ("userId") join "devices" using ("tokenHash")
      where name = 'push' and "tokenHash" = coalesce(data ->> 'device', "tokenHash")
      on conflict do nothing;

    update pgboss.job set
      name = case when waiting.name = 'push' then 'push' else 'notice' end,
      data = jsonb_strip_nulls(jsonb_build_object('event', event, 'rideId', "rideId"))
    from waiting where job.id = waiting.id and job.name = waiting.name;
  end $$;

  drop table "mailed", "letters";
`;

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  await sql.raw(TABLES + WAITING).execute(db);
}
