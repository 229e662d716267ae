import {Circle, G, Path, Rect} from 'react-native-svg';
import {brandColors} from '../../assets/colors/colors';
import {TRIAL_DAYS} from '../../domain/entitlement/access';
import IllustrationCanvas, {
  type IllustrationPlate,
  type IllustrationProps,
} from './IllustrationCanvas';
import {useIllustrationColors} from './useIllustrationColors';

const PLATES: IllustrationPlate[] = [
  {text: String(TRIAL_DAYS), centerX: 165, top: 120, height: 84},
];

const SPARKLE_PATH = 'M0-14Q2-2 14 0Q2 2 0 14Q-2 2-14 0Q-2-2 0-14Z';

/** A calendar page with the trial's length, between a bookmark and a memo. */
const TrialIllustration = ({width}: IllustrationProps) => {
  const colors = useIllustrationColors();

  return (
    <IllustrationCanvas width={width} plates={PLATES}>
      <Rect
        x={87}
        y={56}
        width={156}
        height={172}
        rx={20}
        fill={colors.distantWall}
        transform="rotate(7 165 142)"
      />
      <Rect
        x={87}
        y={56}
        width={156}
        height={170}
        rx={20}
        fill={colors.paper}
      />
      <Path
        d="M87 100V75a20 20 0 0 1 20-20H223a20 20 0 0 1 20 20V100Z"
        fill={colors.wall}
      />
      <Path
        d="M126 42V70M204 42V70"
        stroke={colors.outline}
        strokeWidth={10}
        strokeLinecap="round"
      />
      <Circle cx={62} cy={184} r={31} fill={brandColors.highlight} />
      <Path
        d="M246 106h44a14 14 0 0 1 14 14v20a14 14 0 0 1-14 14H236a4 4 0 0 1-4-4V120a14 14 0 0 1 14-14Z"
        fill={brandColors.memo}
      />
      <G
        fill="none"
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round">
        <Path
          d="M51 170H73V199L62 191L51 199Z"
          stroke={brandColors.onHighlight}
        />
        <Path d="M249 123H287M249 137H274" stroke={brandColors.onMemo} />
      </G>
      <G fill={brandColors.highlight}>
        <Path d={SPARKLE_PATH} transform="translate(52 78)" />
        <Path d={SPARKLE_PATH} transform="translate(278 58) scale(0.7)" />
        <Path d={SPARKLE_PATH} transform="translate(280 212) scale(0.9)" />
      </G>
    </IllustrationCanvas>
  );
};

export default TrialIllustration;
