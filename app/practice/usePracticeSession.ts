import type { AttemptScore } from '@ttobak/api';
import { useState } from 'react';

import { useOverlay } from '../../components/overlay/useOverlay';
import { getScoreBand } from '../../constants/scoreBands';
import type { AttemptOutcome } from '../../domain/attempts';
import type { PracticeSession } from '../../domain/practice';
import { useAppearance } from '../../hooks/useAppearance';
import { useLevelUpDialog } from '../../hooks/useLevelUpDialog';
import { useProgress } from '../../hooks/useStores';

export interface SessionAttempt {
  itemIndex: number;
  score: AttemptScore;
  /** Null when the attempt could not be saved. */
  outcome: AttemptOutcome | null;
}

type Phase = 'prompt' | 'result' | 'complete';

interface PracticeSessionState {
  phase: Phase;
  itemIndex: number;
  attempts: SessionAttempt[];
  submitScore: (score: AttemptScore) => Promise<void>;
  retryItem: () => void;
  advanceItem: () => void;
}

export function usePracticeSession({
  items,
  startIndex,
  context,
}: PracticeSession): PracticeSessionState {
  const { translator, playHaptic } = useAppearance();
  const { t } = translator;
  const { showToast, reportSaveError } = useOverlay();
  const showLevelUpDialog = useLevelUpDialog();
  const recordAttempt = useProgress((state) => state.recordAttempt);
  const [phase, setPhase] = useState<Phase>('prompt');
  const [itemIndex, setItemIndex] = useState(startIndex);
  const [attempts, setAttempts] = useState<SessionAttempt[]>([]);

  function showRewards({ xp, graduatedPatterns, newLevel }: AttemptOutcome): void {
    showToast({ message: t('common.xpGain', { xp }), tone: 'reward' });
    if (graduatedPatterns.length > 0) {
      const patterns = graduatedPatterns.map((pattern) => t(`patterns.${pattern}`)).join(' · ');
      showToast({ message: t('practice.graduated', { patterns }), tone: 'success' });
    }
    if (newLevel !== null) showLevelUpDialog(newLevel);
  }

  async function submitScore(score: AttemptScore): Promise<void> {
    const outcome =
      (await recordAttempt(items[itemIndex], score, context).catch(reportSaveError)) ?? null;
    setAttempts((previousAttempts) => [...previousAttempts, { itemIndex, score, outcome }]);
    setPhase('result');
    playHaptic(getScoreBand(score.total) === 'error' ? 'error' : 'success');
    if (outcome) showRewards(outcome);
  }

  function advanceItem(): void {
    if (itemIndex === items.length - 1) return setPhase('complete');
    setItemIndex(itemIndex + 1);
    setPhase('prompt');
  }

  return {
    phase,
    itemIndex,
    attempts,
    submitScore,
    retryItem: () => setPhase('prompt'),
    advanceItem,
  };
}
