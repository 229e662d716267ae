import {useEffect, useState} from 'react';
import {
  type CameraDevice,
  getAllCameraDevices,
  getDefaultCameraDevice,
} from 'react-native-vision-camera';
import {useLatestCallback} from '../../../utils/useLatestCallback';
import type {CameraState} from '../../interfaces/arCamera';

/** `lidar` is the same wide lens, paired with the LiDAR scanner. */
type BackCameras = {standard: CameraDevice; lidar?: CameraDevice};

/** Null while loading and without a back camera, which `useCameraDevice` does not tell apart. */
export const useBackCameras = (
  onStateChange: (state: CameraState) => void,
): BackCameras | null => {
  const [cameras, setCameras] = useState<BackCameras | null>(null);
  const reportState = useLatestCallback(onStateChange);

  useEffect(() => {
    const loadCameras = async () => {
      const standard = await getDefaultCameraDevice('back').catch(() => null);
      if (!standard) {
        reportState({status: 'failed', reason: 'noCamera'});
        return;
      }
      const lidar = getAllCameraDevices().find(
        device => device.type === 'lidar-depth',
      );
      setCameras({standard, lidar});
    };
    loadCameras();
  }, [reportState]);

  return cameras;
};
