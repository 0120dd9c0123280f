import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import { SCENE_COLORS } from '../gameDesigns';
import { CARD_COLORS } from './palette';

const { red, black, green, pink, yellow, blue } = CARD_COLORS;
const { paper } = SCENE_COLORS;

const MAPLE_LEAF = 'M0-20 5-8 16-13 12-2 21 3 9 6 10 14 0 9-10 14-9 6-21 3-12-2-16-13-5-8z';

interface FlowerProps {
  transform: string;
  color: string;
  petalCount?: number;
}

function Flower({ transform, color, petalCount = 5 }: FlowerProps): ReactNode {
  return (
    <G transform={transform}>
      {range(petalCount).map((index) => (
        <Ellipse
          key={index}
          cy={-8}
          rx={30 / petalCount}
          ry={6.5}
          fill={color}
          transform={`rotate(${(index * 360) / petalCount})`}
        />
      ))}
      <Circle r={3.2} fill={color === yellow ? red : yellow} />
    </G>
  );
}

/** After the suits of hwatu cards. */
const MOTIFS = [
  <G key="pine">
    <Circle cx={66} cy={26} r={21} fill={red} />
    <Path d="M0 80V44q8-22 22-8 14-8 18 12 14-2 14 14 12-16 24-4 12-12 22-2v24z" fill={green} />
    <Path d="M0 80V64q12-14 24-2 14-8 22 8 16-8 26 2 14-10 28-2v10z" fill={black} />
  </G>,
  <G key="plum">
    <Path
      d="M4 84 30 54 58 46 84 14M30 54 24 24M58 46 82 60"
      fill="none"
      stroke={black}
      strokeWidth={5}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
    <Flower transform="translate(24 24)" color={red} />
    <Flower transform="translate(54 46) scale(1.15)" color={pink} />
    <Flower transform="translate(81 17) scale(0.85)" color={red} />
    <Flower transform="translate(83 62) scale(0.75)" color={red} />
  </G>,
  <G key="moon">
    <Path d="M0 14q25-14 50-6t50-4v76H0z" fill={red} />
    <Circle cx={42} cy={36} r={19} fill={paper} />
    <Path d="M0 80V66q52-36 100-8v22z" fill={black} />
  </G>,
  <G key="chrysanthemum">
    <Path d="M40 80Q10 80 4 54q28 0 36 26 6-26 34-22-6 20-34 22 40-14 60-6v6z" fill={green} />
    <Path d="M40 80 36 34M60 80 76 40" stroke={black} strokeWidth={3} />
    <Flower transform="translate(35 29) scale(1.7)" color={yellow} petalCount={12} />
    <Flower transform="translate(77 39) scale(1.1)" color={red} petalCount={12} />
  </G>,
  <G key="maple">
    <Path d="M104 72Q60 72 26 30M66 64 74 26" fill="none" stroke={black} strokeWidth={4} />
    <Path d={MAPLE_LEAF} fill={red} transform="translate(27 29) rotate(-30) scale(1.1)" />
    <Path d={MAPLE_LEAF} fill={yellow} transform="translate(75 25) rotate(16) scale(0.95)" />
    <Path d={MAPLE_LEAF} fill={green} transform="translate(36 64) rotate(-96) scale(0.7)" />
  </G>,
  <G key="iris">
    <Path
      d="M20 80Q18 50 4 30q22 16 26 50 2-30 12-48l4 1-4 47q10-34 30-42l2 3Q60 58 58 80q14-24 38-30-18 12-22 30z"
      fill={green}
    />
    <Flower transform="translate(43 25) scale(1.35)" color={blue} petalCount={3} />
    <Flower transform="translate(76 34) rotate(20) scale(0.9)" color={blue} petalCount={3} />
    <Path d="M0 80V72q12-8 25 0t25 0 25 0 25 0v8z" fill={black} />
  </G>,
];

export function CardMotif({ index }: { index: number }): ReactNode {
  return (
    <View style={styles.motif}>
      <Svg width="100%" height="100%" viewBox="0 0 100 80" preserveAspectRatio="xMidYMax slice">
        {MOTIFS[index]}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ motif: { width: '100%', aspectRatio: 100 / 80 } });
