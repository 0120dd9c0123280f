import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

const VIEW_BOX_WIDTH = 400;
const VIEW_BOX_HEIGHT = 68;
const WHEEL_XS = [18, 34, 128, 144, 182, 198, 312, 328];
const WINDOW_XS = [...range(6, 150, 24), ...range(196, 270, 24)];
const BOOST_SPRING = { stiffness: 30, damping: 9, mass: 1 };
/** How much of the train is off screen without a boost, as a fraction of the screen's width. */
const MAX_OFFSET_FRACTION = 0.32;
const BOOST_OFFSET_FRACTION = 0.26;

/** `boost`, from 0 to 1, pulls the train further across the screen. */
export function Train({ railY, boost }: { railY: number; boost: number }): ReactNode {
  const { width } = useWindowDimensions();
  const height = (width * VIEW_BOX_HEIGHT) / VIEW_BOX_WIDTH;
  const offsetX = (boost * BOOST_OFFSET_FRACTION - MAX_OFFSET_FRACTION) * width;
  const boostStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(offsetX, BOOST_SPRING) }],
  }));

  return (
    <Animated.View style={[styles.train, { top: railY - height }, boostStyle]}>
      <Svg width={width} height={height} viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}>
        <Path d="M204 16l14-7-10-7m-8 0h18" fill="none" stroke="#0B2430" strokeWidth={2} />
        {WHEEL_XS.map((x) => (
          <Circle key={x} cx={x} cy={61} r={7} fill="#0B2430" />
        ))}
        <Rect x={156} y={20} width={14} height={36} fill="#0B2430" />
        <Path
          d="M0 16H154q6 0 6 6V60H0zM172 16H286c44 0 82 16 108 33q8 9-8 11H166V22q0-6 6-6z"
          fill="#F4F8FF"
        />
        <Path
          d="M0 25H160V42H0zM166 25H284c30 0 50 18 108 23l3 3C330 54 316 42 280 42H166z"
          fill="#1F5FD0"
        />
        <Path d="M0 53H160v7H0zM166 53H396q1 6-10 7H166z" fill="#B4C3DA" />
        <Path d="M312 19q26 4 48 14h-22q-14-3-26-14z" fill="#0E1A2F" />
        {WINDOW_XS.map((x) => (
          <Rect key={x} x={x} y={28} width={18} height={10} rx={3} fill="#FFE9AE" />
        ))}
        <Rect x={175} y={23} width={12} height={28} rx={3} fill="#DCE6F5" />
        <Circle cx={376} cy={44} r={2.5} fill="#FFC25C" />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ train: { position: 'absolute', left: 0 } });
