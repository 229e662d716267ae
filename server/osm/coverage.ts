import {pointToTileFraction} from '@mapbox/tilebelt';
import {clamp} from '../../domain/clamp';
import {TILE_ZOOM, TILES_PER_AXIS} from '../../domain/geo/tiles';
import type {Coordinates} from '../../models/coordinates';
import type {BoundaryRing} from './boundary';

/** A row of the osm_coverage table. */
export type TileRun = {y: number; min_x: number; max_x: number};

/** In fractional tile coordinates. */
type Vertex = {x: number; y: number};
type Edge = {top: Vertex; bottom: Vertex; ring: BoundaryRing};

const toVertex = ({lat, lng}: Coordinates): Vertex => ({
  // Not tilebelt's x, which wraps longitude 180° to column 0.
  x: ((lng + 180) / 360) * TILES_PER_AXIS,
  y: clamp(pointToTileFraction(lng, lat, TILE_ZOOM)[1], 0, TILES_PER_AXIS),
});

const groupEdgesByRow = (rings: BoundaryRing[]): Map<number, Edge[]> => {
  const edgesByRow = new Map<number, Edge[]>();
  for (const ring of rings) {
    const vertices = ring.vertices.map(toVertex);
    vertices.forEach((vertex, index) => {
      const [top, bottom] = [
        vertex,
        vertices[(index + 1) % vertices.length],
      ].sort((a, b) => a.y - b.y);
      for (let y = Math.floor(top.y); y <= bottom.y; y++) {
        edgesByRow.set(y, [...(edgesByRow.get(y) ?? []), {top, bottom, ring}]);
      }
    });
  }
  return edgesByRow;
};

const getCrossingX = ({top, bottom}: Edge, y: number): number =>
  top.x + ((bottom.x - top.x) * (y - top.y)) / (bottom.y - top.y);

/** The tiles of row `y` that `edge` passes through. */
const getCutRun = (edge: Edge, y: number): TileRun => {
  const entryX = edge.top.y >= y ? edge.top.x : getCrossingX(edge, y);
  const exitX =
    edge.bottom.y <= y + 1 ? edge.bottom.x : getCrossingX(edge, y + 1);
  return {
    y,
    min_x: Math.floor(Math.min(entryX, exitX)),
    max_x: Math.floor(Math.max(entryX, exitX)),
  };
};

const isInside = (edges: Edge[], {x, y}: Vertex): boolean => {
  // A ring encloses the point when an odd number of its edges cross the row west of it.
  const enclosingRings = new Set<BoundaryRing>();
  for (const edge of edges) {
    if (
      edge.top.y <= y &&
      y < edge.bottom.y &&
      getCrossingX(edge, y) < x &&
      !enclosingRings.delete(edge.ring)
    ) {
      enclosingRings.add(edge.ring);
    }
  }
  return (
    enclosingRings.size > 0 && [...enclosingRings].every(ring => !ring.isHole)
  );
};

/** The tiles that lie wholly inside the boundary: the inner gaps between the tiles that it cuts. */
export const computeCoverage = (rings: BoundaryRing[]): TileRun[] => {
  const coveredRuns: TileRun[] = [];
  for (const [y, edges] of groupEdgesByRow(rings)) {
    const cutRuns = edges
      .map(edge => getCutRun(edge, y))
      .sort((a, b) => a.min_x - b.min_x);
    let gapStartX = 0;
    for (const {min_x, max_x} of cutRuns) {
      if (
        gapStartX < min_x &&
        isInside(edges, {x: gapStartX + 0.5, y: y + 0.5})
      ) {
        coveredRuns.push({y, min_x: gapStartX, max_x: min_x - 1});
      }
      gapStartX = Math.max(gapStartX, max_x + 1);
    }
  }
  return coveredRuns;
};
