import {DAY_MS} from '../durations';
import {
  applySubscriptionStatus,
  createTrialEntitlement,
  getAccess,
} from './access';

const START_MS = Date.parse('2027-01-01T09:00:00Z');
const EXPIRY_MS = START_MS + 90 * DAY_MS;
const TRIAL = createTrialEntitlement(START_MS);

const createSubscription = state =>
  applySubscriptionStatus(
    TRIAL,
    {state, plan: 'monthly', expiresAt: new Date(EXPIRY_MS).toISOString()},
    START_MS,
  );

test.each([
  [-DAY_MS, 30],
  [0, 30],
  [DAY_MS - 1, 30],
  [DAY_MS, 29],
  [30 * DAY_MS - 1, 1],
])('%d ms into the trial leaves %d days', (elapsedMs, daysLeft) => {
  expect(getAccess(TRIAL, START_MS + elapsedMs)).toEqual({
    kind: 'trial',
    daysLeft,
  });
});

test('the trial ends after exactly 30 days', () => {
  expect(getAccess(TRIAL, START_MS + 30 * DAY_MS)).toEqual({kind: 'free'});
});

test('a subscription takes precedence over the trial', () => {
  expect(getAccess(createSubscription('active'), START_MS).kind).toBe(
    'subscription',
  );
});

test.each([
  [-1, 'subscription'],
  [0, 'free'],
])(
  '%d ms from its expiry, a cancelled subscription gives %s access',
  (offsetMs, expected) => {
    expect(
      getAccess(createSubscription('cancelled'), EXPIRY_MS + offsetMs).kind,
    ).toBe(expected);
  },
);

test('a renewing subscription holds past its last known renewal date, which it omits', () => {
  expect(getAccess(createSubscription('active'), EXPIRY_MS + DAY_MS)).toEqual({
    kind: 'subscription',
    plan: 'monthly',
    willRenew: true,
  });
});

test.each([
  [30 * DAY_MS - 1, 'subscription'],
  [30 * DAY_MS, 'free'],
])(
  '%d ms after an unverified renewal, a subscription gives %s access',
  (offsetMs, expected) => {
    expect(
      getAccess(createSubscription('active'), EXPIRY_MS + offsetMs).kind,
    ).toBe(expected);
  },
);

test.each([
  ['cancelled', 'monthly', 31],
  ['cancelled', 'yearly', 366],
  ['active', 'monthly', 61],
])(
  'without an expiry date, a %s %s subscription holds for %d days after its verification',
  (state, plan, dayCount) => {
    const entitlement = applySubscriptionStatus(TRIAL, {state, plan}, START_MS);
    const endMs = START_MS + dayCount * DAY_MS;

    expect(getAccess(entitlement, endMs - 1).kind).toBe('subscription');
    expect(getAccess(entitlement, endMs).kind).toBe('free');
  },
);

test.each(['none', 'expired'])(
  'the status %s ends a subscription and keeps the trial start',
  state => {
    expect(
      applySubscriptionStatus(createSubscription('active'), {state}, EXPIRY_MS),
    ).toEqual({...TRIAL, lastVerified: '2027-04-01T09:00:00.000Z'});
  },
);
