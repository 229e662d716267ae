import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {brandColors, type ThemeColors} from '../../assets/colors/colors';
import {MIN_TOUCH_SIZE, radii} from '../../assets/tokens';
import {useTheme} from '../../context/ThemeContext';
import AppText from './AppText';
import Icon, {type IconSource} from './Icon';
import Touchable from './Touchable';

const getVariantColors = (colors: ThemeColors) => ({
  primary: {backgroundColor: colors.accent, color: colors.onAccent},
  secondary: {backgroundColor: colors.accentTint, color: colors.accent},
  text: {backgroundColor: 'transparent', color: colors.accent},
  destructive: {backgroundColor: colors.errorTint, color: colors.error},
  onHeader: {
    backgroundColor: brandColors.onHeader,
    color: brandColors.headerEnd,
  },
});

type ButtonProps = {
  label: string;
  onPress(): void;
  variant?: keyof ReturnType<typeof getVariantColors>;
  icon?: IconSource;
  /** A 44 dp pill. */
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isBusy,
  disabled,
  style,
}: ButtonProps) => {
  const {backgroundColor, color} = getVariantColors(useTheme().colors)[variant];

  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={() => {
        if (!isBusy) {
          onPress();
        }
      }}
      style={[
        styles.button,
        isCompact && styles.compact,
        {backgroundColor},
        style,
      ]}>
      {isBusy && <ActivityIndicator color={color} />}
      {!isBusy && icon && <Icon source={icon} size={20} color={color} />}
      <AppText
        variant={isCompact ? 'smallStrong' : 'heading'}
        color={color}
        isCentered>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: radii.button,
  },
  compact: {minHeight: MIN_TOUCH_SIZE, borderRadius: MIN_TOUCH_SIZE / 2},
});

export default Button;
