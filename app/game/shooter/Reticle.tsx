import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { DURATION_MS } from '../../../constants/motion';
import { SCENE_COLORS } from '../gameDesigns';
import { Sprite } from '../motion/Sprite';
import { useLoopPhase } from '../motion/useLoopPhase';
import { useMountProgress } from '../motion/useMountProgress';
import { JET_SIZE, MISSILE_FLIGHT_MS } from './geometry';

const SIZE = 148;
const RING_RADIUS = 70;
const QUARTER_LENGTH = (Math.PI * RING_RADIUS) / 2;
const LINE_WIDTH = 4;
const ROTATION_PERIOD_MS = 7000;

interface ReticleProps {
  x: number;
  y: DerivedValue<number>;
  jetY: number;
}

/** The ring around the target, and the line of fire from the jet to it. */
export function Reticle({ x, y, jetY }: ReticleProps): ReactNode {
  const lockProgress = useMountProgress(DURATION_MS.slow, MISSILE_FLIGHT_MS);
  const phase = useLoopPhase(ROTATION_PERIOD_MS);
  const ringStyle = useAnimatedStyle(() => ({
    opacity: lockProgress.get(),
    transform: [
      { translateX: x },
      { translateY: y.get() },
      { rotate: `${phase.get() * 360}deg` },
      { scale: 1.5 - lockProgress.get() / 2 },
    ],
  }));
  const lineStyle = useAnimatedStyle(() => ({
    opacity: lockProgress.get(),
    transform: [{ translateY: y.get() + SIZE / 2 }],
  }));
  const lineEndY = Math.max(0, jetY - JET_SIZE * 0.6);

  return (
    <>
      <View style={[styles.lineClip, { left: x - LINE_WIDTH / 2, height: lineEndY }]}>
        <Animated.View style={lineStyle}>
          <Svg width={LINE_WIDTH} height={lineEndY}>
            <Path
              d={`M${LINE_WIDTH / 2} 10V${lineEndY}`}
              stroke={SCENE_COLORS.gold}
              strokeWidth={LINE_WIDTH}
              strokeLinecap="round"
              strokeDasharray={[16, 16]}
            />
          </Svg>
        </Animated.View>
      </View>
      <Sprite size={SIZE} style={ringStyle}>
        <Svg width={SIZE} height={SIZE}>
          <Circle
            cx={SIZE / 2}
            cy={SIZE / 2}
            r={RING_RADIUS}
            fill={SCENE_COLORS.gold}
            fillOpacity={0.08}
            stroke={SCENE_COLORS.gold}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeDasharray={[QUARTER_LENGTH * 0.66, QUARTER_LENGTH * 0.34]}
          />
        </Svg>
      </Sprite>
    </>
  );
}

const styles = StyleSheet.create({
  lineClip: { position: 'absolute', top: 0, width: LINE_WIDTH, overflow: 'hidden' },
});
