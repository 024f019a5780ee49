import fc from 'fast-check';

/** Checks a property over seeded inputs, so that every run tries the same ones. */
export const forAll = (...arbitrariesAndCheck) =>
  fc.assert(fc.property(...arbitrariesAndCheck), { seed: 20270105, numRuns: 300 });
