import {getCameraAxes} from '../../../domain/geo/orientation';
import {readAndroidRotation, readIosRotation} from './rotationSample';

const READERS = {ios: readIosRotation, android: readAndroidRotation};

const readAxes = (platform, [qx, qy, qz, qw]) =>
  getCameraAxes(READERS[platform]({qx, qy, qz, qw}));

const closeToVector = ([east, north, up]) => ({
  east: expect.closeTo(east, 4),
  north: expect.closeTo(north, 4),
  up: expect.closeTo(up, 4),
});

test.each([
  ['ios', [0.5, -0.5, -0.5, 0.5], [0, 1, 0]],
  ['ios', [0, -0.70711, -0.70711, 0], [1, 0, 0]],
  ['ios', [0.46854, -0.46854, -0.52959, 0.52959], [0, 0.99255, -0.12187]],
  ['android', [0.70711, 0, 0, 0.70711], [0, 1, 0]],
  ['android', [0.5, -0.5, 0.5, 0.5], [1, 0, 0]],
  ['android', [0.66262, 0, 0, 0.74896], [0, 0.99255, -0.12187]],
])(
  'on %s the sample %j points the camera along %j',
  (platform, sample, forward) => {
    expect(readAxes(platform, sample).forward).toEqual(closeToVector(forward));
  },
);

test.each([
  ['ios', [0, -0.70711, -0.70711, 0]],
  ['android', [0.5, -0.5, 0.5, 0.5]],
])('on %s an upright phone has its top edge up', (platform, sample) => {
  expect(readAxes(platform, sample).up).toEqual(closeToVector([0, 0, 1]));
});
