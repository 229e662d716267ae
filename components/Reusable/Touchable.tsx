import {createContext, useContext, type ReactNode} from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {Pressable as GesturePressable} from 'react-native-gesture-handler';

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
  const isInsideSheet = useContext(InsideSheetContext);
  const pressableProps = {
    ...props,
    role,
    disabled,
    onPress: () => onPress(),
    style: ({pressed}: {pressed: boolean}) => [
      style,
      pressed && styles.pressed,
      disabled && styles.disabled,
    ],
  };

  // React Native's Pressable misses taps inside a Modalize sheet on Android.
  // Gesture Handler's receives them, but ignores the `aria-*` props.
  if (isInsideSheet && Platform.OS === 'android') {
    return (
      <GesturePressable
        accessibilityLabel={props['aria-label']}
        accessibilityState={{
          disabled,
          busy: props['aria-busy'],
          checked: props['aria-checked'],
          selected: props['aria-selected'],
        }}
        {...pressableProps}
      />
    );
  }
  return <Pressable {...pressableProps} />;
};

const styles = StyleSheet.create({
  pressed: {opacity: 0.7},
  disabled: {opacity: 0.45},
});

export default Touchable;
