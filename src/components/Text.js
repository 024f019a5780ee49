/** @import { TextProps } from 'react-native' */
import { Text as NativeText, StyleSheet } from 'react-native';
import { i18n } from '../shared/text/i18n.js';
import { colors, type } from '../shared/theme.js';

/** @typedef {'text' | 'muted' | 'accent' | 'danger' | 'ground'} Tone */

/** Display sizes are large already, and one word of them must still fit a small phone. */
const LARGEST_SCALE = { title: 1.3, heading: 1.5, body: 2, action: 2, small: 2, label: 2 };

/**
 * @param {TextProps & { variant?: keyof typeof type, tone?: Tone, figures?: boolean, centred?: boolean }} props
 *   `figures` sets digits to one width, for prices and times.
 */
export function Text({ variant = 'body', tone = 'text', figures, centred, style, ...rest }) {
  return (
    <NativeText
      accessibilityLanguage={i18n.language}
      lineBreakStrategyIOS="standard"
      maxFontSizeMultiplier={LARGEST_SCALE[variant]}
      style={[
        type[variant],
        { color: colors[tone] },
        centred ? styles.centred : styles.left,
        figures && styles.figures,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  left: { textAlign: 'left' },
  centred: { textAlign: 'center' },
  figures: { fontVariant: ['tabular-nums'] },
});
