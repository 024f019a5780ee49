// One description of an email gives both its text and its HTML.
import { Eta } from 'eta';
import { readFileSync } from 'node:fs';
import { i18n } from '../../../src/shared/text/i18n.js';

/**
 * @typedef {import('../../../src/shared/text/receiptOf.js').Fact} Fact
 * @typedef {{ title?: string, facts: Fact[], total?: Fact, note?: string | null }} Section
 *
 * @typedef {object} Content
 * @property {string} language
 * @property {string} subject
 * @property {string[]} paragraphs
 * @property {Section[]} [sections]
 * @property {string[]} [footer]
 */

const eta = new Eta();
const template = eta.compile(readFileSync(new URL('mail.eta', import.meta.url), 'utf8'));

/** @param {Section} section */
const isFilled = ({ facts }) => facts.length > 0;

/** @param {Pick<Content, 'language'> & Partial<Content>} content */
export function textOf({ language, paragraphs = [], sections = [], footer = [] }) {
  /** @param {Fact} [fact] */
  const lineOf = (fact) =>
    fact &&
    i18n.getFixedT(language)('mail.fact', { replace: fact }) + (fact.detail ? `\n${fact.detail}` : '');
  const tables = sections
    .filter(isFilled)
    .map(({ title, facts, total, note }) =>
      [title, ...facts.map(lineOf), lineOf(total), note].filter(Boolean).join('\n'),
    );
  return [...paragraphs, ...tables, footer.join('\n')].filter(Boolean).join('\n\n');
}

/** @param {Content} content */
export const compose = ({ sections = [], footer = [], ...content }) => ({
  subject: content.subject,
  text: `${textOf({ ...content, sections, footer })}\n`,
  html: eta.render(template, { ...content, sections: sections.filter(isFilled), footer }),
});
