import type { ReactElement } from 'react';
import { G, Rect } from 'react-native-svg';

import { PALETTE } from '../palette';
import { Glyph, type GlyphName } from './Glyph';

const BLOCK_COLORS = {
  blue: { face: PALETTE.blue, edge: PALETTE.blueDark, glyph: PALETTE.white },
  gold: { face: PALETTE.gold, edge: PALETTE.goldDark, glyph: PALETTE.ink },
  green: { face: PALETTE.green, edge: PALETTE.greenDark, glyph: PALETTE.ink },
};

interface BlockProps {
  glyph: GlyphName;
  color: keyof typeof BLOCK_COLORS;
  transform: string;
}

/** A 48-unit letter block centred on the origin. */
export function Block({ glyph, color, transform }: BlockProps): ReactElement {
  const colors = BLOCK_COLORS[color];
  return (
    <G transform={transform}>
      <Rect x={-24} y={-20} width={48} height={47} rx={13} fill={colors.edge} />
      <Rect x={-24} y={-24} width={48} height={47} rx={13} fill={colors.face} />
      <Glyph name={glyph} color={colors.glyph} />
    </G>
  );
}
