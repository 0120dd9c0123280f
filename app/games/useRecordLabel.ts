import type { GameId } from '../../domain/events';
import { useTranslation } from '../../hooks/useAppearance';
import { useProgress } from '../../hooks/useStores';

/** Returns the personal best as text, or null for a game that was never played. */
export function useRecordLabel(game: GameId): string | null {
  const { t, formatNumber } = useTranslation();
  const record = useProgress(({ progress }) => progress.gameRecords[game]);
  if (!record) return null;
  return game === 'speed'
    ? t('games.bestWords', { count: record.bestPassedCount })
    : t('games.best', { score: formatNumber(record.bestScore) });
}
