import type {
  Entitlement,
  PlanId,
  SubscriptionStatus,
} from '../../models/entitlement';
import {DAY_MS} from '../durations';

export const TRIAL_DAYS = 30;
/** A renewal cannot be seen offline. Saved addresses last no longer than this without a network. */
const RENEWAL_GRACE_DAYS = 30;
const MAX_PERIOD_DAYS = {monthly: 31, yearly: 366};

export type Access =
  | {kind: 'trial'; daysLeft: number}
  | {kind: 'subscription'; plan: PlanId; willRenew: boolean; expiresAt?: string}
  | {kind: 'free'};

export const createTrialEntitlement = (timeMs: number): Entitlement => ({
  trialStart: new Date(timeMs).toISOString(),
  subscription: 'none',
  willRenew: false,
});

export const applySubscriptionStatus = (
  {trialStart}: Entitlement,
  status: SubscriptionStatus,
  timeMs: number,
): Entitlement => ({
  trialStart,
  subscription: 'plan' in status ? status.plan : 'none',
  willRenew: status.state === 'active',
  expiresAt: 'plan' in status ? status.expiresAt : undefined,
  lastVerified: new Date(timeMs).toISOString(),
});

/** Moves a trial that began under a clock that was ahead, and keeps its elapsed time. */
export const correctTrialStart = (
  entitlement: Entitlement,
  incorrectTimeMs: number,
  correctTimeMs: number,
): Entitlement => {
  const startMs = Date.parse(entitlement.trialStart);
  if (startMs <= correctTimeMs) {
    return entitlement;
  }
  const elapsedMs = incorrectTimeMs - startMs;
  const trialStart = new Date(correctTimeMs - elapsedMs).toISOString();
  return {...entitlement, trialStart};
};

const getSubscriptionAccess = (
  entitlement: Entitlement,
  timeMs: number,
): Access | null => {
  const {subscription: plan, willRenew, expiresAt} = entitlement;
  const lastVerified = entitlement.lastVerified ?? entitlement.trialStart;
  if (plan === 'none') {
    return null;
  }
  // Google Play reports no expiry date, so the period may have just begun.
  const periodEndMs = expiresAt
    ? Date.parse(expiresAt)
    : Date.parse(lastVerified) + MAX_PERIOD_DAYS[plan] * DAY_MS;
  if (timeMs < periodEndMs) {
    return {kind: 'subscription', plan, willRenew, expiresAt};
  }
  return willRenew && timeMs < periodEndMs + RENEWAL_GRACE_DAYS * DAY_MS
    ? {kind: 'subscription', plan, willRenew}
    : null;
};

const getTrialAccess = (
  {trialStart}: Entitlement,
  timeMs: number,
): Access | null => {
  const elapsedDays = Math.floor((timeMs - Date.parse(trialStart)) / DAY_MS);
  const daysLeft = TRIAL_DAYS - Math.max(0, elapsedDays);
  return daysLeft > 0 ? {kind: 'trial', daysLeft} : null;
};

export const getAccess = (entitlement: Entitlement, timeMs: number): Access =>
  getSubscriptionAccess(entitlement, timeMs) ??
  getTrialAccess(entitlement, timeMs) ?? {kind: 'free'};
