import {makeMutable, SensorType} from 'react-native-reanimated';

const NO_ROTATION = {qx: 0, qy: 0, qz: 0, qw: 0};
const NO_VECTOR = {x: 0, y: 0, z: 0};

// Reanimated keeps one shared value per sensor, which outlives its subscribers.
const mockSensors = {
  [SensorType.ROTATION]: makeMutable(NO_ROTATION),
  [SensorType.GYROSCOPE]: makeMutable(NO_VECTOR),
  [SensorType.MAGNETIC_FIELD]: makeMutable(NO_VECTOR),
};

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useAnimatedSensor: jest.fn(type => ({sensor: mockSensors[type]})),
}));

/** The quaternion that each platform emits, as x, y, z, w. `northDown` has pitch -7°; the others are level. */
export const ROTATIONS = {
  ios: {
    north: [0.5, -0.5, -0.5, 0.5],
    east: [0, -0.70711, -0.70711, 0],
    northDown: [0.46854, -0.46854, -0.52959, 0.52959],
  },
  android: {
    north: [0.70711, 0, 0, 0.70711],
    east: [0.5, -0.5, 0.5, 0.5],
    northDown: [0.66262, 0, 0, 0.74896],
  },
};

export const emitRotation = ([qx, qy, qz, qw]: number[]) =>
  mockSensors[SensorType.ROTATION].set({qx, qy, qz, qw});

export const emitMagneticField = (microtesla: number) =>
  mockSensors[SensorType.MAGNETIC_FIELD].set({x: 0, y: microtesla, z: 0});

beforeEach(() => {
  mockSensors[SensorType.ROTATION].set(NO_ROTATION);
  mockSensors[SensorType.MAGNETIC_FIELD].set(NO_VECTOR);
});
