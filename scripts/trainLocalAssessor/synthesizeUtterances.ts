import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { SLOW_SPEECH_RATE, VOICES } from '@ttobak/api';
import { composeSyllable, INITIALS, isHangulSyllable, MEDIALS } from '@ttobak/korean';

import { createLocalSpeechSynthesizer } from '../../dev/functions/localSynthesizer';
import { getSampleCount } from '../../functions/src/audio/duration';
import type { Utterance } from './trainAcousticModel';

const SENTENCE_STRIDE = 45;
const WORD_STRIDE = 15;
const PLAIN_VOWELS = [...'ㅏㅓㅗㅜㅡㅣㅔ'];
/** The length is coprime with the voice count, so each voice speaks at each rate. */
const RATES = [1, 1.15, 1, SLOW_SPEECH_RATE, 1];
const PADDING_MS = 100;

/** Every vowel alone and every initial before each plain vowel, as in the sound lessons. */
function listBasicSyllables(): string[] {
  return [
    ...MEDIALS.map((medial) => ({ initial: 'ㅇ', medial })),
    ...INITIALS.flatMap((initial) => PLAIN_VOWELS.map((medial) => ({ initial, medial }))),
  ].map((jamo) => composeSyllable({ ...jamo, final: '' }));
}

/** Sentences of `corpus`, and the first words and first syllables of others. */
function listTexts(corpus: string): string[] {
  const lines = corpus.split('\n').filter((line) => isHangulSyllable(line.charAt(0)));
  const sampleLines = (stride: number, offset: number): string[] =>
    lines.filter((_, index) => index % stride === offset);
  return [
    ...sampleLines(SENTENCE_STRIDE, 0),
    ...sampleLines(WORD_STRIDE, 1).map((line) => line.split(' ')[0]),
    ...sampleLines(WORD_STRIDE, 2).map((line) => line[0]),
    // Consecutive texts go to different voices.
    ...listBasicSyllables().flatMap((syllable) => VOICES.map(() => syllable)),
  ];
}

export function padWithSilence(samples: Float32Array, paddingMs: number): Float32Array {
  const padded = new Float32Array(samples.length + 2 * getSampleCount(paddingMs));
  padded.set(samples, getSampleCount(paddingMs));
  return padded;
}

/** Speaks sentences, words and single syllables with the local voices. */
export async function synthesizeUtterances(dataDirectory: string): Promise<Utterance[]> {
  const corpus = await readFile(path.join(dataDirectory, 'pronunciation', 'sentences.txt'), 'utf8');
  const { synthesizeSamples } = createLocalSpeechSynthesizer();
  const utterances: Utterance[] = [];
  for (const [index, text] of listTexts(corpus).entries()) {
    const voice = VOICES[index % VOICES.length];
    const samples = await synthesizeSamples(text, voice, RATES[index % RATES.length]);
    utterances.push({ text, samples: padWithSilence(samples, PADDING_MS) });
  }
  return utterances;
}
