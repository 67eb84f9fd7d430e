import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { FREE_DAILY_PHOTO_COUNT } from '../../domain/api/analyseMeal';
import type { VerifyPurchaseResponse } from '../../domain/api/verifyPurchase';
import { localDateSchema, timestampSchema, type LocalDate } from '../../domain/common/dates';
import { PURCHASE_STATUSES, type PurchaseStatus } from '../../domain/premium/purchase';
import type { FileFormat } from '../../storage/fileFormat';
import { selectNowMs, selectToday } from '../device/deviceSlice';
import type { RootState } from '../rootReducer';

const entitlementStateSchema = z.object({
  /** A cache of the server's last answer. The functions trust only the claim in the ID token. */
  premium: z.boolean(),
  productId: z.string().optional(),
  expiresAt: timestampSchema.optional(),
  /** The store's proof for which the server granted Premium. */
  proof: z.string().optional(),
  purchaseStatus: z.enum(PURCHASE_STATUSES).optional(),
  /** The successful photo analyses on `countDate`. */
  dailyPhotoCount: z.int().nonnegative(),
  countDate: localDateSchema,
});
type EntitlementState = z.infer<typeof entitlementStateSchema>;

export const entitlementFormat: FileFormat<EntitlementState> = { schema: entitlementStateSchema };

const initialState: EntitlementState = {
  premium: false,
  dailyPhotoCount: 0,
  countDate: '1970-01-01',
};

function getPhotoCount({ countDate, dailyPhotoCount }: EntitlementState, date: LocalDate): number {
  return countDate === date ? dailyPhotoCount : 0;
}

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    entitlementVerified(
      state,
      { payload }: PayloadAction<VerifyPurchaseResponse & { proof: string }>,
    ) {
      state.premium = payload.premium;
      state.productId = payload.productId;
      state.expiresAt = payload.expiresAt;
      state.proof = payload.premium ? payload.proof : undefined;
    },
    proofRejected(state) {
      state.premium = false;
      delete state.expiresAt;
      delete state.proof;
    },
    purchaseStatusSet(state, { payload }: PayloadAction<PurchaseStatus>) {
      state.purchaseStatus = payload;
    },
    purchaseStatusCleared(state) {
      delete state.purchaseStatus;
    },
    photoAnalysisCounted(state, { payload: date }: PayloadAction<LocalDate>) {
      state.dailyPhotoCount = getPhotoCount(state, date) + 1;
      state.countDate = date;
    },
    /** The server refused a photo because its own count for the date has reached the limit. */
    photoLimitReported(state, { payload: date }: PayloadAction<LocalDate>) {
      state.dailyPhotoCount = Math.max(getPhotoCount(state, date), FREE_DAILY_PHOTO_COUNT);
      state.countDate = date;
    },
  },
});

export const {
  entitlementVerified,
  photoAnalysisCounted,
  photoLimitReported,
  proofRejected,
  purchaseStatusCleared,
  purchaseStatusSet,
} = entitlementSlice.actions;

export function selectIsPremium(state: RootState): boolean {
  const { premium, expiresAt } = state.entitlement;
  return premium && (expiresAt === undefined || Date.parse(expiresAt) > selectNowMs(state));
}

/** Returns the end of the current or last subscription, or undefined when there has been none. */
export function selectPremiumExpiresAt(state: RootState): string | undefined {
  return state.entitlement.expiresAt;
}

export function selectPurchaseStatus(state: RootState): PurchaseStatus | undefined {
  return selectIsPremium(state) ? undefined : state.entitlement.purchaseStatus;
}

/** Returns the free photo analyses that are left today, or undefined for Premium. */
export function selectRemainingPhotoCount(state: RootState): number | undefined {
  const usedCount = getPhotoCount(state.entitlement, selectToday(state));
  return selectIsPremium(state) ? undefined : Math.max(0, FREE_DAILY_PHOTO_COUNT - usedCount);
}
