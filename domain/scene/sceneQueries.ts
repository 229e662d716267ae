import type {AddressPoint} from '../../models/addressPoint';
import type {Coordinates} from '../../models/coordinates';
import {toLocalPoint, type LocalPoint} from '../geo/localFrame';
import type {Scene} from './buildScene';

export type NearbyAddress = {
  point: AddressPoint;
  anchor: LocalPoint;
  distanceM: number;
};

/** Nearest first, by the distance to the anchor. */
export const findNearestAddresses = (
  scene: Scene,
  position: Coordinates,
  radiusM: number,
  limit: number,
): NearbyAddress[] => {
  const {east, north} = toLocalPoint(scene.frame, position);
  return scene.points
    .map(point => {
      const anchor = toLocalPoint(scene.frame, point);
      const distanceM = Math.hypot(anchor.east - east, anchor.north - north);
      return {point, anchor, distanceM};
    })
    .filter(({distanceM}) => distanceM <= radiusM)
    .sort((a, b) => a.distanceM - b.distanceM)
    .slice(0, limit);
};

/** Null when the scene has no point with `pointId`. */
export const getAddressAnchor = (
  scene: Scene,
  pointId: string,
): LocalPoint | null => {
  const point = scene.points.find(({id}) => id === pointId);
  return point ? toLocalPoint(scene.frame, point) : null;
};
