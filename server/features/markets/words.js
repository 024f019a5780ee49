// The file gives a text's languages side by side. Everything else takes the English, with `translations` beside it.
/** @import { Language } from '../../../src/shared/rules/languages.js' */
/** @import { Reader, Translated } from '../../../src/shared/rules/translations.js' */
/** @import { marketSchema } from './schema.js' */
import { inEveryLanguage } from '../../../src/shared/rules/translations.js';
import { CLASS_CODES } from '../../../src/shared/rules/vehicleClasses.js';

/** @typedef {string | ({ en: string } & Partial<Record<Language, string | null>>)} Wording */

/** @type {(reader: Reader, wording: Wording | null) => string | null} */
const textFor = ({ language }, wording) =>
  wording === null || typeof wording === 'string' ? wording : (wording[language] ?? wording.en);

/**
 * @template {string} Name
 * @template {Record<Name, Wording | null>} Group
 * @param {Group} group
 * @param {Name[]} names Its fields that riders read.
 * @returns {Omit<Group, Name> & { [Each in Name]: Extract<Group[Each], string | null> } & Translated<Pick<Group, Name>>}
 */
const worded = (group, ...names) =>
  /** @type {any} */ ({
    ...group,
    ...inEveryLanguage((reader) =>
      Object.fromEntries(names.map((name) => [name, textFor(reader, group[name])])),
    ),
  });

/** @param {import('yup').InferType<typeof marketSchema>} market */
export function withWordsApart({ operator, areas, airports, taxName, fees, rates, ...market }) {
  const offered = CLASS_CODES.flatMap((code) =>
    rates[code] ? { code, rate: worded(rates[code], 'models') } : [],
  );
  return {
    ...worded(market, 'name'),
    operator: worded(operator, 'name', 'address', 'licence'),
    areas: areas.map((area) => worded(area, 'name')),
    airports: airports.map(({ terminals, ...airport }) => ({
      ...worded(airport, 'name', 'meetingInstructions'),
      terminals: terminals.map((terminal) => worded(terminal, 'name', 'meetingInstructions')),
    })),
    taxLine: taxName
      ? inEveryLanguage((reader) => ({ name: `${textFor(reader, taxName)} ${market.taxPercent}%` }))
      : null,
    fees: Array.isArray(fees) ? fees.map((fee) => worded(fee, 'name')) : fees,
    rates: /** @type {Partial<Record<(typeof CLASS_CODES)[number], (typeof offered)[number]['rate']>>} */ (
      Object.fromEntries(offered.map(({ code, rate }) => [code, rate]))
    ),
  };
}
