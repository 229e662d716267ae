import {degreesToRadians, radiansToDegrees} from '../geo/angles';
import type {ScreenPoint} from '../geo/projection';

/** Each label is one native view in react-native-svg. */
const MAX_STREET_LABEL_COUNT = 16;
export const MAX_NUMBER_LABEL_COUNT = 160;

const LABEL_GAP = 3;
const STREET_LABEL_STEP = 16;
/** Street names keep this far from the centre, where the user's marker is. */
const STREET_LABEL_CENTER_DISTANCE = 110;
/** A section of a street is straight enough for text above this chord-to-arc ratio. */
const MIN_STRAIGHTNESS = 0.99;

/** Centred on `x`, `y`; `angleDeg` is clockwise, in [-90, 90]. */
export type MapLabel = ScreenPoint & {text: string; angleDeg: number};

export type NamedLine = {name: string; points: ScreenPoint[]};

type Box = ScreenPoint & {halfWidth: number};

const estimateTextWidth = (text: string, fontSize: number): number =>
  text.length * fontSize * (/[\u3000-\uffff]/.test(text) ? 1 : 0.6);

const getDistance = (from: ScreenPoint, to: ScreenPoint): number =>
  Math.hypot(to.x - from.x, to.y - from.y);

/** Points along a polyline, STREET_LABEL_STEP apart. */
const resampleLine = (points: ScreenPoint[]): ScreenPoint[] => {
  const samples = [];
  let offset = 0;
  for (let index = 1; index < points.length; index++) {
    const start = points[index - 1];
    const end = points[index];
    const length = getDistance(start, end);
    for (; offset < length; offset += STREET_LABEL_STEP) {
      samples.push({
        x: start.x + ((end.x - start.x) * offset) / length,
        y: start.y + ((end.y - start.y) * offset) / length,
      });
    }
    offset -= length;
  }
  return samples;
};

/** A label on every straight section of the line that is long enough for its name. */
const getStreetCandidates = (
  {name, points}: NamedLine,
  fontSize: number,
): MapLabel[] => {
  const samples = resampleLine(points);
  const stepCount = Math.ceil(
    estimateTextWidth(name, fontSize) / STREET_LABEL_STEP,
  );
  const minChord = stepCount * STREET_LABEL_STEP * MIN_STRAIGHTNESS;
  const candidates = [];
  for (let index = stepCount; index < samples.length; index++) {
    const start = samples[index - stepCount];
    const end = samples[index];
    if (getDistance(start, end) >= minChord) {
      const slope = (end.y - start.y) / (end.x - start.x);
      candidates.push({
        text: name,
        x: (start.x + end.x) / 2,
        y: (start.y + end.y) / 2,
        angleDeg: radiansToDegrees(Math.atan(slope)),
      });
    }
  }
  return candidates;
};

/** Boxes one line high: one for a level label, a chain of squares for a rotated one. */
const getLabelBoxes = (label: MapLabel, fontSize: number): Box[] => {
  const halfWidth = estimateTextWidth(label.text, fontSize) / 2;
  if (label.angleDeg === 0) {
    return [{x: label.x, y: label.y, halfWidth}];
  }
  const angleRad = degreesToRadians(label.angleDeg);
  const boxes = [];
  for (let offset = -halfWidth; offset <= halfWidth; offset += fontSize) {
    boxes.push({
      x: label.x + offset * Math.cos(angleRad),
      y: label.y + offset * Math.sin(angleRad),
      halfWidth: fontSize / 2,
    });
  }
  return boxes;
};

const sortByCost = (labels: MapLabel[], getCost: (label: MapLabel) => number) =>
  labels
    .map(label => ({label, cost: getCost(label)}))
    .sort((a, b) => a.cost - b.cost)
    .map(({label}) => label);

/** Chooses labels that do not overlap: each street name once, then numbers from `center` outwards. */
export const placeMapLabels = (
  streets: NamedLine[],
  numbers: MapLabel[],
  center: ScreenPoint,
  fontSize: number,
) => {
  const occupiedBoxes: Box[] = [];
  const isOccupied = (box: Box) =>
    occupiedBoxes.some(
      other =>
        Math.abs(box.y - other.y) < fontSize &&
        Math.abs(box.x - other.x) < box.halfWidth + other.halfWidth + LABEL_GAP,
    );
  /** Returns false when another label is in the way. */
  const reserveSpace = (label: MapLabel): boolean => {
    const boxes = getLabelBoxes(label, fontSize);
    if (boxes.some(isOccupied)) {
      return false;
    }
    occupiedBoxes.push(...boxes);
    return true;
  };

  const streetLabelsByName = new Map<string, MapLabel>();
  const streetCandidates = streets
    .flatMap(street => getStreetCandidates(street, fontSize))
    .filter(({x, y}) => x > 0 && x < 2 * center.x && y > 0 && y < 2 * center.y);
  for (const label of sortByCost(streetCandidates, candidate =>
    Math.abs(getDistance(center, candidate) - STREET_LABEL_CENTER_DISTANCE),
  )) {
    if (
      streetLabelsByName.size < MAX_STREET_LABEL_COUNT &&
      !streetLabelsByName.has(label.text) &&
      reserveSpace(label)
    ) {
      streetLabelsByName.set(label.text, label);
    }
  }

  const numberLabels: MapLabel[] = [];
  for (const label of sortByCost(numbers, candidate =>
    getDistance(center, candidate),
  )) {
    if (numberLabels.length < MAX_NUMBER_LABEL_COUNT && reserveSpace(label)) {
      numberLabels.push(label);
    }
  }

  return {streetLabels: [...streetLabelsByName.values()], numberLabels};
};
