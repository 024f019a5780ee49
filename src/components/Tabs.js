import { StyleSheet, View } from 'react-native';
import { colors, layout, space } from '../shared/theme.js';
import { Tappable } from './Tappable.js';
import { Text } from './Text.js';

/** @param {{ titles: string[], selected: number, onSelect: (index: number) => void }} props */
export function Tabs({ titles, selected, onSelect }) {
  return (
    <View role="tablist" style={[layout.ruleBelow, styles.tabs]}>
      {titles.map((title, index) => (
        <Tappable
          key={title}
          role="tab"
          label={title}
          aria-selected={index === selected}
          onPress={() => onSelect(index)}
          style={[styles.tab, index === selected && styles.selected]}
        >
          <Text variant="action" tone={index === selected ? 'text' : 'muted'}>
            {title}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', gap: space.xl, marginHorizontal: space.gutter, marginTop: space.sm },
  tab: {
    alignItems: 'center',
    paddingVertical: space.md,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selected: { borderBottomColor: colors.accent },
});
