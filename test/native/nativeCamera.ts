import {registerHostComponent, registerHybridObject} from './nitroModules';

export const WIDE_CAMERA = {id: 'wide', type: 'wide-angle', hasTorch: true};
export const LIDAR_CAMERA = {id: 'lidar', type: 'lidar-depth', hasTorch: true};

const SESSION_EVENTS = ['Error', 'InterruptionStarted', 'InterruptionEnded'];

/**
 * The Nitro objects under VisionCamera, whose components and hooks run unchanged.
 * Import this file before any module that imports VisionCamera.
 */
export const nativeCamera = {
  devices: [],
  sessions: [],
  configurationError: null,
  /** Of the latest render of the native preview view. */
  previewProps: null,
  /** The worklets that the camera threads call. */
  onFrame: null,
  onDepth: null,
  setTorchMode: jest.fn(),
};

const createImage = (path: string) => ({
  saveToTemporaryFileAsync: async () => path,
  dispose: jest.fn(),
});

const createSession = () => {
  const session = {
    isRunning: false,
    connection: null,
    listeners: {},
    configure: async ([connection]) => {
      if (connection && nativeCamera.configurationError) {
        throw nativeCamera.configurationError;
      }
      session.connection = connection;
      return [{setTorchMode: nativeCamera.setTorchMode, dispose: jest.fn()}];
    },
    start: async () => {
      session.isRunning = true;
      nativeCamera.previewProps.onPreviewStarted();
    },
    stop: async () => {
      if (session.isRunning) {
        session.isRunning = false;
        nativeCamera.previewProps.onPreviewStopped();
      }
    },
  };
  for (const event of SESSION_EVENTS) {
    session[`addOn${event}Listener`] = listener => {
      session.listeners[event] = listener;
      return {remove: jest.fn()};
    };
  }
  nativeCamera.sessions.push(session);
  return session;
};

registerHybridObject('CameraFactory', {
  createDeviceFactory: async () => ({
    cameraDevices: nativeCamera.devices,
    getDefaultCamera: () => nativeCamera.devices[0],
    addOnCameraDevicesChangedListener: jest.fn(),
  }),
  createCameraSession: async () => createSession(),
  createPreviewOutput: () => ({kind: 'preview'}),
  createFrameOutput: () => ({
    kind: 'frame',
    setOnFrameDroppedCallback: jest.fn(),
  }),
  createDepthFrameOutput: () => ({
    kind: 'depth',
    setOnDepthFrameDroppedCallback: jest.fn(),
  }),
  createOrientationManager: () => ({
    currentOrientation: 'up',
    startOrientationUpdates: jest.fn(),
    stopOrientationUpdates: jest.fn(),
  }),
});

registerHybridObject('FrameConverter', {
  convertFrameToImage: () => createImage('/cache/frame.jpg'),
});

registerHostComponent('PreviewView', props => {
  nativeCamera.previewProps = props;
  props.hybridRef({
    takeSnapshot: async () => createImage('/cache/snapshot.jpg'),
  });
  return null;
});

const mockThreadRuntime = {
  setOnFrameCallback: (_output, onFrame) => {
    nativeCamera.onFrame = onFrame;
  },
  setOnDepthFrameCallback: (_output, onDepth) => {
    nativeCamera.onDepth = onDepth;
  },
};

jest.mock('react-native-vision-camera-worklets', () => ({
  provider: {
    createAsyncRunner: jest.fn(),
    createRuntimeForThread: () => mockThreadRuntime,
  },
}));

jest.mock('react-native-worklets', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-worklets'),
  createSynchronizable: value => ({
    getBlocking: () => value,
    setBlocking: update => {
      value = typeof update === 'function' ? update(value) : update;
    },
  }),
}));

/** Mutates the array in place, because VisionCamera reads it once, at import. */
export const setCameraDevices = devices => {
  nativeCamera.devices.splice(0, Infinity, ...devices);
};

beforeEach(() => {
  setCameraDevices([WIDE_CAMERA]);
  nativeCamera.sessions = [];
  nativeCamera.configurationError = null;
  nativeCamera.setTorchMode.mockReset().mockResolvedValue(undefined);
});
