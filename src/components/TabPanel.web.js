/** @import { ReactNode } from 'react' */

/**
 * A browser would otherwise let the Tab key reach the rows of a tab that is off screen.
 * @param {{ active: boolean, children: ReactNode }} props
 */
export function TabPanel({ active, children }) {
  return (
    <div
      role="tabpanel"
      style={{
        display: 'flex',
        flexDirection: 'column',
        flex: 1,
        minHeight: 0,
        visibility: active ? 'inherit' : 'hidden',
      }}
    >
      {children}
    </div>
  );
}
