import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {MIN_TOUCH_SIZE, radii} from '../../assets/tokens';
import Icon, {type IconSource} from './Icon';
import Touchable from './Touchable';

type IconButtonProps = {
  icon: IconSource;
  /** The accessible name. */
  label: string;
  onPress(): void;
  size?: number;
  color?: string;
  backgroundColor?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

const IconButton = ({
  icon,
  label,
  onPress,
  size = MIN_TOUCH_SIZE,
  color,
  backgroundColor,
  disabled,
  style,
}: IconButtonProps) => (
  <Touchable
    accessibilityLabel={label}
    onPress={onPress}
    disabled={disabled}
    style={[
      styles.button,
      {width: size, height: size, backgroundColor},
      style,
    ]}>
    <Icon source={icon} color={color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});

export default IconButton;
