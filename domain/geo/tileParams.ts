import {formatTileKey, TILE_ZOOM, TILES_PER_AXIS} from './tiles';

/** The segments of `/tiles/{z}/{x}/{y}`. */
export type TileParams = {z: string; x: string; y: string};

type ParsedTileParams =
  | {status: 'ok'; tileKey: string}
  | {status: 'invalid'; message: string};

const isTileCoordinate = (text: string): boolean =>
  /^\d+$/.test(text) && Number(text) < TILES_PER_AXIS;

export const parseTileParams = ({z, x, y}: TileParams): ParsedTileParams => {
  if (z !== String(TILE_ZOOM) || !isTileCoordinate(x) || !isTileCoordinate(y)) {
    return {
      status: 'invalid',
      message: `z must be ${TILE_ZOOM}, and x and y integers in [0, ${TILES_PER_AXIS}), received ${z}/${x}/${y}`,
    };
  }
  return {status: 'ok', tileKey: formatTileKey({x: Number(x), y: Number(y)})};
};
