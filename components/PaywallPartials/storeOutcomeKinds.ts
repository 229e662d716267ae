import type {StoreOutcome} from '../../redux/actions/billingActions';
import type {ToastContent} from '../../utils/toast';

/** How each outcome's message, `paywall.outcome.*`, is styled. */
export const STORE_OUTCOME_KINDS: Record<StoreOutcome, ToastContent['kind']> = {
  purchased: 'success',
  restored: 'success',
  nothingToRestore: 'info',
  expired: 'info',
  pending: 'info',
  purchaseCancelled: 'info',
  restoreCancelled: 'info',
  purchaseFailed: 'error',
  restoreFailed: 'error',
  purchaseTimedOut: 'error',
  restoreTimedOut: 'error',
};
