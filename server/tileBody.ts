import {promisify} from 'node:util';
import {gunzip, gzip} from 'node:zlib';
import * as v from 'valibot';
import {tileSchema, type Tile} from '../models/tile';

export const decompressBody = promisify(gunzip);
const compressBody = promisify(gzip);

export const encodeTileBody = (tile: Tile): Promise<Buffer> =>
  compressBody(JSON.stringify(tile));

export const decodeTileBody = async (body: Buffer): Promise<Tile> => {
  const tile: unknown = JSON.parse(String(await decompressBody(body)));
  // Asserted, not parsed: parsing reorders the keys, which would change the ETag.
  v.assert(v.required(tileSchema), tile);
  return tile as Tile;
};
