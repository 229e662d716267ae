import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {useTheme} from '../../context/ThemeContext';
import NumberPlate, {type PlateVariant} from '../Reusable/NumberPlate';

export const CANVAS_SIZE = {width: 330, height: 264};

/** In canvas units. */
export type IllustrationPlate = {
  text: string;
  centerX: number;
  top: number;
  height: number;
  variant?: PlateVariant;
};

export type IllustrationProps = {width?: number};

type IllustrationCanvasProps = IllustrationProps & {
  plates: IllustrationPlate[];
  /** SVG elements, in canvas units. */
  children: ReactNode;
};

/** A decorative drawing on a tinted disc, with number plates over it. */
const IllustrationCanvas = ({
  width = 230,
  plates,
  children,
}: IllustrationCanvasProps) => {
  const {colors} = useTheme();
  const scale = width / CANVAS_SIZE.width;

  return (
    <View aria-hidden style={[styles.canvas, {width}]}>
      <Svg
        width={width}
        height={CANVAS_SIZE.height * scale}
        viewBox={`0 0 ${CANVAS_SIZE.width} ${CANVAS_SIZE.height}`}>
        <Circle cx={165} cy={144} r={118} fill={colors.accentTint} />
        {children}
      </Svg>
      {plates.map(({text, centerX, top, height, variant}) => (
        <View
          key={text}
          style={[
            styles.plate,
            {width, left: centerX * scale - width / 2, top: top * scale},
          ]}>
          <NumberPlate text={text} height={height * scale} variant={variant} />
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  canvas: {overflow: 'hidden'},
  plate: {position: 'absolute', alignItems: 'center'},
});

export default IllustrationCanvas;
