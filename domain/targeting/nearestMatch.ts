import type {AddressPoint} from '../../models/addressPoint';
import type {LocalPoint} from '../geo/localFrame';
import {findAddressSites} from '../scene/addressSites';
import type {Scene} from '../scene/buildScene';
import {getBoundingBox, getPlanarDistanceM} from '../scene/planar';

/** An address or an outline farther than this from the target point is not a match. */
export const MAX_MATCH_DISTANCE_M = 15;

type PointMatch = {point: AddressPoint; distanceM: number};

/** The addresses mapped within `radiusM` of `targetPoint`, nearest first. */
export const findPointMatches = (
  scene: Scene,
  targetPoint: LocalPoint,
  radiusM: number,
): PointMatch[] =>
  findAddressSites(scene, getBoundingBox([targetPoint], radiusM))
    .map(site => ({
      point: site.point,
      distanceM: getPlanarDistanceM(site, targetPoint),
    }))
    .filter(({distanceM}) => distanceM <= radiusM)
    .sort((a, b) => a.distanceM - b.distanceM);
