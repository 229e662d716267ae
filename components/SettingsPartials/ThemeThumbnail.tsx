import {useId} from 'react';
import Svg, {ClipPath, Defs, G, Path, Rect} from 'react-native-svg';
import {
  brandColors,
  darkColors,
  lightColors,
  type ThemeColors,
} from '../../assets/colors/colors';
import type {Settings} from '../../models/settings';

const ROW_OFFSETS = [34, 54, 74];

const renderScreen = (colors: ThemeColors) => (
  <>
    <Rect width={72} height={96} fill={colors.background} />
    {ROW_OFFSETS.map(y => (
      <G key={y}>
        <Rect
          x={7}
          y={y}
          width={58}
          height={16}
          rx={5}
          fill={colors.surface}
          stroke={colors.border}
        />
        <Rect
          x={12}
          y={y + 4}
          width={10}
          height={8}
          rx={2}
          fill={colors.accent}
        />
        <Rect
          x={26}
          y={y + 6}
          width={32}
          height={4}
          rx={2}
          fill={colors.textMuted}
        />
      </G>
    ))}
  </>
);

type ThemeThumbnailProps = {appearance: Settings['appearance']};

const ThemeThumbnail = ({appearance}: ThemeThumbnailProps) => {
  const clipId = useId();

  return (
    <Svg width={72} height={96}>
      <Defs>
        <ClipPath id={clipId}>
          <Rect x={36} width={36} height={96} />
        </ClipPath>
      </Defs>
      {renderScreen(appearance === 'dark' ? darkColors : lightColors)}
      {appearance === 'system' && (
        <G clipPath={`url(#${clipId})`}>{renderScreen(darkColors)}</G>
      )}
      <Path d="M0 0H72V22Q36 32 0 22Z" fill={brandColors.headerStart} />
    </Svg>
  );
};

export default ThemeThumbnail;
