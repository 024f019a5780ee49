/** @import { StyleProp, ViewStyle } from 'react-native' */
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, layout, size, space } from '../shared/theme.js';
import { Tappable } from './Tappable.js';
import { Text } from './Text.js';

const TONES = /** @type {const} */ ({ primary: 'ground', quiet: 'text', danger: 'danger', link: 'accent' });

/**
 * @param {object} props
 * @param {string} props.title
 * @param {() => unknown} props.onPress
 * @param {keyof typeof TONES} [props.kind]
 * @param {string} [props.label] For screen readers, where the title alone would be ambiguous.
 * @param {boolean} [props.disabled]
 * @param {boolean} [props.busy]
 * @param {StyleProp<ViewStyle>} [props.style]
 */
export function Button({ title, onPress, kind = 'primary', label = title, disabled, busy, style }) {
  const dimmed = disabled && !busy;
  const tone = dimmed ? 'muted' : TONES[kind];
  return (
    <Tappable
      label={label}
      onPress={onPress}
      disabled={Boolean(disabled || busy)}
      aria-busy={busy}
      style={[styles.button, styles[kind], dimmed && kind !== 'link' && styles.dimmed, style]}
      pressedStyle={kind === 'primary' ? styles.primaryPressed : undefined}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      <Text variant={kind === 'link' ? 'small' : 'action'} tone={tone} centred figures style={layout.shrink}>
        {title}
      </Text>
    </Tappable>
  );
}

const outlined = { minHeight: 48, borderWidth: 1, borderColor: colors.edge };

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: size.radius,
  },
  primary: { minHeight: size.control, backgroundColor: colors.accent },
  primaryPressed: { backgroundColor: colors.accentPressed },
  quiet: outlined,
  danger: outlined,
  link: { paddingHorizontal: space.sm, marginHorizontal: -space.sm },
  dimmed: { backgroundColor: colors.raised, borderColor: colors.raised },
});
