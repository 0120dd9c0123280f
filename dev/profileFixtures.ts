import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import { range } from 'es-toolkit';

import type { GameResult } from '../domain/events';
import { countDonePlanSteps } from '../domain/weeklyPlan';
import { createClock } from '../services/clock';
import type { Services } from '../services/types';
import { createStores, type Stores } from '../stores/createStores';
import { createDeviceRecord } from '../stores/storage/deviceRecord';
import { deleteProfile, GUEST_PROFILE_ID } from '../stores/storage/profiles';
import { createMemoryStorage } from './memoryStorage';
import { createSimulatedLearner } from './simulatedLearner';

export type ProfileFixtureName = 'new' | 'day7' | 'day30';

/** Days are numbered from 0 at onboarding. */
interface History {
  todayIndex: number;
  missedDays: number[];
  /** A lesson without `itemCount` finishes its unit. */
  lessons: { day: number; unitId: string; itemCount?: number }[];
}

const HISTORIES: Record<Exclude<ProfileFixtureName, 'new'>, History> = {
  day7: {
    todayIndex: 7,
    missedDays: [2],
    lessons: [
      { day: 0, unitId: 'course-1' },
      { day: 1, unitId: 'course-2' },
      { day: 3, unitId: 'stage-1', itemCount: 18 },
      { day: 4, unitId: 'course-3' },
      { day: 5, unitId: 'stage-2', itemCount: 6 },
      { day: 7, unitId: 'course-4', itemCount: 4 },
    ],
  },
  day30: {
    todayIndex: 30,
    missedDays: [8, 9, 19],
    lessons: [
      ...range(5).map((day) => ({ day, unitId: `course-${day + 1}` })),
      ...range(10, 16).map((day) => ({ day, unitId: 'stage-1', itemCount: 12 })),
      { day: 21, unitId: 'stage-2', itemCount: 9 },
      { day: 24, unitId: 'theme-cafe', itemCount: 10 },
      { day: 27, unitId: 'stage-2', itemCount: 9 },
      { day: 29, unitId: 'stage-3', itemCount: 6 },
    ],
  },
};

const GAME_RESULTS: GameResult[] = [
  { game: 'shooter', score: 1240, passedCount: 15 },
  { game: 'cards', score: 540, passedCount: 6 },
  { game: 'speed', score: 1410, passedCount: 17 },
];
const RECENT_SEARCHES = ['맛있게 드세요', '딸기 주스 주세요'];
const IMPROVEMENT_PER_DAY = 0.6;
const TODAY_ITEM_COUNT = 2;

/** Leaves today's challenge and this week's plan partly done. */
async function playHistory(
  stores: Stores,
  history: History,
  setDay: (day: number) => void,
): Promise<void> {
  const { getState } = stores.progress;
  const learner = createSimulatedLearner(stores.progress);
  for (const day of range(history.todayIndex + 1)) {
    if (history.missedDays.includes(day)) continue;
    setDay(day);
    learner.setImprovement(day * IMPROVEMENT_PER_DAY);
    await getState().refreshToday();
    for (const { unitId, itemCount } of history.lessons.filter((lesson) => lesson.day === day)) {
      await learner.practiseUnit(unitId, itemCount);
    }
    await learner.practiseChallenge(day === history.todayIndex ? TODAY_ITEM_COUNT : undefined);
    if (countDonePlanSteps(getState().progress.weeklyPlan) === 0) await learner.practisePlanStep();
  }
  await learner.practisePlanStep(TODAY_ITEM_COUNT);
  for (const result of GAME_RESULTS) await getState().recordGameResult(result);
  for (const text of RECENT_SEARCHES) await getState().addRecentSearch(text);
}

/** Plays offline and in memory, and returns the resulting storage items. */
async function createFixtureItems(
  services: Services,
  name: ProfileFixtureName,
): Promise<Map<string, string>> {
  const history = name === 'new' ? null : HISTORIES[name];
  const items = new Map<string, string>();
  const realNow = services.clock.getNow();
  let now = realNow;

  function setDay(day: number): void {
    const dayOffset = day - (history?.todayIndex ?? 0);
    now = dayOffset === 0 ? realNow : set(addDays(realNow, dayOffset), { hours: 19, minutes: day });
  }

  setDay(0);
  const simulatedServices: Services = {
    ...services,
    clock: createClock(() => now),
    storage: createMemoryStorage(items),
    network: { ...services.network, getState: () => ({ isOnline: false }) },
  };
  const stores = await createStores(simulatedServices, GUEST_PROFILE_ID, services.ids.createUuid());
  await stores.progress.getState().completeOnboarding();
  if (history) await playHistory(stores, history, setDay);
  return items;
}

/** Replaces the guest profile and makes it the active one. The app must then restore its session. */
export async function loadProfileFixture(
  services: Services,
  name: ProfileFixtureName,
): Promise<void> {
  const items = await createFixtureItems(services, name);
  await services.auth.signOut();
  await deleteProfile(services, GUEST_PROFILE_ID);
  await Promise.all([...items].map(([key, value]) => services.storage.setItem(key, value)));
  await createDeviceRecord(services).update({ isGuestActive: true });
}
