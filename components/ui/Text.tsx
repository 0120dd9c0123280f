import type { Language } from '@ttobak/api';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '../../constants/colors';
import {
  FONT_FAMILIES,
  type FontWeight,
  MAX_FONT_SIZE_MULTIPLIER,
  TEXT_VARIANTS,
  type TextVariant,
} from '../../constants/typography';
import { useAppearance } from '../../hooks/useAppearance';

/** Pretendard has no Han characters. */
const SYSTEM_FONT_LANGUAGES: Language[] = ['zh-Hans', 'ja'];

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  size?: number;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** The language of the text, where it differs from the interface language. */
  language?: Language;
}

export function Text({
  variant = 'body',
  color = 'onSurface',
  size = TEXT_VARIANTS[variant].size,
  weight = TEXT_VARIANTS[variant].weight,
  align,
  language,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { theme, textScale, translator } = useAppearance();
  const textLanguage = language ?? translator.language;
  const fontSize = Math.round(size * textScale);
  const lineHeight = Math.round(fontSize * TEXT_VARIANTS[variant].lineHeightRatio);
  const font = SYSTEM_FONT_LANGUAGES.includes(textLanguage)
    ? { fontWeight: weight }
    : { fontFamily: FONT_FAMILIES[weight] };

  return (
    <NativeText
      accessibilityLanguage={textLanguage}
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
      style={[font, { color: theme.colors[color], fontSize, lineHeight, textAlign: align }, style]}
      {...textProps}
    />
  );
}
