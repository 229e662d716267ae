import {clamp} from '../clamp';
import {getAngleDifferenceDeg, getVectorBearingDeg} from '../geo/angles';
import {toLocalPoint} from '../geo/localFrame';
import type {Scene} from '../scene/buildScene';
import {findNearestAddresses} from '../scene/sceneQueries';
import type {Label, LabelView} from './label';

export const layoutLabels = (
  scene: Scene,
  view: LabelView,
  _previousLabels: Label[],
): Label[] => {
  const {east, north} = toLocalPoint(scene.frame, view.position);
  return findNearestAddresses(scene, view.position, view.radiusM, Infinity)
    .filter(({anchor}) => {
      const bearingDeg = getVectorBearingDeg(
        anchor.east - east,
        anchor.north - north,
      );
      return Math.abs(getAngleDifferenceDeg(view.headingDeg, bearingDeg)) < 35;
    })
    .slice(0, view.maxLabels)
    .map(({point, anchor, distanceM}) => ({
      point,
      anchor,
      heightM: 2.4,
      plateHeight:
        point.id === view.targetId ? 62 : clamp(56 - distanceM, 28, 48),
      stemLength: 14,
    }));
};
