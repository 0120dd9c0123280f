import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { PALETTE } from '../palette';
import { Glyph, type GlyphName } from './Glyph';

interface SpeechBubbleProps {
  glyph: GlyphName;
  color: string;
  /** Degrees clockwise from pointing down. */
  pointerAngle: number;
  transform: string;
}

export function SpeechBubble({
  glyph,
  color,
  pointerAngle,
  transform,
}: SpeechBubbleProps): ReactElement {
  return (
    <G transform={transform}>
      <Circle r={26} fill={color} />
      <Path d="M-10 22L-2 34Q0 36 2 34L10 22Z" fill={color} transform={`rotate(${pointerAngle})`} />
      <Glyph name={glyph} color={PALETTE.white} />
    </G>
  );
}
