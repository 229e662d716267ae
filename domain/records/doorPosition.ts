import type {Coordinates} from '../../models/coordinates';
import {toCoordinates} from '../geo/localFrame';
import type {Scene} from '../scene/buildScene';
import {getAddressAnchor} from '../scene/sceneQueries';

/** An address's own position can be the centre of its building. Null when `scene` lacks the address. */
export const getDoorPosition = (
  scene: Scene | null,
  addressPointId?: string,
): Coordinates | null => {
  const anchor =
    scene && addressPointId && getAddressAnchor(scene, addressPointId);
  return anchor ? toCoordinates(scene.frame, anchor) : null;
};
