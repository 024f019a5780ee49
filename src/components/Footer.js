/** @import { ViewProps } from 'react-native' */
import { StyleSheet, View } from 'react-native';
import { useBottomPadding } from '../shared/hooks/useBottomPadding.js';
import { colors, layout, space } from '../shared/theme.js';

/**
 * Holds a screen's primary action in reach of the thumb.
 * @param {ViewProps} props
 */
export function Footer({ style, ...rest }) {
  const paddingBottom = useBottomPadding();
  return (
    <View
      style={[layout.gutters, layout.stack, layout.ruleAbove, styles.footer, { paddingBottom }, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: space.md, backgroundColor: colors.ground } });
