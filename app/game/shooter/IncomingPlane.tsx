import { type ReactNode, useEffect } from 'react';
import {
  type DerivedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { getOscillation } from '../motion/getOscillation';
import { Sprite } from '../motion/Sprite';
import { useLoopPhase } from '../motion/useLoopPhase';
import { useMountProgress } from '../motion/useMountProgress';
import { EnemyPlane, PLANE_SIZE } from './EnemyPlane';

const ENTRANCE_MS = 900;
const ENTRANCE_Y = -PLANE_SIZE;
const SWAY_PERIOD_MS = 2600;

interface IncomingPlaneProps {
  syllable: string;
  x: number;
  /** Where the plane waits until it is the target. */
  queueY: number;
  targetY: DerivedValue<number>;
  isTarget: boolean;
}

export function IncomingPlane({
  syllable,
  x,
  queueY,
  targetY,
  isTarget,
}: IncomingPlaneProps): ReactNode {
  const opacity = useMountProgress(ENTRANCE_MS, ENTRANCE_MS / 2);
  const swayPhase = useLoopPhase(SWAY_PERIOD_MS);
  const animatedQueueY = useSharedValue(ENTRANCE_Y);
  useEffect(() => {
    animatedQueueY.set(withTiming(queueY, { duration: ENTRANCE_MS }));
  }, [animatedQueueY, queueY]);

  const flightStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [
      { translateX: x },
      { translateY: isTarget ? targetY.get() : animatedQueueY.get() },
      { rotate: `${getOscillation(swayPhase.get()) * 3}deg` },
    ],
  }));

  return (
    <Sprite size={PLANE_SIZE} style={flightStyle}>
      <EnemyPlane syllable={syllable} isTarget={isTarget} />
    </Sprite>
  );
}
