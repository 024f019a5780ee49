/** @import { ViewProps } from 'react-native' */
import { useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';

/**
 * Has screen readers speak `message` when it changes. iOS has no live regions, so it is told outright.
 * @param {ViewProps & { message: string }} props
 */
export function LiveRegion({ message, ...rest }) {
  useEffect(() => {
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return <View aria-live="polite" {...rest} />;
}
