import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after } from 'node:test';
import { fileURLToPath } from 'node:url';
import { parse } from 'yaml';
import { loadMarkets } from '../../../server/features/markets/load.js';

const COMMAND = fileURLToPath(new URL('../../../bin/premium-car-booking.js', import.meta.url));

describe('the markets file', () => {
  const example = readFileSync(new URL('../../../server/markets/markets.yaml', import.meta.url), 'utf8');
  const fixture = readFileSync(new URL('../../fixtures/0.1.0/markets.yaml', import.meta.url), 'utf8');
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
    [
      'with full-width letters and digits',
      example.replace('JPY', 'ＪＰＹ').replace('HND', 'ＨＮＤ').replace('base: 6000', 'base: ６０００'),
    ],
    ['with the line ends of an old Mac', example.replaceAll('\n', '\r')],
    ['with a zone in another case', example.replace('Asia/Tokyo', 'asia/tokyo')],
  ]) {
    test(`reads the same ${form}`, () => assert.deepEqual(load(text), load(example)));
  }

  test("as 0.1.0 shipped it, still loads, with the spec's rules as defaults", () => {
    const { airports, threeDSecure, operator, onDemand, longestTripKm, extrasLimit } = load(fixture)[3];
    assert.deepEqual(
      [airports, threeDSecure, operator.phone, onDemand, longestTripKm, extrasLimit],
      [[], false, null, true, 500, undefined],
    );
  });

  test('as 0.2.0 shipped it, still loads, and so does whatever else was right in it', () => {
    const older = readFileSync(new URL('../../fixtures/0.2.0/markets.yaml', import.meta.url), 'utf8');
    assert.deepEqual(load(older)[3].taxLine, { name: 'VAT 20%' });
    for (const [from, to] of [
      ['America/New_York', 'US/Eastern'],
      ['Asia/Tokyo', 'Japan'],
      ['York LLC', 'York\u00a0LLC'],
      ['taxPercent: 20', 'taxPercent:\t20'],
      // A flat fare out of town, to Milwaukee.
      ['lat: 41.8857, lng: -87.6278', 'lat: 43.0389, lng: -87.9065'],
    ])
      assert.equal(load(older.replace(from, to)).length, 5, to);
  });

  test('gives a language that is left out, or blank, the English', () => {
    const { taxLine } = load(example.replace('es: IVA', 'es: '))[3];
    assert.deepEqual(taxLine, { name: 'VAT 20%', translations: { ja: { name: '付加価値税 20%' } } });
  });

  test('names a tab or a no-break space with its line, wherever it breaks the file', () => {
    const lines = example
      .slice(example.indexOf('- id: los-angeles'), example.indexOf('- id: chicago'))
      .split('\n');
    const slips = [
      [/^ +/, '\t', 'a tab'],
      [/^ {2}/, '\u00a0\u00a0', 'a no-break space'],
      [/: /, ':\u00a0', 'a no-break space'],
      [/- /, '-\u00a0', 'a no-break space'],
    ];
    for (const [index, line] of lines.entries()) {
      for (const [from, to, name] of slips.filter(([from]) => from.test(line))) {
        const text = lines.with(index, line.replace(from, to)).join('\n');
        assert.throws(
          () => load(text),
          RegExp(`line ${index + 1} has ${name}`),
          JSON.stringify(line.replace(from, to)),
        );
      }
    }
  });

  test('names the line that is not UTF-8', () => {
    const text = fixture.replace('Premium Car Illinois LLC', 'Société Générale');
    assert.throws(
      () => load(Buffer.from(text, 'latin1')),
      /line 42 is in another encoding.*save the file as UTF-8/,
    );
    assert.equal(load(text)[2].operator.name, 'Société Générale');
  });

  test('keeps a # in quotes, and a comment that is one', () => {
    const text = example
      .replace("'1 Example Plaza, New York, NY 10001'", "'1 Example Plaza #400'")
      .replace('York LLC', 'York LLC # as registered');
    const { name, address } = load(text)[0].operator;
    assert.deepEqual([name, address], ['Premium Car New York LLC', '1 Example Plaza #400']);
  });

  test('takes 120 markets that share an anchor', () => {
    const first = example.slice(0, example.indexOf('- id: los-angeles')).replace('- id:', '- &usual\n  id:');
    const others = Array.from({ length: 119 }, (_, index) => `- { <<: *usual, id: town-${index} }\n`);
    assert.equal(load(first + others.join('')).length, 120);
  });

  test('is checked by the command, which prints sample fares or the faults', () => {
    const check = (text) => {
      writeFileSync(join(folder, 'checked.yaml'), text);
      return spawnSync(process.execPath, [COMMAND, 'check-markets', join(folder, 'checked.yaml')], {
        encoding: 'utf8',
      });
    };
    const [good, bad] = [check(example), check(example.replace('fees: 0', 'fees: 2,75'))];
    assert.deepEqual([good.status, bad.status], [0, 1]);
    assert.match(good.stdout, /ORD – \S+ +\$119\.60 +\$155\.00/);
    assert.match(bad.stderr, /^market london: fees must be a plain number/);
  });

  for (const [from, to, message] of [
    ['perKm: 2.4,', 'perKm: 2,40,', /on line \d+, 2,40 has a comma/],
    ['base: 16000,', 'base: 16,000,', /on line \d+, 16,000 has a comma/],
    ['amount: 2.75', 'amount: 5,25', /fees\[0\]\.amount must be a plain number.*"5,25" \(line \d+\)/],
    ['base: 16000,', 'base: 16\u00a0000,', /STRETCH\.base must be.*which has a no-break space \(line \d+\)/],
    ['lng: -73.872,', 'lng: 73.872,', /new-york: airport LGA at 40.7745, 73.872 lies outside every area/],
    [
      'lng: -87.6278,',
      'lng: 87.6278,',
      /chicago: flatFares\[0\]\.between has an end at 41.8857, 87.6278, outside/,
    ],
    [
      '[ORD, { lat: 41.8857',
      '[{ lat: 43, lng: -88, radiusKm: 3 }, { lat: 43.1',
      /outside every area at both ends/,
    ],
    ['code: LGA', 'code: jfk', /market new-york: has two airports with the code JFK/],
    ['code: BUR', 'code: LGA', /market los-angeles: LGA is also the code of another airport, in new-york/],
    ...['EST', 'est', 'CET', 'EST5EDT', 'UTC', 'GMT', 'Etc/GMT+5'].map((zone) => [
      'America/New_York',
      zone,
      /market new-york: timezone is \S+, an abbreviation or a fixed offset/,
    ]),
    ['{ en: VAT, es', '{ es', /market london: taxName\.en is missing/],
    ['es: IVA', 'fr: TVA', /market london: taxName has fr among its languages, which can be en, es, ja/],
    ['es: IVA', 'es: IVA, general', /taxName has general among.*put text that has a comma in quotes/],
    ['encuentro sur.', 'encuentro #2', /# starts a comment.*put the whole meetingInstructions in quotes/],
    ...[
      ['encuentro sur.', 'encuentro. Atención: le espera allí'],
      ['encuentro sur.', 'encuentro, aquí:'],
      ['es: IVA', 'es: Impuesto: IVA'],
      ...['"Star" Cars, LLC', "'O'Hare Cars'", '@Home Cars', '*Star Cars', '[VIP] Cars'].map((name) => [
        'Premium Car New York LLC',
        name,
      ]),
    ].map((slip) => [...slip, /on line \d+, .*put the whole text in quotes/]),
    ['York LLC\n', 'York LLC\n ', /^(?!.*in quotes).*line \d+/],
    ['encuentro sur.', 'x'.repeat(500), /terminals\[3\]\.meetingInstructions\.es can have up to 500/],
    ['lat: 51.4723', 'lat: 52.4723', /market london: Terminal 5 lies outside the area of LHR/],
    ['code: S\n', 'code: N\n', /LGW has two terminals with the code N/],
    ['freeWaitingMinutes: 60', 'freeWaitingMinutes: 1h', /freeWaitingMinutes must be a plain number/],
    ['fees: 0', 'fees: 2,75', /market london: fees must be a plain number/],
    ['base: 6000,', 'base: ¥6000,', /market tokyo: rates\.SEDAN\.base must be a plain number/],
    ['base: 6000,', 'base: 6000.5,', /market tokyo: rates\.SEDAN\.base has more decimals/],
    ['base: 16000,', 'base: 16.000,', /market tokyo: rates\.STRETCH\.base 16\.000 could be/],
    ['base: 6000,', 'base: 0,', /market tokyo: rates\.SEDAN\.base must be more than 0/],
    ['taxPercent: 20', 'taxPercent: 20%', /market london: taxPercent must be a plain number/],
    ['taxPercent: 20', 'taxpercent: 20', /market london: taxPercent is missing/],
    ['Europe/London', 'Europe/Londres', /market london: timezone must be an IANA zone/],
    ['currency: JPY', 'currency: YEN', /market tokyo: currency must be an ISO 4217 code/],
    ['lat: 35.772,', 'lat: 140.39,', /market tokyo: areas\[1\]\.lat must be at most 90/],
    ['perKm: 3.6, ', '', /market london: rates\.VAN needs either perKm or perMile/],
    [
      'perMile: 4\n',
      'perMile: 4\n      perKm: 2\n',
      /market chicago: rates\.SEDAN needs either perKm or perMile/,
    ],
    ['between: [ORD', 'between: [JFK', /market chicago: flatFares\[0\]\.between names JFK/],
    ['SUV: 125', 'STRETCH: 125', /market chicago: flatFares\[0\]\.prices names STRETCH, which has no rates/],
    [
      "'1 Example Plaza, New York, NY 10001'",
      '1 Example Plaza #400',
      /on line \d+, # starts a comment.*put the whole address in quotes/,
    ],
    [
      'https://example.com/terms',
      'javascript:alert(1)',
      /market new-york: operator\.termsUrl must be an address that starts with https/,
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
    ['  fees: 0\n', '  fees: 4\n  fees: 5\n', /unique at line \d+/],
    [example, '', /must be a list of markets/],
  ]) {
    test(`names the fault in ${JSON.stringify(to.slice(0, 40))}`, () =>
      assert.throws(() => load(example.replace(from, to)), message));
  }
});
