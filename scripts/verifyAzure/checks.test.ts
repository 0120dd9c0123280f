import { PATTERNS } from '@ttobak/korean';

import { encodeWav } from '../../functions/src/audio/wav';
import { createVowel } from '../../tests/fixtures/syntheticAudio';
import { startAzureServer } from '../../tests/support/azureServer';
import { MINIMAL_PAIRS } from './cases';
import { runChecks } from './checks';
import { createAzureClient } from './client';

const WAV_HEADER_LENGTH = 44;
const vowelPcm = Buffer.from(encodeWav(createVowel(500))).subarray(WAV_HEADER_LENGTH);
let server;

beforeEach(async () => {
  server = await startAzureServer();
});
afterEach(() => server.close());

/** With `isTranscribing`, plain recognition returns the text that was last synthesized. */
function simulateService({ isTranscribing }) {
  server.getReply = ({ operation, body }) => {
    if (operation === 'synthesis') {
      if (isTranscribing) server.transcript = body.toString().replace(/<.*?>/g, '');
      return { body: vowelPcm };
    }
    const isSilent = body.subarray(WAV_HEADER_LENGTH).every((byte) => byte === 0);
    return isSilent ? { body: { RecognitionStatus: 'InitialSilenceTimeout' } } : 'success';
  };
}

async function listFailedInputs() {
  const results = await runChecks(createAzureClient(server.config));
  return results.filter(({ isPassed }) => !isPassed).map(({ input }) => input);
}

test('has a minimal pair for each weakness pattern', () => {
  expect(new Set(MINIMAL_PAIRS.map(({ pattern }) => pattern))).toEqual(new Set(PATTERNS));
});

test('passes a service that transcribes what was spoken', async () => {
  simulateService({ isTranscribing: true });
  expect(await listFailedInputs()).toEqual([]);
});

test('fails each wrong reading that the service overlooks', async () => {
  simulateService({ isTranscribing: false });
  expect(await listFailedInputs()).toEqual(
    MINIMAL_PAIRS.map(({ text, wrongText }) => `${wrongText} for ${text}`),
  );
});

test('keeps the response bodies for capture', async () => {
  const client = createAzureClient(server.config);
  await client.assessor.assessSpeech(createVowel(500), '아');
  expect(client.responseBodies.map((body) => body.RecognitionStatus).sort()).toEqual([
    'NoMatch',
    'Success',
  ]);
});
