import {getDirection, translatePoint} from '../../domain/scene/planar';
import {STOREY_HEIGHT_M} from './buildingStyle';
import type {FillPolygons, WorldPoint} from './pinholeCamera';
import {getDotProduct, ROOF_DEPTH_M, ROOF_HEIGHT_M, type Wall} from './walls';

const SUN_DIRECTION = getDirection(200);
const TRIM_COLOR = '#f6f2ea';
const ROOF_COLOR = '#474d57';
const LIGHT_GLASS_COLOR = '#84a3bd';
const DARK_GLASS_COLOR = '#46627c';
const SHADOW_COLOR = '#0000001f';

/** Hides the antialiased seam between adjacent polygons. */
const OVERLAP_M = 0.03;

const WINDOW_SPACING_M = 1.7;
const MIN_WINDOW_TO_DOOR_M = 1.35;

/** A rectangle on a wall, in metres from a vertical axis and a floor. */
type Part = [
  color: string,
  left: number,
  right: number,
  bottom: number,
  top: number,
];

const SASH_WINDOW: Part[] = [
  [SHADOW_COLOR, -0.56, 0.56, 0.72, 0.8],
  [TRIM_COLOR, -0.58, 0.58, 0.78, 0.87],
  [TRIM_COLOR, -0.52, 0.52, 0.85, 2.4],
  [DARK_GLASS_COLOR, -0.43, 0.43, 0.94, 1.59],
  [LIGHT_GLASS_COLOR, -0.43, 0.43, 1.66, 2.31],
];

const OFFICE_WINDOW: Part[] = [
  ['#39424d', -0.7, 0.7, 0.75, 2.4],
  [DARK_GLASS_COLOR, -0.65, 0.65, 0.8, 1.2],
  [LIGHT_GLASS_COLOR, -0.65, 0.65, 1.25, 2.35],
];

const createDoorParts = (color: string): Part[] => [
  [TRIM_COLOR, -0.62, 0.62, 0, 2.3],
  [TRIM_COLOR, -0.7, 0.7, 2.27, 2.4],
  [color, -0.48, 0.48, 0.1, 2.17],
  [LIGHT_GLASS_COLOR, -0.33, 0.33, 1.75, 2.02],
  [SHADOW_COLOR, -0.33, -0.05, 0.3, 1.6],
  [SHADOW_COLOR, 0.05, 0.33, 0.3, 1.6],
  ['#e2c275', 0.37, 0.43, 1, 1.16],
  ['#9d9990', -0.62, 0.62, 0, 0.1],
];

const getWallPoint = (
  {start, direction, normal}: Wall,
  offsetM: number,
  up: number,
  insetM = 0,
): WorldPoint => {
  const {east, north} = translatePoint(
    translatePoint(start, direction, offsetM),
    normal,
    -insetM,
  );
  return {east, north, up};
};

const shadeColor = (color: string, {normal}: Wall): string =>
  `color-mix(in srgb, ${color}, #26324a ${Math.round(
    11 * (1 - getDotProduct(normal, SUN_DIRECTION)),
  )}%)`;

/** Over a party wall the roof is an upright gable. */
const drawRoof = (fillPolygons: FillPolygons, wall: Wall): void => {
  const {lengthM, isPartyWall, style} = wall;
  const [startHipM, endHipM] = wall.hipLengthsM;
  // On a short wall the hips meet below the full height.
  const scale = lengthM / Math.max(lengthM, startHipM + endHipM);
  const insetM = isPartyWall ? 0 : scale * ROOF_DEPTH_M;
  const topM = style.heightM + scale * ROOF_HEIGHT_M;
  fillPolygons(shadeColor(ROOF_COLOR, wall), [
    [
      getWallPoint(wall, -OVERLAP_M, style.heightM),
      getWallPoint(wall, lengthM + OVERLAP_M, style.heightM),
      getWallPoint(wall, lengthM - scale * endHipM + OVERLAP_M, topM, insetM),
      getWallPoint(wall, scale * startHipM - OVERLAP_M, topM, insetM),
    ],
  ]);
};

export const drawWall = (fillPolygons: FillPolygons, wall: Wall): void => {
  const {lengthM, doorOffsetsM} = wall;
  const {wallColor, doorColor, heightM, storeyCount, kind} = wall.style;
  const drawParts = (parts: Part[], axisM = 0, floorM = 0) =>
    parts.forEach(([color, left, right, bottom, top]) =>
      fillPolygons(color, [
        [
          getWallPoint(wall, axisM + left, floorM + bottom),
          getWallPoint(wall, axisM + right, floorM + bottom),
          getWallPoint(wall, axisM + right, floorM + top),
          getWallPoint(wall, axisM + left, floorM + top),
        ],
      ]),
    );

  if (kind === 'house') {
    drawRoof(fillPolygons, wall);
  }
  drawParts([
    [
      shadeColor(wallColor, wall),
      -OVERLAP_M,
      lengthM + OVERLAP_M,
      0,
      heightM + OVERLAP_M,
    ],
  ]);
  if (wall.isPartyWall) {
    return;
  }
  drawParts([
    [SHADOW_COLOR, 0, lengthM, 0, 0.4],
    [SHADOW_COLOR, 0, lengthM, heightM - 0.32, heightM],
    [
      TRIM_COLOR,
      -2 * OVERLAP_M,
      lengthM + 2 * OVERLAP_M,
      heightM - 0.2,
      heightM + OVERLAP_M,
    ],
  ]);
  doorOffsetsM.forEach(offsetM =>
    drawParts(createDoorParts(doorColor), offsetM),
  );

  const columnCount =
    kind === 'shed' ? 0 : Math.floor(lengthM / WINDOW_SPACING_M);
  for (let column = 0; column < columnCount; column++) {
    const axisM = ((column + 0.5) * lengthM) / columnCount;
    const isOverDoor = doorOffsetsM.some(
      offsetM => Math.abs(offsetM - axisM) < MIN_WINDOW_TO_DOOR_M,
    );
    for (let storey = isOverDoor ? 1 : 0; storey < storeyCount; storey++) {
      drawParts(
        kind === 'house' ? SASH_WINDOW : OFFICE_WINDOW,
        axisM,
        storey * STOREY_HEIGHT_M,
      );
    }
  }
};
