import type {
  Entitlement,
  PlanId,
  SubscriptionStatus,
} from '../../models/entitlement';
import {DAY_MS} from '../durations';

export const TRIAL_DAYS = 30;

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

export const getAccess = (entitlement: Entitlement, timeMs: number): Access => {
  const {trialStart, subscription, willRenew, expiresAt} = entitlement;
  const isPeriodOver =
    expiresAt !== undefined && timeMs >= Date.parse(expiresAt);

  // A renewal cannot be seen offline, so only the store ends a subscription that renews.
  if (subscription !== 'none' && (willRenew || !isPeriodOver)) {
    return {
      kind: 'subscription',
      plan: subscription,
      willRenew,
      expiresAt: isPeriodOver ? undefined : expiresAt,
    };
  }

  const elapsedDays = Math.floor((timeMs - Date.parse(trialStart)) / DAY_MS);
  const daysLeft = TRIAL_DAYS - Math.max(0, elapsedDays);
  return daysLeft > 0 ? {kind: 'trial', daysLeft} : {kind: 'free'};
};
