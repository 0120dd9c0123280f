import { FALLBACK_SENTENCES } from '../content/challengeSentences';
import { getUnit } from '../content/units';
import {
  addAttempt,
  attemptSession,
  completeChallenge,
  createDiagnosedProgress,
  createProgress,
  openChallenge,
  START_DATE,
} from '../tests/support/progressBuilders';
import { getChallenge, getSentenceCriteria, selectBundledSentences } from './challenge';
import { listDates } from './dates';
import { createChallengeSession } from './practice';

const opened = openChallenge(createProgress(), START_DATE);
const session = createChallengeSession(getChallenge(opened, START_DATE));

test.each(['course-1', 'course-2', 'course-3', 'course-4', 'course-5'])(
  'before diagnosis, %s supplies five sentences',
  (unitId) => {
    const sentences = selectBundledSentences(
      createProgress({ unlockedUnitIds: [unitId] }),
      START_DATE,
    );
    expect(new Set(sentences).size).toBe(5);
    expect(getUnit(unitId).items).toEqual(expect.arrayContaining(sentences));
  },
);

test('the bundled set has three sentences for the weakest pattern and two for the next', () => {
  const sentences = selectBundledSentences(createDiagnosedProgress(), START_DATE);
  expect(sentences.filter((item) => FALLBACK_SENTENCES.tense.includes(item))).toHaveLength(3);
  expect(sentences.filter((item) => FALLBACK_SENTENCES.rl.includes(item))).toHaveLength(2);
});

test('the bundled set repeats no sentence in five days', () => {
  const { challenges } = listDates(START_DATE, 5).reduce(openChallenge, createDiagnosedProgress());
  expect(new Set(challenges.flatMap(({ items }) => items.map(({ id }) => id))).size).toBe(25);
});

test('generation excludes the sentences of the latest 14 challenges', () => {
  const progress = listDates(START_DATE, 20).reduce(openChallenge, createDiagnosedProgress());
  const expectedIds = listDates('2027-01-10', 14).flatMap((date) =>
    getChallenge(progress, date).items.map(({ id }) => id),
  );
  expect(getSentenceCriteria(progress, '2027-01-24')).toEqual({
    patterns: ['tense', 'rl'],
    date: '2027-01-24',
    excludedSentenceIds: expectedIds,
  });
});

test('a stored challenge is never replaced', () => {
  const diagnosed = { ...createDiagnosedProgress(), challenges: opened.challenges };
  expect(openChallenge(diagnosed, START_DATE).challenges).toEqual(opened.challenges);
});

test('retrying a sentence counts it once', () => {
  const attempt = { item: session.items[0], context: session.context };
  const challenge = getChallenge(addAttempt(addAttempt(opened, attempt), attempt), START_DATE);
  expect(challenge.doneItemIds).toHaveLength(1);
  expect(createChallengeSession(challenge).startIndex).toBe(1);
});

test('the same sentences do not count outside the challenge', () => {
  const progress = attemptSession(opened, { ...session, context: { kind: 'free' } });
  expect(getChallenge(progress, START_DATE).doneItemIds).toEqual([]);
});

test('a challenge finished after midnight counts for its own date', () => {
  expect(attemptSession(opened, session, { date: '2027-01-05' }).lastPracticeDate).toBe(START_DATE);
});

test('a replay awards no second bonus', () => {
  expect([START_DATE, START_DATE].reduce(completeChallenge, createProgress()).xp).toBe(20);
});

test('a clock set back by 100 days awards no second bonus', () => {
  const progress = listDates(START_DATE, 100).reduce(completeChallenge, createProgress());
  expect(completeChallenge(progress, START_DATE).xp).toBe(2000);
});
