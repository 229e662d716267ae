import {G, Text} from 'react-native-svg';
import {getMapColors} from '../../assets/colors/mapColors';
import {FONT_FAMILY} from '../../assets/tokens';
import {useFontScale} from '../../context/useFontScale';
import {drawMapLabels} from '../../domain/map/mapDrawing';
import type {MapLabel} from '../../domain/map/mapLabel';
import type {Coordinates} from '../../models/coordinates';
import type {OutlineLayerProps} from './OutlineShapes';

const FONT_SIZE = 11;
const MAX_FONT_SCALE = 1.5;
/** From the middle of a line of text down to its baseline. */
const BASELINE_OFFSET_EM = 0.35;

type OutlineLabelsProps = OutlineLayerProps & {markerPositions: Coordinates[]};

const OutlineLabels = ({
  tiles,
  camera,
  size,
  isDark,
  markerPositions,
}: OutlineLabelsProps) => {
  const colors = getMapColors(isDark);
  const fontSize = FONT_SIZE * Math.min(useFontScale(), MAX_FONT_SCALE);
  const {streetLabels, numberLabels} = drawMapLabels(
    tiles,
    camera,
    size,
    fontSize,
    markerPositions,
  );

  const renderLabel = ({text, x, y, angleDeg}: MapLabel, index: number) => (
    <Text
      key={index}
      x={x}
      y={y + fontSize * BASELINE_OFFSET_EM}
      transform={angleDeg === 0 ? undefined : `rotate(${angleDeg} ${x} ${y})`}>
      {text}
    </Text>
  );

  return (
    <G
      fontFamily={FONT_FAMILY}
      fontSize={fontSize}
      fontWeight="600"
      textAnchor="middle">
      {/* react-native-svg has no paint-order, so the halo is a copy beneath. */}
      <G
        fill="none"
        stroke={colors.road}
        strokeWidth={3}
        strokeLinejoin="round">
        {streetLabels.map(renderLabel)}
      </G>
      <G fill={colors.streetName}>{streetLabels.map(renderLabel)}</G>
      <G fill={colors.houseNumber}>{numberLabels.map(renderLabel)}</G>
    </G>
  );
};

export default OutlineLabels;
