import type { AttemptScore, Language, Sentence } from '@ttobak/api';
import { Mutex } from 'async-mutex';
import { union } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type AttemptOutcome, getAttemptOutcome } from '../domain/attempts';
import {
  getChallenge,
  getSentenceCriteria,
  selectBundledSentences,
  type SentenceCriteria,
} from '../domain/challenge';
import type {
  Attempt,
  GameId,
  GameResult,
  LearningEvent,
  PracticeContext,
  PracticeItem,
} from '../domain/events';
import { type GameOutcome, getGameOutcome } from '../domain/gameResults';
import type { Progress } from '../domain/progress';
import { addRecentSearch } from '../domain/search';
import { toPracticeItem } from '../domain/units';
import type { Services } from '../services/types';
import { openProgressRepository } from './storage/progressRepository';
import type { RecordStorage } from './storage/recordStorage';

/** An action rejects when a write fails, and changes nothing once the profile is closed. */
export interface ProgressState {
  today: string;
  progress: Progress;
  completeOnboarding: () => Promise<void>;
  /**
   * Call at launch, on foreground and at midnight. The date, plan and report are published before
   * the challenge is requested, so a screen renders from the state and never awaits this.
   */
  refreshToday: () => Promise<void>;
  recordAttempt: (
    item: PracticeItem,
    score: AttemptScore,
    context: PracticeContext,
  ) => Promise<AttemptOutcome>;
  recordGameResult: (result: GameResult) => Promise<GameOutcome>;
  markGameIntroSeen: (game: GameId) => Promise<void>;
  addRecentSearch: (text: string) => Promise<void>;
  clearRecentSearches: () => Promise<void>;
  /** Oldest first. */
  loadAttempts: (date: string) => Promise<Attempt[]>;
}

interface ProgressStoreOptions {
  storage: RecordStorage;
  getNativeLang: () => Language;
  /** Resolves with null on a failure. */
  generateSentences: (criteria: SentenceCriteria) => Promise<Sentence[] | null>;
}

export async function createProgressStore(
  { clock, ids }: Pick<Services, 'clock' | 'ids'>,
  { storage, getNativeLang, generateSentences }: ProgressStoreOptions,
): Promise<StoreApi<ProgressState>> {
  const repository = await openProgressRepository(storage);
  const { getProgress } = repository;
  const challengeMutex = new Mutex();

  function runTransaction<Result>(task: () => Promise<Result>): Promise<Result | undefined> {
    return storage.runExclusive(async () => {
      try {
        await repository.recover();
        return await task();
      } finally {
        store.setState({ progress: getProgress() });
      }
    });
  }

  async function startDay(date: string): Promise<void> {
    if (getProgress().currentDate === date) return;
    await repository.appendEvent({ type: 'dayStart', date, nativeLang: getNativeLang() });
  }

  async function recordEvent(event: LearningEvent): Promise<{ before: Progress; after: Progress }> {
    const change = await runTransaction(async () => {
      await startDay(event.date);
      const before = getProgress();
      await repository.appendEvent(event);
      return { before, after: getProgress() };
    });
    return change ?? { before: getProgress(), after: getProgress() };
  }

  async function updateProgress(update: (progress: Progress) => Progress): Promise<void> {
    await runTransaction(() => repository.saveProgress(update(getProgress())));
  }

  /** Uses its own mutex, so that attempts are saved while the request is pending. */
  function ensureChallenge(date: string): Promise<void> {
    return challengeMutex.runExclusive(async () => {
      const progress = getProgress();
      if (progress.currentDate !== date || getChallenge(progress, date)) return;
      const criteria = getSentenceCriteria(progress, date);
      const generatedSentences = criteria && (await generateSentences(criteria));
      const sentences = generatedSentences ?? selectBundledSentences(progress, date);
      const items = sentences.map((sentence) => toPracticeItem(sentence, 'challenge'));
      await runTransaction(() =>
        repository.appendEvent({ type: 'challengeCreation', date, items }),
      );
    });
  }

  const store = createStore<ProgressState>((set) => ({
    today: clock.getToday(),
    progress: getProgress(),

    completeOnboarding: async () => {
      const today = clock.getToday();
      set({ today });
      await runTransaction(() => startDay(today));
      await ensureChallenge(today);
    },

    refreshToday: async () => {
      const today = clock.getToday();
      set({ today });
      await runTransaction(async () => {
        if (getProgress().startDate !== null) await startDay(today);
      });
      await ensureChallenge(today);
    },

    recordAttempt: async (item, score, context) => {
      const attempt: Attempt = {
        ...score,
        type: 'attempt',
        id: ids.createUuid(),
        date: clock.getToday(),
        createdAt: clock.getNow().toISOString(),
        item,
        context,
      };
      const { before, after } = await recordEvent(attempt);
      return getAttemptOutcome(before, after, attempt);
    },

    recordGameResult: async (result) => {
      const date = clock.getToday();
      const playedAt = clock.getNow().toISOString();
      const { before, after } = await recordEvent({ type: 'gamePlay', date, playedAt, result });
      return getGameOutcome(before, after, result);
    },

    markGameIntroSeen: (game) =>
      updateProgress((progress) => ({
        ...progress,
        seenGameIntros: union(progress.seenGameIntros, [game]),
      })),

    addRecentSearch: (text) => updateProgress((progress) => addRecentSearch(progress, text)),

    clearRecentSearches: () => updateProgress((progress) => ({ ...progress, recentSearches: [] })),

    loadAttempts: async (date) =>
      (await storage.runExclusive(() => repository.readAttempts(date))) ?? [],
  }));

  return store;
}
