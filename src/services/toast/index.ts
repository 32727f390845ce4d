import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { useConcealmentStore } from '../../store/concealment.store';

const VISIBILITY_MS = { info: 2500, error: 5000 };
const ACTION_VISIBILITY_MS = 5000;

export type ToastType = keyof typeof VISIBILITY_MS;

function announceText(text: string): void {
  if (!useConcealmentStore.getState().isConcealed) {
    AccessibilityInfo.announceForAccessibility(text);
  }
}

export function showToast(text: string, type: ToastType = 'info'): void {
  Toast.show({ type, text1: text, visibilityTime: VISIBILITY_MS[type] });
  announceText(text);
}

export function showErrorToast(text: string): void {
  showToast(text, 'error');
}

export interface ToastAction {
  label: string;
  onPress(): void;
}

/** A toast with one button, such as Undo. */
export function showActionToast(text: string, action: ToastAction): void {
  Toast.show({
    type: 'info',
    text1: text,
    props: { action },
    visibilityTime: ACTION_VISIBILITY_MS,
  });
  announceText(text);
}
