import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import type { GameId } from '../../domain/events';
import { Aircraft } from './Aircraft';
import { SceneText } from './SceneText';

const VIEW_BOX_SIZE = 80;
const LABEL_SIZE = 22;

interface IconDesign {
  shapes: ReactNode;
  /** `x` and `y` are offsets from the centre, in view box units. */
  label?: { text: string; color: string; x: number; y: number; degrees: number };
}

const ICONS: Record<GameId, IconDesign> = {
  ar: {
    shapes: (
      <>
        <Path
          d="M8 24V14q0-6 6-6h10M56 8h10q6 0 6 6v10M72 56v10q0 6-6 6H56M24 72H14q-6 0-6-6V56"
          fill="none"
          stroke="#BD98FB"
          strokeWidth={4}
          strokeLinecap="round"
        />
        <Circle cx={40} cy={40} r={23} fill="#8E5BEA" />
        <Path
          d="M22 34a19 19 0 0 1 11-12"
          stroke="#FFFFFF99"
          strokeWidth={3}
          fill="none"
          strokeLinecap="round"
        />
      </>
    ),
    label: { text: '꽃', color: '#FFFFFF', x: 0, y: 0, degrees: 0 },
  },
  shooter: {
    shapes: (
      <G transform="translate(44 34) rotate(35) scale(0.98)">
        <Path d="M-4 32 0 52 4 32z" fill="#FFC25C" />
        <Aircraft side="player" />
      </G>
    ),
  },
  cards: {
    shapes: (
      <>
        <Rect
          x={10}
          y={14}
          width={38}
          height={54}
          rx={7}
          fill="#24845A"
          transform="rotate(-14 29 41)"
        />
        <Rect
          x={30}
          y={12}
          width={40}
          height={56}
          rx={7}
          fill="#DFFBEB"
          stroke="#6CCB9C"
          transform="rotate(9 50 40)"
        />
      </>
    ),
    label: { text: '불', color: '#12452F', x: 10, y: 0, degrees: 9 },
  },
  speed: {
    shapes: (
      <>
        <Rect x={33} y={5} width={14} height={8} rx={3} fill="#F3CB68" />
        <Circle cx={40} cy={45} r={29} fill="#E9B949" />
        <Circle cx={40} cy={45} r={23} fill="#FFF6DD" />
        <Path d="M40 45V22a23 23 0 0 1 22 30z" fill="#FFDD85" />
      </>
    ),
    label: { text: '60', color: '#5B4108', x: 0, y: 5, degrees: 0 },
  },
  twister: {
    shapes: (
      <>
        <Rect x={8} y={10} width={64} height={10} rx={5} fill="#FFC2B5" />
        <Rect x={17} y={23} width={51} height={10} rx={5} fill="#FFA896" />
        <Rect x={21} y={36} width={38} height={10} rx={5} fill="#FF8F78" />
        <Rect x={32} y={49} width={25} height={10} rx={5} fill="#F5755C" />
        <Rect x={37} y={62} width={12} height={10} rx={5} fill="#E05E45" />
      </>
    ),
  },
};

export function GameIcon({ game, size }: { game: GameId; size: number }): ReactNode {
  const { shapes, label } = ICONS[game];
  const scale = size / VIEW_BOX_SIZE;
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
        {shapes}
      </Svg>
      {label && (
        <View
          style={[
            styles.label,
            {
              transform: [
                { translateX: label.x * scale },
                { translateY: label.y * scale },
                { rotate: `${label.degrees}deg` },
              ],
            },
          ]}
        >
          <SceneText text={label.text} size={LABEL_SIZE * scale} color={label.color} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
