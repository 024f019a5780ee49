/** @import { ReactNode } from 'react' */

/**
 * On phones the pager itself keeps focus out of the tabs that are not showing.
 * @param {{ active: boolean, children: ReactNode }} props
 */
export const TabPanel = ({ children }) => children;
