// What riders type. Each rule is declared once: the API's schemas take it as it is, and the app's forms
// as a yup field whose messages are problem codes.
/** @import { CountryCode } from 'libphonenumber-js/max' */
/** @import { ProblemCode } from './messages.js' */
// The smaller data sets know only how long a country's numbers can be, and not which are mobile.
import { parsePhoneNumberFromString, validatePhoneNumberLength } from 'libphonenumber-js/max';
import punycode from 'punycode/punycode.js';
import { string } from 'yup';
import { LIMITS } from './limits.js';

/**
 * `country` is where a phone number without a country code belongs.
 *
 * @typedef {object} TextRule
 * @property {(text: string, country?: CountryCode) => string | null} tidy
 * @property {(text: string, country?: CountryCode) => ProblemCode | null} check Of the tidied text.
 * @property {ProblemCode} [missing] The problem when it is needed and was not given.
 */

// Control characters and halves of surrogate pairs cannot be stored or shown. Direction overrides
// and zero-width spaces come along unseen when text is pasted.
// eslint-disable-next-line no-control-regex
const UNSEEN = /[\u0000-\u0008\u000b-\u001f\u007f\u200b\u202a-\u202e\u2066-\u2069\ufeff\ud800-\udfff]/gu;

// Joiners and variation selectors shape the letters beside them, so free text keeps them.
const IGNORABLE = /\p{Default_Ignorable_Code_Point}/gu;

/**
 * U+2800 is the blank Braille pattern, which Unicode counts as a symbol.
 * @param {string} text
 */
const isVisible = (text) => /[^\s\p{M}\p{Cc}\p{Cf}\u2800]/u.test(text.replace(IGNORABLE, ''));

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

const WHOLE_CODE = new RegExp(`^\\d{${LIMITS.codeLength}}$`);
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

/** An airline's two-character or three-letter code, a number, and now and then a letter. */
const FLIGHT = /^([A-Z]{2,3}|[A-Z]\d|\d[A-Z])0*([1-9]\d{0,3}[A-Z]?)$/;

/** @param {string} text */
const tidyFlight = (text) =>
  tidyAscii(text)
    .toUpperCase()
    .replace(/[\s\p{Pd}.ー−]/gu, '')
    .replace(/便$/, '')
    .replace(FLIGHT, '$1$2');

/** @param {string} text */
const tidyLines = (text) =>
  text
    .split(/[\r\n\u2028\u2029]+/)
    .map(tidyLine)
    .filter(Boolean)
    .join('\n');

/**
 * @param {TextRule['tidy']} tidy
 * @param {number} most
 * @param {ProblemCode} tooLong
 * @param {TextRule['check']} [checkRest]
 * @returns {TextRule}
 */
const bounded = (tidy, most, tooLong, checkRest = () => null) => ({
  tidy,
  check: (text) => (text.length > most && characterCount(text) > most ? tooLong : checkRest(text)),
});

/**
 * Text that must have something to see in it.
 * @param {TextRule} rule
 * @param {ProblemCode} missing
 * @param {ProblemCode} [invisible]
 * @returns {TextRule}
 */
const visible = ({ tidy, check }, missing, invisible = missing) => ({
  tidy,
  check: (text) => (text === '' ? missing : (check(text) ?? (isVisible(text) ? null : invisible))),
  missing,
});

/**
 * Text that has one problem, whether it is missing or malformed.
 * @param {TextRule['tidy']} tidy
 * @param {(text: string) => boolean} isValid
 * @param {ProblemCode} problem
 * @returns {TextRule}
 */
const formed = (tidy, isValid, problem) => ({
  tidy,
  check: (text) => (isValid(text) ? null : problem),
  missing: problem,
});

/** @type {(rule: TextRule) => TextRule} */
const emptyAsNull = (rule) => ({ ...rule, tidy: (text, country) => rule.tidy(text, country) || null });

const name = bounded(tidyLine, LIMITS.nameLength, 'NAME_TOO_LONG', (text) => (text ? null : 'NAME_REQUIRED'));

/** @type {TextRule} */
const personalName = {
  tidy: name.tidy,
  check: (text) => name.check(text) ?? (isVisible(text) ? null : 'NAME_INVISIBLE'),
};

/** @type {TextRule} */
const phone = {
  tidy: (text, country) => toE164(text, country) ?? tidyAscii(text),
  check: phoneProblem,
};

export const TEXT_RULES = {
  email: formed(tidyEmail, (text) => text.length <= LIMITS.emailLength && EMAIL.test(text), 'EMAIL_INVALID'),
  code: formed(codeIn, (text) => WHOLE_CODE.test(text), 'CODE_INVALID'),
  name,
  // Many people have one name only, and it may be either.
  firstName: emptyAsNull(personalName),
  lastName: emptyAsNull(personalName),
  phone,
  guestName: emptyAsNull(personalName),
  guestPhone: emptyAsNull(phone),
  flight: emptyAsNull(formed(tidyFlight, (text) => FLIGHT.test(text), 'FLIGHT_INVALID')),
  note: bounded(tidyText, LIMITS.noteLength, 'NOTE_TOO_LONG'),
  message: visible(bounded(tidyText, LIMITS.messageLength, 'MESSAGE_TOO_LONG'), 'MESSAGE_REQUIRED'),
  question: visible(bounded(tidyText, LIMITS.questionLength, 'QUESTION_TOO_LONG'), 'QUESTION_REQUIRED'),
  billing: emptyAsNull(bounded(tidyLines, LIMITS.billingLength, 'BILLING_TOO_LONG')),
  expenseReference: emptyAsNull(bounded(tidyLine, LIMITS.referenceLength, 'REFERENCE_TOO_LONG')),
  label: visible(bounded(tidyLine, LIMITS.labelLength, 'LABEL_TOO_LONG'), 'LABEL_REQUIRED', 'NAME_INVISIBLE'),
  address: bounded(tidyLine, LIMITS.addressLength, 'ADDRESS_TOO_LONG'),
  search: /** @type {TextRule} */ ({
    ...bounded(tidyLine, LIMITS.searchLength, 'SEARCH_TOO_LONG', (text) =>
      text.length < 2 ? 'SEARCH_TOO_SHORT' : null,
    ),
    missing: 'SEARCH_TOO_SHORT',
  }),
};

/**
 * It is never made from another type, as a yup string would be by default. Validate with `{context: {country}}`
 * to read national phone numbers too.
 * @param {TextRule} rule
 */
const fieldFor = ({ tidy, check }) =>
  string()
    .transform((_coerced, given, _field, { context }) =>
      typeof given === 'string' ? tidy(given, context?.country) : given,
    )
    .test('rule', (text, { createError, options }) => {
      const problem = text == null ? null : check(text, options.context?.country);
      return problem ? createError({ message: problem }) : true;
    });

/** @param {TextRule} rule */
const requiredFieldFor = (rule) => fieldFor(rule).required(rule.missing);

export const emailField = requiredFieldFor(TEXT_RULES.email);
export const codeField = requiredFieldFor(TEXT_RULES.code);
export const guestNameField = fieldFor(TEXT_RULES.guestName).nullable();
export const guestPhoneField = fieldFor(TEXT_RULES.guestPhone).nullable();
export const flightField = fieldFor(TEXT_RULES.flight).nullable();
export const noteField = fieldFor(TEXT_RULES.note);
export const messageField = requiredFieldFor(TEXT_RULES.message);
export const questionField = requiredFieldFor(TEXT_RULES.question);
export const billingField = fieldFor(TEXT_RULES.billing).nullable();
export const expenseReferenceField = fieldFor(TEXT_RULES.expenseReference).nullable();
export const labelField = requiredFieldFor(TEXT_RULES.label);
export const searchField = requiredFieldFor(TEXT_RULES.search);

/** Each may be left out. */
export const profileFields = {
  firstName: fieldFor(TEXT_RULES.firstName).nullable(),
  lastName: fieldFor(TEXT_RULES.lastName).nullable(),
  phoneE164: fieldFor(TEXT_RULES.phone),
};
