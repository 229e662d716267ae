import {text as readText} from 'node:stream/consumers';
import * as v from 'valibot';
import {formatTileKey, getTileBounds} from '../../domain/geo/tiles';
import {createFileError} from '../errors';
import type {TileRun} from './coverage';
import {runOsmium} from './osmium';

const ELEMENTS_PER_PBF_BLOCK = 8000;

/** `[west, south, east, north]`. */
const boxSchema = v.tuple([v.number(), v.number(), v.number(), v.number()]);

const fileInfoSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    header: v.object({boxes: v.array(boxSchema)}),
    data: v.object({
      bbox: boxSchema,
      count: v.object({nodes: v.number(), relations: v.number()}),
    }),
  }),
);

const readFileInfo = async (path: string) => {
  try {
    const lines = runOsmium([
      'fileinfo',
      path,
      '--extended',
      '--json',
      '--no-crc',
    ]);
    return v.parse(fileInfoSchema, await readText(lines));
  } catch (error) {
    throw createFileError(path, error);
  }
};

const hasTileOutsideBox = (
  {y, min_x, max_x}: TileRun,
  [west, south, east, north]: v.InferOutput<typeof boxSchema>,
): boolean => {
  const first = getTileBounds(formatTileKey({x: min_x, y}));
  const last = getTileBounds(formatTileKey({x: max_x, y}));
  return (
    first.east < west ||
    last.west > east ||
    first.north < south ||
    first.south > north
  );
};

/**
 * Throws if the file evidently lacks data for `coverage`. Its tiles would be
 * served as empty, which erases the stored data and hides what Overpass has.
 */
export const verifyExtract = async (
  path: string,
  coverage: TileRun[],
): Promise<void> => {
  const {header, data} = await readFileInfo(path);
  // PBF has no end marker, so a file that is truncated between blocks is valid.
  // Relations come last, and any region of this size has some.
  if (
    data.count.nodes >= ELEMENTS_PER_PBF_BLOCK &&
    data.count.relations === 0
  ) {
    throw createFileError(
      path,
      'the file has no relations, so it is truncated or filtered; it can be imported only without a boundary',
    );
  }
  const box = header.boxes[0] ?? data.bbox;
  if (coverage.some(run => hasTileOutsideBox(run, box))) {
    throw createFileError(
      path,
      `the boundary exceeds the file's bounding box, ${box.join()}; expected the boundary that the extract was cut with`,
    );
  }
};
