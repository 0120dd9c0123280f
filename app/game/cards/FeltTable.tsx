import { type ReactNode, useId } from 'react';
import Svg, { Circle, Defs, G, Pattern, RadialGradient, Rect, Stop } from 'react-native-svg';

const TILE_SIZE = 56;
const RING_CENTERS = [
  [0, 0],
  [1, 0],
  [0, 1],
  [1, 1],
  [0.5, 0.5],
];

/** A green blanket under a lamp, woven with the interlocking rings of the chilbo pattern. */
export function FeltTable(): ReactNode {
  const lightId = useId();
  const patternId = useId();
  return (
    <Svg width="100%" height="100%">
      <Defs>
        <RadialGradient id={lightId} cx="50%" cy="44%" r="72%">
          <Stop offset={0} stopColor="#23865A" />
          <Stop offset={0.55} stopColor="#125236" />
          <Stop offset={1} stopColor="#07231A" />
        </RadialGradient>
        <Pattern id={patternId} width={TILE_SIZE} height={TILE_SIZE} patternUnits="userSpaceOnUse">
          <G fill="none" stroke="#FFFFFF" strokeOpacity={0.05} strokeWidth={1.5}>
            {RING_CENTERS.map(([x, y], index) => (
              <Circle key={index} cx={x * TILE_SIZE} cy={y * TILE_SIZE} r={TILE_SIZE / 2} />
            ))}
          </G>
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${lightId})`} />
      <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </Svg>
  );
}
