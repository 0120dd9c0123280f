import { HttpsError } from 'firebase-functions/https';
import { BufferSource, Input, type InputFormat } from 'mediabunny';

export function createAudioError(expectation: string): HttpsError {
  return new HttpsError('invalid-argument', `audioBase64: expected ${expectation}`);
}

/** Opens `bytes` for `decodeInput`, and reports a malformed file as an invalid argument. */
export async function decodeContainer(
  bytes: Uint8Array,
  container: { name: string; format: InputFormat },
  decodeInput: (input: Input) => Promise<Float32Array>,
): Promise<Float32Array> {
  const input = new Input({ source: new BufferSource(bytes), formats: [container.format] });
  try {
    return await decodeInput(input);
  } catch (error) {
    throw error instanceof HttpsError
      ? error
      : createAudioError(`a well-formed ${container.name} file`);
  } finally {
    input.dispose();
  }
}
