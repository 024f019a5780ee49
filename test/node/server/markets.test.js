import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after } from 'node:test';
import { parse } from 'yaml';
import { loadMarkets } from '../../../server/features/markets/load.js';

describe('the markets file', () => {
  const example = readFileSync(new URL('../../../server/markets/markets.yaml', import.meta.url), 'utf8');
  const folder = mkdtempSync(join(tmpdir(), 'markets-'));
  after(() => rmSync(folder, { recursive: true }));
  function load(text) {
    writeFileSync(join(folder, 'markets.yaml'), text);
    return loadMarkets(join(folder, 'markets.yaml'));
  }

  for (const [form, text] of [
    ['with a byte-order mark and Windows line ends', `\ufeff${example.replaceAll('\n', '\r\n')}`],
    [
      'as JSON with tabs and a trailing comma',
      JSON.stringify(parse(example), null, '\t').replace(/\n]$/, ',\n]'),
    ],
    [
      'with quoted numbers and loose case',
      example.replace('base: 35,', "base: '35.00',").replace('currency: GBP', "currency: ' gbp '"),
    ],
    [
      'with yes for true, and a number and a code as people write them',
      example
        .replace('threeDSecure: true', 'threeDSecure: Yes')
        .replace('+44 20 7946 0100', '0044 (0)20-7946-0100')
        .replace('LHR', 'lhr'),
    ],
    ['with a zone in another case', example.replace('Asia/Tokyo', 'asia/tokyo')],
  ]) {
    test(`reads the same ${form}`, () => assert.deepEqual(load(text), load(example)));
  }

  test('needs none of the fields that 0.1.0 lacked', () => {
    const old = parse(example).map(
      ({ airports, threeDSecure, operator: { phone, ...operator }, ...rest }) => ({ ...rest, operator }),
    );
    const { airports, threeDSecure, operator } = load(JSON.stringify(old))[3];
    assert.deepEqual([airports, threeDSecure, operator.phone], [[], false, null]);
  });

  for (const [from, to, message] of [
    ['perKm: 2.4,', 'perKm: 2,40,', /market london: rates\.SEDAN has a field that is not known: 40/],
    ['fees: 2.75', 'fees: 2,75', /market new-york: fees must be a plain number/],
    ['base: 6000,', 'base: ¥6000,', /market tokyo: rates\.SEDAN\.base must be a plain number/],
    ['base: 6000,', 'base: 6000.5,', /market tokyo: rates\.SEDAN\.base has more decimals/],
    ['base: 16000,', 'base: 16.000,', /market tokyo: rates\.STRETCH\.base 16\.000 could be/],
    ['base: 6000,', 'base: 0,', /market tokyo: rates\.SEDAN\.base must be more than 0/],
    ['taxPercent: 20', 'taxPercent: 20%', /market london: taxPercent must be a plain number/],
    ['taxPercent: 20', 'taxpercent: 20', /market london: taxPercent is missing/],
    ['Europe/London', 'Europe/Londres', /market london: timezone must be an IANA zone/],
    ['currency: JPY', 'currency: YEN', /market tokyo: currency must be an ISO 4217 code/],
    ['lat: 35.772,', 'lat: 140.39,', /market tokyo: areas\[1\]\.lat must be at most 90/],
    [
      '    VAN: { base: 55, perKm: 3.6, gratuityPercent: 12.5 }\n',
      '',
      /market london: rates\.VAN is missing/,
    ],
    ['name: Premium Car London Ltd', 'name: null', /market london: operator\.name is missing/],
    [
      '+44 20 7946 0100',
      '020 7946 0100',
      /market london: operator\.phone must be a phone number with its country/,
    ],
    ['threeDSecure: true', 'threeDSecure: always', /market london: threeDSecure must be true or false/],
    ['code: LHR', 'code: EGLL', /market london: airports\[0\]\.code must be three letters/],
    ['id: chicago', 'id: london', /market london: id is used twice/],
    ['premium_jpy', 'premium_usd', /market tokyo: merchantAccountId is also used for USD/],
    ['  fees: 4\n', '  fees: 4\n  fees: 5\n', /unique at line \d+/],
    [example, '', /must be a list of markets/],
  ]) {
    test(`names the fault in ${JSON.stringify(to)}`, () =>
      assert.throws(() => load(example.replace(from, to)), message));
  }
});
