import { getAdminAuth } from '../http/cloudFunction';

/** Replaces all custom claims of `uid`; `premiumExpiresAt` is the only one. */
export function setPremiumClaim(uid: string, expiresAtMs: number | undefined): Promise<void> {
  const claims = expiresAtMs === undefined ? null : { premiumExpiresAt: expiresAtMs };
  return getAdminAuth().setCustomUserClaims(uid, claims);
}
