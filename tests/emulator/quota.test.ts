import { randomUUID } from 'node:crypto';

import { millisecondsInDay } from 'date-fns/constants';
import { range } from 'es-toolkit';
import { getFirestore } from 'firebase-admin/firestore';

import { fieldOverrides } from '../../firestore.indexes.json';
import { startAzureServer } from '../support/azureServer';
import { deleteQuotaCounters, setUpAdminApp } from './admin';
import { callFunction, createSpeakRequest, createUser, getStatus } from './client';
import { AZURE_KEY, LOOPBACK_PORTS, LOOPBACK_QUOTA_LIMITS } from './loopbackConfig';

const { perCaller, perPlusAccount, perAddress } = LOOPBACK_QUOTA_LIMITS;

let azureServer;

setUpAdminApp();
beforeAll(async () => {
  azureServer = await startAzureServer({ port: LOOPBACK_PORTS.azure, key: AZURE_KEY });
});
beforeEach(deleteQuotaCounters);
afterAll(() => azureServer.close());

async function callSpeak({ installId = randomUUID(), ...options }) {
  return getStatus(
    await callFunction('loopback-speak', createSpeakRequest({ installId }), options),
  );
}

async function expectCallLimit(limit, getCaller) {
  const statuses = [];
  for (const callIndex of range(limit + 1)) statuses.push(await callSpeak(getCaller(callIndex)));
  expect(statuses).toEqual([...Array(limit).fill('OK'), 'RESOURCE_EXHAUSTED']);
}

async function createSubscriber(expiresAtMs) {
  const user = await createUser();
  const entitlement = { planId: 'ttobak_plus_monthly', expiresAtMs };
  await getFirestore().doc(`entitlements/${user.uid}`).set(entitlement);
  return user;
}

async function readCounters() {
  const { docs } = await getFirestore().collection('quotaCounters').get();
  return docs.map((document) => ({ id: document.id, ...document.data() }));
}

test('a guest is limited by install id', async () => {
  const installId = randomUUID();

  await expectCallLimit(perCaller, () => ({ installId }));
});

test('an account is limited across install ids', async () => {
  const user = await createUser();

  await expectCallLimit(perCaller, () => user);
});

test('an active entitlement raises the limit', async () => {
  const user = await createSubscriber(Date.now() + millisecondsInDay);

  await expectCallLimit(perPlusAccount, () => user);
});

test('an expired entitlement does not raise the limit', async () => {
  const user = await createSubscriber(Date.now() - 1);

  await expectCallLimit(perCaller, () => user);
});

test('an address is limited by the last X-Forwarded-For entry', async () => {
  await expectCallLimit(perAddress, (index) => ({ forwardedFor: `192.0.2.${index}, 203.0.113.1` }));

  expect(await callSpeak({ forwardedFor: '203.0.113.2' })).toBe('OK');
});

test('a refused call does not reach the speech server', async () => {
  const user = await createUser();
  await expectCallLimit(perCaller, () => user);
  azureServer.reset();

  await callSpeak(user);

  expect(azureServer.requests).toEqual([]);
});

test('counters contain no uid, install id or address', async () => {
  const user = await createUser();
  const guest = { installId: randomUUID(), forwardedFor: '203.0.113.1' };
  await callSpeak(guest);
  await callSpeak({ ...guest, ...user });

  const counters = await readCounters();

  expect(counters).toHaveLength(5);
  for (const identifier of [user.uid, guest.installId, guest.forwardedFor]) {
    expect(JSON.stringify(counters)).not.toContain(identifier);
  }
});

test('counters expire after a day, by the field of the TTL policy', async () => {
  const { fieldPath } = fieldOverrides.find(({ ttl }) => ttl);
  await callSpeak({});

  const counters = await readCounters();

  const lifetimesInDays = counters.map(
    (counter) => (counter[fieldPath].toMillis() - Date.now()) / millisecondsInDay,
  );
  expect(lifetimesInDays).toEqual(Array(3).fill(expect.closeTo(1)));
});
