import * as v from 'valibot';
import {timestampSchema} from './timestamp';

/** In the order that the Paywall lists them. */
export const PLAN_IDS = ['yearly', 'monthly'] as const;

export type PlanId = (typeof PLAN_IDS)[number];

/** A plan as the store sells it. */
export type Product = {
  id: PlanId;
  /** Formatted by the store, in the currency of the user's account. */
  displayPrice: string;
  /** In units of `currency`. Null when the store gives no amount. */
  price: number | null;
  /** ISO 4217 code. */
  currency: string;
};

/** What the store reports. `cancelled` is paid for until it expires, and does not renew. */
export type SubscriptionStatus =
  | {state: 'none' | 'expired'}
  /** Google Play reports no `expiresAt`. */
  | {state: 'active' | 'cancelled'; plan: PlanId; expiresAt?: string};

export const entitlementSchema = v.object({
  trialStart: timestampSchema,
  subscription: v.picklist(['none', ...PLAN_IDS]),
  willRenew: v.boolean(),
  expiresAt: v.optional(timestampSchema),
  /** Absent until the store has answered once. */
  lastVerified: v.optional(timestampSchema),
});

export type Entitlement = v.InferOutput<typeof entitlementSchema>;
