import { range } from 'es-toolkit';
import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Ellipse, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

const SIDE_TRANSFORMS = ['translate(0 0)', 'translate(400 0) scale(-1 1)'];
const VALANCE = `M-2-2H400V96${range(5)
  .map(() => 'q-40 34-80 0')
  .join('')}h-2z`;

/** A theatre with curtains and two spotlights. */
export function Stage(): ReactNode {
  const wallId = useId();
  const beamId = useId();
  const shadeId = useId();
  return (
    <Svg width="100%" height="100%" viewBox="2 0 396 800" preserveAspectRatio="none">
      <Defs>
        <LinearGradient id={wallId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor="#2A0B26" />
          <Stop offset={0.6} stopColor="#4A1638" />
        </LinearGradient>
        <LinearGradient id={beamId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor="#FFE6A6" stopOpacity={0.3} />
          <Stop offset={1} stopColor="#FFE6A6" stopOpacity={0} />
        </LinearGradient>
        <LinearGradient id={shadeId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0.45} stopColor="#1B0716" stopOpacity={0} />
          <Stop offset={0.76} stopColor="#1B0716" />
        </LinearGradient>
      </Defs>
      <Rect width={400} height={800} fill={`url(#${wallId})`} />
      {SIDE_TRANSFORMS.map((transform) => (
        <G key={transform} transform={transform}>
          <Path d="M96 90h26L390 540H170z" fill={`url(#${beamId})`} />
          <Path d="M0 0H74Q70 250 16 370 40 480 38 640H0z" fill="#A3243B" />
          <Path
            d="M22 0Q26 240 6 366M48 0Q50 230 12 366M8 380Q20 500 16 640"
            fill="none"
            stroke="#74162D"
            strokeWidth={6}
          />
          <Path d="M0 362l20 2v12L0 380z" fill="#E9B949" />
        </G>
      ))}
      <Path d={VALANCE} fill="#74162D" stroke="#E9B949" strokeWidth={2.5} />
      <Rect width={400} height={800} fill={`url(#${shadeId})`} />
    </Svg>
  );
}

/** A round wooden platform along the bottom of its parent. */
export function StageFloor(): ReactNode {
  return (
    <View style={styles.floor}>
      <Svg width="100%" height="100%" viewBox="0 0 400 56" preserveAspectRatio="none">
        <Ellipse cx={200} cy={33} rx={200} ry={23} fill="#4A2016" />
        <Ellipse cx={200} cy={24} rx={200} ry={23} fill="#96522F" />
        <Ellipse cx={200} cy={24} rx={150} ry={15} fill="#B56E3F" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  floor: { position: 'absolute', left: -14, right: -14, bottom: 0, height: 56 },
});
