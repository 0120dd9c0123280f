import type { ComponentType } from 'react';

import {
  BookEmblem,
  CompassEmblem,
  CrownEmblem,
  DiamondEmblem,
  type EmblemProps,
  SeedEmblem,
  SpeechEmblem,
  SproutEmblem,
  StarEmblem,
} from './emblems';
import type { GemCut } from './Gem';
import type { OrnamentName } from './Ornament';
import type { GEM_PALETTES } from './palettes';

interface BadgeDesign {
  hue: keyof typeof GEM_PALETTES;
  Emblem: ComponentType<EmblemProps>;
  cut: GemCut;
  /** In drawing order. */
  ornaments: OrnamentName[];
}

/** One design for each level, starting at level 1. */
export const BADGE_DESIGNS: BadgeDesign[] = [
  { hue: 'lime', Emblem: SeedEmblem, cut: 'plain', ornaments: [] },
  { hue: 'green', Emblem: SproutEmblem, cut: 'plain', ornaments: [] },
  { hue: 'teal', Emblem: CompassEmblem, cut: 'split', ornaments: [] },
  { hue: 'blue', Emblem: SpeechEmblem, cut: 'split', ornaments: ['ribbon'] },
  { hue: 'violet', Emblem: BookEmblem, cut: 'brilliant', ornaments: ['ribbon'] },
  { hue: 'red', Emblem: StarEmblem, cut: 'brilliant', ornaments: ['spikes'] },
  { hue: 'orange', Emblem: DiamondEmblem, cut: 'brilliant', ornaments: ['ribbon', 'wings'] },
  { hue: 'gold', Emblem: CrownEmblem, cut: 'brilliant', ornaments: ['ribbon', 'crest', 'wings'] },
];
