import type { Translations } from '@ttobak/api';
import { romanizeText, type TextAnalysis } from '@ttobak/korean';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Meaning } from '../../components/Meaning';
import { Card, Column, KoreanText, Text } from '../../components/ui';
import { RADIUS, SPACING } from '../../constants/layout';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { usePreferences } from '../../hooks/useStores';
import { PhonemeStrip } from './PhonemeStrip';
import { SpokenForm } from './SpokenForm';

const COMPACT_SCALE = 0.8;

function getFontSize(characterCount: number): number {
  if (characterCount <= 2) return 64;
  if (characterCount <= 6) return 42;
  return characterCount <= 16 ? 32 : 26;
}

interface TargetCardProps {
  analysis: TextAnalysis;
  translations: Translations | null;
}

export function TargetCard({ analysis, translations }: TargetCardProps): ReactNode {
  const { text, reading, pronunciation } = analysis;
  const isRomanizationShown = usePreferences((preferences) => preferences.isRomanizationShown);
  const isCompact = useIsCompactScreen();

  return (
    <Card radius={RADIUS.card}>
      <Column gap="xs" style={!isCompact && styles.padded}>
        <KoreanText
          text={text}
          variant="display"
          align="center"
          size={getFontSize(text.length) * (isCompact ? COMPACT_SCALE : 1)}
        />
        {reading !== text && (
          <KoreanText text={reading} variant="subtitle" size={18} align="center" />
        )}
        {pronunciation !== reading && <SpokenForm analysis={analysis} />}
        {isRomanizationShown && (
          <Text language="en" color="onSurfaceVariant" align="center">
            {romanizeText(text)}
          </Text>
        )}
        <Meaning translations={translations} size={16} align="center" />
      </Column>
      <PhonemeStrip syllables={analysis.syllables} />
    </Card>
  );
}

const styles = StyleSheet.create({ padded: { paddingVertical: SPACING.lg } });
