import {readFile} from 'node:fs/promises';
import * as v from 'valibot';
import {coordinatesSchema, type Coordinates} from '../../models/coordinates';
import {createFileError} from '../errors';

/** One ring of the polygon that an extract was cut with. */
export type BoundaryRing = {vertices: Coordinates[]; isHole: boolean};

const parseNumber = (text: string) => (text.trim() === '' ? NaN : Number(text));

export const parseBoundingBox = (text: string): BoundaryRing => {
  const [west, south, east, north, ...excess] = text
    .split(',')
    .map(parseNumber);
  const vertices = [
    {lng: west, lat: south},
    {lng: east, lat: south},
    {lng: east, lat: north},
    {lng: west, lat: north},
  ];
  if (
    excess.length > 0 ||
    !v.is(v.array(coordinatesSchema), vertices) ||
    west >= east ||
    south >= north
  ) {
    throw new Error(
      `--bbox must be WEST,SOUTH,EAST,NORTH in degrees, received "${text}"`,
    );
  }
  return {vertices, isHole: false};
};

/** The Osmosis polygon format: a title, then for each ring a name, `lng lat` lines and END, then END. */
export const parsePoly = (text: string): BoundaryRing[] => {
  const rings: BoundaryRing[] = [];
  let ring: BoundaryRing | null = null;
  for (const [index, rawLine] of text.split('\n').entries()) {
    const line = rawLine.trim();
    if (index === 0 || line === '') {
      continue;
    }
    if (!ring && line === 'END') {
      return rings;
    }
    if (!ring) {
      ring = {vertices: [], isHole: line.startsWith('!')};
    } else if (line === 'END') {
      rings.push(ring);
      ring = null;
    } else {
      const [lng, lat] = line.split(/\s+/).map(parseNumber);
      if (!v.is(coordinatesSchema, {lat, lng})) {
        const lineNumber = index + 1;
        const received = JSON.stringify(line.slice(0, 60));
        throw new Error(
          `line ${lineNumber}: expected a longitude and a latitude, received ${received}`,
        );
      }
      ring.vertices.push({lat, lng});
    }
  }
  throw new Error('expected a .poly file that ends with END');
};

export const readPolyFile = async (path: string): Promise<BoundaryRing[]> => {
  try {
    return parsePoly(await readFile(path, 'utf8'));
  } catch (error) {
    throw createFileError(path, error);
  }
};
