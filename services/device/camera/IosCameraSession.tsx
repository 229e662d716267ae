import {useImperativeHandle, useRef} from 'react';
import type {CameraDevice, CameraRef} from 'react-native-vision-camera';
import type {CameraPreviewProps} from '../../interfaces/arCamera';
import CameraSession from './CameraSession';
import {saveStill} from './saveStill';
import {useDepthSamples} from './useDepthSamples';
import type {useSessionStatus} from './useSessionStatus';
import {useVideoFrames} from './useVideoFrames';

type IosCameraSessionProps = CameraPreviewProps & {
  session: ReturnType<typeof useSessionStatus>;
  device: CameraDevice;
};

/**
 * Creates the outputs of one session. AVFoundation can abort the app when it frees
 * a session whose former output is attached to another.
 */
const IosCameraSession = ({
  ref,
  onDepthSamples,
  ...sessionProps
}: IosCameraSessionProps) => {
  const cameraRef = useRef<CameraRef>(null);
  const {frameOutput, focalLengthRatio, captureFrame} = useVideoFrames();
  const depthOutput = useDepthSamples(focalLengthRatio, onDepthSamples);
  const hasDepth = sessionProps.device.type === 'lidar-depth';

  useImperativeHandle(ref, () => ({
    takeStill: async () => saveStill(await captureFrame()),
  }));

  return (
    <CameraSession
      {...sessionProps}
      cameraRef={cameraRef}
      outputs={hasDepth ? [frameOutput, depthOutput] : [frameOutput]}
      focalLengthRatio={focalLengthRatio}
    />
  );
};

export default IosCameraSession;
