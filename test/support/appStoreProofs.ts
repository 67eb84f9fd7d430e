import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { millisecondsInDay } from 'date-fns/constants';

import { APPLICATION_ID, PREMIUM_PRODUCT_ID } from '../../src/domain/premium/product';

const AUTHORITY_ALGORITHM = { name: 'ECDSA', namedCurve: 'P-384', hash: 'SHA-384' };
const LEAF_ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = Uint8Array.of(5, 0);

export const FUTURE_MS = Date.now() + 30 * millisecondsInDay;
export const PAST_MS = Date.now() - 30 * millisecondsInDay;

export type TestChain = Awaited<ReturnType<typeof generateChain>>;

interface CertificateOptions {
  algorithm?: typeof LEAF_ALGORITHM;
  extensions: Extension[];
  issuer?: { name: string; keys: CryptoKeyPair };
}

async function generateCertificate(
  name: string,
  { algorithm = AUTHORITY_ALGORITHM, extensions, issuer }: CertificateOptions,
) {
  const keys = await crypto.subtle.generateKey(algorithm, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: `CN=${issuer?.name ?? name}`,
    notBefore: new Date(PAST_MS),
    notAfter: new Date(FUTURE_MS),
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: AUTHORITY_ALGORITHM,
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
  const root = await generateCertificate('Test root', {
    extensions: [new BasicConstraintsExtension(true)],
  });
  const intermediate = await generateCertificate('Test intermediate', {
    extensions: [
      new BasicConstraintsExtension(isIntermediateAuthority),
      new Extension(intermediateOid, false, ASN1_NULL),
    ],
    issuer: root,
  });
  const leaf = await generateCertificate('Test leaf', {
    algorithm: LEAF_ALGORITHM,
    extensions: [new Extension(leafOid, false, ASN1_NULL)],
    issuer: intermediate,
  });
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
  const signature = await crypto.subtle.sign(LEAF_ALGORITHM, signingKey, Buffer.from(signingInput));
  return `${signingInput}.${Buffer.from(signature).toString('base64url')}`;
}
