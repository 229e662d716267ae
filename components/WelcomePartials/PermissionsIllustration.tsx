import {Circle, G, Path, Rect} from 'react-native-svg';
import {brandColors} from '../../assets/colors/colors';
import IllustrationCanvas, {
  type IllustrationPlate,
  type IllustrationProps,
} from './IllustrationCanvas';
import {useIllustrationColors} from './useIllustrationColors';

const PLATES: IllustrationPlate[] = [
  {text: '17', centerX: 165, top: 62, height: 54, variant: 'target'},
];

/** A phone that shows a house, between a camera and a location pin. */
const PermissionsIllustration = ({width}: IllustrationProps) => {
  const colors = useIllustrationColors();
  const phone = {x: 104, y: 22, width: 122, height: 228, rx: 22};

  return (
    <IllustrationCanvas width={width} plates={PLATES}>
      <Rect {...phone} fill={colors.distantWall} />
      <Path d="M120 248V158L165 124L210 158V248Z" fill={colors.wall} />
      <G fill={colors.window}>
        <Rect x={133} y={166} width={16} height={21} rx={3} />
        <Rect x={181} y={166} width={16} height={21} rx={3} />
      </G>
      <Path d="M151 248V214a14 14 0 0 1 28 0V248Z" fill={colors.door} />
      <G
        fill="none"
        stroke={colors.outline}
        strokeWidth={8}
        strokeLinecap="round">
        <Rect {...phone} />
        <Path d="M154 39H176" />
      </G>
      <Circle cx={62} cy={108} r={34} fill={colors.wall} />
      <Circle cx={268} cy={168} r={34} fill={brandColors.highlight} />
      <G fill="none" strokeWidth={4} strokeLinejoin="round">
        <G stroke={brandColors.onPlate}>
          <Path d="M48 98h5l4-6H67l4 6h5a4 4 0 0 1 4 4v16a4 4 0 0 1-4 4H48a4 4 0 0 1-4-4V102a4 4 0 0 1 4-4Z" />
          <Circle cx={62} cy={109} r={6} />
        </G>
        <G stroke={brandColors.onHighlight}>
          <Path d="M268 186c-8-7-14-14-14-22a14 14 0 0 1 28 0c0 8-6 15-14 22Z" />
          <Circle cx={268} cy={164} r={5} />
        </G>
      </G>
    </IllustrationCanvas>
  );
};

export default PermissionsIllustration;
