import {useImperativeHandle, useRef} from 'react';
import type {CameraRef} from 'react-native-vision-camera';
import {DEFAULT_FOCAL_LENGTH_RATIO} from '../../../domain/geo/projection';
import type {CameraPreviewProps} from '../../interfaces/arCamera';
import CameraSession from './CameraSession';
import {saveStill} from './saveStill';
import {useBackCameras} from './useBackCameras';
import {useSessionStatus} from './useSessionStatus';

/** On Android, VisionCamera provides neither the field of view nor usable depth. */
const AndroidCameraPreview = ({
  ref,
  isActive,
  isTorchOn,
  onStateChange,
}: CameraPreviewProps) => {
  const cameraRef = useRef<CameraRef>(null);
  const cameras = useBackCameras(onStateChange);
  const session = useSessionStatus(isActive);

  useImperativeHandle(ref, () => ({
    takeStill: async () => {
      if (!cameraRef.current) {
        throw new Error('takeStill requires a mounted camera');
      }
      return saveStill(await cameraRef.current.takeSnapshot());
    },
  }));

  if (!cameras) {
    return null;
  }
  return (
    <CameraSession
      key={session.restartCount}
      cameraRef={cameraRef}
      session={session}
      device={cameras.standard}
      focalLengthRatio={DEFAULT_FOCAL_LENGTH_RATIO}
      isActive={isActive}
      isTorchOn={isTorchOn}
      onStateChange={onStateChange}
    />
  );
};

export default AndroidCameraPreview;
