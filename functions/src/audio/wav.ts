import { SAMPLE_RATE_HZ } from '../speech';

const HEADER_BYTE_COUNT = 44;
const BYTES_PER_SAMPLE = 2;
const MAX_INT16 = 32_767;

/** Encodes mono PCM at `SAMPLE_RATE_HZ` as a 16-bit WAV file. */
export function encodeWav(samples: Float32Array): Uint8Array<ArrayBuffer> {
  const dataByteCount = samples.length * BYTES_PER_SAMPLE;
  const file = Buffer.alloc(HEADER_BYTE_COUNT + dataByteCount);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // Size of the format chunk
  file.writeUInt16LE(1, 20); // Integer PCM
  file.writeUInt16LE(1, 22); // Channel count
  file.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  file.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  file.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  file.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  file.write('data', 36);
  file.writeUInt32LE(dataByteCount, 40);

  const data = new DataView(file.buffer, file.byteOffset + HEADER_BYTE_COUNT);
  for (let index = 0; index < samples.length; index++) {
    const sample = Math.max(-1, Math.min(1, samples[index]));
    data.setInt16(index * BYTES_PER_SAMPLE, Math.round(sample * MAX_INT16), true);
  }
  return file;
}
