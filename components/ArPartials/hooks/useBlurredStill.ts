import {useEffect, useState, type RefObject} from 'react';
import {Image, Platform} from 'react-native';
import type {CameraHandle} from '../../../services/interfaces/arCamera';

const BLUR_RADIUS_DP = 12;

type BlurredStill =
  | {status: 'none' | 'failed'}
  | {status: 'ok'; uri: string; blurRadius: number};

/** Android takes `blurRadius` in dp, and iOS in pixels of the image. */
const getBlurRadius = async (
  uri: string,
  viewHeight: number,
): Promise<number> =>
  Platform.OS === 'ios'
    ? (BLUR_RADIUS_DP * (await Image.getSize(uri)).height) / viewHeight
    : BLUR_RADIUS_DP;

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
