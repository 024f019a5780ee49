/** @import { ReactNode } from 'react' */
/** @import { ActionState } from '../../shared/types.js' */
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { ActionContext, holdsRider, NO_ACTION, useActionScope } from './actionContext.js';

/** Holds the system's ways back too: Android's button, iOS's swipe and the browser's Back. */
function HoldScreen() {
  usePreventRemove(true, () => {});
  return null;
}

/**
 * An address or a time is changed on a screen of its own.
 * @param {{ onLeave: () => void }} props
 */
function WatchLeaving({ onLeave }) {
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('blur', onLeave), [navigation, onLeave]);
  return null;
}

/**
 * Locks every field and control inside it while the action is under way, and tells the action when one changes.
 * @param {{ action?: ActionState & { onInput?: () => void }, children: ReactNode }} props
 */
export function ActionScope({ action = NO_ACTION, children }) {
  const [covered, setCovered] = useState(false);
  // A dialog with no action of its own holds fields of the screen below.
  const below = useActionScope();
  const { phase, name, problem, online, onInput = below.onInput } = action;
  const scope = useMemo(
    () => ({ action: { phase, name, problem, online }, onInput, covered, setCovered }),
    [phase, name, problem, online, onInput, covered],
  );
  return (
    <ActionContext value={scope}>
      {children}
      {holdsRider(action) && <HoldScreen />}
      {problem && <WatchLeaving onLeave={onInput} />}
    </ActionContext>
  );
}
