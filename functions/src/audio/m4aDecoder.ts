import { isArrayBuffer, isUint8Array } from 'node:util/types';

import { type AudioData, decoder as createAacDecoder } from '@audio/decode-aac';
import { MAX_AUDIO_MS } from '@ttobak/api';
import { EncodedPacketSink, type Input, type InputAudioTrack, MP4 } from 'mediabunny';

import type { AudioDecoder } from '../speech';
import { createAudioError, decodeContainer } from './container';
import { getSampleCount } from './duration';
import { convertToSpeechPcm } from './resample';

const MAX_CHANNEL_COUNT = 2;
const MAX_SAMPLE_RATE_HZ = 96_000;
const SAMPLES_PER_AAC_FRAME = 1024;
/** Encoder priming and padding: the frames by which a stream may differ from its duration. */
const MAX_PADDING_FRAME_COUNT = 4;

/** The longer of two durations: a truncated file has fewer frames than its header states. */
async function readDurationMs(track: InputAudioTrack): Promise<number> {
  const headerSeconds = (await track.getDurationFromMetadata()) ?? 0;
  return Math.round(1000 * Math.max(headerSeconds, await track.computeDuration()));
}

/** Counts frames, because the duration in the header can understate the audio. */
async function readFrames(track: InputAudioTrack, frameMs: number): Promise<Uint8Array[]> {
  const maxFrameCount = MAX_AUDIO_MS / frameMs + MAX_PADDING_FRAME_COUNT;
  const frames: Uint8Array[] = [];
  // `sink.packets()` allocates a queue and several promises for each frame.
  const sink = new EncodedPacketSink(track);
  for (
    let packet = await sink.getFirstPacket();
    packet;
    packet = await sink.getNextPacket(packet)
  ) {
    frames.push(packet.data);
    if (frames.length > maxFrameCount)
      throw createAudioError(`at most ${MAX_AUDIO_MS} ms of audio`);
  }
  return frames;
}

async function decodeFrames(
  frames: Uint8Array[],
  codecConfig: Uint8Array,
  primingSeconds: number,
): Promise<AudioData> {
  const decoder = await createAacDecoder({ asc: codecConfig, gapless: { start: primingSeconds } });
  try {
    return decoder.decode(frames);
  } finally {
    decoder.free();
  }
}

/** Frees megabytes at once, which the garbage collector would let accumulate over many requests. */
function freeSamples({ buffer }: Float32Array): void {
  if (isArrayBuffer(buffer)) buffer.transfer(0);
}

async function decodeInput(input: Input): Promise<Float32Array> {
  const track = await input.getPrimaryAudioTrack();
  const config = await track?.getDecoderConfig();
  if (!track || (await track.getCodec()) !== 'aac' || !isUint8Array(config?.description)) {
    throw createAudioError('an m4a file with an AAC track');
  }
  if (config.numberOfChannels > MAX_CHANNEL_COUNT || config.sampleRate > MAX_SAMPLE_RATE_HZ) {
    throw createAudioError(
      `at most ${MAX_CHANNEL_COUNT} channels at ${MAX_SAMPLE_RATE_HZ} Hz, got ${config.numberOfChannels} at ${config.sampleRate} Hz`,
    );
  }
  const durationMs = await readDurationMs(track);
  if (durationMs > MAX_AUDIO_MS) {
    throw createAudioError(`at most ${MAX_AUDIO_MS} ms of audio, got ${durationMs} ms`);
  }

  const frameMs = (1000 * SAMPLES_PER_AAC_FRAME) / config.sampleRate;
  const frames = await readFrames(track, frameMs);
  const primingSeconds = -(await track.getFirstTimestamp());
  const { channelData, sampleRate } = await decodeFrames(
    frames,
    config.description,
    primingSeconds,
  );
  if (channelData.length === 0) throw createAudioError('decodable AAC frames, got none');

  // Corrupt and truncated frames are dropped silently, which would be scored as omitted speech.
  const decodedMs = Math.round((1000 * channelData[0].length) / sampleRate);
  if (decodedMs < durationMs - MAX_PADDING_FRAME_COUNT * frameMs) {
    throw createAudioError(`${durationMs} ms of decodable audio, got ${decodedMs} ms`);
  }

  // Restores the container's duration, so that a recording of the minimum length is accepted.
  const samples = convertToSpeechPcm(channelData, sampleRate, getSampleCount(durationMs));
  channelData.forEach(freeSamples);
  return samples;
}

/** Decodes AAC in an MP4 container, in memory. An overlong file is rejected before decoding. */
export function createM4aDecoder(): AudioDecoder {
  return {
    decodeAudio: (bytes) => decodeContainer(bytes, { name: 'm4a', format: MP4 }, decodeInput),
  };
}
