import {memo} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {SharedValue} from 'react-native-reanimated';
import ThemeProvider from '../../context/ThemeProvider';
import type {Coordinates} from '../../models/coordinates';
import type {Orientation} from '../../models/sensors';
import {useStoreSelector} from '../../redux/hooks/storeHooks';
import MiniMapContent from './MiniMapContent';
import MiniMapFrame, {MINI_MAP_BORDER_WIDTH} from './MiniMapFrame';
import {MINI_MAP_SIZES} from './miniMapSizes';
import {useLayoutSize} from './useLayoutSize';

/** In less room than this the mini-map is hidden. */
const MIN_SIDE_LENGTH = 60;
/** In a shorter window it shrinks, to keep clear of the plates beside the reticle. */
const FULL_SIZE_WINDOW_HEIGHT = 740;

type MiniMapProps = {
  position: Coordinates;
  orientation: SharedValue<Orientation | null>;
};

/** Fills its parent, and keeps the map in one of the parent's corners. */
const MiniMap = ({position, orientation}: MiniMapProps) => {
  const {size: area, onLayout} = useLayoutSize();
  const sizeSetting = useStoreSelector(state => state.settings.miniMapSize);
  const scale = Math.min(
    1,
    useWindowDimensions().height / FULL_SIZE_WINDOW_HEIGHT,
  );
  const preferredLength = Math.round(MINI_MAP_SIZES[sizeSetting] * scale);
  const sideLength = area
    ? Math.min(preferredLength, area.width, area.height)
    : 0;

  return (
    <View testID="mini-map-area" style={styles.area} onLayout={onLayout}>
      {area && sideLength >= MIN_SIDE_LENGTH && (
        // The map follows the app's theme, not that of the camera panels.
        <ThemeProvider>
          <MiniMapFrame area={area} sideLength={sideLength}>
            <MiniMapContent
              sideLength={sideLength - 2 * MINI_MAP_BORDER_WIDTH}
              position={position}
              orientation={orientation}
            />
          </MiniMapFrame>
        </ThemeProvider>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  area: {position: 'absolute', inset: 0, pointerEvents: 'box-none'},
});

export default memo(MiniMap);
