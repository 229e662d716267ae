import Slider from '@react-native-community/slider';
import {StyleSheet, View, type AccessibilityActionEvent} from 'react-native';
import {MIN_TOUCH_SIZE} from '../../assets/tokens';
import {useTheme} from '../../context/ThemeContext';
import {clamp} from '../../domain/clamp';

const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

type ValueSliderProps = {
  /** The accessible name. */
  label: string;
  value: number;
  /** `value` with its unit, for screen readers. */
  valueText: string;
  min: number;
  max: number;
  step: number;
  disabled?: boolean;
  /** Not called for a change of `value`. */
  onChange(value: number): void;
};

const ValueSlider = ({
  label,
  value,
  valueText,
  min,
  max,
  step,
  disabled,
  onChange,
}: ValueSliderProps) => {
  const {colors, isDark} = useTheme();

  // The native sliders report 32-bit floats: 1.6 arrives as 1.600000023841858.
  const reportValue = (nextValue: number) =>
    onChange(clamp(Number(nextValue.toFixed(3)), min, max));

  const handleAccessibilityAction = ({nativeEvent}: AccessibilityActionEvent) =>
    reportValue(
      value + (nativeEvent.actionName === 'increment' ? step : -step),
    );

  // The native sliders announce a percentage, so the wrapper is the accessible element.
  return (
    <View
      accessible
      // `role="slider"` sets no trait on iOS, and VoiceOver could not adjust it.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-disabled={disabled}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={disabled ? undefined : handleAccessibilityAction}>
      <View aria-hidden>
        <Slider
          style={styles.slider}
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={step}
          disabled={disabled}
          tapToSeek
          thumbSize={24}
          onValueChange={reportValue}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.border}
          thumbTintColor={isDark ? colors.text : colors.accent}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({slider: {height: MIN_TOUCH_SIZE}});

export default ValueSlider;
