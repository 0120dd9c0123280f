import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TEXT_VARIANTS } from '../../constants/typography';
import { Text, type TextProps } from './Text';

const SPACE_WIDTH_RATIO = 0.28;

interface KoreanTextProps extends Pick<
  TextProps,
  'variant' | 'color' | 'size' | 'weight' | 'style'
> {
  text: string;
  align?: 'left' | 'center';
  /** False inside a control, where TalkBack would focus the text apart from the control. */
  accessible?: boolean;
}

/** Lays out each word separately, because Android would otherwise break lines inside a word. */
export function KoreanText({
  text,
  align = 'left',
  accessible = true,
  variant = 'title',
  size = TEXT_VARIANTS[variant].size,
  ...textProps
}: KoreanTextProps): ReactNode {
  return (
    <View
      accessible={accessible}
      aria-label={text}
      accessibilityLanguage="ko"
      style={[
        styles.words,
        align === 'center' && styles.centered,
        { columnGap: size * SPACE_WIDTH_RATIO },
      ]}
    >
      {text.split(' ').map((word, index) => (
        <View key={index} style={styles.word}>
          <Text language="ko" variant={variant} size={size} align={align} {...textProps}>
            {word}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%' },
  centered: { justifyContent: 'center' },
  word: { maxWidth: '100%' },
});
