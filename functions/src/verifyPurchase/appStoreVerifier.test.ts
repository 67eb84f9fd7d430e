import { millisecondsInDay } from 'date-fns/constants';
import fc from 'fast-check';

import {
  FUTURE_MS,
  generateChain,
  PAST_MS,
  signTransaction,
  type TestChain,
} from '../../../test/support/appStoreProofs';

import { createAppStoreVerifier } from './appStoreVerifier';

let chain: TestChain;
let otherChain: TestChain;

beforeAll(async () => {
  [chain, otherChain] = await Promise.all([generateChain(), generateChain()]);
});

async function verifyProof(proof: string | Promise<string>, root = chain.root) {
  return createAppStoreVerifier(root).verifyProof(await proof);
}

function expectRejection(verification: Promise<unknown>) {
  return expect(verification).rejects.toMatchObject({ code: 'purchase_rejected' });
}

test('returns the expiry of a transaction that chains to the configured root', async () => {
  expect(await verifyProof(signTransaction(chain))).toEqual({
    expiresAtMs: FUTURE_MS,
    isRevoked: false,
    isSandbox: false,
  });
});

test.each([
  [{ revocationDate: PAST_MS }, 'isRevoked'],
  [{ environment: 'Sandbox' }, 'isSandbox'],
])('maps %j to %s', async (overrides, flagName) => {
  expect(await verifyProof(signTransaction(chain, overrides))).toHaveProperty(flagName, true);
});

test.each([
  ['another bundleId', { bundleId: 'com.example.other' }],
  ['another productId', { productId: 'app.goodportion.other' }],
  ['the Xcode environment', { environment: 'Xcode' }],
  ['no expiresDate', { expiresDate: undefined }],
  ['a signedDate after the certificates expired', { signedDate: FUTURE_MS + millisecondsInDay }],
])('rejects a transaction with %s', (_description, overrides) =>
  expectRejection(verifyProof(signTransaction(chain, overrides))),
);

test.each([
  [['signingKey']],
  [['signingKey', 'leaf']],
  [['signingKey', 'leaf', 'intermediate']],
  [['signingKey', 'leaf', 'intermediate', 'root']],
])('rejects a proof that takes %j from another chain', partNames => {
  const otherParts = Object.fromEntries(partNames.map(name => [name, otherChain[name]]));

  return expectRejection(verifyProof(signTransaction({ ...chain, ...otherParts })));
});

test.each([
  { leafOid: '1.2.3.4' },
  { intermediateOid: '1.2.3.4' },
  { isIntermediateAuthority: false },
])('rejects a chain to the configured root with %j', async options => {
  const invalidChain = await generateChain(options);

  await expectRejection(verifyProof(signTransaction(invalidChain), invalidChain.root));
});

test('rejects a payload that was replaced after signing', async () => {
  const [header, , signature] = (await signTransaction(chain, { expiresDate: PAST_MS })).split('.');
  const [, payload] = (await signTransaction(chain)).split('.');

  await expectRejection(verifyProof(`${header}.${payload}.${signature}`));
});

test('rejects an unsigned proof with algorithm "none"', async () => {
  const header = JSON.stringify({ alg: 'none', x5c: [chain.leaf, chain.intermediate, chain.root] });
  const [, payload] = (await signTransaction(chain)).split('.');

  await expectRejection(verifyProof(`${Buffer.from(header).toString('base64url')}.${payload}.`));
});

test('rejects arbitrary text', () =>
  fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary' }), text => expectRejection(verifyProof(text))),
    { seed: 1 },
  ));

test.each(['', 'not a certificate'])('reports store_unavailable when the root is %j', root =>
  expect(verifyProof(signTransaction(chain), root)).rejects.toMatchObject({
    code: 'store_unavailable',
  }),
);
