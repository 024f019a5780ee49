/**
 * @template Union
 * @typedef {(Union extends unknown ? (each: Union) => void : never) extends (all: infer All) => void ? All : never} AllOf
 */

/**
 * Joins one language's parts. Several parts name problems, and actions: what a screen says while one is under way.
 * @template {Record<string, object> & { countries: object }} Parts
 * @param {Parts} parts
 * @returns {AllOf<Parts[Exclude<keyof Parts, 'countries'>]> & Pick<Parts, 'countries'>}
 */
export function sentencesOf({ countries, ...parts }) {
  const all = Object.values(parts);
  /** @param {string} name */
  const joined = (name) => Object.assign({}, ...all.map((part) => Object(part)[name]));
  return Object.assign({}, ...all, { problems: joined('problems'), actions: joined('actions'), countries });
}
