import { memo, type ReactNode } from 'react';
import { type DerivedValue, interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { getOscillation } from '../motion/getOscillation';
import type { FieldSize } from '../motion/Playfield';
import { Sprite } from '../motion/Sprite';
import { useLoopPhase } from '../motion/useLoopPhase';
import { Bubble } from './Bubble';

const RISE_PERIOD_MS = 14_000;
const BUBBLES = [
  { xFraction: 0.08, size: 26, phaseOffset: 0.55 },
  { xFraction: 0.2, size: 14, phaseOffset: 0.72 },
  { xFraction: 0.12, size: 18, phaseOffset: 0.05 },
  { xFraction: 0.82, size: 16, phaseOffset: 0.2 },
  { xFraction: 0.92, size: 30, phaseOffset: 0.64 },
  { xFraction: 0.88, size: 22, phaseOffset: 0.9 },
];

type RisingBubbleProps = (typeof BUBBLES)[number] & {
  field: FieldSize;
  phase: DerivedValue<number>;
};

function RisingBubble({
  xFraction,
  size,
  phaseOffset,
  field,
  phase,
}: RisingBubbleProps): ReactNode {
  const riseStyle = useAnimatedStyle(() => {
    const fraction = (phase.get() + phaseOffset) % 1;
    return {
      opacity: interpolate(fraction, [0, 0.1, 0.85, 1], [0, 0.6, 0.6, 0]),
      transform: [
        { translateX: xFraction * field.width + getOscillation(fraction * 3) * 8 },
        { translateY: (1 - fraction) * field.height },
      ],
    };
  });
  return (
    <Sprite size={size} style={riseStyle}>
      <Bubble size={size} />
    </Sprite>
  );
}

/** Small decorative bubbles along both edges. */
export const RisingBubbles = memo(function RisingBubbles({
  field,
}: {
  field: FieldSize;
}): ReactNode {
  const phase = useLoopPhase(RISE_PERIOD_MS);
  return BUBBLES.map((bubble) => (
    <RisingBubble key={bubble.size} {...bubble} field={field} phase={phase} />
  ));
});
