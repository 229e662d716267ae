import {useMemo, useState} from 'react';
import {clamp} from '../../domain/clamp';
import {
  fitCamera,
  STREET_ZOOM,
  type MapCamera,
} from '../../domain/map/mapCamera';
import {MAX_ZOOM, MIN_ZOOM, type MapSize} from '../../domain/map/worldCamera';
import type {Coordinates} from '../../models/coordinates';
import {useStoreSelector} from '../../redux/hooks/storeHooks';
import {selectAllBookmarks} from '../../redux/slices/bookmarksSlice';
import {selectAllMemos} from '../../redux/slices/memosSlice';

export type CameraMode =
  | {kind: 'following'; zoom: number}
  | {kind: 'fixed'; camera: MapCamera};

export const INITIAL_CAMERA_MODE: CameraMode = {
  kind: 'following',
  zoom: STREET_ZOOM,
};

const WORLD_CAMERA: MapCamera = {center: {lat: 20, lng: 0}, zoom: MIN_ZOOM};

/**
 * The Map tab's camera. It follows the user until they move the map; with no
 * position it shows the saved items.
 */
export const useMapCamera = (
  mode: CameraMode,
  onModeChange: (mode: CameraMode) => void,
  position: Coordinates | null,
  size: MapSize,
) => {
  const bookmarks = useStoreSelector(selectAllBookmarks);
  const memos = useStoreSelector(selectAllMemos);
  const hasItems = bookmarks.length + memos.length > 0;

  // The map stays where it is when the fix is lost.
  const [lastPosition, setLastPosition] = useState(position);
  if (position && position !== lastPosition) {
    setLastPosition(position);
  }
  const isFollowing = mode.kind === 'following' && lastPosition !== null;

  const camera = useMemo(() => {
    if (mode.kind === 'fixed') {
      return mode.camera;
    }
    if (lastPosition) {
      return {center: lastPosition, zoom: mode.zoom};
    }
    return hasItems
      ? fitCamera([...bookmarks, ...memos], size, STREET_ZOOM)
      : WORLD_CAMERA;
  }, [mode, lastPosition, hasItems, bookmarks, memos, size]);

  const setCamera = (nextCamera: MapCamera) =>
    onModeChange({kind: 'fixed', camera: nextCamera});

  return {
    camera,
    isFollowing,
    /** False while there is no position, saved item or gesture to place the map by. */
    isPositioned: camera !== WORLD_CAMERA,
    hasItems,
    setCamera,
    changeZoom: (zoomDelta: number) => {
      const zoom = clamp(
        Math.round(camera.zoom + zoomDelta),
        MIN_ZOOM,
        MAX_ZOOM,
      );
      if (isFollowing) {
        onModeChange({kind: 'following', zoom});
      } else {
        setCamera({center: camera.center, zoom});
      }
    },
    followUser: () => onModeChange(INITIAL_CAMERA_MODE),
    showAllItems: () =>
      setCamera(fitCamera([...bookmarks, ...memos], size, STREET_ZOOM)),
  };
};

export type MapCameraControl = ReturnType<typeof useMapCamera>;
