export function decodePremiumClaim(idToken: string): number | undefined {
  const [, payload] = idToken.split('.');
  return JSON.parse(Buffer.from(payload, 'base64url').toString()).premiumExpiresAt;
}
