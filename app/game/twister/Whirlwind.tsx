import { isHangulSyllable } from '@ttobak/korean';
import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Ellipse, Path } from 'react-native-svg';

import { RADIUS } from '../../../constants/layout';
import { SCENE_COLORS } from '../gameDesigns';
import { Burst } from '../motion/Burst';
import { getOscillation } from '../motion/getOscillation';
import type { FieldSize } from '../motion/Playfield';
import { Sprite } from '../motion/Sprite';
import { useLoopPhase } from '../motion/useLoopPhase';
import { SceneText } from '../SceneText';

/** From the ground up. */
const RING_COLORS = [
  '#D9503A',
  '#E05E45',
  '#EB6A51',
  '#F5755C',
  '#FF8F78',
  '#FF9C87',
  '#FFA896',
  '#FFB5A5',
  '#FFC2B5',
];
const BURST_COLORS = [SCENE_COLORS.gold, '#FF8F78', SCENE_COLORS.white];
const SLOW_PERIOD_MS = 4200;
const FAST_PERIOD_MS = 900;
const MAX_HEIGHT_TO_WIDTH = 1.35;
const SYLLABLE_COUNT = 6;
const SYLLABLE_SIZE = 32;

interface Level {
  x: number;
  y: number;
  width: number;
  phase: DerivedValue<number>;
  phaseOffset: number;
}

function Ring({ x, y, width, phase, phaseOffset, color }: Level & { color: string }): ReactNode {
  const swayStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: x + getOscillation(phase.get() + phaseOffset) * 10 },
      { translateY: y },
    ],
  }));
  return (
    <Sprite size={width} style={swayStyle}>
      <Svg
        width={width}
        height={Math.min(width, 24 + width * 0.18)}
        viewBox="0 0 100 30"
        preserveAspectRatio="none"
      >
        <Ellipse cx={50} cy={15} rx={50} ry={15} fill={color} />
        <Ellipse cx={50} cy={11} rx={39} ry={7} fill="#8F2A24" opacity={0.35} />
        <Path
          d="M14 21q16 6 40 5"
          fill="none"
          stroke="#FFFFFF99"
          strokeWidth={1.5}
          strokeLinecap="round"
        />
      </Svg>
    </Sprite>
  );
}

function OrbitingSyllable({
  x,
  y,
  width,
  phase,
  phaseOffset,
  syllable,
}: Level & { syllable: string }): ReactNode {
  const orbitStyle = useAnimatedStyle(() => {
    // The factor spreads neighbouring syllables around the funnel.
    const orbitPhase = phase.get() + phaseOffset * 3.1;
    const sideways = getOscillation(orbitPhase);
    const nearness = getOscillation(orbitPhase + 0.25);
    return {
      opacity: Math.min(1, 1 + nearness),
      transform: [
        { translateX: x + sideways * (width / 2 + 8) },
        { translateY: y + nearness * 10 },
        { rotate: `${sideways * 18}deg` },
        { scale: 0.85 + nearness * 0.2 },
      ],
    };
  });
  return (
    <Sprite size={SYLLABLE_SIZE} style={[styles.syllable, orbitStyle]}>
      <SceneText text={syllable} size={19} color={SCENE_COLORS.ink} />
    </Sprite>
  );
}

interface WhirlwindProps {
  text: string;
  field: FieldSize;
  isFast: boolean;
  isBurst: boolean;
}

/** A funnel that carries the syllables of `text`, and throws them out when the run is passed. */
export function Whirlwind({ text, field, isFast, isBurst }: WhirlwindProps): ReactNode {
  const phase = useLoopPhase(isFast ? FAST_PERIOD_MS : SLOW_PERIOD_MS);
  const syllables = uniq([...text].filter(isHangulSyllable)).slice(0, SYLLABLE_COUNT);
  const height = Math.min(field.height * 0.68, field.width * MAX_HEIGHT_TO_WIDTH);
  const topWidth = Math.min(field.width * 0.92, height);
  const x = field.width / 2;
  const levels = RING_COLORS.map((_, index): Level => {
    const fraction = index / (RING_COLORS.length - 1);
    const width = topWidth * (0.16 + 0.84 * fraction ** 1.4);
    return { x, y: field.height - 12 - fraction * height, width, phase, phaseOffset: fraction };
  });

  return (
    <>
      {levels.map((level, index) => (
        <Ring key={index} {...level} color={RING_COLORS[index]} />
      ))}
      {isBurst ? (
        <Burst
          x={x}
          y={field.height - height / 2}
          radius={topWidth * 0.7}
          colors={BURST_COLORS}
          glyphs={syllables}
        />
      ) : (
        syllables.map((syllable, index) => (
          <OrbitingSyllable
            key={syllable}
            {...levels[levels.length - 2 - index]}
            syllable={syllable}
          />
        ))
      )}
    </>
  );
}

const styles = StyleSheet.create({
  syllable: {
    borderRadius: RADIUS.chip,
    backgroundColor: SCENE_COLORS.paper,
    boxShadow: '0 2px 6px #00000059',
  },
});
