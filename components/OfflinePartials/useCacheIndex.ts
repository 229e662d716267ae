import {useServices} from '../../context/ServicesContext';
import type {CacheIndex} from '../../models/cachedTile';
import {useObservable} from '../../utils/useObservable';

const EMPTY_INDEX: CacheIndex = new Map();

export const useCacheIndex = (): CacheIndex =>
  useObservable(useServices().tileCache.index) ?? EMPTY_INDEX;
