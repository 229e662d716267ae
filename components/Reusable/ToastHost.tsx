import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfigParams} from 'react-native-toast-message';
import {TAB_BAR_HEIGHT} from '../../assets/tokens';
import type {ToastContent} from '../../utils/toast';
import {toastClearance} from '../../utils/toastClearance';
import {useObservable} from '../../utils/useObservable';
import ToastCard from './ToastCard';

const TOAST_CONFIG = {
  // The library keeps a hidden toast mounted, where a screen reader would find it.
  message: ({props, isVisible, hide}: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastCard {...props} onHide={hide} />,
};

const ToastHost = () => {
  const insets = useSafeAreaInsets();
  const clearance = useObservable(toastClearance);

  return (
    <View style={styles.host}>
      <Toast
        config={TOAST_CONFIG}
        type="message"
        position="bottom"
        bottomOffset={insets.bottom + TAB_BAR_HEIGHT + Math.max(clearance, 12)}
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
