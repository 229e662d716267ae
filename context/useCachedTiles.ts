import {useEffect, useState} from 'react';
import type {Tile} from '../models/tile';
import {areArraysEqual} from '../utils/arrays';
import {useStableArray} from '../utils/useStableArray';
import {useServices} from './ServicesContext';

/** Those of `tileKeys` that are in memory or in storage. Never uses the network. */
export const useCachedTiles = (tileKeys: string[]): Tile[] => {
  const {tileRepository} = useServices();
  const [tiles, setTiles] = useState(() => tileRepository.getTiles(tileKeys));
  const stableKeys = useStableArray(tileKeys);

  useEffect(() => {
    const updateTiles = () => {
      const next = tileRepository.getTiles(stableKeys);
      setTiles(previous => (areArraysEqual(previous, next) ? previous : next));
    };
    const releaseTiles = tileRepository.retainTiles(stableKeys);
    const unsubscribe = tileRepository.subscribe(updateTiles);
    updateTiles();
    tileRepository.loadCachedTiles(stableKeys);
    return () => {
      unsubscribe();
      releaseTiles();
    };
  }, [tileRepository, stableKeys]);

  return tiles;
};
