import type {Billing} from '../interfaces/billing';

export const createDeviceBilling = (): Billing => ({});
