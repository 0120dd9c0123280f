import { range } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { clamp, type SharedValue, useDerivedValue } from 'react-native-reanimated';

import {
  getApproachMs,
  getPlaneSyllable,
  getShooterLifeCount,
  type ShooterState,
} from '../../../domain/games/shooter';
import { getCombo } from '../../../domain/games/summary';
import { countMisses } from '../../../domain/games/verdicts';
import type { FieldSize } from '../motion/Playfield';
import { Shake } from '../motion/Shake';
import { DepartingPlane } from './DepartingPlane';
import { getApproachY, getJetY, getLaneX, getQueueY, VISIBLE_PLANE_COUNT } from './geometry';
import { IncomingPlane } from './IncomingPlane';
import { Jet } from './Jet';
import { Reticle } from './Reticle';

interface ShooterSceneProps {
  state: ShooterState;
  field: FieldSize;
  elapsedMs: SharedValue<number>;
}

export const ShooterScene = memo(function ShooterScene({
  state,
  field,
  elapsedMs,
}: ShooterSceneProps): ReactNode {
  const { verdicts, deadlineMs } = state;
  const targetIndex = verdicts.length;
  const latestVerdict = verdicts.at(-1);
  const approachMs = getApproachMs(targetIndex);
  const targetX = getLaneX(targetIndex, field);
  const jetY = getJetY(field);
  const targetY = useDerivedValue(() =>
    getApproachY(clamp(1 - (deadlineMs - elapsedMs.get()) / approachMs, 0, 1), field),
  );

  return (
    <Shake triggerCount={countMisses(verdicts)} style={StyleSheet.absoluteFill}>
      {getShooterLifeCount(state) > 0 && (
        <Reticle key={`reticle-${targetIndex}`} x={targetX} y={targetY} jetY={jetY} />
      )}
      {range(VISIBLE_PLANE_COUNT).map((queueIndex) => {
        const planeIndex = targetIndex + queueIndex;
        return (
          <IncomingPlane
            key={planeIndex}
            syllable={getPlaneSyllable(state, planeIndex).text}
            x={getLaneX(planeIndex, field)}
            queueY={getQueueY(queueIndex, field)}
            targetY={targetY}
            isTarget={queueIndex === 0}
          />
        );
      })}
      {latestVerdict && (
        <DepartingPlane
          key={`departing-${targetIndex}`}
          verdict={latestVerdict}
          x={getLaneX(targetIndex - 1, field)}
          y={getApproachY(state.previousApproachFraction, field)}
          jetY={jetY}
        />
      )}
      <Jet x={targetX} y={jetY} combo={getCombo(verdicts)} />
    </Shake>
  );
});
