import type {Coordinates} from '../../models/coordinates';
import {getAddressTitle} from '../address/addressText';
import type {Scene} from '../scene/buildScene';
import {findNearestAddresses} from '../scene/sceneQueries';

/** About the depth of a front garden plus the width of a street. */
const NEAR_RADIUS_M = 30;

/** The short address that describes a memo's position in the list and in exports. */
export const findNearAddress = (
  scene: Scene,
  position: Coordinates,
): string | undefined => {
  const [nearest] = findNearestAddresses(scene, position, NEAR_RADIUS_M, 1);
  return nearest && getAddressTitle(nearest.point);
};
