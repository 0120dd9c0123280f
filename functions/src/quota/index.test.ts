import { createQuota } from '.';
import { DEFAULT_QUOTA_LIMITS } from './limits';

const GUEST = { uid: null, installId: 'install-1', address: '192.0.2.1' };
const ACCOUNT = { ...GUEST, uid: 'free-uid' };
const PLUS_ACCOUNT = { ...GUEST, uid: 'plus-uid' };

function setUpQuota(limits = {}) {
  const counts = new Map();
  const incrementCounters = jest.fn(async (counterIds, amount) => {
    for (const id of counterIds) counts.set(id, (counts.get(id) ?? 0) + amount);
    return counterIds.map((id) => counts.get(id));
  });
  const hasActiveEntitlement = jest.fn(async (uid) => uid === PLUS_ACCOUNT.uid);
  const quota = createQuota({
    counterStore: { incrementCounters },
    getHashKey: () => 'test',
    getLimits: () => ({ ...DEFAULT_QUOTA_LIMITS, ...limits }),
    hasActiveEntitlement,
  });

  async function countAdmittedCalls(caller, callCount, functionName = 'speak') {
    const calls = Array.from({ length: callCount }, () => quota.consumeCall(functionName, caller));
    const outcomes = await Promise.allSettled(calls);
    return outcomes.filter(({ status }) => status === 'fulfilled').length;
  }

  return { counts, countAdmittedCalls, incrementCounters, hasActiveEntitlement };
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T23:59:59Z') }));
afterEach(() => jest.useRealTimers());

test.each([
  ['a guest', 1000, GUEST],
  ['an account', 1000, ACCOUNT],
  ['a Plus account', 3000, PLUS_ACCOUNT],
])('%s is admitted %i times a day', async (_description, expectedCount, caller) => {
  const { countAdmittedCalls } = setUpQuota();

  expect(await countAdmittedCalls(caller, expectedCount + 10)).toBe(expectedCount);
});

test('an admitted call makes one write and no read', async () => {
  const { countAdmittedCalls, incrementCounters, hasActiveEntitlement } = setUpQuota();

  await countAdmittedCalls(PLUS_ACCOUNT, 1);

  expect(incrementCounters).toHaveBeenCalledTimes(1);
  expect(hasActiveEntitlement).not.toHaveBeenCalled();
});

test('an account has one quota on all of its installs', async () => {
  const { countAdmittedCalls } = setUpQuota({ perCaller: 1 });
  await countAdmittedCalls(ACCOUNT, 1);

  expect(await countAdmittedCalls({ ...ACCOUNT, installId: 'install-2' }, 1)).toBe(0);
});

test('each function has its own quota', async () => {
  const { countAdmittedCalls } = setUpQuota({ perCaller: 1 });
  await countAdmittedCalls(GUEST, 1, 'speak');

  expect(await countAdmittedCalls(GUEST, 1, 'scoreAttempt')).toBe(1);
});

test('the quota resets at midnight UTC', async () => {
  const { countAdmittedCalls } = setUpQuota({ perCaller: 1 });
  await countAdmittedCalls(GUEST, 1);

  jest.advanceTimersByTime(1000);

  expect(await countAdmittedCalls(GUEST, 1)).toBe(1);
});

test('refused calls do not consume the quota of their address', async () => {
  const { countAdmittedCalls } = setUpQuota({ perCaller: 2, perAddress: 4 });
  await countAdmittedCalls(GUEST, 50);

  expect(await countAdmittedCalls({ ...GUEST, installId: 'install-2' }, 2)).toBe(2);
});

test('Plus does not raise the limit of an address', async () => {
  const { countAdmittedCalls } = setUpQuota({ perAddress: 2 });

  expect(await countAdmittedCalls(PLUS_ACCOUNT, 3)).toBe(2);
});

test.each([
  ['192.0.2.1', '192.0.2.2', 1],
  ['192.0.2.1', '::ffff:192.0.2.1', 0],
  ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2', 0],
  ['2001:db8:0:1::1', '2001:db8:0:2::1', 1],
])('with %s exhausted, %s has %i calls left', async (firstAddress, address, expectedCount) => {
  const { countAdmittedCalls } = setUpQuota({ perAddress: 1 });
  await countAdmittedCalls({ ...GUEST, address: firstAddress }, 1);

  expect(await countAdmittedCalls({ ...GUEST, address }, 1)).toBe(expectedCount);
});

test.each([0, 3, 20])('an overall limit of %i holds across its shards', async (allGuests) => {
  const { countAdmittedCalls } = setUpQuota({ allGuests });

  expect(await countAdmittedCalls(GUEST, 1000)).toBe(allGuests);
});

test('guests cannot exhaust the overall limit of accounts', async () => {
  const { countAdmittedCalls } = setUpQuota({ allGuests: 1, allAccounts: 1 });
  await countAdmittedCalls(GUEST, 10);

  expect(await countAdmittedCalls(ACCOUNT, 10)).toBe(1);
});

test('the overall count is spread over ten counters', async () => {
  const { counts, countAdmittedCalls } = setUpQuota();

  await countAdmittedCalls(GUEST, 1000);

  expect([...counts.keys()].filter((id) => id.includes('allGuests'))).toHaveLength(10);
});
