import {useEffect, useState} from 'react';
import {useCachedTiles} from '../../context/useCachedTiles';
import type {Tile} from '../../models/tile';

/** A tile that has not come from storage after this time is taken as not cached. */
const READ_TIMEOUT_MS = 600;

const isEmptyTile = ({points, outlines, streets}: Tile): boolean =>
  points.length + outlines.length + streets.length === 0;

/** Whether OutlineMap has anything to draw for `tileKeys`, and if not, why. */
export const useTileCoverage = (
  tileKeys: string[],
): 'unknown' | 'notCached' | 'unmapped' | 'mapped' => {
  const tiles = useCachedTiles(tileKeys);
  const isWaiting = tileKeys.length > 0 && tiles.length === 0;
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    if (isWaiting) {
      const timer = setTimeout(() => setHasTimedOut(true), READ_TIMEOUT_MS);
      return () => {
        clearTimeout(timer);
        setHasTimedOut(false);
      };
    }
  }, [isWaiting]);

  if (tiles.length === 0) {
    return isWaiting && hasTimedOut ? 'notCached' : 'unknown';
  }
  return tiles.every(isEmptyTile) ? 'unmapped' : 'mapped';
};
