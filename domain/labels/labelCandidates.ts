import {
  getAngleDifferenceDeg,
  getVectorBearingDeg,
  radiansToDegrees,
} from '../geo/angles';
import {toLocalPoint, type LocalPoint} from '../geo/localFrame';
import {getAnchor} from '../scene/anchors';
import type {Scene} from '../scene/buildScene';
import {findOutdoorPosition} from '../scene/outdoorPosition';
import {getPlanarDistanceM} from '../scene/planar';
import type {AddressPoint} from '../../models/addressPoint';
import {createDepthBuffer} from './depthBuffer';
import type {Label, LabelView} from './label';
import {selectLabelAnchor} from './labelAnchor';
import {findVisibleAddresses} from './visibleAddresses';

/** Labels are ready this far off screen, for a quick turn between updates or a rolled phone. */
const VIEW_MARGIN_DEG = 18;

/** About half the width of the target's plate. */
const TARGET_INSET_DEG = 5;

/** A shown label passes each limit by this much before it goes, which is more than the sensors jitter. */
const HYSTERESIS_DEG = 2;

/** A new label needs this many columns of its facade; a shown one keeps with a single one. */
const MIN_NEW_SAMPLE_COUNT = 2;

export type LabelCandidate = {
  point: AddressPoint;
  anchor: LocalPoint;
  distanceM: number;
  /** From the heading; clockwise is positive. */
  turnDeg: number;
  isOnScreen: boolean;
  /** True for the target and the destination, which always get a label. */
  isPinned: boolean;
  previous: Label | undefined;
};

const isWithinAngle = (
  turnDeg: number,
  limitDeg: number,
  isShown: boolean,
): boolean => Math.abs(turnDeg) <= limitDeg + (isShown ? HYSTERESIS_DEG : 0);

/** The pinned addresses, then the visible ones in the radius and in or near the view. */
export const findLabelCandidates = (
  scene: Scene,
  view: LabelView,
  previousLabels: Label[],
): LabelCandidate[] => {
  const {headingDeg, radiusM, viewport, targetId, destinationId} = view;
  const position = toLocalPoint(scene.frame, view.position);
  const halfViewDeg = radiansToDegrees(
    Math.atan2(viewport.width / 2, viewport.focalLength),
  );
  const maxTurnDeg = halfViewDeg + VIEW_MARGIN_DEG;
  const buffer = createDepthBuffer(
    scene,
    findOutdoorPosition(scene, position),
    headingDeg,
    maxTurnDeg + HYSTERESIS_DEG,
    radiusM,
  );
  const visibleAddresses = findVisibleAddresses(scene, buffer, radiusM);
  const previousById = new Map(
    previousLabels.map(label => [label.point.id, label]),
  );

  const getTurnDeg = ({east, north}: LocalPoint) =>
    getAngleDifferenceDeg(
      headingDeg,
      getVectorBearingDeg(east - position.east, north - position.north),
    );

  const createCandidate = (point: AddressPoint): LabelCandidate => {
    const previous = previousById.get(point.id);
    // The target's plate leaves a door that is off screen for the facade in view.
    const isAllowed = (anchor: LocalPoint) =>
      point.id !== targetId ||
      isWithinAngle(
        getTurnDeg(anchor),
        halfViewDeg - TARGET_INSET_DEG,
        anchor === previous?.anchor,
      );
    const anchor = selectLabelAnchor(
      buffer,
      {
        door: getAnchor(scene, point),
        site: toLocalPoint(scene.frame, point),
        previousAnchor: previous?.anchor,
        samples: visibleAddresses.get(point) ?? [],
      },
      isAllowed,
    );
    const turnDeg = getTurnDeg(anchor);
    return {
      point,
      anchor,
      distanceM: getPlanarDistanceM(position, anchor),
      turnDeg,
      isOnScreen: isWithinAngle(turnDeg, halfViewDeg, previous !== undefined),
      isPinned: point.id === targetId || point.id === destinationId,
      previous,
    };
  };

  const isEligible = ({
    point,
    distanceM,
    turnDeg,
    previous,
  }: LabelCandidate) => {
    const sampleCount = visibleAddresses.get(point)?.length ?? 0;
    const isSliver = sampleCount > 0 && sampleCount < MIN_NEW_SAMPLE_COUNT;
    return (
      !scene.supersededPoints.has(point) &&
      distanceM <= radiusM &&
      isWithinAngle(turnDeg, maxTurnDeg, previous !== undefined) &&
      (previous !== undefined || !isSliver)
    );
  };

  const pinnedPoints = [targetId, destinationId].flatMap(
    id => (id && scene.pointsById.get(id)) || [],
  );
  return Array.from(new Set([...pinnedPoints, ...visibleAddresses.keys()]))
    .map(createCandidate)
    .filter(candidate => candidate.isPinned || isEligible(candidate));
};
