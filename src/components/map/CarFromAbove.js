import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '../../shared/theme.js';

export const CAR_SIZE = 48;

/** How long the marker takes to reach a new position. */
export const GLIDE_TIME = 1000;

/** The marker's picture, heading north. */
export function CarFromAbove() {
  return (
    <Svg width={CAR_SIZE} height={CAR_SIZE} viewBox="0 0 48 48">
      <Circle cx={24} cy={24} r={23} fill={colors.accent} opacity={0.16} />
      <Path
        d="M24 7.5c4.4 0 6.9 1.3 7.1 5.2v23.6c-.1 3.2-2.4 4.2-7.1 4.2s-7-1-7.1-4.2V12.7c.2-3.9 2.7-5.2 7.1-5.2Z"
        fill={colors.text}
        stroke={colors.ground}
        strokeWidth={0.8}
      />
      <Path
        d="M18.4 17.4c3.4-1.9 7.8-1.9 11.2 0l-1.1 4.4c-2.9-.8-6.1-.8-9 0ZM19.6 32.4c2.8 .6 6 .6 8.8 0l.7 3.4c-3.2 1.2-7 1.2-10.2 0ZM18 20.5l.9 2.5v8l-.9 2ZM30 20.5l-.9 2.5v8l.9 2Z"
        fill={colors.ground}
      />
    </Svg>
  );
}
