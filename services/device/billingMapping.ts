import type {
  ActiveSubscription,
  ProductOrSubscription,
  Purchase,
} from 'react-native-iap';
import {
  PLAN_IDS,
  type PlanId,
  type Product,
  type SubscriptionStatus,
} from '../../models/entitlement';

/** The product ids in App Store Connect and Play Console. */
export const SKU_BY_PLAN: Record<PlanId, string> = {
  monthly: 'doorplate_pro_monthly',
  yearly: 'doorplate_pro_yearly',
};

const findPlan = (sku: string): PlanId | undefined =>
  PLAN_IDS.find(plan => SKU_BY_PLAN[plan] === sku);

const formatTimestamp = (timeMs?: number | null): string | undefined =>
  timeMs ? new Date(timeMs).toISOString() : undefined;

/** Google Play lists a product that it does not sell to this user with an empty price. */
export const mapProducts = (products: ProductOrSubscription[]): Product[] =>
  PLAN_IDS.flatMap(id => {
    const product = products.find(entry => entry.id === SKU_BY_PLAN[id]);
    if (!product?.displayPrice || !product.currency) {
      return [];
    }
    const {displayPrice, price = null, currency} = product;
    return [{id, displayPrice, price, currency}];
  });

/** The token of Google Play's base plan, whose price is the product's `displayPrice`. */
export const findBaseOfferToken = (
  product: ProductOrSubscription,
): string | undefined =>
  product.subscriptionOffers?.find(
    offer => offer.id === offer.basePlanIdAndroid,
  )?.offerTokenAndroid ?? undefined;

export const isPaidPurchase = (purchase: Purchase): boolean =>
  purchase.purchaseState === 'purchased' &&
  !('isSuspendedAndroid' in purchase && purchase.isSuspendedAndroid);

export const mapPaidPurchase = (
  purchase: Purchase,
  plan: PlanId,
): SubscriptionStatus => ({
  state: 'active',
  plan,
  expiresAt:
    'expirationDateIOS' in purchase
      ? formatTimestamp(purchase.expirationDateIOS)
      : undefined,
});

const mapSubscription = (entry: ActiveSubscription): SubscriptionStatus => {
  const {productId, isActive, expirationDateIOS, renewalInfoIOS} = entry;
  const plan = findPlan(productId);
  // StoreKit lists a subscription in its billing grace period, but `isActive` is false then.
  const graceEndMs = renewalInfoIOS?.gracePeriodExpirationDate;
  if (!plan || !(isActive || graceEndMs)) {
    // On Android an inactive entry is a pending purchase.
    return {state: expirationDateIOS ? 'expired' : 'none'};
  }
  // StoreKit can omit the renewal information, for example offline.
  const willRenew =
    renewalInfoIOS?.willAutoRenew ?? entry.autoRenewingAndroid ?? true;
  return {
    state: willRenew ? 'active' : 'cancelled',
    plan,
    expiresAt: formatTimestamp(isActive ? expirationDateIOS : graceEndMs),
  };
};

const STATES_BY_PRIORITY = ['active', 'cancelled', 'expired'];

/** A Google Play account can hold both plans, one of them cancelled. */
export const mapSubscriptions = (
  entries: ActiveSubscription[],
): SubscriptionStatus => {
  const statuses = entries.map(mapSubscription);
  const [status] = STATES_BY_PRIORITY.flatMap(state =>
    statuses.filter(candidate => candidate.state === state),
  );
  return status ?? {state: 'none'};
};
