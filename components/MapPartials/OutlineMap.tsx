import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {useCachedTiles} from '../../context/useCachedTiles';
import {addMargin} from '../../domain/map/mapCamera';
import {getDrawnTileKeys} from '../../domain/map/mapDrawing';
import type {MapSurfaceProps} from '../../services/interfaces/mapSurface';
import {useStableArray} from '../../utils/useStableArray';
import MapBackground from './MapBackground';
import OutlineCanvas from './OutlineCanvas';
import OutlineMarker from './OutlineMarker';
import {CAMERA_HYSTERESIS, useCameraHysteresis} from './useCameraHysteresis';
import {useOutlineCamera} from './useOutlineCamera';

/** Drawn beyond each edge for a drag to reveal. Android holds the canvas in one bitmap. */
const GESTURE_MARGIN = 128;

/** The app's own map, drawn from the cached tiles. It never uses the network. */
const OutlineMap = (props: MapSurfaceProps) => {
  const {size, camera, markers, isDark, onCameraChange} = props;
  const isInteractive = onCameraChange !== undefined;
  const {animatedCamera, gesture} = useOutlineCamera(props);
  const drawnCamera = useCameraHysteresis(camera);
  const canvasSize = useMemo(
    () => addMargin(size, isInteractive ? GESTURE_MARGIN : CAMERA_HYSTERESIS),
    [size, isInteractive],
  );
  const tiles = useCachedTiles(
    useMemo(
      () => getDrawnTileKeys(drawnCamera, canvasSize),
      [drawnCamera, canvasSize],
    ),
  );
  const markerPositions = useStableArray(
    markers.filter(({button}) => button).map(({position}) => position),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.map} collapsable={false}>
        <MapBackground size={size} isDark={isDark} />
        {/* A new view for each camera: its drawing and its transform change in one frame. */}
        <OutlineCanvas
          key={JSON.stringify(drawnCamera)}
          tiles={tiles}
          camera={drawnCamera}
          animatedCamera={animatedCamera}
          size={canvasSize}
          isDark={isDark}
          hasLabels={isInteractive}
          markerPositions={markerPositions}
        />
        {markers.map(marker => (
          <OutlineMarker
            key={marker.key}
            marker={marker}
            animatedCamera={animatedCamera}
            mapSize={size}
          />
        ))}
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  map: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});

export default OutlineMap;
