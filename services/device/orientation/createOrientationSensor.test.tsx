import {setPlatform} from '../../../test/native/nativeModules';
import {
  emitMagneticField,
  emitRotation,
  ROTATIONS,
} from '../../../test/native/nativeSensors';
import {act, render} from '@testing-library/react-native';
import {
  IOSReferenceFrame,
  makeMutable,
  SensorType,
  useAnimatedSensor,
} from 'react-native-reanimated';
import {getCameraAxes, getHeadingDeg} from '../../../domain/geo/orientation';
import {createOrientationSensor} from './createOrientationSensor';

const TOKYO = {lat: 35.68, lng: 139.76};
const SAMPLE_INTERVAL_MS = 50;

const advanceTime = (durationMs: number) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

const holdRotation = async (rotation: number[], durationMs: number) => {
  for (let timeMs = 0; timeMs < durationMs; timeMs += SAMPLE_INTERVAL_MS) {
    emitRotation(rotation);
    await advanceTime(SAMPLE_INTERVAL_MS);
  }
};

const renderSensor = async (platform, position = TOKYO) => {
  setPlatform(platform);
  const OrientationSensor = createOrientationSensor();
  const orientation = makeMutable(null);
  const onTrackingChange = jest.fn();
  render(
    <OrientationSensor
      orientation={orientation}
      position={position}
      onTrackingChange={onTrackingChange}
    />,
  );
  await advanceTime(100);
  return {orientation, getTracking: () => onTrackingChange.mock.lastCall[0]};
};

beforeAll(() => jest.useFakeTimers({now: new Date('2027-01-09')}));

test('subscribes to the unadjusted attitude against magnetic north', async () => {
  await renderSensor('ios');

  expect(useAnimatedSensor).toHaveBeenCalledWith(
    SensorType.ROTATION,
    expect.objectContaining({
      adjustToInterfaceOrientation: false,
      iosReferenceFrame: IOSReferenceFrame.XMagneticNorthZVertical,
    }),
  );
});

describe.each(['ios', 'android'])('on %s', platform => {
  const {north, east} = ROTATIONS[platform];

  test('turns magnetic north in Tokyo into a true heading of 352.1°', async () => {
    const {orientation} = await renderSensor(platform);

    await holdRotation(north, 100);

    expect(getHeadingDeg(getCameraAxes(orientation.get()))).toBeCloseTo(
      352.1,
      1,
    );
  });

  test('uses the magnetic heading until there is a position', async () => {
    const {orientation} = await renderSensor(platform, null);

    await holdRotation(east, 100);

    expect(getHeadingDeg(getCameraAxes(orientation.get()))).toBeCloseTo(90, 1);
  });

  test('reports ok while samples arrive', async () => {
    const {getTracking} = await renderSensor(platform);

    await holdRotation(north, 4000);

    expect(getTracking()).toEqual({status: 'ok'});
  });
});

test.each([[[NaN, 0, 0, 1]], [[0, 0, 0, 0]]])(
  'treats the sample %j as no orientation',
  async rotation => {
    const {orientation, getTracking} = await renderSensor('ios');

    await holdRotation(rotation, 2000);

    expect(orientation.get()).toBeNull();
    expect(getTracking().reason).toBe('noOrientation');
  },
);

test('ignores the sample that an earlier mount left behind', async () => {
  emitRotation(ROTATIONS.ios.north);

  const {orientation} = await renderSensor('ios');

  expect(orientation.get()).toBeNull();
});

test.each([
  [30, 'magneticDisturbance'],
  [47, undefined],
  [70, 'magneticDisturbance'],
])(
  'on Android a field of %i µT in Tokyo gives the failure %s',
  async (microtesla, expected) => {
    const {getTracking} = await renderSensor('android');

    emitMagneticField(microtesla);
    await holdRotation(ROTATIONS.android.north, 1500);

    expect(getTracking().reason).toBe(expected);
  },
);

test('on iOS a turn that the gyroscope does not measure is a disturbance', async () => {
  const {getTracking} = await renderSensor('ios');
  await holdRotation(ROTATIONS.ios.north, 3000);

  await holdRotation(ROTATIONS.ios.east, 1500);

  expect(getTracking().reason).toBe('magneticDisturbance');
});

test('on iOS the heading may jump while Core Motion settles', async () => {
  const {getTracking} = await renderSensor('ios');
  await holdRotation(ROTATIONS.ios.north, 500);

  await holdRotation(ROTATIONS.ios.east, 3000);

  expect(getTracking()).toEqual({status: 'ok'});
});
