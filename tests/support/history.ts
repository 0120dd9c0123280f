import { createAttemptScore } from './fakeServices';
import { createItem } from './progressBuilders';

export async function repeatAction(count: number, action: () => Promise<unknown>) {
  for (let index = 0; index < count; index += 1) await action();
}

export function saveAttempt({ stores }, text: string, score = createAttemptScore(text)) {
  return stores.progress.getState().recordAttempt(createItem(text), score, { kind: 'free' });
}

export function saveTotal(tools, total: number, text = '물 주세요') {
  return saveAttempt(tools, text, { ...createAttemptScore(text), total });
}

/** Leaves the clock on the day after the last completed challenge. */
export function addStreak({ learner, advanceDays }, dayCount: number) {
  return repeatAction(dayCount, async () => {
    await learner.practiseChallenge();
    await advanceDays(1);
  });
}
