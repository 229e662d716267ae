import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {cameraColors} from '../../../assets/colors/colors';
import {MIN_TOUCH_SIZE} from '../../../assets/tokens';
import AppText from '../../Reusable/AppText';
import Icon, {type IconSource} from '../../Reusable/Icon';
import Touchable from '../../Reusable/Touchable';
import {PANEL_BORDER} from './Panel';

type ToggleButtonProps = {
  label: string;
  /** Shown in place of the label. */
  icon?: IconSource;
  isOn: boolean;
  offColor: string;
  size?: number;
  disabled?: boolean;
  onPress(): void;
};

const ToggleButton = ({
  label,
  icon,
  isOn,
  offColor,
  size = MIN_TOUCH_SIZE,
  disabled,
  onPress,
}: ToggleButtonProps) => {
  const color = isOn ? cameraColors.onAccent : cameraColors.text;
  const backgroundColor = isOn ? cameraColors.accent : offColor;

  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      accessibilityLabel={label}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        {
          minWidth: size,
          minHeight: size,
          borderRadius: size / 2,
          backgroundColor,
        },
      ]}>
      {icon ? (
        <Icon source={icon} color={color} />
      ) : (
        <AppText variant="bodyStrong" color={color} style={styles.label}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    ...PANEL_BORDER,
  },
  label: {paddingHorizontal: 16},
});

export default memo(ToggleButton);
