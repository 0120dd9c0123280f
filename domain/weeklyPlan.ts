import { sortBy, uniqBy } from 'es-toolkit';

import { addCalendarDays, getWeekStart } from './dates';
import { getWeakPatterns } from './diagnosis';
import {
  type Attempt,
  type DayStart,
  type PlanStepKind,
  planStepKindSchema,
  type PracticeItem,
} from './events';
import type { PlanEntry, PlanStep, Progress, WeeklyPlan } from './progress';
import { isSentence, listPatternSentences, shuffleByDate } from './sentenceSelection';
import { getBestScore, listUnlockedUnits, toPracticeItem } from './units';

export const PLAN_STEP_ATTEMPT_COUNT = 5;

export interface PlanStepStatus extends PlanStep {
  state: 'locked' | 'active' | 'done';
}

function isStepDone({ doneCount }: PlanStep): boolean {
  return doneCount >= PLAN_STEP_ATTEMPT_COUNT;
}

/** Returns null once all three steps are done. */
export function getActivePlanStep(plan: WeeklyPlan): PlanStep | null {
  return plan.steps.find((step) => !isStepDone(step)) ?? null;
}

export function countDonePlanSteps(plan: WeeklyPlan | null): number {
  return plan?.steps.filter(isStepDone).length ?? 0;
}

export function getPlanSteps(plan: WeeklyPlan): PlanStepStatus[] {
  const activeStep = getActivePlanStep(plan);
  return plan.steps.map((step) => {
    if (step === activeStep) return { ...step, state: 'active' };
    return { ...step, state: isStepDone(step) ? 'done' : 'locked' };
  });
}

function createEntry(item: PracticeItem, beforeTotal: number | null): PlanEntry {
  return { item, beforeTotal, afterTotal: null };
}

/** Returns the sentences of the open tracks: unattempted first, then by ascending best score. */
function listTrackEntries(progress: Progress, date: string): PlanEntry[] {
  const entries = listUnlockedUnits(progress, date)
    .filter(({ kind }) => kind === 'track')
    .flatMap(({ items }) => items)
    .map((item) => createEntry(toPracticeItem(item, 'track'), getBestScore(progress, item.id)));
  return sortBy(shuffleByDate(entries, date), [({ beforeTotal }) => beforeTotal ?? -1]);
}

function listCandidates(
  kind: PlanStepKind,
  plan: WeeklyPlan,
  progress: Progress,
  date: string,
): PlanEntry[] {
  switch (kind) {
    case 'weak':
      // Seeded by the day before, because a bundled challenge is seeded by its own date.
      return listPatternSentences(plan.patterns, addCalendarDays(plan.weekStart, -1)).map((item) =>
        createEntry(toPracticeItem(item, 'challenge'), null),
      );
    case 'track':
      return listTrackEntries(progress, date);
    case 'recheck':
      return [
        ...plan.lowestSentences.map(({ item, total }) => createEntry(item, total)),
        ...listTrackEntries(progress, date),
      ];
  }
}

function replaceStep(plan: WeeklyPlan, step: PlanStep): WeeklyPlan {
  return { ...plan, steps: plan.steps.map((entry) => (entry.kind === step.kind ? step : entry)) };
}

function populateActiveStep(plan: WeeklyPlan, progress: Progress, date: string): WeeklyPlan {
  const step = getActivePlanStep(plan);
  if (!step || step.entries.length > 0) return plan;
  const candidates = listCandidates(step.kind, plan, progress, date);
  const entries = uniqBy(candidates, ({ item }) => item.text).slice(0, PLAN_STEP_ATTEMPT_COUNT);
  return replaceStep(plan, { ...step, entries });
}

function createPlan(progress: Progress, { date, nativeLang }: DayStart): WeeklyPlan {
  const plan: WeeklyPlan = {
    weekStart: getWeekStart(date),
    ...getWeakPatterns(progress, nativeLang),
    steps: planStepKindSchema.options.map((kind) => ({ kind, entries: [], doneCount: 0 })),
    lowestSentences: [],
  };
  return populateActiveStep(plan, progress, date);
}

export function refreshWeeklyPlan(progress: Progress, dayStart: DayStart): Progress {
  const { weeklyPlan, replacedPlan } = progress;
  const weekStart = getWeekStart(dayStart.date);
  if (weeklyPlan?.weekStart === weekStart) return progress;
  const plan =
    replacedPlan?.weekStart === weekStart ? replacedPlan : createPlan(progress, dayStart);
  return { ...progress, weeklyPlan: plan, replacedPlan: weeklyPlan };
}

function updateLowestSentences(plan: WeeklyPlan, { item, total }: Attempt): WeeklyPlan {
  if (!isSentence(item)) return plan;
  const sentences = sortBy([...plan.lowestSentences, { item, total }], ['total']);
  const distinctSentences = uniqBy(sentences, (sentence) => sentence.item.text);
  return { ...plan, lowestSentences: distinctSentences.slice(0, PLAN_STEP_ATTEMPT_COUNT) };
}

/** A track sentence counts for the track step also when it is opened from Learn. */
function getStepKind({ context, item }: Attempt): PlanStepKind | null {
  if (context.kind === 'plan') return context.stepKind;
  return item.source === 'track' ? 'track' : null;
}

/** The re-check needs each of its sentences. The other steps count retries too. */
function applyAttemptToStep(step: PlanStep, { item, total }: Attempt): PlanStep {
  const entries = step.entries.map((entry) =>
    entry.item.text === item.text ? { ...entry, afterTotal: total } : entry,
  );
  const doneCount =
    step.kind === 'recheck'
      ? entries.filter(({ afterTotal }) => afterTotal !== null).length
      : Math.min(step.doneCount + 1, PLAN_STEP_ATTEMPT_COUNT);
  return { ...step, entries, doneCount };
}

export function applyAttemptToPlan(progress: Progress, attempt: Attempt): Progress {
  if (!progress.weeklyPlan) return progress;
  const plan = updateLowestSentences(progress.weeklyPlan, attempt);
  const unlockedSteps = plan.steps.filter(({ entries }) => entries.length > 0);
  const step = unlockedSteps.find(({ kind }) => kind === getStepKind(attempt));
  const updatedPlan = step ? replaceStep(plan, applyAttemptToStep(step, attempt)) : plan;
  return { ...progress, weeklyPlan: populateActiveStep(updatedPlan, progress, attempt.date) };
}
