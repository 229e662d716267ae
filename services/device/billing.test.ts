import {setPlatform} from '../../test/native/nativeModules';
import {
  buildNativeProduct,
  buildNativePurchase,
  emitPurchase,
  emitPurchaseError,
  nativeStore,
} from '../../test/native/nativeStore';
import {createDeviceBilling} from './billing';

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {
    createHybridObject: () =>
      require('../../test/native/nativeStore').nativeStore,
  },
}));

const ACTIVE_ENTRY = {productId: 'doorplate_pro_monthly', isActive: true};
const ACTIVE_RESULT = {
  outcome: 'completed',
  status: {state: 'active', plan: 'monthly'},
};

const billing = createDeviceBilling();

const answerDialog = emitEvent =>
  nativeStore.requestPurchase.mockImplementation(async () => emitEvent());

describe.each(['ios', 'android'])('on %s', os => {
  beforeEach(() => setPlatform(os));

  test("lists the priced plans with the store's own prices", async () => {
    nativeStore.fetchProducts.mockResolvedValue([
      buildNativeProduct(),
      buildNativeProduct({id: 'doorplate_pro_yearly', displayPrice: ''}),
    ]);

    expect(await billing.products()).toEqual([
      {id: 'monthly', displayPrice: '¥480', price: 480, currency: 'JPY'},
    ]);
  });

  test('rejects, and reports no status, without a connection', async () => {
    nativeStore.initConnection.mockResolvedValue(false);

    await expect(billing.status()).rejects.toThrow('initConnection');
  });

  test('grants a paid purchase and finishes it', async () => {
    expect(await billing.purchase('monthly')).toEqual(ACTIVE_RESULT);
    expect(nativeStore.finishTransaction).toHaveBeenCalledTimes(1);
  });

  test('neither grants nor finishes a pending purchase', async () => {
    answerDialog(() =>
      emitPurchase(buildNativePurchase({purchaseState: 'pending'})),
    );

    expect(await billing.purchase('monthly')).toEqual({outcome: 'pending'});
    expect(nativeStore.finishTransaction).not.toHaveBeenCalled();
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['pending', 'pending'],
  ])('maps the error %s to the outcome %s', async (code, outcome) => {
    answerDialog(() => emitPurchaseError(code));

    expect(await billing.purchase('monthly')).toEqual({outcome});
  });

  test('rejects on any other purchase error', async () => {
    answerDialog(() => emitPurchaseError('network-error'));

    await expect(billing.purchase('monthly')).rejects.toThrow('network-error');
  });

  test('reports a purchase that completes outside the dialog', () => {
    const listener = jest.fn();
    const stopWatch = billing.watchPurchases(listener);

    emitPurchase(buildNativePurchase());
    stopWatch();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('restores an active subscription', async () => {
    nativeStore.getActiveSubscriptions.mockResolvedValue([ACTIVE_ENTRY]);

    expect(await billing.restore()).toEqual(ACTIVE_RESULT);
  });
});

describe('StoreKit', () => {
  test('completes the purchase of an owned plan from its repeated transaction', async () => {
    answerDialog(() => emitPurchase(buildNativePurchase(), {isRepeat: true}));

    expect(await billing.purchase('monthly')).toEqual(ACTIVE_RESULT);
  });

  test('reports a dismissed sign-in as a cancelled restore', async () => {
    nativeStore.syncIOS.mockRejectedValue(
      new Error('{"code":"user-cancelled","message":"Cancelled"}'),
    );

    expect(await billing.restore()).toEqual({outcome: 'cancelled'});
  });
});

describe('Google Play', () => {
  beforeEach(() => setPlatform('android'));

  test("buys the base plan's offer", async () => {
    const subscriptionOffers = JSON.stringify([
      {id: 'spring-sale', basePlanIdAndroid: 'p1m', offerTokenAndroid: 'sale'},
      {id: 'p1m', basePlanIdAndroid: 'p1m', offerTokenAndroid: 'base'},
    ]);
    nativeStore.fetchProducts.mockResolvedValue([
      buildNativeProduct({subscriptionOffers}),
    ]);

    await billing.purchase('monthly');

    const [request] = nativeStore.requestPurchase.mock.lastCall;
    expect(request.google.subscriptionOffers).toEqual([
      {sku: 'doorplate_pro_monthly', offerToken: 'base'},
    ]);
  });

  test('completes the purchase of an owned plan from its status', async () => {
    nativeStore.getActiveSubscriptions.mockResolvedValue([ACTIVE_ENTRY]);
    answerDialog(() => emitPurchaseError('already-owned'));

    expect(await billing.purchase('monthly')).toEqual(ACTIVE_RESULT);
  });

  test('a status request acknowledges only the paid, unacknowledged purchase', async () => {
    const purchases = [
      {purchaseToken: 'new', isAcknowledgedAndroid: false},
      {purchaseToken: 'old', isAcknowledgedAndroid: true},
      {purchaseState: 'pending', isAcknowledgedAndroid: false},
    ].map(buildNativePurchase);
    nativeStore.getAvailablePurchases.mockImplementation(async ({android}) =>
      android.type === 'subs' ? purchases : [],
    );

    await billing.status();

    expect(nativeStore.finishTransaction.mock.calls).toEqual([
      [{android: {purchaseToken: 'new', isConsumable: false}}],
    ]);
  });
});
