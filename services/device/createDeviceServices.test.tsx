import {nativeCamera} from '../../test/native/nativeCamera';
import {emitLocation} from '../../test/native/nativeLocation';
import {
  databaseRows,
  nativeModules,
  setPlatform,
} from '../../test/native/nativeModules';
import {emitRotation, ROTATIONS} from '../../test/native/nativeSensors';
import {registerHybridObject} from '../../test/native/nitroModules';
import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import axios from 'axios';
import App from '../../App';
import {offsetFromOrigin, ORIGIN} from '../../test/builders';
import {buildReturningUserRows} from '../../test/returningUser';
import {createDeviceServices} from './createDeviceServices';

// A store account with no subscription.
registerHybridObject('RnIap', {
  initConnection: async () => true,
  addPurchaseUpdatedListener: jest.fn(),
  addPurchaseErrorListener: jest.fn(),
  getAvailablePurchases: async () => [],
  getActiveSubscriptions: async () => [],
});

const HOUSE_POSITION = offsetFromOrigin(0, 12);
const HOUSE_ELEMENT = {
  type: 'node',
  id: 1,
  lat: HOUSE_POSITION.lat,
  lon: HOUSE_POSITION.lng,
  tags: {'addr:housenumber': '17', 'addr:street': 'Linden Street'},
};

/** Every axios instance inherits this adapter, so no request leaves the process. */
const setOverpassElements = elements => {
  axios.defaults.adapter = async () => ({
    status: 200,
    headers: {},
    data: JSON.stringify({version: 0.6, elements}),
  });
};

/** Emits GPS fixes at ORIGIN and rotation samples, four a second. */
const emitSensorSamples = async (rotation: number[], durationMs = 1000) => {
  for (let timeMs = 0; timeMs < durationMs; timeMs += 250) {
    await act(() => {
      emitLocation(ORIGIN);
      emitRotation(rotation);
      return jest.advanceTimersByTimeAsync(250);
    });
  }
};

const getTargetCard = () => within(screen.getByTestId('target-card'));

beforeAll(() => jest.useFakeTimers());

describe.each(['ios', 'android'])('the app on %s', platform => {
  const {northDown, east} = ROTATIONS[platform];

  const launchApp = async (rotation = northDown) => {
    render(<App services={createDeviceServices()} />);
    await emitSensorSamples(rotation, 2000);
  };

  beforeEach(() => {
    setPlatform(platform);
    setOverpassElements([HOUSE_ELEMENT]);
    for (const row of Object.entries(buildReturningUserRows(Date.now()))) {
      databaseRows.set(...row);
    }
  });

  test('shows Welcome on the first launch, without a prompt or a camera session', async () => {
    databaseRows.clear();

    await launchApp();

    expect(screen.getByRole('button', {name: 'Next'})).toBeOnTheScreen();
    expect(nativeModules.RNPermissions.request).not.toHaveBeenCalled();
    expect(nativeCamera.sessions).toEqual([]);
  });

  test('labels the house that the camera faces', async () => {
    await launchApp();

    expect(screen.getByRole('button', {name: 'Number 17'})).toBeOnTheScreen();
  });

  test('targets the house after a turn towards it, with a haptic tick', async () => {
    await launchApp(east);
    nativeModules.RNHapticFeedback.trigger.mockClear();

    await emitSensorSamples(northDown);

    expect(getTargetCard().getByText('17 Linden Street')).toBeOnTheScreen();
    expect(nativeModules.RNHapticFeedback.trigger.mock.lastCall[0]).toBe(
      'selection',
    );
  });

  test("shows the platform geocoder's address where the map has none", async () => {
    setOverpassElements([]);
    nativeModules.RNMapsAirModule.getAddressFromCoordinates.mockResolvedValue({
      subThoroughfare: '6',
      thoroughfare: 'Orchard Lane',
      countryCode: 'GB',
    });

    await launchApp();
    await emitSensorSamples(northDown);

    expect(getTargetCard().getByText('6 Orchard Lane')).toBeOnTheScreen();
  });

  test('stops the camera and lets the screen sleep on another tab', async () => {
    await launchApp();
    expect(nativeCamera.sessions[0].isRunning).toBe(true);

    fireEvent.press(screen.getByRole('tab', {name: 'Saved'}));
    await emitSensorSamples(northDown);

    expect(nativeCamera.sessions[0].isRunning).toBe(false);
    expect(nativeModules.ReactNativeKCKeepAwake.deactivate).toHaveBeenCalled();
  });
});
