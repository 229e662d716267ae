/** An upright iOS video frame. */
export const buildVideoFrame = (focalLengthPx = 1344) => ({
  width: 1440,
  height: 1920,
  cameraIntrinsicMatrix: [
    focalLengthPx,
    0,
    0,
    0,
    focalLengthPx,
    0,
    720,
    960,
    1,
  ],
  dispose: jest.fn(),
});

const DEPTH_WIDTH = 320;
const DEPTH_HEIGHT = 240;
/** Core Video pads each row. */
const DEPTH_ROW_STRIDE = 336;

/** An unrotated iOS LiDAR frame. Only its 32-bit conversion has readable data. */
export const buildDepthFrame = (
  getDepthM: (column: number, row: number) => number,
  overrides = {},
) => {
  const depthsM = Float32Array.from(
    {length: DEPTH_ROW_STRIDE * DEPTH_HEIGHT},
    (_, index) =>
      getDepthM(index % DEPTH_ROW_STRIDE, Math.floor(index / DEPTH_ROW_STRIDE)),
  );
  const convertedFrame = {
    width: DEPTH_WIDTH,
    height: DEPTH_HEIGHT,
    bytesPerRow: DEPTH_ROW_STRIDE * 4,
    getDepthData: () => depthsM.buffer,
    dispose: jest.fn(),
  };
  return {
    timestamp: 1000,
    depthDataAccuracy: 'absolute',
    convert: () => convertedFrame,
    dispose: jest.fn(),
    ...overrides,
  };
};
