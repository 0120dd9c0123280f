import type { ReactElement } from 'react';
import { Circle, G } from 'react-native-svg';

import { Magpie } from '../Magpie';
import { PALETTE } from '../palette';
import { GroundShadow } from '../parts/GroundShadow';
import { StandMicrophone } from '../parts/StandMicrophone';
import { Stroke } from '../parts/Stroke';

export function MicrophoneOffScene(): ReactElement {
  return (
    <G>
      <GroundShadow x={132} width={156} />
      <Magpie pose="standing" expression="worried" transform="translate(90 205) scale(0.88)" />
      <StandMicrophone transform="translate(180 207)" isMuted />
      <G transform="translate(200 78)">
        <Circle r={22} fill={PALETTE.red} />
        <Stroke d="M-8 -8L8 8M8 -8L-8 8" color={PALETTE.white} width={5.5} />
      </G>
    </G>
  );
}
