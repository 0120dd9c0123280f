import type { ReactElement } from 'react';
import { Circle, G } from 'react-native-svg';

import { Magpie } from '../Magpie';
import { PALETTE } from '../palette';
import { GroundShadow } from '../parts/GroundShadow';
import { Sparkle } from '../parts/Sparkle';
import { Star } from '../parts/Star';
import { Stroke } from '../parts/Stroke';

export function CelebrationScene(): ReactElement {
  return (
    <G>
      <GroundShadow x={124} width={64} />
      <Magpie
        pose="jumping"
        expression="laughing"
        transform="translate(130 190) rotate(-7) scale(0.92)"
      />
      <Stroke
        d="M52 62C38 58 52 42 40 40Q32 38 32 30M196 164L203 170M143 28L146 20"
        color={PALETTE.red}
        width={5}
      />
      <Stroke
        d="M178 54C180 40 194 52 196 40Q197 32 206 30M70 206L77 201"
        color={PALETTE.green}
        width={5}
      />
      <Stroke d="M80 40L76 32M214 128L223 126M22 120L16 115" color={PALETTE.violet} width={5} />
      <Circle cx={216} cy={66} r={4} fill={PALETTE.orange} />
      <Circle cx={24} cy={78} r={4} fill={PALETTE.teal} />
      <Circle cx={158} cy={48} r={3} fill={PALETTE.blue} />
      <Star x={110} y={26} radius={12} color={PALETTE.gold} />
      <Sparkle x={184} y={192} radius={9} />
      <Sparkle x={70} y={66} radius={6} />
    </G>
  );
}
