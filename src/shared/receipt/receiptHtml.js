/** @import { Reservation } from '../rules/types.js' */
/** @import { Locale } from '../text/locale.js' */
/** @import { Fact } from '../text/receiptOf.js' */
import { receiptOf } from '../text/receiptOf.js';

const STYLE = `
  @page { margin: 14mm; }
  body { max-width: 620px; margin: 0 auto; padding: 8px 24px; background: #fff; color: #171718;
    font: 13px/1.5 'Avenir Next', 'Helvetica Neue', Roboto, Arial, 'Hiragino Sans', 'Noto Sans CJK JP', sans-serif; }
  header { padding-bottom: 16px; border-bottom: 2px solid #cdb07a; }
  h1 { margin: 18px 0 0; font-size: 34px; font-weight: 300; }
  h2 { margin: 22px 0 4px; font-size: 11px; font-weight: 600; text-transform: uppercase; color: #7a6234; }
  p { margin: 0; color: #5c5850; }
  strong { font-size: 17px; font-weight: 600; color: #171718; }
  table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
  tr { page-break-inside: avoid; }
  th, td { padding: 4px 0; border-bottom: 1px solid #e4e0d8; vertical-align: top; }
  th { width: 42%; padding-right: 24px; font-weight: 400; text-align: left; color: #5c5850; }
  table + p { margin-top: 6px; }
  td { text-align: right; overflow-wrap: anywhere; }
  .total th, .total td { padding-top: 14px; border: 0; font-size: 21px; color: #171718; }
  footer { margin-top: 14px; font-size: 12px; }`;

/** @param {string} text */
const escaped = (text) => text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

/**
 * `bdi` keeps a right-to-left address from reordering what stands beside it.
 * @param {Fact[]} facts
 */
const rows = (facts) =>
  facts
    .map(({ label, value }) => `<tr><th>${escaped(label)}</th><td><bdi>${escaped(value)}</bdi></td></tr>`)
    .join('\n');

/** @param {(string | null)[]} texts */
const paragraphs = (texts) => texts.map((text) => (text ? `<p>${escaped(text)}</p>` : '')).join('\n');

/**
 * The page that becomes the PDF. It loads nothing, so it can be made offline.
 * @param {Locale} locale
 * @param {Reservation} ride
 */
export function receiptHtml(locale, ride) {
  const receipt = receiptOf(locale, ride);
  const reference = ride.reference ? [{ label: locale.t('ride.reference'), value: ride.reference }] : [];
  return `<!doctype html>
<html lang="${locale.language}">
<head>
<meta charset="utf-8">
<title>${escaped(locale.t('receipt.fileName', { number: receipt.number }))}</title>
<style>${STYLE}</style>
</head>
<body>
<header>
<p><strong>${escaped(receipt.operator.name)}</strong></p>
${paragraphs(receipt.operator.details)}
<h1>${escaped(locale.t('receipt.title'))}</h1>
<p>${escaped(receipt.summary)}</p>
</header>
<h2>${escaped(locale.t('receipt.charges'))}</h2>
<table>${rows(receipt.lines)}</table>
<table class="total">${rows([receipt.total])}</table>
${paragraphs([receipt.chargeNote])}
<h2>${escaped(locale.t('receipt.payment'))}</h2>
<table>${rows(receipt.payments)}</table>
${paragraphs([receipt.paymentNote])}
<h2>${escaped(locale.t('ride.trip'))}</h2>
<table>${rows([...reference, ...receipt.stops, ...receipt.trip])}</table>
<footer><p>${escaped(receipt.zoneNote)}</p></footer>
</body>
</html>`;
}
