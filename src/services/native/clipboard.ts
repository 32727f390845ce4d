import SystemClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../device/system';
import { NativeSecretClipboard } from './specs/NativeSecretClipboard';

/** Long enough to unlock a password manager and create an entry. */
const SECRET_LIFETIME_SECONDS = 300;

export const nativeClipboard: Clipboard = {
  async readText() {
    const text = await SystemClipboard.getString();
    // On Android, the library stringifies the null text of a copied image or file.
    return text === 'null' ? '' : text;
  },
  writeText: async text => SystemClipboard.setString(text),
  writeSecret: text =>
    NativeSecretClipboard.writeSecret(text, SECRET_LIFETIME_SECONDS),
};
