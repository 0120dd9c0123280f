import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { Magpie } from '../Magpie';
import { PALETTE } from '../palette';
import { Block } from '../parts/Block';
import { Hanok } from '../parts/Hanok';
import { PersimmonBranch } from '../parts/PersimmonBranch';
import { Sparkle } from '../parts/Sparkle';
import { Stroke } from '../parts/Stroke';

export function WelcomeScene(): ReactElement {
  return (
    <G>
      <PersimmonBranch transform="translate(18 56) scale(0.9)" />
      <Hanok transform="translate(120 168) scale(0.94)" />
      <Magpie pose="pointing" expression="speaking" transform="translate(108 166) scale(0.78)" />
      <Block glyph="또" color="gold" transform="translate(160 40) rotate(-9) scale(0.96)" />
      <Block glyph="박" color="blue" transform="translate(210 62) rotate(10) scale(0.96)" />
      <Stroke d="M154 82L159 76M161 93L172 88" color={PALETTE.gold} width={3.5} />
      <Sparkle x={204} y={20} radius={7} />
      <Sparkle x={208} y={134} radius={5} color={PALETTE.teal} />
    </G>
  );
}
