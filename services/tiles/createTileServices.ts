import {getPinnedTileKeys} from '../../domain/cache/cacheSize';
import {offlineAreaSchema, type OfflineArea} from '../../models/offlineArea';
import {createGeocoderCache} from '../geocoding/geocoderCache';
import {createGeocoderQueue} from '../geocoding/geocoderQueue';
import type {Services} from '../interfaces/services';
import {createRecordStore, type RecordFormat} from '../storage/recordStore';
import {createAreaDownloader} from './areaDownloader';
import {createDownloadScheduler} from './downloadScheduler';
import {createNearbySceneLoader} from './nearbySceneLoader';
import {createTileCache} from './tileCache';
import {createTileDownloader} from './tileDownloader';
import {createTileRepository} from './tileRepository';
import {createUserStorage} from './userStorage';

const OFFLINE_AREA_FORMAT: RecordFormat<OfflineArea> = {
  keyPrefix: 'offlineArea/',
  version: 1,
  schema: offlineAreaSchema,
};

/** Everything that supplies addresses: tiles, their cache, offline areas and the geocoder. */
export const createTileServices = (services: Services) => {
  const loadPinnedTileKeys = async (): Promise<Set<string>> => {
    const downloadingKeys = areaDownloader.getActiveTileKeys();
    const {records} = await offlineAreaStore.loadRecords();
    return new Set([...getPinnedTileKeys(records), ...downloadingKeys]);
  };

  const tileCache = createTileCache(services, loadPinnedTileKeys);
  const userStorage = createUserStorage(services.storage, tileCache);
  const offlineAreaStore = createRecordStore(userStorage, OFFLINE_AREA_FORMAT);
  const tileRepository = createTileRepository(tileCache, services.clock);
  const tileDownloader = createTileDownloader(
    services,
    tileCache,
    tileRepository,
  );
  const areaDownloader = createAreaDownloader({
    clock: services.clock,
    tileCache,
    tileDownloader,
    offlineAreaStore,
  });
  const geocoderCache = createGeocoderCache(services);

  return {
    userStorage,
    tileCache,
    tileRepository,
    tileDownloader,
    offlineAreaStore,
    areaDownloader,
    nearbySceneLoader: createNearbySceneLoader(
      tileRepository,
      createDownloadScheduler(services, tileRepository, tileDownloader),
    ),
    geocoderCache,
    geocoderQueue: createGeocoderQueue(services, geocoderCache),
  };
};
