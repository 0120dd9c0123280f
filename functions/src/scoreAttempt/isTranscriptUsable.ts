import type { TextAnalysis } from '@ttobak/korean';

/**
 * False when `transcript` has no Hangul, or has Latin letters or a number that `expected` lacks.
 * Those do not show what was said: TV can stand for 티비, and 1 for 하나.
 */
export function isTranscriptUsable(transcript: TextAnalysis, expected: TextAnalysis): boolean {
  const expectedSpelling = expected.reading.replaceAll(' ', '').toLowerCase();
  const latinWords = transcript.reading.match(/[a-z]+/gi) ?? [];
  const numberReadings = transcript.words
    .filter(({ text }) => /\d/.test(text))
    .map(({ reading }) => reading);
  return (
    transcript.syllables.length > 0 &&
    [...latinWords, ...numberReadings].every((spelling) =>
      expectedSpelling.includes(spelling.toLowerCase()),
    )
  );
}
