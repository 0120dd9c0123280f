import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ScoreText } from '../../components/ScoreText';
import { Card, Column, Icon, ProgressBar, Row, Text, Touchable } from '../../components/ui';
import { RADIUS, SPACING } from '../../constants/layout';
import { getScoreBand } from '../../constants/scoreBands';
import { getPatternStats, type PatternStat } from '../../domain/diagnosis';
import { useTranslation } from '../../hooks/useAppearance';
import { useProgress } from '../../hooks/useStores';
import type { TranslationKey } from '../../locales/translator';
import { useStackNavigation } from '../navigation/routes';
import { useIsNarrowLayout } from './useIsNarrowLayout';

function getLabelKey({ sampleCount, graduatedAt }: PatternStat): TranslationKey {
  if (sampleCount === 0) return 'progress.patterns.unscored';
  return graduatedAt === null ? 'home.diagnosis.pattern' : 'progress.patterns.graduated';
}

function PatternRow({ stat }: { stat: PatternStat }): ReactNode {
  const navigation = useStackNavigation();
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const { pattern, sampleCount, meanScore, graduatedAt } = stat;
  const name = t(`patterns.${pattern}`);
  const bar = <ProgressBar fraction={meanScore / 100} color={getScoreBand(meanScore)} height={7} />;

  return (
    <Touchable
      aria-label={t(getLabelKey(stat), { name, score: Math.round(meanScore) })}
      onPress={() => navigation.navigate('Pattern', { pattern })}
      style={styles.row}
    >
      <Row gap="xs">
        <Row flex={1} gap="xs">
          <Text style={styles.name}>{name}</Text>
          {graduatedAt !== null && <Icon name="school" size={16} color="success" />}
        </Row>
        {!isNarrow && <Column style={styles.inlineBar}>{bar}</Column>}
        <ScoreText score={sampleCount > 0 ? meanScore : null} align="right" style={styles.score} />
        <Icon name="chevron-forward" size={14} color="onSurfaceVariant" />
      </Row>
      {isNarrow && bar}
    </Touchable>
  );
}

export function PatternsCard(): ReactNode {
  const { t } = useTranslation();
  const progress = useProgress((state) => state.progress);
  return (
    <Card radius={RADIUS.card} contentStyle={styles.content}>
      <Text role="heading" variant="label" color="onSurfaceVariant">
        {t('progress.patterns.title')}
      </Text>
      {progress.attemptCount === 0 && (
        <Text variant="caption" color="onSurfaceVariant">
          {t('progress.patterns.empty')}
        </Text>
      )}
      <Column>
        {getPatternStats(progress).map((stat) => (
          <PatternRow key={stat.pattern} stat={stat} />
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xs, paddingBottom: SPACING.sm },
  row: { justifyContent: 'center', gap: SPACING.xs, paddingVertical: SPACING.sm },
  name: { flexShrink: 1 },
  inlineBar: { width: '29%' },
  score: { minWidth: 30 },
});
