import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { receiptNumberOf, referenceOf, tailOf } from '../../../server/features/rides/reference.js';
import { forAll } from '../../support/property.js';

test('a reference leads back to its ride, however it was heard', () => {
  forAll(fc.uuid(), (id) => {
    const heard = referenceOf(id).toLowerCase().replaceAll('0', 'O').replaceAll('1', 'i').replace('-', ' ');
    assert.doesNotMatch(referenceOf(id), /[ILOU]/);
    assert.deepEqual([heard, receiptNumberOf(id), id].map(tailOf), Array(3).fill(id.slice(-10)));
  });
});
