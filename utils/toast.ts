import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

const SHORT_DURATION_MS = 3000;
/** Long enough to read an error or to reach the action button. */
export const LONG_DURATION_MS = 8000;

export type ToastContent = {
  kind: 'info' | 'success' | 'error';
  message: string;
  action?: {label: string; onPress(): void};
};

/** Replaces the visible toast. */
export const showToast = (content: ToastContent): void => {
  const isLong = content.kind === 'error' || content.action !== undefined;
  Toast.show({
    type: 'message',
    props: content,
    visibilityTime: isLong ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(content.message);
};
