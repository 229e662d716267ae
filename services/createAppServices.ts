import type {Services} from './interfaces/services';
import {createPositionTracker} from './location/positionTracker';
import {createDocumentStores} from './storage/createDocumentStores';
import {createRecordStores} from './storage/createRecordStores';
import {createTileServices} from './tiles/createTileServices';

/** Adds the app's own services, which are written against the entry point's. */
export const createAppServices = (services: Services) => {
  const {userStorage, ...tileServices} = createTileServices(services);
  return {
    ...services,
    ...tileServices,
    ...createRecordStores(userStorage),
    ...createDocumentStores(userStorage),
    positionTracker: createPositionTracker(services.location, services.clock),
  };
};

export type AppServices = ReturnType<typeof createAppServices>;
