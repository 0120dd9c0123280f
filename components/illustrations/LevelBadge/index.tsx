import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { BADGE_DESIGNS } from './designs';
import { Gem } from './Gem';
import { Ornament } from './Ornament';
import { GEM_PALETTES } from './palettes';
import { Rays } from './Rays';

const BADGE_VIEW_BOX = '-36 -36 72 72';
const RAYS_VIEW_BOX = '-52 -52 104 104';

interface LevelBadgeProps {
  /** From 1 to 8. */
  level: number;
  size: number;
  isLocked?: boolean;
  /** Draws a burst behind the badge, which shrinks so that both fit within `size`. */
  hasRays?: boolean;
}

/** A decorative hexagonal gem, hidden from screen readers. */
export const LevelBadge = memo(function LevelBadge({
  level,
  size,
  isLocked = false,
  hasRays = false,
}: LevelBadgeProps): ReactElement {
  const { hue, Emblem, cut, ornaments } = BADGE_DESIGNS[level - 1];
  const palette = GEM_PALETTES[isLocked ? 'grey' : hue];
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox={hasRays ? RAYS_VIEW_BOX : BADGE_VIEW_BOX}>
        {hasRays && <Rays color={palette.base} />}
        {ornaments.map((name) => (
          <Ornament key={name} name={name} palette={palette} />
        ))}
        <Gem palette={palette} cut={cut} />
        <Emblem palette={palette} />
      </Svg>
    </View>
  );
});
