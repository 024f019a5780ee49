import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fareFor } from '../../../server/features/quotes/pricing.js';
import { fareLines } from '../../../src/shared/rules/lines.js';
import { fromDecimal, toDecimal } from '../../../src/shared/rules/money.js';
import { forAll } from '../../support/property.js';

const market = (rate, rest) => ({ currency: 'USD', taxPercent: 0, fees: 0, rates: { SEDAN: rate }, ...rest });

test('amounts follow their currency', () => {
  assert.deepEqual(
    [toDecimal(18500, 'JPY'), toDecimal(18505, 'USD'), toDecimal(5, 'KWD')],
    ['18500', '185.05', '0.005'],
  );
});

test('an amount survives the trip to the gateway and back', () => {
  forAll(fc.nat(1e9), fc.constantFrom('USD', 'JPY', 'KWD'), (amount, currency) => {
    assert.equal(fromDecimal(toDecimal(amount, currency), currency), amount);
  });
});

test('a fare worked by hand', () => {
  const newYork = market({ base: 35, perKm: 2.9, gratuityPercent: 18 }, { taxPercent: 8.875, fees: 2.75 });
  assert.deepEqual(fareFor(newYork, 'SEDAN', 23_734), {
    baseFare: 3500,
    distanceFare: 6883,
    gratuity: 1869,
    tax: 921,
    taxesFees: 1196,
    total: 13448,
    currency: 'USD',
  });
});

test('an exact half rounds up, where floats would round down', () => {
  assert.equal(
    fareFor(market({ base: 1, perKm: 1.005, gratuityPercent: 0 }), 'SEDAN', 1000).distanceFare,
    101,
  );
});

test('lines are whole, sum to the total, and never fall with distance', () => {
  const hundredths = (most) => fc.nat(most * 100).map((value) => value / 100);
  const rates = fc.record({ base: fc.nat(20_000), perKm: hundredths(999), gratuityPercent: hundredths(30) });
  forAll(
    rates,
    hundredths(25),
    fc.constantFrom('USD', 'JPY'),
    fc.nat(1e6),
    fc.nat(1e4),
    (rate, taxPercent, currency, meters, more) => {
      const priced = market(rate, { taxPercent, currency });
      const { baseFare, distanceFare, gratuity, taxesFees, total } = fareFor(priced, 'SEDAN', meters);
      assert.ok([baseFare, distanceFare, gratuity, taxesFees].every(Number.isSafeInteger));
      assert.equal(total, baseFare + distanceFare + gratuity + taxesFees);
      assert.ok(
        Math.abs(distanceFare - (meters / 1000) * rate.perKm * (currency === 'USD' ? 100 : 1)) <= 0.500001,
      );
      assert.ok(fareFor(priced, 'SEDAN', meters + more).total >= total);
    },
  );
});

test('under any rate card the lines are whole, sum to the total, and a minimum or flat fare is met exactly', () => {
  const cents = (most) => fc.integer({ min: 1, max: most }).map((amount) => amount / 100);
  const cards = fc.record({
    rate: fc.record({
      base: cents(9000),
      perMile: cents(900),
      minimum: cents(20_000),
      gratuityPercent: cents(2500),
    }),
    taxLine: fc.constantFrom(null, { name: 'VAT' }),
    taxPercent: cents(2500),
    fees: fc.oneof(
      cents(900),
      fc.array(fc.record({ name: fc.constant('Fee'), amount: cents(900) }), { maxLength: 3 }),
    ),
  });
  forAll(
    cards,
    fc.nat(500_000),
    fc.option(cents(20_000), { nil: undefined }),
    ({ rate, ...card }, meters, flat) => {
      const fare = fareFor({ ...card, currency: 'USD', rates: { SEDAN: rate } }, 'SEDAN', meters, flat);
      const amounts = fareLines(fare).map(({ amount }) => amount);
      assert.ok(amounts.every((amount) => Number.isInteger(amount) && amount >= 0));
      assert.equal(
        amounts.reduce((sum, amount) => sum + amount),
        fare.total,
      );
      const byRates = rate.base * 100 + (meters / 1609.344) * rate.perMile * 100;
      assert.ok(
        Math.abs(fare.baseFare + fare.distanceFare - (flat * 100 || Math.max(byRates, rate.minimum * 100))) <=
          0.501,
      );
    },
  );
});
