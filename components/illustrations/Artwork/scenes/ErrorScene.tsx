import type { ReactElement } from 'react';
import { Ellipse, G } from 'react-native-svg';

import { Magpie } from '../Magpie';
import { PALETTE } from '../palette';
import { Block } from '../parts/Block';
import { GroundShadow } from '../parts/GroundShadow';
import { Star } from '../parts/Star';

export function ErrorScene(): ReactElement {
  return (
    <G>
      <GroundShadow x={136} width={170} />
      <Magpie
        pose="stumbling"
        expression="dizzy"
        transform="translate(110 203) rotate(-11) scale(0.8)"
      />
      <Block glyph="ㄱ" color="blue" transform="translate(190 184) scale(0.86)" />
      <Block glyph="ㅏ" color="gold" transform="translate(202 134) rotate(12) scale(0.78)" />
      <Block glyph="ㄹ" color="green" transform="translate(180 78) rotate(-26) scale(0.72)" />
      <G transform="translate(88 68) rotate(-11)">
        <Ellipse rx={36} ry={10} fill="none" stroke={PALETTE.slateLight} strokeWidth={2.5} />
        <Star x={-30} y={4} radius={10} color={PALETTE.gold} />
        <Star x={4} y={-11} radius={7} color={PALETTE.gold} />
        <Star x={30} y={5} radius={9} color={PALETTE.gold} />
      </G>
    </G>
  );
}
