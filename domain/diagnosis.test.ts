import { createAttemptScore } from '../tests/support/fakeServices';
import {
  addAttempt,
  createDiagnosedProgress,
  createProgress,
  repeatScore,
  START_DATE,
} from '../tests/support/progressBuilders';
import { scoreTranscript } from '../tests/support/scoreTranscript';
import {
  getDiagnosedPatterns,
  getDiagnosis,
  getPatternStat,
  getPatternStats,
  getWeakPatterns,
} from './diagnosis';

describe('diagnosis', () => {
  test('needs 20 attempts', () => {
    expect(getDiagnosis({ ...createDiagnosedProgress(), attemptCount: 19 })).toEqual({
      status: 'needsAttempts',
      remainingAttemptCount: 1,
    });
  });

  test('lists the three weakest patterns, weakest first', () => {
    expect(getWeakPatterns(createDiagnosedProgress(), 'vi')).toEqual({
      patterns: ['tense', 'rl', 'final'],
      isTypical: false,
    });
  });

  test('is replaced by the typical patterns of the native language until then', () => {
    expect(getWeakPatterns(createProgress(), 'vi')).toEqual({
      patterns: ['rl', 'aspirated', 'final'],
      isTypical: true,
    });
  });

  test('does not rank a pattern with fewer than 10 samples', () => {
    const progress = createDiagnosedProgress();
    progress.patternScores.glide = repeatScore(0, 9);
    expect(getDiagnosedPatterns(progress)).toEqual(['tense', 'rl', 'final']);
  });

  test('breaks ties by enum order', () => {
    const scores = repeatScore(60);
    const patternScores = { vowel: scores, glide: scores, tense: scores, final: scores };
    expect(getDiagnosedPatterns(createProgress({ attemptCount: 20, patternScores }))).toEqual([
      'final',
      'tense',
      'glide',
    ]);
  });

  test('names the patterns that still need samples', () => {
    const patternScores = { vowel: repeatScore(60), final: repeatScore(60), rl: [60] };
    expect(getDiagnosis(createProgress({ attemptCount: 20, patternScores }))).toEqual({
      status: 'needsSamples',
      neededPatterns: ['rl', 'aspirated', 'tense', 'complexVowel', 'glide'],
    });
  });
});

describe('pattern statistics', () => {
  test('put unsampled patterns last', () => {
    const sampleCounts = getPatternStats(createDiagnosedProgress()).map(
      ({ sampleCount }) => sampleCount,
    );
    expect(sampleCounts).toEqual([10, 10, 10, 10, 0, 0, 0]);
  });

  test('cover the latest 200 samples', () => {
    const progress = createProgress({ patternScores: { tense: [0, ...repeatScore(80, 199)] } });
    expect(
      getPatternStat(addAttempt(progress, createAttemptScore('까', 80)), 'tense'),
    ).toMatchObject({ sampleCount: 200, meanScore: 80 });
  });

  test('count an omitted phoneme as 0', () => {
    const attemptScore = scoreTranscript('수박', '수바');
    expect(addAttempt(createProgress(), attemptScore).patternScores.final).toEqual([0]);
  });

  test('ignore a word that went wholly unread', () => {
    const attemptScore = scoreTranscript('우유 하나', '우유', { 하나: { isOmitted: true } });
    expect(addAttempt(createProgress(), attemptScore).patternScores.vowel).toHaveLength(1);
  });

  test('ignore a score that the service gave to a whole word', () => {
    const attemptScore = scoreTranscript('딸기', '딸기', { 딸기: { score: 40, phonemes: [] } });
    expect(addAttempt(createProgress(), attemptScore).patternScores.tense).toEqual([]);
  });

  test('ignore the sounds of a word that was replaced by another word', () => {
    const attemptScore = scoreTranscript('사과', '포도');
    expect(addAttempt(createProgress(), attemptScore).patternScores.complexVowel).toEqual([]);
  });
});

describe('graduation', () => {
  test.each([
    ['a mean of 85 at the 20th attempt', 19, repeatScore(85, 9), START_DATE],
    ['low scores before the last 10', 19, [0, 0, ...repeatScore(85, 9)], START_DATE],
    ['a mean of 84.9', 19, [84, ...repeatScore(85, 8)], null],
    ['the 19th attempt', 18, repeatScore(85, 9), null],
    ['9 samples', 19, repeatScore(85, 8), null],
  ])('with %s', (_, attemptCount, tense, expected) => {
    const progress = addAttempt(
      createProgress({ attemptCount, patternScores: { tense } }),
      createAttemptScore('까', 85),
    );
    expect(getPatternStat(progress, 'tense').graduatedAt).toBe(expected);
  });

  test('is permanent, and the pattern is still ranked', () => {
    const graduated = { ...createDiagnosedProgress(), graduationDates: { tense: '2027-01-01' } };
    const { weakestStats } = getDiagnosis(addAttempt(graduated, createAttemptScore('까', 0)));
    expect(weakestStats[0]).toMatchObject({ pattern: 'tense', graduatedAt: '2027-01-01' });
  });
});
