import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type TextInput} from 'react-native';
import {MIN_TOUCH_SIZE, radii} from '../../assets/tokens';
import {useTheme} from '../../context/ThemeContext';
import {useIsLargeText} from '../../context/useFontScale';
import AppText from '../Reusable/AppText';
import AppTextInput from '../Reusable/AppTextInput';
import ErrorText from './ErrorText';

type CountedTextFieldProps = {
  /** The accessible name. */
  label: string;
  placeholder: string;
  value: string;
  /** In code points. A longer text shows an error; truncating it would lose part of a paste. */
  maxLength: number;
  /** The field takes the focus when this becomes true. */
  shouldFocus?: boolean;
  /** Two lines high, not three to six. */
  isCompact?: boolean;
  onChangeText(text: string): void;
};

const CountedTextField = ({
  label,
  maxLength,
  shouldFocus,
  isCompact,
  ...inputProps
}: CountedTextFieldProps) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const isLargeText = useIsLargeText();
  const [isFocused, setIsFocused] = useState(false);
  const length = [...inputProps.value].length;
  const isTooLong = length > maxLength;
  const validBorderColor = isFocused ? colors.accent : colors.border;
  const input = useRef<TextInput>(null);

  useEffect(() => {
    if (shouldFocus) {
      input.current?.focus();
    }
  }, [shouldFocus]);

  return (
    <View style={styles.container}>
      <View
        style={[
          styles.field,
          {
            backgroundColor: colors.background,
            borderColor: isTooLong ? colors.error : validBorderColor,
          },
        ]}>
        <AppTextInput
          ref={input}
          aria-label={label}
          multiline
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            isCompact && styles.compactInput,
            isLargeText && styles.largeTextInput,
          ]}
          {...inputProps}
        />
        <AppText
          variant={length >= maxLength ? 'captionStrong' : 'caption'}
          color={isTooLong ? colors.error : colors.textMuted}
          isNumeric
          style={styles.counter}>
          {`${length} / ${maxLength}`}
        </AppText>
      </View>
      {isTooLong && <ErrorText message={t('saved.tooLong', {maxLength})} />}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {gap: 6},
  field: {
    gap: 4,
    paddingHorizontal: 14,
    paddingTop: 12,
    paddingBottom: 8,
    borderRadius: radii.button,
    borderWidth: 1.5,
  },
  // The maximum keeps the save button above the keyboard on a 568 dp screen.
  input: {minHeight: 64, maxHeight: 120, textAlignVertical: 'top'},
  compactInput: {minHeight: MIN_TOUCH_SIZE, maxHeight: MIN_TOUCH_SIZE},
  // Two whole lines at the largest size.
  largeTextInput: {maxHeight: 142},
  counter: {alignSelf: 'flex-end'},
});

export default CountedTextField;
