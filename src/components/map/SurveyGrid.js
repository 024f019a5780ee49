import { Circle, G, Path } from 'react-native-svg';
import { colors, paint } from '../../shared/theme.js';

const DIVISIONS = 4;

/**
 * Positions `step` apart that pass through `origin` and span `length`.
 * @param {number} origin
 * @param {number} step
 * @param {number} length
 */
function marks(origin, step, length) {
  const first = ((origin % step) + step) % step;
  return Array.from({ length: Math.ceil(length / step) }, (_, index) => Math.round(first + index * step));
}

/**
 * A grid whose squares are one scale bar wide, with range rings around the pickup.
 * @param {{ width: number, height: number, origin: { x: number, y: number }, step: number }} props
 */
export function SurveyGrid({ width, height, origin, step }) {
  const lines = (/** @type {number} */ gap) =>
    [
      ...marks(origin.x, gap, width).map((x) => `M${x} 0V${height}`),
      ...marks(origin.y, gap, height).map((y) => `M0 ${y}H${width}`),
    ].join('');
  const crosses = marks(origin.x, step, width)
    .flatMap((x) => marks(origin.y, step, height).map((y) => `M${x - 3} ${y}h6M${x} ${y - 3}v6`))
    .join('');
  return (
    <G fill="none">
      <Path d={lines(step / DIVISIONS)} stroke={paint.minorGrid} />
      <Path d={lines(step)} stroke={paint.majorGrid} />
      <Path d={crosses} stroke={paint.highlight} />
      {[0.5, 1, 2].map((squares, index) => (
        <Circle
          key={squares}
          cx={origin.x}
          cy={origin.y}
          r={squares * step}
          stroke={colors.accent}
          opacity={0.24 - index * 0.07}
        />
      ))}
    </G>
  );
}
