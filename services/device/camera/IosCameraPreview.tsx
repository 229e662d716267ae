import type {CameraPreviewProps} from '../../interfaces/arCamera';
import IosCameraSession from './IosCameraSession';
import {useBackCameras} from './useBackCameras';
import {useSessionStatus} from './useSessionStatus';

/** After more restarts than this, the session uses the standard camera. */
const MAX_LIDAR_RESTART_COUNT = 1;

const IosCameraPreview = (props: CameraPreviewProps) => {
  const cameras = useBackCameras(props.onStateChange);
  const session = useSessionStatus(props.isActive);

  if (!cameras) {
    return null;
  }
  const lidar =
    session.restartCount <= MAX_LIDAR_RESTART_COUNT ? cameras.lidar : undefined;
  return (
    <IosCameraSession
      key={session.restartCount}
      {...props}
      session={session}
      device={lidar ?? cameras.standard}
    />
  );
};

export default IosCameraPreview;
