import { randomUUID } from 'node:crypto';

import { MIN_RECORDING_MS, VOICES } from '@ttobak/api';
import { analyzeText } from '@ttobak/korean';
import { groupBy, isEqual, orderBy, partition, sumBy, uniq } from 'es-toolkit';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

import { createLocalSpeechAssessor } from '../../dev/functions/localAssessor';
import committedModel from '../../dev/functions/localAssessor/model.generated.json';
import { getPhone } from '../../dev/functions/localAssessor/phones';
import { createLocalSpeechSynthesizer } from '../../dev/functions/localSynthesizer';
import { GAME_PASS_SCORE, getGameScore } from '../../domain/games/getGameScore';
import { createScoreAttemptHandler } from '../../functions/src/scoreAttempt';
import type { SpeechAssessor } from '../../functions/src/speech';
import type { Measurement } from '../report';
import { padWithSilence } from '../trainLocalAssessor/synthesizeUtterances';
import { trainAcousticModel, type Utterance } from '../trainLocalAssessor/trainAcousticModel';
import { loadSpeechClips, type SpeechClip } from './speechClips';

const FOLD_COUNT = 3;
const WRONG_TEXT_SEED = 1;

interface Trial extends SpeechClip {
  wrongText: string;
}

interface Scores {
  accuracy: number;
  gameScore: number;
}

interface TrialResult {
  kind: SpeechClip['kind'];
  right: Scores;
  wrong: Scores;
}

/** Draws the text of another clip that has the nearest syllable count and is not a homophone. */
function createTrials(clips: SpeechClip[]): Trial[] {
  const random = xoroshiro128plus(WRONG_TEXT_SEED);
  const analyses = uniq(clips.map((clip) => clip.text)).map((text) => analyzeText(text));
  return clips.map((clip) => {
    const { phonemes, syllables } = analyzeText(clip.text);
    const phones = phonemes.map(getPhone);
    const others = analyses.filter((other) => !isEqual(other.phonemes.map(getPhone), phones));
    const distances = others.map((other) => Math.abs(other.syllables.length - syllables.length));
    const minDistance = Math.min(...distances);
    const candidates = others.filter((_, index) => distances[index] === minDistance);
    return { ...clip, wrongText: candidates[uniformInt(random, 0, candidates.length - 1)].text };
  });
}

/** Assigns speakers in turn by amount of speech, so each group has sentences and single words. */
function groupSpeakers(clips: SpeechClip[]): string[][] {
  const countSamples = (speakerClips: SpeechClip[]): number =>
    sumBy(speakerClips, (clip) => clip.samples.length);
  const clipsBySpeaker = Object.values(groupBy(clips, (clip) => clip.speaker));
  const speakers = orderBy(clipsBySpeaker, [countSamples], ['desc']).map(([clip]) => clip.speaker);
  return [...Map.groupBy(speakers, (_, rank) => rank % FOLD_COUNT).values()];
}

/** A `silence` or `too_short` response counts as 0. */
async function scoreUtterance(
  assessor: SpeechAssessor,
  { text, samples }: Utterance,
): Promise<Scores> {
  // Some clips were trimmed to less than the shortest recording that the app sends.
  const paddedSamples = padWithSilence(samples, MIN_RECORDING_MS / 2);
  const decoder = { decodeAudio: () => Promise.resolve(paddedSamples) };
  const scoreAttempt = createScoreAttemptHandler({ decoder, assessor });
  const response = await scoreAttempt({
    itemId: 'evaluation',
    text,
    audioBase64: '',
    installId: randomUUID(),
  });
  if ('error' in response) return { accuracy: 0, gameScore: 0 };
  return { accuracy: response.accuracy, gameScore: getGameScore(text, response) };
}

async function runTrial(assessor: SpeechAssessor, trial: Trial): Promise<TrialResult> {
  return {
    kind: trial.kind,
    right: await scoreUtterance(assessor, trial),
    wrong: await scoreUtterance(assessor, { ...trial, text: trial.wrongText }),
  };
}

/** Retrains only the human model, because the synthetic one is trained on no recording. */
async function crossValidate(trials: Trial[]): Promise<TrialResult[]> {
  const results: TrialResult[] = [];
  for (const speakers of groupSpeakers(trials)) {
    const [heldOut, training] = partition(trials, (trial) => speakers.includes(trial.speaker));
    const assessor = createLocalSpeechAssessor({
      ...committedModel,
      human: trainAcousticModel(training),
    });
    for (const trial of heldOut) results.push(await runTrial(assessor, trial));
  }
  return results;
}

/** The local voices speak the text of each trial to the committed model. */
async function runSynthesizedTrials(trials: Trial[]): Promise<TrialResult[]> {
  const assessor = createLocalSpeechAssessor();
  const { synthesizeSamples } = createLocalSpeechSynthesizer();
  const results: TrialResult[] = [];
  for (const [index, trial] of trials.entries()) {
    const samples = await synthesizeSamples(trial.text, VOICES[index % VOICES.length], 1);
    results.push(await runTrial(assessor, { ...trial, samples }));
  }
  return results;
}

interface Criterion {
  name: string;
  isSatisfied: (result: TrialResult) => boolean;
  targetDescription: string;
  isTargetMet: (percentage: number) => boolean;
}

const CRITERIA: Criterion[] = [
  {
    name: 'right text has higher accuracy than a wrong text',
    isSatisfied: ({ right, wrong }) => right.accuracy > wrong.accuracy,
    targetDescription: 'at least 90%',
    isTargetMet: (percentage) => percentage >= 90,
  },
  {
    name: 'right text passes a game',
    isSatisfied: ({ right }) => right.gameScore >= GAME_PASS_SCORE,
    targetDescription: 'at least 80%',
    isTargetMet: (percentage) => percentage >= 80,
  },
  {
    name: 'wrong text passes a game',
    isSatisfied: ({ wrong }) => wrong.gameScore >= GAME_PASS_SCORE,
    targetDescription: 'at most 10%',
    isTargetMet: (percentage) => percentage <= 10,
  },
];

function summarizeResults(title: string, results: TrialResult[]): Measurement[] {
  return CRITERIA.map(({ name, isSatisfied, targetDescription, isTargetMet }) => {
    const getPercentage = (subset: TrialResult[]): number =>
      (100 * subset.filter(isSatisfied).length) / subset.length;
    const formatRate = (subset: TrialResult[]): string =>
      `${getPercentage(subset).toFixed(1)}% of ${subset.length}`;
    const ratesByKind = Object.entries(groupBy(results, (result) => result.kind)).map(
      ([kind, subset]) => `${formatRate(subset)} ${kind}s`,
    );
    return {
      name: `${title}, ${name}`,
      value: `${formatRate(results)} (${ratesByKind.join(', ')})`,
      target: { description: targetDescription, isMet: isTargetMet(getPercentage(results)) },
    };
  });
}

/** Errors are simulated: correct speech is scored against another text. */
export async function evaluateLocalAssessor(dataDirectory: string): Promise<Measurement[]> {
  const trials = createTrials(await loadSpeechClips(dataDirectory));
  return [
    ...summarizeResults('Held-out speakers', await crossValidate(trials)),
    ...summarizeResults('Local voices', await runSynthesizedTrials(trials)),
  ];
}
