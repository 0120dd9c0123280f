import type { Voice } from '@ttobak/api';
import { Mutex } from 'async-mutex';
import { sortBy } from 'es-toolkit';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { AudioCache, PlaybackSpeed } from '../types';
import { deleteIfExists } from './deleteIfExists';

const MAX_ENTRY_COUNT = 500;
/** Eviction reads the date of every entry, so it frees a batch at a time. */
const RETAINED_FRACTION = 0.8;
const FILE_EXTENSIONS = { 'audio/mpeg': 'mp3', 'audio/wav': 'wav' };

/**
 * An entry is a directory with one audio file for each speed and a marker file. The marker holds
 * the audio's file extension. It is written last, so an interrupted write is a cache miss, and it
 * is rewritten on each hit, so its modification time is the time of last use.
 */
export function createAudioCache(maxEntryCount = MAX_ENTRY_COUNT): AudioCache {
  const mutex = new Mutex();

  return {
    get: (text, voice) =>
      mutex.runExclusive(async () => {
        const entry = await getEntryDirectory(text, voice);
        const marker = getMarkerFile(entry);
        if (!marker.exists) return null;

        const extension = await marker.text();
        const { normal, slow } = getAudioFiles(entry, extension);
        // The system may delete any file of the cache when storage runs low.
        if (!normal.exists || !slow.exists) return null;

        await marker.write(extension);
        return { normal: normal.uri, slow: slow.uri };
      }),

    set: (text, voice, audio) =>
      mutex.runExclusive(async () => {
        const entry = await getEntryDirectory(text, voice);
        entry.create({ intermediates: true, idempotent: true });
        const marker = getMarkerFile(entry);
        deleteIfExists(marker);

        const extension = FILE_EXTENSIONS[audio.mimeType];
        const { normal, slow } = getAudioFiles(entry, extension);
        await normal.write(audio.normalAudioBase64, { encoding: 'base64' });
        await slow.write(audio.slowAudioBase64, { encoding: 'base64' });
        await marker.write(extension);

        evictEntries(maxEntryCount);
        return { normal: normal.uri, slow: slow.uri };
      }),

    clear: () => mutex.runExclusive(() => deleteIfExists(getCacheDirectory())),
  };
}

function getCacheDirectory(): Directory {
  return new Directory(Paths.cache, 'modelAudio');
}

/** The name is a hash, so typed text never becomes part of a path. */
async function getEntryDirectory(text: string, voice: Voice): Promise<Directory> {
  const key = `${voice}:${text.normalize('NFC')}`;
  const hash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, key);
  return new Directory(getCacheDirectory(), hash);
}

function getMarkerFile(entry: Directory): File {
  return new File(entry, 'marker');
}

function getAudioFiles(entry: Directory, extension: string): Record<PlaybackSpeed, File> {
  return {
    normal: new File(entry, `normal.${extension}`),
    slow: new File(entry, `slow.${extension}`),
  };
}

function evictEntries(maxEntryCount: number): void {
  const entries = getCacheDirectory()
    .list()
    .filter((entry) => entry instanceof Directory);
  if (entries.length <= maxEntryCount) return;

  const datedEntries = entries.map((entry) => ({
    entry,
    lastUsedAtMs: getMarkerFile(entry).info().modificationTime ?? 0,
  }));
  const retainedCount = Math.ceil(maxEntryCount * RETAINED_FRACTION);
  for (const { entry } of sortBy(datedEntries, ['lastUsedAtMs']).slice(0, -retainedCount)) {
    entry.delete();
  }
}
