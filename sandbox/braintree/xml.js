/** @param {string} text */
const escape = (text) => text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);

/**
 * One element of the gateway's XML dialect.
 * @param {string} name
 * @param {unknown} value
 * @returns {string}
 */
export function toXml(name, value) {
  const tag = name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
  /** @type {(content: string, type?: string) => string} */
  const element = (content, type) => `<${tag}${type ? ` type="${type}"` : ''}>${content}</${tag}>`;

  if (value === null || value === undefined) return `<${tag} nil="true"/>`;
  if (typeof value === 'number') return element(String(value), 'integer');
  if (typeof value === 'boolean') return element(String(value), 'boolean');
  if (value instanceof Date) return element(value.toISOString().replace(/\.\d+/, ''), 'datetime');
  if (Array.isArray(value)) return element(value.map((item) => toXml('item', item)).join(''), 'array');
  if (typeof value !== 'object') return element(escape(String(value)));
  return element(
    Object.entries(value)
      .map(([key, child]) => toXml(key, child))
      .join(''),
  );
}

/**
 * A page of search results, which repeats its element in place of holding an array.
 * @param {object[]} transactions
 */
export const toTransactionsXml = (transactions) =>
  `<credit-card-transactions type="collection">${transactions
    .map((transaction) => toXml('transaction', transaction))
    .join('')}</credit-card-transactions>`;
