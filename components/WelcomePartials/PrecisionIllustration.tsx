import {Circle, Ellipse, G, Path, Rect} from 'react-native-svg';
import {brandColors} from '../../assets/colors/colors';
import {useTheme} from '../../context/ThemeContext';
import IllustrationCanvas, {
  type IllustrationPlate,
  type IllustrationProps,
} from './IllustrationCanvas';
import {useIllustrationColors} from './useIllustrationColors';

const PLATES: IllustrationPlate[] = [
  {text: '15', centerX: 71, top: 44, height: 40, variant: 'lowConfidence'},
  {text: '17', centerX: 165, top: 28, height: 56},
  {text: '19', centerX: 259, top: 44, height: 40, variant: 'lowConfidence'},
];

/** A GPS position whose accuracy circle spans three houses. */
const PrecisionIllustration = ({width}: IllustrationProps) => {
  const {accent} = useTheme().colors;
  const colors = useIllustrationColors();

  return (
    <IllustrationCanvas width={width} plates={PLATES}>
      {PLATES.map(({centerX, variant}) => (
        <G key={centerX} transform={`translate(${centerX} 0)`}>
          <Path
            d="M-43 192V122L0 90L43 122V192Z"
            fill={
              variant === 'lowConfidence' ? colors.distantWall : colors.wall
            }
          />
          <G fill={colors.window}>
            <Rect x={-31} y={128} width={15} height={20} rx={3} />
            <Rect x={16} y={128} width={15} height={20} rx={3} />
          </G>
          <Path d="M-11 192V164a11 11 0 0 1 22 0V192Z" fill={colors.door} />
        </G>
      ))}
      <Ellipse
        cx={165}
        cy={232}
        rx={124}
        ry={28}
        fill={accent}
        fillOpacity={0.14}
        stroke={accent}
        strokeWidth={2.5}
        strokeDasharray="2 8"
        strokeLinecap="round"
      />
      <Path
        d="M165 236L112 192H218Z"
        fill={brandColors.highlight}
        fillOpacity={0.85}
      />
      <Path
        d="M14 192H316"
        stroke={colors.outline}
        strokeWidth={7}
        strokeLinecap="round"
      />
      <Circle
        cx={165}
        cy={234}
        r={11}
        fill={colors.wall}
        stroke={colors.paper}
        strokeWidth={4}
      />
    </IllustrationCanvas>
  );
};

export default PrecisionIllustration;
