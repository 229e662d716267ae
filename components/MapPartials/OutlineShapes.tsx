import {G, Path} from 'react-native-svg';
import {getMapColors} from '../../assets/colors/mapColors';
import type {MapCamera} from '../../domain/map/mapCamera';
import {drawMapShapes} from '../../domain/map/mapDrawing';
import {MAX_ZOOM, type MapSize} from '../../domain/map/worldCamera';
import type {Tile} from '../../models/tile';

const ROAD_WIDTH_AT_MAX_ZOOM = 62;
/** Less than 2, so that roads stay visible as the map zooms out. */
const ROAD_WIDTH_RATIO_PER_ZOOM = 1.8;
const CASING_WIDTH = 2;
/** Buildings are drawn again this far below, as a fraction of the road width, to suggest walls. */
const WALL_HEIGHT_RATIO = 0.08;

export type OutlineLayerProps = {
  tiles: Tile[];
  camera: MapCamera;
  size: MapSize;
  isDark: boolean;
};

const OutlineShapes = ({tiles, camera, size, isDark}: OutlineLayerProps) => {
  const colors = getMapColors(isDark);
  const shapes = drawMapShapes(tiles, camera, size);
  const roadWidth =
    ROAD_WIDTH_AT_MAX_ZOOM *
    ROAD_WIDTH_RATIO_PER_ZOOM ** (camera.zoom - MAX_ZOOM);
  const serviceWidth = roadWidth / 2;

  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d={shapes.land} fill={colors.land} />
      <Path
        d={shapes.path}
        stroke={colors.path}
        strokeWidth={1.5}
        strokeDasharray="3 5"
      />
      <G stroke={colors.roadCasing}>
        <Path d={shapes.service} strokeWidth={serviceWidth + CASING_WIDTH} />
        <Path d={shapes.road} strokeWidth={roadWidth + CASING_WIDTH} />
      </G>
      <G stroke={colors.road}>
        <Path d={shapes.service} strokeWidth={serviceWidth} />
        <Path d={shapes.road} strokeWidth={roadWidth} />
      </G>
      <Path
        d={shapes.buildings}
        fill={colors.buildingOutline}
        fillRule="evenodd"
        transform={`translate(0 ${roadWidth * WALL_HEIGHT_RATIO})`}
      />
      <Path
        d={shapes.buildings}
        fill={colors.building}
        fillRule="evenodd"
        stroke={colors.buildingOutline}
        strokeWidth={0.75}
      />
    </G>
  );
};

export default OutlineShapes;
