import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import {getMapColors} from '../../assets/colors/mapColors';
import type {MapSize} from '../../domain/map/worldCamera';

const GRID_SPACING = 32;

type MapBackgroundProps = {size: MapSize; isDark: boolean};

/** The grid that shows where there is no map data. */
const MapBackground = ({size: {width, height}, isDark}: MapBackgroundProps) => {
  const colors = getMapColors(isDark);
  let gridPath = '';
  for (let x = GRID_SPACING; x < width; x += GRID_SPACING) {
    gridPath += `M${x} 0V${height}`;
  }
  for (let y = GRID_SPACING; y < height; y += GRID_SPACING) {
    gridPath += `M0 ${y}H${width}`;
  }

  return (
    <Svg width={width} height={height} style={styles.background} aria-hidden>
      <Rect width={width} height={height} fill={colors.background} />
      <Path d={gridPath} stroke={colors.grid} />
    </Svg>
  );
};

const styles = StyleSheet.create({
  background: {position: 'absolute', pointerEvents: 'none'},
});

export default memo(MapBackground);
