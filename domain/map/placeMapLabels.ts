import {degreesToRadians} from '../geo/angles';
import type {ScreenPoint} from '../geo/projection';
import {estimateTextWidth, getScreenDistance, type MapLabel} from './mapLabel';
import type {MapSize} from './worldCamera';

/** Each label is a native view in react-native-svg. */
const MAX_STREET_LABEL_COUNT = 16;
export const MAX_NUMBER_LABEL_COUNT = 160;

/** Wide enough that 9 beside 11 is not read as 911. */
const LABEL_GAP = 5;
/** Street names prefer this distance from the centre, where the user's marker is. */
const STREET_LABEL_CENTER_DISTANCE = 110;
/** The size of a typical marker, which stands above its position. */
const MARKER_SIZE = 48;

type Box = ScreenPoint & {halfWidth: number; halfHeight: number};

const intersectsAny = (box: Box, others: Box[]): boolean =>
  others.some(
    other =>
      Math.abs(box.y - other.y) < box.halfHeight + other.halfHeight &&
      Math.abs(box.x - other.x) < box.halfWidth + other.halfWidth + LABEL_GAP,
  );

/** One box for a level label; a chain of squares for a rotated one. */
const getLabelBoxes = (
  {x, y, text, angleDeg}: MapLabel,
  fontSize: number,
): Box[] => {
  const halfWidth = estimateTextWidth(text, fontSize) / 2;
  const halfHeight = fontSize / 2;
  if (angleDeg === 0) {
    return [{x, y, halfWidth, halfHeight}];
  }
  const angleRad = degreesToRadians(angleDeg);
  const boxes = [];
  for (let offset = -halfWidth; offset <= halfWidth; offset += fontSize) {
    boxes.push({
      x: x + offset * Math.cos(angleRad),
      y: y + offset * Math.sin(angleRad),
      halfWidth: halfHeight,
      halfHeight,
    });
  }
  return boxes;
};

const getMarkerBox = ({x, y}: ScreenPoint): Box => ({
  x,
  y: y - MARKER_SIZE / 2,
  halfWidth: MARKER_SIZE / 2,
  halfHeight: MARKER_SIZE / 2,
});

const sortByCost = (labels: MapLabel[], getCost: (label: MapLabel) => number) =>
  labels
    .map(label => ({label, cost: getCost(label)}))
    .sort((a, b) => a.cost - b.cost)
    .map(({label}) => label);

/**
 * Chooses labels that do not overlap: each street name once and clear of the
 * markers, then house numbers from the centre outwards, except under a marker.
 */
export const placeMapLabels = (
  streetCandidates: MapLabel[],
  numberCandidates: MapLabel[],
  markerPoints: ScreenPoint[],
  {width, height}: MapSize,
  fontSize: number,
) => {
  const center = {x: width / 2, y: height / 2};
  const markerBoxes = markerPoints.map(getMarkerBox);
  const labelBoxes: Box[] = [];
  /** Returns false when a label or one of `obstacles` is in the way. */
  const reserveSpace = (label: MapLabel, obstacles: Box[]): boolean => {
    const boxes = getLabelBoxes(label, fontSize);
    if (
      boxes.some(
        box => intersectsAny(box, labelBoxes) || intersectsAny(box, obstacles),
      )
    ) {
      return false;
    }
    labelBoxes.push(...boxes);
    return true;
  };

  const streetLabelsByName = new Map<string, MapLabel>();
  const sortedStreetCandidates = sortByCost(
    streetCandidates.filter(
      ({x, y}) => x > 0 && x < width && y > 0 && y < height,
    ),
    label =>
      Math.abs(getScreenDistance(center, label) - STREET_LABEL_CENTER_DISTANCE),
  );
  for (const label of sortedStreetCandidates) {
    if (
      streetLabelsByName.size < MAX_STREET_LABEL_COUNT &&
      !streetLabelsByName.has(label.text) &&
      reserveSpace(label, markerBoxes)
    ) {
      streetLabelsByName.set(label.text, label);
    }
  }

  const numberLabels: MapLabel[] = [];
  const markerAnchorBoxes = markerPoints.map(point => ({
    ...point,
    halfWidth: 0,
    halfHeight: 0,
  }));
  const sortedNumberCandidates = sortByCost(numberCandidates, ({x, y}) =>
    Math.max(Math.abs(x - center.x) / width, Math.abs(y - center.y) / height),
  );
  for (const label of sortedNumberCandidates) {
    if (
      numberLabels.length < MAX_NUMBER_LABEL_COUNT &&
      reserveSpace(label, markerAnchorBoxes)
    ) {
      numberLabels.push(label);
    }
  }

  return {streetLabels: [...streetLabelsByName.values()], numberLabels};
};
