import {offsetFromOrigin, ORIGIN} from '../test/builders';
import {createViewerPose} from './geo/markerPlacement';
import {createOrientation} from './geo/orientation';
import {createViewport} from './geo/projection';
import {computeGuidance} from './guidance';

/** Guidance to a door `distanceM` north of the user. */
const guideNorth = (
  {distanceM = 50, headingDeg = 0, pitchDeg = 0},
  previous = null,
) =>
  computeGuidance(
    createViewerPose(createOrientation(headingDeg, pitchDeg), ORIGIN, 1.5),
    createViewport(390, 760, 0.75),
    {...offsetFromOrigin(0, distanceM), heightM: 2.3},
    previous,
  );

test.each([
  [{headingDeg: 10}, null],
  [{headingDeg: 30}, 'left'],
  [{headingDeg: 170}, 'left'],
  [{headingDeg: 190}, 'right'],
  [{pitchDeg: -90}, 'top'],
  [{pitchDeg: 60}, 'bottom'],
])('with the camera at %j the edge is %s', (pose, expected) => {
  expect(guideNorth(pose).edge).toBe(expected);
});

test('gives the distance and the side', () => {
  expect(guideNorth({distanceM: 52, headingDeg: 270})).toMatchObject({
    distanceM: 52,
    direction: 'right',
  });
});

test.each([
  [8, true],
  [9, false],
])('approaching at %d m, hasArrived is %s', (distanceM, expected) => {
  expect(guideNorth({distanceM}).hasArrived).toBe(expected);
});

test('stays arrived when the position drifts to 12 m', () => {
  expect(
    guideNorth({distanceM: 12}, guideNorth({distanceM: 7})).hasArrived,
  ).toBe(true);
});

test('stays aimed when the heading drifts by 7°', () => {
  expect(
    guideNorth({headingDeg: 7}, guideNorth({headingDeg: 0})).isAimedAt,
  ).toBe(true);
});
