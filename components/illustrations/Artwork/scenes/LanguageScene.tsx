import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { Magpie } from '../Magpie';
import { PALETTE } from '../palette';
import { GroundShadow } from '../parts/GroundShadow';
import { SpeechBubble } from '../parts/SpeechBubble';

export function LanguageScene(): ReactElement {
  return (
    <G>
      <GroundShadow x={122} width={84} />
      <Magpie pose="pointing" expression="speaking" transform="translate(120 205) scale(0.82)" />
      <SpeechBubble
        glyph="A"
        color={PALETTE.red}
        pointerAngle={-55}
        transform="translate(39 92) scale(0.88)"
      />
      <SpeechBubble
        glyph="가"
        color={PALETTE.blueDark}
        pointerAngle={-15}
        transform="translate(91 43) scale(1.12)"
      />
      <SpeechBubble
        glyph="文"
        color={PALETTE.greenDark}
        pointerAngle={22}
        transform="translate(157 47) scale(0.95)"
      />
      <SpeechBubble
        glyph="あ"
        color={PALETTE.violetDark}
        pointerAngle={55}
        transform="translate(202 93) scale(0.88)"
      />
    </G>
  );
}
