import { createFirestoreCounterStore } from './counterStore';

jest.mock('firebase-functions/logger');

test('a Firestore failure rejects with unavailable, so that no call goes uncounted', async () => {
  const auth = { request: () => Promise.reject(new Error('HTTP status 503')) };
  const counterStore = createFirestoreCounterStore({ origin: 'http://127.0.0.1', auth });

  await expect(counterStore.incrementCounters(['counter-id'], 1)).rejects.toMatchObject({
    code: 'unavailable',
  });
});
