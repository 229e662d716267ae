import {mapSubscriptions} from './billingMapping';

const expiresAt = '2027-03-01T00:00:00.000Z';
const expirationDateIOS = Date.parse(expiresAt);
const YEARLY_ENTRY = {productId: 'doorplate_pro_yearly', isActive: true};

test.each([
  [
    'a renewing StoreKit entry',
    {expirationDateIOS, renewalInfoIOS: {willAutoRenew: true}},
    {state: 'active', plan: 'yearly', expiresAt},
  ],
  [
    'a cancelled StoreKit entry',
    {expirationDateIOS, renewalInfoIOS: {willAutoRenew: false}},
    {state: 'cancelled', plan: 'yearly', expiresAt},
  ],
  [
    'an expired StoreKit entry',
    {expirationDateIOS, isActive: false},
    {state: 'expired'},
  ],
  [
    'a StoreKit entry in its billing grace period',
    {
      isActive: false,
      expirationDateIOS: 1,
      renewalInfoIOS: {
        willAutoRenew: true,
        gracePeriodExpirationDate: expirationDateIOS,
      },
    },
    {state: 'active', plan: 'yearly', expiresAt},
  ],
  [
    'a renewing Google Play entry',
    {autoRenewingAndroid: true},
    {state: 'active', plan: 'yearly'},
  ],
  [
    'a cancelled Google Play entry',
    {autoRenewingAndroid: false},
    {state: 'cancelled', plan: 'yearly'},
  ],
  ['a pending Google Play entry', {isActive: false}, {state: 'none'}],
  ['an unknown product', {productId: 'other'}, {state: 'none'}],
])('maps %s', (_description, fields, expected) => {
  expect(mapSubscriptions([{...YEARLY_ENTRY, ...fields}])).toEqual(expected);
});

test('prefers the renewing plan of two', () => {
  const cancelledEntry = {
    productId: 'doorplate_pro_monthly',
    isActive: true,
    autoRenewingAndroid: false,
  };

  expect(mapSubscriptions([cancelledEntry, YEARLY_ENTRY])).toEqual({
    state: 'active',
    plan: 'yearly',
  });
});
