/** @import { Card } from './testCards.js' */

export const DEFAULT_ACCOUNT = 'premium_usd';

export const CURRENCIES = new Map([
  [DEFAULT_ACCOUNT, 'USD'],
  ['premium_gbp', 'GBP'],
  ['premium_jpy', 'JPY'],
]);

/**
 * @param {string} merchantAccountId
 * @param {Card} card
 */
export const accepts = (merchantAccountId, { cardType }) =>
  cardType !== 'American Express' || CURRENCIES.get(merchantAccountId) !== 'JPY';
