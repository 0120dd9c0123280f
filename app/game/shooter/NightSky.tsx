import { range } from 'es-toolkit';
import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useLoopPhase } from '../motion/useLoopPhase';

const SKY_COLORS = ['#0D1838', '#1C3572', '#2B4C96', '#7A69A0', '#D98C87'] as const;
const SKY_LOCATIONS = [0, 0.3, 0.54, 0.68, 0.82] as const;
const CLOUD_PERIOD_MS = 26_000;

/** Percentages. Coprime steps scatter the stars without a random generator. */
const STARS = range(44).map((index) => ({
  x: (index * 37 + index ** 2 * 3) % 101,
  y: (index * 23) % 53,
  radius: 0.7 + (index % 3) * 0.35,
}));

const CLOUDS = [
  { leftFraction: -0.04, width: 160, phaseOffset: 0.45 },
  { leftFraction: 0.4, width: 104, phaseOffset: 0.2 },
  { leftFraction: 0.7, width: 140, phaseOffset: 0.72 },
];

const LIT_WINDOWS = [
  [32, 150],
  [42, 164],
  [84, 138],
  [96, 152],
  [84, 166],
  [140, 162],
  [250, 160],
  [294, 136],
  [304, 150],
  [294, 164],
  [352, 156],
  [364, 166],
];

function Cloud({
  leftFraction,
  width,
  phaseOffset,
  isMoving,
}: (typeof CLOUDS)[number] & { isMoving: boolean }): ReactNode {
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  const phase = useLoopPhase(CLOUD_PERIOD_MS, isMoving);
  const driftStyle = useAnimatedStyle(() => {
    const fraction = (phase.get() + phaseOffset) % 1;
    return {
      opacity: interpolate(fraction, [0, 0.15, 0.8, 1], [0, 0.13, 0.13, 0]),
      transform: [{ translateY: fraction * windowHeight * 0.66 }],
    };
  });
  return (
    <Animated.View style={[styles.cloud, { left: leftFraction * windowWidth }, driftStyle]}>
      <Svg width={width} height={width / 2} viewBox="0 0 120 60">
        <Path
          d="M20 60a19 19 0 0 1 3-38a29 29 0 0 1 54-3a20 20 0 0 1 27 11a15 15 0 0 1 0 30z"
          fill="#FFFFFF"
        />
      </Svg>
    </Animated.View>
  );
}

/** Dusk over Seoul, with Namsan and its tower. */
export const NightSky = memo(function NightSky({ isMoving }: { isMoving: boolean }): ReactNode {
  return (
    <LinearGradient colors={SKY_COLORS} locations={SKY_LOCATIONS} style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        {STARS.map(({ x, y, radius }, index) => (
          <Circle
            key={index}
            cx={`${x}%`}
            cy={`${y}%`}
            r={radius}
            fill="#FFFFFF"
            opacity={radius / 2}
          />
        ))}
      </Svg>
      {CLOUDS.map((cloud) => (
        <Cloud key={cloud.width} {...cloud} isMoving={isMoving} />
      ))}
      <View style={styles.skyline}>
        <Svg width="100%" height="100%" viewBox="0 0 400 300" preserveAspectRatio="xMidYMin slice">
          <Path
            d="M0 140 52 98 92 126 154 104 224 138 316 72 400 128V300H0zM314 76V36h-5v-9h5l2-27 2 27h5v9h-5v40z"
            fill="#3D3568"
          />
          <Path
            d="M0 172h24v-30h28v34h22v-46h32v42h24v-20h30v26h40v-12h40v-16h26v24h20v-48h28v46h30v-24h30v24h26V300H0z"
            fill="#171A38"
          />
          {LIT_WINDOWS.map(([x, y], index) => (
            <Rect
              key={index}
              x={x}
              y={y}
              width={4}
              height={5}
              rx={1}
              fill="#FFDD85"
              opacity={0.7}
            />
          ))}
        </Svg>
      </View>
    </LinearGradient>
  );
});

const styles = StyleSheet.create({
  cloud: { position: 'absolute', top: 0 },
  skyline: { position: 'absolute', left: 0, right: 0, bottom: 0, height: '35%' },
});
