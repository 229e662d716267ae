import type {Ref} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {FONT_FAMILY, typography} from '../../assets/tokens';
import {useTheme} from '../../context/ThemeContext';
import {useMaxFontScale} from './useMaxFontScale';

export type AppTextInputProps = TextInputProps & {ref?: Ref<TextInput>};

/** A borderless input in the theme's font and colours. Its parent draws the focus ring. */
const AppTextInput = ({style, ...inputProps}: AppTextInputProps) => {
  const {colors, isDark} = useTheme();
  const maxFontScale = useMaxFontScale(typography.body.maxScale);

  return (
    <TextInput
      cursorColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={maxFontScale}
      placeholderTextColor={colors.textMuted}
      style={[styles.input, {color: colors.text}, style]}
      {...inputProps}
    />
  );
};

const styles = StyleSheet.create({
  input: {
    fontFamily: FONT_FAMILY,
    fontSize: typography.body.fontSize,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});

export default AppTextInput;
