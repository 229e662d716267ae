import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {
  applySubscriptionStatus,
  correctTrialStart,
  createTrialEntitlement,
  getAccess,
} from '../../domain/entitlement/access';
import {createClockReading} from '../../domain/entitlement/monotonicClock';
import {
  createSession,
  getRemainingArSeconds,
} from '../../domain/entitlement/session';
import type {Entitlement, SubscriptionStatus} from '../../models/entitlement';
import type {ClockReading, Session} from '../../models/session';

export type StoreOperation = 'purchase' | 'restore';

type EntitlementState = {
  record: Entitlement;
  session: Session;
  storeOperation: StoreOperation | null;
  isPurchasePending: boolean;
  /** Changes with each status request and reply, so that a stale reply is recognised. */
  statusRevision: number;
};

/** `launchApp` replaces `record` and `session` before a screen renders. */
const initialState: EntitlementState = {
  record: createTrialEntitlement(0),
  session: createSession(0),
  storeOperation: null,
  isPurchasePending: false,
  statusRevision: 0,
};

const getCurrentAccess = ({record, session}: EntitlementState) =>
  getAccess(record, session.lastActivity.monotonicTimeMs);

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    setEntitlement: (state, action: PayloadAction<Entitlement>) => {
      state.record = action.payload;
    },
    setSession: (state, action: PayloadAction<Session>) => {
      state.session = action.payload;
    },
    correctClock: (state, action: PayloadAction<ClockReading>) => {
      state.record = correctTrialStart(
        state.record,
        state.session.lastActivity.monotonicTimeMs,
        action.payload.monotonicTimeMs,
      );
      state.session.lastActivity = action.payload;
    },
    setStoreOperation: (
      state,
      action: PayloadAction<StoreOperation | null>,
    ) => {
      state.storeOperation = action.payload;
    },
    markPurchasePending: state => {
      state.isPurchasePending = true;
    },
    startStatusRequest: state => {
      state.statusRevision += 1;
    },
    receiveStatus: (
      state,
      action: PayloadAction<{status: SubscriptionStatus; deviceTimeMs: number}>,
    ) => {
      const {status, deviceTimeMs} = action.payload;
      state.statusRevision += 1;
      state.record = applySubscriptionStatus(
        state.record,
        status,
        state.session.lastActivity.monotonicTimeMs,
      );
      if (state.record.subscription === 'none') {
        return;
      }
      state.isPurchasePending = false;
      // The store overrules a monotonic time that a wrong device clock once moved forward.
      if (getCurrentAccess(state).kind !== 'subscription') {
        state.session.lastActivity = createClockReading(deviceTimeMs);
      }
    },
  },
  selectors: {
    /** Returns a new object each time: compare it with `shallowEqual`. */
    selectAccess: getCurrentAccess,
    selectIsFreeMode: state => getCurrentAccess(state).kind === 'free',
    selectIsSubscribed: state =>
      getCurrentAccess(state).kind === 'subscription',
    selectSession: state => state.session,
    selectRemainingArSeconds: state => getRemainingArSeconds(state.session),
  },
});

export const {
  setEntitlement,
  setSession,
  correctClock,
  setStoreOperation,
  markPurchasePending,
  startStatusRequest,
  receiveStatus,
} = entitlementSlice.actions;

export const {
  selectAccess,
  selectIsFreeMode,
  selectIsSubscribed,
  selectSession,
  selectRemainingArSeconds,
} = entitlementSlice.selectors;
