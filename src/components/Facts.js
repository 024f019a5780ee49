/** @import { Fact } from '../shared/text/receiptOf.js' */
import { StyleSheet, View } from 'react-native';
import { layout, space } from '../shared/theme.js';
import { Text } from './Text.js';

/**
 * Labels with their values, such as the lines of a charge, and perhaps a total beneath.
 * @param {{ facts: Fact[], total?: Fact }} props
 */
export function Facts({ facts, total }) {
  return (
    <View style={styles.facts}>
      {facts.map(({ label, value, detail }, index) => (
        <View key={index} accessible>
          <View style={layout.spread}>
            <Text tone="muted">{label}</Text>
            <Text figures style={styles.value}>
              {value}
            </Text>
          </View>
          {detail !== undefined && (
            <Text variant="small" tone="muted">
              {detail}
            </Text>
          )}
        </View>
      ))}
      {total && (
        <View style={[layout.ruleAbove, styles.total]}>
          <Total {...total} />
        </View>
      )}
    </View>
  );
}

/** @param {Fact} props */
export function Total({ label, value }) {
  return (
    <View accessible style={layout.spread}>
      <Text>{label}</Text>
      <Text variant="title" figures>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: 6 },
  // One that wraps below its label stays in the column of figures.
  value: { marginStart: 'auto' },
  total: { marginTop: space.sm, paddingTop: space.md },
});
