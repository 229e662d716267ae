import {readFileSync} from 'node:fs';
import * as v from 'valibot';
import {readOsmElements} from '../domain/osm/readOsmElements';
import {splitIntoTiles} from '../domain/osm/splitIntoTiles';
import type {Tile} from '../models/tile';

const areaFileSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({elements: v.array(v.unknown()), remark: v.optional(v.string())}),
);

/** Reads a saved Overpass `[out:json]` … `out geom` reply. */
export const readAreaFile = (path: string) => {
  // TextDecoder drops a byte order mark, which JSON.parse rejects.
  const text = new TextDecoder().decode(readFileSync(path));
  const result = v.safeParse(areaFileSchema, text);
  if (!result.success) {
    throw new Error(
      `${path} is not an Overpass JSON reply: ${result.issues[0].message}`,
    );
  }
  const {elements, remark} = result.output;
  if (remark?.includes('runtime error')) {
    throw new Error(`${path} is an incomplete Overpass reply: ${remark}`);
  }
  return readOsmElements(elements, new Date().toISOString());
};

export const readAreaTiles = (path: string): Tile[] =>
  splitIntoTiles(readAreaFile(path));
