import { applyAttempt } from './attempts';
import { addChallenge } from './challenge';
import type { DayStart, LearningEvent } from './events';
import { applyGamePlay } from './gameResults';
import { refreshMonthReport } from './monthReport';
import type { Progress } from './progress';
import { recordUnlocks } from './units';
import { refreshWeeklyPlan } from './weeklyPlan';

function startDay(progress: Progress, dayStart: DayStart): Progress {
  const { date } = dayStart;
  const started = { ...progress, startDate: progress.startDate ?? date, currentDate: date };
  return refreshMonthReport(refreshWeeklyPlan(recordUnlocks(started, date), dayStart), date);
}

/** Deterministic, so replaying a profile's events rebuilds its progress. */
export function applyEvent(progress: Progress, event: LearningEvent): Progress {
  switch (event.type) {
    case 'dayStart':
      return startDay(progress, event);
    case 'challengeCreation':
      return addChallenge(progress, event);
    case 'attempt':
      return applyAttempt(progress, event);
    case 'gamePlay':
      return applyGamePlay(progress, event);
  }
}
