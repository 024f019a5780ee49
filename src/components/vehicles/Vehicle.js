/** @import { ClassCode } from '../../shared/rules/types.js' */
/** @import { Drawing } from './drawings.js' */
import { memo, useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, Ellipse, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { colors, paint } from '../../shared/theme.js';
import { DRAWINGS, SHEET } from './drawings.js';

const ARCH_GAP = 2.6;
const SPOKES = 12;

/**
 * Closes the body along the sill, rising over each wheel.
 * @param {Drawing} drawing
 */
function bodyOf({ upperBody, sill, wheels: { radius, rear, front } }) {
  const arch = radius + ARCH_GAP;
  const half = Math.sqrt(arch ** 2 - (sill - SHEET.road + radius) ** 2);
  const over = (/** @type {number} */ x) => `L${x + half} ${sill} A${arch} ${arch} 0 1 0 ${x - half} ${sill}`;
  return `${upperBody} ${over(front)} ${over(rear)} Z`;
}

/** @param {{ x: number, radius: number }} props */
function Wheel({ x, radius }) {
  const y = SHEET.road - radius;
  const rim = radius * 0.72;
  const spokes = Array.from({ length: SPOKES }, (_, index) => {
    const angle = (index * 2 * Math.PI) / SPOKES;
    return `M${x} ${y}l${(rim * Math.sin(angle)).toFixed(2)} ${(rim * Math.cos(angle)).toFixed(2)}`;
  });
  return (
    <G>
      <Circle cx={x} cy={y} r={radius} fill={paint.tyre} stroke={paint.seam} strokeWidth={0.8} />
      <Path d={spokes.join('')} stroke={colors.muted} strokeWidth={0.8} />
      <Circle cx={x} cy={y} r={rim} fill="none" stroke={colors.muted} strokeWidth={0.9} />
      <Circle cx={x} cy={y} r={radius * 0.17} fill={colors.accent} stroke={paint.tyre} strokeWidth={0.8} />
    </G>
  );
}

export const Vehicle = memo(function Vehicle(
  /** @type {{ classCode: ClassCode, width: number }} */ { classCode, width },
) {
  const id = useId().replace(/\W/g, '');
  const drawing = DRAWINGS[classCode];
  const { radius, rear, front } = drawing.wheels;
  // The outline stays a fine line at any size.
  const line = Math.min(1.5, Math.max(0.7, 160 / width));
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * SHEET.height) / SHEET.width}
        viewBox={`0 0 ${SHEET.width} ${SHEET.height}`}
      >
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={paint.highlight} />
            <Stop offset="0.55" stopColor={paint.body} />
            <Stop offset="1" stopColor={paint.shade} />
          </LinearGradient>
        </Defs>
        <Ellipse
          cx={SHEET.width / 2}
          cy={SHEET.road}
          rx={(front - rear) / 2 + 36}
          ry={2.6}
          fill={paint.tyre}
        />
        <G strokeLinecap="round" strokeLinejoin="round" fill="none">
          <Path d={bodyOf(drawing)} fill={`url(#${id})`} stroke={paint.outline} strokeWidth={line * 0.8} />
          <Path d={drawing.seams} stroke={paint.tyre} strokeWidth={0.6} />
          <Path d={drawing.glass} fill={colors.ground} />
          <Path d={drawing.pillars} stroke={paint.body} strokeWidth={2.6} strokeLinecap="butt" />
          <Path d={drawing.glass} stroke={colors.accent} strokeWidth={line} />
          <Path d={drawing.coachline} stroke={colors.accent} strokeWidth={line * 0.6} opacity={0.8} />
          <Path d={drawing.handles} stroke={colors.muted} strokeWidth={1.3} />
          <Path d={drawing.mirror} fill={paint.highlight} stroke={paint.tyre} strokeWidth={0.5} />
          <Path d={drawing.headlamp} fill={colors.text} />
          <Path d={drawing.tailLamp} fill={paint.tailLamp} />
        </G>
        <Wheel x={rear} radius={radius} />
        <Wheel x={front} radius={radius} />
      </Svg>
    </View>
  );
});
