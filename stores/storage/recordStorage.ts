import { Mutex } from 'async-mutex';
import { attempt } from 'es-toolkit';
import { z } from 'zod';

import type { Services } from '../../services/types';

const FORMAT_VERSION = 1;
const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

export type StorageServices = Pick<Services, 'storage' | 'ids'>;

/** Versioned, validated JSON records under one key prefix. */
export interface RecordStorage {
  /** Resolves with undefined for a missing record, and with null for an unreadable one. */
  read: <Value>(name: string, schema: z.ZodType<Value>) => Promise<Value | null | undefined>;
  /** Copies an unreadable value to a backup key before replacing it. */
  write: (name: string, data: unknown) => Promise<void>;
  listNames: () => Promise<string[]>;
  /** Runs tasks one at a time. After `close`, resolves with undefined without running `task`. */
  runExclusive: <Result>(task: () => Promise<Result>) => Promise<Result | undefined>;
  /** Resolves once the tasks that are already queued have finished. */
  close: () => Promise<void>;
  isClosed: () => boolean;
}

export async function listKeys({ storage }: StorageServices, prefix: string): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}

export function createRecordStorage(services: StorageServices, prefix: string): RecordStorage {
  const { storage, ids } = services;
  const mutex = new Mutex();
  const unreadableValues = new Map<string, string>();
  let isClosed = false;

  return {
    async read(name, schema) {
      const json = await storage.getItem(prefix + name);
      if (json === null) return undefined;
      const [error, value] = attempt(() =>
        schema.parse(envelopeSchema.parse(JSON.parse(json)).data),
      );
      if (error) unreadableValues.set(name, json);
      return value;
    },

    async write(name, data) {
      const unreadableValue = unreadableValues.get(name);
      if (unreadableValue !== undefined) {
        await storage.setItem(`${prefix}backup/${name}/${ids.createUuid()}`, unreadableValue);
        unreadableValues.delete(name);
      }
      await storage.setItem(prefix + name, JSON.stringify({ version: FORMAT_VERSION, data }));
    },

    async listNames() {
      const keys = await listKeys(services, prefix);
      return keys.map((key) => key.slice(prefix.length));
    },

    runExclusive: (task) => mutex.runExclusive(() => (isClosed ? undefined : task())),

    close: () =>
      mutex.runExclusive(() => {
        isClosed = true;
      }),

    isClosed: () => isClosed,
  };
}
