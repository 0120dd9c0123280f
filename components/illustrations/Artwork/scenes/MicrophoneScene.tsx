import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { Magpie } from '../Magpie';
import { PALETTE } from '../palette';
import { GroundShadow } from '../parts/GroundShadow';
import { Sparkle } from '../parts/Sparkle';
import { StandMicrophone } from '../parts/StandMicrophone';
import { Stroke } from '../parts/Stroke';

export function MicrophoneScene(): ReactElement {
  return (
    <G>
      <GroundShadow x={132} width={156} />
      <Magpie pose="standing" expression="speaking" transform="translate(90 205) scale(0.88)" />
      <StandMicrophone transform="translate(180 207)" />
      <Stroke d="M163 68Q180 56 197 68M154 55Q180 36 206 55" color={PALETTE.blue} width={5} />
      <Sparkle x={116} y={50} radius={8} />
      <Sparkle x={54} y={68} radius={5} color={PALETTE.teal} />
    </G>
  );
}
