import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { RADIUS } from '../../../constants/layout';
import { SCENE_COLORS } from '../gameDesigns';
import { SceneText } from '../SceneText';
import { Sprite } from './Sprite';
import { useMountProgress } from './useMountProgress';

const DURATION_MS = 1100;
const SPARK_COUNT = 14;
const GLYPH_SIZE = 30;
const PARTICLE_SIZE = 46;
const FALL_DISTANCE = 26;

interface ParticleProps {
  progress: SharedValue<number>;
  /** The direction of travel in turns, clockwise from the left. */
  direction: number;
  distance: number;
  children: ReactNode;
}

function Particle({ progress, direction, distance, children }: ParticleProps): ReactNode {
  const angle = 2 * Math.PI * direction;
  const flightStyle = useAnimatedStyle(() => {
    const fraction = progress.get();
    return {
      opacity: interpolate(fraction, [0, 0.02, 0.85, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: -Math.cos(angle) * distance * fraction },
        { translateY: -Math.sin(angle) * distance * fraction + FALL_DISTANCE * fraction ** 4 },
      ],
    };
  });
  return (
    <Sprite size={PARTICLE_SIZE} style={flightStyle}>
      {children}
    </Sprite>
  );
}

interface BurstProps {
  x: number;
  y: number;
  radius: number;
  colors: string[];
  /** Characters that fly out among the sparks. */
  glyphs?: string[];
  delayMs?: number;
}

/** An explosion that plays once on mount. With reduced motion it is never visible. */
export function Burst({ x, y, radius, colors, glyphs = [], delayMs }: BurstProps): ReactNode {
  const progress = useMountProgress(DURATION_MS, delayMs);
  const flashStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.02, 0.55, 1], [0, 1, 0, 0]),
    transform: [{ scale: 0.5 + progress.get() * 1.5 }],
  }));
  const ringStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.02, 1], [0, 1, 0]),
    transform: [{ scale: 0.3 + progress.get() * 0.7 }],
  }));

  return (
    <View aria-hidden style={[styles.origin, { left: x, top: y }]}>
      <Sprite size={radius} style={[styles.circle, { backgroundColor: colors[0] }, flashStyle]} />
      <Sprite size={radius * 2} style={[styles.ring, { borderColor: colors[0] }, ringStyle]} />
      {range(SPARK_COUNT).map((index) => {
        const size = 14 - (index % 3) * 4;
        const backgroundColor = colors[index % colors.length];
        const distance = radius * (0.6 + (index % 3) * 0.3);
        return (
          <Particle
            key={index}
            progress={progress}
            direction={index / SPARK_COUNT}
            distance={distance}
          >
            <View style={[styles.circle, { width: size, height: size, backgroundColor }]} />
          </Particle>
        );
      })}
      {glyphs.map((glyph, index) => (
        <Particle
          key={index}
          progress={progress}
          direction={index / glyphs.length}
          distance={radius}
        >
          <View style={[styles.circle, styles.glyph]}>
            <SceneText text={glyph} size={GLYPH_SIZE} color={SCENE_COLORS.ink} />
          </View>
        </Particle>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', pointerEvents: 'none' },
  circle: { borderRadius: RADIUS.full },
  glyph: {
    width: PARTICLE_SIZE,
    height: PARTICLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: SCENE_COLORS.paper,
    boxShadow: '0 2px 6px #00000059',
  },
  ring: { borderRadius: RADIUS.full, borderWidth: 4 },
});
