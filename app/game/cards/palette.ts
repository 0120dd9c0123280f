export const CARD_COLORS = {
  red: '#C8322B',
  darkRed: '#8F1D1A',
  black: '#1D1B1E',
  green: '#1F6B47',
  pink: '#F29AA8',
  yellow: '#F2B632',
  blue: '#3B5BA9',
} as const;
