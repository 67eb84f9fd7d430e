const FAKE_PROOF_PATTERN = /^fake-purchase-until-(\d{1,15})$/;

export function buildFakeProof(expiresAtMs: number): string {
  return `fake-purchase-until-${expiresAtMs}`;
}

/** Returns the expiry in epoch milliseconds, or undefined when `proof` has another format. */
export function parseFakeProof(proof: string): number | undefined {
  const match = FAKE_PROOF_PATTERN.exec(proof);
  return match ? Number(match[1]) : undefined;
}
