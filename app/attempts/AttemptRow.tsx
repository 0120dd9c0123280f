import { analyzeText } from '@ttobak/korean';
import type { ReactNode } from 'react';

import { ScoreText } from '../../components/ScoreText';
import { Card, Column, Icon, KoreanText, Text, Touchable } from '../../components/ui';
import { RADIUS, SPACING } from '../../constants/layout';
import type { Attempt } from '../../domain/events';
import { createStylesHook, useTranslation } from '../../hooks/useAppearance';
import { ScoreCard } from '../result/ScoreCard';
import { SyllableCard } from '../result/SyllableCard';

interface AttemptRowProps {
  attempt: Attempt;
  isExpanded: boolean;
  onToggle: () => void;
}

export function AttemptRow({ attempt, isExpanded, onToggle }: AttemptRowProps): ReactNode {
  const { t, formatDate } = useTranslation();
  const styles = useStyles();
  const { text } = attempt.item;
  const time = formatDate(attempt.createdAt, { hour: 'numeric', minute: '2-digit' });

  return (
    <Column gap="sm" style={[styles.container, isExpanded && styles.expandedContainer]}>
      <Touchable
        aria-label={t('progress.attempts.row', { time, text, score: attempt.total })}
        aria-expanded={isExpanded}
        onPress={onToggle}
      >
        <Card
          radius={RADIUS.control}
          contentStyle={[styles.summary, isExpanded && styles.expandedSummary]}
        >
          <Column aria-hidden flex={1}>
            <Text variant="label" size={12} color="onSurfaceVariant">
              {time}
            </Text>
            <KoreanText text={text} size={18} weight={600} />
          </Column>
          <ScoreText score={attempt.total} variant="title" />
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            size={18}
            color="onSurfaceVariant"
          />
        </Card>
      </Touchable>
      {isExpanded && (
        <>
          <ScoreCard score={attempt} previousTotal={null} />
          <SyllableCard analysis={analyzeText(text)} score={attempt} />
        </>
      )}
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  expandedContainer: { paddingBottom: SPACING.xl },
  summary: { flexDirection: 'row', alignItems: 'center', paddingVertical: 10 },
  expandedSummary: { borderColor: colors.primary },
}));
