import type { ContentItem, ContentUnit, UnitTopic } from '../content/types';
import { UNITS } from '../content/units';
import { addCalendarDays } from './dates';
import type { Attempt, PracticeItem } from './events';
import type { Progress } from './progress';

const EARLY_TRACK_TOPICS: UnitTopic[] = ['drama', 'travel'];
const EARLY_TRACK_UNLOCK_DAY = 7;
const LATE_TRACK_UNLOCK_DAY = 14;

export type UnitLock =
  /** `unlockDate` is null until course day `previousDay` is done. */
  | { reason: 'previousDay'; previousDay: number; unlockDate: string | null }
  | { reason: 'course'; unlockDate: null }
  /** `unlockDate` is `startDate` plus `dayNumber` days. */
  | { reason: 'date'; dayNumber: number; unlockDate: string };

export interface UnitStatus {
  state: 'locked' | 'open' | 'done';
  doneCount: number;
  itemCount: number;
  completedAt: string | null;
  lock: UnitLock | null;
}

function listCourseDays(): ContentUnit[] {
  return UNITS.filter(({ kind }) => kind === 'courseDay');
}

function findUnitOfItem(itemId: string): ContentUnit | undefined {
  return UNITS.find(({ items }) => items.some(({ id }) => id === itemId));
}

export function toPracticeItem(
  { id, text, translations }: ContentItem,
  source: PracticeItem['source'],
): PracticeItem {
  return { id, text, translations, source, unitId: findUnitOfItem(id)?.id ?? null };
}

export function getBestScore(progress: Progress, itemId: string): number | null {
  return progress.bestScores[itemId] ?? null;
}

function getCompletionDate(progress: Progress, unitId: string): string | null {
  return progress.unitCompletionDates[unitId] ?? null;
}

function getCourseDayCondition({ order }: ContentUnit, progress: Progress): UnitLock | null {
  if (order === 1) return null;
  const previousDay = order - 1;
  const completedAt = getCompletionDate(progress, `course-${previousDay}`);
  const unlockDate = completedAt === null ? null : addCalendarDays(completedAt, 1);
  return { reason: 'previousDay', previousDay, unlockDate };
}

function getThemeCondition(progress: Progress): UnitLock | null {
  const isCourseDone = listCourseDays().every(({ id }) => id in progress.unitCompletionDates);
  return isCourseDone ? null : { reason: 'course', unlockDate: null };
}

function getTrackCondition({ topic, part }: ContentUnit, startDate: string): UnitLock | null {
  const isEarlyTrack = EARLY_TRACK_TOPICS.includes(topic);
  if (isEarlyTrack && part === 1) return null;
  const dayNumber = isEarlyTrack ? EARLY_TRACK_UNLOCK_DAY : LATE_TRACK_UNLOCK_DAY;
  return { reason: 'date', dayNumber, unlockDate: addCalendarDays(startDate, dayNumber) };
}

function getUnlockCondition(unit: ContentUnit, progress: Progress, today: string): UnitLock | null {
  switch (unit.kind) {
    case 'courseDay':
      return getCourseDayCondition(unit, progress);
    case 'stage':
      return null;
    case 'theme':
      return getThemeCondition(progress);
    case 'track':
      return getTrackCondition(unit, progress.startDate ?? today);
  }
}

function getLock(unit: ContentUnit, progress: Progress, today: string): UnitLock | null {
  if (progress.unlockedUnitIds.includes(unit.id)) return null;
  const condition = getUnlockCondition(unit, progress, today);
  return condition?.unlockDate && condition.unlockDate <= today ? null : condition;
}

export function getUnitStatus(unit: ContentUnit, progress: Progress, today: string): UnitStatus {
  const lock = getLock(unit, progress, today);
  const completedAt = getCompletionDate(progress, unit.id);
  const unlockedState = completedAt === null ? 'open' : 'done';
  return {
    state: lock ? 'locked' : unlockedState,
    doneCount: unit.items.filter(({ id }) => id in progress.bestScores).length,
    itemCount: unit.items.length,
    completedAt,
    lock,
  };
}

export function listUnlockedUnits(progress: Progress, today: string): ContentUnit[] {
  return UNITS.filter((unit) => !getLock(unit, progress, today));
}

/** Returns the latest unlocked course day, which may be done. */
export function getCurrentCourseDay(progress: Progress, today: string): ContentUnit {
  const courseDays = listCourseDays();
  return courseDays.findLast((unit) => !getLock(unit, progress, today)) ?? courseDays[0];
}

/** Records the units that are open on `date`, so that an earlier date cannot relock them. */
export function recordUnlocks(progress: Progress, date: string): Progress {
  return { ...progress, unlockedUnitIds: listUnlockedUnits(progress, date).map(({ id }) => id) };
}

export function applyAttemptToUnit(progress: Progress, { item, total, date }: Attempt): Progress {
  const unit = findUnitOfItem(item.id);
  if (!unit) return progress;
  const bestScore = Math.max(total, getBestScore(progress, item.id) ?? 0);
  const bestScores = { ...progress.bestScores, [item.id]: bestScore };
  if (!unit.items.every(({ id }) => id in bestScores)) return { ...progress, bestScores };
  const completedAt = getCompletionDate(progress, unit.id) ?? date;
  const unitCompletionDates = { ...progress.unitCompletionDates, [unit.id]: completedAt };
  return { ...progress, bestScores, unitCompletionDates };
}
