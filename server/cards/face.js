/** @import { CardFace } from '../../src/shared/rules/types.js' */

/**
 * What a ride and its receipt keep of a card, so that they outlive it.
 * @param {CardFace} card
 * @returns {CardFace}
 */
export const faceOf = ({ brand, last4 }) => ({ brand, last4 });
