import { patternSchema, phonemeScoreSchema } from '@ttobak/api';
import { z } from 'zod';

import { gameIdSchema, planStepKindSchema, practiceItemSchema } from './events';

// These schemas define stored data. See docs/stored-data.md before changing one.

const dateSchema = z.iso.date();

const dailyChallengeSchema = z.object({
  date: dateSchema,
  items: z.array(practiceItemSchema),
  doneItemIds: z.array(z.string()),
});
export type DailyChallenge = z.infer<typeof dailyChallengeSchema>;

const planEntrySchema = z.object({
  item: practiceItemSchema,
  /** The total from before the step, or null for an item that had no attempt. */
  beforeTotal: z.number().nullable(),
  /** The latest total within the step. */
  afterTotal: z.number().nullable(),
});
export type PlanEntry = z.infer<typeof planEntrySchema>;

const planStepSchema = z.object({
  kind: planStepKindSchema,
  /** Empty until the step becomes active. */
  entries: z.array(planEntrySchema),
  doneCount: z.int(),
});
export type PlanStep = z.infer<typeof planStepSchema>;

const weeklyPlanSchema = z.object({
  weekStart: dateSchema,
  patterns: z.array(patternSchema),
  /** True when `patterns` are typical of the native language, and not diagnosed. */
  isTypical: z.boolean(),
  steps: z.array(planStepSchema),
  /** The week's lowest-scoring distinct sentences, lowest first. */
  lowestSentences: z.array(z.object({ item: practiceItemSchema, total: z.number() })),
});
export type WeeklyPlan = z.infer<typeof weeklyPlanSchema>;

const monthReportSchema = z.object({
  generatedAt: dateSchema,
  checks: z.int(),
  scoreDelta: z.number().nullable(),
  graduated: z.array(patternSchema),
});
export type MonthReport = z.infer<typeof monthReportSchema>;

const soundSchema = phonemeScoreSchema.pick({ jamo: true, position: true, patternTags: true });

const soundErrorSchema = phonemeScoreSchema.pick({ errorType: true, recognizedJamo: true });

const soundRecordSchema = soundSchema.extend({
  recentScores: z.array(z.number()),
  errors: z.array(soundErrorSchema.extend({ count: z.int() })),
});
export type SoundRecord = z.infer<typeof soundRecordSchema>;

const gameRecordSchema = z.object({ bestScore: z.number(), bestPassedCount: z.int() });

const twisterRunSchema = z.object({
  fluency: z.number(),
  durationMs: z.number(),
  playedAt: z.iso.datetime(),
});
export type TwisterRun = z.infer<typeof twisterRunSchema>;

/** The running aggregates of a profile's events. Every collection has a bounded size. */
export const progressSchema = z.object({
  /** Null before onboarding. */
  startDate: dateSchema.nullable(),
  /** The date of the latest `dayStart` event. */
  currentDate: dateSchema.nullable(),
  xp: z.int(),
  attemptCount: z.int(),
  /** The streak as of `lastPracticeDate`. Screens show `getDisplayedStreak`. */
  streak: z.int(),
  bestStreak: z.int(),
  lastPracticeDate: dateSchema.nullable(),
  /** In ascending order. */
  completedChallengeDates: z.array(dateSchema),
  challenges: z.array(dailyChallengeSchema),
  /** By item id, for the items of units. */
  bestScores: z.record(z.string(), z.number()),
  unitCompletionDates: z.record(z.string(), dateSchema),
  unlockedUnitIds: z.array(z.string()),
  recentTotals: z.array(z.object({ text: z.string(), total: z.number() })),
  dailyTotals: z.array(z.object({ date: dateSchema, attemptCount: z.int(), sum: z.number() })),
  patternScores: z.partialRecord(patternSchema, z.array(z.number())),
  graduationDates: z.partialRecord(patternSchema, dateSchema),
  /** By `<position>:<jamo>`. */
  sounds: z.record(z.string(), soundRecordSchema),
  weeklyPlan: weeklyPlanSchema.nullable(),
  /** Resumed if the date returns to its week, after a time-zone or clock change. */
  replacedPlan: weeklyPlanSchema.nullable(),
  monthReport: monthReportSchema.nullable(),
  /** Has no entry for a game that was never played. */
  gameRecords: z.partialRecord(gameIdSchema, gameRecordSchema),
  /** By twister id, best first. */
  twisterRuns: z.record(z.string(), z.array(twisterRunSchema)),
  seenGameIntros: z.array(gameIdSchema),
  /** Newest first. */
  recentSearches: z.array(z.string()),
});
export type Progress = z.infer<typeof progressSchema>;

export function createEmptyProgress(): Progress {
  return {
    startDate: null,
    currentDate: null,
    xp: 0,
    attemptCount: 0,
    streak: 0,
    bestStreak: 0,
    lastPracticeDate: null,
    completedChallengeDates: [],
    challenges: [],
    bestScores: {},
    unitCompletionDates: {},
    unlockedUnitIds: [],
    recentTotals: [],
    dailyTotals: [],
    patternScores: {},
    graduationDates: {},
    sounds: {},
    weeklyPlan: null,
    replacedPlan: null,
    monthReport: null,
    gameRecords: {},
    twisterRuns: {},
    seenGameIntros: [],
    recentSearches: [],
  };
}
