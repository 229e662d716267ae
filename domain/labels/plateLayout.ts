// Plates are laid out on a cylinder around the viewer, in dp at the centre of the
// screen. Perspective only moves dots apart from there, so plates that are clear
// here are clear at every heading, and the layout holds while the phone turns.

/** dp. */
const MIN_STEM_LENGTH = 14;

/** A stem may exceed its neighbour's height by this much: enough for two rows of plates, not three. */
const MAX_STEM_EXCESS = 36;

/** Between two plates; also covers the few centimetres walked between updates. */
const MIN_GAP = 4;

/** A plate moves into a space only with this gap, so that it does not have to leave at once. */
const ENTRY_GAP = 8;

/** Off the centre of the screen, perspective adds up to this share to a difference in dot height. */
const PERSPECTIVE_ALLOWANCE = 0.25;

/** The dot is at `x` to the right and `dotY` above the horizon. */
type Plate = {x: number; dotY: number; width: number; height: number};

export type PlacedPlate = {plate: Plate; stemLength: number};

const findNeighbors = (
  plate: Plate,
  placed: PlacedPlate[],
  gap: number,
): PlacedPlate[] =>
  placed.filter(
    other =>
      Math.abs(other.plate.x - plate.x) <
      (other.plate.width + plate.width) / 2 + gap,
  );

/** The stem lengths at which `plate` would come within `gap` of `other`. */
const getBlockedRange = (plate: Plate, other: PlacedPlate, gap: number) => {
  const dotOffset = other.plate.dotY - plate.dotY;
  const margin = gap + PERSPECTIVE_ALLOWANCE * Math.abs(dotOffset);
  const bottom = dotOffset + other.stemLength;
  return {
    min: bottom - plate.height - margin,
    max: bottom + other.plate.height + margin,
  };
};

/**
 * The shortest stem that keeps `plate` clear of the `placed` ones, or
 * `previousLength` while that is clear and not much longer.
 */
export const findStemLength = (
  plate: Plate,
  placed: PlacedPlate[],
  previousLength: number | undefined,
): number => {
  const neighbors = findNeighbors(plate, placed, ENTRY_GAP);
  let shortestLength = MIN_STEM_LENGTH;
  const blockedRanges = neighbors
    .map(other => getBlockedRange(plate, other, ENTRY_GAP))
    .sort((a, b) => a.min - b.min);
  for (const {min, max} of blockedRanges) {
    if (shortestLength > min && shortestLength < max) {
      shortestLength = Math.ceil(max);
    }
  }

  if (
    previousLength === undefined ||
    previousLength > shortestLength + ENTRY_GAP
  ) {
    return shortestLength;
  }
  const isPreviousClear = findNeighbors(plate, neighbors, MIN_GAP)
    .map(other => getBlockedRange(plate, other, MIN_GAP))
    .every(({min, max}) => previousLength <= min || previousLength >= max);
  return isPreviousClear ? previousLength : shortestLength;
};

export const getMaxStemLength = (plate: Plate, placed: PlacedPlate[]): number =>
  MAX_STEM_EXCESS +
  Math.max(
    0,
    ...findNeighbors(plate, placed, ENTRY_GAP).map(other => other.plate.height),
  );
