import { randomUUID } from 'node:crypto';

import { CALL_TIMEOUT_MS } from '@ttobak/api';
import { countBy, range, withTimeout } from 'es-toolkit';

import { startAzureServer } from '../support/azureServer';
import { deleteQuotaCounters, setUpAdminApp } from './admin';
import {
  callFunction,
  createScoreAttemptRequest,
  createSpeakRequest,
  createUser,
  getStatus,
} from './client';
import { AZURE_KEY, LOOPBACK_PORTS, LOOPBACK_QUOTA_LIMITS } from './loopbackConfig';
import { loopback } from './loopbackFunctions';

jest.mock('firebase-functions/logger');

const CALL_COUNT = 50;
const { perCaller } = LOOPBACK_QUOTA_LIMITS;

let azureServer;

/** Sends the calls at once and counts their statuses. Rejects if the app would have timed out. */
async function countStatuses(callCount, sendCall) {
  const sendCalls = () => Promise.all(range(callCount).map(sendCall));
  return countBy(await withTimeout(sendCalls, CALL_TIMEOUT_MS), getStatus);
}

function callScoreAttempt({ installId = randomUUID(), ...options }) {
  return callFunction('loopback-scoreAttempt', createScoreAttemptRequest({ installId }), options);
}

/**
 * The Functions emulator needs a process for each call in progress and queues the rest. A deployed
 * instance runs its calls in one process, as this does.
 */
function callSpeakInProcess({ forwardedFor }) {
  return loopback.speak
    .run({ data: createSpeakRequest(), rawRequest: { get: () => forwardedFor } })
    .then(
      (result) => ({ result }),
      (error) => ({ error: error.toJSON() }),
    );
}

function createGuest(index) {
  return { installId: randomUUID(), forwardedFor: `192.0.2.${index}` };
}

setUpAdminApp();
beforeAll(async () => {
  azureServer = await startAzureServer({ port: LOOPBACK_PORTS.azure, key: AZURE_KEY });
  // Starts the emulator's processes before any call has a timeout.
  const processCount = Number(process.env.FUNCTIONS_EMULATOR_PARALLEL);
  await Promise.all(range(processCount).map((index) => callScoreAttempt(createGuest(index))));
});
beforeEach(deleteQuotaCounters);
afterAll(() => azureServer.close());

describe.each([
  { mode: 'success', status: 'OK' },
  { mode: 'failing', status: 'UNAVAILABLE' },
  { mode: 'throttling', status: 'UNAVAILABLE' },
  { mode: 'hanging', status: 'DEADLINE_EXCEEDED' },
])(`${CALL_COUNT} concurrent calls with the speech server in mode $mode`, ({ mode, status }) => {
  beforeEach(() => {
    azureServer.mode = mode;
  });

  test(`scoreAttempt answers ${status} only within each caller's quota`, async () => {
    const callers = [createGuest(0), await createUser()];
    const callCount = CALL_COUNT / callers.length;

    const statusCounts = await Promise.all(
      callers.map((caller) => countStatuses(callCount, () => callScoreAttempt(caller))),
    );

    const expectedCounts = { [status]: perCaller, RESOURCE_EXHAUSTED: callCount - perCaller };
    expect(statusCounts).toEqual([expectedCounts, expectedCounts]);
  });

  test(`one instance of speak answers ${status} to as many guests`, async () => {
    const statusCounts = await countStatuses(CALL_COUNT, (index) =>
      callSpeakInProcess(createGuest(index)),
    );

    expect(statusCounts).toEqual({ [status]: CALL_COUNT });
  });
});
