import type {Building} from '../../domain/scene/buildings';

export const STOREY_HEIGHT_M = 2.9;

const WALL_COLORS = [
  '#a9b79a',
  '#a8b6cb',
  '#bd684a',
  '#8fa8aa',
  '#e3b7a0',
  '#dcc39e',
  '#ece4d4',
];
const DOOR_COLORS = ['#33373d', '#c8962e', '#7f2d2d', '#24443a', '#234a73'];

const MAX_SHED_AREA_M2 = 22;
const MAX_HOUSE_AREA_M2 = 1200;

export type BuildingStyle = {
  wallColor: string;
  doorColor: string;
  storeyCount: number;
  /** To the eaves. */
  heightM: number;
  kind: 'shed' | 'house' | 'block';
};

export const getAreaM2 = ({walls}: Building): number =>
  Math.abs(
    walls.reduce(
      (sum, {start, end}) =>
        sum + start.east * end.north - end.east * start.north,
      0,
    ),
  ) / 2;

/** A tile has no heights or colours, so they are derived from the footprint and the id. */
export const getBuildingStyle = (
  building: Building,
  isCommercialDistrict: boolean,
): BuildingStyle => {
  const seed = Number(building.id.replace(/\D/g, ''));
  const areaM2 = getAreaM2(building);
  const isBlock = isCommercialDistrict || areaM2 > MAX_HOUSE_AREA_M2;
  const kind =
    areaM2 <= MAX_SHED_AREA_M2 ? 'shed' : isBlock ? 'block' : 'house';
  const storeyCount = {shed: 1, house: 2, block: 3 + (seed % 3)}[kind];
  return {
    wallColor: WALL_COLORS[seed % WALL_COLORS.length],
    doorColor: DOOR_COLORS[seed % DOOR_COLORS.length],
    storeyCount,
    heightM: storeyCount * STOREY_HEIGHT_M + 0.2,
    kind,
  };
};
