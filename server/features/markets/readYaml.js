import { isUtf8 } from 'node:buffer';
import { readFileSync } from 'node:fs';
import { isNode, isScalar, parseDocument, visit } from 'yaml';
import { LANGUAGES } from '../../../src/shared/rules/languages.js';

/** By field, what follows text that a # has cut. A comment begins with a space and a word. "#400" is a suite. */
const CUT_OFF = new Map(
  ['name', 'address', 'models', 'taxName', 'taxId', 'licence'].map((field) => [
    field,
    /^[ \t]+#(\S|[ \t]+\d)/,
  ]),
).set('meetingInstructions', /^[ \t]+#[ \t]*\d/);
/** A text's field and what follows it, up to the next field. */
const IN_TEXT = RegExp(
  `(?:^|[\\s{,])(?:${[...CUT_OFF.keys(), ...LANGUAGES].join('|')}):\\s+(?!\\s|\\{)(?:"[^"]*"|'[^']*'|[^,])*$`,
);
const ODD_SPACES = [
  { name: 'a no-break space', pattern: /[\u00a0\u2007\u202f]/ },
  { name: 'a full-width space', pattern: /\u3000/ },
  { name: 'a tab', pattern: /\t/ },
];
/** The parser's default refuses a hundred markets that share an anchor. */
const MOST_ALIASES = 100_000;

/** @param {Buffer} bytes */
function decoded(bytes) {
  if (isUtf8(bytes)) return bytes.toString();
  const line =
    bytes
      .toString('latin1')
      .split('\n')
      .findIndex((each) => !isUtf8(Buffer.from(each, 'latin1'))) + 1;
  throw new Error(`line ${line} is in another encoding, such as Latin-1 or UTF-16; save the file as UTF-8`);
}

/**
 * The name of a space in the text that looks like plain ones, and is not.
 * @param {string} text
 */
export const oddSpaceIn = (text) => ODD_SPACES.find(({ pattern }) => pattern.test(text))?.name;

/** @type {(source: string, offset: number) => number} */
const lineAt = (source, offset) => source.slice(0, offset).split('\n').length;

/**
 * @param {string} source
 * @param {number[]} lines Where to look, the likeliest first.
 */
function refuseOddSpace(source, lines) {
  const all = source.split('\n');
  for (const line of lines) {
    const space = oddSpaceIn(all[line - 1] ?? '');
    if (space) throw new Error(`line ${line} has ${space}; type plain spaces in its place`);
  }
}

/**
 * @param {string} source
 * @param {number} offset Where the parser found a fault.
 */
function refuseBareText(source, offset) {
  const line = lineAt(source, offset);
  const text = source.split('\n')[line - 1].trim();
  const before = source.slice(source.lastIndexOf('\n', offset - 1) + 1, offset + 1);
  // A line that can be read alone is only blamed for its neighbour's indentation.
  const alone = parseDocument(text);
  if (IN_TEXT.test(before) && (alone.errors.length > 0 || source[offset] === '*')) {
    throw new Error(
      `on line ${line}, a colon, a quotation mark or a leading symbol is read as YAML; put the whole text in quotes, as in 'Note: "Star" Cars' or "O'Hare Cars"`,
    );
  }
}

/**
 * Slips that are still YAML, and would be read as something else.
 * @param {string} source
 * @param {import('yaml').Document} document
 */
function refuseMisreadings(source, document) {
  visit(document, {
    Alias(_index, alias) {
      if (alias.range && !alias.resolve(document)) refuseBareText(source, alias.range[0]);
    },
    Pair(_index, { key, value }, path) {
      if (!isScalar(key) || !key.range) return;
      const [name, [start, end]] = [String(key), key.range];
      if (oddSpaceIn(name)) refuseOddSpace(source, [lineAt(source, start), lineAt(source, end)]);

      const split =
        value === null && /^\d/.test(name) && /[\d.,]*\d,$/.exec(source.slice(0, start).slice(-20));
      if (split) {
        throw new Error(
          `on line ${lineAt(source, start)}, ${split[0]}${name} has a comma; write a plain number such as 12.5 or 6000`,
        );
      }

      const field = LANGUAGES.some((language) => language === name) ? String(Object(path.at(-2)).key) : name;
      if (
        isScalar(value) &&
        value.type === 'PLAIN' &&
        CUT_OFF.get(field)?.test(source.slice(value.range?.[1]))
      ) {
        throw new Error(
          `on line ${lineAt(source, start)}, # starts a comment and would cut the ${field} short; put the whole ${field} in quotes`,
        );
      }
    },
  });
}

/**
 * Every value is read as the text it was typed as, so that 16.000 is not 16 before it is checked.
 * @param {string | URL} path
 */
export function readYaml(path) {
  const source = decoded(readFileSync(path)).replace(/\r\n?/g, '\n');
  const document = parseDocument(source, { schema: 'failsafe', customTags: ['null'], merge: true });
  const [error] = document.errors;
  if (error) {
    // The parser may notice a line early or late.
    const [first, last] = error.pos.map((offset) => lineAt(source, offset));
    const isJson = Object(document.contents).flow === true;
    refuseOddSpace(isJson ? source.replaceAll('\t', ' ') : source, [first, last, first + 1, first - 1]);
    refuseBareText(source, error.pos[0]);
  }
  refuseMisreadings(source, document);
  if (error) throw error;

  /**
   * The line of the value at these keys or, if it is missing, of the nearest group that is there.
   * @param {string[]} keys
   * @returns {number}
   */
  function lineOf(keys) {
    const node = document.getIn(keys, true);
    return isNode(node) && node.range ? lineAt(source, node.range[0]) : lineOf(keys.slice(0, -1));
  }
  return { contents: /** @type {unknown} */ (document.toJS({ maxAliasCount: MOST_ALIASES })), lineOf };
}
