import type {CachedTile, CacheIndex} from '../../models/cachedTile';
import type {OfflineArea} from '../../models/offlineArea';

export const getTotalByteCount = (entries: CachedTile[]): number =>
  entries.reduce((total, {byteCount}) => total + byteCount, 0);

/** The tiles that neither eviction nor "Clear cache" removes. */
export const getPinnedTileKeys = (areas: OfflineArea[]): Set<string> =>
  new Set(areas.flatMap(area => area.tileKeys));

export const getUnpinnedByteCount = (
  index: CacheIndex,
  areas: OfflineArea[],
): number => {
  const pinnedKeys = getPinnedTileKeys(areas);
  return getTotalByteCount(
    [...index.values()].filter(({tileKey}) => !pinnedKeys.has(tileKey)),
  );
};
