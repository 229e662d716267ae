import {
  getTileIndex,
  TILES_PER_AXIS,
  type TileIndex,
} from '../../domain/geo/tiles';
import type {OsmElement} from '../../domain/osm/osmElement';
import {getPathBounds} from '../../domain/osm/rings';

/** An extract is converted in squares of this many tiles a side, which bounds the memory. */
export const CHUNK_SIZE = 4;

/** About 200 m, so that a large building on a chunk's edge has all of its addresses and entrances. */
const MARGIN_DEG = 0.002;

/** In units of CHUNK_SIZE tiles. */
export type ChunkIndex = {x: number; y: number};

const listIndexes = (first: TileIndex, last: TileIndex): TileIndex[] => {
  const indexes = [];
  for (let y = first.y; y <= last.y; y++) {
    for (let x = first.x; x <= last.x; x++) {
      indexes.push({x, y});
    }
  }
  return indexes;
};

const getChunkIndex = (lat: number, lng: number): ChunkIndex => {
  const {x, y} = getTileIndex({lat, lng});
  return {x: Math.floor(x / CHUNK_SIZE), y: Math.floor(y / CHUNK_SIZE)};
};

export const listChunkTiles = ({x, y}: ChunkIndex): TileIndex[] =>
  listIndexes(
    {x: x * CHUNK_SIZE, y: y * CHUNK_SIZE},
    {x: (x + 1) * CHUNK_SIZE - 1, y: (y + 1) * CHUNK_SIZE - 1},
  );

/** The chunks near a node or a way. A relation has no position of its own. */
export const listElementChunks = (element: OsmElement): ChunkIndex[] => {
  if (element.type === 'relation') {
    return [];
  }
  const vertices = element.type === 'node' ? [element] : element.geometry;
  const path = vertices.flatMap(vertex =>
    vertex ? [vertex.lon, vertex.lat] : [],
  );
  if (path.length === 0) {
    return [];
  }
  const {west, south, east, north} = getPathBounds([path]);
  const first = getChunkIndex(north + MARGIN_DEG, west - MARGIN_DEG);
  const last = getChunkIndex(south - MARGIN_DEG, east + MARGIN_DEG);
  // The margin can cross the antimeridian.
  const columnCount = TILES_PER_AXIS / CHUNK_SIZE;
  const lastX = last.x < first.x ? last.x + columnCount : last.x;
  return listIndexes(first, {x: lastX, y: last.y}).map(({x, y}) => ({
    x: x % columnCount,
    y,
  }));
};
