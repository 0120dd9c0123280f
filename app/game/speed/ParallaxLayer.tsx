import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { G } from 'react-native-svg';

import { useLoopPhase } from '../motion/useLoopPhase';

const TILE_WIDTH = 400;
const TILE_HEIGHT = 100;

interface ParallaxLayerProps {
  top: number;
  height: number;
  /** The time that one tile takes to cross the screen. */
  periodMs: number;
  isMoving: boolean;
  /** A seamless tile of 400 by 100 units, which is stretched to the screen's width and `height`. */
  children: ReactNode;
}

export function ParallaxLayer({
  top,
  height,
  periodMs,
  isMoving,
  children,
}: ParallaxLayerProps): ReactNode {
  const { width } = useWindowDimensions();
  const phase = useLoopPhase(periodMs, isMoving);
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -phase.get() * width }],
  }));
  return (
    <Animated.View style={[styles.layer, { top, width: width * 2 }, scrollStyle]}>
      <Svg
        width={width * 2}
        height={height}
        viewBox={`0 0 ${TILE_WIDTH * 2} ${TILE_HEIGHT}`}
        preserveAspectRatio="none"
      >
        {children}
        {/* The overlap of half a unit hides the antialiased seam. */}
        <G transform={`translate(${TILE_WIDTH - 0.5} 0)`}>{children}</G>
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute', left: 0 } });
