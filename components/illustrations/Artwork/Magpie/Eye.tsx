import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { PALETTE } from '../palette';
import { Stroke } from '../parts/Stroke';

export type EyeShape = 'open' | 'lookingUp' | 'worried' | 'smiling' | 'closed' | 'spiral';

interface EyeProps {
  shape: EyeShape;
  side: 'left' | 'right';
}

const WORRIED_EYELID_PATHS = { left: 'M-14 -3L12 -15H-14Z', right: 'M13.5 -3L-12 -15H7.5L12 -8Z' };

/** Centred on the origin. `side` is from the viewer's point of view. */
export function Eye({ shape, side }: EyeProps): ReactElement {
  switch (shape) {
    case 'open':
      return <OpenEye pupilX={2} pupilY={0.5} />;
    case 'lookingUp':
      return <OpenEye pupilX={3} pupilY={-2.5} />;
    case 'worried':
      return (
        <G>
          <OpenEye pupilX={2} pupilY={2} />
          <Path d={WORRIED_EYELID_PATHS[side]} fill={PALETTE.navy} />
        </G>
      );
    case 'smiling':
      return <Stroke d="M-9 4C-7 -8 7 -8 9 4" color={PALETTE.white} width={4.5} />;
    case 'closed':
      return <Stroke d="M-9 0C-6 8 6 8 9 0" color={PALETTE.white} width={4.5} />;
    case 'spiral':
      return (
        <G>
          <Ellipse rx={12.5} ry={13.5} fill={PALETTE.white} />
          <Stroke
            d="M0 1A2 2 0 0 1 4 1A4.5 4.5 0 0 1 -6 0A7 7 0 0 1 7 -4"
            color={PALETTE.ink}
            width={2.6}
          />
        </G>
      );
  }
}

function OpenEye({ pupilX, pupilY }: { pupilX: number; pupilY: number }): ReactElement {
  return (
    <G>
      <Ellipse rx={12.5} ry={13.5} fill={PALETTE.white} />
      <G transform={`translate(${pupilX} ${pupilY})`}>
        <Ellipse rx={8} ry={9} fill={PALETTE.ink} />
        <Circle cx={2.6} cy={-3.4} r={3} fill={PALETTE.white} />
        <Circle cx={-2.6} cy={3.8} r={1.3} fill={PALETTE.blueLight} />
      </G>
    </G>
  );
}
