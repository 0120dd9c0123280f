import { CALL_TIMEOUT_MS } from '@ttobak/api';
import { z } from 'zod';

import { createCallable } from './callable';

const requestSchema = z.object({ ids: z.array(z.string()) });

function runCallable(handleRequest, data = { ids: [] }) {
  const rawRequest = { get: () => undefined, socket: { remoteAddress: '192.0.2.1' } };
  return createCallable({}, requestSchema, handleRequest).run({ data, rawRequest });
}

afterEach(() => jest.useRealTimers());

test('an invalid request is rejected with its path, before the handler runs', async () => {
  const handleRequest = jest.fn();

  await expect(runCallable(handleRequest, { ids: ['a', 1] })).rejects.toMatchObject({
    code: 'invalid-argument',
    message: expect.stringMatching(/^ids\.1: .*expected string/),
  });
  expect(handleRequest).not.toHaveBeenCalled();
});

test('a call without a token or X-Forwarded-For is a guest at the socket address', async () => {
  const caller = await runCallable((_request, handlerCaller) => handlerCaller);

  expect(caller).toEqual({ uid: null, address: '192.0.2.1' });
});

test("a handler that never settles is rejected before the app's timeout", async () => {
  jest.useFakeTimers();
  const onRejected = jest.fn();
  runCallable(() => new Promise(() => {})).catch(onRejected);

  await jest.advanceTimersByTimeAsync(CALL_TIMEOUT_MS - 1);

  expect(onRejected).toHaveBeenCalledWith(expect.objectContaining({ code: 'deadline-exceeded' }));
});
