import {formatTileKey, parseTileKey} from '../../domain/geo/tiles';
import type {OsmElement} from '../../domain/osm/osmElement';
import {readOsmElements, type OsmData} from '../../domain/osm/readOsmElements';
import {splitIntoTiles} from '../../domain/osm/splitIntoTiles';
import type {Tile} from '../../models/tile';
import type {TileUpdate} from '../importer/updateTiles';
import {listChunkTiles, type ChunkIndex} from './chunks';
import type {TileRun} from './coverage';

/** Overpass repeats the geometry of a way in each relation that has it as a member. */
const attachMemberGeometry = (elements: OsmElement[]): OsmElement[] => {
  const geometries = new Map(
    elements
      .filter(element => element.type === 'way')
      .map(way => [`way/${way.id}`, way.geometry]),
  );
  return elements.map(element =>
    element.type === 'relation'
      ? {
          ...element,
          members: element.members.map(member => ({
            ...member,
            geometry: geometries.get(`${member.type}/${member.ref}`) ?? [],
          })),
        }
      : element,
  );
};

export const convertChunk = (
  chunk: ChunkIndex,
  elements: OsmElement[],
  fetchedAt: string,
): Tile[] =>
  splitIntoTiles(
    readOsmElements(attachMemberGeometry(elements), fetchedAt),
    listChunkTiles(chunk).map(formatTileKey),
  );

const mergeById = <Item extends {id: string}>(
  stored: Item[],
  imported: Item[],
): Item[] => [
  ...new Map([...stored, ...imported].map(item => [item.id, item])).values(),
];

const mergeOsmData = (stored: OsmData, imported: OsmData): OsmData => ({
  points: mergeById(stored.points, imported.points),
  outlines: mergeById(stored.outlines, imported.outlines),
  streets: mergeById(stored.streets, imported.streets),
});

/**
 * A tile inside `coverage` replaces the stored data. A partial tile adds to
 * another extract's partial tile, and leaves a complete one as it is.
 */
export const createOsmUpdate = (
  tile: Tile,
  coverage: TileRun[],
): TileUpdate => {
  const {x, y} = parseTileKey(tile.tileKey);
  const isComplete = coverage.some(
    run => run.y === y && run.min_x <= x && x <= run.max_x,
  );
  return {
    x,
    y,
    updateLayers: (stored, isOsmCovered) => {
      if (isComplete) {
        return {...stored, osm: tile};
      }
      return isOsmCovered
        ? stored
        : {...stored, osm: mergeOsmData(stored.osm, tile)};
    },
  };
};
