/** @import { PressableProps, StyleProp, ViewStyle } from 'react-native' */
import { Pressable, StyleSheet } from 'react-native';
import { i18n } from '../shared/text/i18n.js';
import { colors, size } from '../shared/theme.js';
import { useActionScope, useLocked } from './actions/actionContext.js';
import { shieldSpot } from './TapShield.js';

/**
 * The base of everything that can be tapped: thumb-sized and visibly pressed. Without a `label`, screen
 * readers read the text inside it. It waits while its screen's action is under way.
 * @param {Omit<PressableProps, 'style' | 'onPress'> & {
 *   label?: string,
 *   leaves?: boolean,
 *   repeats?: boolean,
 *   onPress: () => unknown,
 *   style?: StyleProp<ViewStyle>,
 *   pressedStyle?: StyleProp<ViewStyle>,
 * }} props One that `repeats` stays in place, and each of several quick taps counts.
 */
export function Tappable({
  label,
  leaves,
  repeats,
  disabled,
  onPress,
  style,
  pressedStyle = styles.pressed,
  ...rest
}) {
  const locked = useLocked(leaves);
  const { onInput } = useActionScope();
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityLanguage={i18n.language}
      disabled={disabled || locked}
      onPress={(event) => {
        if (!repeats) shieldSpot(event?.nativeEvent);
        if (rest['aria-checked'] !== undefined) onInput();
        onPress();
      }}
      style={({ pressed }) => [styles.target, style, pressed && pressedStyle]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target },
  pressed: { backgroundColor: colors.raised },
});
