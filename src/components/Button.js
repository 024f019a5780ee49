/** @import { StyleProp, ViewStyle } from 'react-native' */
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, layout, size, space } from '../shared/theme.js';
import { isInDoubt, useActionScope, useLocked } from './actions/actionContext.js';
import { Tappable } from './Tappable.js';
import { Text } from './Text.js';

const TONES = /** @type {const} */ ({ primary: 'ground', quiet: 'text', danger: 'danger', link: 'accent' });

/**
 * @typedef {object} ButtonProps
 * @property {string} title
 * @property {() => unknown} onPress
 * @property {keyof typeof TONES} [kind]
 * @property {string} [label] For screen readers, where the title alone would be ambiguous.
 * @property {boolean} [disabled]
 * @property {boolean} [busy]
 * @property {boolean} [guarded] Disabled for a moment only, so it keeps its colours.
 * @property {boolean} [leaves] It only leaves its dialog. While the action is in doubt it says just that, since a
 *   title such as Keep would be a promise.
 * @property {StyleProp<ViewStyle>} [style]
 */

/** @param {ButtonProps} props */
export function Button({ title, onPress, kind = 'primary', label, disabled, busy, guarded, leaves, style }) {
  const { t } = useTranslation();
  const { action } = useActionScope();
  const words = leaves && isInDoubt(action) ? t('unknown.leave') : title;
  const dimmed = (useLocked(leaves) || disabled) && !busy;
  const tone = dimmed ? 'muted' : TONES[kind];
  return (
    <Tappable
      label={label ?? words}
      onPress={onPress}
      leaves={leaves}
      disabled={Boolean(disabled || busy || guarded)}
      aria-busy={busy}
      style={[
        styles.button,
        styles[kind],
        dimmed && kind !== 'link' && styles.dimmed,
        guarded && !dimmed && !busy && styles.guarded,
        style,
      ]}
      pressedStyle={kind === 'primary' ? styles.primaryPressed : undefined}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      <Text variant={kind === 'link' ? 'small' : 'action'} tone={tone} centred figures style={layout.shrink}>
        {words}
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
  guarded: { opacity: 0.7 },
  dimmed: { backgroundColor: colors.raised, borderColor: colors.raised },
});
