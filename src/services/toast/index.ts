import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const VISIBILITY_MS = { info: 2500, error: 5000 };

export type ToastType = keyof typeof VISIBILITY_MS;

export function showToast(text: string, type: ToastType = 'info'): void {
  Toast.show({ type, text1: text, visibilityTime: VISIBILITY_MS[type] });
  AccessibilityInfo.announceForAccessibility(text);
}

export function showErrorToast(text: string): void {
  showToast(text, 'error');
}
