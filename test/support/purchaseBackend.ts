import { FakePurchaseVerifier } from '../../dev/functions/FakePurchaseVerifier';
import { createHttpHandler } from '../../functions/src/http/httpHandler';
import {
  createVerifyPurchaseEndpoint,
  type VerifyPurchaseDependencies,
} from '../../functions/src/verifyPurchase/verifyPurchase';

import type { TestServices } from './testServices';

/** The real verifyPurchase handler, in process, by default over FakePurchaseVerifier. */
export function createVerifyPurchaseHandler(overrides: Partial<VerifyPurchaseDependencies> = {}) {
  const verifier = new FakePurchaseVerifier();
  const setPremiumClaim = jest.fn(async () => {});
  const handleRequest = createHttpHandler(
    createVerifyPurchaseEndpoint({
      verifiers: { app_store: verifier, google_play: verifier },
      acceptsSandbox: true,
      setPremiumClaim,
      getNowMs: Date.now,
      ...overrides,
    }),
    { verifyIdToken: async () => ({ uid: 'user-1' }), logError: jest.fn() },
  );
  const postBody = (body: unknown) =>
    handleRequest({ method: 'POST', body, query: {}, headers: { authorization: 'Bearer token' } });
  return { postBody, setPremiumClaim };
}

/** Answers the app's verifyPurchase requests with the real handler on the app's clock. */
export function servePurchaseVerification({ backend, clock }: TestServices) {
  const handler = createVerifyPurchaseHandler({ getNowMs: () => clock.getNow().getTime() });
  backend.setResponder('verifyPurchase', async request => {
    const { status, body } = await handler.postBody(request.body);
    return Response.json(body, { status });
  });
  return handler;
}
