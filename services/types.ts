import type {
  DailySentencesRequest,
  DailySentencesResponse,
  Entitlement,
  PlanId,
  ScoreAttemptRequest,
  ScoreAttemptResponse,
  SpeakRequest,
  SpeakResponse,
  UserDocument,
  VerifyPurchaseRequest,
  VerifyPurchaseResponse,
  Voice,
} from '@ttobak/api';
import type { RefObject } from 'react';
import type { ViewInstance } from 'react-native';

type Unsubscribe = () => void;

export interface AuthUser {
  uid: string;
  email: string | null;
  displayName: string | null;
}

export interface Auth {
  /** Resolves from the persisted session, also offline. */
  getCurrentUser: () => Promise<AuthUser | null>;
  /** Resolves with null when the learner cancels, and rejects when sign-in is refused. */
  signInWithGoogle: () => Promise<AuthUser | null>;
  signOut: () => Promise<void>;
}

/** Every method rejects with an `ApiError`, at the latest after `CALL_TIMEOUT_MS`. */
export interface ApiClient {
  scoreAttempt: (request: ScoreAttemptRequest) => Promise<ScoreAttemptResponse>;
  speak: (request: SpeakRequest) => Promise<SpeakResponse>;
  dailySentences: (request: DailySentencesRequest) => Promise<DailySentencesResponse>;
  verifyPurchase: (request: VerifyPurchaseRequest) => Promise<VerifyPurchaseResponse>;
  deleteAccount: () => Promise<void>;
}

export interface Recorder {
  /** Makes the next `start` immediate. Does nothing when already prepared. */
  prepare: () => Promise<void>;
  /** Prepares if necessary, and resolves once audio is being captured. */
  start: () => Promise<void>;
  /** The current input level, from 0 to 1. */
  getLevel: () => number;
  /** Resolves with the audio as Base64. The file is deleted before the promise settles. */
  stop: () => Promise<string>;
  /** Releases the microphone and deletes the active or prepared recording. */
  discard: () => Promise<void>;
  /** Deletes the files that a terminated process left behind. */
  deleteAllFiles: () => Promise<void>;
}

export interface Player {
  /** Replaces any current playback, and resolves when this one ends or is stopped. */
  play: (uri: string) => Promise<void>;
  stop: () => void;
}

export type PlaybackSpeed = 'normal' | 'slow';
export type AudioUris = Record<PlaybackSpeed, string>;

/** Bounded in size: the least recently used entries are evicted. */
export interface AudioCache {
  get: (text: string, voice: Voice) => Promise<AudioUris | null>;
  set: (text: string, voice: Voice, audio: SpeakResponse) => Promise<AudioUris>;
  clear: () => Promise<void>;
}

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
}

export type PermissionName = 'microphone' | 'camera' | 'notifications';
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Permissions {
  getStatus: (name: PermissionName) => Promise<PermissionStatus>;
  request: (name: PermissionName) => Promise<PermissionStatus>;
  openSettings: () => Promise<void>;
}

/** A value that changes outside React, in the shape that `useSyncExternalStore` takes. */
interface Observable<Value> {
  getState: () => Value;
  subscribe: (listener: (value: Value) => void) => Unsubscribe;
}

export interface Clock {
  getNow: () => Date;
  /** The calendar date in the device's time zone, as `YYYY-MM-DD`. */
  getToday: () => string;
}

export interface BillingPlan {
  planId: PlanId;
  /** Formatted by the store, in the learner's currency. */
  displayPrice: string;
}

export type Purchase = VerifyPurchaseRequest;

type BillingStatus =
  { isAvailable: false } | { isAvailable: true; plans: BillingPlan[]; purchases: Purchase[] };

type PurchaseOutcome =
  { status: 'purchased'; purchase: Purchase } | { status: 'pending' | 'cancelled' };

/** Each method rejects when the store reports a failure. */
export interface Billing {
  getStatus: () => Promise<BillingStatus>;
  purchase: (planId: PlanId) => Promise<PurchaseOutcome>;
  restore: () => Promise<Purchase[]>;
}

export interface UserDocuments {
  get: (uid: string) => Promise<UserDocument | null>;
  set: (uid: string, document: UserDocument) => Promise<void>;
  delete: (uid: string) => Promise<void>;
}

export interface Reminder {
  date: Date;
  title: string;
  body: string;
}

export type HapticFeedback = 'selection' | 'impact' | 'success' | 'error';

/** Everything outside the app's own code. An entry point builds it and passes it to `App`. */
export interface Services {
  auth: Auth;
  api: ApiClient;
  recorder: Recorder;
  player: Player;
  audioCache: AudioCache;
  storage: KeyValueStorage;
  permissions: Permissions;
  network: Observable<{ isOnline: boolean }>;
  appState: Observable<{ isActive: boolean }>;
  clock: Clock;
  ids: { createUuid: () => string };
  billing: Billing;
  entitlements: { get: (uid: string) => Promise<Entitlement | null> };
  userDocuments: UserDocuments;
  /** `replaceReminders` cancels every scheduled reminder, then schedules the given ones. */
  notifications: { replaceReminders: (reminders: Reminder[]) => Promise<void> };
  sharing: { shareViewAsImage: (viewRef: RefObject<ViewInstance | null>) => Promise<void> };
  haptics: { play: (feedback: HapticFeedback) => void };
  /** BCP 47 tags, most preferred first. */
  locale: { getLanguageTags: () => string[] };
}
