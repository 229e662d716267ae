import {useEffect, useRef} from 'react';
import type {MapCamera} from '../domain/map/mapCamera';
import type {MapSurfaceProps} from '../services/interfaces/mapSurface';
import {useLatestCallback} from './useLatestCallback';

/**
 * Implements the `camera` and `onCameraChange` props for a map surface.
 * `moveMap` is not called during a gesture, or for the camera that a gesture reported.
 */
export const useControlledCamera = (
  {camera, onCameraChange}: Pick<MapSurfaceProps, 'camera' | 'onCameraChange'>,
  moveMap: (camera: MapCamera) => void,
) => {
  const shownCamera = useRef(camera);
  const isGestureActive = useRef(false);

  const applyCamera = useLatestCallback((nextCamera: MapCamera) => {
    if (!isGestureActive.current && nextCamera !== shownCamera.current) {
      shownCamera.current = nextCamera;
      moveMap(nextCamera);
    }
  });
  useEffect(() => applyCamera(camera), [applyCamera, camera]);

  const beginGesture = useLatestCallback(() => {
    isGestureActive.current = true;
  });
  const endGesture = useLatestCallback((finalCamera: MapCamera) => {
    isGestureActive.current = false;
    shownCamera.current = finalCamera;
    onCameraChange?.(finalCamera);
  });

  return {beginGesture, endGesture};
};
