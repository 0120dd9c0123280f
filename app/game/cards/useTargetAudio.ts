import { useCallback, useEffect, useState } from 'react';

import { type ModelAudio, useModelAudio } from '../../../hooks/useModelAudio';

interface TargetAudioOptions {
  text: string;
  nextText: string | undefined;
  isPlaying: boolean;
}

interface TargetAudio {
  audio: ModelAudio;
  /** False until `text` has played, so that a failed download never forces a guess. */
  hasHeardTarget: boolean;
}

/** Plays the target word at the start of its turn, and again after a pause. */
export function useTargetAudio({ text, nextText, isPlaying }: TargetAudioOptions): TargetAudio {
  const audio = useModelAudio();
  const { playText, prefetchText, stopPlayback } = audio;
  const [heardTexts, setHeardTexts] = useState<string[]>([]);

  const playTarget = useCallback<ModelAudio['playText']>(
    (targetText, options) =>
      playText(targetText, options).then((isPlayed) => {
        if (isPlayed) setHeardTexts((texts) => [...texts, targetText]);
        return isPlayed;
      }),
    [playText],
  );

  useEffect(() => {
    prefetchText(text);
    if (nextText !== undefined) prefetchText(nextText);
  }, [nextText, prefetchText, text]);

  useEffect(() => {
    if (!isPlaying) return;
    void playTarget(text);
    return stopPlayback;
  }, [isPlaying, playTarget, stopPlayback, text]);

  return { audio: { ...audio, playText: playTarget }, hasHeardTarget: heardTexts.includes(text) };
}
