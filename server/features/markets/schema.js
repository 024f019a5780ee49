import { array, boolean, lazy, number, object, string } from 'yup';
import { plainTerminalCode } from '../../../src/shared/rules/airports.js';
import { FREE_WAITING_MINUTES } from '../../../src/shared/rules/changes.js';
import { emailField, toE164 } from '../../../src/shared/rules/inputs.js';
import { LANGUAGES } from '../../../src/shared/rules/languages.js';
import { timezoneNamed } from '../../../src/shared/rules/localTime.js';
import { minorDigits } from '../../../src/shared/rules/money.js';
import { CLASS_CODES } from '../../../src/shared/rules/vehicleClasses.js';
import { oddSpaceIn } from './readYaml.js';

const MISSING = 'is missing';
const UNKNOWN = 'has a field that is not known: ${properties}';

/** The zone database has these too, but a place's clocks leave most of them for half the year. */
const PLACELESS_ZONE = /^([A-Z]{2}T(\d.*)?|(Etc\/|GMT).*|UTC|Greenwich|Universal|Zulu)$/;

/** @param {unknown} given */
function quoted(given) {
  if (typeof given !== 'string') return '';
  const space = oddSpaceIn(given.trim());
  return `, and is "${given}"${space ? `, which has ${space}` : ''}`;
}

/** @param {string} [example] */
const text = (example) =>
  string()
    .typeError(`must be text${example ? `, such as ${example}` : ''}`)
    .trim()
    .required(MISSING);

/**
 * A Japanese keyboard gives full-width letters and digits, which stand for the plain ones.
 * @param {unknown} given
 */
const narrowed = (given) => (typeof given === 'string' ? given.normalize('NFKC') : given);

/** @param {string} [example] */
const code = (example) => text(example).transform(narrowed);

/**
 * "3,10" is refused rather than guessed at: it could be three or three hundred.
 * @param {number} least
 * @param {number} most
 */
const decimal = (least, most) =>
  number()
    .transform((_coerced, given) => {
      const plain = narrowed(given);
      return typeof plain === 'string' && /^\s*-?\d+(\.\d+)?(e[+-]?\d+)?\s*$/i.test(plain)
        ? Number(plain)
        : given;
    })
    .typeError(
      ({ originalValue }) =>
        `must be a plain number such as 12.5, with no comma or symbol${quoted(originalValue)}`,
    )
    .required(MISSING)
    .min(least, 'must be at least ${min}')
    .max(most, 'must be at most ${max}');

/** @param {import('yup').TestContext} field */
const digitsOfMarket = ({ from }) => minorDigits(from?.at(-1)?.value.currency);

const percent = decimal(0, 100);
const amount = decimal(0, 10_000_000).test(
  'thousands',
  '${originalValue} could be thousands or a fraction; write it without the point',
  (_value, field) =>
    digitsOfMarket(field) > 0 || !/^[1-9]\d{0,2}\.\d{3}$/.test(String(narrowed(field.originalValue))),
);
const wholeAmount = amount.test(
  'minor-units',
  'has more decimals than its currency',
  (value, field) => !Number.isFinite(value) || Number(value.toFixed(digitsOfMarket(field))) === value,
);

/**
 * @template {import('yup').ObjectShape} Shape
 * @param {Shape} shape
 */
const group = (shape) =>
  object(shape).typeError('must be a group of fields').default(undefined).required(MISSING).exact(UNKNOWN);

const optionalText = text()
  .optional()
  .nullable()
  .default(null)
  .transform((given) => given || null);

/**
 * What riders read: one text for all of them, or one for each language, of which only English is required.
 * @template {import('yup').StringSchema<any, any, any, any>} Field
 * @param {Field} field
 * @param {number} [longest]
 */
function wording(field, longest = Infinity) {
  /** @type {<Text extends import('yup').StringSchema<any, any, any, any>>(one: Text) => Text} */
  const limited = (one) => one.max(longest, 'can have up to ${max} characters');
  const others = Object.fromEntries(LANGUAGES.map((language) => [language, limited(optionalText)]));
  const byLanguage = group({ ...others, en: limited(text()) }).exact(
    `has \${properties} among its languages, which can be ${LANGUAGES.join(', ')}; inside { }, put text that has a comma in quotes`,
  );
  return lazy((given) => (isPlainObject(given) ? byLanguage : limited(field)));
}

/** @param {unknown} given */
const isPlainObject = (given) => given?.constructor === Object;

const price = wholeAmount.test('positive', 'must be more than 0', (value) => value !== 0);

/**
 * @template {import('yup').Schema<any, any, any, any>} Field
 * @param {Field} field One for each class that has any.
 */
const byClass = (field) =>
  group({ SEDAN: field, SUV: field, VAN: field, STRETCH: field }).test(
    'classes',
    `needs at least one of ${CLASS_CODES.join(', ')}`,
    (classes) => !classes || Object.values(classes).some(Boolean),
  );

const rate = group({
  models: wording(optionalText),
  base: price,
  perKm: amount.optional(),
  perMile: amount.optional(),
  minimum: wholeAmount.optional(),
  gratuityPercent: percent,
})
  .optional()
  .test(
    'distance',
    'needs either perKm or perMile',
    (given) => !given || (given.perKm === undefined) !== (given.perMile === undefined),
  );

const circle = { lat: decimal(-90, 90), lng: decimal(-180, 180), radiusKm: decimal(0.1, 500) };

const yesOrNo = boolean()
  .transform((value) => (/^(yes|on|no|off)$/i.test(value) ? /^(yes|on)$/i.test(value) : value))
  .typeError('must be true or false');

const phone = string()
  .typeError('must be text')
  .transform((given) => (typeof given === 'string' && toE164(given)) || given)
  .test(
    'phone',
    ({ value }) => `must be a phone number with its country code, such as +1 212 555 0100${quoted(value)}`,
    (given) => given == null || toE164(given) !== null,
  )
  .nullable()
  .default(null);

const instructions = wording(optionalText, 500);

const terminal = group({
  code: code('5').transform((given) => (typeof given === 'string' ? plainTerminalCode(given) : given)),
  name: wording(text('Terminal 5')),
  lat: circle.lat,
  lng: circle.lng,
  meetingInstructions: instructions,
});

const airport = group({
  code: code('LHR')
    .uppercase()
    .matches(/^[A-Z]{3}$/, 'must be three letters, such as LHR'),
  name: wording(text()),
  area: group(circle),
  freeWaitingMinutes: decimal(FREE_WAITING_MINUTES, 240)
    .integer('must be a whole number')
    .default(FREE_WAITING_MINUTES),
  meetingInstructions: instructions,
  terminals: array(terminal).typeError('must be a list').default([]),
});

/** An airport's code, or a circle. */
const flatEnd = lazy((given) => (typeof given === 'string' ? code().uppercase() : group(circle)));

const flatFare = group({
  between: array(flatEnd).typeError('must be a list').required(MISSING).length(2, 'needs two areas'),
  prices: byClass(price.optional()),
});

const fees = lazy((given) =>
  Array.isArray(given)
    ? array(group({ name: wording(text()), amount: wholeAmount })).required()
    : wholeAmount,
);

const email = optionalText.test(
  'email',
  'must be an email address',
  (given) => given == null || emailField.isValidSync(given),
);
const link = optionalText.test(
  'link',
  'must be an address that starts with https://',
  (given) => given == null || URL.parse(given)?.protocol === 'https:',
);

export const marketSchema = group({
  id: text('new-york'),
  name: wording(optionalText),
  timezone: code('Europe/London')
    .transform((name) => (typeof name === 'string' && timezoneNamed(name)) || name)
    .test(
      'zone',
      'must be an IANA zone such as Europe/London',
      (name) => !name || timezoneNamed(name) !== null,
    )
    .test(
      'place',
      "is ${value}, an abbreviation or a fixed offset; name a place's zone, such as America/New_York, whose clocks change when the market's do",
      (name) => !PLACELESS_ZONE.test(timezoneNamed(name ?? '') ?? ''),
    ),
  countryCode: code('US')
    .lowercase()
    .matches(/^[a-z]{2}$/, 'must be two letters, such as US'),
  currency: code('USD')
    .uppercase()
    .oneOf(Intl.supportedValuesOf('currency'), 'must be an ISO 4217 code such as USD'),
  merchantAccountId: text(),
  threeDSecure: yesOrNo.default(false),
  operator: group({
    name: wording(text()),
    address: wording(text()),
    phone,
    email,
    termsUrl: link,
    privacyUrl: link,
    taxId: optionalText,
    licence: wording(optionalText),
  }),
  areas: array(group({ name: wording(text()), ...circle }))
    .typeError('must be a list')
    .required(MISSING)
    .min(1, 'needs at least one circle'),
  airports: array(airport).typeError('must be a list').default([]),
  onDemand: yesOrNo.default(true),
  longestTripKm: decimal(1, 20_000).default(500),
  taxName: wording(optionalText),
  taxPercent: percent,
  fees,
  extrasLimit: wholeAmount.optional(),
  rates: byClass(rate),
  flatFares: array(flatFare).typeError('must be a list').default([]),
});
