/** `denied` can still be requested; `blocked` changes only in the system settings. */
export type CameraPermission = 'granted' | 'denied' | 'blocked';

export type LocationPermission =
  | CameraPermission
  | 'approximate'
  | 'servicesOff';

export type Permissions = {
  checkCamera(): Promise<CameraPermission>;
  requestCamera(): Promise<CameraPermission>;
  checkLocation(): Promise<LocationPermission>;
  /** Requests precise location, also as an upgrade from `approximate`. */
  requestLocation(): Promise<LocationPermission>;
  openAppSettings(): Promise<void>;
  /** Opens the page nearest to the device-wide location switch. */
  openLocationSettings(): Promise<void>;
};
