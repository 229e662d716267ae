import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {SharedValue} from 'react-native-reanimated';
import {useTheme} from '../../context/ThemeContext';
import type {Coordinates} from '../../models/coordinates';
import type {Orientation} from '../../models/sensors';
import MapboxWordmark from './MapboxWordmark';
import MiniMapDestination from './MiniMapDestination';
import {useMapSurface} from './useMapSurface';
import {useMiniMapMarkers} from './useMiniMapMarkers';
import {useUserMarker} from './useUserMarker';

const MINI_MAP_ZOOM = 17.5;

type MiniMapContentProps = {
  sideLength: number;
  position: Coordinates;
  orientation: SharedValue<Orientation | null>;
};

const MiniMapContent = ({
  sideLength,
  position,
  orientation,
}: MiniMapContentProps) => {
  const {isDark} = useTheme();
  const {Surface, isMapbox, reportTileError} = useMapSurface();
  const size = useMemo(
    () => ({width: sideLength, height: sideLength}),
    [sideLength],
  );
  const camera = useMemo(
    () => ({center: position, zoom: MINI_MAP_ZOOM}),
    [position],
  );
  const userMarkers = useUserMarker(position, orientation);
  const itemMarkers = useMiniMapMarkers(camera, size);

  return (
    <>
      <Surface
        size={size}
        camera={camera}
        markers={[...userMarkers, ...itemMarkers]}
        isDark={isDark}
        onTileError={reportTileError}
      />
      {isMapbox && (
        <View style={styles.attribution}>
          <MapboxWordmark isCompact />
        </View>
      )}
      <MiniMapDestination camera={camera} sideLength={sideLength} />
    </>
  );
};

const styles = StyleSheet.create({
  // The platform's own logo takes the bottom edge.
  attribution: {position: 'absolute', top: 2, alignSelf: 'center'},
});

export default MiniMapContent;
