import {getPlateText} from '../address/addressText';
import {degreesToRadians} from '../geo/angles';
import type {Scene} from '../scene/buildScene';
import type {Label, LabelView} from './label';
import {findLabelCandidates, type LabelCandidate} from './labelCandidates';
import {
  DESTINATION_PLATE_HEIGHT,
  getDotHeightM,
  getPlateHeight,
  TARGET_PLATE_HEIGHT,
} from './labelSize';
import {placePlates, type Plate} from './plateLayout';
import {getPlateMetrics} from './plateMetrics';

/** A shown label ranks as if this much nearer, so that only a much nearer newcomer takes its space. */
const SHOWN_DISTANCE_FACTOR = 0.5;

const getRankDistanceM = ({
  isPinned,
  distanceM,
  previous,
}: LabelCandidate): number =>
  isPinned ? 0 : distanceM * (previous ? SHOWN_DISTANCE_FACTOR : 1);

const selectPlateHeight = (
  {point, distanceM, previous}: LabelCandidate,
  view: LabelView,
): number => {
  if (point.id === view.targetId) {
    return TARGET_PLATE_HEIGHT;
  }
  return point.id === view.destinationId
    ? DESTINATION_PLATE_HEIGHT
    : getPlateHeight(distanceM, previous?.plateHeight);
};

const getBlockedAction = ({
  isPinned,
  point,
}: LabelCandidate): Plate['whenBlocked'] => {
  if (isPinned) {
    return 'raiseUntilClear';
  }
  // Interpolated numbers can be 2 m apart, and would fill both rows.
  return point.isApproximate ? 'omit' : 'raiseOneRow';
};

const createPlate = (candidate: LabelCandidate, view: LabelView) => {
  const {point, distanceM, turnDeg, isPinned, previous} = candidate;
  const {focalLength} = view.viewport;
  const heightM = getDotHeightM(distanceM, view.eyeHeightM, previous?.heightM);
  const height = selectPlateHeight(candidate, view);
  return {
    candidate,
    heightM,
    x: focalLength * degreesToRadians(turnDeg),
    dotY: focalLength * Math.atan2(heightM - view.eyeHeightM, distanceM),
    width: getPlateMetrics(getPlateText(point), height).width,
    height,
    whenBlocked: getBlockedAction(candidate),
    previousStemLength: isPinned ? undefined : previous?.stemLength,
  };
};

const isInMargin = ({isPinned, isOnScreen}: LabelCandidate): boolean =>
  !isPinned && !isOnScreen;

const isSameLabel = (a: Label, b: Label): boolean =>
  a.point === b.point &&
  a.anchor === b.anchor &&
  a.heightM === b.heightM &&
  a.plateHeight === b.plateHeight &&
  a.stemLength === b.stemLength;

/**
 * The labels to draw: the target, the destination, then the nearest first. No two
 * plates overlap. A label that has not changed keeps its identity, and so does
 * `previousLabels` when none has.
 */
export const layoutLabels = (
  scene: Scene,
  view: LabelView,
  previousLabels: Label[],
): Label[] => {
  const placedPlates = placePlates(
    findLabelCandidates(scene, view, previousLabels)
      .sort((a, b) => getRankDistanceM(a) - getRankDistanceM(b))
      .map(candidate => createPlate(candidate, view)),
  );
  // Labels that wait beyond the edge of the screen get only what is left of the limit.
  const labels = [
    ...placedPlates.filter(({plate}) => !isInMargin(plate.candidate)),
    ...placedPlates.filter(({plate}) => isInMargin(plate.candidate)),
  ]
    .slice(0, view.maxLabels)
    .map(({plate: {candidate, heightM, height}, stemLength}) => {
      const {point, anchor, previous} = candidate;
      const label = {point, anchor, heightM, plateHeight: height, stemLength};
      return previous && isSameLabel(label, previous) ? previous : label;
    });
  const isUnchanged =
    labels.length === previousLabels.length &&
    labels.every(label => previousLabels.includes(label));
  return isUnchanged ? previousLabels : labels;
};
