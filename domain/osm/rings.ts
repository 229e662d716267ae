import type {Bounds, Coordinates} from '../../models/coordinates';
import type {OsmElement, OsmVertex} from './osmElement';

/** `[lng, lat, lng, lat, …]`, as in a Tile. */
type Path = number[];

const RING_ROLES = ['outer', 'inner', 'outline', ''];

/** OpenStreetMap stores seven decimals, about 1 cm. */
export const roundCoordinate = (degrees: number): number =>
  Math.round(degrees * 1e7) / 1e7;

export const isCompleteGeometry = (
  geometry: (OsmVertex | null)[],
): geometry is OsmVertex[] => geometry.length > 1 && !geometry.includes(null);

export const flattenGeometry = (geometry: (OsmVertex | null)[]): Path => {
  const path: Path = [];
  geometry.forEach(vertex => vertex && path.push(vertex.lon, vertex.lat));
  return path;
};

const isSameVertex = (a: OsmVertex, b: OsmVertex): boolean =>
  a.lat === b.lat && a.lon === b.lon;

const getLastVertex = (line: OsmVertex[]): OsmVertex => line[line.length - 1];

/** Joins lines end to end, in any order and direction. Lines that do not close are dropped. */
const joinIntoRings = (lines: OsmVertex[][]): Path[] => {
  const remainingLines = lines.slice();
  const rings = [];
  let ring = remainingLines.shift();
  while (ring) {
    const end = getLastVertex(ring);
    if (isSameVertex(ring[0], end)) {
      if (ring.length > 3) {
        rings.push(flattenGeometry(ring.slice(0, -1)));
      }
      ring = remainingLines.shift();
      continue;
    }
    const nextIndex = remainingLines.findIndex(
      line =>
        isSameVertex(line[0], end) || isSameVertex(getLastVertex(line), end),
    );
    if (nextIndex < 0) {
      ring = remainingLines.shift();
      continue;
    }
    const [next] = remainingLines.splice(nextIndex, 1);
    const vertices = isSameVertex(next[0], end) ? next : next.slice().reverse();
    ring = ring.concat(vertices.slice(1));
  }
  return rings;
};

/** The closed rings of a way or a relation, without the repeated first vertex. */
export const readRings = (element: OsmElement): Path[] => {
  if (element.type === 'node') {
    return [];
  }
  const geometries =
    element.type === 'way'
      ? [element.geometry]
      : element.members
          .filter(({role}) => RING_ROLES.includes(role))
          .map(({geometry}) => geometry);
  return joinIntoRings(geometries.filter(isCompleteGeometry));
};

export const getPathBounds = (paths: Path[]): Bounds => {
  let west = Infinity;
  let south = Infinity;
  let east = -Infinity;
  let north = -Infinity;
  for (const path of paths) {
    for (let index = 0; index < path.length; index += 2) {
      west = Math.min(west, path[index]);
      east = Math.max(east, path[index]);
      south = Math.min(south, path[index + 1]);
      north = Math.max(north, path[index + 1]);
    }
  }
  return {west, south, east, north};
};

/** The longitudes at which the parallel `lat` crosses the rings. */
const getCrossings = (rings: Path[], lat: number): number[] => {
  const crossings = [];
  for (const ring of rings) {
    let from = ring.length - 2;
    for (let to = 0; to < ring.length; from = to, to += 2) {
      if (ring[from + 1] > lat !== ring[to + 1] > lat) {
        const fraction =
          (lat - ring[from + 1]) / (ring[to + 1] - ring[from + 1]);
        crossings.push(ring[from] + fraction * (ring[to] - ring[from]));
      }
    }
  }
  return crossings;
};

export const isInsideRings = (
  rings: Path[],
  {lat, lng}: Coordinates,
): boolean =>
  getCrossings(rings, lat).filter(crossing => crossing > lng).length % 2 === 1;

/**
 * The middle of the widest span at half height. Unlike a centroid, it is inside
 * an L-shaped building and outside a courtyard.
 */
export const getInteriorPoint = (rings: Path[]): Coordinates => {
  const {west, south, east, north} = getPathBounds(rings);
  const lat = (south + north) / 2;
  const crossings = getCrossings(rings, lat).sort((a, b) => a - b);
  let lng = (west + east) / 2;
  let maxWidth = 0;
  for (let index = 0; index < crossings.length; index += 2) {
    const width = crossings[index + 1] - crossings[index];
    if (width > maxWidth) {
      maxWidth = width;
      lng = crossings[index] + width / 2;
    }
  }
  return {lat: roundCoordinate(lat), lng: roundCoordinate(lng)};
};
