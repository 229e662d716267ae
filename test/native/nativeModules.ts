import {NativeModules, Platform} from 'react-native';

const createEmitterMethods = () => ({
  addListener: jest.fn(),
  removeListeners: jest.fn(),
});

/** The limit of Android's SQLite before Android 12. */
const MAX_SQL_VARIABLES = 999;

/** The rows of AsyncStorage's database. */
export const databaseRows = new Map<string, string>();

const selectRows = (keys: string[]) => {
  if (keys.length > MAX_SQL_VARIABLES) {
    throw new Error('too many SQL variables');
  }
  return keys.map(key => ({key, value: databaseRows.get(key) ?? null}));
};

/**
 * The native side of each library; their JavaScript runs unchanged. Import this
 * file before any module that imports one of them.
 */
export const nativeModules = {
  ReactNativeKCKeepAwake: {activate: jest.fn(), deactivate: jest.fn()},
  RNAsyncStorage: {
    getKeys: async () => [...databaseRows.keys()],
    getValues: async (_database, keys) => selectRows(keys),
    setValues: async (_database, rows) => {
      selectRows(rows.map(row => row.key));
      rows.forEach(row => databaseRows.set(row.key, row.value));
      return rows;
    },
    removeValues: async (_database, keys) =>
      selectRows(keys).forEach(row => databaseRows.delete(row.key)),
  },
  RNCCameraRoll: {...createEmitterMethods(), saveToCameraRoll: jest.fn()},
  RNCCameraRollPermission: createEmitterMethods(),
  RNCConfigModule: {getConfig: () => ({config: {}})},
  RNCGeolocation: {
    ...createEmitterMethods(),
    setConfiguration: jest.fn(),
    startObserving: jest.fn(),
    stopObserving: jest.fn(),
  },
  RNCNetInfo: {
    ...createEmitterMethods(),
    configure: jest.fn(),
    getCurrentState: jest.fn(),
  },
  RNDeviceInfo: {
    ...createEmitterMethods(),
    appVersion: '1.2.3',
    isLocationEnabled: jest.fn(),
  },
  RNHapticFeedback: {trigger: jest.fn()},
  RNLocalize: {getLocales: jest.fn()},
  RNMapsAirModule: {getAddressFromCoordinates: jest.fn()},
  RNPermissions: {
    check: jest.fn(),
    request: jest.fn(),
    checkLocationAccuracy: jest.fn(),
    requestLocationAccuracy: jest.fn(),
    openSettings: jest.fn(),
  },
  RNShare: {
    getConstants: () => ({}),
    isBase64File: async url => url.startsWith('data:'),
    open: jest.fn(),
  },
};

Object.assign(NativeModules, nativeModules);

export const setPlatform = (os: 'ios' | 'android', androidApiLevel = 36) => {
  Object.defineProperties(Platform, {
    OS: {value: os},
    Version: {value: os === 'ios' ? '18.0' : androidApiLevel},
  });
  Platform.select = options =>
    os in options ? options[os] : options.native ?? options.default;
};

// An iPhone in English, on a mobile network, with every permission granted.
beforeEach(() => {
  jest.clearAllMocks();
  databaseRows.clear();
  setPlatform('ios');
  const {RNCNetInfo, RNDeviceInfo, RNLocalize, RNPermissions} = nativeModules;
  RNCNetInfo.getCurrentState.mockResolvedValue({
    type: 'cellular',
    isConnected: true,
  });
  RNDeviceInfo.isLocationEnabled.mockResolvedValue(true);
  RNLocalize.getLocales.mockReturnValue([{languageTag: 'en-GB'}]);
  RNPermissions.check.mockResolvedValue('granted');
  RNPermissions.request.mockResolvedValue('granted');
  RNPermissions.checkLocationAccuracy.mockResolvedValue('full');
});
