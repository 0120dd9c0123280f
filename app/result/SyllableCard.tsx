import type { AttemptScore } from '@ttobak/api';
import type { TextAnalysis, WordSegment } from '@ttobak/korean';
import { sortBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Text } from '../../components/ui';
import { RADIUS, SPACING } from '../../constants/layout';
import { getMeanScore, getSyllablePhonemes } from '../../domain/feedback';
import { useTranslation } from '../../hooks/useAppearance';
import { ScoredSyllable } from './ScoredSyllable';
import { usePhonemeSheet } from './usePhonemeSheet';

const MAX_LARGE_SYLLABLE_COUNT = 7;

interface SyllableCardProps {
  analysis: TextAnalysis;
  score: AttemptScore;
  highlightedIndex?: number;
}

/** The written text, coloured by syllable. A tap opens that syllable's lowest-scoring sound. */
export function SyllableCard({
  analysis: { words, syllables },
  score,
  highlightedIndex,
}: SyllableCardProps): ReactNode {
  const { t } = useTranslation();
  const showPhonemeSheet = usePhonemeSheet(score);
  const fontSize = syllables.length <= MAX_LARGE_SYLLABLE_COUNT ? 36 : 28;

  function renderUnscoredText(text: string, segmentIndex: number): ReactNode {
    return (
      <Text
        key={segmentIndex}
        language="ko"
        variant="display"
        size={fontSize}
        weight={400}
        color="onSurfaceVariant"
        allowFontScaling={false}
        style={styles.unscored}
      >
        {text}
      </Text>
    );
  }

  function renderSegment(segment: WordSegment, segmentIndex: number): ReactNode {
    if (segment.kind === 'unscored') return renderUnscoredText(segment.text, segmentIndex);
    const { written } = syllables[segment.syllableIndex];
    const phonemes = getSyllablePhonemes(score, segment.syllableIndex);
    // Another version of the engine may have read the text's digits as fewer syllables.
    if (phonemes.length === 0) return renderUnscoredText(written, segmentIndex);
    return (
      <ScoredSyllable
        key={segmentIndex}
        text={written}
        score={getMeanScore(phonemes)}
        fontSize={fontSize}
        isHighlighted={segment.syllableIndex === highlightedIndex}
        onPress={() => showPhonemeSheet(sortBy(phonemes, ['score'])[0])}
      />
    );
  }

  return (
    <Card radius={RADIUS.card} contentStyle={styles.content}>
      <View style={[styles.wrappingRow, styles.words]}>
        {words.map(({ segments }, wordIndex) => (
          <View key={wordIndex} style={styles.wrappingRow}>
            {segments.map(renderSegment)}
          </View>
        ))}
      </View>
      <Text variant="caption" color="onSurfaceVariant" align="center">
        {t('result.syllableHint')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.md },
  wrappingRow: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
  },
  words: { columnGap: SPACING.md },
  unscored: { paddingTop: SPACING.xs },
});
