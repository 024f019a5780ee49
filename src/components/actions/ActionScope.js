/** @import { ReactNode } from 'react' */
/** @import { ActionState } from '../../shared/types.js' */
import { usePreventRemove } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { ActionContext, holdsRider, NO_ACTION } from './actionContext.js';

/** Holds the system's ways back too: Android's button, iOS's swipe and the browser's Back. */
function HoldScreen() {
  usePreventRemove(true, () => {});
  return null;
}

/**
 * Locks every field and control inside it while the action is under way.
 * @param {{ action?: ActionState, children: ReactNode }} props
 */
export function ActionScope({ action: { phase, name, problem, online } = NO_ACTION, children }) {
  const [covered, setCovered] = useState(false);
  const scope = useMemo(
    () => ({ action: { phase, name, problem, online }, covered, setCovered }),
    [phase, name, problem, online, covered],
  );
  return (
    <ActionContext value={scope}>
      {children}
      {holdsRider(scope.action) && <HoldScreen />}
    </ActionContext>
  );
}
