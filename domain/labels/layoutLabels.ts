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
import {
  findStemLength,
  getMaxStemLength,
  type PlacedPlate,
} from './plateLayout';
import {getPlateMetrics} from './plateMetrics';

/** A shown label ranks as if this much nearer, so that near ties do not swap. */
const SHOWN_DISTANCE_FACTOR = 0.8;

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
  const {focalLength} = view.viewport;
  const candidates = findLabelCandidates(scene, view, previousLabels).sort(
    (a, b) => getRankDistanceM(a) - getRankDistanceM(b),
  );

  const placedPlates: PlacedPlate[] = [];
  const onScreenLabels: Label[] = [];
  const offScreenLabels: Label[] = [];
  for (const candidate of candidates) {
    const {point, anchor, distanceM, turnDeg, isOnScreen, isPinned, previous} =
      candidate;
    const heightM = getDotHeightM(
      distanceM,
      view.eyeHeightM,
      previous?.heightM,
    );
    const plateHeight = selectPlateHeight(candidate, view);
    const plate = {
      x: focalLength * degreesToRadians(turnDeg),
      dotY: focalLength * Math.atan2(heightM - view.eyeHeightM, distanceM),
      width: getPlateMetrics(getPlateText(point), plateHeight).width,
      height: plateHeight,
    };
    const stemLength = findStemLength(
      plate,
      placedPlates,
      previous?.stemLength,
    );
    if (isPinned || stemLength <= getMaxStemLength(plate, placedPlates)) {
      placedPlates.push({plate, stemLength});
      const label = {point, anchor, heightM, plateHeight, stemLength};
      const group = isPinned || isOnScreen ? onScreenLabels : offScreenLabels;
      group.push(previous && isSameLabel(label, previous) ? previous : label);
    }
  }

  const labels = [...onScreenLabels, ...offScreenLabels].slice(
    0,
    view.maxLabels,
  );
  const isUnchanged =
    labels.length === previousLabels.length &&
    labels.every(label => previousLabels.includes(label));
  return isUnchanged ? previousLabels : labels;
};
