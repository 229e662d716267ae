import MapPinIcon from 'lucide-static/icons/map-pin.svg';
import {StyleSheet, View} from 'react-native';
import {brandColors, cameraColors} from '../../assets/colors/colors';
import {getPlateMetrics} from '../../domain/labels/plateMetrics';
import AppText from './AppText';
import Icon from './Icon';

const {plate, onPlate, lowConfidencePlate, highlight, onHighlight} =
  brandColors;

const VARIANT_COLORS = {
  standard: {fill: plate, stroke: onPlate, border: plate},
  target: {fill: onPlate, stroke: plate, border: cameraColors.accent},
  lowConfidence: {
    fill: lowConfidencePlate,
    stroke: onPlate,
    border: lowConfidencePlate,
  },
  highlight: {fill: highlight, stroke: onHighlight, border: highlight},
};

export type PlateVariant = keyof typeof VARIANT_COLORS;

type NumberPlateProps = {
  /** From `getPlateText`. An empty text shows a pin. */
  text: string;
  height?: number;
  variant?: PlateVariant;
};

/** Its size is exactly `getPlateMetrics(text, height)`, whatever the system's text size. */
const NumberPlate = ({
  text,
  height = 44,
  variant = 'standard',
}: NumberPlateProps) => {
  const {fill, stroke, border} = VARIANT_COLORS[variant];
  const {width, fontSize} = getPlateMetrics(text, height);
  const keylineWidth = Math.max(1.5, height * 0.04);
  const borderWidth = variant === 'target' ? height * 0.07 : 0;
  const borderRadius = height * 0.22 + borderWidth;

  return (
    <View
      testID="number-plate"
      style={{
        width,
        height,
        borderRadius,
        borderWidth,
        padding: keylineWidth * 1.2,
        backgroundColor: fill,
        borderColor: border,
      }}>
      <View
        style={[
          styles.keyline,
          {
            borderWidth: keylineWidth,
            borderColor: stroke,
            borderRadius: height * 0.17,
          },
        ]}>
        {text === '' ? (
          <Icon source={MapPinIcon} size={fontSize} color={stroke} />
        ) : (
          <AppText
            variant="title"
            color={stroke}
            isCentered
            maxFontSizeMultiplier={1}
            style={[
              styles.text,
              {width, fontSize, lineHeight: fontSize * 1.2},
            ]}>
            {text}
          </AppText>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  keyline: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  text: {flexShrink: 0, includeFontPadding: false},
});

export default NumberPlate;
