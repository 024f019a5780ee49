import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  codeField,
  flightField,
  emailField,
  labelField,
  noteField,
  profileFields,
  TEXT_RULES,
  toE164,
} from '../../../src/shared/rules/inputs.js';
import { forAll } from '../../support/property.js';

const { firstName: nameField, phoneE164: phoneField } = profileFields;

test('an email address is the same however it was typed or pasted', () => {
  for (const typed of [
    ' Rider@Example.COM ',
    'ｒｉｄｅｒ＠ｅｘａｍｐｌｅ．ｃｏｍ',
    '\u202arider@example.com\u202c\n',
    'rider@example.com\u00a0',
  ]) {
    assert.equal(emailField.validateSync(typed), 'rider@example.com');
  }
  assert.equal(emailField.validateSync("o'neil+car@mail.example.co.uk"), "o'neil+car@mail.example.co.uk");
});

test('what is not one email address is refused', () => {
  for (const typed of [
    '',
    'rider',
    'rider@example',
    'a@example.com,b@example.com',
    'a@example.com\r\nBcc: b@example.com',
    `${'a'.repeat(250)}@example.com`,
  ]) {
    assert.throws(() => emailField.validateSync(typed), { message: 'EMAIL_INVALID' }, typed);
  }
});

test('phone numbers are tidied to E.164', () => {
  for (const [typed, country, expected] of [
    ['(212) 555-0123', 'US', '+12125550123'],
    ['+44 (0)7400 123456', 'US', '+447400123456'],
    ['+44 (0)7400 123456', undefined, '+447400123456'],
    ['0044 7400 123456', undefined, '+447400123456'],
    ['0044 7400 123456', 'US', '+447400123456'],
    ['０９０−１２３４−５６７８', 'JP', '+819012345678'],
    ['\u202d+1 212‑555‑0123\u202c', undefined, '+12125550123'],
    ['+1\ufe0f 212 555 0147', undefined, '+12125550147'],
  ]) {
    assert.equal(phoneField.validateSync(typed, { context: { country } }), expected, typed);
  }
  for (const typed of ['', '2125550123', '+15555550123', '+1 212 555 0123 ext. 4', 'call me']) {
    assert.equal(toE164(typed), null, typed);
    assert.throws(() => phoneField.validateSync(typed), { message: 'PHONE_INVALID' });
  }
});

test('a number that no mobile phone can have is refused with the reason', () => {
  for (const [typed, country, message] of [
    ['+81 90 1234 567', undefined, 'PHONE_TOO_SHORT'],
    ['090 1234 567', 'JP', 'PHONE_TOO_SHORT'],
    ['212 555', 'US', 'PHONE_TOO_SHORT'],
    ['+44 20 7946 0958', undefined, 'PHONE_NOT_MOBILE'],
    ['03 1234 5678', 'JP', 'PHONE_NOT_MOBILE'],
    ['+1 800 555 0147', undefined, 'PHONE_NOT_MOBILE'],
  ]) {
    assert.throws(() => phoneField.validateSync(typed, { context: { country } }), { message }, typed);
  }
});

test('one name is enough, and a name must be visible', () => {
  const { firstName, lastName } = profileFields;
  for (const field of [firstName, lastName])
    for (const typed of ['', ' ', null]) assert.equal(field.validateSync(typed), null);
  assert.equal(lastName.validateSync(undefined), undefined);
  for (const name of ['李', 'علی\u200cرضا', 'अनु']) assert.equal(firstName.validateSync(name), name);
  for (const field of [firstName, lastName, labelField]) {
    for (const typed of ['\u3164', '\u200d \u2060', '\u2800', '\ufe0f', '\u0301', '\u00ad', '\u{e0041}']) {
      assert.throws(() => field.validateSync(typed), { message: 'NAME_INVISIBLE' }, escape(typed));
    }
  }
});

test('a code may be spaced or full-width', () => {
  assert.equal(codeField.validateSync(' 012 345 '), '012345');
  assert.equal(codeField.validateSync('０１２３４５'), '012345');
  assert.throws(() => codeField.validateSync('12345'), { message: 'CODE_INVALID' });
});

test('a note is counted in characters and keeps its lines', () => {
  assert.equal(noteField.validateSync('🧳'.repeat(250)), '🧳'.repeat(250));
  assert.equal(noteField.validateSync('Gate 4\r\n<b>&'), 'Gate 4\n<b>&');
  assert.throws(() => noteField.validateSync('x'.repeat(251)), { message: 'NOTE_TOO_LONG' });
});

test('names keep their script and lose stray space', () => {
  assert.equal(nameField.validateSync('  Zoe\u0308   O’Neil\t'), 'Zoë O’Neil');
  assert.equal(TEXT_RULES.address.tidy('برج خليفة\nدبي'), 'برج خليفة دبي');
  assert.equal(nameField.validateSync(' \u200b '), null);
  assert.throws(() => nameField.validateSync(42));
});

test('any text becomes storable, and tidying it again changes nothing', () => {
  const units = fc.array(fc.oneof(fc.integer({ min: 0, max: 0xffff }), fc.integer({ min: 0, max: 64 })), {
    maxLength: 40,
  });
  forAll(units, (codes) => {
    const tidy = noteField.validateSync(String.fromCharCode(...codes));
    assert.ok(tidy.isWellFormed() && !tidy.includes('\0'));
    assert.equal(noteField.validateSync(tidy), tidy);
  });
});

test('a code is found in whatever was pasted, in any script', () => {
  const zeros = fc.constantFrom(0x30, 0x660, 0x6f0, 0x966, 0xff10, 0x1d7d8);
  const frames = fc.constantFrom(
    '#',
    ' # ',
    'Your sign-in code is #.\n\nIt works once, for 10 minutes.',
    '10分 #です',
  );
  forAll(fc.stringMatching(/^\d{6}$/), zeros, frames, (code, zero, frame) => {
    const written = code.replace(/\d/g, (digit) => String.fromCodePoint(zero + Number(digit)));
    assert.equal(codeField.validateSync(frame.replace('#', written)), code);
  });
  assert.deepEqual(
    ['123 456', '12-34-56', '12345', '1234567'].map((text) => codeField.isValidSync(text)),
    [true, true, false, false],
  );
});

test('a flight number is the same however it is typed', () => {
  const airlines = fc.constantFrom('BA', 'U2', '9W', 'EZY');
  const gaps = fc.constantFrom('', ' ', '-', '\u3000');
  forAll(airlines, gaps, fc.integer({ min: 1, max: 9999 }), fc.boolean(), (airline, gap, number, isWide) => {
    const typed = ` ${airline.toLowerCase()}${gap}${String(number).padStart(4, '0')}`;
    const wide = typed.replace(/[!-~]/g, (letter) => String.fromCharCode(letter.charCodeAt(0) + 0xfee0));
    assert.equal(flightField.validateSync(isWide ? wide : typed), airline + number);
  });
  for (const nonsense of ['117', 'BA', 'BA0', 'BA12345', 'hello', 'BA117 BA118', '<b>1'])
    assert.throws(() => flightField.validateSync(nonsense), /FLIGHT_INVALID/, nonsense);
});
