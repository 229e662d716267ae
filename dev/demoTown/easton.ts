import type {OsmElement} from '../../domain/osm/osmElement';
import {addStreet, DETACHED, TERRACED, type StreetPlan} from './addStreet';
import {createOverpassWriter} from './overpassWriter';
import {EASTON_FRAME, LANE_FRAME} from './poses';

const WEST_END_M = -44;
const EAST_END_M = 100;

const planTerrace = (
  name: string,
  postcode: string,
  north: number,
): StreetPlan => ({
  name,
  postcode,
  start: {east: WEST_END_M, north},
  direction: 'east',
  lengthM: EAST_END_M - WEST_END_M,
  houseType: TERRACED,
  houseCount: 48,
  firstHousesM: [11.822, 12.8],
});

const planCrossStreet = (
  name: string,
  postcode: string,
  east: number,
): StreetPlan => ({
  name,
  postcode,
  start: {east, north: -114},
  direction: 'north',
  lengthM: 420,
  houseType: DETACHED,
  houseCount: 20,
  firstHousesM: [258, 262],
});

const STREET_PLANS: StreetPlan[] = [
  // The door of number 17 is 12.3 m from the frame's origin, at a bearing of 50°.
  {...planTerrace('Linden Street', 'BS5 6AB', 1.906), untaggedNumber: 26},
  planTerrace('Alder Road', 'BS5 6AD', -52),
  planTerrace('Rowan Road', 'BS5 6AE', 56),
  planTerrace('Maple Terrace', 'BS5 6AF', 110),
  {
    ...planTerrace('Hazel Grove', 'BS5 6AG', -114),
    houseType: DETACHED,
    houseCount: 14,
    firstHousesM: [22, 26],
  },
  planCrossStreet('Chapel Road', 'BS5 6AH', WEST_END_M),
  planCrossStreet('Mill Road', 'BS5 6AJ', EAST_END_M),
];

/** Invented streets at real coordinates in Easton, Bristol. */
export const createEastonElements = (): OsmElement[] => {
  const writer = createOverpassWriter(EASTON_FRAME, 10000);
  STREET_PLANS.forEach(plan => addStreet(writer, plan));
  return writer.elements;
};

/** A lane that the camera shows and the map data lacks. */
export const createUnmappedElements = (): OsmElement[] => {
  const writer = createOverpassWriter(LANE_FRAME, 20000);
  addStreet(writer, {
    ...planTerrace('Orchard Lane', 'BS5 6AB', 0),
    houseType: DETACHED,
    houseCount: 14,
    firstHousesM: [8, 12],
  });
  return writer.elements;
};
