import { z } from 'zod';

import type { TimedScore, WordAssessment } from '../speech';
import { AzureError } from './request';

const TICKS_PER_MS = 10_000;
const NO_SPEECH_STATUSES = ['NoMatch', 'InitialSilenceTimeout', 'BabbleTimeout'];
const TRANSIENT_STATUSES = ['Error', 'TooManyRequests'];

const gradeSchema = z.object({
  AccuracyScore: z.number().min(0).max(100).optional(),
  ErrorType: z.string().optional(),
});

/** REST responses have the grade on the entry; the SDK and the documentation nest it. */
const entrySchema = gradeSchema.extend({
  Offset: z.coerce.number().default(0),
  Duration: z.coerce.number().default(0),
  PronunciationAssessment: gradeSchema.optional(),
});
type Entry = z.infer<typeof entrySchema>;

const hypothesisSchema = z.object({
  Lexical: z.string().default(''),
  Words: z
    .array(
      entrySchema.extend({
        Word: z.string(),
        Syllables: z.array(entrySchema).default([]),
        Phonemes: z.array(entrySchema).default([]),
      }),
    )
    .default([]),
});

const responseSchema = z.object({
  RecognitionStatus: z.string(),
  NBest: z.array(hypothesisSchema).default([]),
});

/** Returns the best hypothesis, or null when the service heard no speech. */
function parseHypothesis(body: unknown): z.infer<typeof hypothesisSchema> | null {
  const result = responseSchema.safeParse(body);
  if (!result.success) {
    const fieldPath = result.error.issues[0].path.join('.');
    throw new AzureError(`unexpected value of response field "${fieldPath}"`, 'permanent');
  }
  const { RecognitionStatus: status, NBest: hypotheses } = result.data;
  if (NO_SPEECH_STATUSES.includes(status)) return null;
  if (status !== 'Success') {
    const kind = TRANSIENT_STATUSES.includes(status) ? 'transient' : 'permanent';
    throw new AzureError(`RecognitionStatus ${status}`, kind);
  }
  if (hypotheses.length === 0) throw new AzureError('response without NBest', 'permanent');
  return hypotheses[0];
}

function getGrade(entry: Entry): z.infer<typeof gradeSchema> {
  return entry.PronunciationAssessment ?? entry;
}

function toTimedScore(entry: Entry): TimedScore {
  const grade = getGrade(entry);
  const score = grade.ErrorType === 'Omission' ? 0 : grade.AccuracyScore;
  if (score === undefined) throw new AzureError('response without AccuracyScore', 'permanent');
  return { score, startMs: entry.Offset / TICKS_PER_MS, durationMs: entry.Duration / TICKS_PER_MS };
}

/** Returns the words of the reference text, or null when the service heard none of them. */
export function parseAssessedWords(body: unknown): WordAssessment[] | null {
  const hypothesis = parseHypothesis(body);
  if (!hypothesis) return null;
  if (hypothesis.Words.length === 0) {
    // Noise can be reported as a success with an empty transcript.
    if (hypothesis.Lexical === '') return null;
    throw new AzureError('response without Words', 'permanent');
  }
  const words = hypothesis.Words.filter((word) => getGrade(word).ErrorType !== 'Insertion').map(
    (word) => ({
      ...toTimedScore(word),
      text: word.Word,
      isOmitted: getGrade(word).ErrorType === 'Omission',
      syllables: word.Syllables.map(toTimedScore),
      phonemes: word.Phonemes.map(toTimedScore),
    }),
  );
  return words.every((word) => word.isOmitted) ? null : words;
}

/** Reads `Lexical`, the only form without digits and added punctuation. */
export function parseTranscript(body: unknown): string | null {
  return parseHypothesis(body)?.Lexical.trim() || null;
}
