/** @import { ReactNode } from 'react' */
import { useDeferredValue } from 'react';

/**
 * Draws its children a moment after the rest of the screen, which so appears sooner.
 * @param {{ children: ReactNode }} props
 */
export const BelowFold = ({ children }) => useDeferredValue(true, false) && children;
