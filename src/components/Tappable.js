/** @import { PressableProps, StyleProp, ViewStyle } from 'react-native' */
import { Pressable, StyleSheet } from 'react-native';
import { colors, size } from '../shared/theme.js';

/**
 * The base of everything that can be tapped: thumb-sized and visibly pressed. Without a `label`, screen
 * readers read the text inside it.
 * @param {Omit<PressableProps, 'style' | 'onPress'> & {
 *   label?: string,
 *   onPress: () => unknown,
 *   style?: StyleProp<ViewStyle>,
 *   pressedStyle?: StyleProp<ViewStyle>,
 * }} props
 */
export function Tappable({ label, onPress, style, pressedStyle = styles.pressed, ...rest }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && pressedStyle]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target },
  pressed: { backgroundColor: colors.raised },
});
