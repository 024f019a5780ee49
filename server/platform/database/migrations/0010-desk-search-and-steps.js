import { sql } from 'kysely';
import { SetupError } from '../../problem.js';

/**
 * A restore, and from PostgreSQL 17 any rebuilding of an index, runs these functions with no search path, so they name each
 * other in full. unaccent does not call itself immutable, since its rules are a file; it changes only with a major version.
 * @param {{ own: string, extension: string }} schemas Quoted.
 */
const search = ({ own, extension }) => String.raw`
  alter table "users" drop "words";
  drop function words(text) cascade;

  create function unaccented(typed text) returns text language sql immutable parallel safe as $$
    select ${extension}.unaccent(
      '${extension}.unaccent'::regdictionary, regexp_replace(normalize(typed, nfkd), '[\u0300-\u036f]', '', 'g')
    )
  $$;

  -- Without case, accents or apostrophes, and cut to the length that a vector takes.
  create function words(typed text) returns tsvector language sql immutable parallel safe as $$
    select array_to_tsvector(array(
      select left(word, 200) from regexp_split_to_table(
        lower(replace(${own}.unaccented(typed), '''', '')), '[\s.,:;!?"()<>_+\u3001\u3002\u300c-\u3011\u30fb-]+'
      ) word where word <> ''
    ))
  $$;

  -- A Japanese, Chinese or Korean name is as often typed without its space, and O'Brien without its O.
  create function name_words(name text) returns tsvector language sql immutable parallel safe as $$
    select ${own}.words(
      name || ' ' || regexp_replace(name, '(?<=[\u2e80-\U0003ffff])[\s\u30fb]+', '', 'g')
      || ' ' || replace(${own}.unaccented(name), '''', ' ')
    )
  $$;

  alter table "users" add "words" tsvector generated always as (name_words(
    coalesce("firstName", '') || ' ' || coalesce("lastName", '')
  ) || words(
    coalesce("lastName" || "firstName", '') || ' ' || split_part("email", '@', 1)
  )) stored;
  create index on "users" using gin ("words");
  -- The unique index leaves out accounts that are being deleted, which the desk must find too.
  create index on "users" using hash ("email");
  create index on "rides" using gin (name_words("guest")) where "guest" is not null;
  -- The planner's figures for these went with the old ones.
  analyze "users", "rides";
`;

// What the desk answered to a form, so that the browser can come back to it. It goes with its session.
const STEPS = `
  create table "deskSteps" (
    "id" uuid primary key,
    "tokenHash" text not null references "deskSessions" on delete cascade,
    "path" text not null,
    "step" json not null
  );
  create index on "deskSteps" ("tokenHash");
`;

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  // PostgreSQL trusts this extension, so the database's owner may add it.
  await sql`create extension if not exists unaccent`.execute(db).catch((error) => {
    if (error.severity !== 'ERROR') throw error;
    throw new SetupError(
      `DATABASE_URL needs PostgreSQL's unaccent: have an administrator run "create extension unaccent" in it (${error.message})`,
    );
  });
  const { rows } = await sql`
    select quote_ident(current_schema()) as "own", extnamespace::regnamespace::text as "extension"
    from pg_extension where extname = 'unaccent'`.execute(db);
  await sql.raw(search(Object(rows[0])) + STEPS).execute(db);
}
