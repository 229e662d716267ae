import {
  emitLocation,
  emitLocationError,
} from '../../test/native/nativeLocation';
import {nativeModules} from '../../test/native/nativeModules';
import {createLocationProvider} from './locationProvider';

const {setConfiguration, startObserving, stopObserving} =
  nativeModules.RNCGeolocation;
const POSITION = {lat: 51.4626, lng: -2.5626};

const checkLocation = jest.fn();
const onFix = jest.fn();
const onError = jest.fn();
let stopWatch;

const startWatch = async access => {
  checkLocation.mockResolvedValue(access);
  stopWatch = createLocationProvider(checkLocation).watchPosition(
    onFix,
    onError,
  );
  await jest.advanceTimersByTimeAsync(0);
};

beforeAll(() => jest.useFakeTimers());
afterEach(() => stopWatch());

test('leaves prompts to the app and never updates in the background', async () => {
  await startWatch('granted');

  expect(setConfiguration.mock.lastCall[0]).toMatchObject({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
  });
});

test.each(['granted', 'approximate'])(
  'asks for a fix every second when access is %s',
  async access => {
    await startWatch(access);

    expect(startObserving.mock.lastCall[0]).toMatchObject({
      enableHighAccuracy: true,
      distanceFilter: 0,
      interval: 1000,
    });
  },
);

test('reports a fix with its accuracy and time', async () => {
  await startWatch('granted');

  emitLocation(POSITION, 6.5, 1_800_000_000_000);

  expect(onFix).toHaveBeenCalledWith({
    ...POSITION,
    accuracyM: 6.5,
    timestampMs: 1_800_000_000_000,
  });
});

test.each([-1, 0, NaN])('drops a fix with accuracy %d', async accuracy => {
  await startWatch('granted');

  emitLocation(POSITION, accuracy);

  expect(onFix).not.toHaveBeenCalled();
});

test.each([
  ['denied', 'permissionDenied'],
  ['blocked', 'permissionDenied'],
  ['servicesOff', 'servicesOff'],
])(
  'reports access %s as %s without starting the receiver',
  async (access, expected) => {
    await startWatch(access);

    expect(onError).toHaveBeenCalledWith(expected);
    expect(startObserving).not.toHaveBeenCalled();
  },
);

test('starts the receiver once location is switched on', async () => {
  await startWatch('servicesOff');

  checkLocation.mockResolvedValue('granted');
  await jest.advanceTimersByTimeAsync(2000);

  expect(startObserving).toHaveBeenCalledTimes(1);
});

test('reports servicesOff when location is switched off during the watch', async () => {
  await startWatch('granted');

  checkLocation.mockResolvedValue('servicesOff');
  emitLocationError();
  await jest.advanceTimersByTimeAsync(0);

  expect(onError.mock.calls).toEqual([['servicesOff']]);
});

test('keeps watching after a transient error', async () => {
  await startWatch('granted');

  emitLocationError();
  await jest.advanceTimersByTimeAsync(0);

  expect(onError).toHaveBeenCalledWith('unavailable');
  expect(stopObserving).not.toHaveBeenCalled();
});

test('stops the receiver when the watch is stopped', async () => {
  await startWatch('granted');

  stopWatch();

  expect(stopObserving).toHaveBeenCalledTimes(1);
});

test('never starts the receiver when stopped during the access check', async () => {
  const started = startWatch('granted');

  stopWatch();
  await started;

  expect(startObserving).not.toHaveBeenCalled();
});
