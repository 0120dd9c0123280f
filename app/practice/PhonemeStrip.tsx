import type { Syllable } from '@ttobak/korean';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { IpaText } from '../../components/IpaText';
import { Text } from '../../components/ui';
import { RADIUS, SPACING } from '../../constants/layout';
import { createStylesHook } from '../../hooks/useAppearance';

/** The sounds of each spoken syllable. A syllable that differs from its spelling is outlined. */
export function PhonemeStrip({ syllables }: { syllables: Syllable[] }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {syllables.map(({ written, spoken, phonemes }, index) => (
        <View
          key={index}
          accessible
          style={[styles.syllable, spoken !== written && styles.changed]}
        >
          <Text language="ko" weight={600}>
            {phonemes.map(({ jamo }) => jamo).join('')}
          </Text>
          <IpaText size={14}>{phonemes.map(({ ipa }) => ipa).join('')}</IpaText>
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  strip: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  content: { flexGrow: 1, justifyContent: 'center', gap: 6, paddingHorizontal: SPACING.md },
  syllable: {
    minWidth: 54,
    alignItems: 'center',
    padding: 6,
    borderRadius: RADIUS.row,
    borderWidth: 1.5,
    borderColor: 'transparent',
    backgroundColor: colors.background,
  },
  changed: { borderColor: colors.primary },
}));
