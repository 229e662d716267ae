import {getVectorBearingDeg} from '../../domain/geo/angles';
import type {LocalPoint} from '../../domain/geo/localFrame';
import {
  getDirection,
  getDirectionBetween,
  getPlanarDistanceM,
  translatePoint,
  type Segment,
} from '../../domain/scene/planar';
import type {FillPolygons, WorldPoint} from './pinholeCamera';
import type {Road, StreetModel} from './streetModel';
import type {Wall} from './walls';

const GRASS_COLOR = '#8fb070';
const PAVEMENT_COLOR = '#bfbbb2';
const KERB_COLOR = '#dedad2';
const ASPHALT_COLOR = '#62686f';
const MARKING_COLOR = '#e9e7df';

const GROUND_RADIUS_M = 5000;
const GARDEN_PATH_LENGTH_M = 14;

/** The vertices at each end of a strip, in degrees from its axis. */
const SQUARE_CAP_DEG = [-90, 90];
const ROUND_CAP_DEG = [-90, -60, -30, 0, 30, 60, 90];

const createStrip = (
  {start, end}: Segment,
  halfWidthM: number,
  capDeg: number[],
): WorldPoint[] => {
  const bearingDeg = getVectorBearingDeg(
    end.east - start.east,
    end.north - start.north,
  );
  const createCap = (center: LocalPoint, axisDeg: number) =>
    capDeg.map(angleDeg => {
      const {east, north} = translatePoint(
        center,
        getDirection(axisDeg + angleDeg),
        halfWidthM,
      );
      return {east, north, up: 0};
    });
  return [...createCap(end, bearingDeg), ...createCap(start, bearingDeg + 180)];
};

const createCenterDashes = ({start, end}: Road): Segment[] => {
  const direction = getDirectionBetween(start, end);
  const dashCount = Math.floor((getPlanarDistanceM(start, end) - 4) / 5);
  return Array.from({length: dashCount}, (_, index) => ({
    start: translatePoint(start, direction, 5 * index + 4.5),
    end: translatePoint(start, direction, 5 * index + 7),
  }));
};

const createGardenPaths = (wall: Wall): Segment[] =>
  wall.doorOffsetsM.map(offsetM => {
    const start = translatePoint(wall.start, wall.direction, offsetM);
    return {
      start,
      end: translatePoint(start, wall.normal, GARDEN_PATH_LENGTH_M),
    };
  });

export const drawGround = (
  fillPolygons: FillPolygons,
  {roads, walls, isPaved}: StreetModel,
  eye: LocalPoint,
): void => {
  const drawStrips = (
    color: string,
    segments: Segment[],
    halfWidthM: number,
    capDeg = ROUND_CAP_DEG,
  ) =>
    fillPolygons(
      color,
      segments.map(segment => createStrip(segment, halfWidthM, capDeg)),
    );
  const selectRoads = (kind: Road['kind']) =>
    roads.filter(road => road.kind === kind);

  drawStrips(
    isPaved ? PAVEMENT_COLOR : GRASS_COLOR,
    [{start: eye, end: eye}],
    GROUND_RADIUS_M,
  );
  drawStrips(
    PAVEMENT_COLOR,
    walls.flatMap(createGardenPaths),
    0.6,
    SQUARE_CAP_DEG,
  );
  drawStrips(PAVEMENT_COLOR, selectRoads('path'), 1);
  drawStrips(PAVEMENT_COLOR, selectRoads('road'), 6.1);
  drawStrips(KERB_COLOR, selectRoads('road'), 3.8);
  drawStrips(ASPHALT_COLOR, selectRoads('service'), 1.6);
  drawStrips(ASPHALT_COLOR, selectRoads('road'), 3.6);
  drawStrips(
    MARKING_COLOR,
    selectRoads('road').flatMap(createCenterDashes),
    0.06,
    SQUARE_CAP_DEG,
  );
};
