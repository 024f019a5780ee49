// What staff type, and the desk's refusals of it.
import { noteField, questionField, tidyAscii } from '../../../src/shared/rules/inputs.js';
import { LIMITS } from '../../../src/shared/rules/limits.js';
import { fromDecimal, minorDigits, toDecimal } from '../../../src/shared/rules/money.js';
import { idInPath } from '../../platform/http/fields.js';
import { parserFor } from '../../platform/http/validation.js';
import { Problem } from '../../platform/problem.js';

/**
 * @param {string} message
 * @param {string} [field]
 */
export const refusal = (message, field) => new Problem('INVALID', { message, field });

const parseId = parserFor(idInPath);

/** @param {unknown} params */
export const idIn = (params) => parseId(params).id;

/** @param {Problem} problem */
export const messageOf = ({ message, details }) => String(details.message ?? message);

/**
 * "$1,234.50", "1234,50" and "１２３４．５" are the same.
 * @param {Record<string, string | undefined>} form
 * @param {string} field
 * @param {string} currency
 */
export function amountIn(form, field, currency) {
  const bare = tidyAscii(form[field] ?? '').replace(new RegExp(`\\s|\\p{Sc}|円|${currency}`, 'giu'), '');
  const plain = /^\d+,\d\d?$/.test(bare) ? bare.replace(',', '.') : bare.replace(/,(?=\d{3}(?!\d))/g, '');
  const decimals = /^(?=\.?\d)\d{0,9}(?:\.(\d*))?$/.exec(plain);
  if (!decimals || (decimals[1] ?? '').length > minorDigits(currency))
    throw refusal(`Enter an amount in ${currency}, such as ${toDecimal(2550, currency)}`, field);
  return fromDecimal(plain, currency);
}

/** @param {string | undefined} typed A browser sends each line break as two characters. */
const withPlainBreaks = (typed = '') => typed.replaceAll('\r\n', '\n');

/** @param {Record<string, string | undefined>} form */
export function reasonIn({ reason }) {
  const text = withPlainBreaks(reason);
  if (!noteField.required().isValidSync(text))
    throw refusal(`Give a reason, in up to ${LIMITS.noteLength} characters`, 'reason');
  return String(noteField.cast(text));
}

/** @param {Record<string, string | undefined>} form */
export function answerIn({ answer }) {
  const text = withPlainBreaks(answer);
  if (!questionField.isValidSync(text))
    throw refusal(`Write an answer, in up to ${LIMITS.questionLength} characters`, 'answer');
  return questionField.cast(text);
}

export const REASON = {
  name: 'reason',
  label: 'Reason',
  value: '',
  hint: 'For the audit record. The rider does not see it.',
};
