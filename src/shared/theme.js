import { Jost_300Light } from '@expo-google-fonts/jost/300Light';
import { Jost_400Regular } from '@expo-google-fonts/jost/400Regular';
import { Jost_500Medium } from '@expo-google-fonts/jost/500Medium';
import { Platform, StyleSheet } from 'react-native';

export const colors = {
  ground: '#0D0D0E',
  surface: '#171718',
  raised: '#232324',
  line: '#333231',
  /** The edge of a control, which needs a contrast of 3 where a hairline does not. */
  edge: '#6B6761',
  text: '#F4EFE6',
  muted: '#A8A298',
  accent: '#CDB07A',
  accentPressed: '#B59862',
  danger: '#F0978A',
  scrim: 'rgba(0, 0, 0, 0.72)',
};

/** For the drawings of cars and maps. */
export const paint = {
  highlight: '#55555A',
  body: '#343438',
  shade: '#151517',
  outline: '#8C877E',
  seam: '#3C3B3A',
  tyre: '#050506',
  tailLamp: '#B5544A',
  minorGrid: '#161617',
  majorGrid: '#242323',
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 28, xxl: 40 };

export const size = { radius: 4, target: 44, control: 56, column: 430 };

export const fontFiles = { Jost_300Light, Jost_400Regular, Jost_500Medium };

/**
 * Jost has no Arabic or Japanese letters, and a browser's own fallback is a serif.
 * @param {keyof typeof fontFiles} name
 */
const family = (name) => Platform.select({ web: `${name}, system-ui, sans-serif`, default: name });

const light = family('Jost_300Light');
const regular = family('Jost_400Regular');
const medium = family('Jost_500Medium');

export const type = StyleSheet.create({
  title: { fontFamily: light, fontSize: 34, lineHeight: 42 },
  heading: { fontFamily: light, fontSize: 24, lineHeight: 32 },
  body: { fontFamily: regular, fontSize: 17, lineHeight: 24 },
  action: { fontFamily: medium, fontSize: 17, lineHeight: 24, letterSpacing: 0.3 },
  small: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: medium, fontSize: 12, lineHeight: 18, letterSpacing: 1.6, textTransform: 'uppercase' },
});

export const layout = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.ground },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  gutters: { paddingHorizontal: space.gutter },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  /** Two ends of a line, the second of which drops below the first when large text needs the room. */
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  stack: { gap: space.md },
  target: { minWidth: size.target, minHeight: size.target, alignItems: 'center', justifyContent: 'center' },
  ruleAbove: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.line },
  ruleBelow: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colors.line },
  field: {
    minHeight: size.control,
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderColor: colors.edge,
    borderRadius: size.radius,
    backgroundColor: colors.surface,
  },
});
