/** @import { ReactNode } from 'react' */
/** @import { IconName } from './Icon.js' */
import { StyleSheet, View } from 'react-native';
import { colors, layout, space } from '../shared/theme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

/**
 * Says why there is nothing to show, and what to do next.
 * @param {{ icon?: IconName, picture?: ReactNode, title: string, hint?: string, children?: ReactNode }} props
 */
export function EmptyState({ icon, picture, title, hint, children }) {
  return (
    <View style={[layout.stack, styles.state]}>
      {picture}
      {icon && (
        <View style={[layout.target, styles.ring]}>
          <Icon name={icon} tone="accent" size={26} />
        </View>
      )}
      <Text variant="heading" centred>
        {title}
      </Text>
      {hint && (
        <Text tone="muted" centred>
          {hint}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', paddingVertical: space.xxl, paddingHorizontal: space.md },
  ring: {
    width: 68,
    height: 68,
    borderRadius: 34,
    borderWidth: 1,
    borderColor: colors.line,
    marginBottom: space.xs,
  },
});
