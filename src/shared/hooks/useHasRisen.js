import { useState } from 'react';

/**
 * Whether an amount is higher than when it was first shown.
 * @param {number} amount
 */
export const useHasRisen = (amount) => amount > useState(amount)[0];
