import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export type ToastType = 'success' | 'error' | 'info';

const VISIBILITY_MS = { success: 3500, info: 4500, error: 7000 };

export function showToast(type: ToastType, title: string, message?: string) {
  Toast.show({
    type,
    text1: title,
    text2: message,
    visibilityTime: VISIBILITY_MS[type],
  });
  AccessibilityInfo.announceForAccessibility([title, message].join(' '));
}
