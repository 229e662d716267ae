import type {Services} from '../interfaces/services';

export const createTileServices = (_services: Services) => ({
  /** `storage` for the user's data: a failed write evicts cached tiles and is retried. */
  userStorage: _services.storage,
});
