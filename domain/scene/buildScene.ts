import type {AddressPoint} from '../../models/addressPoint';
import type {Outline, Street, Tile} from '../../models/tile';
import {
  createLocalFrame,
  type LocalFrame,
  type LocalPoint,
} from '../geo/localFrame';
import {getTileBounds} from '../geo/tiles';
import type {AddressSite} from './addressSites';
import type {Building} from './buildings';
import type {Segment} from './planar';
import type {SpatialIndex} from './spatialIndex';
import {findSupersededPoints} from './supersededPoints';
import {getTileIndexes} from './tileIndexes';

/** The nearby tiles as one searchable map, in metres. */
export type Scene = {
  frame: LocalFrame;
  /** Every address but `supersededPoints`. */
  points: AddressPoint[];
  /** Survey points whose number is also tagged on a building. */
  supersededPoints: Set<AddressPoint>;
  pointsById: Map<string, AddressPoint>;
  addressIndexes: SpatialIndex<AddressPoint>[];
  outlineIndexes: SpatialIndex<Outline>[];
  streetIndexes: SpatialIndex<Street>[];
  /** Filled on demand, because the user comes near only a small part of a scene. */
  cache: {
    buildingsById: Map<string, Building>;
    sitesByBuilding: Map<Building, AddressSite[]>;
    anchorsByPointId: Map<string, LocalPoint>;
    segmentsByStreetId: Map<string, Segment[]>;
    streetDistancesByCell: Map<number, number>;
  };
};

/** Tiles fetched at different times can both hold a point on their border. */
const indexPointsById = (tiles: Tile[]): Map<string, AddressPoint> => {
  const pointsById = new Map<string, AddressPoint>();
  for (const point of tiles.flatMap(tile => tile.points)) {
    if (!pointsById.has(point.id)) {
      pointsById.set(point.id, point);
    }
  }
  return pointsById;
};

/** `tiles` must not be empty; the frame is centred on the first. */
export const buildScene = (tiles: Tile[]): Scene => {
  const {west, south, east, north} = getTileBounds(tiles[0].tileKey);
  const frame = createLocalFrame({
    lat: (south + north) / 2,
    lng: (west + east) / 2,
  });
  const pointsById = indexPointsById(tiles);
  const points = Array.from(pointsById.values());
  const supersededPoints = findSupersededPoints(points, frame);
  const tileIndexes = tiles.map(getTileIndexes);
  return {
    frame,
    points: points.filter(point => !supersededPoints.has(point)),
    supersededPoints,
    pointsById,
    addressIndexes: tileIndexes.map(({addresses}) => addresses),
    outlineIndexes: tileIndexes.map(({outlines}) => outlines),
    streetIndexes: tileIndexes.map(({streets}) => streets),
    cache: {
      buildingsById: new Map(),
      sitesByBuilding: new Map(),
      anchorsByPointId: new Map(),
      segmentsByStreetId: new Map(),
      streetDistancesByCell: new Map(),
    },
  };
};
