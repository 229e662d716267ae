import {useCallback, useRef, useState} from 'react';
import type {Image} from 'react-native-nitro-image';
import {
  CommonResolutions,
  type Frame,
  HybridFrameConverter,
  useFrameOutput,
} from 'react-native-vision-camera';
import {createSynchronizable, scheduleOnRN} from 'react-native-worklets';
import {DEFAULT_FOCAL_LENGTH_RATIO} from '../../../domain/geo/projection';
import {applyTimeout} from '../../../utils/timeout';

const CAPTURE_TIMEOUT_MS = 3000;

/**
 * On iOS, video frames are the only source of the exact focal length and of a
 * silent still: a photo plays the shutter sound before iOS 18 and in some regions.
 */
export const useVideoFrames = () => {
  const [focalLengthRatio, setFocalLengthRatio] = useState<number | null>(null);
  const [requestCount] = useState(() => createSynchronizable(0));
  const resolvers = useRef<((image: Image) => void)[]>([]);

  const deliverImage = useCallback(
    (image: Image) => resolvers.current.shift()?.(image),
    [],
  );

  const onFrame = useCallback(
    (frame: Frame) => {
      'worklet';
      try {
        if (focalLengthRatio === null && frame.cameraIntrinsicMatrix) {
          const focalLengthPx = frame.cameraIntrinsicMatrix[0];
          const longSidePx = Math.max(frame.width, frame.height);
          scheduleOnRN(setFocalLengthRatio, focalLengthPx / longSidePx);
        }
        if (requestCount.getBlocking() > 0) {
          const image = HybridFrameConverter.convertFrameToImage(frame);
          requestCount.setBlocking(count => count - 1);
          scheduleOnRN(deliverImage, image);
        }
      } finally {
        frame.dispose();
      }
    },
    [deliverImage, focalLengthRatio, requestCount],
  );

  const frameOutput = useFrameOutput({
    // Also selects the 4:3 camera format that the projection assumes.
    targetResolution: CommonResolutions.FHD_4_3,
    pixelFormat: 'yuv',
    enableCameraMatrixDelivery: true,
    // The still then has upright pixels, not an orientation tag.
    enablePhysicalBufferRotation: true,
    onFrame,
    // The default handler logs a warning for each dropped frame.
    onFrameDropped: () => {},
  });

  const captureFrame = (): Promise<Image> =>
    applyTimeout(
      new Promise(resolve => {
        resolvers.current.push(resolve);
        requestCount.setBlocking(count => count + 1);
      }),
      CAPTURE_TIMEOUT_MS,
    );

  return {
    frameOutput,
    focalLengthRatio: focalLengthRatio ?? DEFAULT_FOCAL_LENGTH_RATIO,
    captureFrame,
  };
};
