/** @import { StyleProp, ViewStyle } from 'react-native' */
/** @import { IconName } from './Icon.js' */
import { StyleSheet } from 'react-native';
import { layout, size } from '../shared/theme.js';
import { useLocked } from './actions/actionContext.js';
import { Icon } from './Icon.js';
import { Tappable } from './Tappable.js';

/** @param {{ icon: IconName, label: string, onPress: () => unknown, disabled?: boolean, leaves?: boolean, repeats?: boolean, style?: StyleProp<ViewStyle> }} props */
export function IconButton({ icon, style, ...rest }) {
  const dimmed = useLocked(rest.leaves) || rest.disabled;
  return (
    <Tappable style={[layout.target, styles.button, dimmed && styles.disabled, style]} {...rest}>
      <Icon name={icon} tone="text" size={22} />
    </Tappable>
  );
}

const styles = StyleSheet.create({ button: { borderRadius: size.radius }, disabled: { opacity: 0.35 } });
