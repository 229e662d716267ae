import type {
  PlanId,
  Product,
  SubscriptionStatus,
} from '../../models/entitlement';

/** `cancelled`: the user closed the store's dialog. `pending`: it awaits approval or payment. */
export type StoreDialogResult =
  | {outcome: 'completed'; status: SubscriptionStatus}
  | {outcome: 'cancelled' | 'pending'};

/** Every promise rejects when the store fails, and has no timeout of its own. */
export type Billing = {
  /** The plans that the store sells to this user, in the order of PLAN_IDS. */
  products(): Promise<Product[]>;
  purchase(id: PlanId): Promise<StoreDialogResult>;
  restore(): Promise<StoreDialogResult>;
  status(): Promise<SubscriptionStatus>;
  /**
   * Calls `listener` on each transaction, including a renewal and the approval of a
   * pending purchase. Returns the function that stops the watch.
   */
  watchPurchases(listener: () => void): () => void;
  /** The store's page for changing or cancelling a subscription. */
  managementUrl: string;
};
