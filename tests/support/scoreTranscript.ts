import type { AttemptScore } from '@ttobak/api';
import { analyzeText } from '@ttobak/korean';

import { scorePhonemes, summarizeScores } from '../../functions/src/scoreAttempt/scoreAssessment';
import type { WordAssessment } from '../../functions/src/speech';
import { simulateWords } from '../../scripts/evaluate/scoring/simulation';

/**
 * Runs the server's scorer on a fluent reading of `text` that was recognized as `transcript`. The
 * simulated service scores every phoneme 88 to 98, unless `overridesByWord` changes that.
 */
export function scoreTranscript(
  text: string,
  transcript: string,
  overridesByWord: Record<string, Partial<WordAssessment>> = {},
): AttemptScore {
  const analysis = analyzeText(text);
  const words = simulateWords(analysis).map((word) => ({ ...word, ...overridesByWord[word.text] }));
  const phonemes = scorePhonemes({
    analysis,
    assessment: { words, transcript },
    recording: { samples: new Float32Array(), segments: [] },
    isSoundLesson: false,
  });
  const scores = summarizeScores(phonemes, [{ startMs: 0, endMs: 500 }]);
  return { ...scores, phonemes, recognizedText: transcript };
}
