import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { FUNCTIONS_REGION } from '@ttobak/api';

const { FIREBASE_AUTH_EMULATOR_HOST, FUNCTIONS_EMULATOR_HOST, GCLOUD_PROJECT } = process.env;

async function postJson(url, body, headers = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return response.json();
}

/** Signs in to a new Google account, and resolves with its `uid` and `idToken`. */
export async function createUser() {
  const googleIdToken = JSON.stringify({ sub: randomUUID() });
  const { localId, idToken } = await postJson(
    `http://${FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1/accounts:signInWithIdp?key=test`,
    {
      requestUri: 'http://localhost',
      postBody: String(new URLSearchParams({ providerId: 'google.com', id_token: googleIdToken })),
      returnSecureToken: true,
    },
  );
  return { uid: localId, idToken };
}

/** Resolves with the callable protocol's response body: `{ result }` or `{ error }`. */
export function callFunction(functionName, data, { idToken, forwardedFor } = {}) {
  return postJson(
    `http://${FUNCTIONS_EMULATOR_HOST}/${GCLOUD_PROJECT}/${FUNCTIONS_REGION}/${functionName}`,
    { data },
    {
      ...(idToken && { Authorization: `Bearer ${idToken}` }),
      ...(forwardedFor && { 'X-Forwarded-For': forwardedFor }),
    },
  );
}

export function getStatus(responseBody) {
  return 'result' in responseBody ? 'OK' : responseBody.error.status;
}

export function createScoreAttemptRequest(overrides = {}) {
  return {
    itemId: 'search',
    text: '감사합니다',
    audioBase64: readFileSync('tests/fixtures/synthetic-gamsahamnida.m4a', 'base64'),
    installId: randomUUID(),
    ...overrides,
  };
}

export function createSpeakRequest(overrides = {}) {
  return { text: '감사합니다', voice: 'female', installId: randomUUID(), ...overrides };
}
