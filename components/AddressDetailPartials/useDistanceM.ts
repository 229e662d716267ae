import {useNearbyScene} from '../../context/useNearbyScene';
import {usePosition} from '../../context/usePosition';
import {getDistanceM} from '../../domain/geo/geodesy';
import {getDoorPosition} from '../../domain/records/doorPosition';
import type {Coordinates} from '../../models/coordinates';

export type DistanceTarget = Coordinates & {addressPointId?: string};

/** From the user to `target`, or to its door as in AR View. Null without a position. */
export const useDistanceM = (target: DistanceTarget): number | null => {
  const position = usePosition();
  const door = getDoorPosition(useNearbyScene().scene, target.addressPointId);
  return position && getDistanceM(position, door ?? target);
};
