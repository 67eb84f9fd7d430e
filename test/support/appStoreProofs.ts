import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { millisecondsInDay } from 'date-fns/constants';

import { APPLICATION_ID, PREMIUM_PRODUCT_ID } from '../../src/domain/premium/product';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = Uint8Array.of(5, 0);

export const FUTURE_MS = Date.now() + 30 * millisecondsInDay;
export const PAST_MS = Date.now() - 30 * millisecondsInDay;

export type TestChain = Awaited<ReturnType<typeof generateChain>>;

async function generateCertificate(
  name: string,
  extensions: Extension[],
  issuer?: { name: string; keys: CryptoKeyPair },
) {
  const keys = await crypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: `CN=${issuer?.name ?? name}`,
    notBefore: new Date(PAST_MS),
    notAfter: new Date(FUTURE_MS),
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: ALGORITHM,
    extensions,
  });
  return { name, keys, base64: certificate.toString('base64') };
}

/** Generates a root, an intermediate and a leaf, by default with the App Store's extensions. */
export async function generateChain({
  leafOid = '1.2.840.113635.100.6.11.1',
  intermediateOid = '1.2.840.113635.100.6.2.1',
  isIntermediateAuthority = true,
} = {}) {
  const root = await generateCertificate('Test root', [new BasicConstraintsExtension(true)]);
  const intermediate = await generateCertificate(
    'Test intermediate',
    [
      new BasicConstraintsExtension(isIntermediateAuthority),
      new Extension(intermediateOid, false, ASN1_NULL),
    ],
    root,
  );
  const leaf = await generateCertificate(
    'Test leaf',
    [new Extension(leafOid, false, ASN1_NULL)],
    intermediate,
  );
  return {
    root: root.base64,
    intermediate: intermediate.base64,
    leaf: leaf.base64,
    signingKey: leaf.keys.privateKey,
  };
}

/** Signs a production transaction for Premium that expires at FUTURE_MS. */
export async function signTransaction(
  { root, intermediate, leaf, signingKey }: TestChain,
  overrides: object = {},
) {
  const transaction = {
    bundleId: APPLICATION_ID,
    productId: PREMIUM_PRODUCT_ID,
    environment: 'Production',
    signedDate: Date.now(),
    expiresDate: FUTURE_MS,
    ...overrides,
  };
  const signingInput = [{ alg: 'ES256', x5c: [leaf, intermediate, root] }, transaction]
    .map(part => Buffer.from(JSON.stringify(part)).toString('base64url'))
    .join('.');
  const signature = await crypto.subtle.sign(ALGORITHM, signingKey, Buffer.from(signingInput));
  return `${signingInput}.${Buffer.from(signature).toString('base64url')}`;
}
