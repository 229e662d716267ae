import {DAY_MS} from '../../domain/durations';
import type {
  PlanId,
  Product,
  SubscriptionStatus,
} from '../../models/entitlement';
import type {Billing} from '../../services/interfaces/billing';
import type {KeyValueStorage} from '../../services/interfaces/keyValueStorage';
import type {Clock} from '../../services/interfaces/services';
import {createMemoryStorage} from '../../test/fakes/memoryStorage';
import {createObservable} from '../../utils/observable';

/** `dismissed`: the user closes the purchase dialog. `slow`: the store never answers. */
export const BILLING_SCENARIOS = [
  'none',
  'active',
  'expired',
  'cancelled',
  'pending',
  'dismissed',
  'slow',
  'error',
] as const;

type BillingScenario = (typeof BILLING_SCENARIOS)[number];

export const PENDING_APPROVAL_DELAY_MS = 15_000;

const PERIOD_DAYS = {monthly: 30, yearly: 365};

const PRODUCTS: Product[] = [
  {id: 'yearly', displayPrice: '$19.99', price: 19.99, currency: 'USD'},
  {id: 'monthly', displayPrice: '$2.99', price: 2.99, currency: 'USD'},
];

/** `storage` holds the purchase made in each scenario, as a store account outlives the app. */
export const createFakeBilling = (
  getScenario: () => BillingScenario,
  clock: Clock,
  storage: KeyValueStorage = createMemoryStorage(),
): Billing => {
  const approvalCount = createObservable(0);
  const getPurchaseKey = () => `fakeBilling/${getScenario()}`;

  const createStatus = (state: 'active' | 'cancelled', plan: PlanId) => {
    const expiryMs = clock.getTimeMs() + PERIOD_DAYS[plan] * DAY_MS;
    return {state, plan, expiresAt: new Date(expiryMs).toISOString()};
  };

  const connectToStore = async () => {
    if (getScenario() === 'slow') {
      await new Promise(() => {});
    }
    if (getScenario() === 'error') {
      throw new Error('The store is unavailable in scenario "error"');
    }
  };

  const recordPurchase = (plan: PlanId) =>
    storage.setItem(
      getPurchaseKey(),
      JSON.stringify(createStatus('active', plan)),
    );

  const getStatus = async (): Promise<SubscriptionStatus> => {
    await connectToStore();
    const scenario = getScenario();
    const purchase = await storage.getItem(getPurchaseKey());
    if (purchase !== null) {
      return JSON.parse(purchase);
    }
    if (scenario === 'active' || scenario === 'cancelled') {
      return createStatus(scenario, 'monthly');
    }
    return {state: scenario === 'expired' ? 'expired' : 'none'};
  };

  return {
    products: async () => {
      await connectToStore();
      return PRODUCTS;
    },
    purchase: async plan => {
      await connectToStore();
      if (getScenario() === 'dismissed') {
        return {outcome: 'cancelled'};
      }
      if (getScenario() === 'pending') {
        setTimeout(async () => {
          await recordPurchase(plan);
          approvalCount.setValue(approvalCount.getValue() + 1);
        }, PENDING_APPROVAL_DELAY_MS);
        return {outcome: 'pending'};
      }
      await recordPurchase(plan);
      return {outcome: 'completed', status: await getStatus()};
    },
    restore: async () => ({outcome: 'completed', status: await getStatus()}),
    status: getStatus,
    watchPurchases: approvalCount.subscribe,
    managementUrl: 'https://store.example/subscriptions',
  };
};
