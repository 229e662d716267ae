import type {Depth} from 'react-native-vision-camera';
import type {DepthSample} from '../../../models/sensors';

/** Odd, so that one sample lies on the camera axis. */
const GRID_SIZE = 17;

/**
 * `depth` is an unrotated `depth-32-bit` frame of the back camera: with the phone
 * upright, its columns run from top to bottom and its rows from right to left.
 */
export const sampleDepthGrid = (
  depth: Depth,
  focalLengthRatio: number,
): DepthSample[] => {
  'worklet';
  const {width, height, bytesPerRow} = depth;
  const depthsM = new Float32Array(depth.getDepthData());
  const rowStride = bytesPerRow / Float32Array.BYTES_PER_ELEMENT;
  const focalLengthPx = focalLengthRatio * width;
  const samples = [];

  for (let rowIndex = 0; rowIndex < GRID_SIZE; rowIndex++) {
    const row = Math.floor(((rowIndex + 0.5) * height) / GRID_SIZE);
    for (let columnIndex = 0; columnIndex < GRID_SIZE; columnIndex++) {
      const column = Math.floor(((columnIndex + 0.5) * width) / GRID_SIZE);
      const depthM = depthsM[row * rowStride + column];
      if (Number.isFinite(depthM) && depthM > 0) {
        samples.push({
          x: ((height / 2 - row) * depthM) / focalLengthPx,
          y: ((width / 2 - column) * depthM) / focalLengthPx,
          z: -depthM,
        });
      }
    }
  }
  return samples;
};
