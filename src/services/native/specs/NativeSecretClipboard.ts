import { TurboModuleRegistry } from 'react-native';
import type { TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Only iOS applies `lifetimeSeconds`. Android 13 and later clear the clipboard themselves. */
  writeSecret(text: string, lifetimeSeconds: number): Promise<void>;
}

export const NativeSecretClipboard =
  TurboModuleRegistry.getEnforcing<Spec>('SecretClipboard');
