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
import {
  advanceTime,
  emitSessionEvent,
  failAndRestartSession,
  getSession,
  renderPreview,
} from '../../../test/native/renderCameraPreview';
import {TimeoutError} from '../../../utils/timeout';
import IosCameraPreview from './IosCameraPreview';

const getOutputs = () =>
  getSession().connection.outputs.map(({output}) => output);

const getOutputKinds = () => getOutputs().map(output => output.kind);

beforeAll(() => jest.useFakeTimers());

describe('without LiDAR', () => {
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

  test('attaches no depth output', async () => {
    await renderPreview(IosCameraPreview);

    expect(getOutputKinds()).toEqual(['preview', 'frame']);
  });
});

describe('with LiDAR', () => {
  beforeEach(() => setCameraDevices([WIDE_CAMERA, LIDAR_CAMERA]));

  test('attaches the depth output to the LiDAR camera', async () => {
    await renderPreview(IosCameraPreview);

    expect(getSession().connection.input).toBe(LIDAR_CAMERA);
    expect(getOutputKinds()).toContain('depth');
  });

  test('attaches new outputs to a restarted session', async () => {
    await renderPreview(IosCameraPreview);
    const previousOutputs = getOutputs();

    await failAndRestartSession();

    expect(
      getOutputs().filter(output => previousOutputs.includes(output)),
    ).toEqual([]);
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
