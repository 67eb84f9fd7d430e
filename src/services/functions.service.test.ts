import { z } from 'zod';

import { buildErrorResponse } from '../../test/support/FakeBackend';
import { createTestServices } from '../../test/support/testServices';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

afterEach(() => jest.useRealTimers());

function callWithResponder(responder, query = { q: 'soup' }) {
  services.backend.setResponder('searchRecipes', responder);
  return services.functions.callFunction({
    name: 'searchRecipes',
    query,
    responseSchema: z.object({ value: z.string() }),
  });
}

test('sends the ID token as a bearer token', async () => {
  const result = await callWithResponder(({ headers }) =>
    Response.json({ value: headers.Authorization }),
  );

  expect(result.value).toBe('Bearer id-token');
});

test('keeps reserved characters of a query value as text', async () => {
  const q = 'mac & cheese?#100%+🧀';

  const result = await callWithResponder(({ query }) => Response.json({ value: query.q }), { q });

  expect(result.value).toBe(q);
});

test.each([
  ['a JSON error', () => buildErrorResponse('not_found'), 'not_found'],
  ['an HTML 413', () => new Response('<html>', { status: 413 }), 'payload_too_large'],
  ['an HTML 502', () => new Response('<html>', { status: 502 }), 'internal'],
  ['a body that fails validation', () => Response.json({ value: 1 }), 'invalid_response'],
  ['a network error', () => Promise.reject(new TypeError('Network request failed')), 'unreachable'],
])('maps %s to its error code', async (_description, responder, code) => {
  await expect(callWithResponder(responder)).rejects.toMatchObject({ code });
});

test('does not sign in while offline', async () => {
  services.network.setOnline(false);

  await expect(callWithResponder(jest.fn())).rejects.toMatchObject({ code: 'offline' });
  expect(services.auth.getIdToken).not.toHaveBeenCalled();
});

test('reports offline when the connection drops during the request', async () => {
  const call = callWithResponder(() => {
    services.network.setOnline(false);
    throw new TypeError('Network request failed');
  });

  await expect(call).rejects.toMatchObject({ code: 'offline' });
});

test('reports a timeout after 30 s without a response', async () => {
  jest.useFakeTimers();
  const error = callWithResponder(() => new Promise(() => {})).catch(reason => reason);

  await jest.advanceTimersByTimeAsync(30_000);

  expect(await error).toMatchObject({ code: 'timeout' });
});
