// SQL for the statements that every booking runs. Kysely builds a statement's text afresh each time, which costs
// more than sending it. Here the text is built once for each arrangement of templates.
/** @import { Database } from './tables.js' */
import { CompiledQuery } from 'kysely';

export class Statement {
  /**
   * @param {readonly string[]} texts The same array for the same SQL, as a tagged template's is.
   * @param {unknown[]} values A statement among them is put in as SQL, and anything else as a parameter.
   */
  constructor(texts, values) {
    this.texts = texts;
    this.values = values;
  }
}

/** @type {(texts: TemplateStringsArray, ...values: unknown[]) => Statement} */
export const statement = (texts, ...values) => new Statement(texts, values);

/** @typedef {{ next: Map<unknown, Arrangement>, text?: string }} Arrangement */

/** @type {Arrangement} */
const arrangements = { next: new Map() };

/** @type {(arrangement: Arrangement, step: unknown) => Arrangement} */
function after({ next }, step) {
  if (!next.has(step)) next.set(step, { next: new Map() });
  return /** @type {Arrangement} */ (next.get(step));
}

/** @type {(from: Arrangement, whole: Statement, parameters: unknown[]) => Arrangement} */
function collect(from, { texts, values }, parameters) {
  let arrangement = after(from, texts);
  for (const value of values) {
    if (value instanceof Statement) arrangement = collect(arrangement, value, parameters);
    else arrangement = after(arrangement, parameters.push(value));
  }
  return arrangement;
}

/** @type {(whole: Statement, placeholder: () => string) => string} */
const textOf = ({ texts, values }, placeholder) =>
  values.reduce(
    (/** @type {string} */ text, value, place) =>
      text + (value instanceof Statement ? textOf(value, placeholder) : placeholder()) + texts[place + 1],
    texts[0],
  );

/**
 * @template Row
 * @param {Database} db
 * @param {Statement} whole
 * @param {unknown[]} [numbered] For placeholders that its text has already, from $1 on.
 * @returns {Promise<Row[]>}
 */
export async function run(db, whole, numbered = []) {
  const parameters = [...numbered];
  const arrangement = collect(arrangements, whole, parameters);
  let count = numbered.length;
  arrangement.text ??= textOf(whole, () => `$${(count += 1)}`);
  return /** @type {Row[]} */ ((await db.executeQuery(CompiledQuery.raw(arrangement.text, parameters))).rows);
}

/** @type {Map<string, Statement>} */
const fixed = new Map();

/**
 * SQL that is not written in place. There must be few such texts, since each is kept.
 * @param {string} text
 */
export function fixedSql(text) {
  if (!fixed.has(text)) fixed.set(text, new Statement([text], []));
  return /** @type {Statement} */ (fixed.get(text));
}
