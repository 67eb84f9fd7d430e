import fc from 'fast-check';

import { createVerifyPurchaseHandler } from '../../../test/support/purchaseBackend';

const NOW = '2027-01-12T12:00:00.000Z';
const EXPIRES_AT = '2027-02-12T12:00:00.000Z';
const BODY = { storeId: 'google_play', proof: 'token' };

function createHandler(overrides = {}, acceptsSandbox = false) {
  const verifyProof = async () => ({
    expiresAtMs: Date.parse(EXPIRES_AT),
    isRevoked: false,
    isSandbox: false,
    ...overrides,
  });
  return createVerifyPurchaseHandler({
    verifiers: { app_store: { verifyProof: jest.fn() }, google_play: { verifyProof } },
    acceptsSandbox,
    getNowMs: () => Date.parse(NOW),
  });
}

test("sets the caller's claim to the store's expiry, whatever else the body says", async () => {
  const { postBody, setPremiumClaim } = createHandler();

  await postBody({ ...BODY, uid: 'user-2', expiresAt: '2099-01-01T00:00:00.000Z' });

  expect(setPremiumClaim.mock.calls).toEqual([['user-1', Date.parse(EXPIRES_AT)]]);
});

test.each([{ isRevoked: true }, { expiresAtMs: Date.parse(NOW) }])(
  'removes the claim for a subscription with %j',
  async overrides => {
    const { postBody, setPremiumClaim } = createHandler(overrides);

    const { body } = await postBody(BODY);

    expect(body).toMatchObject({ premium: false, expiresAt: NOW });
    expect(setPremiumClaim).toHaveBeenCalledWith('user-1', undefined);
  },
);

test.each([
  [403, false],
  [200, true],
])('answers %d to a sandbox purchase when acceptsSandbox is %s', async (status, acceptsSandbox) => {
  const { postBody } = createHandler({ isSandbox: true }, acceptsSandbox);

  expect(await postBody(BODY)).toMatchObject({ status });
});

test.each([
  ['empty', ''],
  ['a parent path segment', '..'],
  ['not ASCII', 'a\ud800'],
  ['too long', 'a'.repeat(20_001)],
])('answers 400 when proof is %s', async (_description, proof) => {
  expect(await createHandler().postBody({ ...BODY, proof })).toMatchObject({ status: 400 });
});

test('answers 400 or 403 to an arbitrary body', () => {
  const bodies = fc.oneof(
    fc.jsonValue(),
    fc.record({ storeId: fc.constantFrom('app_store', 'constructor'), proof: fc.string() }),
  );
  return fc.assert(
    fc.asyncProperty(bodies, async body => {
      const { status } = await createVerifyPurchaseHandler().postBody(body);
      expect([400, 403]).toContain(status);
    }),
    { seed: 1 },
  );
});
