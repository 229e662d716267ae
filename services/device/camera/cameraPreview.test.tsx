import {act, render} from '@testing-library/react-native';
import {createRef} from 'react';
import {
  buildDepthFrame,
  buildVideoFrame,
} from '../../../test/native/cameraFrames';
import {
  LIDAR_CAMERA,
  nativeCamera,
  setCameraDevices,
  WIDE_CAMERA,
} from '../../../test/native/nativeCamera';
import {TimeoutError} from '../../../utils/timeout';
import AndroidCameraPreview from './AndroidCameraPreview';
import IosCameraPreview from './IosCameraPreview';

const advanceTime = (durationMs = 0) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

const getSession = () => nativeCamera.sessions.at(-1);

const getOutputKinds = () =>
  getSession().connection.outputs.map(({output}) => output.kind);

const emitSessionEvent = (event, argument?) =>
  act(async () => getSession().listeners[event](argument));

const failAndRestartSession = async () => {
  await emitSessionEvent('Error', new Error('Media services were reset'));
  await advanceTime(2000);
};

const renderPreview = async (Preview, initialProps = {}) => {
  const props = {
    ref: createRef(),
    isActive: true,
    isTorchOn: false,
    onStateChange: jest.fn(),
    onDepthSamples: jest.fn(),
    ...initialProps,
  };
  const {rerender} = render(<Preview {...props} />);
  await advanceTime();
  return {
    ...props,
    getState: () => props.onStateChange.mock.lastCall[0],
    setProps: async changes => {
      rerender(<Preview {...props} {...changes} />);
      await advanceTime();
    },
  };
};

beforeAll(() => jest.useFakeTimers());

describe.each([
  ['iOS', IosCameraPreview],
  ['Android', AndroidCameraPreview],
])('the session on %s', (_platform, Preview) => {
  test('runs with the default focal length', async () => {
    const {getState} = await renderPreview(Preview);

    expect(getState()).toEqual({
      status: 'running',
      focalLengthRatio: 0.75,
      hasTorch: true,
    });
  });

  test('fails without a back camera', async () => {
    setCameraDevices([]);

    const {getState} = await renderPreview(Preview);

    expect(getState()).toEqual({status: 'failed', reason: 'noCamera'});
  });

  test('stops while inactive', async () => {
    const {setProps} = await renderPreview(Preview);

    await setProps({isActive: false});

    expect(getSession().isRunning).toBe(false);
  });

  test('fails for the duration of an interruption', async () => {
    const {getState} = await renderPreview(Preview);

    await emitSessionEvent('InterruptionStarted', 'unknown');
    expect(getState().reason).toBe('interrupted');

    await emitSessionEvent('InterruptionEnded');
    expect(getState().status).toBe('running');
  });

  test('fails on an error', async () => {
    const {getState} = await renderPreview(Preview);

    await emitSessionEvent('Error', new Error('Camera is disabled'));

    expect(getState().reason).toBe('sessionError');
  });

  test('is replaced 2 s after an error', async () => {
    const {getState} = await renderPreview(Preview);

    await failAndRestartSession();

    expect(nativeCamera.sessions.map(session => session.isRunning)).toEqual([
      false,
      true,
    ]);
    expect(getState().status).toBe('running');
  });

  test('switches the torch on again after a pause', async () => {
    const {setProps} = await renderPreview(Preview, {isTorchOn: true});

    await setProps({isActive: false});
    await setProps({isActive: true});

    expect(nativeCamera.setTorchMode.mock.calls).toEqual([['on'], ['on']]);
  });

  test('keeps running when the torch is refused', async () => {
    nativeCamera.setTorchMode.mockRejectedValue(new Error('Torch unavailable'));

    const {getState} = await renderPreview(Preview, {isTorchOn: true});

    expect(getState().status).toBe('running');
  });
});

test('Android takes the still from the preview', async () => {
  const {ref} = await renderPreview(AndroidCameraPreview);

  expect(await ref.current.takeStill()).toBe('file:///cache/snapshot.jpg');
});

describe('iOS', () => {
  test('does not count the background as an interruption', async () => {
    const {getState} = await renderPreview(IosCameraPreview);

    await emitSessionEvent(
      'InterruptionStarted',
      'video-device-not-available-in-background',
    );

    expect(getState().status).toBe('running');
  });

  test('reads the focal length from a video frame', async () => {
    const {getState} = await renderPreview(IosCameraPreview);

    nativeCamera.onFrame(buildVideoFrame(1344));
    await advanceTime();

    expect(getState().focalLengthRatio).toBe(1344 / 1920);
  });

  test('takes the still from the next video frame', async () => {
    const {ref} = await renderPreview(IosCameraPreview);

    const still = ref.current.takeStill();
    nativeCamera.onFrame(buildVideoFrame());
    await advanceTime();

    expect(await still).toBe('file:///cache/frame.jpg');
  });

  test('rejects the still after 3 s without a frame', async () => {
    const {ref} = await renderPreview(IosCameraPreview);

    const outcome = ref.current.takeStill().catch(error => error);
    await advanceTime(3000);

    expect(await outcome).toBeInstanceOf(TimeoutError);
  });

  test('attaches no depth output without LiDAR', async () => {
    await renderPreview(IosCameraPreview);

    expect(getOutputKinds()).toEqual(['preview', 'frame']);
  });
});

describe('iOS with LiDAR', () => {
  beforeEach(() => setCameraDevices([WIDE_CAMERA, LIDAR_CAMERA]));

  test('attaches the depth output to the LiDAR camera', async () => {
    await renderPreview(IosCameraPreview);

    expect(getSession().connection.input).toBe(LIDAR_CAMERA);
    expect(getOutputKinds()).toContain('depth');
  });

  test('falls back to the wide camera after two errors', async () => {
    await renderPreview(IosCameraPreview);

    await failAndRestartSession();
    await failAndRestartSession();

    expect(getSession().connection.input).toBe(WIDE_CAMERA);
    expect(getOutputKinds()).not.toContain('depth');
  });

  test('reports depth at most five times a second', async () => {
    const {onDepthSamples} = await renderPreview(IosCameraPreview);

    for (const timestamp of [10, 10.1, 10.25, 10.3]) {
      nativeCamera.onDepth(buildDepthFrame(() => 3, {timestamp}));
    }
    await advanceTime();

    expect(onDepthSamples).toHaveBeenCalledTimes(2);
  });

  test('ignores relative depth', async () => {
    const {onDepthSamples} = await renderPreview(IosCameraPreview);

    nativeCamera.onDepth(
      buildDepthFrame(() => 3, {depthDataAccuracy: 'relative'}),
    );
    await advanceTime();

    expect(onDepthSamples).not.toHaveBeenCalled();
  });

  test('returns every buffer to the camera', async () => {
    await renderPreview(IosCameraPreview);
    const videoFrame = buildVideoFrame();
    const depthFrame = buildDepthFrame(() => 3);

    nativeCamera.onFrame(videoFrame);
    nativeCamera.onDepth(depthFrame);
    await advanceTime();

    for (const frame of [videoFrame, depthFrame, depthFrame.convert()]) {
      expect(frame.dispose).toHaveBeenCalledTimes(1);
    }
  });
});
