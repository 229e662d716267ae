import type {AddressPoint} from '../../models/addressPoint';
import type {Tile} from '../../models/tile';
import {createLocalFrame, type LocalFrame} from '../geo/localFrame';
import {getTileBounds} from '../geo/tiles';

export type Scene = {frame: LocalFrame; points: AddressPoint[]};

/** `tiles` must not be empty. */
export const buildScene = (tiles: Tile[]): Scene => {
  const {west, south, east, north} = getTileBounds(tiles[0].tileKey);
  return {
    frame: createLocalFrame({lat: (south + north) / 2, lng: (west + east) / 2}),
    points: tiles.flatMap(tile => tile.points),
  };
};
