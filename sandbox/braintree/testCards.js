/**
 * A card, less its full number.
 * @typedef {object} Card
 * @property {'Visa' | 'MasterCard' | 'American Express'} cardType
 * @property {string} bin
 * @property {string} last4
 * @property {string} expirationMonth
 * @property {string} expirationYear
 * @property {'verification' | 'sale'} [fails]
 * @property {boolean} [isAlwaysChallenged] Its bank insists on 3-D Secure.
 * @property {'authentication_unavailable' | 'lookup_error'} [lookupEndsIn] 3-D Secure never reaches its owner.
 */

/** @type {({ number: string, nonce: string } & Pick<Card, 'cardType' | 'fails' | 'isAlwaysChallenged' | 'lookupEndsIn'>)[]} */
const TEST_CARDS = [
  { number: '4111111111111111', nonce: 'fake-valid-nonce', cardType: 'Visa' },
  { number: '5555555555554444', nonce: 'fake-valid-mastercard-nonce', cardType: 'MasterCard' },
  { number: '378282246310005', nonce: 'fake-valid-amex-nonce', cardType: 'American Express' },
  {
    number: '4000111111111115',
    nonce: 'fake-processor-declined-visa-nonce',
    cardType: 'Visa',
    fails: 'verification',
  },
  { number: '4000000000000002', nonce: 'fake-declines-on-sale-nonce', cardType: 'Visa', fails: 'sale' },
  { number: '4000000000001091', nonce: 'fake-challenge-nonce', cardType: 'Visa', isAlwaysChallenged: true },
  {
    number: '4000000000001059',
    nonce: 'fake-bank-unavailable-nonce',
    cardType: 'Visa',
    lookupEndsIn: 'authentication_unavailable',
  },
  {
    number: '4000000000001067',
    nonce: 'fake-lookup-error-nonce',
    cardType: 'Visa',
    lookupEndsIn: 'lookup_error',
  },
];

/**
 * The test card with this number or reusable nonce.
 * @param {'number' | 'nonce'} key
 * @param {string} value
 * @returns {Card | undefined}
 */
export function findTestCard(key, value) {
  const card = TEST_CARDS.find((candidate) => candidate[key] === value);
  return (
    card && {
      cardType: card.cardType,
      bin: card.number.slice(0, 6),
      last4: card.number.slice(-4),
      expirationMonth: '12',
      expirationYear: String(new Date().getUTCFullYear() + 3),
      fails: card.fails,
      isAlwaysChallenged: card.isAlwaysChallenged,
      lookupEndsIn: card.lookupEndsIn,
    }
  );
}

/**
 * What the gateway's replies say about a card.
 * @param {Card & { token?: string }} card
 */
export const describeCard = ({ token, cardType, bin, last4, expirationMonth, expirationYear }) => ({
  token,
  cardType,
  bin,
  last4,
  expirationMonth,
  expirationYear,
});
