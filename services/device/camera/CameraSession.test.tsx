import {
  nativeCamera,
  setCameraDevices,
} from '../../../test/native/nativeCamera';
import {
  advanceTime,
  emitSessionEvent,
  failAndRestartSession,
  getSession,
  renderPreview,
} from '../../../test/native/renderCameraPreview';
import AndroidCameraPreview from './AndroidCameraPreview';
import IosCameraPreview from './IosCameraPreview';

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

  test('is replaced after 2, 4 and 8 s while it cannot be configured', async () => {
    nativeCamera.configurationError = new Error('Camera is disabled');
    await renderPreview(Preview);
    const sessionCounts = [];

    for (let timeMs = 0; timeMs < 14_000; timeMs += 2000) {
      await advanceTime(2000);
      sessionCounts.push(nativeCamera.sessions.length);
    }

    expect(sessionCounts).toEqual([2, 2, 3, 3, 3, 3, 4]);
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
