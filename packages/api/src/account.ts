import { z } from 'zod';

import { languageSchema } from './common';
import { voiceSchema } from './speak';

export const FREE_THEMES = ['system', 'light', 'dark'] as const;
export const PLUS_THEMES = ['green', 'navy', 'lime'] as const;
const themeSchema = z.enum([...FREE_THEMES, ...PLUS_THEMES]);
export type ThemeName = z.infer<typeof themeSchema>;

/** The `users/{uid}` document. */
export const userDocumentSchema = z.object({
  uiLang: languageSchema,
  nativeLang: languageSchema,
  voice: voiceSchema,
  theme: themeSchema,
});
export type UserDocument = z.infer<typeof userDocumentSchema>;

/** Product ids, identical in both stores. */
export const PLAN_IDS = ['ttobak_plus_yearly', 'ttobak_plus_monthly'] as const;
export const planIdSchema = z.enum(PLAN_IDS);
export type PlanId = z.infer<typeof planIdSchema>;

/** The fields of `entitlements/{uid}` that the app reads. */
export const entitlementSchema = z.object({ planId: planIdSchema, expiresAtMs: z.number() });
export type Entitlement = z.infer<typeof entitlementSchema>;

export const verifyPurchaseRequestSchema = z.object({
  store: z.enum(['appStore', 'playStore']),
  /** An App Store signed transaction, with its certificates, or a Google Play purchase token. */
  purchaseToken: z.string().min(1).max(16_384),
});
export type VerifyPurchaseRequest = z.infer<typeof verifyPurchaseRequestSchema>;

export const verifyPurchaseResponseSchema = z.object({
  status: z.enum(['active', 'pending', 'expired', 'refunded']),
});
export type VerifyPurchaseResponse = z.infer<typeof verifyPurchaseResponseSchema>;
