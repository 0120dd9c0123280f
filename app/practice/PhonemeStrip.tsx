import type { Syllable } from '@ttobak/korean';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { IpaText } from '../../components/IpaText';
import { Text } from '../../components/ui';
import { RADIUS, SPACING } from '../../constants/layout';
import { createStylesHook } from '../../hooks/useAppearance';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';

/** A longer strip scrolls sideways, so that the playback buttons stay on screen. */
const MAX_WRAPPED_SYLLABLE_COUNT = 12;

/** The sounds of each spoken syllable. A syllable that differs from its spelling is outlined. */
export function PhonemeStrip({ syllables }: { syllables: Syllable[] }): ReactNode {
  const styles = useStyles();
  const isCompact = useIsCompactScreen();
  const tiles = syllables.map(({ written, spoken, phonemes }, index) => (
    <View key={index} accessible style={[styles.tile, spoken !== written && styles.changedTile]}>
      <Text language="ko" weight={600}>
        {phonemes.map(({ jamo }) => jamo).join('')}
      </Text>
      <IpaText size={14}>{phonemes.map(({ ipa }) => ipa).join('')}</IpaText>
    </View>
  ));

  if (!isCompact && syllables.length <= MAX_WRAPPED_SYLLABLE_COUNT) {
    return <View style={[styles.tiles, styles.fullWidth, styles.wrapped]}>{tiles}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.fullWidth}
      contentContainerStyle={styles.tiles}
    >
      {tiles}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tiles: { flexGrow: 1, justifyContent: 'center', gap: 6, paddingHorizontal: SPACING.md },
  fullWidth: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: {
    minWidth: 54,
    alignItems: 'center',
    padding: 6,
    borderRadius: RADIUS.row,
    borderWidth: 1.5,
    borderColor: 'transparent',
    backgroundColor: colors.background,
  },
  changedTile: { borderColor: colors.primary },
}));
