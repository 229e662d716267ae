import {useEffect, useState} from 'react';
import {useServices} from '../../context/ServicesContext';
import {useObservable} from '../../utils/useObservable';
import OutlineMap from './OutlineMap';

/** Chooses the phone's map while its tiles can load, and OutlineMap otherwise. */
export const useMapSurface = () => {
  const services = useServices();
  const isOnline = useObservable(services.isOnline);
  const [hasTileError, setHasTileError] = useState(false);

  useEffect(() => setHasTileError(false), [isOnline]);

  const MapboxSurface =
    isOnline && !hasTileError ? services.MapSurface : undefined;
  return {
    Surface: MapboxSurface ?? OutlineMap,
    isMapbox: MapboxSurface !== undefined,
    isOnline,
    hasTileError,
    reportTileError: () => setHasTileError(true),
    retryTiles: () => setHasTileError(false),
  };
};

export type MapSurfaceState = ReturnType<typeof useMapSurface>;
