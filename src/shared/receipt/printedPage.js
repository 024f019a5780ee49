// The parts of a page that becomes a PDF. It loads nothing, so it can be made offline.
//
// Of the rules about page breaks, the iPhone's WebKit heeds only `page-break-inside: avoid` on a block. So a page is a
// flat list of blocks, and those that belong together are wrapped in one more.
/** @import { Locale } from '../text/locale.js' */
/** @import { Fact } from '../text/receiptOf.js' */

/** How many of the last blocks go wherever the footer goes. */
const KEPT_WITH_FOOTER = 3;

const STYLE = `
  @page { margin: 14mm; }
  body { max-width: 620px; margin: 0 auto; padding: 0 24px; background: #fff; color: #171718;
    font: 12px/1.45 'Avenir Next', 'Helvetica Neue', Roboto, Arial, 'Hiragino Sans', 'Noto Sans CJK JP', sans-serif;
    font-variant-numeric: tabular-nums; overflow-wrap: anywhere; }
  header { padding-bottom: 14px; border-bottom: 2px solid #cdb07a; }
  header .sides > * { flex: 1; }
  h1 { margin: 0; font-size: 34px; line-height: 1.2; font-weight: 300; }
  h2 { margin: 0; padding: 16px 0 3px; font-size: 10px; font-weight: 600; text-transform: uppercase; color: #7a6234; }
  p { margin: 0; color: #5c5850; }
  strong { font-size: 15px; font-weight: 600; color: #171718; }
  bdi { white-space: pre-line; }
  .whole { page-break-inside: avoid; break-inside: avoid; }
  .sides { display: flex; gap: 24px; }
  .sides > :last-child { flex: 1; text-align: right; }
  .row { padding: 3px 0; border-bottom: 1px solid #e4e0d8; }
  .label { max-width: 46%; color: #5c5850; }
  .total { padding-top: 8px; font-size: 19px; }
  .total .label { max-width: none; color: #171718; }
  .entry { padding: 6px 0; }
  .entry .when { flex: 0 0 62px; }
  .entry .what { flex: 1; }
  .entry .sides { gap: 14px; }
  .entry .sides > :last-child { flex: 0 0 auto; max-width: 34%; }
  .row p, footer { font-size: 10.5px; }
  .note { padding-top: 6px; }
  footer { padding-top: 14px; }`;

/** @param {string} text */
const escaped = (text) => text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

/**
 * Keeps a right-to-left address from reordering what stands beside it.
 * @param {string} text
 */
const isolated = (text) => `<bdi>${escaped(text)}</bdi>`;

/** @param {string[]} texts */
const paragraphs = (texts) => texts.map((text) => `<p>${isolated(text)}</p>`).join('');

/**
 * @param {string[]} blocks
 * @param {string} [kind]
 */
const whole = (blocks, kind = '') => `<div class="whole ${kind}">${blocks.join('\n')}</div>`;

/** @param {Fact} fact */
const sides = ({ label, value }) =>
  `<div class="sides"><div class="label">${escaped(label)}</div><div>${isolated(value)}</div></div>`;

/** @param {Fact[]} facts */
export const rows = (facts) =>
  facts.map((fact) => whole([sides(fact), paragraphs(fact.detail ? [fact.detail] : [])], 'row'));

/**
 * A sum, in one block with what it adds up.
 * @param {Fact[]} facts
 * @param {Fact} total
 */
export const sum = (facts, total) => whole([...rows(facts), whole([sides(total)], 'total')]);

/** @param {string | null} text */
export const note = (text) => (text ? [whole([paragraphs([text])], 'note')] : []);

/**
 * One ride of a list. The first line of `when` and `amount` leads, and the others are small.
 * @param {Record<'when' | 'stops' | 'particulars' | 'amount', string[]>} ride
 */
export function entry({ when, stops, particulars, amount }) {
  const lines = (/** @type {string[]} */ [first, ...rest]) => isolated(first) + paragraphs(rest);
  const cells = [
    `<div class="when">${lines(when)}</div>`,
    `<div class="what">${stops.map(isolated).join(' → ')}<p>${particulars.map(isolated).join(' · ')}</p></div>`,
    `<div>${lines(amount)}</div>`,
  ];
  return whole([`<div class="sides">${cells.join('')}</div>`], 'row entry');
}

/**
 * A heading never ends a page, and is left out with nothing under it.
 * @param {string} title
 * @param {string[]} blocks
 */
export const section = (title, [first, ...rest]) =>
  first ? [whole([`<h2>${escaped(title)}</h2>`, first]), ...rest] : [];

/**
 * @param {Locale} locale
 * @param {object} page
 * @param {string} page.fileName
 * @param {string} page.title
 * @param {string[]} page.subtitles
 * @param {{ name: string, details: string[] }[]} page.issuers
 * @param {string[]} page.blocks
 * @param {string} page.footer
 */
export function printedPage({ language }, { fileName, title, subtitles, issuers, blocks, footer }) {
  const from = issuers.map(
    ({ name, details }) => `<p><strong>${escaped(name)}</strong></p>${paragraphs(details)}`,
  );
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<title>${escaped(fileName)}</title>
<style>${STYLE}</style>
</head>
<body>
<header><div class="sides">
<div><h1>${escaped(title)}</h1>${paragraphs(subtitles)}</div>
<div>${from.join('\n')}</div>
</div></header>
${blocks.slice(0, -KEPT_WITH_FOOTER).join('\n')}
${whole([...blocks.slice(-KEPT_WITH_FOOTER), `<footer>${paragraphs([footer])}</footer>`])}
</body>
</html>`;
}
