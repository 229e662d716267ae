import {useEffect, useState, type RefObject} from 'react';
import {Image, Platform} from 'react-native';
import type {CameraHandle} from '../../../services/interfaces/arCamera';

/** The Gaussian's standard deviation, as in CSS `blur()`. */
const BLUR_SIGMA_DP = 12;

type BlurredStill =
  | {status: 'none' | 'failed'}
  | {status: 'ok'; uri: string; blurRadius: number};

const getBlurRadius = async (
  uri: string,
  viewHeight: number,
): Promise<number> => {
  switch (Platform.OS) {
    case 'ios':
      // The standard deviation is half of `blurRadius`, in pixels of the image.
      return (
        (2 * BLUR_SIGMA_DP * (await Image.getSize(uri)).height) / viewHeight
      );
    case 'android':
      // Two passes of a box filter that is `blurRadius` dp wide.
      return Math.sqrt(6) * BLUR_SIGMA_DP;
    default:
      return BLUR_SIGMA_DP;
  }
};

/** Takes one still while `isNeeded`. Neither platform can blur the live preview. */
export const useBlurredStill = (
  camera: RefObject<CameraHandle | null>,
  isCameraRunning: boolean,
  isNeeded: boolean,
  viewHeight: number,
): BlurredStill => {
  const [still, setStill] = useState<BlurredStill>({status: 'none'});
  if (!isNeeded && still.status !== 'none') {
    setStill({status: 'none'});
  }
  const shouldTakeStill =
    isNeeded && isCameraRunning && still.status === 'none';

  useEffect(() => {
    if (shouldTakeStill) {
      camera.current
        ?.takeStill()
        .then(async uri =>
          setStill({
            status: 'ok',
            uri,
            blurRadius: await getBlurRadius(uri, viewHeight),
          }),
        )
        .catch(() => setStill({status: 'failed'}));
    }
  }, [camera, shouldTakeStill, viewHeight]);

  return still;
};
