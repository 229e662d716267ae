import type {PlanId} from '../../models/entitlement';
import type {
  Billing,
  StoreDialogResult,
} from '../../services/interfaces/billing';
import {applyTimeout, TimeoutError} from '../../utils/timeout';
import {
  markPurchasePending,
  receiveStatus,
  selectIsSubscribed,
  setStoreOperation,
  startStatusRequest,
  type StoreOperation,
} from '../slices/entitlementSlice';
import type {AppThunk} from '../store/createStore';

/** Includes the user's time in the store's dialog. A later purchase is still applied. */
export const STORE_DIALOG_TIMEOUT_MS = 90_000;

export type StoreOutcome =
  | 'purchased'
  | 'restored'
  | 'nothingToRestore'
  | 'expired'
  | 'pending'
  | `${StoreOperation}Cancelled`
  | `${StoreOperation}Failed`
  | `${StoreOperation}TimedOut`;

export const verifySubscription =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {billing, clock}) => {
    dispatch(startStatusRequest());
    const {statusRevision} = getState().entitlement;
    // When the store fails, the last verified entitlement holds.
    const status = await billing.status().catch(() => null);
    if (status && getState().entitlement.statusRevision === statusRevision) {
      dispatch(receiveStatus({status, deviceTimeMs: clock.getTimeMs()}));
    }
  };

/** Resolves to null, without calling the store, while another operation runs. */
const runStoreOperation =
  (
    operation: StoreOperation,
    showDialog: (billing: Billing) => Promise<StoreDialogResult>,
  ): AppThunk<Promise<StoreOutcome | null>> =>
  async (dispatch, getState, {billing, clock}) => {
    const applyResult = (result: StoreDialogResult): StoreOutcome => {
      switch (result.outcome) {
        case 'cancelled':
          return `${operation}Cancelled`;
        case 'pending':
          dispatch(markPurchasePending());
          return 'pending';
      }
      const {status} = result;
      dispatch(receiveStatus({status, deviceTimeMs: clock.getTimeMs()}));
      const isSubscribed = selectIsSubscribed(getState());
      if (operation === 'purchase') {
        return isSubscribed ? 'purchased' : 'purchaseFailed';
      }
      if (isSubscribed) {
        return 'restored';
      }
      return status.state === 'expired' ? 'expired' : 'nothingToRestore';
    };

    if (getState().entitlement.storeOperation !== null) {
      return null;
    }
    dispatch(setStoreOperation(operation));
    try {
      return applyResult(
        await applyTimeout(showDialog(billing), STORE_DIALOG_TIMEOUT_MS),
      );
    } catch (error) {
      return error instanceof TimeoutError
        ? `${operation}TimedOut`
        : `${operation}Failed`;
    } finally {
      dispatch(setStoreOperation(null));
    }
  };

export const purchasePlan = (plan: PlanId) =>
  runStoreOperation('purchase', billing => billing.purchase(plan));

export const restoreSubscription = () =>
  runStoreOperation('restore', billing => billing.restore());
