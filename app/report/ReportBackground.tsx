import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

const GLOW_CENTER = { cx: 78, cy: 34 };
const RING_RADII = [22, 33, 46, 61, 78];

/** A blue glow with sound waves that spread from the medal. */
export function ReportBackground(): ReactNode {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100">
        <Defs>
          <RadialGradient id="reportGlow" {...GLOW_CENTER} r={95} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor="#2F62C4" />
            <Stop offset={0.4} stopColor="#183672" />
            <Stop offset={1} stopColor="#0A1633" />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill="url(#reportGlow)" />
        {RING_RADII.map((radius) => (
          <Circle
            key={radius}
            {...GLOW_CENTER}
            r={radius}
            fill="none"
            stroke="#FFFFFF"
            strokeOpacity={0.07}
            strokeWidth={0.3}
          />
        ))}
      </Svg>
    </View>
  );
}
