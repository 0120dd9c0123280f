import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Icon, Row, ScaleIn, Text } from '../../../components/ui';
import { getCombo, getTotalScore, type PointsGameId } from '../../../domain/games/summary';
import type { Verdict } from '../../../domain/games/verdicts';
import { useTranslation } from '../../../hooks/useAppearance';
import { useProgress } from '../../../hooks/useStores';
import { SCENE_COLORS } from '../gameDesigns';
import { SceneText } from '../SceneText';

const MIN_SHOWN_COMBO = 2;

/** The running score, over the combo or the personal best to beat. */
export function Scoreboard({
  game,
  verdicts,
}: {
  game: PointsGameId;
  verdicts: Verdict[];
}): ReactNode {
  const { t, formatNumber } = useTranslation();
  const storedBestScore = useProgress(({ progress }) => progress.gameRecords[game]?.bestScore ?? 0);
  const [bestScore] = useState(storedBestScore);
  const score = getTotalScore(verdicts);
  const combo = getCombo(verdicts);
  const hasCombo = combo >= MIN_SHOWN_COMBO;
  const isNewBest = bestScore > 0 && score > bestScore;

  function getCaption(): string {
    if (hasCombo) return t('games.combo', { count: combo });
    if (isNewBest) return t('games.newBest');
    return bestScore > 0
      ? t('games.best', { score: formatNumber(bestScore) })
      : t('games.results.score');
  }

  return (
    <Column align="center">
      <ScaleIn key={score}>
        <Row accessible aria-label={`${t('games.results.score')}: ${formatNumber(score)}`} gap="xs">
          {isNewBest && <Icon name="trophy" color="reward" />}
          <SceneText text={formatNumber(score)} size={32} />
        </Row>
      </ScaleIn>
      <Row gap="xs">
        {hasCombo && <Icon name="flame" size={15} color="streak" />}
        <Text variant="label" numberOfLines={1} style={styles.caption}>
          {getCaption()}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ caption: { flexShrink: 1, color: SCENE_COLORS.gold } });
