import { createHttpHandler } from './httpHandler';

function createHandler(handleRequest = ({ caller }) => ({ uid: caller.uid })) {
  const logError = jest.fn();
  const verifyIdToken = async idToken =>
    idToken.startsWith('valid-') ? { uid: idToken } : Promise.reject(new Error('Invalid token'));
  const handler = createHttpHandler(
    { method: 'GET', maxRequestsPerMinute: 2, handleRequest },
    { verifyIdToken, logError },
  );
  const sendRequest = (authorization, method = 'GET') =>
    handler({ method, headers: { authorization }, query: {} });
  return { sendRequest, logError };
}

test('passes the verified caller to the endpoint', async () => {
  expect(await createHandler().sendRequest('Bearer valid-1')).toEqual({
    status: 200,
    body: { uid: 'valid-1' },
  });
});

test.each([undefined, 'valid-1', 'Bearer forged'])(
  'answers 401 for Authorization %s',
  async authorization => {
    expect(await createHandler().sendRequest(authorization)).toMatchObject({
      status: 401,
      body: { code: 'unauthenticated' },
    });
  },
);

test('answers 405 for another method', async () => {
  expect(await createHandler().sendRequest('Bearer valid-1', 'DELETE')).toMatchObject({
    status: 405,
  });
});

test('limits concurrent requests for each uid separately', async () => {
  const { sendRequest } = createHandler();

  const responses = await Promise.all(
    [1, 1, 1, 2].map(index => sendRequest(`Bearer valid-${index}`)),
  );

  expect(responses).toMatchObject([
    { status: 200 },
    { status: 200 },
    { status: 429, body: { code: 'rate_limited', retryAfterSeconds: expect.any(Number) } },
    { status: 200 },
  ]);
});

test('keeps the message of an unexpected error out of the log and the response', async () => {
  const { sendRequest, logError } = createHandler(() => {
    throw new Error('request content');
  });

  const response = await sendRequest('Bearer valid-1');

  expect(logError).toHaveBeenCalledTimes(1);
  expect(JSON.stringify([response, logError.mock.calls])).not.toContain('request content');
});
