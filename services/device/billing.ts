import {Platform} from 'react-native';
import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getActiveSubscriptions,
  getAvailablePurchases,
  initConnection,
  isUserCancelledError,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type ProductOrSubscription,
  type Purchase,
} from 'react-native-iap';
import type {PlanId, SubscriptionStatus} from '../../models/entitlement';
import type {Billing, StoreDialogResult} from '../interfaces/billing';
import {
  findBaseOfferToken,
  isPaidPurchase,
  mapPaidPurchase,
  mapProducts,
  mapSubscriptions,
  SKU_BY_PLAN,
} from './billingMapping';

const SKUS = Object.values(SKU_BY_PLAN);

/** Precedes every request, because Google Play drops the connection without an event. */
const connectToStore = async (): Promise<void> => {
  if (!(await initConnection())) {
    throw new Error('initConnection returned false');
  }
};

const fetchStoreProducts = async (
  skus: string[],
): Promise<ProductOrSubscription[]> => {
  await connectToStore();
  return (await fetchProducts({skus, type: 'subs'})) ?? [];
};

/**
 * Google Play refunds a purchase that is not finished within three days. A failure
 * is not reported: `getStatus` retries on Android, and StoreKit delivers it again.
 */
const finishPurchases = (purchases: Purchase[]) =>
  Promise.allSettled(
    purchases
      .filter(isPaidPurchase)
      .map(purchase => finishTransaction({purchase, isConsumable: false})),
  );

const isUnacknowledged = (purchase: Purchase): boolean =>
  'isAcknowledgedAndroid' in purchase &&
  purchase.isAcknowledgedAndroid === false;

const getStatus = async (): Promise<SubscriptionStatus> => {
  await connectToStore();
  // Not awaited: access does not depend on the acknowledgement, which needs a network.
  finishPurchases((await getAvailablePurchases()).filter(isUnacknowledged));
  return mapSubscriptions(await getActiveSubscriptions(SKUS));
};

type PurchaseEvent = {purchase: Purchase} | {errorCode?: ErrorCode};

/** `requestPurchase` only opens the dialog: its outcome arrives in the listeners. */
const showPurchaseDialog = (product: ProductOrSubscription) => {
  const sku = product.id;
  const offerToken = findBaseOfferToken(product);
  const subscriptionOffers = offerToken ? [{sku, offerToken}] : undefined;
  const listeners: {remove(): void}[] = [];

  return new Promise<PurchaseEvent>((resolve, reject) => {
    const handlePurchase = (purchase: Purchase) => {
      if (purchase.productId === sku) {
        resolve({purchase});
      }
    };
    listeners.push(
      // For a plan that the user owns, StoreKit repeats the earlier transaction.
      purchaseUpdatedListener(handlePurchase, {dedupeTransactionIOS: false}),
      purchaseErrorListener(error => resolve({errorCode: error.code})),
    );
    requestPurchase({
      type: 'subs',
      request: {apple: {sku}, google: {skus: [sku], subscriptionOffers}},
    }).catch(reject);
  }).finally(() => listeners.forEach(listener => listener.remove()));
};

const purchasePlan = async (plan: PlanId): Promise<StoreDialogResult> => {
  const [product] = await fetchStoreProducts([SKU_BY_PLAN[plan]]);
  if (!product) {
    throw new Error(`The store has no product for plan ${plan}`);
  }

  const event = await showPurchaseDialog(product);
  if ('purchase' in event) {
    return isPaidPurchase(event.purchase)
      ? {outcome: 'completed', status: mapPaidPurchase(event.purchase, plan)}
      : {outcome: 'pending'};
  }
  switch (event.errorCode) {
    case ErrorCode.UserCancelled:
      return {outcome: 'cancelled'};
    case ErrorCode.Pending:
    case ErrorCode.DeferredPayment:
      return {outcome: 'pending'};
    case ErrorCode.AlreadyOwned:
    case ErrorCode.DuplicatePurchase:
      return {outcome: 'completed', status: await getStatus()};
    default:
      throw new Error(`Purchase of plan ${plan} failed: ${event.errorCode}`);
  }
};

const restoreSubscription = async (): Promise<StoreDialogResult> => {
  await connectToStore();
  try {
    await restorePurchases();
  } catch (error) {
    if (isUserCancelledError(error)) {
      return {outcome: 'cancelled'};
    }
    throw error;
  }
  return {outcome: 'completed', status: await getStatus()};
};

export const createDeviceBilling = (): Billing => {
  // Registered before the first connection, which delivers unfinished transactions.
  purchaseUpdatedListener(purchase => finishPurchases([purchase]));
  // Without a listener, errors are buffered and would reach the next purchase dialog.
  purchaseErrorListener(() => {});

  return {
    products: async () => mapProducts(await fetchStoreProducts(SKUS)),
    purchase: purchasePlan,
    restore: restoreSubscription,
    status: getStatus,
    watchPurchases: listener =>
      purchaseUpdatedListener(() => listener()).remove,
    managementUrl:
      Platform.OS === 'ios'
        ? 'https://apps.apple.com/account/subscriptions'
        : 'https://play.google.com/store/account/subscriptions',
  };
};
