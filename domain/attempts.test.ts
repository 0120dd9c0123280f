import { getUnit } from '../content/units';
import { createAttemptScore } from '../tests/support/fakeServices';
import {
  createAttempt,
  createItem,
  createProgress,
  openChallenge,
  repeatScore,
  START_DATE,
} from '../tests/support/progressBuilders';
import { applyAttempt, getAttemptOutcome } from './attempts';
import { createChallengeSession, createPlanSession, createUnitSession } from './practice';

function listOutcomes(initialProgress, attempts) {
  let progress = initialProgress;
  return attempts.map(createAttempt).map((attempt) => {
    const before = progress;
    progress = applyAttempt(before, attempt);
    return getAttemptOutcome(before, progress, attempt);
  });
}

/** Plays the session twice, and returns the indexes of the outcomes in which `field` is set. */
function listIndexesWith(field, progress, { items, context }) {
  const outcomes = listOutcomes(
    progress,
    [...items, ...items].map((item) => ({ item, context })),
  );
  return outcomes.flatMap((outcome, index) => (outcome[field] ? [index] : []));
}

test.each([
  [0, 0],
  [84, 8],
  [85, 9],
  [100, 10],
])('a total of %i awards %i XP', (total, expected) => {
  expect(listOutcomes(createProgress(), [{ total }])[0].xp).toBe(expected);
});

test('the previous total is that of the latest attempt at the same text', () => {
  const attempts = [
    { total: 90 },
    { total: 50, item: createItem('사과') },
    { total: 60 },
    { total: 70 },
  ];
  expect(
    listOutcomes(createProgress(), attempts).map(({ previousTotal }) => previousTotal),
  ).toEqual([null, null, 90, 60]);
});

test('a new level is reported once', () => {
  expect(
    listOutcomes(createProgress({ xp: 90 }), [{}, {}, {}]).map(({ newLevel }) => newLevel),
  ).toEqual([null, 2, null]);
});

test('a graduation is reported once', () => {
  const progress = createProgress({
    attemptCount: 20,
    patternScores: { tense: repeatScore(90, 9) },
  });
  const outcomes = listOutcomes(progress, [createAttemptScore('까'), createAttemptScore('까')]);
  expect(outcomes.map(({ graduatedPatterns }) => graduatedPatterns)).toEqual([['tense'], []]);
});

test('only the last item of a unit completes it', () => {
  const session = createUnitSession(getUnit('course-1'), createProgress());
  expect(listIndexesWith('isUnitCompleted', createProgress(), session)).toEqual([
    session.items.length - 1,
  ]);
});

test.each(['isChallengeCompleted', 'challengeBonusXp'])(
  'only the fifth sentence of a challenge sets %s',
  (field) => {
    const progress = openChallenge(createProgress(), START_DATE);
    expect(
      listIndexesWith(field, progress, createChallengeSession(progress.challenges[0])),
    ).toEqual([4]);
  },
);

test('only the fifth attempt of a plan step completes it', () => {
  const progress = createProgress();
  expect(
    listIndexesWith(
      'isPlanStepCompleted',
      progress,
      createPlanSession(progress.weeklyPlan.steps[0]),
    ),
  ).toEqual([4]);
});
