import type {Outline} from '../../models/tile';
import type {LocalFrame, LocalPoint} from '../geo/localFrame';
import type {Scene} from './buildScene';
import {getOrCompute} from './getOrCompute';
import {toLocalPath} from './localPath';
import {
  getBoundingBox,
  getPlanarDistanceM,
  type Box,
  type Segment,
} from './planar';
import {isInsidePolygon} from './polygon';
import {searchIndexes} from './spatialIndex';

/** An outline in the scene's frame. `center` and `radiusM` are a circle around it. */
export type Building = {
  id: string;
  walls: Segment[];
  /** Without an address of their own, main entrances first. */
  entrances: LocalPoint[];
  center: LocalPoint;
  radiusM: number;
};

const createBuilding = (frame: LocalFrame, outline: Outline): Building => {
  const walls: Segment[] = [];
  for (const ring of outline.rings) {
    const vertices = toLocalPath(frame, ring);
    vertices.forEach((start, index) => {
      walls.push({start, end: vertices[(index + 1) % vertices.length]});
    });
  }
  const {min, max} = getBoundingBox(
    walls.map(({start}) => start),
    0,
  );
  return {
    id: outline.id,
    walls,
    entrances: toLocalPath(frame, outline.entrances ?? []),
    center: {
      east: (min.east + max.east) / 2,
      north: (min.north + max.north) / 2,
    },
    radiusM: getPlanarDistanceM(min, max) / 2,
  };
};

/** The buildings whose bounds intersect `box`; one that several tiles hold comes once. */
export const findBuildings = (scene: Scene, box: Box): Building[] => {
  const buildings = searchIndexes(scene.outlineIndexes, scene.frame, box).map(
    outline =>
      getOrCompute(scene.cache.buildingsById, outline.id, () =>
        createBuilding(scene.frame, outline),
      ),
  );
  return Array.from(new Set(buildings));
};

export const findContainingBuilding = (
  scene: Scene,
  point: LocalPoint,
): Building | null =>
  findBuildings(scene, {min: point, max: point}).find(({walls}) =>
    isInsidePolygon(walls, point),
  ) ?? null;
