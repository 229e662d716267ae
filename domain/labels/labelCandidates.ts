import type {AddressPoint} from '../../models/addressPoint';
import {
  getAngleDifferenceDeg,
  getVectorBearingDeg,
  radiansToDegrees,
} from '../geo/angles';
import {toLocalPoint, type LocalPoint} from '../geo/localFrame';
import {getAnchor} from '../scene/anchors';
import type {Scene} from '../scene/buildScene';
import {findOutdoorPosition} from '../scene/outdoorPosition';
import {
  getDirection,
  getPlanarDistanceM,
  translatePoint,
} from '../scene/planar';
import type {DepthBuffer} from './depthBuffer';
import {drawDepthBuffer} from './drawDepthBuffer';
import type {Label, LabelView} from './label';
import {selectLabelAnchor, type AnchorOptions} from './labelAnchor';
import {findVisibleAddresses, type WallSample} from './visibleAddresses';

/** Labels are ready this far off screen, for a quick turn between updates or a rolled phone. */
const VIEW_MARGIN_DEG = 17;

/** Keeps the whole of the target's plate on screen. */
const TARGET_INSET_DEG = 6;

/** A shown label passes each limit by this much before it goes, which is more than the sensors jitter. */
const HYSTERESIS_DEG = 3;

/** Where the target's plate stands when GPS error has put its facade behind the viewer. */
const INDOOR_TARGET_DISTANCE_M = 3;

type Camera = {
  view: LabelView;
  position: LocalPoint;
  halfViewDeg: number;
  buffer: DepthBuffer;
};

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

const createCamera = (scene: Scene, view: LabelView): Camera => {
  const {headingDeg, radiusM, viewport} = view;
  const position = toLocalPoint(scene.frame, view.position);
  const halfViewDeg = radiansToDegrees(
    Math.atan2(viewport.width / 2, viewport.focalLength),
  );
  const buffer = drawDepthBuffer(
    scene,
    findOutdoorPosition(scene, position),
    headingDeg,
    halfViewDeg + VIEW_MARGIN_DEG + HYSTERESIS_DEG,
    radiusM,
  );
  return {view, position, halfViewDeg, buffer};
};

const getTurnDeg = (
  {view, position}: Camera,
  {east, north}: LocalPoint,
): number =>
  getAngleDifferenceDeg(
    view.headingDeg,
    getVectorBearingDeg(east - position.east, north - position.north),
  );

/** The target's plate leaves a door that is off screen for the facade in view. */
const selectTargetAnchor = (
  camera: Camera,
  options: AnchorOptions,
): LocalPoint => {
  const {view, position, halfViewDeg, buffer} = camera;
  const {previousAnchor, samples} = options;
  const isInView = (anchor: LocalPoint) =>
    isWithinAngle(
      getTurnDeg(camera, anchor),
      halfViewDeg - TARGET_INSET_DEG,
      anchor === previousAnchor,
    );

  const anchor = selectLabelAnchor(buffer, options, isInView);
  const isFixIndoors = buffer.viewpoint !== position;
  if (isInView(anchor) || !isFixIndoors || samples.length === 0) {
    return anchor;
  }
  return previousAnchor && isInView(previousAnchor)
    ? previousAnchor
    : translatePoint(
        position,
        getDirection(view.headingDeg),
        INDOOR_TARGET_DISTANCE_M,
      );
};

const createCandidate = (
  scene: Scene,
  camera: Camera,
  point: AddressPoint,
  samples: WallSample[],
  previous: Label | undefined,
): LabelCandidate => {
  const isTarget = point.id === camera.view.targetId;
  const options = {
    door: getAnchor(scene, point),
    site: toLocalPoint(scene.frame, point),
    previousAnchor: previous?.anchor,
    samples,
  };
  const anchor = isTarget
    ? selectTargetAnchor(camera, options)
    : selectLabelAnchor(camera.buffer, options);
  const turnDeg = getTurnDeg(camera, anchor);
  return {
    point,
    anchor,
    distanceM: getPlanarDistanceM(camera.position, anchor),
    turnDeg,
    isOnScreen: isWithinAngle(turnDeg, camera.halfViewDeg, Boolean(previous)),
    isPinned: isTarget || point.id === camera.view.destinationId,
    previous,
  };
};

const isInRange = (
  {view, halfViewDeg}: Camera,
  {distanceM, turnDeg, previous}: LabelCandidate,
): boolean =>
  distanceM <= view.radiusM &&
  isWithinAngle(turnDeg, halfViewDeg + VIEW_MARGIN_DEG, Boolean(previous));

/** The target, the destination, then the visible addresses in the radius and in or near the view. */
export const findLabelCandidates = (
  scene: Scene,
  view: LabelView,
  previousLabels: Label[],
): LabelCandidate[] => {
  const camera = createCamera(scene, view);
  const samplesByPoint = findVisibleAddresses(
    scene,
    camera.buffer,
    view.radiusM,
  );
  const previousById = new Map(
    previousLabels.map(label => [label.point.id, label]),
  );

  const points = new Set(
    [view.targetId, view.destinationId].flatMap(
      id => (id && scene.pointsById.get(id)) || [],
    ),
  );
  samplesByPoint.forEach((samples, point) => {
    // A facade one column wide comes and goes with each step, so it gets no new label.
    const isSliver = samples.length === 1 && !previousById.has(point.id);
    if (!isSliver && !scene.supersededPoints.has(point)) {
      points.add(point);
    }
  });

  return Array.from(points)
    .map(point =>
      createCandidate(
        scene,
        camera,
        point,
        samplesByPoint.get(point) ?? [],
        previousById.get(point.id),
      ),
    )
    .filter(candidate => candidate.isPinned || isInRange(camera, candidate));
};
