import { type AttemptScore, getTotalScore, type PhonemeScore } from '@ttobak/api';
import { analyzeText, type Pattern, type Phoneme } from '@ttobak/korean';
import { clamp, meanBy } from 'es-toolkit';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

import { getUnit } from '../content/units';
import { getChallenge } from '../domain/challenge';
import {
  createChallengeSession,
  createPlanSession,
  createUnitSession,
  type PracticeSession,
} from '../domain/practice';
import { getActivePlanStep } from '../domain/weeklyPlan';
import type { Stores } from '../stores/createStores';

const UNTAGGED_SCORE = 74;
const BEGINNER_SCORES: Record<Pattern, number> = {
  tense: 42,
  final: 52,
  rl: 58,
  glide: 60,
  complexVowel: 61,
  aspirated: 71,
  vowel: 73,
};
const BEGINNER_FLUENCY = 58;
const MAX_SCORE_DEVIATION = 10;
const MAX_SUBSTITUTION_SCORE = 50;
const SUBSTITUTIONS: Record<string, string> = {
  'initial:ㄲ': 'ㄱ',
  'initial:ㄸ': 'ㄷ',
  'initial:ㅃ': 'ㅂ',
  'initial:ㅆ': 'ㅅ',
  'initial:ㅉ': 'ㅈ',
  'final:ㄹ': 'ㄴ',
  'final:ㅇ': 'ㄴ',
};

/** Practises through real stores, with synthetic, seeded scores. */
export interface SimulatedLearner {
  /** Sets the points that are added to a beginner's scores. */
  setImprovement: (points: number) => void;
  createScore: (text: string) => AttemptScore;
  practiseChallenge: (itemCount?: number) => Promise<void>;
  practiseUnit: (unitId: string, itemCount?: number) => Promise<void>;
  practisePlanStep: (itemCount?: number) => Promise<void>;
  practiseSession: (session: PracticeSession, itemCount?: number) => Promise<void>;
}

export function createSimulatedLearner(store: Stores['progress']): SimulatedLearner {
  const generator = mersenne(1);
  let improvement = 0;

  function drawScore(beginnerScore: number): number {
    const deviation = uniformInt(generator, -MAX_SCORE_DEVIATION, MAX_SCORE_DEVIATION);
    return clamp(Math.round(beginnerScore + improvement + deviation), 0, 100);
  }

  function scorePhoneme(phoneme: Phoneme): PhonemeScore {
    const { jamo, position, patternTags } = phoneme;
    const score = drawScore(
      Math.min(UNTAGGED_SCORE, ...patternTags.map((tag) => BEGINNER_SCORES[tag])),
    );
    const recognizedJamo =
      score <= MAX_SUBSTITUTION_SCORE ? (SUBSTITUTIONS[`${position}:${jamo}`] ?? null) : null;
    const errorType = recognizedJamo ? 'substitution' : 'none';
    return { ...phoneme, score, errorType, recognizedJamo, isAttributed: true };
  }

  function createScore(text: string): AttemptScore {
    const phonemes = analyzeText(text).phonemes.map(scorePhoneme);
    const accuracy = Math.round(meanBy(phonemes, ({ score }) => score));
    const fluency = drawScore(BEGINNER_FLUENCY);
    const completeness = 100;
    const total = getTotalScore({ accuracy, fluency, completeness });
    return { total, accuracy, fluency, completeness, phonemes, recognizedText: null };
  }

  async function practiseSession(
    { items, startIndex, context }: PracticeSession,
    itemCount?: number,
  ): Promise<void> {
    for (const item of items.slice(startIndex).slice(0, itemCount)) {
      await store.getState().recordAttempt(item, createScore(item.text), context);
    }
  }

  return {
    createScore,
    practiseSession,

    setImprovement: (points) => {
      improvement = points;
    },

    practiseChallenge: async (itemCount) => {
      const { progress, today } = store.getState();
      const challenge = getChallenge(progress, today);
      if (!challenge) throw new Error(`Expected a challenge for date ${today}`);
      await practiseSession(createChallengeSession(challenge), itemCount);
    },

    practiseUnit: (unitId, itemCount) =>
      practiseSession(createUnitSession(getUnit(unitId), store.getState().progress), itemCount),

    practisePlanStep: async (itemCount) => {
      const { weeklyPlan } = store.getState().progress;
      const step = weeklyPlan && getActivePlanStep(weeklyPlan);
      if (step) await practiseSession(createPlanSession(step), itemCount);
    },
  };
}
