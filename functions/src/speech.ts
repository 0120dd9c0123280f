import type { SpeakResponse, Voice } from '@ttobak/api';

/** Sample rate of all PCM in the functions. Samples are mono, between -1 and 1. */
export const SAMPLE_RATE_HZ = 16_000;

export interface AudioDecoder {
  /** Rejects with an `invalid-argument` error for undecodable or overlong audio. */
  decodeAudio: (bytes: Uint8Array) => Promise<Float32Array>;
}

export interface TimedScore {
  /** 0 to 100. */
  score: number;
  startMs: number;
  durationMs: number;
}

export interface WordAssessment extends TimedScore {
  text: string;
  isOmitted: boolean;
  /** Empty when the service reports none. */
  syllables: TimedScore[];
  /** Unnamed, in spoken order. Their count can differ from the word's phoneme count. */
  phonemes: TimedScore[];
}

export interface SpeechAssessment {
  /** The words of the reference text, in order. */
  words: WordAssessment[];
  /** What was recognized without the reference text, or null when recognition failed. */
  transcript: string | null;
}

export interface SpeechAssessor {
  /** Resolves with null when the audio contains no speech. */
  assessSpeech: (samples: Float32Array, referenceText: string) => Promise<SpeechAssessment | null>;
}

export interface SpeechSynthesizer {
  mimeType: SpeakResponse['mimeType'];
  /** `rate` multiplies the voice's normal speaking rate. */
  synthesizeSpeech: (text: string, voice: Voice, rate: number) => Promise<Uint8Array>;
}
