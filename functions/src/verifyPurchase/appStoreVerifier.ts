import { BasicConstraintsExtension, X509Certificate } from '@peculiar/x509';
import { compactVerify, decodeProtectedHeader, importX509 } from 'jose';
import { z } from 'zod';

import { createLazyGetter } from '../../../src/domain/common/lazy';
import { APPLICATION_ID, PREMIUM_PRODUCT_ID } from '../../../src/domain/premium/product';
import { ApiError } from '../http/ApiError';

import type { PurchaseVerifier } from './verifyPurchase';

const SIGNATURE_ALGORITHM = 'ES256';
/** Apple's root also certifies developers' own keys. These extensions mark the App Store's chain. */
const LEAF_EXTENSION_OID = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_EXTENSION_OID = '1.2.840.113635.100.6.2.1';

/** Leaf, intermediate and root. The root in a proof is ignored in favour of the configured one. */
const certificateChainSchema = z.tuple([z.base64(), z.base64(), z.base64()]);

const transactionSchema = z.object({
  bundleId: z.literal(APPLICATION_ID),
  productId: z.literal(PREMIUM_PRODUCT_ID),
  environment: z.enum(['Production', 'Sandbox']),
  signedDate: z.number(),
  expiresDate: z.number(),
  revocationDate: z.number().optional(),
});
type Transaction = z.infer<typeof transactionSchema>;

interface CertificateChain {
  leaf: X509Certificate;
  intermediate: X509Certificate;
  root: X509Certificate;
}

async function isTrustedChain(
  { leaf, intermediate, root }: CertificateChain,
  date: Date,
): Promise<boolean> {
  return (
    leaf.getExtension(LEAF_EXTENSION_OID) !== null &&
    intermediate.getExtension(INTERMEDIATE_EXTENSION_OID) !== null &&
    intermediate.getExtension(BasicConstraintsExtension)?.ca === true &&
    (await leaf.verify({ publicKey: intermediate.publicKey, date })) &&
    (await intermediate.verify({ publicKey: root.publicKey, date }))
  );
}

async function verifyTransaction(proof: string, root: X509Certificate): Promise<Transaction> {
  const [leafBase64, intermediateBase64] = certificateChainSchema.parse(
    decodeProtectedHeader(proof).x5c,
  );
  const leaf = new X509Certificate(leafBase64);
  const intermediate = new X509Certificate(intermediateBase64);
  const leafKey = await importX509(leaf.toString('pem'), SIGNATURE_ALGORITHM);
  const { payload } = await compactVerify(proof, leafKey, { algorithms: [SIGNATURE_ALGORITHM] });
  const transaction = transactionSchema.parse(JSON.parse(new TextDecoder().decode(payload)));
  // A device caches a signed transaction, so its certificate can expire before the subscription.
  if (!(await isTrustedChain({ leaf, intermediate, root }, new Date(transaction.signedDate)))) {
    throw new Error('x5c is not an App Store certificate chain that was valid at signedDate');
  }
  return transaction;
}

function parseRootCertificate(rootCertificate: string): X509Certificate {
  try {
    return new X509Certificate(rootCertificate);
  } catch {
    throw new ApiError(
      'store_unavailable',
      'APP_STORE_ROOT_CERTIFICATE must be a certificate in PEM or base64 DER',
    );
  }
}

/** Verifies a StoreKit 2 signed transaction against `rootCertificate`, without a network request. */
export function createAppStoreVerifier(rootCertificate: string): PurchaseVerifier {
  const getRoot = createLazyGetter(() => parseRootCertificate(rootCertificate));
  return {
    async verifyProof(proof) {
      const transaction = await verifyTransaction(proof, getRoot()).catch((error: unknown) => {
        const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
        throw new ApiError('purchase_rejected', `proof is not a valid transaction: ${reason}`);
      });
      return {
        expiresAtMs: transaction.expiresDate,
        isRevoked: transaction.revocationDate !== undefined,
        isSandbox: transaction.environment === 'Sandbox',
      };
    },
  };
}
