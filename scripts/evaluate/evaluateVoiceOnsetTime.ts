import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { PhonemeScore } from '@ttobak/api';
import { composeSyllable, decomposeSyllable } from '@ttobak/korean';
import { median } from 'es-toolkit';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

import { createLocalSpeechAssessor } from '../../dev/functions/localAssessor';
import { measureLevel } from '../../functions/src/audio/levels';
import { createM4aDecoder } from '../../functions/src/audio/m4aDecoder';
import { findStopSeries } from '../../functions/src/scoreAttempt/stops';
import type { SpeechAssessor } from '../../functions/src/speech';
import type { Measurement } from '../report';
import { runInTemporaryDirectory, writeM4a } from './scoring/ffmpeg';
import { measureRate } from './scoring/rates';
import { createSimulatedAssessor, scoreSamples } from './scoring/simulation';
import { loadSpeechClips, type SpeechClip } from './speechClips';

const SNR_DB = 20;
const NOISE_SEEDS = [1, 2, 3, 4, 5];
const PHONATIONS = ['lax', 'aspirated', 'tense'] as const;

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

/** Adds white noise `SNR_DB` under the level of the whole clip. */
function addNoise(clips: StopClip[], seed: number): StopClip[] {
  const random = mersenne(seed);
  return clips.map((clip) => {
    const noiseRange = Math.sqrt(12) * 10 ** ((measureLevel(clip.samples) - SNR_DB) / 20);
    const samples = clip.samples.map(
      (sample) => sample + noiseRange * (uniformFloat64(random) - 0.5),
    );
    return { ...clip, samples };
  });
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

async function scoreFirstStop(
  samples: Float32Array,
  text: string,
): Promise<PhonemeScore | undefined> {
  return (await scoreSamples(createSimulatedAssessor(), samples, text))?.phonemes[0];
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

async function evaluateCondition(condition: string, clips: StopClip[]): Promise<Measurement[]> {
  const againstTense = await Promise.all(
    clips
      .filter(({ phonation }) => phonation !== 'tense')
      .map(({ samples, tenseText }) => scoreFirstStop(samples, tenseText)),
  );
  const againstOwn = await Promise.all(
    clips.map(({ samples, text }) => scoreFirstStop(samples, text)),
  );
  const tenseAgainstOwn = againstOwn.filter((_, index) => clips[index].phonation === 'tense');
  return [
    measureRate(
      `${condition}, lax or aspirated caught against tense`,
      againstTense.map(isFlagged),
      { minPercentage: 80 },
    ),
    measureRate(`${condition}, flagged against their own text`, againstOwn.map(isFlagged), {
      maxPercentage: 3,
    }),
    measureRate(
      `${condition}, tense stops alone flagged against their own text`,
      tenseAgainstOwn.map(isFlagged),
    ),
  ];
}

/** The local assessor supplies the word timings. Without a transcript, only the audio can flag a stop. */
async function evaluateStopsAfterPauses(clips: SpeechClip[]): Promise<Measurement> {
  const localAssessor = createLocalSpeechAssessor();
  const assessor: SpeechAssessor = {
    async assessSpeech(samples, referenceText) {
      const assessment = await localAssessor.assessSpeech(samples, referenceText);
      return assessment && { ...assessment, transcript: null };
    },
  };
  const stops: PhonemeScore[] = [];
  for (const { samples, text } of clips.filter(({ kind }) => kind === 'sentence')) {
    const laterPhonemes = (await scoreSamples(assessor, samples, text))?.phonemes.slice(1) ?? [];
    stops.push(...laterPhonemes.filter(({ voiceOnsetTimeMs }) => voiceOnsetTimeMs !== undefined));
  }
  return measureRate(
    'Measured stops after a pause, flagged against their own text',
    stops.map(isFlagged),
    { maxPercentage: 3 },
  );
}

/**
 * Scores native speech through `scoreAttempt`. The error is simulated by changing the text, and the
 * simulated service notices nothing, so only the measurement on the audio can catch it.
 */
export async function evaluateVoiceOnsetTime(dataDirectory: string): Promise<Measurement[]> {
  const clips = await loadSpeechClips(dataDirectory);
  const stopClips = listStopClips(clips);
  const noisyClips = NOISE_SEEDS.flatMap((seed) => addNoise(stopClips, seed));
  return [
    ...(await Promise.all(PHONATIONS.map((phonation) => describePhonation(phonation, stopClips)))),
    ...(await evaluateCondition('Original', stopClips)),
    ...(await evaluateCondition('AAC', await transcodeWithAac(stopClips))),
    ...(await evaluateCondition(`${SNR_DB} dB SNR, ${NOISE_SEEDS.length} seeds`, noisyClips)),
    await evaluateStopsAfterPauses(clips),
  ];
}
