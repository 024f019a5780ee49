import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../theme.js';

/** The room to leave under a screen's last control, clear of the home bar. */
export const useBottomPadding = () => Math.max(useSafeAreaInsets().bottom, space.lg);
