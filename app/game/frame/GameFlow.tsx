import { type ReactNode, useState } from 'react';

import { useOverlay } from '../../../components/overlay/useOverlay';
import { getWeakPatterns } from '../../../domain/diagnosis';
import type { GameOutcome } from '../../../domain/gameResults';
import type { RoundSummary } from '../../../domain/games/summary';
import { useLevelUpDialog } from '../../../hooks/useLevelUpDialog';
import { useServices } from '../../../hooks/useServices';
import { usePreferences, useProgress } from '../../../hooks/useStores';
import { GameResults } from '../results/GameResults';
import { SceneAppearance } from './SceneAppearance';
import type { RoundProps } from './useRound';

interface GameFlowProps {
  renderRound: (props: RoundProps) => ReactNode;
  onClose: () => void;
}

interface FinishedRound {
  summary: RoundSummary;
  outcome: GameOutcome | null;
}

/** Alternates between a round and its results, and saves each finished round. */
export function GameFlow({ renderRound, onClose }: GameFlowProps): ReactNode {
  const { clock } = useServices();
  const { reportSaveError } = useOverlay();
  const showLevelUpDialog = useLevelUpDialog();
  const progress = useProgress((state) => state.progress);
  const recordGameResult = useProgress((state) => state.recordGameResult);
  const nativeLang = usePreferences((preferences) => preferences.nativeLang);
  const [seed, setSeed] = useState(() => clock.getNow().getTime());
  const [finishedRound, setFinishedRound] = useState<FinishedRound | null>(null);

  async function saveRound(summary: RoundSummary): Promise<void> {
    try {
      const outcome = await recordGameResult(summary.result);
      setFinishedRound({ summary, outcome });
      if (outcome.newLevel !== null) showLevelUpDialog(outcome.newLevel);
    } catch (error) {
      reportSaveError(error);
      setFinishedRound({ summary, outcome: null });
    }
  }

  function startNextRound(): void {
    setSeed(clock.getNow().getTime());
    setFinishedRound(null);
  }

  if (finishedRound) {
    return <GameResults {...finishedRound} onReplay={startNextRound} onClose={onClose} />;
  }

  const options = { seed, weakPatterns: getWeakPatterns(progress, nativeLang).patterns };
  return (
    <SceneAppearance>
      {renderRound({ options, onFinish: (summary) => void saveRound(summary) })}
    </SceneAppearance>
  );
}
