import { AppState } from 'react-native';
import type { AppStateMonitor } from '../device/system';

/** iOS reports `inactive` under a system prompt, while the app is still visible. */
const isForegroundState = (state: string): boolean => state !== 'background';

export const nativeAppState: AppStateMonitor = {
  isForeground: () => isForegroundState(AppState.currentState),
  onChange(listener) {
    let isForeground = isForegroundState(AppState.currentState);
    const subscription = AppState.addEventListener('change', state => {
      if (isForegroundState(state) !== isForeground) {
        isForeground = !isForeground;
        listener(isForeground);
      }
    });
    return () => subscription.remove();
  },
};
