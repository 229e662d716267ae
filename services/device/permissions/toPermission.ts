import type {PermissionStatus} from 'react-native-permissions';
import type {CameraPermission} from '../../interfaces/permissions';

/** `limited` does not occur for the camera or location, and `unavailable` cannot be requested. */
export const toPermission = (status: PermissionStatus): CameraPermission =>
  status === 'granted' || status === 'denied' ? status : 'blocked';
