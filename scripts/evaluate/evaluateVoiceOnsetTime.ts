import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { PhonemeScore } from '@ttobak/api';
import { analyzeText, composeSyllable, decomposeSyllable } from '@ttobak/korean';
import { median } from 'es-toolkit';
import { mersenne } from 'pure-rand/generator/mersenne';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';

import { createLocalSpeechAssessor } from '../../dev/functions/localAssessor';
import { getSampleCount, sliceSamples } from '../../functions/src/audio/duration';
import { createM4aDecoder } from '../../functions/src/audio/m4aDecoder';
import { detectSpeechSegments } from '../../functions/src/audio/speechSegments';
import { findStopSeries } from '../../functions/src/scoreAttempt/stops';
import type { SpeechAssessor } from '../../functions/src/speech';
import type { Measurement } from '../report';
import { addBackground, createBabble, createWhiteNoise } from './scoring/backgroundSound';
import { runInTemporaryDirectory, writeM4a } from './scoring/ffmpeg';
import { measureRate } from './scoring/rates';
import { createSimulatedAssessor, scoreSamples, simulateWords } from './scoring/simulation';
import { loadSpeechClips, type SpeechClip } from './speechClips';

const SNR_DB = 20;
const NOISE_SEEDS = [1, 2, 3, 4, 5];
const EXCERPT_MS = 1500;
const EXCERPT_SPEECH_START_MS = 400;
const PHONATIONS = ['lax', 'aspirated', 'tense'] as const;

type ScoredStop = Promise<PhonemeScore | undefined>;

interface StopClip extends SpeechClip {
  phonation: (typeof PHONATIONS)[number];
  /** `text` with its first stop made tense: 딸 for 달. */
  tenseText: string;
}

function listStopClips(clips: SpeechClip[]): StopClip[] {
  return clips.flatMap((clip) => {
    const syllable = decomposeSyllable(clip.text[0]);
    const series = findStopSeries(syllable.initial);
    const phonation = PHONATIONS.find((candidate) => series?.[candidate] === syllable.initial);
    if (!series || !phonation) return [];
    const tenseText = composeSyllable({ ...syllable, initial: series.tense }) + clip.text.slice(1);
    return { ...clip, phonation, tenseText };
  });
}

/** One copy of `clips` for each seed, with the background `SNR_DB` under the whole clip. */
function listNoisyClips(
  clips: StopClip[],
  createBackground: (sampleCount: number, random: RandomGenerator) => Float32Array,
): StopClip[] {
  return NOISE_SEEDS.flatMap((seed) => {
    const random = mersenne(seed);
    return clips.map((clip) => {
      const background = createBackground(clip.samples.length, random);
      return { ...clip, samples: addBackground(clip.samples, background, SNR_DB) };
    });
  });
}

/** Cuts or pads `clip` to `EXCERPT_MS`, with its speech starting at `EXCERPT_SPEECH_START_MS`. */
function createExcerpt(clip: StopClip): StopClip {
  const startMs = detectSpeechSegments(clip.samples)[0].startMs - EXCERPT_SPEECH_START_MS;
  const samples = new Float32Array(getSampleCount(EXCERPT_MS));
  samples.set(
    sliceSamples(clip.samples, startMs, startMs + EXCERPT_MS),
    getSampleCount(Math.max(0, -startMs)),
  );
  return { ...clip, samples };
}

function transcodeWithAac(clips: StopClip[]): Promise<StopClip[]> {
  return runInTemporaryDirectory((directory) =>
    Promise.all(
      clips.map(async (clip) => {
        const filePath = path.join(directory, `${clip.file}.m4a`);
        writeM4a(filePath, clip.samples);
        return { ...clip, samples: await createM4aDecoder().decodeAudio(await readFile(filePath)) };
      }),
    ),
  );
}

async function scoreFirstStop(samples: Float32Array, text: string): ScoredStop {
  return (await scoreSamples(createSimulatedAssessor(), samples, text))?.phonemes[0];
}

/** The simulated service reports when the text starts, which tells it from background voices. */
async function scoreExcerptStop(samples: Float32Array, text: string): ScoredStop {
  const [word] = simulateWords(analyzeText(text));
  const words = [{ ...word, startMs: EXCERPT_SPEECH_START_MS }];
  const assessor = { assessSpeech: () => Promise.resolve({ words, transcript: null }) };
  return (await scoreSamples(assessor, samples, text))?.phonemes[0];
}

/** Puts `prefix` and a pause before the stop. The local assessor supplies only the word timings. */
async function scoreStopAfterPause(
  prefix: SpeechClip,
  samples: Float32Array,
  text: string,
): ScoredStop {
  const assessor: SpeechAssessor = {
    async assessSpeech(...parameters) {
      const assessment = await createLocalSpeechAssessor().assessSpeech(...parameters);
      return assessment && { ...assessment, transcript: null };
    },
  };
  const joinedSamples = Float32Array.from([...prefix.samples, ...samples]);
  const score = await scoreSamples(assessor, joinedSamples, `${prefix.text}, ${text}`);
  return score?.phonemes[analyzeText(prefix.text).phonemes.length];
}

function isFlagged(stop: PhonemeScore | undefined): boolean {
  return stop?.errorType === 'substitution';
}

async function describePhonation(phonation: string, stopClips: StopClip[]): Promise<Measurement> {
  const clips = stopClips.filter((clip) => clip.phonation === phonation);
  const stops = await Promise.all(clips.map(({ samples, text }) => scoreFirstStop(samples, text)));
  const timesMs = stops.flatMap((stop) => stop?.voiceOnsetTimeMs ?? []);
  return {
    name: `Clips that start with a stop, ${phonation}`,
    value: `${clips.length}; ${timesMs.length} measured, median ${median(timesMs)} ms`,
  };
}

async function evaluateCondition(
  condition: string,
  clips: StopClip[],
  { scoreStop = scoreFirstStop, hasCatchTarget = true } = {},
): Promise<Measurement[]> {
  const caught: boolean[] = [];
  const flagged: boolean[] = [];
  for (const { samples, text, tenseText, phonation } of clips) {
    flagged.push(isFlagged(await scoreStop(samples, text)));
    if (phonation !== 'tense') caught.push(isFlagged(await scoreStop(samples, tenseText)));
  }
  const flaggedTense = flagged.filter((_, index) => clips[index].phonation === 'tense');
  return [
    measureRate(
      `${condition}, lax or aspirated caught against tense`,
      caught,
      hasCatchTarget ? { minPercentage: 80 } : undefined,
    ),
    measureRate(`${condition}, flagged against their own text`, flagged, { maxPercentage: 3 }),
    measureRate(`${condition}, tense stops flagged against their own text`, flaggedTense),
  ];
}

/**
 * Scores native speech through `scoreAttempt`. The error is simulated by changing the text, and the
 * simulated service notices nothing, so only the measurement on the audio can catch it.
 */
export async function evaluateVoiceOnsetTime(dataDirectory: string): Promise<Measurement[]> {
  const clips = await loadSpeechClips(dataDirectory);
  const stopClips = listStopClips(clips);
  const noisyClips = listNoisyClips(stopClips, createWhiteNoise);
  const voices = clips.filter(({ kind }) => kind === 'sentence').map(({ samples }) => samples);
  const evaluateBabble = (voiceCount: number): Promise<Measurement[]> =>
    evaluateCondition(
      `Background voices: ${voiceCount}, at ${SNR_DB} dB SNR`,
      listNoisyClips(stopClips.map(createExcerpt), (sampleCount, random) =>
        createBabble(sampleCount, voices, voiceCount, random),
      ),
      { scoreStop: scoreExcerptStop, hasCatchTarget: false },
    );
  const wordClips = stopClips.filter(({ kind }) => kind !== 'sentence');
  return [
    ...(await Promise.all(PHONATIONS.map((phonation) => describePhonation(phonation, stopClips)))),
    ...(await evaluateCondition('Original', stopClips)),
    ...(await evaluateCondition('AAC', await transcodeWithAac(stopClips))),
    ...(await evaluateCondition(`${SNR_DB} dB SNR, ${NOISE_SEEDS.length} seeds`, noisyClips)),
    ...(await evaluateCondition('Words after another word and a pause', wordClips, {
      scoreStop: (samples, text) => scoreStopAfterPause(wordClips[0], samples, text),
    })),
    ...(await evaluateBabble(1)),
    ...(await evaluateBabble(6)),
  ];
}
