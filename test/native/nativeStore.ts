import {Platform} from 'react-native';

const purchaseListeners = new Map();
const errorListeners = new Set();
let lastListenerToken = 0;

/** The native side of react-native-iap; its JavaScript runs unchanged. */
export const nativeStore = {
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  requestPurchase: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  getActiveSubscriptions: jest.fn(),
  syncIOS: jest.fn(),
  addPurchaseUpdatedListener: (listener, options) => {
    purchaseListeners.set(++lastListenerToken, {listener, options});
    return lastListenerToken;
  },
  removePurchaseUpdatedListener: token => purchaseListeners.delete(token),
  addPurchaseErrorListener: listener => errorListeners.add(listener),
  removePurchaseErrorListener: listener => errorListeners.delete(listener),
};

/** StoreKit's repeat of an earlier transaction reaches only the listeners that opted in. */
export const emitPurchase = (purchase, {isRepeat = false} = {}) =>
  purchaseListeners.forEach(({listener, options}) => {
    if (!isRepeat || options?.dedupeTransactionIOS === false) {
      listener(purchase);
    }
  });

export const emitPurchaseError = code =>
  errorListeners.forEach(listener =>
    listener({code, message: code, responseCode: -1}),
  );

export const buildNativeProduct = (overrides = {}) => ({
  id: 'doorplate_pro_monthly',
  title: 'Doorplate Pro',
  description: '',
  type: 'subs',
  platform: Platform.OS,
  displayPrice: '¥480',
  price: 480,
  currency: 'JPY',
  ...overrides,
});

export const buildNativePurchase = (overrides = {}) => ({
  id: 'transaction-1',
  transactionId: 'transaction-1',
  productId: 'doorplate_pro_monthly',
  purchaseToken: 'token-1',
  purchaseState: 'purchased',
  transactionDate: 0,
  quantity: 1,
  isAutoRenewing: true,
  store: Platform.OS === 'ios' ? 'apple' : 'google',
  ...overrides,
});

// A reachable store that sells the monthly plan to an account with no purchases.
beforeEach(() => {
  nativeStore.initConnection.mockResolvedValue(true);
  nativeStore.fetchProducts.mockImplementation(async () => [
    buildNativeProduct(),
  ]);
  nativeStore.requestPurchase.mockImplementation(async () =>
    emitPurchase(buildNativePurchase()),
  );
  nativeStore.finishTransaction.mockResolvedValue(true);
  nativeStore.getAvailablePurchases.mockResolvedValue([]);
  nativeStore.getActiveSubscriptions.mockResolvedValue([]);
  nativeStore.syncIOS.mockResolvedValue(true);
});
