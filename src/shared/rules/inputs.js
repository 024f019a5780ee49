// What riders type, declared once for the app's forms and the API's routes. Each message is a
// problem code.
/** @import { CountryCode } from 'libphonenumber-js/max' */
/** @import { ProblemCode } from './messages.js' */
// The smaller data sets know only how long a country's numbers can be, and not which are mobile.
import { parsePhoneNumberFromString, validatePhoneNumberLength } from 'libphonenumber-js/max';
import punycode from 'punycode/punycode.js';
import { string } from 'yup';
import { LIMITS } from './limits.js';

// Control characters and halves of surrogate pairs cannot be stored or shown. Direction overrides
// and zero-width spaces come along unseen when text is pasted.
// eslint-disable-next-line no-control-regex
const UNSEEN = /[\u0000-\u0008\u000b-\u001f\u007f\u200b\u202a-\u202e\u2066-\u2069\ufeff\ud800-\udfff]/gu;

// Joiners and variation selectors shape the letters beside them, so free text keeps them.
const IGNORABLE = /\p{Default_Ignorable_Code_Point}/gu;

/**
 * U+2800 is the blank Braille pattern, which Unicode counts as a symbol.
 * @param {string | null | undefined} text
 */
const isEmptyOrVisible = (text) => !text || /[^\s\p{M}\p{Cc}\p{Cf}\u2800]/u.test(text.replace(IGNORABLE, ''));

/** @param {string} text */
const tidyText = (text) => text.replace(UNSEEN, '').normalize('NFC').trim();

/** @param {string} text */
const tidyLine = (text) => tidyText(text).replace(/[^\S ]\s*| \s+/g, ' ');

const DIGIT = /\p{Nd}/u;

/**
 * Unicode keeps each script's digits together, in order, in runs of ten.
 * @param {string} digit
 */
function plainDigit(digit) {
  const point = Number(digit.codePointAt(0));
  let place = 0;
  while (DIGIT.test(String.fromCodePoint(point - place - 1))) place += 1;
  return String(place % 10);
}

/**
 * Also turns East Asian keyboards' full-width letters, and any script's digits, into plain ones.
 * @param {string} text
 */
export const tidyAscii = (text) =>
  tidyText(text.normalize('NFKC').replace(IGNORABLE, '')).replace(/(?![0-9])\p{Nd}/gu, plainDigit);

/**
 * Counts an emoji as one character, where `length` counts two.
 * @param {string} text
 */
export const characterCount = (text) => [...text].length;

/**
 * A string that is tidied but never made from another type, as yup would by default.
 * @param {(text: string) => string} tidy
 */
const typed = (tidy) =>
  string().transform((_coerced, given) => (typeof given === 'string' ? tidy(given) : given));

/**
 * @param {(text: string) => string} tidy
 * @param {number} most
 * @param {ProblemCode} code
 */
const bounded = (tidy, most, code) =>
  typed(tidy).test('length', code, (text) => !text || text.length <= most || characterCount(text) <= most);

/**
 * Most of the world dials 00 for "+", and people keep writing it so wherever they are.
 * @param {string} text
 */
const readingsOf = (text) => [text, text.replace(/^00/, '+')];

/**
 * @param {string} text
 * @param {CountryCode} [country] Where a number without a country code belongs.
 */
const validNumber = (text, country) =>
  readingsOf(tidyAscii(text))
    .map((reading) => parsePhoneNumberFromString(reading, country))
    .find((parsed) => parsed?.isValid() && !parsed.ext);

/**
 * @param {string} text
 * @param {CountryCode} [country]
 * @returns {string | null} The number in E.164, or null if it is not a valid one.
 */
export const toE164 = (text, country) => validNumber(text, country)?.number ?? null;

/**
 * North America's mobile numbers cannot be told from its landlines.
 * @param {string} text
 * @param {CountryCode} [country]
 */
const isMobile = (text, country) => validNumber(text, country)?.getType()?.endsWith('MOBILE') ?? false;

/**
 * @param {string} text
 * @param {CountryCode} [country]
 * @returns {ProblemCode | null}
 */
function phoneProblem(text, country) {
  if (isMobile(text, country)) return null;
  if (validNumber(text, country)) return 'PHONE_NOT_MOBILE';
  // A mobile number that lacks a digit can still be as long as one of its country's landlines.
  const tooShort = validatePhoneNumberLength(text, country) === 'TOO_SHORT' || isMobile(`${text}0`, country);
  return tooShort ? 'PHONE_TOO_SHORT' : 'PHONE_INVALID';
}

const EMAIL =
  /^[a-z0-9!#$%&'*+/=?^_`{|}~-]+(\.[a-z0-9!#$%&'*+/=?^_`{|}~-]+)*@([a-z0-9-]+\.)+[a-z][a-z0-9-]+$/;

/**
 * Phones curl an apostrophe as it is typed, and mail knows a domain only by its ASCII name.
 * @param {string} text
 */
function tidyEmail(text) {
  const email = tidyAscii(text.replace(/[‘’ʼ´]/g, "'")).toLowerCase();
  return email.length > LIMITS.emailLength ? email : email.replace(/@[^@]*$/, punycode.toASCII);
}

export const emailField = typed(tidyEmail)
  .required('EMAIL_INVALID')
  .test(
    'email',
    'EMAIL_INVALID',
    (email) => !email || (email.length <= LIMITS.emailLength && EMAIL.test(email)),
  );

const CODE = new RegExp(`(?:^|\\D)(\\d(?:[\\s-]?\\d){${LIMITS.codeLength - 1}})(?!\\d)`);

/**
 * The code in whatever was typed or pasted, such as the email's whole sentence; failing that, its digits.
 * @param {string} text
 */
export function codeIn(text) {
  const plain = tidyAscii(text);
  const unbroken = plain.match(/\d+/g)?.find((digits) => digits.length === LIMITS.codeLength);
  return (unbroken ?? CODE.exec(plain)?.[1] ?? plain).replace(/\D/g, '');
}

export const codeField = typed(codeIn)
  .required('CODE_INVALID')
  .matches(new RegExp(`^\\d{${LIMITS.codeLength}}$`), 'CODE_INVALID');

export const nameField = bounded(tidyLine, LIMITS.nameLength, 'NAME_TOO_LONG').min(1, 'NAME_REQUIRED');

const personalNameField = nameField.test('visible', 'NAME_INVISIBLE', isEmptyOrVisible);

/** Reads national numbers too when validated with `{context: {country}}`. */
export const phoneField = typed(tidyAscii)
  .transform(
    (text, _given, _field, { context }) =>
      (typeof text === 'string' && toE164(text, context?.country)) || text,
  )
  .test('phone', (phone, { createError, options }) => {
    const problem = phone == null ? null : phoneProblem(phone, options.context?.country);
    return problem ? createError({ message: problem }) : true;
  });

export const noteField = bounded(tidyText, LIMITS.noteLength, 'NOTE_TOO_LONG');

export const messageField = bounded(tidyText, LIMITS.messageLength, 'MESSAGE_TOO_LONG')
  .required('MESSAGE_REQUIRED')
  .test('visible', 'MESSAGE_REQUIRED', isEmptyOrVisible);

export const questionField = bounded(tidyText, LIMITS.questionLength, 'QUESTION_TOO_LONG')
  .required('QUESTION_REQUIRED')
  .test('visible', 'QUESTION_REQUIRED', isEmptyOrVisible);

/** An airline's two-character or three-letter code, a number, and now and then a letter. */
const FLIGHT = /^([A-Z]{2,3}|[A-Z]\d|\d[A-Z])0*([1-9]\d{0,3}[A-Z]?)$/;

/** @param {string} text */
const tidyFlight = (text) =>
  tidyAscii(text)
    .toUpperCase()
    .replace(/[\s\p{Pd}.ー−]/gu, '')
    .replace(/便$/, '')
    .replace(FLIGHT, '$1$2');

/** @param {string | null | undefined} text */
const emptyAsNull = (text) => (text === '' ? null : text);

export const flightField = typed(tidyFlight)
  .transform(emptyAsNull)
  .nullable()
  .matches(FLIGHT, 'FLIGHT_INVALID');

export const guestNameField = personalNameField.transform(emptyAsNull).nullable();
export const guestPhoneField = phoneField.transform(emptyAsNull).nullable();

/** @param {string} text */
const tidyLines = (text) =>
  text
    .split(/[\r\n\u2028\u2029]+/)
    .map(tidyLine)
    .filter(Boolean)
    .join('\n');

export const billingField = bounded(tidyLines, LIMITS.billingLength, 'BILLING_TOO_LONG')
  .transform(emptyAsNull)
  .nullable();

export const expenseReferenceField = bounded(tidyLine, LIMITS.referenceLength, 'REFERENCE_TOO_LONG')
  .transform(emptyAsNull)
  .nullable();

export const labelField = bounded(tidyLine, LIMITS.labelLength, 'LABEL_TOO_LONG')
  .required('LABEL_REQUIRED')
  .test('visible', 'NAME_INVISIBLE', isEmptyOrVisible);

export const addressField = bounded(tidyLine, LIMITS.addressLength, 'ADDRESS_TOO_LONG').required();

export const searchField = bounded(tidyLine, LIMITS.searchLength, 'SEARCH_TOO_LONG')
  .required('SEARCH_TOO_SHORT')
  .min(2, 'SEARCH_TOO_SHORT');

/** Each may be left out. Many people have one name only, so an empty last name is null. */
export const profileFields = {
  firstName: personalNameField,
  lastName: personalNameField.transform(emptyAsNull).nullable(),
  phoneE164: phoneField,
};
