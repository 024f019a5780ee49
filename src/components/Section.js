/** @import { ReactNode } from 'react' */
import { StyleSheet, View } from 'react-native';
import { space } from '../shared/theme.js';
import { Text } from './Text.js';

/** @param {{ title: string, children: ReactNode }} props */
export function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <Text role="heading" aria-level={2} variant="label" tone="muted" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { paddingTop: space.xs }, title: { marginBottom: space.sm } });
