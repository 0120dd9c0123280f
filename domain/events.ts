import { attemptScoreSchema, languageSchema, translationsSchema } from '@ttobak/api';
import { z } from 'zod';

// These schemas define stored data. See docs/stored-data.md before changing one.

export const practiceItemSchema = z.object({
  id: z.string(),
  text: z.string(),
  translations: translationsSchema.nullable(),
  source: z.enum(['course', 'stage', 'theme', 'track', 'challenge', 'search', 'game']),
  unitId: z.string().nullable(),
});
export type PracticeItem = z.infer<typeof practiceItemSchema>;

export const planStepKindSchema = z.enum(['weak', 'track', 'recheck']);
export type PlanStepKind = z.infer<typeof planStepKindSchema>;

const practiceContextSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('free') }),
  z.object({ kind: z.literal('unit'), unitId: z.string() }),
  z.object({ kind: z.literal('challenge'), date: z.iso.date() }),
  z.object({ kind: z.literal('plan'), stepKind: planStepKindSchema }),
]);
export type PracticeContext = z.infer<typeof practiceContextSchema>;

export const gameIdSchema = z.enum(['ar', 'shooter', 'cards', 'speed', 'twister']);
export type GameId = z.infer<typeof gameIdSchema>;

const gameResultSchema = z.discriminatedUnion('game', [
  z.object({
    game: gameIdSchema.exclude(['twister']),
    /** The sum of the game scores of the passed items. */
    score: z.number(),
    passedCount: z.int(),
  }),
  z.object({
    game: z.literal('twister'),
    twisterId: z.string(),
    isPassed: z.boolean(),
    fluency: z.number(),
    durationMs: z.number(),
  }),
]);
export type GameResult = z.infer<typeof gameResultSchema>;

/** The first one in a profile completes onboarding. */
export const dayStartSchema = z.object({
  type: z.literal('dayStart'),
  date: z.iso.date(),
  nativeLang: languageSchema,
});
export type DayStart = z.infer<typeof dayStartSchema>;

export const challengeCreationSchema = z.object({
  type: z.literal('challengeCreation'),
  date: z.iso.date(),
  items: z.array(practiceItemSchema),
});
export type ChallengeCreation = z.infer<typeof challengeCreationSchema>;

export const attemptSchema = attemptScoreSchema.extend({
  type: z.literal('attempt'),
  date: z.iso.date(),
  id: z.string(),
  createdAt: z.iso.datetime(),
  item: practiceItemSchema,
  context: practiceContextSchema,
});
export type Attempt = z.infer<typeof attemptSchema>;

export const gamePlaySchema = z.object({
  type: z.literal('gamePlay'),
  date: z.iso.date(),
  playedAt: z.iso.datetime(),
  result: gameResultSchema,
});
export type GamePlay = z.infer<typeof gamePlaySchema>;

export type LearningEvent = DayStart | ChallengeCreation | Attempt | GamePlay;
