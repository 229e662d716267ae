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
export type Plate = {
  x: number;
  dotY: number;
  width: number;
  height: number;
  /** What to do when the shortest stem is blocked. */
  whenBlocked: 'omit' | 'raiseOneRow' | 'raiseUntilClear';
  previousStemLength: number | undefined;
};

type PlacedPlate<Item = Plate> = {plate: Item; stemLength: number};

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

/** The stem lengths at which `plate` would come within `gap` of the plate or the stem of `other`. */
const getBlockedRange = (plate: Plate, other: PlacedPlate, gap: number) => {
  const dotOffset = other.plate.dotY - plate.dotY;
  const margin = gap + PERSPECTIVE_ALLOWANCE * Math.abs(dotOffset);
  const plateBottom = dotOffset + other.stemLength;
  const meetsStem = Math.abs(other.plate.x - plate.x) < (plate.width + gap) / 2;
  return {
    min: (meetsStem ? dotOffset : plateBottom) - plate.height - margin,
    max: plateBottom + other.plate.height + margin,
  };
};

const getBlockedRanges = (plate: Plate, placed: PlacedPlate[], gap: number) =>
  findNeighbors(plate, placed, gap).map(other =>
    getBlockedRange(plate, other, gap),
  );

const findShortestStem = (plate: Plate, placed: PlacedPlate[]): number =>
  getBlockedRanges(plate, placed, ENTRY_GAP)
    .sort((a, b) => a.min - b.min)
    .reduce(
      (length, {min, max}) =>
        length > min && length < max ? Math.ceil(max) : length,
      MIN_STEM_LENGTH,
    );

const isStemClear = (
  plate: Plate,
  placed: PlacedPlate[],
  length: number,
): boolean =>
  getBlockedRanges(plate, placed, MIN_GAP).every(
    ({min, max}) => length <= min || length >= max,
  );

const getMaxStemLength = (
  {whenBlocked}: Plate,
  neighbors: PlacedPlate[],
): number => {
  switch (whenBlocked) {
    case 'omit':
      return MIN_STEM_LENGTH;
    case 'raiseOneRow':
      return (
        MAX_STEM_EXCESS +
        Math.max(0, ...neighbors.map(({plate}) => plate.height))
      );
    case 'raiseUntilClear':
      return Infinity;
  }
};

/** Null when there is no room for `plate`. */
const findStemLength = (plate: Plate, placed: PlacedPlate[]): number | null => {
  const neighbors = findNeighbors(plate, placed, ENTRY_GAP);
  const {previousStemLength} = plate;
  if (previousStemLength && isStemClear(plate, neighbors, previousStemLength)) {
    return previousStemLength;
  }
  const length = findShortestStem(plate, neighbors);
  return length <= getMaxStemLength(plate, neighbors) ? length : null;
};

/** Those of `plates` that find room, each with its stem. Earlier plates have priority. */
export const placePlates = <Item extends Plate>(
  plates: Item[],
): PlacedPlate<Item>[] => {
  const placed: PlacedPlate<Item>[] = [];
  for (const plate of plates) {
    const stemLength = findStemLength(plate, placed);
    if (stemLength !== null) {
      placed.push({plate, stemLength});
    }
  }

  // A raised plate comes down last, so that it never displaces another.
  for (const raised of placed.filter(
    ({stemLength}) => stemLength > MIN_STEM_LENGTH,
  )) {
    const length = findShortestStem(
      raised.plate,
      placed.filter(other => other !== raised),
    );
    if (length < raised.stemLength - ENTRY_GAP) {
      raised.stemLength = length;
    }
  }
  return placed;
};
