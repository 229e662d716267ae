import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../../context/ThemeContext';
import {usePosition} from '../../context/usePosition';
import {getExpansionCamera} from '../../domain/map/clusterItems';
import {getPositionAtOffset} from '../../domain/map/mapCamera';
import type {MapSize} from '../../domain/map/worldCamera';
import {isBookmark, type SavedItem} from '../../models/savedItem';
import {useIsAppVisible} from '../../utils/useIsAppVisible';
import {useOrientation} from '../Reusable/useOrientation';
import ClusterList from './ClusterList';
import MapAttribution from './MapAttribution';
import MapBackground from './MapBackground';
import MapControls from './MapControls';
import MapNotice from './MapNotice';
import NoLocationNotice from './NoLocationNotice';
import StatusBarScrim from './StatusBarScrim';
import {useDestinationMarker} from './useDestinationMarker';
import {useItemMarkers} from './useItemMarkers';
import {useMapCamera, type CameraMode} from './useMapCamera';
import {useMapNotices} from './useMapNotices';
import {useMapSurface} from './useMapSurface';
import {useOpenDetail} from './useOpenDetail';
import {useUserMarker} from './useUserMarker';

/** dp below the status bar, where Address Detail does not cover the selected pin. */
const SELECTED_PIN_TOP = 110;

type FullMapProps = {
  size: MapSize;
  cameraMode: CameraMode;
  onCameraModeChange(mode: CameraMode): void;
};

const FullMap = ({size, cameraMode, onCameraModeChange}: FullMapProps) => {
  const {isDark} = useTheme();
  const insets = useSafeAreaInsets();
  const position = usePosition();
  const {orientation, sensorElement} = useOrientation(useIsAppVisible());
  const surface = useMapSurface();
  const control = useMapCamera(cameraMode, onCameraModeChange, position, size);
  const {camera, setCamera} = control;
  const notices = useMapNotices(surface, control, size);
  const {openAddress, openMemo} = useOpenDetail();
  const [listedItems, setListedItems] = useState<SavedItem[] | null>(null);

  const openItem = (item: SavedItem) => {
    setListedItems(null);
    if (isBookmark(item)) {
      const {zoom} = camera;
      const y = size.height / 2 - insets.top - SELECTED_PIN_TOP;
      const center = getPositionAtOffset({center: item, zoom}, {x: 0, y});
      setCamera({center, zoom});
      openAddress(item, item.addressPointId);
    } else {
      openMemo(item.id);
    }
  };

  const expandCluster = (items: SavedItem[]) => {
    const expansionCamera = getExpansionCamera(items, camera.zoom, size);
    setListedItems(expansionCamera ? null : items);
    if (expansionCamera) {
      setCamera(expansionCamera);
    }
  };

  const userMarkers = useUserMarker(position, orientation);
  const destinationMarkers = useDestinationMarker();
  const itemMarkers = useItemMarkers(camera, size, items =>
    items.length === 1 ? openItem(items[0]) : expandCluster(items),
  );

  if (!control.isPositioned && !surface.isMapbox) {
    return (
      <>
        <MapBackground size={size} isDark={isDark} />
        <NoLocationNotice />
      </>
    );
  }
  return (
    <>
      {sensorElement}
      <surface.Surface
        size={size}
        camera={camera}
        markers={[...userMarkers, ...destinationMarkers, ...itemMarkers]}
        isDark={isDark}
        onCameraChange={setCamera}
        onTileError={surface.reportTileError}
      />
      <StatusBarScrim />
      <View style={[styles.overlay, {paddingTop: insets.top}]}>
        <MapNotice notices={notices} />
        <View style={styles.spacer} />
        {listedItems ? (
          <ClusterList
            items={listedItems}
            onItemPress={openItem}
            onClose={() => setListedItems(null)}
          />
        ) : (
          <MapControls
            control={control}
            size={size}
            hasPosition={position !== null}
          />
        )}
        <MapAttribution isMapbox={surface.isMapbox} />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  overlay: {flex: 1, paddingHorizontal: 16, pointerEvents: 'box-none'},
  spacer: {flexGrow: 1, minHeight: 8, pointerEvents: 'none'},
});

export default FullMap;
