import { TurboModuleRegistry } from 'react-native';
import type { TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  startHeadlessTask(taskKey: string): void;
}

/** Null on iOS, where timers run whenever the app does. */
export const NativeBackgroundTimers =
  TurboModuleRegistry.get<Spec>('BackgroundTimers');
