import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { Aircraft } from '../Aircraft';
import { getOscillation } from '../motion/getOscillation';
import { Sprite } from '../motion/Sprite';
import { useLoopPhase } from '../motion/useLoopPhase';
import { JET_SIZE, MISSILE_FLIGHT_MS } from './geometry';

const LANE_SPRING = { stiffness: 110, damping: 17, mass: 1 };
const HOVER_PERIOD_MS = 2000;
const FLICKERS_PER_PERIOD = 9;
const MIN_AFTERBURNER_COMBO = 3;

/** The player's jet. It moves under the target once its missile has hit the previous one. */
export function Jet({ x, y, combo }: { x: number; y: number; combo: number }): ReactNode {
  const phase = useLoopPhase(HOVER_PERIOD_MS);
  const animatedX = useSharedValue(x);
  useEffect(() => {
    animatedX.set(withDelay(MISSILE_FLIGHT_MS, withSpring(x, LANE_SPRING)));
  }, [animatedX, x]);

  const hasAfterburner = combo >= MIN_AFTERBURNER_COMBO;
  const flameScale = hasAfterburner ? 1.5 : 1;
  const flightStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: animatedX.get() },
      { translateY: y + getOscillation(phase.get()) * 3 },
    ],
  }));
  const flameStyle = useAnimatedStyle(() => ({
    transform: [{ scale: flameScale + getOscillation(phase.get() * FLICKERS_PER_PERIOD) * 0.1 }],
  }));

  return (
    <Sprite size={JET_SIZE} style={flightStyle}>
      <Animated.View style={[styles.flame, flameStyle]}>
        <Svg width={14} height={34} viewBox="-7 0 14 34">
          <Path d="M-6 0 0 34 6 0z" fill={hasAfterburner ? '#6FE3FF' : '#FFC25C'} />
          <Path d="M-3 0 0 17 3 0z" fill="#FFFFFF" />
        </Svg>
      </Animated.View>
      <Svg width={JET_SIZE} height={JET_SIZE} viewBox="-34 -34 68 68">
        <Aircraft side="player" />
      </Svg>
    </Sprite>
  );
}

const styles = StyleSheet.create({
  flame: { position: 'absolute', top: JET_SIZE - 3, transformOrigin: 'top' },
});
