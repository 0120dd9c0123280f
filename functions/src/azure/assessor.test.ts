import { warn } from 'firebase-functions/logger';

import { getAssessmentParameters, startAzureServer } from '../../../tests/support/azureServer';
import { encodeWav } from '../audio/wav';
import { createAzureSpeechAssessor } from './assessor';

jest.mock('firebase-functions/logger');

const samples = Float32Array.of(0, 0.5, -0.5);
let server;

beforeEach(async () => {
  jest.clearAllMocks();
  server = await startAzureServer();
});
afterEach(() => server.close());

function assessSpeech({ timeoutMs, ...config } = {}) {
  const assessor = createAzureSpeechAssessor(() => ({ ...server.config, ...config }), {
    timeoutMs,
  });
  return assessor.assessSpeech(samples, '사과');
}

function listRequests(operation) {
  return server.requests.filter((request) => request.operation === operation);
}

/** Answers the requests of `operation` with `replies` in turn, and later ones with success. */
function queueReplies(operation, ...replies) {
  server.getReply = (request) => (request.operation === operation ? replies.shift() : undefined);
}

function createWordsReply(...Words) {
  return { body: { RecognitionStatus: 'Success', NBest: [{ Lexical: '사과', Words }] } };
}

describe('requests', () => {
  test('sends the same WAV for assessment and for plain recognition', async () => {
    await assessSpeech();
    const bodies = [...listRequests('assessment'), ...listRequests('recognition')].map(
      ({ body }) => body,
    );
    expect(bodies).toEqual([encodeWav(samples), encodeWav(samples)]);
  });

  test('asks for Korean phoneme scores of the reference text', async () => {
    await assessSpeech();
    const [request] = listRequests('assessment');
    expect(request.url.search).toBe('?language=ko-KR&format=detailed&profanity=raw');
    expect(getAssessmentParameters(request)).toEqual({
      ReferenceText: '사과',
      GradingSystem: 'HundredMark',
      Granularity: 'Phoneme',
      Dimension: 'Comprehensive',
      EnableMiscue: true,
    });
  });
});

describe('responses', () => {
  test('takes the transcript from plain recognition', async () => {
    server.transcript = '포도';
    expect((await assessSpeech()).transcript).toBe('포도');
  });

  test.each([
    ['flat scores and numeric times', { AccuracyScore: 82, Offset: 900_000, Duration: 1_100_000 }],
    [
      'nested scores and string times',
      { PronunciationAssessment: { AccuracyScore: 82 }, Offset: '900000', Duration: '1100000' },
    ],
  ])('reads %s', async (_name, entry) => {
    queueReplies('assessment', createWordsReply({ ...entry, Word: '사과', Phonemes: [entry] }));
    const expected = { score: 82, startMs: 90, durationMs: 110 };
    expect((await assessSpeech()).words).toEqual([
      { ...expected, text: '사과', isOmitted: false, syllables: [], phonemes: [expected] },
    ]);
  });

  test('drops an inserted word', async () => {
    queueReplies(
      'assessment',
      createWordsReply(
        { Word: '사과', ErrorType: 'Insertion' },
        { Word: '사과', AccuracyScore: 90 },
      ),
    );
    expect((await assessSpeech()).words).toMatchObject([{ score: 90 }]);
  });

  test.each(['NoMatch', 'InitialSilenceTimeout', 'BabbleTimeout'])(
    'treats %s as no speech',
    async (status) => {
      queueReplies('assessment', { body: { RecognitionStatus: status } });
      expect(await assessSpeech()).toBeNull();
    },
  );

  test('treats a success with an empty transcript as no speech', async () => {
    queueReplies('assessment', {
      body: { RecognitionStatus: 'Success', NBest: [{ Lexical: '' }] },
    });
    expect(await assessSpeech()).toBeNull();
  });

  test('treats only omitted words as no speech', async () => {
    queueReplies('assessment', createWordsReply({ Word: '사과', ErrorType: 'Omission' }));
    expect(await assessSpeech()).toBeNull();
  });
});

describe('failures', () => {
  test.each(['failing', 'throttling', 'disconnecting', { body: { RecognitionStatus: 'Error' } }])(
    'recovers from one reply of %j',
    async (reply) => {
      queueReplies('assessment', reply);
      expect((await assessSpeech()).words).toHaveLength(1);
    },
  );

  test('rejects as unavailable after one retry', async () => {
    queueReplies('assessment', 'failing', 'failing');
    await expect(assessSpeech()).rejects.toMatchObject({ code: 'unavailable' });
    expect(listRequests('assessment')).toHaveLength(2);
  });

  test('does not retry a refused key', async () => {
    await expect(assessSpeech({ key: 'wrong' })).rejects.toThrow('HTTP status 401');
    expect(listRequests('assessment')).toHaveLength(1);
  });

  test('rejects a successful response without scores', async () => {
    queueReplies('assessment', createWordsReply({ Word: '사과' }));
    await expect(assessSpeech()).rejects.toMatchObject({ code: 'unavailable' });
  });

  test('rejects as deadline-exceeded when the service hangs', async () => {
    server.mode = 'hanging';
    await expect(assessSpeech({ timeoutMs: 200 })).rejects.toMatchObject({
      code: 'deadline-exceeded',
    });
  });

  test('returns the scores when only plain recognition fails', async () => {
    queueReplies('recognition', 'failing', 'failing');
    expect(await assessSpeech()).toMatchObject({ words: [{ text: '사과' }], transcript: null });
  });

  test('logs an unreadable response without its content', async () => {
    const reply = { body: Buffer.from('사과') };
    queueReplies('recognition', reply, reply);
    await assessSpeech();
    expect(warn).toHaveBeenLastCalledWith(
      'Azure speech recognition failed: network failure or unreadable response',
    );
  });
});
