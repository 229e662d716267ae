import {useImperativeHandle, useRef} from 'react';
import type {CameraRef} from 'react-native-vision-camera';
import type {CameraPreviewProps} from '../../interfaces/arCamera';
import CameraSession from './CameraSession';
import {saveStill} from './saveStill';
import {useBackCameras} from './useBackCameras';
import {useDepthSamples} from './useDepthSamples';
import {useSessionStatus} from './useSessionStatus';
import {useVideoFrames} from './useVideoFrames';

/** A LiDAR session that keeps failing must not cost the user the preview. */
const MAX_LIDAR_RESTART_COUNT = 1;

const IosCameraPreview = ({
  ref,
  isActive,
  isTorchOn,
  onStateChange,
  onDepthSamples,
}: CameraPreviewProps) => {
  const cameraRef = useRef<CameraRef>(null);
  const cameras = useBackCameras(onStateChange);
  const session = useSessionStatus(isActive);
  const {frameOutput, focalLengthRatio, captureFrame} = useVideoFrames();
  const depthOutput = useDepthSamples(focalLengthRatio, onDepthSamples);

  useImperativeHandle(ref, () => ({
    takeStill: async () => saveStill(await captureFrame()),
  }));

  if (!cameras) {
    return null;
  }
  const lidar =
    session.restartCount <= MAX_LIDAR_RESTART_COUNT ? cameras.lidar : undefined;
  return (
    <CameraSession
      cameraRef={cameraRef}
      session={session}
      device={lidar ?? cameras.standard}
      outputs={lidar ? [frameOutput, depthOutput] : [frameOutput]}
      focalLengthRatio={focalLengthRatio}
      isActive={isActive}
      isTorchOn={isTorchOn}
      onStateChange={onStateChange}
    />
  );
};

export default IosCameraPreview;
