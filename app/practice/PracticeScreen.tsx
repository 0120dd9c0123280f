import { type ReactNode, useEffect } from 'react';

import { useModelAudio } from '../../hooks/useModelAudio';
import type { ScreenProps } from '../navigation/routes';
import { ResultView } from '../result/ResultView';
import { PromptView } from './PromptView';
import { SessionCompleteView } from './SessionCompleteView';
import { SessionHeader } from './SessionHeader';
import { usePracticeSession } from './usePracticeSession';

/** Takes the learner through a session's items: prompt, result, and at the end a summary. */
export function PracticeScreen({ navigation, route }: ScreenProps<'Practice'>): ReactNode {
  const { session } = route.params;
  const { items } = session;
  const { phase, itemIndex, attempts, submitScore, retryItem, advanceItem } =
    usePracticeSession(session);
  const audio = useModelAudio();
  const { prefetchText } = audio;

  useEffect(() => {
    for (const { text } of items.slice(itemIndex, itemIndex + 2)) prefetchText(text);
  }, [itemIndex, items, prefetchText]);

  function openNextItem(): void {
    audio.stopPlayback();
    advanceItem();
  }

  function closeSession(): void {
    navigation.goBack();
  }

  if (phase === 'complete') {
    return (
      <SessionCompleteView context={session.context} attempts={attempts} onClose={closeSession} />
    );
  }

  const item = items[itemIndex];
  const header = (
    <SessionHeader
      items={items}
      itemIndex={itemIndex}
      isScored={phase === 'result'}
      onClose={closeSession}
    />
  );
  if (phase === 'prompt') {
    return <PromptView header={header} item={item} audio={audio} onScored={submitScore} />;
  }

  const itemAttempts = attempts.filter((attempt) => attempt.itemIndex === itemIndex);
  const { score, outcome } = itemAttempts[itemAttempts.length - 1];
  return (
    <ResultView
      header={header}
      text={item.text}
      score={score}
      earlierScores={itemAttempts.slice(0, -1).map((attempt) => attempt.score)}
      previousTotal={outcome?.previousTotal ?? null}
      audio={audio}
      onRetry={retryItem}
      onNext={items.length === 1 ? closeSession : openNextItem}
    />
  );
}
