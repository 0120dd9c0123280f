import type { ThemeName } from '@ttobak/api';

const DARK_COLORS = {
  background: '#17181B',
  surface: '#232428',
  surfaceHigh: '#2D2F34',
  control: '#2D2F34',
  progressTrack: '#3B3F47',
  outline: '#FFFFFF24',
  onSurface: '#F5F5F5',
  onSurfaceVariant: '#B0B4BC',
  primary: '#85B7FF',
  onPrimary: '#0E1A2F',
  success: '#5FD39A',
  warning: '#F5B84B',
  error: '#FF9494',
  reward: '#E9B949',
  streak: '#FF6B35',
  onStreak: '#2A0E02',
};

export type Colors = typeof DARK_COLORS;
export type ColorName = keyof Colors;
type Gradient = readonly [string, string, ...string[]];

export interface Theme {
  isDark: boolean;
  colors: Colors;
  backgroundGradient: Gradient;
  /** The translucent circles drawn over the background gradient. */
  backgroundShape: string;
  cardGradient: Gradient;
  /** A filled card; its text is `onPrimary`. */
  primaryGradient: Gradient;
  cardShadow: string;
}

const DARK_THEME: Theme = {
  isDark: true,
  colors: DARK_COLORS,
  backgroundGradient: ['#202225', '#17181B', '#111214'],
  backgroundShape: '#6B728020',
  cardGradient: ['#31343B', '#23262C'],
  primaryGradient: ['#8DBBFF', '#5B96F2'],
  cardShadow: '0 3px 8px #00000052',
};

const LIGHT_THEME: Theme = {
  isDark: false,
  colors: {
    background: '#EFE7D6',
    surface: '#FFFDF8',
    surfaceHigh: '#EFE9DC',
    control: '#FFFDF8',
    progressTrack: '#DDD4C0',
    outline: '#28252024',
    onSurface: '#1C1B1A',
    onSurfaceVariant: '#5C5A55',
    primary: '#2856AD',
    onPrimary: '#FFFFFF',
    success: '#136641',
    warning: '#7D5000',
    error: '#A32E28',
    reward: '#775210',
    streak: '#FF6B35',
    onStreak: '#2A0E02',
  },
  backgroundGradient: ['#F8F4EA', '#EFE7D6', '#E7DDC9'],
  backgroundShape: '#B8AD9624',
  cardGradient: ['#FFFDF8', '#F7F2E6'],
  primaryGradient: ['#3468C8', '#1F4590'],
  cardShadow: '0 2px 6px #4A3B1F1F',
};

export const THEMES: Record<Exclude<ThemeName, 'system'>, Theme> = {
  light: LIGHT_THEME,
  dark: DARK_THEME,
  green: {
    ...DARK_THEME,
    colors: {
      ...DARK_COLORS,
      background: '#0E2116',
      surface: '#152019',
      surfaceHigh: '#1D2D23',
      control: '#1D2D23',
      progressTrack: '#2C4236',
      onSurface: '#F0F7F2',
      onSurfaceVariant: '#9CC2AA',
      primary: '#47C870',
      onPrimary: '#042010',
    },
    backgroundGradient: ['#1A3525', '#0E2116', '#07100A'],
    backgroundShape: '#47C87012',
    cardGradient: ['#22352A', '#132018'],
    primaryGradient: ['#72DE95', '#3BB864'],
  },
  navy: {
    ...DARK_THEME,
    colors: {
      ...DARK_COLORS,
      background: '#14142A',
      surface: '#1E1E3C',
      surfaceHigh: '#29294D',
      control: '#29294D',
      progressTrack: '#393963',
      onSurfaceVariant: '#B1B1D4',
      primary: '#FF8686',
      onPrimary: '#2B0808',
    },
    backgroundGradient: ['#1F1F42', '#14142A', '#0C0C1C'],
    backgroundShape: '#6A6AD01A',
    cardGradient: ['#2A2A52', '#1D1D3A'],
    primaryGradient: ['#FF9C94', '#FF6464'],
  },
  lime: {
    ...DARK_THEME,
    colors: {
      ...DARK_COLORS,
      background: '#0D0D0D',
      surface: '#202020',
      surfaceHigh: '#2A2A2A',
      control: '#2A2A2A',
      progressTrack: '#3A3A3A',
      onSurfaceVariant: '#B0B0B0',
      primary: '#C8FF00',
      onPrimary: '#161C00',
    },
    backgroundGradient: ['#1A1A1A', '#0D0D0D', '#050505'],
    backgroundShape: '#C8FF000A',
    cardGradient: ['#2A2A2A', '#1B1B1B'],
    primaryGradient: ['#DBFF5C', '#B4E600'],
  },
};

export const SCRIM_COLOR = '#00000099';

/** A 14% tint of a `#RRGGBB` colour, used as the background of text in that colour. */
export function getTint(color: string): string {
  return `${color}24`;
}

/** `getTint` over the surface colour. On the light background, a translucent blue looks grey. */
export function getOpaqueTint(colors: Colors, name: ColorName): string {
  const channels = [1, 3, 5].map((offset) => {
    const [surface, accent] = [colors.surface, colors[name]].map((color) =>
      parseInt(color.slice(offset, offset + 2), 16),
    );
    return Math.round(surface + (accent - surface) * 0.14);
  });
  return `rgb(${channels.join(', ')})`;
}
