import { File } from 'expo-file-system';

import { deleteCacheFiles, listCacheFiles } from '../../tests/support/nativeAudio';
import { createAudioCache } from './audioCache';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digestStringAsync: async (algorithm, text) =>
    jest.requireActual('node:crypto').hash(algorithm, text),
}));

const audio = {
  normalAudioBase64: btoa('normal audio'),
  slowAudioBase64: btoa('slow audio'),
  mimeType: 'audio/mpeg',
};

beforeEach(deleteCacheFiles);

it('returns both speeds after a restart', async () => {
  await createAudioCache().set('안녕', 'female', audio);

  const uris = await createAudioCache().get('안녕', 'female');

  expect(await new File(uris.normal).text()).toBe('normal audio');
  expect(await new File(uris.slow).text()).toBe('slow audio');
});

it('keeps the voices separate', async () => {
  const cache = createAudioCache();
  await cache.set('안녕', 'female', audio);

  expect(await cache.get('안녕', 'male')).toBeNull();
});

it('finds decomposed text', async () => {
  const cache = createAudioCache();
  const uris = await cache.set('안녕', 'female', audio);

  expect(await cache.get('안녕'.normalize('NFD'), 'female')).toEqual(uris);
});

it('keeps typed text out of the path', async () => {
  const { normal } = await createAudioCache().set('../안녕?#', 'female', audio);

  expect(normal).toMatch(/\/modelAudio\/[0-9a-f]{64}\/normal\.mp3$/);
});

it('misses when the system has deleted one of the files', async () => {
  const cache = createAudioCache();
  const { slow } = await cache.set('안녕', 'female', audio);

  new File(slow).delete();

  expect(await cache.get('안녕', 'female')).toBeNull();
});

it('evicts the least recently used entry', async () => {
  const cache = createAudioCache(2);
  await cache.set('하나', 'female', audio);
  await cache.set('둘', 'female', audio);
  await cache.get('하나', 'female');

  await cache.set('셋', 'female', audio);

  expect(await cache.get('하나', 'female')).not.toBeNull();
  expect(await cache.get('둘', 'female')).toBeNull();
});

it('leaves no file when cleared during a write', async () => {
  const cache = createAudioCache();

  await Promise.all([cache.set('안녕', 'female', audio), cache.clear()]);

  expect(listCacheFiles()).toEqual([]);
});
