import { createOpusDecoder } from '@audio/decode-opus/core';
import { MAX_AUDIO_MS } from '@ttobak/api';
import { EncodedPacketSink, type Input, type InputAudioTrack, WEBM } from 'mediabunny';

import { createAudioError, decodeContainer } from '../../functions/src/audio/container';
import { getSampleCount } from '../../functions/src/audio/duration';
import { createM4aDecoder } from '../../functions/src/audio/m4aDecoder';
import { type AudioDecoder, SAMPLE_RATE_HZ } from '../../functions/src/speech';

const WEBM_MAGIC_BYTES = [0x1a, 0x45, 0xdf, 0xa3];

/** Counts decoded samples, because Chromium may write no duration in the header. */
async function decodeOpusTrack(track: InputAudioTrack): Promise<Float32Array> {
  const decoder = await createOpusDecoder();
  try {
    // libopus itself mixes down and resamples.
    decoder.configure({ sampleRate: SAMPLE_RATE_HZ, channels: 1 });
    const samples: number[] = [];
    for await (const packet of new EncodedPacketSink(track).packets()) {
      const { channelData, errors } = decoder.decodeFrames([packet.data]);
      if (errors.length > 0)
        throw createAudioError(`decodable Opus packets, got ${errors[0].message}`);
      samples.push(...channelData[0]);
      if (samples.length > getSampleCount(MAX_AUDIO_MS)) {
        throw createAudioError(`at most ${MAX_AUDIO_MS} ms of audio`);
      }
    }
    if (samples.length === 0) throw createAudioError('decodable Opus packets, got none');
    return Float32Array.from(samples);
  } finally {
    decoder.free();
  }
}

async function decodeWebmInput(input: Input): Promise<Float32Array> {
  const track = await input.getPrimaryAudioTrack();
  if (!track || (await track.getCodec()) !== 'opus') {
    throw createAudioError('a WebM file with an Opus track');
  }
  return decodeOpusTrack(track);
}

/** Adds WebM, the only format that Chromium records, to the production m4a decoder. */
export function createDevAudioDecoder(): AudioDecoder {
  const m4aDecoder = createM4aDecoder();
  return {
    decodeAudio(bytes) {
      const isWebm = WEBM_MAGIC_BYTES.every((byte, index) => bytes[index] === byte);
      return isWebm
        ? decodeContainer(bytes, { name: 'WebM', format: WEBM }, decodeWebmInput)
        : m4aDecoder.decodeAudio(bytes);
    },
  };
}
