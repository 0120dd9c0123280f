import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { Magpie } from '../Magpie';
import { PALETTE } from '../palette';
import { Backdrop } from '../parts/Backdrop';
import { Block } from '../parts/Block';
import { HanokRoof } from '../parts/HanokRoof';
import { PersimmonBranch } from '../parts/PersimmonBranch';
import { Sparkle } from '../parts/Sparkle';
import { Stroke } from '../parts/Stroke';

export function WelcomeScene(): ReactElement {
  return (
    <G>
      <Backdrop />
      <PersimmonBranch transform="translate(20 58) scale(0.92)" />
      <HanokRoof transform="translate(120 175)" />
      <Magpie pose="pointing" expression="speaking" transform="translate(104 174) scale(0.8)" />
      <Block glyph="또" color="gold" transform="translate(163 46) rotate(-9)" />
      <Block glyph="박" color="blue" transform="translate(208 76) rotate(10)" />
      <Stroke d="M154 88L159 82M160 99L171 95" color={PALETTE.gold} width={3.5} />
      <Sparkle x={208} y={28} radius={7} />
      <Sparkle x={208} y={134} radius={5} color={PALETTE.teal} />
    </G>
  );
}
