import type {Range, Target} from '../../models/target';
import {clamp} from '../clamp';
import {degreesToRadians} from '../geo/angles';
import {projectAlongHeading} from '../geo/geodesy';
import type {Scene} from '../scene/buildScene';
import {findNearestAddresses} from '../scene/sceneQueries';
import type {Aim} from './aim';

const getRange = (aim: Aim, previousTarget: Target | null): Range => {
  if (aim.manualDistanceM !== null) {
    return {distanceM: aim.manualDistanceM, method: 'manual'};
  }
  if (aim.measuredDistanceM !== null) {
    return {distanceM: aim.measuredDistanceM, method: 'measured'};
  }
  const distanceM =
    aim.pitchDeg < 0
      ? aim.eyeHeightM / Math.tan(degreesToRadians(-aim.pitchDeg))
      : previousTarget?.range.distanceM ?? 15;
  return {distanceM: clamp(distanceM, 1, 100), method: 'estimated'};
};

export const selectTarget = (
  scene: Scene | null,
  aim: Aim,
  previousTarget: Target | null,
): Target => {
  const range = getRange(aim, previousTarget);
  const position = projectAlongHeading(
    aim.position,
    aim.headingDeg,
    range.distanceM,
  );
  const [match] = scene ? findNearestAddresses(scene, position, 15, 1) : [];
  return {
    range,
    position,
    point: match?.point ?? null,
    matchDistanceM: match?.distanceM ?? 0,
    alternatives: [],
  };
};
