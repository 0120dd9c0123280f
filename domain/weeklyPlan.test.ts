import { getUnit } from '../content/units';
import {
  addAttempt,
  attemptSession,
  completeUnit,
  createDiagnosedProgress,
  createItem,
  createProgress,
  startDay,
} from '../tests/support/progressBuilders';
import { createPlanSession, createUnitSession } from './practice';
import { createEmptyProgress } from './progress';
import { getActivePlanStep, getPlanSteps } from './weeklyPlan';

function completeStep(progress, total = 80) {
  return attemptSession(progress, createPlanSession(getActivePlanStep(progress.weeklyPlan)), {
    total,
  });
}

function repeatFirstItem(progress) {
  const session = createPlanSession(getActivePlanStep(progress.weeklyPlan));
  return attemptSession(progress, { ...session, items: Array(5).fill(session.items[0]) });
}

function getStates({ weeklyPlan }) {
  return getPlanSteps(weeklyPlan).map(({ state }) => state);
}

test('the first plan is dated the latest Monday and uses typical patterns', () => {
  expect(startDay(createEmptyProgress(), '2027-01-08').weeklyPlan).toMatchObject({
    weekStart: '2027-01-04',
    isTypical: true,
  });
});

test('the plan lasts until Sunday', () => {
  const progress = completeStep(createProgress());
  expect(startDay(progress, '2027-01-10').weeklyPlan).toEqual(progress.weeklyPlan);
});

test('the first open after Monday creates a plan from the diagnosis', () => {
  expect(startDay(createDiagnosedProgress(), '2027-01-13').weeklyPlan).toMatchObject({
    weekStart: '2027-01-11',
    patterns: ['tense', 'rl', 'final'],
    isTypical: false,
  });
});

test('the plan survives Monday turning back into Sunday', () => {
  const progress = completeStep(startDay(createProgress(), '2027-01-11'));
  expect(['2027-01-10', '2027-01-11'].reduce(startDay, progress).weeklyPlan).toEqual(
    progress.weeklyPlan,
  );
});

test('a plan from a clock set far ahead is replaced once the clock is corrected', () => {
  const progress = startDay(startDay(createProgress(), '2028-01-01'), '2027-01-12');
  expect(progress.weeklyPlan.weekStart).toBe('2027-01-11');
});

test('the steps complete in order', () => {
  const afterWeak = completeStep(createProgress());
  const afterTrack = completeStep(afterWeak);
  expect(getStates(createProgress())).toEqual(['active', 'locked', 'locked']);
  expect(getStates(afterWeak)).toEqual(['done', 'active', 'locked']);
  expect(getStates(afterTrack)).toEqual(['done', 'done', 'active']);
  expect(getStates(completeStep(afterTrack))).toEqual(['done', 'done', 'done']);
});

test('only the active step counts attempts', () => {
  const { weeklyPlan } = completeUnit(createProgress(), 'track-drama-1');
  expect(weeklyPlan.steps.map(({ doneCount }) => doneCount)).toEqual([0, 0, 0]);
});

test('the active track step counts a track sentence opened from Learn', () => {
  const progress = completeStep(createProgress());
  const { items, context } = createUnitSession(getUnit('track-drama-1'), progress);
  expect(addAttempt(progress, { item: items[0], context }).weeklyPlan.steps[1].doneCount).toBe(1);
});

describe('the re-check', () => {
  test('starts with the lowest-scoring distinct sentences, and skips single words', () => {
    const practised = [
      ['물 주세요', 30],
      ['감사합니다', 40],
      ['물 주세요', 20],
      ['사과', 10],
    ].reduce(
      (progress, [text, total]) => addAttempt(progress, { item: createItem(text), total }),
      createProgress(),
    );
    const { entries } = getActivePlanStep(completeStep(completeStep(practised)).weeklyPlan);
    expect(entries.map(({ beforeTotal }) => beforeTotal)).toEqual([20, 40, 80, 80, 80]);
  });

  test('is filled up from the open tracks', () => {
    const { entries } = getActivePlanStep(
      repeatFirstItem(repeatFirstItem(createProgress())).weeklyPlan,
    );
    expect(entries.slice(2)).toMatchObject(
      Array(3).fill({ item: { source: 'track' }, beforeTotal: null }),
    );
  });

  test('needs each of its sentences', () => {
    const progress = repeatFirstItem(completeStep(completeStep(createProgress())));
    expect(getActivePlanStep(progress.weeklyPlan)).toMatchObject({ kind: 'recheck', doneCount: 1 });
  });

  test('keeps the totals before and after', () => {
    const { weeklyPlan } = completeStep(completeStep(completeStep(createProgress(), 60), 70), 90);
    expect(weeklyPlan.steps[2].entries).toMatchObject(
      Array(5).fill({ beforeTotal: 60, afterTotal: 90 }),
    );
  });
});
