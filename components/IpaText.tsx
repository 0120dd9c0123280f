import type { ReactNode } from 'react';

import { IPA_FONT_FAMILY } from '../constants/typography';
import { Text, type TextProps } from './ui/Text';

export function IpaText(
  textProps: Pick<TextProps, 'children' | 'size' | 'color' | 'align'>,
): ReactNode {
  return (
    <Text
      language="en"
      color="onSurfaceVariant"
      style={{ fontFamily: IPA_FONT_FAMILY }}
      {...textProps}
    />
  );
}
