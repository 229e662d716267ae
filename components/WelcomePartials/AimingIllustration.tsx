import {Circle, G, Path, Rect} from 'react-native-svg';
import {brandColors} from '../../assets/colors/colors';
import IllustrationCanvas, {
  type IllustrationPlate,
  type IllustrationProps,
} from './IllustrationCanvas';
import {useIllustrationColors} from './useIllustrationColors';

const PLATES: IllustrationPlate[] = [
  {text: '17', centerX: 165, top: 2, height: 78, variant: 'target'},
];

const WINDOWS = [
  {x: 36, y: 153},
  {x: 66, y: 153},
  {x: 117, y: 126},
  {x: 193, y: 126},
  {x: 246, y: 145},
  {x: 276, y: 145},
];

/** Three houses, with the reticle on the middle door and its plate above. */
const AimingIllustration = ({width}: IllustrationProps) => {
  const colors = useIllustrationColors();

  return (
    <IllustrationCanvas width={width} plates={PLATES}>
      <Path
        d="M18 246V136L62 101L106 136V246ZM224 246V127L268 92L312 127V246Z"
        fill={colors.distantWall}
      />
      <Path d="M99 246V108L165 60L231 108V246Z" fill={colors.wall} />
      {WINDOWS.map(({x, y}) => (
        <Rect
          key={x}
          x={x}
          y={y}
          width={20}
          height={27}
          rx={4}
          fill={colors.window}
        />
      ))}
      <Path d="M146 246V196a19 19 0 0 1 38 0V246Z" fill={colors.door} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path
          d="M89 115L165 60L241 115"
          stroke={colors.outline}
          strokeWidth={10}
        />
        <Path d="M5 246H325" stroke={colors.outline} strokeWidth={7} />
        <Path
          d="M124 181v-8a9 9 0 0 1 9-9h8M189 164h8a9 9 0 0 1 9 9v8M206 217v8a9 9 0 0 1-9 9h-8M141 234h-8a9 9 0 0 1-9-9v-8"
          stroke={brandColors.highlight}
          strokeWidth={4.5}
        />
        <Path d="M165 78V92" stroke={brandColors.onPlate} strokeWidth={2} />
      </G>
      <Circle cx={165} cy={94} r={4.5} fill={brandColors.onPlate} />
    </IllustrationCanvas>
  );
};

export default AimingIllustration;
