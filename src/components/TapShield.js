/** @import { ViewStyle } from 'react-native' */
import { useSyncExternalStore } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GUARD_TIME } from './actions/useGuard.js';

/** @typedef {{ pageX: number, pageY: number }} Spot */

/** How far a thumb strays between the two taps of a double tap. */
const REACH = 28;

/** @type {Spot | null} */
let shielded = null;
/** @type {ReturnType<typeof setTimeout> | undefined} */
let timer;
/** @type {Set<() => void>} */
const listeners = new Set();

/** @param {Spot | null} spot */
function moveTo(spot) {
  shielded = spot;
  for (const listener of listeners) listener();
}

/** @param {() => void} listener */
function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/**
 * Keeps the second tap of a double tap from whatever the first puts under the finger. The rest of the screen
 * stays in reach, so a quick rider waits for nothing.
 * @param {Partial<Spot>} [tap] One from a keyboard or a screen reader has no spot.
 */
export function shieldSpot({ pageX, pageY } = {}) {
  if (!pageX || !pageY) return;
  clearTimeout(timer);
  timer = setTimeout(() => moveTo(null), GUARD_TIME);
  moveTo({ pageX, pageY });
}

/** Goes last in a view that fills the window: the app's frame, and each dialog, since one has a window of its own. */
export function TapShield() {
  const spot = useSyncExternalStore(subscribe, () => shielded);
  if (!spot) return null;
  return (
    <View
      testID="tap-shield"
      // A phone would optimise away a view that draws nothing.
      collapsable={false}
      style={[styles.shield, { left: spot.pageX - REACH, top: spot.pageY - REACH }]}
    />
  );
}

const styles = StyleSheet.create({
  shield: {
    // In a wide browser the app is a column in the middle of the page.
    position: /** @type {ViewStyle['position']} */ (Platform.OS === 'web' ? 'fixed' : 'absolute'),
    width: 2 * REACH,
    height: 2 * REACH,
  },
});
