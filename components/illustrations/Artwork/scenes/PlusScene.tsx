import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { Magpie } from '../Magpie';
import { PALETTE } from '../palette';
import { Glyph } from '../parts/Glyph';
import { GroundShadow } from '../parts/GroundShadow';
import { Sparkle } from '../parts/Sparkle';
import { Stroke } from '../parts/Stroke';
import { type Theme, THEMES } from '../../../../constants/colors';

/** The magpie wears a gat, under one preview card for each paid theme. */
export function PlusScene(): ReactElement {
  return (
    <G>
      <GroundShadow x={122} width={84} />
      <ThemeCard theme={THEMES.green} transform="translate(56 74) rotate(-22)" />
      <ThemeCard theme={THEMES.navy} transform="translate(120 45)" />
      <ThemeCard theme={THEMES.lime} transform="translate(184 74) rotate(22)" />
      <Magpie pose="pointing" expression="winking" transform="translate(120 205) scale(0.72)">
        <Gat />
      </Magpie>
      <Sparkle x={204} y={138} radius={10} />
      <Sparkle x={38} y={134} radius={6} />
      <Sparkle x={168} y={20} radius={6} />
    </G>
  );
}

function ThemeCard({ theme, transform }: { theme: Theme; transform: string }): ReactElement {
  const { colors } = theme;
  return (
    <G transform={transform}>
      <Rect
        x={-24}
        y={-34}
        width={48}
        height={68}
        rx={11}
        fill={colors.surfaceHigh}
        stroke={colors.primary}
        strokeWidth={3.5}
      />
      <Circle cy={-10} r={15} fill={colors.primary} />
      <Glyph name="가" color={colors.onPrimary} transform="translate(0 -10) scale(0.58)" />
      <Stroke d="M-13 14H13" color={colors.primary} width={5} />
      <Stroke d="M-8 23H8" color={colors.onSurfaceVariant} width={3.5} />
    </G>
  );
}

function Gat(): ReactElement {
  return (
    <G transform="translate(1 -120) rotate(-6)">
      <Stroke d="M-36 10C-46 112 52 122 50 10" color={PALETTE.gold} width={4.5} dashArray="0.1 6" />
      <G fill={PALETTE.ink} stroke={PALETTE.slate} strokeWidth={2} strokeLinejoin="round">
        <Ellipse rx={70} ry={12} />
        <Path d="M-26 -2L-21 -36Q0 -42 21 -36L26 -2Q0 6 -26 -2Z" />
      </G>
      <Stroke d="M-14 -30L-16 -12" color={PALETTE.navyLight} width={3.5} />
    </G>
  );
}
