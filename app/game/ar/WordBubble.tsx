import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';

import { DURATION_MS } from '../../../constants/motion';
import { getOscillation } from '../motion/getOscillation';
import { Shake } from '../motion/Shake';
import { Sprite } from '../motion/Sprite';
import { useLoopPhase } from '../motion/useLoopPhase';
import { useMountProgress } from '../motion/useMountProgress';
import { SceneText } from '../SceneText';
import { Bubble } from './Bubble';

const SLOT_SPRING = { stiffness: 45, damping: 11, mass: 1 };
const DRIFT_PERIOD_MS = 7000;
const DRIFT_DISTANCE = 22;

interface WordBubbleProps {
  text: string;
  size: number;
  x: number;
  y: number;
  scale: number;
  isMissed: boolean;
}

/** Drifts in a figure of eight around its slot, and floats to the next slot when that changes. */
export const WordBubble = memo(function WordBubble({
  text,
  size,
  x,
  y,
  scale,
  isMissed,
}: WordBubbleProps): ReactNode {
  const entrance = useMountProgress(DURATION_MS.count);
  const phase = useLoopPhase(DRIFT_PERIOD_MS);
  const animatedX = useDerivedValue(() => withSpring(x, SLOT_SPRING));
  const animatedY = useDerivedValue(() => withSpring(y, SLOT_SPRING));
  const animatedScale = useDerivedValue(() => withSpring(scale, SLOT_SPRING));

  const driftStyle = useAnimatedStyle(() => {
    const currentScale = animatedScale.get() * entrance.get();
    // Adding the scale gives each slot its own phase.
    const slotPhase = phase.get() + animatedScale.get();
    const distance = DRIFT_DISTANCE * currentScale;
    const stretch = getOscillation(slotPhase * 3) * 0.02;
    return {
      transform: [
        { translateX: animatedX.get() + getOscillation(slotPhase) * distance },
        { translateY: animatedY.get() + (getOscillation(slotPhase * 2) * distance) / 3 },
        { scaleX: currentScale * (1 + stretch) },
        { scaleY: currentScale * (1 - stretch) },
      ],
    };
  });

  return (
    <Sprite size={size} style={driftStyle}>
      <Shake triggerCount={isMissed ? 1 : 0}>
        <Bubble size={size} tint={isMissed ? 'rose' : 'violet'} />
        <View style={styles.word}>
          <SceneText text={text} size={size * Math.min(0.36, 0.76 / text.length)} />
        </View>
      </Shake>
    </Sprite>
  );
});

const styles = StyleSheet.create({
  word: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
