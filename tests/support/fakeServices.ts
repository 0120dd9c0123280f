import { randomUUID } from 'node:crypto';

import { CHALLENGE_SENTENCE_COUNT, getTotalScore } from '@ttobak/api';
import type { AttemptScore, Entitlement, UserDocument } from '@ttobak/api';
import { analyzeText, type Phoneme } from '@ttobak/korean';
import { meanBy, range } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import { createFakeBilling } from '../../dev/fakeBilling';
import { createClock } from '../../services/clock';
import type {
  ApiClient,
  AudioUris,
  AuthUser,
  Clock,
  HapticFeedback,
  PermissionName,
  PermissionStatus,
  Reminder,
  Services,
} from '../../services/types';

export const TEST_USER: AuthUser = {
  uid: 'test-user',
  email: 'learner@example.com',
  displayName: 'Test Learner',
};

const SUBSCRIPTION_PERIOD_MS = 30 * 24 * 60 * 60 * 1000;

/** A complete reading of `text`. `phonemeScore` is one score for all phonemes, or a function. */
export function createAttemptScore(
  text: string,
  phonemeScore: number | ((phoneme: Phoneme) => number) = 90,
  fluency = 90,
): AttemptScore {
  const phonemes = analyzeText(text).phonemes.map((phoneme) => {
    const score = typeof phonemeScore === 'number' ? phonemeScore : phonemeScore(phoneme);
    const errorType = score < 60 ? ('distortion' as const) : ('none' as const);
    return { ...phoneme, score, errorType, recognizedJamo: null, isAttributed: true };
  });
  const accuracy = Math.round(meanBy(phonemes, ({ score }) => score));
  const completeness = 100;
  const total = getTotalScore({ accuracy, fluency, completeness });
  return { total, accuracy, fluency, completeness, phonemes, recognizedText: text };
}

/** Starts at local noon on Monday 4 January 2027, and moves only through `setNow`. */
function createFakeClock() {
  let now = new Date(2027, 0, 4, 12);
  return {
    ...createClock(() => now),
    setNow: (date: Date) => {
      now = date;
    },
  };
}

function createFakeAuth() {
  const auth = {
    currentUser: null as AuthUser | null,
    /** A user signs in, null cancels and an error refuses. */
    nextSignInResult: TEST_USER as AuthUser | Error | null,
    getCurrentUser: async () => auth.currentUser,
    signInWithGoogle: async () => {
      const result = auth.nextSignInResult;
      if (result instanceof Error) throw result;
      auth.currentUser = result ?? auth.currentUser;
      return result;
    },
    signOut: async () => {
      auth.currentUser = null;
    },
  };
  return auth;
}

function createFakeCollection<Document>() {
  const documents = new Map<string, Document>();
  return {
    documents,
    get: async (uid: string) => documents.get(uid) ?? null,
    set: async (uid: string, document: Document) => void documents.set(uid, document),
    delete: async (uid: string) => void documents.delete(uid),
  };
}

function createFakeBackend(clock: Clock) {
  const auth = createFakeAuth();
  const entitlements = createFakeCollection<Entitlement>();
  const userDocuments = createFakeCollection<UserDocument>();

  const api: ApiClient = {
    scoreAttempt: async ({ text }) => createAttemptScore(text),
    speak: async () => ({
      normalAudioBase64: btoa('normal'),
      slowAudioBase64: btoa('slow'),
      mimeType: 'audio/mpeg',
    }),
    dailySentences: async ({ date }) => ({
      sentences: range(1, CHALLENGE_SENTENCE_COUNT + 1).map((number) => ({
        id: `generated-${date}-${number}`,
        text: `${number}번 버스를 타요`,
        translations: {
          en: `I take bus ${number}`,
          'zh-Hans': `我坐${number}路公交车`,
          ja: `${number}番のバスに乗ります`,
          vi: `Tôi đi xe buýt số ${number}`,
        },
      })),
    }),
    verifyPurchase: async ({ purchaseToken }) => {
      const [, planId] = purchaseToken.split(':');
      const expiresAtMs = clock.getNow().getTime() + SUBSCRIPTION_PERIOD_MS;
      await entitlements.set(auth.currentUser.uid, { planId, expiresAtMs });
      return { status: 'active' };
    },
    deleteAccount: async () => {
      await entitlements.delete(auth.currentUser.uid);
      await userDocuments.delete(auth.currentUser.uid);
    },
  };
  return { auth, api, entitlements, userDocuments };
}

function createFakeRecorder() {
  const fileName = 'recording.m4a';
  const recorder = {
    files: new Set<string>(),
    isRecording: false,
    level: 0.5,
    prepare: async () => void recorder.files.add(fileName),
    start: async () => {
      recorder.files.add(fileName);
      recorder.isRecording = true;
    },
    getLevel: () => (recorder.isRecording ? recorder.level : 0),
    stop: async () => {
      if (!recorder.isRecording) throw new Error('stop was called without an active recording');
      deleteRecording();
      return btoa('recording');
    },
    discard: async () => deleteRecording(),
    deleteAllFiles: async () => {
      deleteRecording();
      recorder.files.clear();
    },
  };

  function deleteRecording() {
    recorder.isRecording = false;
    recorder.files.delete(fileName);
  }

  return recorder;
}

function createFakeAudioCache() {
  const files = new Map<string, AudioUris>();
  return {
    files,
    get: async (text: string, voice: string) => files.get(`${voice}/${text}`) ?? null,
    set: async (text: string, voice: string) => {
      const key = `${voice}/${text}`;
      const uris = { normal: `file:///${key}/normal.mp3`, slow: `file:///${key}/slow.mp3` };
      files.set(key, uris);
      return uris;
    },
    clear: async () => files.clear(),
  };
}

function createFakePlayer() {
  const player = {
    playedUris: [] as string[],
    stopCount: 0,
    play: async (uri: string) => void player.playedUris.push(uri),
    stop: () => {
      player.stopCount += 1;
    },
  };
  return player;
}

function createFakeStorage() {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => void items.set(key, value),
    getAllKeys: async () => [...items.keys()],
    multiRemove: async (keys: readonly string[]) => keys.forEach((key) => items.delete(key)),
  };
}

function createFakePermissions() {
  type Statuses = Record<PermissionName, PermissionStatus>;
  const permissions = {
    statuses: { microphone: 'granted', camera: 'granted', notifications: 'granted' } as Statuses,
    /** The learner's answer to the system prompt, which appears only while `undetermined`. */
    answers: { microphone: 'granted', camera: 'granted', notifications: 'granted' } as Statuses,
    openSettingsCount: 0,
    getStatus: async (name: PermissionName) => permissions.statuses[name],
    request: async (name: PermissionName) => {
      const { statuses, answers } = permissions;
      if (statuses[name] === 'undetermined') statuses[name] = answers[name];
      return statuses[name];
    },
    openSettings: async () => {
      permissions.openSettingsCount += 1;
    },
  };
  return permissions;
}

function createFakeNotifications() {
  const notifications = {
    reminders: [] as Reminder[],
    replaceReminders: async (reminders: Reminder[]) => {
      notifications.reminders = reminders;
    },
  };
  return notifications;
}

function createFakeSharing() {
  const sharing = {
    shareCount: 0,
    shareViewAsImage: async () => {
      sharing.shareCount += 1;
    },
  };
  return sharing;
}

function createFakeHaptics() {
  const playedFeedback: HapticFeedback[] = [];
  return { playedFeedback, play: (feedback: HapticFeedback) => void playedFeedback.push(feedback) };
}

/** In-memory services. Each exposes its state, for a test to set or to assert on. */
export function createFakeServices(overrides: Partial<Services> = {}) {
  const clock = createFakeClock();
  return {
    ...createFakeBackend(overrides.clock ?? clock),
    recorder: createFakeRecorder(),
    player: createFakePlayer(),
    audioCache: createFakeAudioCache(),
    storage: createFakeStorage(),
    permissions: createFakePermissions(),
    network: createStore(() => ({ isOnline: true })),
    appState: createStore(() => ({ isActive: true })),
    clock,
    ids: { createUuid: () => randomUUID() },
    billing: createFakeBilling(randomUUID),
    notifications: createFakeNotifications(),
    sharing: createFakeSharing(),
    haptics: createFakeHaptics(),
    locale: { getLanguageTags: () => ['en-GB'] },
    ...overrides,
  };
}
