import type { Page, Route } from '@playwright/test';
import { mapValues } from 'es-toolkit';

import { TEST_USER } from '../support/fakeServices';
import type { FakeServices } from '../support/profiles';

const TOKEN_LIFETIME_SECONDS = 3600;
const SERVER_TIME = '2027-01-01T00:00:00Z';

function fulfillJson(route: Route, json: unknown) {
  return route.fulfill({ json, headers: { 'access-control-allow-origin': '*' } });
}

/** Unsigned, as the Auth emulator's tokens are. */
function createIdToken() {
  const parts = [{ alg: 'none' }, { sub: TEST_USER.uid, iat: 0, exp: TOKEN_LIFETIME_SECONDS }];
  return `${parts.map((part) => Buffer.from(JSON.stringify(part)).toString('base64url')).join('.')}.`;
}

/** Every sign-in yields `TEST_USER`. */
async function routeAuth(page: Page, services: FakeServices) {
  const { uid: localId, email, displayName } = TEST_USER;
  await page.route(/accounts:signInWithIdp/, (route) => {
    services.auth.currentUser = TEST_USER;
    return fulfillJson(route, {
      localId,
      idToken: createIdToken(),
      refreshToken: 'test-refresh-token',
      expiresIn: String(TOKEN_LIFETIME_SECONDS),
    });
  });
  await page.route(/accounts:lookup/, (route) =>
    fulfillJson(route, { users: [{ localId, email, displayName }] }),
  );
}

/** Reads come from `services`. Writes succeed and are discarded. */
async function routeFirestore(page: Page, services: FakeServices) {
  const collections = { users: services.userDocuments, entitlements: services.entitlements };

  await page.route(/documents:batchGet/, async (route) => {
    const [name] = route.request().postDataJSON().documents;
    const [collectionName, uid] = name.split('/').slice(-2);
    const data = await collections[collectionName].get(uid);
    if (!data) return fulfillJson(route, [{ missing: name, readTime: SERVER_TIME }]);

    const fields = mapValues(data, (value) =>
      typeof value === 'number' ? { integerValue: String(value) } : { stringValue: value },
    );
    return fulfillJson(route, [{ found: { name, fields, updateTime: SERVER_TIME } }]);
  });
  await page.route(/documents:commit/, (route) => fulfillJson(route, { commitTime: SERVER_TIME }));
}

/** Answers the page's Auth and Firestore requests, so that no emulator is needed. */
export async function routeFirebase(page: Page, services: FakeServices) {
  await routeAuth(page, services);
  await routeFirestore(page, services);
}
