import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '../constants/layout';
import type { ContentItem } from '../content/types';
import { getLatestTotal } from '../domain/scoreHistory';
import { getBestScore } from '../domain/units';
import { useTheme, useTranslation } from '../hooks/useAppearance';
import { useProgress } from '../hooks/useStores';
import { Meaning } from './Meaning';
import { ScoreText } from './ScoreText';
import { Card, Column, Icon, KoreanText, Text } from './ui';

interface LessonItemRowProps {
  item: ContentItem;
  /** Marks the item at which practice resumes. */
  isNext?: boolean;
  /** Undefined for an item of a locked unit. */
  onPress?: () => void;
}

function ActionIcon({ isNext, isLocked }: { isNext: boolean; isLocked: boolean }): ReactNode {
  if (isNext) return <Icon name="play-circle" size={34} color="primary" />;
  return (
    <Icon name={isLocked ? 'lock-closed' : 'mic-outline'} size={20} color="onSurfaceVariant" />
  );
}

/** Best scores are stored only for the items of units. Any other item shows its latest score. */
export function LessonItemRow({ item, isNext = false, onPress }: LessonItemRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const bestScore = useProgress(({ progress }) => getBestScore(progress, item.id));
  const latestScore = useProgress(({ progress }) => getLatestTotal(progress, item.text));
  const score = bestScore ?? latestScore;
  const isLocked = onPress === undefined;

  return (
    <Card
      radius={RADIUS.control}
      onPress={onPress}
      contentStyle={[styles.content, isNext && { borderColor: colors.primary }]}
    >
      <Column flex={1}>
        <KoreanText accessible={false} text={item.text} size={18} weight={600} />
        <Meaning translations={item.translations} variant="caption" color="onSurfaceVariant" />
      </Column>
      <Column align="center" style={styles.trailing}>
        {score === null || isNext || isLocked ? (
          <ActionIcon isNext={isNext} isLocked={isLocked} />
        ) : (
          <>
            <Text variant="caption" size={12} color="onSurfaceVariant">
              {t(bestScore === null ? 'learn.item.latest' : 'learn.item.best')}
            </Text>
            <ScoreText score={score} variant="title" size={18} />
          </>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 10,
    paddingRight: SPACING.md,
  },
  trailing: { minWidth: 36 },
});
