import { applyGamePlay, getGameOutcome, getTwisterRuns } from './gameResults';
import { createEmptyProgress } from './progress';

function createResult(score, passedCount = 1) {
  return { game: 'speed', score, passedCount };
}

function createRun(fluency, overrides) {
  return {
    game: 'twister',
    twisterId: 'first',
    isPassed: true,
    fluency,
    durationMs: 4000,
    ...overrides,
  };
}

function playGames(results, progress = createEmptyProgress()) {
  return results.reduce(
    (updated, result) => applyGamePlay(updated, { result, playedAt: '2027-01-04T12:00:00Z' }),
    progress,
  );
}

function getOutcome(result, earlierResults = []) {
  const before = playGames(earlierResults);
  return getGameOutcome(before, playGames([result], before), result);
}

test.each([
  [createResult(0), 0],
  [createResult(690), 35],
  [createResult(5000), 50],
  [createRun(88), 18],
  [createRun(88, { isPassed: false }), 0],
])('%j awards %i XP', (result, expected) => {
  expect(getOutcome(result).xp).toBe(expected);
});

test('a game can reach a new level', () => {
  expect(getOutcome(createResult(1000), [createResult(1000)]).newLevel).toBe(2);
});

test.each([
  [500, false],
  [501, true],
])('after 500, a score of %i is a personal best: %s', (score, expected) => {
  expect(getOutcome(createResult(score), [createResult(500)]).isPersonalBest).toBe(expected);
});

test('the best score and the best passed count are kept separately', () => {
  expect(playGames([createResult(500, 5), createResult(450, 6)]).gameRecords).toEqual({
    speed: { bestScore: 500, bestPassedCount: 6 },
  });
});

test.each([
  ['a more fluent run', createRun(95), 1],
  ['a faster tie', createRun(90, { durationMs: 3000 }), 1],
  ['an exact tie', createRun(90), 2],
  ['a less fluent run', createRun(70), 3],
  ['a failed run', createRun(100, { isPassed: false }), null],
  ['a run of another twister', createRun(70, { twisterId: 'second' }), 1],
])('ranks %s', (_, run, expected) => {
  expect(getOutcome(run, [createRun(80), createRun(90)]).twisterRank).toBe(expected);
});

test('a twister keeps its five best runs', () => {
  const progress = playGames([71, 76, 72, 75, 73, 74].map((fluency) => createRun(fluency)));
  expect(getTwisterRuns(progress, 'first').map(({ fluency }) => fluency)).toEqual([
    76, 75, 74, 73, 72,
  ]);
});
