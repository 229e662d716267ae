import type {Billing} from '../../services/interfaces/billing';
import type {Clock} from '../../services/interfaces/services';

export const BILLING_SCENARIOS = [
  'none',
  'active',
  'expired',
  'cancelled',
  'pending',
  'slow',
  'error',
] as const;

export type BillingScenario = (typeof BILLING_SCENARIOS)[number];

export const createFakeBilling = (
  _getScenario: () => BillingScenario,
  _clock: Clock,
): Billing => ({});
