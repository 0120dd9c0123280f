import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { FUNCTIONS_REGION } from '@ttobak/api';

const AUTH_URL = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com`;
const FUNCTIONS_URL = `http://${process.env.FUNCTIONS_EMULATOR_HOST}/${process.env.GCLOUD_PROJECT}`;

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
  const { localId, idToken } = await postJson(`${AUTH_URL}/v1/accounts:signInWithIdp?key=test`, {
    requestUri: 'http://localhost',
    postBody: String(new URLSearchParams({ providerId: 'google.com', id_token: googleIdToken })),
    returnSecureToken: true,
  });
  return { uid: localId, idToken };
}

/** Resolves with the callable protocol's response body: `{ result }` or `{ error }`. */
export function callFunction(functionName, data, { idToken, forwardedFor } = {}) {
  return postJson(
    `${FUNCTIONS_URL}/${FUNCTIONS_REGION}/${functionName}`,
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
