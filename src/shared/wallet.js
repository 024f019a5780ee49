// The rider's cards, as screens show and offer them.
/** @import { CardFace, PaymentMethod } from './rules/types.js' */
/** @import { Locale } from './text/locale.js' */
import { hasExpired, looksLikeSameCard } from './rules/cards.js';
import { cardExpiry, cardName } from './text/format.js';

/**
 * @typedef {PaymentMethod & { isExpired: boolean, hasTwin: boolean }} WalletCard
 *   A twin has the same brand and last four digits, as a reissued card has.
 * @typedef {WalletCard | CardFace} ShownCard A ride keeps only the face of a card that has been removed.
 */

/**
 * @param {PaymentMethod[]} cards
 * @param {number} now
 * @returns {WalletCard[]}
 */
export const walletOf = (cards, now) =>
  cards.map((card) => ({
    ...card,
    isExpired: hasExpired(card, now),
    hasTwin: cards.some((other) => other !== card && looksLikeSameCard(other, card)),
  }));

/**
 * The card to offer for this one: itself or, once it has expired, its latest reissue. Never another account's.
 * @param {WalletCard[]} wallet
 * @param {WalletCard | undefined} card
 */
export const usableFor = (wallet, card) =>
  card?.isExpired
    ? wallet.filter((other) => !other.isExpired && looksLikeSameCard(other, card)).at(-1)
    : card;

/** @param {PaymentMethod} card */
const expiryOf = ({ expMonth, expYear }) => ({ month: String(expMonth).padStart(2, '0'), year: expYear });

/**
 * A card's name, with its expiry if only that tells it from another.
 * @param {Locale} locale
 * @param {ShownCard} card
 */
export const distinctName = (locale, card) =>
  'hasTwin' in card && card.hasTwin
    ? locale.t('cards.nameWithExpiry', { card: cardName(locale, card), ...expiryOf(card) })
    : cardName(locale, card);

/**
 * @param {Locale} locale
 * @param {WalletCard} card
 */
export const validity = (locale, card) =>
  card.isExpired ? locale.t('cards.expired', expiryOf(card)) : cardExpiry(locale, card);
