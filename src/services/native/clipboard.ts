import SystemClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../device/system';

export const nativeClipboard: Clipboard = {
  async readText() {
    const text = await SystemClipboard.getString();
    // On Android, the library stringifies the null text of a copied image or file.
    return text === 'null' ? '' : text;
  },
  writeText: async text => SystemClipboard.setString(text),
};
