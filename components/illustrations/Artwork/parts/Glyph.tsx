import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { Stroke } from './Stroke';

/** Centre lines within a 32-unit square around the origin. */
const GLYPH_PATHS = {
  또: 'M-3 -12H-12V0H-3M12 -12H3V0H12M0 6V12M-14 12H14',
  박: 'M-12 -14V-1H-1V-14M-12 -8H-1M8 -15V1M8 -7H14M-9 7H8V15',
  가: 'M-13 -10H-1Q-2 3 -13 9M8 -14V14M8 -1H14',
  ㄱ: 'M-10 -9H9V11',
  ㄹ: 'M-10 -11H9V0H-9V11H10',
  ㅏ: 'M-3 -13V13M-3 0H8',
  文: 'M0 -14V-9M-13 -8H13M7 -8Q4 8 -12 13M-7 -8Q-4 8 12 13',
  あ: 'M-11 -9Q0 -8 10 -10M-3 -14Q-5 0 -1 10M6 -4Q1 11 -8 12C-16 11 -11 -1 2 -1C16 -1 16 12 4 14',
  A: 'M-11 12L0 -13L11 12M-7 4H7',
  '?': 'M-8 -7C-8 -17 9 -17 9 -7C9 -1 0 -1 0 5M0 14V14.1',
  '1': 'M-5 -7L2 -12V12',
  '2': 'M-7 -7C-5 -15 8 -14 7 -5C6 1 -3 5 -7 12H8',
  '3': 'M-7 -9C-1 -16 12 -9 4 -2Q2 -1 -1 -1C13 -1 9 19 -8 9',
  '30': 'M-18 -9C-12 -16 1 -9 -7 -2Q-9 -1 -12 -1C2 -1 -2 19 -19 9M11 -12C21 -12 21 12 11 12C1 12 1 -12 11 -12Z',
};

export type GlyphName = keyof typeof GLYPH_PATHS;

interface GlyphProps {
  name: GlyphName;
  color: string;
  transform?: string;
}

/** A character drawn as strokes, so that it does not depend on a font. */
export function Glyph({ name, color, transform }: GlyphProps): ReactElement {
  return (
    <G transform={transform}>
      <Stroke d={GLYPH_PATHS[name]} color={color} width={3.8} />
    </G>
  );
}
