import { setImmediate } from 'node:timers/promises';

import { parseISO } from 'date-fns/parseISO';

import { createSessionStore } from '../../stores/sessionStore';
import { createAttemptScore, createFakeServices } from './fakeServices';
import { createItem } from './progressBuilders';

/** Starts the stores as the app does at launch. Passing the same `services` again is a restart. */
export async function launchApp(services = createFakeServices()) {
  const session = createSessionStore(services);
  await session.getState().restoreSession();
  await session.getState().stores?.progress.getState().refreshToday();
  return {
    services,
    get session() {
      return session.getState();
    },
    get progressState() {
      return this.session.stores.progress.getState();
    },
    get progress() {
      return this.progressState.progress;
    },
    get preferences() {
      return this.session.stores.preferences.getState();
    },
    get entitlement() {
      return this.session.stores.entitlement.getState();
    },
  };
}

export async function launchGuest(services = createFakeServices()) {
  const app = await launchApp(services);
  await app.session.continueAsGuest();
  await app.progressState.completeOnboarding();
  return app;
}

export async function launchAccount(services = createFakeServices()) {
  const app = await launchApp(services);
  await app.session.signInWithGoogle();
  await app.progressState.completeOnboarding();
  return app;
}

/** Records a free attempt that is worth 9 XP. */
export function recordAttempt({ progressState }, text = '물 주세요') {
  return progressState.recordAttempt(createItem(text), createAttemptScore(text), { kind: 'free' });
}

/** Moves the clock to the ISO 8601 `time`, and refreshes as the app does on foreground. */
export async function moveClock(app, time: string) {
  app.services.clock.setNow(parseISO(time));
  await app.progressState.refreshToday();
}

/** Fails every write after the next `successCount`. Returns a function that ends the failures. */
export function failWrites({ storage }, successCount = 0) {
  const { setItem } = storage;
  let writeCount = 0;
  storage.setItem = async (key, value) => {
    writeCount += 1;
    if (writeCount > successCount) throw new Error('Disk full');
    await setItem(key, value);
  };
  return () => {
    storage.setItem = setItem;
  };
}

export function flushPromises() {
  return setImmediate();
}
