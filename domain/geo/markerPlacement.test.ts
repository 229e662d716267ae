import {offsetFromOrigin, ORIGIN} from '../../test/builders';
import {radiansToDegrees} from './angles';
import {createViewerPose, getMarkerPlacement} from './markerPlacement';
import {createOrientation} from './orientation';

test('places a label just above the door at a GPS altitude of 650 m', () => {
  const pose = createViewerPose(
    createOrientation(0, 0),
    {...ORIGIN, altitude: 650},
    1.5,
  );
  const viewport = {width: 400, height: 800, focalLength: 600};

  const {y} = getMarkerPlacement(pose, viewport, {
    ...offsetFromOrigin(0, 15),
    heightM: 2.5,
  });

  expect(y).toBeCloseTo(400 - 600 / 15);
});

test('turns markers against the roll of the phone', () => {
  const pose = createViewerPose(createOrientation(100, 0, 20), ORIGIN, 1.5);

  expect(radiansToDegrees(pose.markerRotationRad)).toBeCloseTo(-20);
});
