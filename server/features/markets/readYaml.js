import { isUtf8 } from 'node:buffer';
import { readFileSync } from 'node:fs';
import { parseDocument, visit } from 'yaml';

const WORDED = new Set(['name', 'address', 'models', 'taxName', 'taxId', 'licence']);
/** A comment begins with a space and a word. "#400" is a suite. */
const CUT_OFF = /^[ \t]+#(\S|[ \t]+\d)/;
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
 * @param {string} source
 * @param {import('yaml').Document} document
 */
function refuseCutText(source, document) {
  visit(document, {
    Pair(_index, { key, value }) {
      const { type, range } = Object(value);
      if (!WORDED.has(String(key)) || type !== 'PLAIN' || !CUT_OFF.test(source.slice(range[1]))) return;
      const line = source.slice(0, range[1]).split('\n').length;
      throw new Error(
        `on line ${line}, # starts a comment and would cut the ${key} short; put the whole ${key} in quotes`,
      );
    },
  });
}

/**
 * Every value is read as the text it was typed as, so that 16.000 is not 16 before it is checked.
 * @param {string | URL} path
 * @returns {unknown}
 */
export function readYaml(path) {
  const source = decoded(readFileSync(path)).replace(/\r\n?/g, '\n');
  const document = parseDocument(source, { schema: 'failsafe', customTags: ['null'], merge: true });
  refuseCutText(source, document);
  if (document.errors.length > 0) throw document.errors[0];
  return document.toJS({ maxAliasCount: MOST_ALIASES });
}
