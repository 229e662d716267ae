import type {Tile} from '../../models/tile';

export const hasOsmData = (tile: Tile): boolean => tile.sources.includes('osm');

/** Adds the addresses that `otherTile` has from sources other than OpenStreetMap. */
export const mergeTiles = (osmTile: Tile, otherTile: Tile): Tile => {
  const osmIds = new Set(osmTile.points.map(({id}) => id));
  const otherPoints = otherTile.points.filter(
    ({id, source}) => source !== 'osm' && !osmIds.has(id),
  );
  return {
    ...osmTile,
    sources: [...new Set([...osmTile.sources, ...otherTile.sources])],
    points: [...osmTile.points, ...otherPoints],
  };
};
