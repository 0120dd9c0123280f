import { analyzeText, type TextAnalysis } from '@ttobak/korean';
import { HttpsError } from 'firebase-functions/https';

/** Analyzes the `text` parameter of a request, which must contain a Hangul syllable. */
export function analyzeRequestText(text: string): TextAnalysis {
  const analysis = analyzeText(text);
  if (analysis.syllables.length === 0) {
    throw new HttpsError('invalid-argument', 'text: expected at least one Hangul syllable');
  }
  return analysis;
}
