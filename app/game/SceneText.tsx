import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { FONT_FAMILIES, TEXT_VARIANTS } from '../../constants/typography';
import { SCENE_COLORS } from './gameDesigns';

interface SceneTextProps {
  text: string;
  size: number;
  color?: string;
}

/** Hangul or digits that are part of a drawing, so their size ignores the text size settings. */
export function SceneText({ text, size, color = SCENE_COLORS.white }: SceneTextProps): ReactNode {
  const lineHeight = size * TEXT_VARIANTS.display.lineHeightRatio;
  return (
    <Text
      accessibilityLanguage="ko"
      allowFontScaling={false}
      style={{ fontFamily: FONT_FAMILIES[800], fontSize: size, lineHeight, color }}
    >
      {text}
    </Text>
  );
}
