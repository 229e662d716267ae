import {useEffect, useState} from 'react';
import {Keyboard, Platform} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/**
 * The height that the keyboard covers, from the bottom of the window; 0 when it
 * is closed. An edge-to-edge window is not resized for the keyboard.
 */
export const useKeyboardHeight = (): number => {
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  const isIos = Platform.OS === 'ios';

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(
        isIos ? 'keyboardWillShow' : 'keyboardDidShow',
        event => setHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener(isIos ? 'keyboardWillHide' : 'keyboardDidHide', () =>
        setHeight(0),
      ),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, [isIos]);

  // Android reports the height above the navigation bar.
  return isIos || height === 0 ? height : height + insets.bottom;
};
