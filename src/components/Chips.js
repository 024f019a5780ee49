/** @import { ComponentProps } from 'react' */
/** @import { ViewProps } from 'react-native' */
/** @import { IconName } from './Icon.js' */
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, layout, size, space } from '../shared/theme.js';
import { Icon } from './Icon.js';
import { Tappable } from './Tappable.js';
import { Text } from './Text.js';

/**
 * A line of chips that scrolls sideways. It runs edge to edge, so give it a parent with gutters.
 * @param {ViewProps} props
 */
export function Chips({ style, ...rest }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.strip, style]}
    >
      <View style={[layout.gutters, styles.chips]} {...rest} />
    </ScrollView>
  );
}

/**
 * @param {ComponentProps<typeof Tappable> & { title: string, icon?: IconName, chosen?: boolean, leads?: boolean }} props
 *   One with an icon is a lesser choice beside the others, unless it `leads`.
 */
export function Chip({ title, icon, chosen, leads, style, ...rest }) {
  const plain = icon && !leads ? 'muted' : 'text';
  return (
    <Tappable label={title} style={[layout.target, styles.chip, chosen && styles.chosen, style]} {...rest}>
      {icon && <Icon name={icon} tone={leads ? 'accent' : 'muted'} size={16} />}
      <Text variant="small" tone={chosen ? 'accent' : plain}>
        {title}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter },
  chips: { flexDirection: 'row', gap: space.sm },
  chip: {
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: size.radius,
  },
  chosen: { borderColor: colors.accent },
});
