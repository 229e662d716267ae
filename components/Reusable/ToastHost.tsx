import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfigParams} from 'react-native-toast-message';
import {TAB_BAR_HEIGHT} from '../../assets/tokens';
import type {ToastContent} from '../../utils/toast';
import {toastClearance} from '../../utils/toastClearance';
import {useKeyboardHeight} from '../../utils/useKeyboardHeight';
import {useObservable} from '../../utils/useObservable';
import ToastCard from './ToastCard';

const TOAST_MARGIN = 12;

const TOAST_CONFIG = {
  // The library keeps a hidden toast mounted, where a screen reader would find it.
  message: ({props, isVisible, hide}: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastCard {...props} onHide={hide} />,
};

const ToastHost = () => {
  const insets = useSafeAreaInsets();
  const clearance = useObservable(toastClearance);
  const keyboardHeight = useKeyboardHeight();
  // The library fixes its own offset when a toast is shown, and avoids the keyboard on iOS only.
  const marginBottom = Math.max(
    insets.bottom + TAB_BAR_HEIGHT + Math.max(clearance, TOAST_MARGIN),
    keyboardHeight + TOAST_MARGIN,
  );

  return (
    <View style={[styles.host, {marginBottom}]}>
      <Toast
        config={TOAST_CONFIG}
        type="message"
        position="bottom"
        bottomOffset={0}
        avoidKeyboard={false}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  // Modalize's zIndex is 9998.
  host: {
    position: 'absolute',
    inset: 0,
    zIndex: 9999,
    pointerEvents: 'box-none',
  },
});

export default ToastHost;
