import {createContext, useContext, type ReactNode} from 'react';
import {
  Pressable,
  StyleSheet,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {Pressable as GesturePressable} from 'react-native-gesture-handler';

/** React Native's Pressable misses taps inside a Modalize sheet on Android. */
export const InsideSheetContext = createContext(false);

type TouchableProps = AccessibilityProps & {
  onPress(): void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

const Touchable = ({
  onPress,
  disabled = false,
  style,
  role = 'button',
  ...props
}: TouchableProps) => {
  const Component = useContext(InsideSheetContext)
    ? GesturePressable
    : Pressable;

  return (
    <Component
      accessible
      role={role}
      disabled={disabled}
      aria-disabled={disabled}
      onPress={() => onPress()}
      style={({pressed}: {pressed: boolean}) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  pressed: {opacity: 0.7},
  disabled: {opacity: 0.45},
});

export default Touchable;
