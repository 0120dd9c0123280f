import {
  MAX_AUDIO_BYTES,
  MIN_RECORDING_MS,
  type ScoreAttemptRequest,
  type ScoreAttemptResponse,
} from '@ttobak/api';
import { HttpsError } from 'firebase-functions/https';

import { getDurationMs } from '../audio/duration';
import { detectSpeechSegments, shortenSilences } from '../audio/speechSegments';
import type { AudioDecoder, SpeechAssessor } from '../speech';
import { analyzeRequestText } from './analyzeRequestText';
import { findReadingRange } from './fluency';
import { scorePhonemes, summarizeScores } from './scoreAssessment';
import { getReferenceText } from './serviceScores';

interface ScoreAttemptDependencies {
  decoder: AudioDecoder;
  assessor: SpeechAssessor;
}

function readAudioBytes(audioBase64: string): Uint8Array {
  const bytes = Buffer.from(audioBase64, 'base64');
  if (bytes.length > MAX_AUDIO_BYTES) {
    throw new HttpsError(
      'invalid-argument',
      `audioBase64: expected at most ${MAX_AUDIO_BYTES} bytes of audio, got ${bytes.length}`,
    );
  }
  return bytes;
}

export function createScoreAttemptHandler({
  decoder,
  assessor,
}: ScoreAttemptDependencies): (request: ScoreAttemptRequest) => Promise<ScoreAttemptResponse> {
  return async ({ text, audioBase64, isSoundLesson = false }) => {
    const analysis = analyzeRequestText(text);
    const samples = await decoder.decodeAudio(readAudioBytes(audioBase64));
    if (getDurationMs(samples) < MIN_RECORDING_MS) return { error: 'too_short' };
    const segments = detectSpeechSegments(samples);
    if (segments.length === 0) return { error: 'silence' };

    const recording = shortenSilences({ samples, segments });
    const assessment = await assessor.assessSpeech(recording.samples, getReferenceText(analysis));
    if (!assessment) return { error: 'silence' };

    const phonemes = scorePhonemes({ analysis, assessment, recording, isSoundLesson });
    // Fluency uses the original segments, whose pauses have their full length.
    const readSegments = segments.slice(...findReadingRange(recording.segments, assessment.words));
    return {
      ...summarizeScores(phonemes, readSegments),
      phonemes,
      recognizedText: assessment.transcript,
    };
  };
}
