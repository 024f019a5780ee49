import escapeHtml from 'escape-html';

/** Text that is HTML already. */
export class Markup {
  /** @param {string} source */
  constructor(source) {
    this.source = source;
  }
}

/**
 * @param {unknown} value
 * @returns {string}
 */
function written(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(written).join('');
  return value == null || value === false ? '' : escapeHtml(String(value));
}

/**
 * A template that escapes every value but another such template.
 * @param {TemplateStringsArray} pieces
 * @param {unknown[]} values
 */
export const html = (pieces, ...values) => new Markup(String.raw({ raw: pieces }, ...values.map(written)));
