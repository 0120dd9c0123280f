import { CALL_TIMEOUT_MS } from '@ttobak/api';
import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { Platform } from 'react-native';

import appConfig from '../app.json';
import { createFakeServices } from '../tests/support/fakeServices';
import { readConfig } from './config';
import { createApiClient } from './firebase/apiClient';
import { createAuth } from './firebase/auth';
import { createEntitlements, createUserDocuments } from './firebase/documents';
import { initializeFirebase } from './firebase/firebase';
import { requestGoogleIdToken } from './googleSignIn';

jest.mock('expo-auth-session', () => ({
  AuthRequest: jest.fn(),
  Prompt: { SelectAccount: 'select_account' },
  exchangeCodeAsync: jest.fn(),
}));

const USER = { uid: 'user-1', email: 'learner@example.com', displayName: 'Test Learner' };
const ID_TOKEN = `header.${btoa(JSON.stringify({ sub: USER.uid }))}.signature`;

// The real Firebase SDK runs in these tests, and only `fetch` is replaced.
let firebase;

beforeEach(() => {
  globalThis.fetch = jest.fn().mockRejectedValue(new TypeError('Network request failed'));
  firebase = initializeFirebase({ projectId: 'demo-test', apiKey: 'key' }, inMemoryPersistence);
});

afterEach(async () => {
  jest.useRealTimers();
  await firebase.auth.signOut();
  await deleteApp(firebase.auth.app);
});

function queueResponse(body, status = 200) {
  fetch.mockResolvedValueOnce(new Response(JSON.stringify(body), { status }));
}

function getLastRequest() {
  const [url, options] = fetch.mock.lastCall;
  return { ...options, url, body: JSON.parse(options.body) };
}

async function signIn(storage = createFakeServices().storage) {
  const { uid: localId, email, displayName } = USER;
  queueResponse({ localId, idToken: ID_TOKEN, refreshToken: 'refresh', expiresIn: '3600' });
  queueResponse({ users: [{ localId, email, displayName }] });
  const auth = createAuth(firebase.auth, async () => 'google-id-token', storage);
  return { auth, user: await auth.signInWithGoogle() };
}

describe('API client', () => {
  const request = { itemId: 'item', text: '안녕', audioBase64: 'AAAA', installId: 'install' };

  function scoreAttempt(extraFields = {}) {
    return createApiClient(firebase.functions).scoreAttempt({ ...request, ...extraFields });
  }

  it('calls the function in its region', async () => {
    queueResponse({ result: { error: 'silence' } });

    expect(await scoreAttempt()).toEqual({ error: 'silence' });
    expect(getLastRequest().url).toBe(
      'https://asia-northeast3-demo-test.cloudfunctions.net/scoreAttempt',
    );
  });

  it('sends the ID token of a signed-in user', async () => {
    await signIn();
    queueResponse({ result: null });

    await createApiClient(firebase.functions).deleteAccount();

    expect(getLastRequest().headers.Authorization).toBe(`Bearer ${ID_TOKEN}`);
  });

  it('omits an undefined field', async () => {
    queueResponse({ result: { error: 'silence' } });

    await scoreAttempt({ isSoundLesson: undefined });

    expect(getLastRequest().body).toEqual({ data: request });
  });

  it.each([
    [400, 'INVALID_ARGUMENT', 'invalidArgument'],
    [401, 'UNAUTHENTICATED', 'unauthenticated'],
    [409, 'ALREADY_EXISTS', 'alreadyExists'],
    [429, 'RESOURCE_EXHAUSTED', 'quotaExceeded'],
    [500, 'INTERNAL', 'unavailable'],
    [504, 'DEADLINE_EXCEEDED', 'timeout'],
  ])('converts %i %s to %s', async (httpStatus, status, code) => {
    queueResponse({ error: { status } }, httpStatus);

    await expect(scoreAttempt()).rejects.toMatchObject({ name: 'ApiError', code });
  });

  it('converts a network failure to unavailable', async () => {
    await expect(scoreAttempt()).rejects.toMatchObject({ code: 'unavailable' });
  });

  it('rejects a malformed response', async () => {
    queueResponse({ result: { total: 101 } });

    await expect(scoreAttempt()).rejects.toMatchObject({ code: 'unavailable' });
  });

  it('aborts the upload at the timeout', async () => {
    jest.useFakeTimers();
    fetch.mockReturnValueOnce(new Promise(() => {}));
    const failure = scoreAttempt().catch((error) => error);

    await jest.advanceTimersByTimeAsync(CALL_TIMEOUT_MS);

    expect(await failure).toMatchObject({ code: 'timeout' });
    expect(getLastRequest().signal.aborted).toBe(true);
  });
});

describe('auth', () => {
  async function getUserOnStalledConnection(storage) {
    jest.useFakeTimers();
    const stalledAuth = { authStateReady: () => new Promise(() => {}) };
    const user = createAuth(stalledAuth, jest.fn(), storage).getCurrentUser();
    await jest.runOnlyPendingTimersAsync();
    return user;
  }

  it('exchanges the Google ID token for a user', async () => {
    const { user } = await signIn();

    expect(user).toEqual(USER);
    expect(fetch.mock.calls[0][1].body).toContain('id_token=google-id-token');
  });

  it('resolves with null when the learner cancels', async () => {
    const auth = createAuth(firebase.auth, async () => null, createFakeServices().storage);

    expect(await auth.signInWithGoogle()).toBeNull();
  });

  it('rejects when Firebase refuses the token', async () => {
    queueResponse({ error: { message: 'INVALID_IDP_RESPONSE' } }, 400);
    const auth = createAuth(firebase.auth, async () => 'token', createFakeServices().storage);

    await expect(auth.signInWithGoogle()).rejects.toThrow('auth/invalid-credential');
  });

  it('has no user after sign-out', async () => {
    const { auth } = await signIn();

    await auth.signOut();

    expect(await auth.getCurrentUser()).toBeNull();
  });

  it('launches with the last user on a stalled connection', async () => {
    const { storage } = createFakeServices();
    await signIn(storage);

    expect(await getUserOnStalledConnection(storage)).toEqual(USER);
  });

  it('launches without a user on a stalled connection after sign-out', async () => {
    const { storage } = createFakeServices();
    const { auth } = await signIn(storage);
    await auth.signOut();

    expect(await getUserOnStalledConnection(storage)).toBeNull();
  });
});

describe('Firestore documents', () => {
  const rootPath = 'projects/demo-test/databases/(default)/documents';
  const time = '2027-01-04T00:00:00Z';

  it('reads an entitlement', async () => {
    const fields = {
      planId: { stringValue: 'ttobak_plus_yearly' },
      expiresAtMs: { integerValue: '1800000000000' },
    };
    const name = `${rootPath}/entitlements/user-1`;
    queueResponse([{ found: { name, fields, createTime: time, updateTime: time } }]);

    expect(await createEntitlements(firebase).get('user-1')).toEqual({
      planId: 'ttobak_plus_yearly',
      expiresAtMs: 1_800_000_000_000,
    });
  });

  it('reads a missing document as null', async () => {
    queueResponse([{ missing: `${rootPath}/users/user-1`, readTime: time }]);

    expect(await createUserDocuments(firebase).get('user-1')).toBeNull();
  });

  it("writes the user's preferences", async () => {
    queueResponse({ commitTime: time });
    const preferences = { uiLang: 'en', nativeLang: 'vi', voice: 'male', theme: 'dark' };

    await createUserDocuments(firebase).set('user-1', preferences);

    expect(getLastRequest().body.writes[0].update).toMatchObject({
      name: `${rootPath}/users/user-1`,
      fields: { nativeLang: { stringValue: 'vi' } },
    });
  });

  it("deletes the user's document", async () => {
    queueResponse({ commitTime: time });

    await createUserDocuments(firebase).delete('user-1');

    expect(getLastRequest().body.writes).toEqual([{ delete: `${rootPath}/users/user-1` }]);
  });
});

describe('Google sign-in', () => {
  function completePrompt(result) {
    AuthRequest.mockReturnValue({ codeVerifier: 'verifier', promptAsync: async () => result });
    return requestGoogleIdToken({ ios: 'ios-client', android: 'android-client' });
  }

  it("exchanges the code with the platform's client id and the PKCE verifier", async () => {
    exchangeCodeAsync.mockResolvedValue({ idToken: 'id-token' });

    expect(await completePrompt({ type: 'success', params: { code: 'code' } })).toBe('id-token');
    expect(exchangeCodeAsync.mock.lastCall[0]).toEqual({
      clientId: `${Platform.OS}-client`,
      redirectUri: `${appConfig.expo.scheme}:/oauthredirect`,
      code: 'code',
      extraParams: { code_verifier: 'verifier' },
    });
  });

  it.each(['cancel', 'dismiss'])('resolves with null on %s', async (type) => {
    expect(await completePrompt({ type })).toBeNull();
  });

  it('rejects when Google refuses', async () => {
    const result = { type: 'error', error: { code: 'access_denied' } };

    await expect(completePrompt(result)).rejects.toThrow('access_denied');
  });

  it('rejects when the code exchange fails', async () => {
    exchangeCodeAsync.mockRejectedValue(new Error('invalid_grant'));

    await expect(completePrompt({ type: 'success', params: {} })).rejects.toThrow('invalid_grant');
  });
});

describe('configuration', () => {
  beforeEach(() => {
    Object.assign(process.env, {
      EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
      EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
      EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
      EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'ios-client',
      EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: 'android-client',
    });
  });

  it('reads every variable', () => {
    expect(readConfig()).toEqual({
      firebase: { apiKey: 'key', projectId: 'project', appId: 'app' },
      googleClientIds: { ios: 'ios-client', android: 'android-client' },
    });
  });

  it('names each missing or empty variable', () => {
    delete process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
    process.env.EXPO_PUBLIC_FIREBASE_APP_ID = '';

    expect(readConfig).toThrow(': EXPO_PUBLIC_FIREBASE_API_KEY, EXPO_PUBLIC_FIREBASE_APP_ID.');
  });
});
