export const FONT_FILES = {
  'Pretendard-Regular': require('../assets/fonts/Pretendard-Regular.otf') as number,
  'Pretendard-SemiBold': require('../assets/fonts/Pretendard-SemiBold.otf') as number,
  'Pretendard-ExtraBold': require('../assets/fonts/Pretendard-ExtraBold.otf') as number,
  'NotoSans-Regular': require('../assets/fonts/NotoSans-Regular.ttf') as number,
};

export const FONT_FAMILIES = {
  400: 'Pretendard-Regular',
  600: 'Pretendard-SemiBold',
  800: 'Pretendard-ExtraBold',
} as const;
export type FontWeight = keyof typeof FONT_FAMILIES;

/** Pretendard draws IPA's combining marks into the letter. */
export const IPA_FONT_FAMILY = 'NotoSans-Regular';

export const TEXT_VARIANTS = {
  display: { size: 36, weight: 800, lineHeightRatio: 1.25 },
  headline: { size: 26, weight: 800, lineHeightRatio: 1.25 },
  title: { size: 20, weight: 800, lineHeightRatio: 1.3 },
  subtitle: { size: 16, weight: 600, lineHeightRatio: 1.35 },
  body: { size: 15, weight: 400, lineHeightRatio: 1.45 },
  label: { size: 13, weight: 600, lineHeightRatio: 1.35 },
  caption: { size: 13, weight: 400, lineHeightRatio: 1.4 },
} as const;
export type TextVariant = keyof typeof TEXT_VARIANTS;

export const TEXT_SCALES = { small: 0.92, medium: 1, large: 1.15 } as const;

/** The upper limit of the system font scale, applied on top of `TEXT_SCALES`. */
export const MAX_FONT_SIZE_MULTIPLIER = 1.4;
