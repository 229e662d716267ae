import {useState} from 'react';
import {getPositionOffset, type MapCamera} from '../../domain/map/mapCamera';

/** dp. Whatever is computed for the returned camera needs a margin wider than this. */
export const CAMERA_HYSTERESIS = 40;

/** Returns the previous camera until `camera` zooms or moves beyond CAMERA_HYSTERESIS. */
export const useCameraHysteresis = (camera: MapCamera): MapCamera => {
  const [previousCamera, setPreviousCamera] = useState(camera);
  const {x, y} = getPositionOffset(previousCamera, camera.center);

  if (
    camera.zoom !== previousCamera.zoom ||
    Math.hypot(x, y) > CAMERA_HYSTERESIS
  ) {
    setPreviousCamera(camera);
    return camera;
  }
  return previousCamera;
};
