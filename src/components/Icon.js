/** @import { IoniconsIconName } from '@react-native-vector-icons/ionicons' */
/** @import { Tone } from './Text.js' */
import { Ionicons } from '@react-native-vector-icons/ionicons';
import { colors } from '../shared/theme.js';

/** @typedef {IoniconsIconName} IconName */

/** @param {{ name: IconName, tone?: Tone, size?: number }} props */
export function Icon({ name, tone = 'muted', size = 20 }) {
  return <Ionicons aria-hidden name={name} size={size} color={colors[tone]} style={{ width: size }} />;
}
