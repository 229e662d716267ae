// Positions are `[east, north]` in metres from ORIGIN.
import {
  createLocalFrame,
  toCoordinates,
  toLocalPoint,
  type LocalPoint,
} from '../domain/geo/localFrame';
import {
  createViewport,
  DEFAULT_FOCAL_LENGTH_RATIO,
} from '../domain/geo/projection';
import type {LabelView} from '../domain/labels/label';
import {buildScene, type Scene} from '../domain/scene/buildScene';
import type {Aim} from '../domain/targeting/aim';
import type {AddressPoint} from '../models/addressPoint';
import type {Tile} from '../models/tile';
import {
  buildAddressPoint,
  buildTile,
  offsetFromOrigin,
  ORIGIN,
} from './builders';

type Offset = [number, number];
type Rectangle = {west: number; east: number; south: number; north: number};
type MapPart = Partial<Pick<Tile, 'points' | 'outlines' | 'streets'>>;

const buildPath = (...offsets: Offset[]): number[] =>
  offsets
    .map(offset => offsetFromOrigin(...offset))
    .flatMap(({lng, lat}) => [lng, lat]);

export const buildRing = ({west, east, south, north}: Rectangle): number[] =>
  buildPath([west, south], [east, south], [east, north], [west, north]);

export const buildAddressNode = (
  houseNumber: string,
  offset: Offset,
  overrides: Partial<AddressPoint> = {},
): MapPart => ({
  points: [
    buildAddressPoint({
      houseNumber,
      ...offsetFromOrigin(...offset),
      ...overrides,
    }),
  ],
});

/** `houseNumber` is `block-number`. */
export const buildSurveyPoint = (
  houseNumber: string,
  offset: Offset,
): MapPart =>
  buildAddressNode(houseNumber, offset, {
    id: `survey/${houseNumber}`,
    source: 'survey',
    blockId: houseNumber.split('-')[0],
  });

export const buildUnnumberedBuilding = (rectangle: Rectangle): MapPart => ({
  outlines: [
    {
      id: `way/${rectangle.west},${rectangle.south}`,
      rings: [buildRing(rectangle)],
    },
  ],
});

/** An outline that carries its address, with the id `way/<houseNumber>`. */
export const buildHouse = (
  houseNumber: string,
  rectangle: Rectangle,
  entrance?: Offset,
): MapPart => {
  const {west, east, south, north} = rectangle;
  const id = `way/${houseNumber}`;
  return {
    ...buildAddressNode(houseNumber, [(west + east) / 2, (south + north) / 2], {
      id,
    }),
    outlines: [
      {
        id,
        rings: [buildRing(rectangle)],
        entrances: entrance && buildPath(entrance),
      },
    ],
  };
};

export const buildStreet = (
  name: string,
  from: Offset,
  to: Offset,
): MapPart => ({
  streets: [{id: `way/${name}`, name, kind: 'road', path: buildPath(from, to)}],
});

/** Runs from west to east through ORIGIN. */
export const LINDEN_STREET = buildStreet('Linden Street', [-200, 0], [200, 0]);

/** Numbers 1 to 33, 6 m wide, with their fronts 12 m north of Linden Street. 17 is due north of ORIGIN. */
export const TERRACE: MapPart[] = [
  LINDEN_STREET,
  ...Array.from({length: 17}, (_, index) =>
    buildHouse(String(2 * index + 1), {
      west: 6 * index - 51,
      east: 6 * index - 45,
      south: 12,
      north: 22,
    }),
  ),
];

export const buildTileFrom = (...parts: MapPart[]): Tile =>
  buildTile({
    points: parts.flatMap(part => part.points ?? []),
    outlines: parts.flatMap(part => part.outlines ?? []),
    streets: parts.flatMap(part => part.streets ?? []),
  });

export const buildSceneFrom = (...parts: MapPart[]): Scene =>
  buildScene([buildTileFrom(...parts)]);

/** From ORIGIN, due north and level, in Auto, with a good fix. */
export const buildAim = (overrides: Partial<Aim> = {}): Aim => ({
  position: ORIGIN,
  accuracyM: 4,
  headingDeg: 0,
  pitchDeg: 0,
  eyeHeightM: 1.5,
  measuredDistanceM: null,
  manualDistanceM: null,
  ...overrides,
});

/** `point`, which is in the frame of `scene`, as an offset rounded to 0.1 m. */
export const toOffset = (scene: Scene, point: LocalPoint): number[] => {
  const {east, north} = toLocalPoint(
    createLocalFrame(ORIGIN),
    toCoordinates(scene.frame, point),
  );
  // Adding 0 turns -0 into 0.
  return [east, north].map(valueM => Math.round(valueM * 10) / 10 + 0);
};

/** From ORIGIN, due north, at the default settings, on a 390 × 844 screen. */
export const buildView = (overrides: Partial<LabelView> = {}): LabelView => ({
  position: ORIGIN,
  headingDeg: 0,
  eyeHeightM: 1.5,
  viewport: createViewport(390, 844, DEFAULT_FOCAL_LENGTH_RATIO),
  radiusM: 100,
  maxLabels: 20,
  targetId: null,
  destinationId: null,
  ...overrides,
});
