import { type AudioData, decoder as createWebmDecoder } from '@audio/decode-webm';
import { MAX_AUDIO_MS } from '@ttobak/api';
import { HttpsError } from 'firebase-functions/https';

import { createM4aDecoder } from '../../functions/src/audio/m4aDecoder';
import { convertToSpeechPcm } from '../../functions/src/audio/resample';
import type { AudioDecoder } from '../../functions/src/speech';

const WEBM_MAGIC_BYTES = [0x1a, 0x45, 0xdf, 0xa3];
const CHUNK_BYTE_COUNT = 4096;

function createAudioError(expectation: string): HttpsError {
  return new HttpsError('invalid-argument', `audioBase64: expected ${expectation}`);
}

/** Chromium writes no duration in the header, so the limit is checked after each chunk. */
async function decodeWebmChunks(bytes: Uint8Array): Promise<AudioData[]> {
  const decoder = await createWebmDecoder();
  try {
    const chunks: AudioData[] = [];
    let durationMs = 0;
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
      const chunk = decoder.decode(bytes.subarray(offset, offset + CHUNK_BYTE_COUNT));
      if (chunk.channelData.length === 0) continue;
      durationMs += (1000 * chunk.channelData[0].length) / chunk.sampleRate;
      if (durationMs > MAX_AUDIO_MS) throw createAudioError(`at most ${MAX_AUDIO_MS} ms of audio`);
      chunks.push(chunk);
    }
    return chunks;
  } catch (error) {
    throw error instanceof HttpsError ? error : createAudioError('a well-formed WebM file');
  } finally {
    decoder.free();
  }
}

async function decodeWebm(bytes: Uint8Array): Promise<Float32Array> {
  const chunks = await decodeWebmChunks(bytes);
  if (chunks.length === 0) throw createAudioError('decodable WebM audio, got none');
  const channelData = chunks[0].channelData.map((_, channelIndex) =>
    Float32Array.from(chunks.flatMap((chunk) => [...chunk.channelData[channelIndex]])),
  );
  return convertToSpeechPcm(channelData, chunks[0].sampleRate);
}

/** Adds WebM, the only format that Chromium records, to the production m4a decoder. */
export function createDevAudioDecoder(): AudioDecoder {
  const m4aDecoder = createM4aDecoder();
  return {
    decodeAudio(bytes) {
      const isWebm = WEBM_MAGIC_BYTES.every((byte, index) => bytes[index] === byte);
      return isWebm ? decodeWebm(bytes) : m4aDecoder.decodeAudio(bytes);
    },
  };
}
