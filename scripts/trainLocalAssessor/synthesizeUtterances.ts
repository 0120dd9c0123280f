import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { SLOW_SPEECH_RATE, VOICES } from '@ttobak/api';
import { composeSyllable, FINALS, INITIALS, MEDIALS } from '@ttobak/korean';

import { createLocalSpeechSynthesizer } from '../../dev/functions/localSynthesizer';
import { SAMPLE_RATE_HZ } from '../../functions/src/speech';
import type { Utterance } from './trainAcousticModel';

const SENTENCE_STRIDE = 50;
/** The length is coprime with the voice count, so each voice speaks at each rate. */
const RATES = [1, 1.15, 1, SLOW_SPEECH_RATE, 1];
const PADDING_SAMPLE_COUNT = SAMPLE_RATE_HZ / 10;

/** Every initial with every vowel, which covers the phones that the recordings lack. */
function listSyllables(): string[] {
  return [...INITIALS, 'ㅇ']
    .flatMap((initial) => MEDIALS.map((medial) => ({ initial, medial })))
    .map((jamo, index) =>
      composeSyllable({ ...jamo, final: index % 11 < 4 ? FINALS[index % FINALS.length] : '' }),
    );
}

function padWithSilence(samples: Float32Array): Float32Array {
  const padded = new Float32Array(samples.length + 2 * PADDING_SAMPLE_COUNT);
  padded.set(samples, PADDING_SAMPLE_COUNT);
  return padded;
}

/** Speaks sentences and single syllables with the local voices. */
export async function synthesizeUtterances(dataDirectory: string): Promise<Utterance[]> {
  const corpus = await readFile(path.join(dataDirectory, 'pronunciation', 'sentences.txt'), 'utf8');
  const sentences = corpus
    .trimEnd()
    .split('\n')
    .filter((_, index) => index % SENTENCE_STRIDE === 0);

  const { synthesizeSamples } = createLocalSpeechSynthesizer();
  const utterances: Utterance[] = [];
  for (const [index, text] of [...sentences, ...listSyllables()].entries()) {
    const voice = VOICES[index % VOICES.length];
    const samples = await synthesizeSamples(text, voice, RATES[index % RATES.length]);
    utterances.push({ text, samples: padWithSilence(samples) });
  }
  return utterances;
}
