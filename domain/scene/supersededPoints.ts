import type {AddressPoint} from '../../models/addressPoint';
import {toLocalPoint, type LocalFrame} from '../geo/localFrame';
import {getOrCompute} from './getOrCompute';
import {getPlanarDistanceM} from './planar';

/** From the centre of a large building to its frontage; the next town's equal number is farther. */
const MAX_DISTANCE_M = 60;

/** The survey points whose number another source gives nearby. */
export const findSupersededPoints = (
  points: AddressPoint[],
  frame: LocalFrame,
): Set<AddressPoint> => {
  const surveyPointsByNumber = new Map<string, AddressPoint[]>();
  for (const point of points.filter(({source}) => source === 'survey')) {
    getOrCompute(surveyPointsByNumber, point.houseNumber, () => []).push(point);
  }

  const superseded = new Set<AddressPoint>();
  if (surveyPointsByNumber.size === 0) {
    return superseded;
  }
  for (const point of points.filter(({source}) => source !== 'survey')) {
    for (const surveyPoint of surveyPointsByNumber.get(point.houseNumber) ??
      []) {
      const distanceM = getPlanarDistanceM(
        toLocalPoint(frame, point),
        toLocalPoint(frame, surveyPoint),
      );
      if (distanceM <= MAX_DISTANCE_M) {
        superseded.add(surveyPoint);
      }
    }
  }
  return superseded;
};
