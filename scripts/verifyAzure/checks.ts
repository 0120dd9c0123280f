import type { AttemptScore, PhonemeScore } from '@ttobak/api';
import { analyzeText } from '@ttobak/korean';
import { minBy } from 'es-toolkit';

import { getSampleCount } from '../../functions/src/audio/duration';
import { getReferenceText, mapServiceScores } from '../../functions/src/scoreAttempt/serviceScores';
import { scoreSamples } from '../evaluate/scoring/simulation';
import { MAPPING_TEXTS, MINIMAL_PAIRS, type MinimalPair } from './cases';
import type { AzureClient } from './client';

const PAUSE_MS = 3000;

interface CheckResult {
  check: string;
  input: string;
  observed: string;
  isPassed: boolean;
}

async function checkMapping(
  { assessor, synthesizeSamples }: AzureClient,
  text: string,
): Promise<CheckResult> {
  const analysis = analyzeText(text);
  const samples = await synthesizeSamples(analysis.reading);
  const assessment = await assessor.assessSpeech(samples, getReferenceText(analysis));
  const words = assessment?.words ?? [];
  const scores = mapServiceScores(analysis, words);
  const attributedCount = scores.filter((score) => score?.isAttributed).length;
  const entryCounts = words.map(({ phonemes }) => phonemes.length).join('+');
  return {
    check: 'phoneme mapping',
    input: text,
    observed: `${entryCounts || 0} entries, ${attributedCount} of ${scores.length} jamo attributed`,
    isPassed: attributedCount === scores.length,
  };
}

function findLowestPhoneme(score: AttemptScore | null): PhonemeScore | undefined {
  return minBy(score?.phonemes ?? [], (phoneme) => phoneme.score);
}

function describeScore(score: AttemptScore | null): string {
  const lowest = findLowestPhoneme(score);
  if (!score || !lowest) return 'silence';
  return `heard ${score.recognizedText ?? 'nothing'}; lowest ${lowest.jamo} ${lowest.score} (${lowest.errorType})`;
}

async function checkMinimalPair(
  { assessor, synthesizeSamples }: AzureClient,
  { pattern, text, wrongText, jamo }: MinimalPair,
): Promise<CheckResult[]> {
  const correctScore = await scoreSamples(assessor, await synthesizeSamples(text), text);
  const wrongScore = await scoreSamples(assessor, await synthesizeSamples(wrongText), text);
  const lowest = findLowestPhoneme(wrongScore);
  return [
    {
      check: `${pattern}: correct reading`,
      input: text,
      observed: describeScore(correctScore),
      isPassed: correctScore?.phonemes.every(({ errorType }) => errorType === 'none') ?? false,
    },
    {
      check: `${pattern}: wrong ${jamo}`,
      input: `${wrongText} for ${text}`,
      observed: describeScore(wrongScore),
      isPassed: lowest?.jamo === jamo && lowest.errorType !== 'none' && lowest.isAttributed,
    },
  ];
}

async function checkSilence({ assessor }: AzureClient): Promise<CheckResult> {
  const assessment = await assessor.assessSpeech(
    new Float32Array(getSampleCount(PAUSE_MS)),
    '사과',
  );
  return {
    check: 'silence',
    input: `${PAUSE_MS} ms of silence`,
    observed: assessment ? 'scored as speech' : 'no speech',
    isPassed: assessment === null,
  };
}

async function checkLongPause({ assessor, synthesizeSamples }: AzureClient): Promise<CheckResult> {
  const samples = Float32Array.from([
    ...(await synthesizeSamples('저는 매일')),
    ...new Float32Array(getSampleCount(PAUSE_MS)),
    ...(await synthesizeSamples('사과를 먹어요')),
  ]);
  const score = await scoreSamples(assessor, samples, '저는 매일 사과를 먹어요');
  return {
    check: 'speech after a pause',
    input: `a sentence with a pause of ${PAUSE_MS} ms`,
    observed: score ? `completeness ${score.completeness}, fluency ${score.fluency}` : 'silence',
    isPassed: score?.completeness === 100,
  };
}

/** Runs the checks one at a time, to stay under the service's concurrency limit. */
export async function runChecks(client: AzureClient): Promise<CheckResult[]> {
  const results: CheckResult[] = [];
  for (const text of MAPPING_TEXTS) results.push(await checkMapping(client, text));
  for (const pair of MINIMAL_PAIRS) results.push(...(await checkMinimalPair(client, pair)));
  return [...results, await checkSilence(client), await checkLongPause(client)];
}
