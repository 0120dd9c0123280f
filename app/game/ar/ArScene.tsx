import { decomposeSyllable } from '@ttobak/korean';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';

import type { ArState } from '../../../domain/games/ar';
import { isPassed } from '../../../domain/games/verdicts';
import { SCENE_COLORS } from '../gameDesigns';
import { Burst } from '../motion/Burst';
import type { FieldSize } from '../motion/Playfield';
import { FaceFrame } from './FaceFrame';
import { RisingBubbles } from './RisingBubbles';
import { WordBubble } from './WordBubble';

const BURST_COLORS = ['#D9C2FF', '#FF9BD8', '#8FE8FF', SCENE_COLORS.gold];
const SKIP_COLORS = ['#C93A72'];
const MAX_BUBBLE_SIZE = 176;

/** By queue index, as fractions of the field. The target leaves the learner's mouth visible. */
const SLOTS = [
  { x: 0.5, y: 0.29, scale: 1 },
  { x: 0.86, y: 0.52, scale: 0.5 },
  { x: 0.14, y: 0.7, scale: 0.44 },
];

function listJamo(word: string): string[] {
  return [...word].flatMap((syllable) => {
    const { initial, medial, final } = decomposeSyllable(syllable);
    return compact([initial, medial, final]);
  });
}

interface ArSceneProps {
  state: ArState;
  field: FieldSize;
  isListening: boolean;
}

export function ArScene({ state, field, isListening }: ArSceneProps): ReactNode {
  const { remainingWords, verdicts, isRetry } = state;
  const latestVerdict = verdicts.at(-1);
  const bubbleSize = Math.min(MAX_BUBBLE_SIZE, field.height * 0.42);
  const slots = SLOTS.map(({ x, y, scale }) => ({
    x: x * field.width,
    y: y * field.height,
    scale,
  }));

  return (
    <>
      <FaceFrame field={field} isListening={isListening} />
      <RisingBubbles field={field} />
      {remainingWords.slice(0, slots.length).map(({ id, text }, index) => (
        <WordBubble
          key={id}
          text={text}
          size={bubbleSize}
          isMissed={index === 0 && isRetry}
          {...slots[index]}
        />
      ))}
      {latestVerdict && isPassed(latestVerdict) && (
        <Burst
          key={verdicts.length}
          x={slots[0].x}
          y={slots[0].y}
          radius={bubbleSize * 0.85}
          colors={BURST_COLORS}
          glyphs={listJamo(latestVerdict.item.text)}
        />
      )}
      {latestVerdict && !isPassed(latestVerdict) && !isRetry && (
        <Burst
          key={verdicts.length}
          x={slots[0].x}
          y={slots[0].y}
          radius={bubbleSize / 2}
          colors={SKIP_COLORS}
        />
      )}
    </>
  );
}
