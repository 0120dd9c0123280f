import { z } from 'zod';

import { applyEvent } from '../../domain/applyEvent';
import type { Attempt, LearningEvent } from '../../domain/events';
import { createEmptyProgress, type Progress, progressSchema } from '../../domain/progress';
import { createEventLog } from './eventLog';
import type { LogEntry } from './logPageSchema';
import type { RecordStorage } from './recordStorage';

const AGGREGATES = 'aggregates';
const PREVIOUS_AGGREGATES = 'previousAggregates';

const aggregatesSchema = z.object({
  /** The sequence number of the last log entry that `progress` includes. */
  sequence: z.int(),
  /** The only date whose log can hold entries after `sequence`. */
  logDate: z.iso.date().nullable(),
  progress: progressSchema,
});
type Aggregates = z.infer<typeof aggregatesSchema>;

/** Callers serialize the asynchronous methods with `RecordStorage.runExclusive`. */
export interface ProgressRepository {
  getProgress: () => Progress;
  /** Applies the log entries that an interrupted write left out. Call it before any write. */
  recover: () => Promise<void>;
  appendEvent: (event: LearningEvent) => Promise<void>;
  /** Saves a change that has no event, and that a rebuild therefore does not restore. */
  saveProgress: (progress: Progress) => Promise<void>;
  readAttempts: (date: string) => Promise<Attempt[]>;
}

function rebuildAggregates(base: Aggregates, entries: LogEntry[]): Aggregates {
  const newEntries = entries.filter(({ sequence }) => sequence > base.sequence);
  return {
    logDate: base.logDate,
    sequence: newEntries.at(-1)?.sequence ?? base.sequence,
    progress: newEntries.map(({ event }) => event).reduce(applyEvent, base.progress),
  };
}

export async function openProgressRepository(storage: RecordStorage): Promise<ProgressRepository> {
  const log = createEventLog(storage);

  async function replayLogDate(base: Aggregates): Promise<Aggregates> {
    return base.logDate === null ? base : rebuildAggregates(base, await log.readDay(base.logDate));
  }

  async function loadAggregates(): Promise<Aggregates> {
    const current = await storage.read(AGGREGATES, aggregatesSchema);
    if (current) return current;
    const previous = await storage.read(PREVIOUS_AGGREGATES, aggregatesSchema);
    if (previous) return replayLogDate(previous);
    const empty = { sequence: 0, logDate: null, progress: createEmptyProgress() };
    return rebuildAggregates(empty, await log.readAll());
  }

  let aggregates = await loadAggregates();
  let isRecovered = false;

  async function saveAggregates(updated: Aggregates): Promise<void> {
    await storage.write(AGGREGATES, updated);
    aggregates = updated;
  }

  /** Both copies name `logDate` before its log grows, so either one finds the later entries. */
  async function switchLogDate(logDate: string): Promise<void> {
    // The read makes the write back up an unreadable value.
    await storage.read(PREVIOUS_AGGREGATES, aggregatesSchema);
    await storage.write(PREVIOUS_AGGREGATES, { ...aggregates, logDate });
    await saveAggregates({ ...aggregates, logDate });
  }

  return {
    getProgress: () => aggregates.progress,

    async recover() {
      if (isRecovered) return;
      aggregates = await replayLogDate(aggregates);
      isRecovered = true;
    },

    async appendEvent(event) {
      if (event.date !== aggregates.logDate) await switchLogDate(event.date);
      const entry = { sequence: aggregates.sequence + 1, event };
      const updated = rebuildAggregates(aggregates, [entry]);
      await log.append(entry);
      // The event is durable from here on, even if the next write fails.
      aggregates = updated;
      await storage.write(AGGREGATES, aggregates);
    },

    saveProgress: (progress) => saveAggregates({ ...aggregates, progress }),

    async readAttempts(date) {
      const entries = await log.readDay(date);
      return entries.map(({ event }) => event).filter((event) => event.type === 'attempt');
    },
  };
}
