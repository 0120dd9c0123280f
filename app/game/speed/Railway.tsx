import { range } from 'es-toolkit';
import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Path } from 'react-native-svg';

import { RADIUS } from '../../../constants/layout';
import { ParallaxLayer } from './ParallaxLayer';
import { Train } from './Train';

const SKY_COLORS = ['#082A3A', '#14607A', '#5FA9A2', '#FBD488', '#F7A95C'] as const;
const SKY_LOCATIONS = [0, 0.24, 0.44, 0.6, 0.72] as const;
const RIVER_COLORS = ['#14505C', '#08222E'] as const;
/** The height of the rails, as a fraction of the screen from its top. */
const RAIL_FRACTION = 0.75;
const MAX_BOOST_COMBO = 6;

const CLOUDS =
  'M30 30h84a7 7 0 0 1 0 14H30a7 7 0 0 1 0-14zM62 16h34a7 7 0 0 1 0 14H62a7 7 0 0 1 0-14zM240 70h110a6 6 0 0 1 0 12H240a6 6 0 0 1 0-12zM268 58h44a6 6 0 0 1 0 12h-44a6 6 0 0 1 0-12z';
const MOUNTAINS =
  'M0 52Q20 48 44 24q12-12 24 0l30 28q20-4 44-36 14-18 28 0 30 38 58 42 22-2 44-26 12-12 24 0 20 22 40 16 14-12 28-4 16 10 36 8V100H0z';
const HILLS = 'M0 60Q50 20 110 52T220 50 320 56 400 60V100H0z';
const PAGODA = 'M58 44V34h-9l9-7v-5h-6l8-7v-4h-4l9-9 9 9h-4v4l8 7h-6v5l9 7h-9v10z';
const POLES = 'M0 16H400M100 100V4m0 4h22v8M300 100V4m0 4h22v8';
const WIND = 'M20 20h70M170 52h110M310 8h50M60 84h50';
const VIADUCT = `M0 0H400V100${range(4)
  .map(() => 'h-10V66a40 44 0 0 0-80 0V100h-10')
  .join('')}z`;

interface RailwayProps {
  combo: number;
  isMoving: boolean;
}

/** An express train on a viaduct at sunrise. The scenery speeds up with the combo. */
export const Railway = memo(function Railway({ combo, isMoving }: RailwayProps): ReactNode {
  const { height } = useWindowDimensions();
  const railY = height * RAIL_FRACTION;
  const mountainHeight = height * 0.19;
  const boost = Math.min(combo, MAX_BOOST_COMBO) / MAX_BOOST_COMBO;
  const speed = 1 + boost * 1.5;

  return (
    <LinearGradient colors={SKY_COLORS} locations={SKY_LOCATIONS} style={StyleSheet.absoluteFill}>
      <View style={[styles.sun, { top: railY - mountainHeight - 10 }]} />
      <ParallaxLayer top={height * 0.15} height={100} periodMs={40_000 / speed} isMoving={isMoving}>
        <Path d={CLOUDS} fill="#FFFFFF" opacity={0.13} />
      </ParallaxLayer>
      <ParallaxLayer
        top={railY - mountainHeight}
        height={mountainHeight}
        periodMs={24_000 / speed}
        isMoving={isMoving}
      >
        <Path d={MOUNTAINS} fill="#5C9690" />
      </ParallaxLayer>
      <ParallaxLayer top={railY - 124} height={125} periodMs={9000 / speed} isMoving={isMoving}>
        <Path d={PAGODA} fill="#1E5C66" />
        <Path d={HILLS} fill="#27707A" />
      </ParallaxLayer>
      <LinearGradient colors={RIVER_COLORS} style={[styles.river, { top: railY }]} />
      <ParallaxLayer top={railY - 84} height={84} periodMs={2200 / speed} isMoving={isMoving}>
        <Path d={POLES} fill="none" stroke="#0B3340" strokeWidth={2} />
      </ParallaxLayer>
      <Train railY={railY} boost={boost} />
      <ParallaxLayer top={railY} height={72} periodMs={2200 / speed} isMoving={isMoving}>
        <Path d={VIADUCT} fill="#0A2C39" />
        <Path d="M0 0H400V6H0z" fill="#E9B949" />
      </ParallaxLayer>
      <ParallaxLayer top={railY - 76} height={72} periodMs={1100 / speed} isMoving={isMoving}>
        <Path
          d={WIND}
          stroke="#FFFFFF"
          strokeWidth={2.5}
          strokeLinecap="round"
          opacity={boost * 0.7}
        />
      </ParallaxLayer>
    </LinearGradient>
  );
});

const styles = StyleSheet.create({
  sun: {
    position: 'absolute',
    right: '12%',
    width: 104,
    height: 104,
    borderRadius: RADIUS.full,
    backgroundColor: '#FFF3CF',
    boxShadow: '0 0 50px 24px #FFE6A699',
  },
  river: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
