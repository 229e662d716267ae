import {useRef, useState} from 'react';
import {Platform, StyleSheet} from 'react-native';
import MapView, {UrlTile, type Details} from 'react-native-maps';
import {useReducedMotion} from 'react-native-reanimated';
import {TRANSITION_MS} from '../../../assets/tokens';
import {MAX_ZOOM} from '../../../domain/map/worldCamera';
import {useControlledCamera} from '../../../utils/useControlledCamera';
import type {MapSurfaceProps} from '../../interfaces/mapSurface';
import {canLoadTile, getTileUrlTemplate, TILE_SIZE_PX} from './mapboxTiles';
import NativeMarker from './NativeMarker';
import {toCamera, toRegion} from './region';

type MapboxMapProps = MapSurfaceProps & {accessToken: string};

/** Mapbox raster tiles in place of the base map of Apple Maps or Google Maps. */
const MapboxMap = (props: MapboxMapProps) => {
  const {accessToken, size, camera, markers, isDark, onTileError} = props;
  const isInteractive = props.onCameraChange !== undefined;
  const urlTemplate = getTileUrlTemplate(accessToken, isDark);
  const animationMs = useReducedMotion() ? 0 : TRANSITION_MS;
  const map = useRef<MapView>(null);
  const [initialCamera] = useState(camera);

  // Apple Maps never sets `isGesture`, so a touch since the last animation counts as a gesture.
  const wasTouched = useRef(false);
  const recordTouch = () => {
    wasTouched.current = true;
  };
  const isUserMovement = ({isGesture}: Details) =>
    isGesture || wasTouched.current;

  const animateToCamera = () => {
    wasTouched.current = false;
    map.current?.animateToRegion(toRegion(camera, size.width), animationMs);
  };
  const {beginGesture, endGesture} = useControlledCamera(
    props,
    animateToCamera,
  );

  const handleMapReady = async () => {
    // Android drops the commands that arrive before the map is ready.
    if (camera !== initialCamera) {
      animateToCamera();
    }
    if (!(await canLoadTile(urlTemplate, camera.center))) {
      onTileError?.();
    }
  };

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={toRegion(initialCamera, size.width)}
      mapType={Platform.OS === 'android' ? 'none' : 'standard'}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      maxZoomLevel={MAX_ZOOM}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={handleMapReady}
      onTouchStart={recordTouch}
      onTouchMove={recordTouch}
      onRegionChangeStart={(_region, details) => {
        if (isUserMovement(details)) {
          beginGesture();
        }
      }}
      onRegionChangeComplete={(region, details) => {
        if (isUserMovement(details)) {
          endGesture(toCamera(region, size.width));
        }
      }}>
      <UrlTile
        urlTemplate={urlTemplate}
        tileSize={TILE_SIZE_PX}
        shouldReplaceMapContent
      />
      {markers.map(marker => (
        <NativeMarker key={marker.key} marker={marker} />
      ))}
    </MapView>
  );
};

export default MapboxMap;
