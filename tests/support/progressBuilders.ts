import { range } from 'es-toolkit';

import { getUnit } from '../../content/units';
import { applyEvent } from '../../domain/applyEvent';
import { getChallenge, selectBundledSentences } from '../../domain/challenge';
import type { Attempt, PracticeItem } from '../../domain/events';
import {
  createChallengeSession,
  createUnitSession,
  type PracticeSession,
} from '../../domain/practice';
import { createEmptyProgress, type Progress } from '../../domain/progress';
import { toPracticeItem } from '../../domain/units';

/** A Monday. */
export const START_DATE = '2027-01-04';

export function startDay(progress: Progress, date: string): Progress {
  return applyEvent(progress, { type: 'dayStart', date, nativeLang: 'en' });
}

/** A profile that was onboarded on `START_DATE`. */
export function createProgress(overrides: Partial<Progress> = {}): Progress {
  return { ...startDay(createEmptyProgress(), START_DATE), ...overrides };
}

/** A profile whose weakest patterns are `tense`, `rl` and `final`, in that order. */
export function createDiagnosedProgress(): Progress {
  const patternScores = {
    final: repeatScore(70),
    tense: repeatScore(50),
    rl: repeatScore(60),
    vowel: repeatScore(80),
  };
  return createProgress({ attemptCount: 20, patternScores });
}

export function repeatScore(score: number, count = 10): number[] {
  return range(count).map(() => score);
}

export function createItem(text: string): PracticeItem {
  return { id: 'search-0', text, translations: null, source: 'search', unitId: null };
}

export function createAttempt(overrides: Partial<Attempt> = {}): Attempt {
  return {
    type: 'attempt',
    id: 'attempt',
    date: START_DATE,
    createdAt: `${START_DATE}T12:00:00.000Z`,
    item: createItem('물 주세요'),
    context: { kind: 'free' },
    total: 80,
    accuracy: 80,
    fluency: 80,
    completeness: 80,
    phonemes: [],
    recognizedText: null,
    ...overrides,
  };
}

export function addAttempt(progress: Progress, overrides: Partial<Attempt> = {}): Progress {
  return applyEvent(progress, createAttempt(overrides));
}

export function attemptSession(
  progress: Progress,
  { items, context }: PracticeSession,
  overrides: Partial<Attempt> = {},
): Progress {
  return items.reduce(
    (updated, item) => addAttempt(updated, { item, context, ...overrides }),
    progress,
  );
}

export function completeUnit(progress: Progress, unitId: string, date = START_DATE): Progress {
  return attemptSession(progress, createUnitSession(getUnit(unitId), progress), { date });
}

export function openChallenge(progress: Progress, date: string): Progress {
  const items = selectBundledSentences(progress, date).map((item) =>
    toPracticeItem(item, 'challenge'),
  );
  return applyEvent(progress, { type: 'challengeCreation', date, items });
}

/** Every attempt totals 0, so the only XP is the challenge bonus. */
export function completeChallenge(progress: Progress, date: string): Progress {
  const opened = openChallenge(progress, date);
  return attemptSession(opened, createChallengeSession(getChallenge(opened, date)), {
    date,
    total: 0,
  });
}
