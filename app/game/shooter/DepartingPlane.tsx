import type { ReactNode } from 'react';
import { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { isPassed, type Verdict } from '../../../domain/games/verdicts';
import { SCENE_COLORS } from '../gameDesigns';
import { Burst } from '../motion/Burst';
import { Sprite } from '../motion/Sprite';
import { useMountProgress } from '../motion/useMountProgress';
import { EnemyPlane, PLANE_SIZE } from './EnemyPlane';
import { MISSILE_FLIGHT_MS } from './geometry';

const EXPLOSION_COLORS = [SCENE_COLORS.gold, '#FF8F4D', '#E05E45', SCENE_COLORS.white];
const ESCAPE_MS = 800;
const MISSILE_SIZE = 64;

interface DepartingPlaneProps {
  verdict: Verdict;
  x: number;
  y: number;
  jetY: number;
}

function ExplodingPlane({ verdict, x, y, jetY }: DepartingPlaneProps): ReactNode {
  const flight = useMountProgress(MISSILE_FLIGHT_MS);
  const planeStyle = useAnimatedStyle(() => ({
    opacity: flight.get() < 1 ? 1 : 0,
    transform: [{ translateX: x }, { translateY: y }],
  }));
  const missileStyle = useAnimatedStyle(() => ({
    opacity: flight.get() < 1 ? 1 : 0,
    transform: [{ translateX: x }, { translateY: jetY + (y - jetY) * flight.get() }],
  }));
  return (
    <>
      <Sprite size={PLANE_SIZE} style={planeStyle}>
        <EnemyPlane syllable={verdict.item.text} isTarget />
      </Sprite>
      <Sprite size={MISSILE_SIZE} style={missileStyle}>
        <Svg width={MISSILE_SIZE} height={MISSILE_SIZE} viewBox="-32 -32 64 64">
          <Path d="M-5-6 0 32 5-6z" fill="#FFC25C" />
          <Path d="M0-32q6 8 5 22l5 7h-20l5-7q-1-14 5-22z" fill={SCENE_COLORS.white} />
        </Svg>
      </Sprite>
      <Burst x={x} y={y} radius={96} colors={EXPLOSION_COLORS} delayMs={MISSILE_FLIGHT_MS} />
    </>
  );
}

function EscapingPlane({ verdict, x, y, jetY }: DepartingPlaneProps): ReactNode {
  const progress = useMountProgress(ESCAPE_MS);
  const diveStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get() ** 3,
    transform: [
      { translateX: x },
      { translateY: y + (jetY + PLANE_SIZE - y) * progress.get() },
      { scale: 1 + progress.get() * 0.4 },
    ],
  }));
  return (
    <Sprite size={PLANE_SIZE} style={diveStyle}>
      <EnemyPlane syllable={verdict.item.text} isTarget={false} />
    </Sprite>
  );
}

/** The previous target: shot down after a pass, or diving past the jet after a miss. */
export function DepartingPlane(props: DepartingPlaneProps): ReactNode {
  return isPassed(props.verdict) ? <ExplodingPlane {...props} /> : <EscapingPlane {...props} />;
}
