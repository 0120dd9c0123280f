import type { ReactElement, ReactNode } from 'react';
import { G } from 'react-native-svg';

import { PALETTE } from '../palette';
import { Stroke } from '../parts/Stroke';
import { Beak } from './Beak';
import { Body } from './Body';
import { Eye } from './Eye';
import { type ExpressionName, EXPRESSIONS } from './expressions';
import { type PoseName, POSES } from './poses';
import { Tail } from './Tail';
import { Wing } from './Wing';

interface MagpieProps {
  pose: PoseName;
  expression: ExpressionName;
  transform: string;
  /** Accessories, drawn on top in the magpie's coordinates. */
  children?: ReactNode;
}

/** The mascot, facing right. Its origin is between its feet, and it is 144 units tall. */
export function Magpie({ pose, expression, transform, children }: MagpieProps): ReactElement {
  const { leftWingAngle, rightWingAngle, tailAngle, legsPath } = POSES[pose];
  const { leftEye, rightEye, isBeakOpen } = EXPRESSIONS[expression];
  return (
    <G transform={transform}>
      <Tail angle={tailAngle} />
      <Stroke d={legsPath} color={PALETTE.goldDark} width={4.5} />
      <G transform="translate(42 -62) scale(-1 1)">
        <Wing angle={rightWingAngle} />
      </G>
      <Body />
      <G transform="translate(-37 -59)">
        <Wing angle={leftWingAngle} hasShoulderPatch />
      </G>
      <G transform="translate(-4 -90)">
        <Eye shape={leftEye} side="left" />
      </G>
      <G transform="translate(33.5 -90.5) scale(0.88 0.96)">
        <Eye shape={rightEye} side="right" />
      </G>
      <Beak isOpen={isBeakOpen} />
      {children}
    </G>
  );
}
