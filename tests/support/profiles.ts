import { addDays } from 'date-fns/addDays';

import { loadProfileFixture, type ProfileFixtureName } from '../../dev/profileFixtures';
import { createSimulatedLearner, type SimulatedLearner } from '../../dev/simulatedLearner';
import type { Preferences } from '../../domain/preferences';
import type { Stores } from '../../stores/createStores';
import { createSessionStore } from '../../stores/sessionStore';
import type { createFakeServices } from './fakeServices';

export type FakeServices = ReturnType<typeof createFakeServices>;

interface ProfileTools {
  services: FakeServices;
  stores: Stores;
  learner: SimulatedLearner;
  /** Moves the clock forward and opens the app on that day. */
  advanceDays: (dayCount: number) => Promise<void>;
}

export interface ProfileOptions {
  /** `none` is a fresh install. The default is `new`: an onboarded guest without progress. */
  fixture?: ProfileFixtureName | 'none';
  preferences?: Partial<Preferences>;
  /** Adds to the fixture through the real stores. */
  addHistory?: (tools: ProfileTools) => Promise<void>;
}

/** Writes a guest profile to `services.storage`. */
export async function prepareProfile(
  services: FakeServices,
  { fixture = 'new', preferences = {}, addHistory }: ProfileOptions,
) {
  if (fixture === 'none') return;
  await loadProfileFixture(services, fixture);
  const session = createSessionStore(services);
  await session.getState().restoreSession();
  const { stores } = session.getState();
  await stores.preferences.getState().updatePreferences(preferences);

  async function advanceDays(dayCount: number) {
    services.clock.setNow(addDays(services.clock.getNow(), dayCount));
    await stores.progress.getState().refreshToday();
  }
  await addHistory?.({
    services,
    stores,
    learner: createSimulatedLearner(stores.progress),
    advanceDays,
  });
}
