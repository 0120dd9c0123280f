import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CompletionScreen } from '../../../components/CompletionScreen';
import { Button, Row } from '../../../components/ui';
import type { GameResult } from '../../../domain/events';
import type { GameOutcome } from '../../../domain/gameResults';
import type { RoundSummary } from '../../../domain/games/summary';
import { useTranslation } from '../../../hooks/useAppearance';
import { useProgress } from '../../../hooks/useStores';
import { listResultStats } from './listResultStats';
import { MissedItemsCard } from './MissedItemsCard';
import { RankingCard } from './RankingCard';

const ARTWORK = { best: 'trophy', played: 'celebration', empty: 'listening' } as const;

interface GameResultsProps {
  summary: RoundSummary;
  /** Null when saving failed. */
  outcome: GameOutcome | null;
  onReplay: () => void;
  onClose: () => void;
}

function getResultKind(result: GameResult, outcome: GameOutcome | null): keyof typeof ARTWORK {
  if (outcome?.isPersonalBest) return 'best';
  const hasPassed = result.game === 'twister' ? result.isPassed : result.passedCount > 0;
  return hasPassed ? 'played' : 'empty';
}

export function GameResults({ summary, outcome, onReplay, onClose }: GameResultsProps): ReactNode {
  const translator = useTranslation();
  const { t, formatNumber } = translator;
  const { result, missedItems } = summary;
  const kind = getResultKind(result, outcome);
  const bestScore = useProgress(({ progress }) =>
    result.game === 'twister'
      ? progress.twisterRuns[result.twisterId]?.at(0)?.fluency
      : progress.gameRecords[result.game]?.bestScore,
  );

  return (
    <CompletionScreen
      artwork={ARTWORK[kind]}
      title={t(`games.results.${kind}Title`)}
      body={t(`games.results.${kind}Body`, { score: formatNumber(bestScore ?? 0) })}
      stats={listResultStats(summary, outcome?.xp ?? 0, translator)}
      footer={
        <Row align="stretch">
          <Button
            variant="secondary"
            label={t('common.done')}
            onPress={onClose}
            style={styles.closeButton}
          />
          <Button
            icon="refresh"
            label={t('games.results.playAgain')}
            onPress={onReplay}
            style={styles.replayButton}
          />
        </Row>
      }
    >
      {result.game === 'twister' && result.isPassed && (
        <RankingCard twisterId={result.twisterId} rank={outcome?.twisterRank ?? null} />
      )}
      {missedItems.length > 0 && <MissedItemsCard items={missedItems} />}
    </CompletionScreen>
  );
}

const styles = StyleSheet.create({ closeButton: { flex: 2 }, replayButton: { flex: 3 } });
