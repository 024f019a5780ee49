import {
  appendFileSync,
  closeSync,
  existsSync,
  mkdirSync,
  openSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';

/**
 * @template T
 * @typedef {object} Table
 * @property {(key: string) => T | undefined} get
 * @property {() => Iterable<T>} values In order of first insertion.
 * @property {(key: string, value: T) => T} set
 * @property {(key: string) => void} delete
 */

/** @param {[table: string, key: string, value?: unknown]} entry A deletion has no value. */
const toLine = (entry) => `${JSON.stringify(entry)}\n`;

/**
 * Tables in memory, with each change appended to a journal before the call returns, so that a killed
 * process loses nothing it has acknowledged.
 * @param {string | null} dataDir
 */
export function openStore(dataDir) {
  /** @type {Map<string, Map<string, unknown>>} */
  const tables = new Map();

  /** @param {string} name */
  function rowsOf(name) {
    const rows = tables.get(name) ?? new Map();
    tables.set(name, rows);
    return rows;
  }

  /** @param {string} path */
  function replayAndCompact(path) {
    // What follows the last newline is empty, or a write that a kill cut short.
    const lines = existsSync(path) ? readFileSync(path, 'utf8').split('\n').slice(0, -1) : [];
    for (const line of lines) {
      const [name, key, value] = JSON.parse(line);
      if (value === undefined) rowsOf(name).delete(key);
      else rowsOf(name).set(key, value);
    }
    const live = [...tables].flatMap(([name, rows]) => [...rows].map((row) => toLine([name, ...row])));
    writeFileSync(`${path}.new`, live.join(''));
    renameSync(`${path}.new`, path);
  }

  /** @type {number | null} */
  let journal = null;
  if (dataDir !== null) {
    mkdirSync(dataDir, { recursive: true });
    const path = join(dataDir, 'sandbox.jsonl');
    replayAndCompact(path);
    journal = openSync(path, 'a');
  }

  /** @param {Parameters<typeof toLine>[0]} entry */
  function record(entry) {
    if (journal !== null) appendFileSync(journal, toLine(entry));
  }

  return {
    /**
     * @template T
     * @param {string} name
     * @returns {Table<T>}
     */
    table(name) {
      const rows = rowsOf(name);
      return {
        get: (key) => rows.get(key),
        values: () => rows.values(),
        set(key, value) {
          record([name, key, value]);
          rows.set(key, value);
          return value;
        },
        delete(key) {
          record([name, key]);
          rows.delete(key);
        },
      };
    },
    close() {
      if (journal !== null) closeSync(journal);
      journal = null;
    },
  };
}

/**
 * Files `value` under `key` in an index that holds several values a key.
 * @template T
 * @param {Map<string, T[]>} index
 * @param {string} key
 * @param {T} value
 */
export function fileUnder(index, key, value) {
  const values = index.get(key);
  if (values) values.push(value);
  else index.set(key, [value]);
}
