import type {LocalPoint} from '../../domain/geo/localFrame';
import {createRectangle, type OverpassWriter} from './overpassWriter';

type HouseType = {
  /** Between the centres of two neighbours. */
  spacingM: number;
  widthM: number;
  depthM: number;
  /** From the street's centre line to the front wall. */
  setbackM: number;
  /** From the middle of the front wall, repeating along the street. Absent when entrances are not mapped. */
  entranceOffsetsM?: number[];
};

export const TERRACED: HouseType = {
  spacingM: 5.2,
  widthM: 5.2,
  depthM: 9,
  setbackM: 6,
  entranceOffsetsM: [0, -0.9, -1.6, 1.6],
};

export const DETACHED: HouseType = {
  spacingM: 16,
  widthM: 9,
  depthM: 8,
  setbackM: 14,
};

/** A straight street. Odd numbers are on the left of `direction`. */
export type StreetPlan = {
  name: string;
  postcode: string;
  start: LocalPoint;
  direction: 'east' | 'north';
  lengthM: number;
  houseType: HouseType;
  houseCount: number;
  /** From `start` to the centres of numbers 1 and 2. */
  firstHousesM: [odd: number, even: number];
  /** The house that has an outline and no address. */
  untaggedNumber?: number;
};

export const addStreet = (writer: OverpassWriter, plan: StreetPlan): void => {
  const {name, start} = plan;
  const {spacingM, widthM, depthM, setbackM, entranceOffsetsM} = plan.houseType;
  const getPoint = (alongM: number, leftM: number): LocalPoint =>
    plan.direction === 'east'
      ? {east: start.east + alongM, north: start.north + leftM}
      : {east: start.east - leftM, north: start.north + alongM};

  writer.addWay([start, getPoint(plan.lengthM, 0)], {
    highway: 'residential',
    name,
  });

  for (let number = 1; number <= plan.houseCount; number++) {
    const isOdd = number % 2 === 1;
    const side = isOdd ? 1 : -1;
    const index = Math.floor((number - 1) / 2);
    const centerM = plan.firstHousesM[isOdd ? 0 : 1] + index * spacingM;
    const addressTags = {
      'addr:housenumber': String(number),
      'addr:street': name,
      'addr:suburb': 'Easton',
      'addr:city': 'Bristol',
      'addr:postcode': plan.postcode,
    };
    writer.addWay(
      createRectangle(
        getPoint(centerM - widthM / 2, side * setbackM),
        getPoint(centerM + widthM / 2, side * (setbackM + depthM)),
      ),
      {building: 'house', ...(number !== plan.untaggedNumber && addressTags)},
    );
    if (entranceOffsetsM) {
      const offsetM = entranceOffsetsM[index % entranceOffsetsM.length];
      writer.addNode(getPoint(centerM + offsetM, side * setbackM), {
        entrance: 'main',
      });
    }
  }
};
