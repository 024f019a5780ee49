// What the text in the desk's search field could be. People paste whole lines, so it may be several things at once.
import { sql } from 'kysely';
import { getCountries } from 'libphonenumber-js/max';
import { emailField, tidyAscii, toE164 } from '../../../src/shared/rules/inputs.js';
import { documentNumberIn } from '../rides/bill/documents.js';
import { tailOf } from '../rides/reference.js';

/** @typedef {import('kysely').RawBuilder<boolean>} Condition Each has an index. */

/** The digits by which a number is indexed, whatever prefix it is typed with. */
const PHONE_TAIL = 7;
/** Niue's are this short. */
const SHORTEST_NUMBER = 4;
/** A ride's id. */
const LONGEST_CODE = 32;
const TITLES =
  /^[\p{P}\s]*(?:(?:mrs?|ms|miss|mx|dra?|prof|rev|sir|dame|sra?|srta|señora?|don|doña|herr|frau|mme|mlle)[.\s]+(?=\p{L}))+/iu;
const HONORIFIC = /(?<=\S)\s*(?:様|さま|さん|殿|氏|先生|御中)[\p{P}\s]*$/u;

/**
 * @template T
 * @param {(T | null)[]} values
 */
const distinct = (values) => [...new Set(values.filter((value) => value !== null))];

/**
 * Every run of neighbouring words, joined: "ref 9GYN-83PW." has "9GYN83PW".
 * @param {string} text
 */
function runsIn(text) {
  const words = text.match(/[a-z\d]+/gi) ?? [];
  return words
    .flatMap((_first, from) =>
      words.slice(from).map((_last, more) => words.slice(from, from + more + 1).join('')),
    )
    .filter((run) => run.length <= LONGEST_CODE);
}

/**
 * @param {string} text
 * @returns {Condition[]}
 */
function byCode(text) {
  const runs = runsIn(text);
  const [numbers, tails] = [distinct(runs.map(documentNumberIn)), distinct(runs.map(tailOf))];
  /** @type {Condition[]} */
  const conditions = [];
  if (numbers.length > 0)
    conditions.push(
      sql`"rides"."id" = any(array(select "rideId" from "entries" where "number" = any(${numbers})))`,
    );
  if (tails.length > 0) conditions.push(sql`right("rides"."id"::text, 10) = any(${tails})`);
  return conditions;
}

/**
 * A number's last digits, or the whole of it as a profile would read it. Staff do not say in which country it was dialled.
 * @param {string} text
 * @returns {((column: string) => Condition) | null}
 */
function byPhone(text) {
  if (text.replace(/\D/g, '').length < SHORTEST_NUMBER) return null;
  const countries = text.includes('+') ? [undefined] : getCountries();
  const whole = countries.map((country) => toE164(text, country));
  const digits = text.replace(/\(0\)|[\s\p{Pd}().+/ー]/gu, '');
  // A leading 0 is either one of the last digits or a prefix, which is not stored.
  const last = [digits, digits.replace(/^0+/, '')].filter((each) => /^\d+$/.test(each));
  const endings = distinct([...whole, ...last]).filter(({ length }) => length >= PHONE_TAIL);
  if (endings.length === 0) return null;
  const tails = endings.map((ending) => ending.slice(-PHONE_TAIL));
  const patterns = endings.map((ending) => `%${ending}`);
  return (column) =>
    sql`right(${sql.ref(column)}, 7) = any(${tails}) and ${sql.ref(column)} like any(${patterns})`;
}

/** @param {string} name */
const withoutTitles = (name) => name.replace(TITLES, '').replace(HONORIFIC, '');

/**
 * Each word may be the start of one. The vector's own text quotes its words as a query needs them.
 * @param {string} text
 */
const startsOf = (text) => sql`(
  select string_agg(array_to_tsvector(array[word])::text || ':*', ' & ')::tsquery from unnest(tsvector_to_array(words(${text}))) word
)`;

/**
 * Any one of the conditions will do. Joined with `or`, they would not each get their own index.
 * @param {string} typed
 * @returns {{ riders: Condition[], rides: Condition[] }}
 */
export function meaningsOf(typed) {
  const text = tidyAscii(typed);
  const address = /[^\s<>()",;:]+@[\p{L}\p{N}.-]*[\p{L}\p{N}]/u.exec(text)?.[0];
  if (address) return { riders: [sql`"email" = ${emailField.cast(address, { assert: false })}`], rides: [] };

  const hasPhone = byPhone(text);
  // A title may also be someone's name, so the text is tried both ways.
  const names = distinct([typed, withoutTitles(typed)]).map(
    // The name may be stored without the spaces that it was typed with.
    (name) => sql`(${startsOf(name)} || ${startsOf(name.replaceAll(' ', ''))})`,
  );
  /** @type {(words: string, phone: string) => Condition[]} */
  const isPerson = (words, phone) => [
    ...names.map((name) => /** @type {Condition} */ (sql`${sql.raw(words)} @@ ${name}`)),
    ...(hasPhone ? [hasPhone(phone)] : []),
  ];
  const guests = isPerson('name_words("guest")', 'guestPhone');
  return {
    riders: isPerson('"words"', 'phoneE164'),
    rides: [
      ...byCode(text),
      ...guests.map((condition) => sql`"guest" is not null and ${condition}`.$castTo()),
    ],
  };
}
