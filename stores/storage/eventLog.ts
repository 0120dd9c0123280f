import { sortBy } from 'es-toolkit';

import { encodeLogEntry, type LogEntry, logPageSchema } from './logPageSchema';
import type { RecordStorage } from './recordStorage';

export const LOG_PREFIX = 'log/';
/** Android cannot read a value above about 2 MB, so a long day continues on another page. */
const MAX_PAGE_ENTRY_COUNT = 50;

/** An append-only log of a profile's events, stored by date. */
export interface EventLog {
  readDay: (date: string) => Promise<LogEntry[]>;
  readAll: () => Promise<LogEntry[]>;
  append: (entry: LogEntry) => Promise<void>;
}

interface Page {
  date: string;
  index: number;
  entries: LogEntry[];
}

function getPageName(date: string, index: number): string {
  return `${LOG_PREFIX}${date}/${index}`;
}

export function createEventLog(storage: RecordStorage): EventLog {
  let lastWrittenPage: Page | null = null;

  /** An unreadable page counts as empty. */
  async function readPages(date: string): Promise<Page[]> {
    const pages: Page[] = [];
    for (let index = 0; ; index += 1) {
      const entries = await storage.read(getPageName(date, index), logPageSchema);
      if (entries === undefined) return pages;
      pages.push({ date, index, entries: entries ?? [] });
    }
  }

  async function getWritablePage(date: string): Promise<Page> {
    const page = lastWrittenPage?.date === date ? lastWrittenPage : (await readPages(date)).at(-1);
    if (!page) return { date, index: 0, entries: [] };
    const isFull = page.entries.length >= MAX_PAGE_ENTRY_COUNT;
    return isFull ? { date, index: page.index + 1, entries: [] } : page;
  }

  return {
    async readDay(date) {
      const pages = await readPages(date);
      return pages.flatMap(({ entries }) => entries);
    },

    async readAll() {
      const names = await storage.listNames();
      const entries: LogEntry[] = [];
      for (const pageName of names.filter((name) => name.startsWith(LOG_PREFIX))) {
        entries.push(...((await storage.read(pageName, logPageSchema)) ?? []));
      }
      return sortBy(entries, ['sequence']);
    },

    async append(entry) {
      // An invalid entry would make its whole page unreadable.
      logPageSchema.parse([encodeLogEntry(entry)]);
      const page = await getWritablePage(entry.event.date);
      const entries = [...page.entries, entry];
      await storage.write(getPageName(page.date, page.index), entries.map(encodeLogEntry));
      lastWrittenPage = { ...page, entries };
    },
  };
}
