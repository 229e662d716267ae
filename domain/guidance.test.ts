import {offsetFromOrigin, ORIGIN} from '../test/builders';
import {createViewerPose} from './geo/markerPlacement';
import {createOrientation} from './geo/orientation';
import {createViewport} from './geo/projection';
import {detectArrival, getRelativeBearing} from './guidance';

/** For a door 50 m north of the user. */
const getDoorBearing = ({headingDeg = 0, pitchDeg = 0}, previous = null) =>
  getRelativeBearing(
    createViewerPose(createOrientation(headingDeg, pitchDeg), ORIGIN, 1.5),
    createViewport(390, 760, 0.75),
    {...offsetFromOrigin(0, 50), heightM: 2.3},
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
  expect(getDoorBearing(pose).edge).toBe(expected);
});

test('facing west, a door to the north is on the right', () => {
  expect(getDoorBearing({headingDeg: 270}).direction).toBe('right');
});

test('stays aimed when the heading drifts by 7°', () => {
  expect(
    getDoorBearing({headingDeg: 7}, getDoorBearing({headingDeg: 0})).isAimedAt,
  ).toBe(true);
});

test.each([
  [{distanceM: 8, accuracyM: 4, isTarget: false}, true],
  [{distanceM: 9, accuracyM: 4, isTarget: false}, false],
  [{distanceM: 15, accuracyM: 4, isTarget: true}, true],
  [{distanceM: 16, accuracyM: 4, isTarget: true}, false],
  [{distanceM: 3, accuracyM: 20, isTarget: false}, true],
  [{distanceM: 3, accuracyM: 21, isTarget: false}, false],
])('approaching with %j, the arrival is %s', (input, expected) => {
  expect(detectArrival(input, false)).toBe(expected);
});

test('stays arrived when the position drifts to 12 m', () => {
  expect(
    detectArrival({distanceM: 12, accuracyM: 4, isTarget: false}, true),
  ).toBe(true);
});
