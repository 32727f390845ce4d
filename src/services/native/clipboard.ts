import SystemClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../device/system';

export const nativeClipboard: Clipboard = {
  readText: () => SystemClipboard.getString(),
  writeText: async text => SystemClipboard.setString(text),
};
