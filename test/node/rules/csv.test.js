import { stringify } from 'csv-stringify/sync';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { idCell, SPREADSHEET, valueCell } from '../../../server/platform/csv.js';

const cellOf = (value) => stringify([[value]], { ...SPREADSHEET, eof: false }).replace(/^"(.*)"$/s, '$1');

test('text that a spreadsheet would turn into a number, a date or a formula gets one apostrophe', () => {
  const numbers = [
    '004217',
    '00',
    '123456789012',
    '1234567890123456789',
    '1E5',
    '12345e67',
    '1.50',
    '1,000',
    '.5',
  ];
  const figures = ['5%', '$5', '5 €', '(5)', '1 000', '００４２', '1/2', '1 1/2'];
  const dates = ['3-4', '3/4/27', '2027-01', '2027-001', '2027-01-05T10:00', '12:30', '3 PM', '1月2日'];
  const words = ['MAR-1', 'SEPT2', '1 January', '5-ene', 'TRUE', 'falso'];
  const formulas = ['=1+1', '="004217"', '+1', '-1', '@A1', '＝1', '-1E5'];
  for (const text of [...numbers, ...figures, ...dates, ...words, ...formulas])
    assert.equal(cellOf(text).replaceAll('""', '"'), `'${text}`);
});

test('text that survives as it is stays so, for the programs that read it', () => {
  const references = ['0', '4217', '12345678901', 'PO-004217', '1E23-4567', '1234-5678', '0123-4567-8901'];
  const others = [
    'INV-AB12-000003',
    '00-0000001',
    '1 May Street',
    'May',
    "'s-Hertogenbosch",
    '見本 太郎',
    '',
  ];
  for (const text of [...references, ...others]) assert.equal(cellOf(text), text);
});

test('an id stays as it is, even one that looks like a number', () => {
  assert.equal(cellOf(idCell('12345e67')), '12345e67');
});

test('amounts and times are left for the spreadsheet to read', () => {
  for (const value of ['95.00', '-5.50', '0,00', '2027-01-05', '09:30'])
    assert.equal(cellOf(valueCell(value)), value);
});
