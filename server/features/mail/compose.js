// One description of an email gives both its text and its HTML.
import { Eta } from 'eta';
import { readFileSync } from 'node:fs';

/**
 * @typedef {{ label: string, value: string }} Fact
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

/** @param {Section} section */
const sectionText = ({ title, facts, total, note }) =>
  [title, ...[...facts, ...(total ? [total] : [])].map(({ label, value }) => `${label}: ${value}`), note]
    .filter(Boolean)
    .join('\n');

/** @param {Partial<Content>} content */
export const textOf = ({ paragraphs = [], sections = [], footer = [] }) =>
  [...paragraphs, ...sections.filter(isFilled).map(sectionText), footer.join('\n')]
    .filter(Boolean)
    .join('\n\n');

/** @param {Content} content */
export const compose = ({ sections = [], footer = [], ...content }) => ({
  subject: content.subject,
  text: `${textOf({ ...content, sections, footer })}\n`,
  html: eta.render(template, { ...content, sections: sections.filter(isFilled), footer }),
});
