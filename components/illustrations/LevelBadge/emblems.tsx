// Each emblem is centred on the origin and fits a circle of radius 16.
import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import type { GemPalette } from './palettes';

export interface EmblemProps {
  palette: GemPalette;
}

export function SeedEmblem({ palette }: EmblemProps): ReactElement {
  return (
    <G>
      <Path d="M-2 6V-2C-3 -11 2 -15 11 -14C11 -7 8 -3 1.4 -2.5V6Z" fill={palette.highlight} />
      <Path d="M-13 11Q-8 4 0 4T13 11Q0 17 -13 11Z" fill={palette.light} />
    </G>
  );
}

export function SproutEmblem({ palette }: EmblemProps): ReactElement {
  return (
    <G>
      <Path d="M0 4C-9 5 -14 0 -14 -8C-5 -8 0 -4 0 4Z" fill={palette.light} />
      <Path d="M-1 1C-1 -8 4 -13 14 -12C14 -4 9 1 -1 1Z" fill={palette.highlight} />
      <Rect x={-1.7} y={-2} width={3.4} height={16} rx={1.7} fill={palette.highlight} />
    </G>
  );
}

export function CompassEmblem({ palette }: EmblemProps): ReactElement {
  return (
    <G>
      <Circle r={13.5} fill="none" stroke={palette.light} strokeWidth={2.6} />
      <Path d="M8 -8L3.5 3.5L-3.5 -3.5Z" fill={palette.highlight} />
      <Path d="M-8 8L3.5 3.5L-3.5 -3.5Z" fill={palette.base} />
      <Circle r={1.6} fill={palette.face} />
    </G>
  );
}

export function SpeechEmblem({ palette }: EmblemProps): ReactElement {
  return (
    <G>
      <Path
        d="M-7 -11H7Q14 -11 14 -4V2Q14 9 7 9H1L-7 15V9Q-14 9 -14 2V-4Q-14 -11 -7 -11Z"
        fill={palette.highlight}
      />
      <Path
        d="M-6 -3V1M0 -6V4M6 -3V1"
        stroke={palette.shade}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </G>
  );
}

export function BookEmblem({ palette }: EmblemProps): ReactElement {
  return (
    <G>
      <Path d="M-1 -7Q-6 -12 -14 -10V9Q-6 8 -1 12Z" fill={palette.highlight} />
      <Path d="M1 -7Q6 -12 14 -10V9Q6 8 1 12Z" fill={palette.light} />
      <Path
        d="M-10.5 -4Q-7 -4 -4.5 -2.5M-10.5 2Q-7 2 -4.5 3.5M10.5 -4Q7 -4 4.5 -2.5M10.5 2Q7 2 4.5 3.5"
        fill="none"
        stroke={palette.shade}
        strokeWidth={1.6}
        strokeLinecap="round"
      />
    </G>
  );
}

export function StarEmblem({ palette }: EmblemProps): ReactElement {
  return (
    <G>
      <Path
        d="M0 -16L4.5 -6.2L15.2 -4.9L7.3 2.4L9.4 12.9L0 7.7L-9.4 12.9L-7.3 2.4L-15.2 -4.9L-4.5 -6.2Z"
        fill={palette.highlight}
      />
      <Path
        d="M0 0V-16L4.5 -6.2ZM0 0L15.2 -4.9L7.3 2.4ZM0 0L9.4 12.9L0 7.7ZM0 0L-9.4 12.9L-7.3 2.4ZM0 0L-15.2 -4.9L-4.5 -6.2Z"
        fill={palette.light}
      />
    </G>
  );
}

export function DiamondEmblem({ palette }: EmblemProps): ReactElement {
  return (
    <G>
      <Path d="M-8 -11H8L15 -3L0 15L-15 -3Z" fill={palette.light} />
      <Path d="M-8 -11L-6 -3H-15ZM0 -11L6 -3L0 15L-6 -3ZM8 -11L15 -3H6Z" fill={palette.highlight} />
      <Path d="M6 -3H15L0 15Z" fill={palette.base} />
    </G>
  );
}

export function CrownEmblem({ palette }: EmblemProps): ReactElement {
  return (
    <G fill={palette.highlight}>
      <Path d="M-13 -6L-6 -1L0 -12L6 -1L13 -6L10 7H-10Z" />
      <Path d="M0 -12L6 -1L13 -6L10 7H0Z" fill={palette.light} />
      <Rect x={-10} y={8.5} width={20} height={3.5} rx={1.5} />
      <Circle cx={-13} cy={-7} r={2.2} />
      <Circle cy={-13} r={2.5} />
      <Circle cx={13} cy={-7} r={2.2} />
    </G>
  );
}
