import { phonemeScoreSchema } from '@ttobak/api';
import { z } from 'zod';

import {
  attemptSchema,
  challengeCreationSchema,
  dayStartSchema,
  gamePlaySchema,
} from '../../domain/events';

/** The column order is part of the stored format. */
const PHONEME_COLUMNS = [
  'jamo',
  'ipa',
  'position',
  'score',
  'patternTags',
  'syllableIndex',
  'errorType',
  'recognizedJamo',
  'isAttributed',
  'voiceOnsetTimeMs',
] as const;

/** Phonemes are most of the log, so each is stored as a row without field names. */
const phonemeRowSchema = z
  .array(z.unknown())
  .transform((row): unknown =>
    Object.fromEntries(row.map((value, index) => [PHONEME_COLUMNS[index], value])),
  )
  .pipe(phonemeScoreSchema);

const logEntrySchema = z.object({
  /** From 1, in the order of writing. Dates cannot give that order, since a clock can move back. */
  sequence: z.int(),
  event: z.discriminatedUnion('type', [
    dayStartSchema,
    challengeCreationSchema,
    attemptSchema.extend({ phonemes: z.array(phonemeRowSchema) }),
    gamePlaySchema,
  ]),
});
export type LogEntry = z.output<typeof logEntrySchema>;

export const logPageSchema = z.array(logEntrySchema);

export function encodeLogEntry({ sequence, event }: LogEntry): z.input<typeof logEntrySchema> {
  if (event.type !== 'attempt') return { sequence, event };
  // Only the last column is optional, so dropping undefined values shifts no other.
  const phonemes = event.phonemes.map((phoneme) =>
    PHONEME_COLUMNS.map((column) => phoneme[column]).filter((value) => value !== undefined),
  );
  return { sequence, event: { ...event, phonemes } };
}
