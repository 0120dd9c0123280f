import { encodeWav } from './wav';

test('writes the same header as ffmpeg for 16 kHz mono', () => {
  const file = Buffer.from(encodeWav(new Float32Array(4)));
  expect(file.toString('base64', 0, 44)).toBe(
    'UklGRiwAAABXQVZFZm10IBAAAAABAAEAgD4AAAB9AAACABAAZGF0YQgAAAA=',
  );
});

test('scales samples to 16 bits and clips those out of range', () => {
  const file = Buffer.from(encodeWav(Float32Array.of(0.25, 2, -2)));
  expect([44, 46, 48].map((offset) => file.readInt16LE(offset))).toEqual([8192, 32_767, -32_767]);
});
