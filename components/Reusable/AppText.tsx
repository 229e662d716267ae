import {StyleSheet, Text, type TextProps} from 'react-native';
import {FONT_FAMILY, typography} from '../../assets/tokens';
import {useTheme} from '../../context/ThemeContext';
import {useMaxFontScale} from './useMaxFontScale';

type AppTextProps = TextProps & {
  variant?: keyof typeof typography;
  /** Defaults to the theme's text colour. */
  color?: string;
  isMuted?: boolean;
  isCentered?: boolean;
  /** Tabular figures, for a number that changes. */
  isNumeric?: boolean;
};

const AppText = ({
  variant = 'body',
  color,
  isMuted,
  isCentered,
  isNumeric,
  style,
  ...textProps
}: AppTextProps) => {
  const {colors} = useTheme();
  const {maxScale, ...font} = typography[variant];
  const maxFontScale = useMaxFontScale(maxScale);
  const themeColor = isMuted ? colors.textMuted : colors.text;

  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      style={[
        styles.text,
        font,
        {color: color ?? themeColor},
        isCentered && styles.centered,
        isNumeric && styles.numeric,
        style,
      ]}
      {...textProps}
    />
  );
};

const styles = StyleSheet.create({
  text: {fontFamily: FONT_FAMILY, flexShrink: 1, minWidth: 0},
  centered: {textAlign: 'center'},
  numeric: {fontVariant: ['tabular-nums']},
});

export default AppText;
